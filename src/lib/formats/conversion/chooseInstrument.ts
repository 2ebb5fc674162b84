import { computeSum } from "@/lib/common/math";
import { type Instrument, MAX_FRET } from "@/lib/instrument/geometry";
import { BUILT_IN_TUNINGS, createInstrument, findTuning } from "@/lib/instrument/tuning";
import { findGuitarSound, isBassProgram } from "./generalMidi";

/** A2. A part whose mean pitch is lower is a bass line. */
const MAX_BASS_LINE_MEAN_PITCH = 45;

function createInstruments(...tuningIds: string[]): Instrument[] {
  return tuningIds.map((tuningId) => createInstrument(findTuning(BUILT_IN_TUNINGS, tuningId)));
}

const COMMON_GUITARS = createInstruments("standard", "half-step-down", "drop-d");
const LOW_GUITARS = createInstruments("drop-c", "seven-string");
const BASSES = createInstruments("bass", "five-string-bass");

export function getPitchRange({ openPitches, capo }: Instrument): [number, number] {
  return [Math.min(...openPitches) + capo, Math.max(...openPitches) + capo + MAX_FRET];
}

/** Lists the instruments that suit a part, most usual first. */
function listCandidates(pitches: readonly number[], program: number | undefined): Instrument[] {
  if (findGuitarSound(program)) return [...COMMON_GUITARS, ...LOW_GUITARS, ...BASSES];
  if (isBassProgram(program) || computeSum(pitches) / pitches.length < MAX_BASS_LINE_MEAN_PITCH) {
    return [...BASSES, ...COMMON_GUITARS, ...LOW_GUITARS];
  }
  // A wide keyboard part is arranged for an ordinary guitar, not for a seven-string.
  const [, highestBassPitch] = getPitchRange(BASSES[0]);
  const isWide = pitches.some((pitch) => pitch > highestBassPitch);
  return isWide ? COMMON_GUITARS : [...COMMON_GUITARS, ...LOW_GUITARS, ...BASSES];
}

/** Chooses strings for a part that names none: the most usual that reach the most of `pitches`. */
export function chooseInstrument(
  pitches: readonly number[],
  program: number | undefined,
): Instrument {
  let bestInstrument = COMMON_GUITARS[0];
  let bestMissCount = Infinity;
  for (const instrument of listCandidates(pitches, program)) {
    const [lowestPitch, highestPitch] = getPitchRange(instrument);
    const missCount = pitches.filter((pitch) => pitch < lowestPitch || pitch > highestPitch).length;
    if (missCount === 0) return instrument;
    if (missCount < bestMissCount) {
      bestInstrument = instrument;
      bestMissCount = missCount;
    }
  }
  return bestInstrument;
}
