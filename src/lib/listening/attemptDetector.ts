import { computeSum } from "@/lib/common/math";
import type { ListenerUpdate } from "./listener";
import { isDistinctOnset, type Onset } from "./onset";
import type { SoundPartial } from "./partials";

/** Onsets closer than this are the strings of one strum. */
const MAX_STRING_GAP_SEC = 0.16;
const MAX_STRUM_SEC = 0.7;
/** The pick's noise is over, and the last string sounds, by this time after the last onset. */
const SETTLING_SEC = 0.05;
const RING_SEC = 0.32;
/** A knock has died away before it is analysed, while strings keep this much of their power. */
const MIN_SUSTAIN_RATIO = 0.01;
const MIN_GROWTH_RATIO = 0.03;
/** A ringing string that is plucked again may get no louder, but its attack is sharp. */
const MIN_REPLUCK_FLUX_DB = 5;

/** One freely timed note or strum. */
export interface Attempt {
  timeSec: number;
  partials: SoundPartial[];
  /** The power that the partials gained. */
  newPower: number;
  /** False for a sound that may be the hand moving, unless its pitch proves it to be playing. */
  isDistinct: boolean;
}

/** Returns null for a knock, and for one string being damped while others ring on. */
function createAttempt(onsets: readonly Onset[], partials: SoundPartial[]): Attempt | null {
  const attackPower = Math.max(...onsets.map(({ power }) => power));
  const ringPower = computeSum(partials.map(({ amplitude }) => amplitude ** 2));
  const newPower = computeSum(
    partials.map(({ amplitude, priorAmplitude }) => Math.max(0, amplitude - priorAmplitude) ** 2),
  );
  const hasGrown = newPower >= MIN_GROWTH_RATIO * ringPower;
  const isSharp = onsets.some(({ fluxDb }) => fluxDb >= MIN_REPLUCK_FLUX_DB);
  if (ringPower < MIN_SUSTAIN_RATIO * attackPower || (!hasGrown && !isSharp)) return null;
  const isDistinct = hasGrown && onsets.some(isDistinctOnset);
  return { timeSec: onsets[0].timeSec, partials, newPower, isDistinct };
}

/** Creates a function that returns each attempt once it has rung for long enough to be analysed. */
export function createAttemptDetector(): (update: ListenerUpdate) => Attempt[] {
  let strumOnsets: Onset[] = [];

  return ({ onsets, settledSec, findPartials }) => {
    const attempts: Attempt[] = [];

    function closeStrum(lastOnsetSec: number, maxEndSec: number): void {
      const onsetSec = strumOnsets[0].timeSec;
      const endSec = Math.min(maxEndSec, lastOnsetSec + RING_SEC);
      if (lastOnsetSec - onsetSec <= MAX_STRUM_SEC) {
        const partials = findPartials({ onsetSec, startSec: lastOnsetSec + SETTLING_SEC, endSec });
        const attempt = createAttempt(strumOnsets, partials);
        if (attempt) attempts.push(attempt);
      }
      strumOnsets = [];
    }

    function closeStrumAfterGap(timeSec: number, minGapSec: number): void {
      const lastOnset = strumOnsets.at(-1);
      if (lastOnset && timeSec - lastOnset.timeSec > minGapSec) {
        closeStrum(lastOnset.timeSec, timeSec);
      }
    }

    for (const onset of onsets) {
      closeStrumAfterGap(onset.timeSec, MAX_STRING_GAP_SEC);
      strumOnsets.push(onset);
    }
    closeStrumAfterGap(settledSec, RING_SEC);
    return attempts;
  };
}
