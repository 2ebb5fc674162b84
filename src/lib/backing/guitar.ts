import { getPitchClass } from "@/lib/instrument/pitch";
import type { SoundEvent } from "@/lib/playback/sequence";
import { getSustainSec, getSymbol, HOLD_SYMBOL } from "./pattern";
import type { BackingChord, Groove, GrooveStep, StringNote } from "./types";

/** E2, the lowest note in standard tuning. */
const LOWEST_PITCH = 40;
const STRING_INTERVAL_SEC = 0.007;
/** Strings that a strum or a picked note does not touch ring on through it. */
const RINGING_SYMBOLS = `${HOLD_SYMBOL}DdUB123`;

interface Stroke {
  /** In the order in which the pick reaches them. */
  listNotes: (chord: BackingChord) => readonly StringNote[];
  gain: number;
  /** Set for a stroke that the hand damps at once. */
  maxDurationSec?: number;
}

function listTrebleNotes({ voicing }: BackingChord): StringNote[] {
  return voicing.slice(-3);
}

/** Lists the root on the lowest string and the note `semitones` above it on the next. */
function listDyadNotes(chord: BackingChord, semitones: number): StringNote[] {
  const rootPitch = LOWEST_PITCH + getPitchClass(chord.rootPitchClass - LOWEST_PITCH);
  return [
    { string: 6, pitch: rootPitch },
    { string: 5, pitch: rootPitch + semitones },
  ];
}

function listPowerChordNotes(chord: BackingChord): StringNote[] {
  return listDyadNotes(chord, chord.degrees.fifth);
}

/** Picks one note of the voicing; `noteNumber` 1 is the highest. */
function createPickStroke(noteNumber: number): Stroke {
  return { listNotes: ({ voicing }) => [voicing.at(-noteNumber) ?? voicing[0]], gain: 0.42 };
}

/** The symbols of a guitar pattern. */
export const GUITAR_STROKES: Partial<Record<string, Stroke>> = {
  // Downstroke, soft downstroke and upstroke.
  D: { listNotes: ({ voicing }) => voicing, gain: 0.28 },
  d: { listNotes: ({ voicing }) => voicing.slice(-4), gain: 0.24 },
  U: { listNotes: (chord) => listTrebleNotes(chord).reverse(), gain: 0.22 },
  // Short chop and muted scratch.
  C: { listNotes: listTrebleNotes, gain: 0.45, maxDurationSec: 0.11 },
  x: { listNotes: listTrebleNotes, gain: 0.2, maxDurationSec: 0.015 },
  // Power chord, palm-muted power chord and the boogie's root with its sixth.
  P: { listNotes: listPowerChordNotes, gain: 0.42 },
  p: { listNotes: listPowerChordNotes, gain: 0.38, maxDurationSec: 0.09 },
  S: { listNotes: (chord) => listDyadNotes(chord, chord.degrees.sixth), gain: 0.46 },
  // Single notes: the bass note, and the top three.
  B: { listNotes: ({ voicing }) => [voicing[0]], gain: 0.5 },
  1: createPickStroke(1),
  2: createPickStroke(2),
  3: createPickStroke(3),
};

export function createGuitarEvents(
  groove: Groove,
  chord: BackingChord,
  step: GrooveStep,
): SoundEvent[] {
  const stroke = GUITAR_STROKES[getSymbol(groove.guitar, step)];
  if (!stroke) return [];
  const sustainSec = getSustainSec(groove.guitar, step, RINGING_SYMBOLS);
  // A fast strum must reach every string before the next step.
  const maxDelaySec = step.getDurationSec(1) / 2;
  return stroke.listNotes(chord).map(({ string, pitch }, index) => {
    const delaySec = Math.min(index * STRING_INTERVAL_SEC, maxDelaySec);
    return {
      timeSec: step.timeSec + delaySec,
      sound: groove.guitarSound,
      pitch,
      gain: stroke.gain,
      durationSec: Math.min(sustainSec - delaySec, stroke.maxDurationSec ?? Infinity),
      chokeGroup: `string-${string}`,
      bus: "guitar",
    };
  });
}
