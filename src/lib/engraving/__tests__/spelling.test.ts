import * as Note from "@tonaljs/note";
import fc from "fast-check";
import { spellPitches } from "../spelling";

function getNames(pitches, fifths = 0, mode = "major") {
  return spellPitches(pitches, { fifths, mode }).map(
    ({ step, alter, octave }) => step + (alter > 0 ? "#" : "b").repeat(Math.abs(alter)) + octave,
  );
}

test.each([
  ["G major", 1, "major", 66, "F#4"],
  ["D flat major", -5, "major", 66, "Gb4"],
  ["F sharp minor", 3, "minor", 65, "E#4"],
  ["E major", 4, "major", 65, "F4"],
  ["G flat major", -6, "major", 59, "Cb4"],
])("a note is spelled for %s", (_keyName, fifths, mode, pitch, expectedName) => {
  expect(getNames([pitch], fifths, mode)).toEqual([expectedName]);
});

test.each(["B3 D#4 F#4", "F3 Ab3 C4", "F#3 A#3 C#4", "Db4 F4 Ab4", "G#2 D#3"])(
  "the chord %s keeps its intervals in C major",
  (chord) => {
    const expectedNames = chord.split(" ");
    expect(getNames(expectedNames.map(Note.midi))).toEqual(expectedNames);
  },
);

test("a spelling names its pitch with at most a double accidental", () => {
  const pitchesArbitrary = fc.array(fc.integer({ min: 24, max: 110 }), { maxLength: 7 });
  const fifthsArbitrary = fc.integer({ min: -7, max: 7 });
  fc.assert(
    fc.property(
      pitchesArbitrary,
      fifthsArbitrary,
      fc.constantFrom("major", "minor"),
      (pitches, fifths, mode) => {
        const names = getNames(pitches, fifths, mode);
        expect(names.map(Note.midi)).toEqual(pitches);
        expect(names.join()).not.toMatch(/###|bbb/);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
