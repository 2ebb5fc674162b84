import { clampToRange, createRange } from "@/lib/common/math";
import type { Mark } from "@/lib/drills/exercise";
import { matchChord } from "@/lib/listening/chordMatch";
import type { ListenerUpdate } from "@/lib/listening/listener";
import { hasNoteGrown, identifyNote, matchesNote } from "@/lib/listening/noteMatch";
import { isDistinctOnset, type Onset } from "@/lib/listening/onset";
import type { SoundPartial } from "@/lib/listening/partials";
import type { BeatAddress } from "@/lib/score/types";

const MIN_RING_SEC = 0.07;
const NOTE_RING_SEC = 0.16;
const CHORD_RING_SEC = 0.3;
/** The fraction of the ring time that the pick's noise and the rest of a strum take. */
const ATTACK_RATIO = 0.1;

/** Everything that starts at one time. */
export interface TimedTarget {
  timeSec: number;
  /** Empty if any sound is accepted. */
  pitches: readonly number[];
  /** Any pitch on the way up is accepted, and one note stands for a bent chord. */
  bendSemitones: number;
  addresses: readonly BeatAddress[];
}

/** Returns for how long after its onset `target` is analysed; the next one follows after `gapSec`. */
export function getRingSec({ pitches }: TimedTarget, gapSec: number): number {
  if (pitches.length === 0) return 0;
  return clampToRange(gapSec, MIN_RING_SEC, pitches.length > 1 ? CHORD_RING_SEC : NOTE_RING_SEC);
}

function findPartialsAt(onsetSec: number, ringSec: number, update: ListenerUpdate): SoundPartial[] {
  const startSec = onsetSec + ATTACK_RATIO * ringSec;
  return update.findPartials({ onsetSec, startSec, endSec: onsetSec + ringSec });
}

function checkPitches({ pitches, bendSemitones }: TimedTarget, partials: SoundPartial[]): Mark {
  if (pitches.length > 1 && bendSemitones === 0) {
    const { isMatch, missingPitch } = matchChord(partials, pitches);
    return isMatch ? { kind: "hit" } : { kind: "missed", missingPitch };
  }
  const acceptedPitches = pitches.flatMap((pitch) =>
    createRange(0, 2 * bendSemitones).map((quarterTones) => pitch + quarterTones / 2),
  );
  if (matchesNote(partials, acceptedPitches)) return { kind: "hit" };
  return { kind: "missed", heardPitch: identifyNote(partials) ?? undefined };
}

/** Marks the sound that starts at `onset` as a hit or a miss of `target`, by pitch alone. */
export function checkOnset(
  target: TimedTarget,
  onset: Onset,
  ringSec: number,
  update: ListenerUpdate,
): Mark {
  if (target.pitches.length === 0) return { kind: isDistinctOnset(onset) ? "hit" : "missed" };
  return checkPitches(target, findPartialsAt(onset.timeSec, ringSec, update));
}

/** Tests whether `target` began on time without an attack, as a hammer-on or a slide does. */
export function checkLegato(target: TimedTarget, ringSec: number, update: ListenerUpdate): boolean {
  if (target.pitches.length === 0) return false;
  const partials = findPartialsAt(target.timeSec, ringSec, update);
  return (
    target.pitches.some((pitch) => hasNoteGrown(partials, pitch)) &&
    checkPitches(target, partials).kind === "hit"
  );
}
