import type { ListenerUpdate } from "./listener";
import { isDistinctOnset, type Onset } from "./onset";
import type { SoundPartial } from "./partials";

/** Onsets closer than this are the strings of one strum. */
const MAX_STRING_GAP_SEC = 0.16;
const MAX_STRUM_SEC = 0.7;
/** The pick's noise is over, and the last string sounds, by this time after the last onset. */
const SETTLING_SEC = 0.05;
const RING_SEC = 0.32;

/** One freely timed note or strum. */
export interface Attempt {
  timeSec: number;
  power: number;
  /** False for a sound so faint that only its pitch could prove it to be playing. */
  isDistinct: boolean;
  partials: SoundPartial[];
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
        attempts.push({
          timeSec: onsetSec,
          power: Math.max(...strumOnsets.map(({ power }) => power)),
          isDistinct: strumOnsets.some(isDistinctOnset),
          partials: findPartials({ onsetSec, startSec: lastOnsetSec + SETTLING_SEC, endSec }),
        });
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
