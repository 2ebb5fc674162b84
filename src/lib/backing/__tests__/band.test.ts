import grooveData from "@/data/grooves.json";
import { getPitchClass } from "@/lib/instrument/pitch";
import { BASS_TUNING, createInstrument } from "@/lib/instrument/tuning";
import { getGrooveChanges } from "@/lib/metronome/bandChanges";
import { createMetronomeSequence } from "@/lib/metronome/metronomeSequence";
import { countBeats, DEFAULT_SETUP, setupSchema } from "@/lib/metronome/setup";
import { createTimeline } from "@/lib/metronome/timeline";
import { ARPEGGIOS } from "@/lib/theory/patterns";
import { BUILT_IN_PROGRESSIONS } from "@/lib/theory/progressions";
import { listPitchClasses, TONICS } from "@/lib/theory/spelling";
import { createBackingChords, findNextChange } from "../backingChords";
import { BASS_NOTES } from "../bass";
import { DRUM_STROKE_GAINS } from "../drums";
import { findGroove, GROOVES } from "../grooves";
import { GUITAR_STROKES } from "../guitar";
import { createSoloScene } from "../soloScene";
import { DRUM_PITCHES } from "../types";

function createChords(progressionId, tonic) {
  const progression = BUILT_IN_PROGRESSIONS.find(({ id }) => id === progressionId);
  return createBackingChords(progression, tonic);
}

/** Lists the events of one bus in one bar, at one beat a second. */
function listBarEvents(grooveId, bus, barIndex, changes = {}) {
  const groove = findGroove(grooveId);
  const setup = { ...DEFAULT_SETUP, ...getGrooveChanges(DEFAULT_SETUP, groove), bpm: 60 };
  const timeline = createTimeline({ ...setup, groove, chords: [], ...changes });
  const barSec = countBeats(groove.timeSig);
  return createMetronomeSequence(timeline)
    .getEvents(barIndex * barSec, (barIndex + 1) * barSec)
    .filter((event) => event.bus === bus);
}

const listPitches = (events) => events.map(({ pitch }) => pitch);

test("there are at least 24 grooves", () => {
  expect(new Set(GROOVES.map(({ id }) => id)).size).toBeGreaterThanOrEqual(24);
});

test("three grooves are free", () => {
  expect(GROOVES.filter(({ isFree }) => isFree)).toHaveLength(3);
});

describe.each(grooveData)("groove $id", (data) => {
  function createPatternRegExp(symbols, beatCount = countBeats(data.timeSig)) {
    const beat = `[${Object.keys(symbols).join("")}.-]{${data.subdivision}}`;
    const bar = Array(beatCount).fill(beat).join(" ");
    return new RegExp(`^${bar}( \\| ${bar})*$`);
  }

  test("its patterns are whole bars of known symbols", () => {
    for (const pattern of Object.values(data.drums)) {
      expect(pattern).toMatch(createPatternRegExp(DRUM_STROKE_GAINS));
    }
    expect(data.bass).toMatch(createPatternRegExp(BASS_NOTES));
    expect(data.guitar).toMatch(createPatternRegExp(GUITAR_STROKES));
  });

  test("the lines of its fill have one length", () => {
    const patterns = Object.values(data.fill);
    const expected = createPatternRegExp(DRUM_STROKE_GAINS, patterns[0].split(" ").length);
    for (const pattern of patterns) expect(pattern).toMatch(expected);
  });

  test("it uses only drums of the kit", () => {
    const drumNames = Object.keys({ ...data.drums, ...data.fill });
    expect(Object.keys(DRUM_PITCHES)).toEqual(expect.arrayContaining(drumNames));
  });

  test("choosing it gives a set-up that can be stored", () => {
    const changes = getGrooveChanges(DEFAULT_SETUP, findGroove(data.id));
    expect(setupSchema.safeParse({ ...DEFAULT_SETUP, ...changes }).success).toBe(true);
  });
});

