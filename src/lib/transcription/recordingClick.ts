import { createRange } from "@/lib/common/math";
import { CLICK_PITCHES } from "@/lib/instrument/sounds";
import type { Sequence } from "@/lib/playback/sequence";

/** Creates an endless click from a downbeat, in the tones that `removeClick` filters out. */
export function createRecordingClick(tempo: number, beatsPerBar: number): Sequence {
  const periodSec = 60 / tempo;
  return {
    sounds: ["click"],
    durationSec: Infinity,
    getEvents: (fromSec, toSec) =>
      createRange(Math.ceil(fromSec / periodSec), Math.ceil(toSec / periodSec) - 1).map(
        (index) => ({
          timeSec: index * periodSec,
          sound: "click",
          pitch:
            index % beatsPerBar === 0 ? CLICK_PITCHES.narrowDownbeat : CLICK_PITCHES.narrowBeat,
        }),
      ),
  };
}
