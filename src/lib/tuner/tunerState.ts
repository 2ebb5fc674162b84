import { chooseTargetString } from "./targetString";

export const IN_TUNE_CENTS = 3;
/** A tuned string loses its tick only beyond this, so that a fluctuating pitch does not toggle it. */
const OUT_OF_TUNE_CENTS = 8;
/** How long a string must stay in tune to gain its tick, or out of tune to lose it. */
const HOLD_SEC = 0.5;

export interface TunerState {
  /** The fractional pitch that is sounding, or null. */
  pitch: number | null;
  /** Retained after the note has ended. */
  targetString: number | null;
  isLocked: boolean;
  tunedStrings: readonly number[];
  inTuneSec: number;
  outOfTuneSec: number;
}

interface TunerInput {
  /** Null when the frame has no steady pitch. */
  pitch: number | null;
  isNewNote: boolean;
  durationSec: number;
}

const NO_NOTE = { pitch: null, inTuneSec: 0, outOfTuneSec: 0 };

export const INITIAL_TUNER_STATE: TunerState = {
  ...NO_NOTE,
  targetString: null,
  isLocked: false,
  tunedStrings: [],
};

/** Returns the offset of `pitch` from `targetPitch`, without floating-point residue. */
export function computeCents(pitch: number, targetPitch: number): number {
  return Math.round(1e6 * (pitch - targetPitch)) / 1e4;
}

/** Locks the target to `string`; null returns to choosing it automatically. */
export function setLockedString(state: TunerState, string: number | null): TunerState {
  return { ...state, ...NO_NOTE, targetString: string, isLocked: string !== null };
}

function updateTunedStrings(state: TunerState, string: number): readonly number[] {
  const { tunedStrings, inTuneSec, outOfTuneSec } = state;
  if (!tunedStrings.includes(string)) {
    return inTuneSec >= HOLD_SEC ? [...tunedStrings, string] : tunedStrings;
  }
  return outOfTuneSec >= HOLD_SEC ? tunedStrings.filter((tuned) => tuned !== string) : tunedStrings;
}

/** Advances the tuner by one frame. Returns `state` itself during continued silence. */
export function advanceTuner(
  state: TunerState,
  { pitch, isNewNote, durationSec }: TunerInput,
  openPitches: readonly number[],
): TunerState {
  if (pitch === null) return state.pitch === null ? state : { ...state, ...NO_NOTE };

  const lockedString = state.isLocked ? state.targetString : null;
  const isTargetFinished =
    isNewNote && state.tunedStrings.some((string) => string === state.targetString);
  const targetString =
    lockedString ??
    chooseTargetString(pitch, openPitches, {
      currentString: isTargetFinished ? null : state.targetString,
      tunedStrings: state.tunedStrings,
    });

  const distanceCents = Math.abs(computeCents(pitch, openPitches[targetString - 1]));
  const { inTuneSec, outOfTuneSec } = targetString === state.targetString ? state : NO_NOTE;
  const nextState = {
    ...state,
    pitch,
    targetString,
    inTuneSec: distanceCents <= IN_TUNE_CENTS ? inTuneSec + durationSec : 0,
    outOfTuneSec: distanceCents > OUT_OF_TUNE_CENTS ? outOfTuneSec + durationSec : 0,
  };
  return { ...nextState, tunedStrings: updateTunedStrings(nextState, targetString) };
}