describe("drums", () => {
  test("the rock beat has the snare on 2 and 4", () => {
    const events = listBarEvents("rock", "drums", 0);
    const snareEvents = events.filter(({ pitch }) => pitch === DRUM_PITCHES.snare);
    expect(snareEvents.map(({ timeSec }) => timeSec)).toEqual([1, 3]);
  });

  function listBarsWithDrum(drum, fillInterval) {
    return [0, 1, 2, 3, 4, 5, 6, 7, 8].filter((barIndex) => {
      const events = listBarEvents("rock", "drums", barIndex, { fillInterval });
      return listPitches(events).includes(DRUM_PITCHES[drum]);
    });
  }

  test.each([
    [0, []],
    [4, [3, 7]],
    [8, [7]],
  ])("a fill interval of %i puts fills in bars %j", (fillInterval, expected) => {
    expect(listBarsWithDrum("floorTom", fillInterval)).toEqual(expected);
  });

  test("a crash follows each fill", () => {
    expect(listBarsWithDrum("crash", 4)).toEqual([4, 8]);
  });
});

describe("bass and guitar", () => {
  test("the bass follows the progression and starts it again", () => {
    const chords = createChords("four-chord-pop", "G");
    const firstPitches = [0, 1, 2, 3, 4].map(
      (barIndex) => listBarEvents("pop", "bass", barIndex, { chords })[0].pitch,
    );
    expect(firstPitches).toEqual([31, 38, 28, 36, 31]);
  });

  test("a walking bass leads to the next root by a semitone", () => {
    const chords = createChords("two-five-one", "C");
    expect(listPitches(listBarEvents("swing", "bass", 0, { chords }))).toEqual([38, 41, 45, 30]);
  });

  test("a boogie on a minor seventh chord avoids the major third and sixth", () => {
    const events = listBarEvents("blues-shuffle", "bass", 0, {
      chords: createChords("minor-blues", "A"),
    });
    expect(new Set(listPitches(events))).toEqual(new Set([33, 36, 40, 43]));
  });

  test.each(TONICS.major)("the guitar strums the tones of every chord type on %s", (tonic) => {
    const steps = ARPEGGIOS.map(({ chordSuffix }) => ({ degree: "1P", chordSuffix, barCount: 1 }));
    const chords = createBackingChords({ id: "all", name: "All", mode: "major", steps }, tonic);
    chords.forEach((chord, barIndex) => {
      const pitches = listPitches(listBarEvents("pop", "guitar", barIndex, { chords }));
      expect(pitches.map(getPitchClass)).toContain(chord.rootPitchClass);
      expect(listPitchClasses(chord)).toEqual(expect.arrayContaining(pitches.map(getPitchClass)));
    });
  });

  test("no note of any groove rings into the next chord", () => {
    const chords = createChords("four-chord-pop", "C");
    for (const { id, timeSig } of GROOVES) {
      const events = ["bass", "guitar"].flatMap((bus) => listBarEvents(id, bus, 0, { chords }));
      const endTimesSec = events.map(({ timeSec, durationSec }) => timeSec + durationSec);
      expect(Math.max(...endTimesSec)).toBeLessThan(countBeats(timeSig) + 1e-9);
    }
  });
});

describe("what the screen shows", () => {
  test("the next chord skips bars of the same chord", () => {
    const nextChange = findNextChange(createChords("twelve-bar-blues", "A"), 1);
    expect(nextChange).toMatchObject({ chord: { label: "D7" }, barOffset: 3 });
  });

  test("a blues keeps its conventional scale over every chord", () => {
    const scales = createChords("twelve-bar-blues", "A").map(({ scale }) => scale.label);
    expect([...new Set(scales)]).toEqual([expect.stringMatching(/^A .*blues/i)]);
  });

  test("the scale changes for a chord from outside the key", () => {
    const { scale } = createChords("andalusian", "A").find(({ root }) => root === "E");
    expect(scale.label).toMatch(/^E Phrygian dominant/i);
  });

  test("the neck marks the chord's tones apart from the scale", () => {
    const [chord] = createChords("three-chord", "F");
    const { marks } = createSoloScene(chord, createInstrument(BASS_TUNING));
    const solidMarks = marks.filter(({ shape }) => shape !== "ghost");
    expect(new Set(solidMarks.map(({ labels }) => labels.names))).toEqual(new Set(["F", "A", "C"]));
  });
});
