import { parseChordName } from "@/lib/chords/chordName";
import { convertChordToNoteSet } from "../chords";
import { CIRCLE_OF_FIFTHS, describeKey, listKeyChords } from "../keys";
import { ARPEGGIOS } from "../patterns";
import { BUILT_IN_PROGRESSIONS, resolveProgression } from "../progressions";
import { progressionSchema } from "../progressionSchema";
import {
  findScaleForChord,
  findScaleForProgression,
  listScalesForChord,
  listScalesForNotes,
} from "../scaleMatching";
import { listPitchClasses } from "../spelling";

const findProgression = (id) => BUILT_IN_PROGRESSIONS.find((progression) => progression.id === id);
const parseNoteSet = (chordName) => convertChordToNoteSet(parseChordName(chordName));
const getLabels = (items) => items.map(({ label }) => label);

test("every bundled progression satisfies the schema of a stored one", () => {
  expect(
    BUILT_IN_PROGRESSIONS.filter((entry) => !progressionSchema.safeParse(entry).success),
  ).toEqual([]);
});

test.each(ARPEGGIOS)(
  "the $name arpeggio has the tones of its chord in the Chord Finder",
  (arpeggio) => {
    for (const root of ["C", "Bb", "E#", "Cb"]) {
      expect(listPitchClasses(parseNoteSet(root + arpeggio.chordSuffix))).toEqual(
        listPitchClasses({ root, intervals: arpeggio.intervals }),
      );
    }
  },
);

test("a blues in B♭ resolves to chord names with bar counts", () => {
  const chords = resolveProgression(findProgression("twelve-bar-blues"), "Bb");
  expect(chords.flatMap(({ name, barCount }) => Array(barCount).fill(name)).join(" ")).toBe(
    "Bb7 Bb7 Bb7 Bb7 Eb7 Eb7 Bb7 Bb7 F7 Eb7 Bb7 F7",
  );
});

test("the triads of F major have their numerals and functions", () => {
  const chords = listKeyChords("F", "major", "triads");
  expect(
    chords.map((chord) => `${chord.numeral} ${chord.label} ${chord.harmonicFunction}`),
  ).toEqual([
    "I F tonic",
    "ii Gm subdominant",
    "iii Am tonic",
    "IV B♭ subdominant",
    "V C dominant",
    "vi Dm tonic",
    "vii° Edim dominant",
  ]);
});

test("the sevenths of A minor include the dominant of harmonic minor", () => {
  expect(getLabels(listKeyChords("A", "minor", "sevenths")).join(" ")).toBe(
    "Am7 Bm7♭5 Cmaj7 Dm7 Em7 E7 Fmaj7 G7",
  );
});

test("the circle of fifths runs clockwise from C", () => {
  expect(CIRCLE_OF_FIFTHS.map(({ major }) => major).join(" ")).toBe("C G D A E B F# Db Ab Eb Bb F");
});

test("G minor has two flats and is relative to B♭ major", () => {
  expect(describeKey("G", "minor")).toEqual({
    circleIndex: 10,
    alteration: -2,
    relativeTonic: "Bb",
    relativeMode: "major",
  });
});

test.each([
  ["four-chord-pop", "A Major"],
  ["twelve-bar-blues", "A Blues"],
  ["mixolydian-rock", "A Mixolydian"],
  ["dorian-vamp", "A Dorian"],
  ["minor-two-five-one", "A Harmonic minor"],
])("the scale for %s in A is %s", (id, expectedLabel) => {
  expect(findScaleForProgression(findProgression(id), "A").label).toBe(expectedLabel);
});

test("a chord outside the key gets the closest scale that holds it", () => {
  const keyScale = findScaleForProgression(findProgression("andalusian"), "A");
  expect(findScaleForChord(parseNoteSet("E"), keyScale).label).toBe("E Phrygian dominant");
});

test("G7 fits Mixolydian and not G major", () => {
  const labels = getLabels(listScalesForChord(parseNoteSet("G7")));
  expect(labels).toContain("G Mixolydian");
  expect(labels).not.toContain("G Major");
});

test.each(["E7#9", "E7b9", "E7b13"])("%s fits the altered scale", (chordName) => {
  expect(getLabels(listScalesForChord(parseNoteSet(chordName)))).toContain("E Altered");
});

test("a minor 7th chord gets no scale with a major 3rd", () => {
  expect(getLabels(listScalesForChord(parseNoteSet("Dm7")))).toEqual([
    "D Natural minor",
    "D Minor pentatonic",
    "D Blues",
    "D Dorian",
    "D Phrygian",
  ]);
});

test("scales rooted on the first tapped note are listed first", () => {
  expect(getLabels(listScalesForNotes([9, 0, 4, 7])).slice(0, 2)).toEqual([
    "A Natural minor",
    "A Minor pentatonic",
  ]);
});
