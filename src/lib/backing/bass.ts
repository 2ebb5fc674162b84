import { getPitchClass } from "@/lib/instrument/pitch";
import type { SoundEvent } from "@/lib/playback/sequence";
import { getSustainSec, getSymbol, HOLD_SYMBOL } from "./pattern";
import type { BackingChord, GrooveStep } from "./types";

/** E1, the lowest note of a four-string bass. */
const LOWEST_PITCH = 28;
const OCTAVE_SEMITONES = 12;
const DOWNBEAT_GAIN = 0.95;
const NOTE_GAIN = 0.8;
/** Leaves a gap before the next note, as a finger does when it touches the string. */
const SUSTAIN_RATIO = 0.92;

function getRootPitch(chord: BackingChord): number {
  return LOWEST_PITCH + getPitchClass(chord.rootPitchClass - LOWEST_PITCH);
}

function getFifthPitch(chord: BackingChord): number {
  return getRootPitch(chord) + chord.degrees.fifth;
}

function getLowFifthPitch(chord: BackingChord): number {
  const lowPitch = getFifthPitch(chord) - OCTAVE_SEMITONES;
  return lowPitch >= LOWEST_PITCH ? lowPitch : getFifthPitch(chord);
}

/** Leads by a semitone to the next root, or plays the fifth when the root stays. */
function getApproachPitch(chord: BackingChord, nextChord: BackingChord): number {
  if (nextChord.rootPitchClass === chord.rootPitchClass) return getFifthPitch(chord);
  const nextRootPitch = getRootPitch(nextChord);
  return nextRootPitch > LOWEST_PITCH ? nextRootPitch - 1 : nextRootPitch + 1;
}

type PitchGetter = (chord: BackingChord, nextChord: BackingChord) => number;

/** The symbols of a bass pattern. */
export const BASS_NOTES: Partial<Record<string, PitchGetter>> = {
  R: getRootPitch,
  3: (chord) => getRootPitch(chord) + chord.degrees.third,
  5: getFifthPitch,
  6: (chord) => getRootPitch(chord) + chord.degrees.sixth,
  7: (chord) => getRootPitch(chord) + chord.degrees.seventh,
  8: (chord) => getRootPitch(chord) + OCTAVE_SEMITONES,
  L: getLowFifthPitch,
  A: getApproachPitch,
};

export function createBassEvents(
  pattern: string,
  chord: BackingChord,
  nextChord: BackingChord,
  step: GrooveStep,
): SoundEvent[] {
  const getPitch = BASS_NOTES[getSymbol(pattern, step)];
  if (!getPitch) return [];
  return [
    {
      timeSec: step.timeSec,
      sound: "bass",
      pitch: getPitch(chord, nextChord),
      gain: step.stepIndex === 0 ? DOWNBEAT_GAIN : NOTE_GAIN,
      durationSec: getSustainSec(pattern, step, HOLD_SYMBOL) * SUSTAIN_RATIO,
      chokeGroup: "bass",
      bus: "bass",
    },
  ];
}
