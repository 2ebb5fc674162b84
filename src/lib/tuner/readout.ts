import { computeCents, IN_TUNE_CENTS, type TunerState } from "./tunerState";

/** A note further than this from every string is not treated as a detuned open string. */
const MAX_STRING_DISTANCE_CENTS = 450;

type StringAdvice = "tuneUp" | "inTune" | "tuneDown";
type NoteAccuracy = "flat" | "inTune" | "sharp";

export interface Readout {
  /** The nearest semitone. */
  notePitch: number;
  /** The exact offset from `notePitch`, −50 to 50. */
  cents: number;
  /** `cents` for display: a whole number, and never within the in-tune range unless `cents` is. */
  wholeCents: number;
  /** The string's advice, or the note's own accuracy if it is far from every string. */
  verdict: StringAdvice | NoteAccuracy;
  /** The direction of the nearest string when `verdict` is about the note; otherwise null. */
  distantStringAdvice: Exclude<StringAdvice, "inTune"> | null;
}

const ADVICE_BY_ACCURACY = { flat: "tuneUp", inTune: "inTune", sharp: "tuneDown" } as const;

function classifyCents(cents: number): NoteAccuracy {
  if (Math.abs(cents) <= IN_TUNE_CENTS) return "inTune";
  return cents < 0 ? "flat" : "sharp";
}

function roundCents(cents: number): number {
  const minMagnitude = classifyCents(cents) === "inTune" ? 0 : IN_TUNE_CENTS + 1;
  const magnitude = Math.max(minMagnitude, Math.round(Math.abs(cents)));
  return cents < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns what the tuner shows for the sounding note, or null if there is none. */
export function createReadout(state: TunerState, openPitches: readonly number[]): Readout | null {
  const { pitch, targetString, isLocked } = state;
  if (pitch === null || targetString === null) return null;

  const notePitch = Math.round(pitch);
  const cents = computeCents(pitch, notePitch);
  const stringCents = computeCents(pitch, openPitches[targetString - 1]);
  const note = { notePitch, cents, wholeCents: roundCents(cents) };
  if (isLocked || Math.abs(stringCents) <= MAX_STRING_DISTANCE_CENTS) {
    const verdict = ADVICE_BY_ACCURACY[classifyCents(stringCents)];
    return { ...note, verdict, distantStringAdvice: null };
  }
  const distantStringAdvice = stringCents < 0 ? "tuneUp" : "tuneDown";
  return { ...note, verdict: classifyCents(cents), distantStringAdvice };
}
