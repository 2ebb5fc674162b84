import { createActivations } from "@test/transcriptionBuilders";
import { createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { listChordPitches } from "../chords";
import { decodeChords } from "../decodeChords";

const GUITAR = createInstrument(STANDARD_TUNING);
const FRAME_DURATION_SEC = 256 / 22050;
const WEAK_ACTIVATION = 0.66;

const createStrum = (pitches) => pitches.map((pitch) => ({ frameIndex: 10, pitch }));
const createWeakNote = (pitch) => ({ frameIndex: 10, pitch, activation: WEAK_ACTIVATION });

function decodePitches(notes, instrument = GUITAR) {
  return decodeChords(createActivations(notes), instrument).map(listChordPitches);
}

test("a note lasts from its onset peak until its activation fades", () => {
  const activations = createActivations([{ frameIndex: 40, pitch: 57, frameCount: 30 }]);
  const [{ onsetSec, offsetSec }] = decodeChords(activations, GUITAR);
  expect(Math.round(onsetSec / FRAME_DURATION_SEC)).toBe(40);
  expect(Math.round(offsetSec / FRAME_DURATION_SEC)).toBe(70);
});

test.each([12, 19, 24, 28])(
  "a weak note %i semitones above a strong one is an overtone",
  (interval) => {
    expect(decodePitches([...createStrum([45]), createWeakNote(45 + interval)])).toEqual([[45]]);
  },
);

test("a weak octave within a chord is kept", () => {
  expect(decodePitches([...createStrum([45, 52, 61]), createWeakNote(57)])).toEqual([
    [45, 52, 57, 61],
  ]);
});

test("a single note between chords loses its overtone", () => {
  const chordPitches = [48, 52, 55, 59];
  const laterStrum = chordPitches.map((pitch) => ({ frameIndex: 60, pitch }));
  const notes = [...createStrum([45]), createWeakNote(57), ...laterStrum];
  expect(decodePitches(notes)).toEqual([[45], chordPitches]);
});

test("a strum over 120 ms is one chord", () => {
  const pitches = [40, 47, 52, 56, 59, 64];
  const notes = pitches.map((pitch, index) => ({ frameIndex: 10 + 2 * index, pitch }));
  expect(decodePitches(notes)).toEqual([pitches]);
});

test("a weak note that makes its chord unplayable is left out", () => {
  expect(decodePitches([...createStrum([41, 48, 53]), createWeakNote(44)])).toEqual([[41, 48, 53]]);
});

test("a note below the capo is not decoded", () => {
  expect(decodePitches(createStrum([41, 50]), createInstrument(STANDARD_TUNING, 3))).toEqual([
    [50],
  ]);
});

test("a take with only weak peaks has no notes", () => {
  expect(decodePitches([createWeakNote(56)])).toEqual([]);
});

test("a peak far quieter than the playing is not a note", () => {
  const activations = createActivations([...createStrum([57]), { frameIndex: 100, pitch: 60 }]);
  activations.levelsDb.fill(32, 80);
  expect(decodeChords(activations, GUITAR).map(listChordPitches)).toEqual([[57]]);
});
