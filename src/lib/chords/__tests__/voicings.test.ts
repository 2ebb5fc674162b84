import { findHandFaults, findVoicingFaults } from "@test/voicingChecker";
import fc from "fast-check";
import bundledFingerings from "@/data/generated/voicings.json";
import taughtShapes from "@/data/taughtShapes.json";
import { BUILT_IN_TUNINGS, createInstrument, findTuning } from "@/lib/instrument/tuning";
import { findBundledFingerings, listBundledVoicings } from "../bundledVoicings";
import { createChord, parseChordName } from "../chordName";
import { DEFAULT_FILTERS, filterVoicings } from "../filters";
import { findVoicings } from "../findVoicings";
import { assignFingers } from "../fingering";
import { generateFingerings } from "../generator/generateFingerings";
import { CHORD_QUALITIES } from "../qualities";
import { ROOT_NAMES } from "../tones";
import { formatFingering, formatFrets, parseFingering, parseFrets } from "../voicing";

const getInstrument = (tuningId, capo) =>
  createInstrument(findTuning(BUILT_IN_TUNINGS, tuningId), capo);
const guitar = getInstrument("standard");

function listFingerings(chordName, instrument = guitar) {
  return findVoicings(parseChordName(chordName), instrument).map(formatFingering);
}

function listFaults(voicings, instrument) {
  return voicings.flatMap((voicing) =>
    findVoicingFaults(voicing, instrument).map((fault) => `${voicing.id}: ${fault}`),
  );
}

describe("the checker", () => {
  test.each([
    ["C", "x32011 032011", "foreign note"],
    ["C7", "x32010 032010", "missing b7"],
    ["C/G", "x32010 032010", "wrong bass"],
    ["C", "x32010 030010", "frets and fingers disagree"],
    ["C", "x32010 022010", "finger on two frets"],
    ["G", "320003 310003", "barre too wide"],
    ["A7", "x02020 001010", "barre covers a string"],
    ["C", "x32010 023010", "fingers out of order"],
    ["C", "x35010 024010", "stretch too wide"],
    ["G6", "320033 410023", "fingers cross too far"],
  ])("rejects %s played as %s: %s", (chordName, fingering, expectedFault) => {
    const voicing = { ...parseChordName(chordName), ...parseFingering(fingering) };
    expect(findVoicingFaults(voicing, guitar)).toContain(expectedFault);
  });
});

describe("the bundled voicings", () => {
  const voicings = listBundledVoicings();

  test("number at least 6,000", () => {
    expect(voicings.length).toBeGreaterThanOrEqual(6000);
  });

  test("have unique ids", () => {
    expect(new Set(voicings.map(({ id }) => id)).size).toBe(voicings.length);
  });

  test("cover at least 40 qualities on all 12 roots", () => {
    const chordKeys = new Set(voicings.map(({ root, quality }) => `${root} ${quality}`));
    expect(CHORD_QUALITIES.length).toBeGreaterThanOrEqual(40);
    expect(chordKeys.size).toBe(12 * CHORD_QUALITIES.length);
  });

  test("all pass the checker", () => {
    expect(listFaults(voicings, guitar)).toEqual([]);
  });

  test("equal the generator's current output", () => {
    const staleChordNames = Object.keys(bundledFingerings).filter((chordName) => {
      const fingerings = generateFingerings(parseChordName(chordName), guitar);
      return fingerings.map(formatFingering).join() !== bundledFingerings[chordName].join();
    });
    expect(staleChordNames).toEqual([]);
  });

  test("are found under either spelling of the root and bass", () => {
    const chord = parseChordName("Gb/A#");
    expect(findBundledFingerings(chord)).toEqual(generateFingerings(chord, guitar));
  });
});

describe("taught shapes", () => {
  test.each([
    ["C", "x32010 032010"],
    ["A", "x02220 001230"],
    ["G", "320003 210003"],
    ["E", "022100 023100"],
    ["D", "xx0232 000132"],
    ["Am", "x02210 002310"],
    ["C7", "x32310 032410"],
    ["B7", "x21202 021304"],
    ["F", "133211 134211"],
    ["Bm", "x24432 013421"],
    ["F#m", "244222 134111"],
    ["G5", "355xxx 134000"],
    ["D/F#", "2x0232 100243"],
    ["E7#9", "x7678x 021340"],
    ["Bm7b5", "x2323x 013240"],
  ])("%s starts with %s", (chordName, expectedFingering) => {
    expect(listFingerings(chordName)[0]).toBe(expectedFingering);
  });

  test("are ordered open, barre, then jazz", () => {
    const frets = findVoicings(parseChordName("G7"), guitar).map((voicing) =>
      formatFrets(voicing.frets),
    );
    expect(frets.slice(0, 4)).toEqual(["320001", "353433", "x-10-12-10-12-10", "3x343x"]);
  });

  test("each sound a chord of the quality that they are listed under", () => {
    const instruments = [guitar, getInstrument("drop-d")];
    const isChordOfQuality = (text, quality) =>
      instruments.some((instrument) =>
        ROOT_NAMES.some((root) =>
          ROOT_NAMES.some(
            (bass) =>
              findVoicingFaults({ root, quality, bass, ...parseFingering(text) }, instrument)
                .length === 0,
          ),
        ),
      );
    const invalidShapes = Object.entries(taughtShapes).flatMap(([quality, shapes]) =>
      Object.values(shapes)
        .flat()
        .filter((text) => !isChordOfQuality(text, quality)),
    );
    expect(invalidShapes).toEqual([]);
  });
});

