import { createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { getChordName, parseChordName } from "../chordName";
import { findChordsByPitches } from "../findChordsByPitches";
import { findVoicings } from "../findVoicings";
import { CHORD_QUALITIES } from "../qualities";
import { getChordTones } from "../tones";
import { getVoicingPitches, parseFrets } from "../voicing";
import { getOmittedTones, getOtherNames, getVoicingNotes } from "../voicingNotes";

const guitar = createInstrument(STANDARD_TUNING);

function listNames(frets, accidentalStyle = "sharps") {
  return findChordsByPitches(
    getVoicingPitches({ frets: parseFrets(frets) }, guitar),
    accidentalStyle,
  ).map(getChordName);
}

test.each([
  ["C#", "C# E# G#", "R 3 5"],
  ["Abm", "Ab Cb Eb", "R ♭3 5"],
  ["Cdim7", "C Eb Gb Bbb", "R ♭3 ♭5 ♭♭7"],
  ["E7#9", "E G# B D F##", "R 3 5 ♭7 ♯9"],
])("%s is spelled %s", (chordName, expectedNotes, expectedDegrees) => {
  const tones = getChordTones(parseChordName(chordName));
  expect(tones.map(({ noteName }) => noteName).join(" ")).toBe(expectedNotes);
  expect(tones.map(({ degree }) => degree).join(" ")).toBe(expectedDegrees);
});

test("a slash chord's bass outside the chord has a name but no degree", () => {
  const [voicing] = findVoicings(parseChordName("C/B"), guitar);
  expect(getVoicingNotes(voicing, guitar)[0]).toEqual({
    string: 5,
    fret: 2,
    noteName: "B",
    degree: null,
  });
});

test.each([
  ["Am7", ["C6/A", "C/A"]],
  ["Am", []],
])("the other names of open %s are %j", (chordName, expectedNames) => {
  const [voicing] = findVoicings(parseChordName(chordName), guitar);
  expect(getOtherNames(voicing, guitar, "sharps").map(getChordName)).toEqual(expectedNames);
});

test("open C7 omits its fifth", () => {
  const [voicing] = findVoicings(parseChordName("C7"), guitar);
  expect(getOmittedTones(voicing, guitar)).toMatchObject([{ noteName: "G" }]);
});

test.each([
  ["x32010", "C"],
  ["x02010", "Am7"],
  ["x32310", "C7"],
  ["x35555", "C6"],
  ["200232", "D/F#"],
  ["x00232", "D/A"],
  ["332010", "C/G"],
  ["xx3231", "Dm/F"],
  ["x13331", "Bb"],
  ["x46654", "C#m"],
  ["x7678x", "E7#9"],
  ["355xxx", "G5"],
  ["x02200", "Asus2"],
  ["xx0233", "Dsus4"],
  ["x2323x", "Bm7b5"],
  ["x32030", "Cadd9"],
  ["032030", "Cadd9/E"],
])("%s is named %s", (frets, expectedName) => {
  expect(listNames(frets)[0]).toBe(expectedName);
});

test("the accidental setting decides between equally simple spellings", () => {
  expect(listNames("244322", "sharps")[0]).toBe("F#");
  expect(listNames("244322", "flats")[0]).toBe("Gb");
});

test.each(["xxxxxx", "0xxxx0", "0xx540"])("%s has no name", (frets) => {
  expect(listNames(frets)).toEqual([]);
});

test("every generated voicing has its own chord among its names", () => {
  const unnamedVoicings = CHORD_QUALITIES.flatMap(({ id }) =>
    findVoicings({ root: "D", quality: id }, guitar),
  ).filter(
    (voicing) =>
      !findChordsByPitches(getVoicingPitches(voicing, guitar), "sharps").some(
        ({ root, quality }) => root === voicing.root && quality === voicing.quality,
      ),
  );
  expect(unnamedVoicings).toEqual([]);
});
