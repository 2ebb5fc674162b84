import { getBeatTicks, getVoices } from "@/lib/score/time";
import type { Beat, BeatAddress, Note } from "@/lib/score/types";
import { findBarAt, getTickTimeSec, type ScoreTimeline, type TimedBar } from "./timeline";

const GRACE_DURATION_SEC = 0.06;
/** No run of grace notes starts earlier than this before the beat that it leads into. */
export const MAX_GRACE_LEAD_SEC = 0.24;

export interface TimedBeat {
  address: BeatAddress;
  beat: Beat;
  passIndex: number;
  timeSec: number;
  durationSec: number;
}

/** Moves each grace beat ahead of the beat that follows it, but never before `earliestSec`. */
function anticipateGraceBeats(timedBeats: TimedBeat[], earliestSec: number): void {
  let leadSec = 0;
  for (let index = timedBeats.length - 1; index >= 0; index--) {
    const timedBeat = timedBeats[index];
    leadSec = timedBeat.beat.grace ? Math.min(leadSec + GRACE_DURATION_SEC, MAX_GRACE_LEAD_SEC) : 0;
    timedBeat.timeSec = Math.max(earliestSec, timedBeat.timeSec - leadSec);
  }
}

/** Lists the beats and rests that one voice plays in `bar`. */
export function listTimedBeats(
  timeline: ScoreTimeline,
  bar: TimedBar,
  { trackIndex, voiceIndex }: Pick<BeatAddress, "trackIndex" | "voiceIndex">,
): TimedBeat[] {
  const { measureIndex, passIndex } = bar;
  const measure = timeline.score.tracks[trackIndex].measures[measureIndex];
  const timedBeats: TimedBeat[] = [];
  let tick = 0;
  getVoices(measure)[voiceIndex]?.forEach((beat, beatIndex) => {
    const beatTicks = getBeatTicks(beat);
    if (tick >= bar.startTick) {
      timedBeats.push({
        address: { trackIndex, measureIndex, voiceIndex, beatIndex },
        beat,
        passIndex,
        timeSec: getTickTimeSec(bar, tick),
        durationSec: beat.grace ? GRACE_DURATION_SEC : beatTicks * bar.secPerTick,
      });
    }
    tick += beatTicks;
  });
  anticipateGraceBeats(timedBeats, timeline.startSec);
  return timedBeats;
}

/**
 * Returns the beat of the sounding bar that started last. Returns null in an empty measure, during
 * the count-in and after the end.
 */
export function findBeatAt(
  timeline: ScoreTimeline,
  timeSec: number,
  trackIndex: number,
  voiceIndex: BeatAddress["voiceIndex"] = 0,
): TimedBeat | null {
  const bar = findBarAt(timeline, timeSec);
  if (!bar || trackIndex >= timeline.score.tracks.length) return null;
  const timedBeats = listTimedBeats(timeline, bar, { trackIndex, voiceIndex });
  return timedBeats.filter((timedBeat) => timedBeat.timeSec <= timeSec).at(-1) ?? null;
}

/** Lists the notes of both voices of a track that are held at `timeSec`. */
export function listSoundingNotes(
  timeline: ScoreTimeline,
  timeSec: number,
  trackIndex: number,
): Note[] {
  return ([0, 1] as const).flatMap((voiceIndex) => {
    const timedBeat = findBeatAt(timeline, timeSec, trackIndex, voiceIndex);
    const isHeld = timedBeat && timeSec < timedBeat.timeSec + timedBeat.durationSec;
    return isHeld ? timedBeat.beat.notes : [];
  });
}
