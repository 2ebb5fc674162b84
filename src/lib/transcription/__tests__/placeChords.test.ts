import { createDetectedChord } from "@test/transcriptionBuilders";
import fc from "fast-check";
import { getPitchAt } from "@/lib/instrument/geometry";
import { BUILT_IN_TUNINGS, createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { placeChords } from "../placeChords";

const GUITAR = createInstrument(STANDARD_TUNING);

function placePitches(pitchLists, preferredFret = null, instrument = GUITAR) {
  const chords = pitchLists.map((pitches, index) => createDetectedChord(index / 4, pitches));
  return placeChords(chords, instrument, preferredFret);
}

const listFrets = (placement) => placement.map(({ fret }) => fret);

test.each([
  ["C", [48, 52, 55, 60, 64], [3, 2, 0, 1, 0]],
  ["G", [43, 47, 50, 55, 59, 67], [3, 2, 0, 0, 0, 3]],
  ["D", [50, 57, 62, 66], [0, 2, 3, 2]],
  ["Am", [45, 52, 57, 60, 64], [0, 2, 2, 1, 0]],
  ["E", [40, 47, 52, 56, 59, 64], [0, 2, 2, 1, 0, 0]],
])("%s after an open E minor takes its open shape", (_name, pitches, expectedFrets) => {
  expect(listFrets(placePitches([[40, 47, 52, 55, 59, 64], pitches])[1])).toEqual(expectedFrets);
});

test("a pentatonic run stays in one position", () => {
  const pitchLists = [57, 60, 62, 64, 67, 69, 72, 69, 67, 64, 62, 60].map((pitch) => [pitch]);
  const frets = placePitches(pitchLists).flatMap(listFrets);
  expect(Math.max(...frets) - Math.min(...frets)).toBeLessThanOrEqual(3);
});

test.each([2, 7, 12])("a melody moves to around fret %i on request", (preferredFret) => {
  const pitchLists = [57, 60, 62, 65].map((pitch) => [pitch]);
  const frets = placePitches(pitchLists, preferredFret).flatMap(listFrets);
  expect(Math.max(...frets.map((fret) => Math.abs(fret - preferredFret)))).toBeLessThanOrEqual(2);
});

test("every note in range keeps its pitch in any tuning and with any capo", () => {
  const offsetsArbitrary = fc.array(fc.nat(36), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(
      fc.constantFrom(...BUILT_IN_TUNINGS),
      fc.nat(12),
      offsetsArbitrary,
      (tuning, capo, offsets) => {
        const instrument = createInstrument(tuning, capo);
        const pitches = offsets.map(
          (offset) => Math.min(...instrument.openPitches) + capo + offset,
        );
        const placements = placePitches(
          pitches.map((pitch) => [pitch]),
          null,
          instrument,
        );
        expect(placements.map(([position]) => getPitchAt(instrument, position))).toEqual(pitches);
      },
    ),
    { seed: 11 },
  );
});
