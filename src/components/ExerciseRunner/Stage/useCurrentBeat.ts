import { usePlaybackValue } from "@/hooks/usePlaybackValue";
import { findBeatAt } from "@/lib/playback/score/timedBeats";
import { findBarAt, type ScoreTimeline } from "@/lib/playback/score/timeline";

export interface TrackPlayback {
  timeline: ScoreTimeline;
  trackIndex: number;
  isPlaying: boolean;
}

/** Returns the sounding beat. Outside the music it returns the first measure and a null beat. */
export function useCurrentBeat({ timeline, trackIndex, isPlaying }: TrackPlayback): {
  measureIndex: number;
  beatIndex: number | null;
} {
  const barIndex = usePlaybackValue(
    isPlaying,
    (timeSec) => findBarAt(timeline, timeSec)?.index ?? null,
  );
  const beatIndex = usePlaybackValue(
    isPlaying,
    (timeSec) => findBeatAt(timeline, timeSec, trackIndex)?.address.beatIndex ?? null,
  );
  return { measureIndex: timeline.getBar(barIndex ?? 0)?.measureIndex ?? 0, beatIndex };
}