describe("other instruments", () => {
  test.each([
    ["D", "standard", 2, "x32010 032010"],
    ["Eb", "half-step-down", 0, "022100 023100"],
    ["D", "open-d", 0, "000000 000000"],
    ["G", "open-d", 0, "555555 111111"],
    ["Dsus4", "dadgad", 0, "000000 000000"],
    ["F5", "drop-d", 0, "333xxx 111000"],
    ["Am", "seven-string", 0, "xx02210 0002310"],
  ])("%s in %s with capo %i starts with %s", (chordName, tuningId, capo, expectedFingering) => {
    expect(listFingerings(chordName, getInstrument(tuningId, capo))[0]).toBe(expectedFingering);
  });

  test("an open shape that would pass the last fret is not listed", () => {
    expect(listFingerings("Bb", getInstrument("standard", 22))).toEqual([]);
  });

  test("a chord with more essential tones than strings has no voicing", () => {
    expect(listFingerings("C9#11", getInstrument("bass"))).toEqual([]);
  });

  test("every voicing passes the checker, whatever the strings and capo", () => {
    const noteName = fc.constantFrom(...ROOT_NAMES);
    const anyInstrument = fc.record({
      openPitches: fc.oneof(
        fc.constantFrom(...BUILT_IN_TUNINGS.map((tuning) => createInstrument(tuning).openPitches)),
        fc.array(fc.integer({ min: 12, max: 83 }), { minLength: 4, maxLength: 7 }),
      ),
      capo: fc.integer({ min: 0, max: 12 }),
    });
    const anyChord = fc
      .tuple(
        noteName,
        fc.constantFrom(...CHORD_QUALITIES),
        fc.option(noteName, { nil: undefined, freq: 2 }),
      )
      .map(([root, quality, bass]) => createChord(root, quality.id, bass));

    fc.assert(
      fc.property(anyChord, anyInstrument, (chord, instrument) => {
        expect(listFaults(findVoicings(chord, instrument), instrument)).toEqual([]);
      }),
      { seed: 5, numRuns: 200 },
    );
  });
});

describe("assignFingers", () => {
  test.each([
    ["x32010", "032010"],
    ["xx0232", "000132"],
    ["133211", "134211"],
    ["x32333", "021333"],
    ["x2323x", "013240"],
  ])("holds %s with fingers %s", (frets, expectedFingers) => {
    expect(assignFingers(parseFrets(frets)).fingers.join("")).toBe(expectedFingers);
  });

  test.each(["1x9xxx", "123456", "230234"])("returns null for the unplayable shape %s", (frets) => {
    expect(assignFingers(parseFrets(frets))).toBeNull();
  });

  test("returns only fingerings that the checker accepts", () => {
    const anyFrets = fc.array(fc.integer({ min: -1, max: 5 }), { minLength: 4, maxLength: 7 });
    fc.assert(
      fc.property(anyFrets, (frets) => {
        const assignment = assignFingers(frets);
        fc.pre(assignment !== null);
        expect(findHandFaults({ frets, fingers: assignment.fingers })).toEqual([]);
      }),
      { seed: 5, numRuns: 500 },
    );
  });
});

describe("filters", () => {
  test.each([
    [{ position: "open" }, "x32010", "x35553"],
    [{ position: "low" }, "x35553", "xx555x"],
    [{ position: "middle" }, "8-10-10-9-8-8", "x35553"],
    [{ position: "high" }, "x-x-10-12-13-12", "8-10-10-9-8-8"],
    [{ barre: "barre" }, "x35553", "x32010"],
    [{ barre: "noBarre" }, "x32010", "x35553"],
    [{ inversion: "root" }, "x32010", "032010"],
    [{ inversion: "first" }, "032010", "332010"],
    [{ inversion: "second" }, "332010", "x32010"],
  ])("%j on C keeps %s and drops %s", (filter, keptFrets, droppedFrets) => {
    const voicings = findVoicings(parseChordName("C"), guitar);
    const frets = filterVoicings(voicings, { ...DEFAULT_FILTERS, ...filter }, guitar).map(
      (voicing) => formatFrets(voicing.frets),
    );
    expect(frets).toContain(keptFrets);
    expect(frets).not.toContain(droppedFrets);
  });
});
