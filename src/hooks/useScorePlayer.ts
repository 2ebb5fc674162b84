import { useCallback, useMemo, useRef } from "react";
import {
  createScoreSequence,
  listScoreSounds,
  type MixOptions,
} from "@/lib/playback/score/scoreSequence";
import {
  continueTimeline,
  findBarAt,
  getTickAt,
  type ScoreTimeline,
  type TimelineSource,
} from "@/lib/playback/score/timeline";
import { usePlayback } from "./usePlayback";
import { useServices } from "./useServices";
import { useSetting } from "./useSetting";
import { useSoundErrorHandler } from "./useSoundErrorHandler";
import { useStableCallback } from "./useStableCallback";

type Mix = Omit<MixOptions, "guitarSound">;

/** What is audible now. It is also a `PlayheadPosition` for a Staff. */
interface ScorePosition {
  timeline: ScoreTimeline;
  timeSec: number;
  measureIndex: number;
  tick: number;
  tempoScale: number;
}

export interface ScorePlayer {
  isPlaying: boolean;
  /** Resolves once the sounds are loaded and the first notes are scheduled. */
  playTimeline: (timeline: ScoreTimeline, mix?: Mix) => Promise<void>;
  /** Continues from the current position with an edited score, other options or another mix. */
  updatePlayback: (source: TimelineSource, mix?: Mix) => Promise<void>;
  stopPlayback: () => void;
  /** Null unless playing; pass it to a Staff as it is. It returns null during the count-in. */
  getPlayheadPosition: (() => ScorePosition | null) | null;
}

/** Plays score timelines on the shared transport under the name `owner`. */
export function useScorePlayer(owner: string): ScorePlayer {
  const { transport } = useServices();
  const { isPlaying, startPlayback, stopPlayback } = usePlayback(owner);
  const guitarSound = useSetting("guitarSound");
  const handleSoundError = useSoundErrorHandler();
  const playback = useRef<{ timeline: ScoreTimeline; countInSec: number } | null>(null);
  // Starts and updates wait for sounds to load, and must still take effect in the order of calling.
  const lastChange = useRef<Promise<void>>(Promise.resolve());

  const playTimeline = useStableCallback((timeline: ScoreTimeline, mix?: Mix) => {
    playback.current = { timeline, countInSec: timeline.startSec };
    lastChange.current = startPlayback(createScoreSequence(timeline, { ...mix, guitarSound }));
    return lastChange.current;
  });

  const updatePlayback = useStableCallback((source: TimelineSource, mix?: Mix) => {
    const updatedPlayback = playback.current;
    async function replaceTimeline(): Promise<void> {
      await transport.output.preloadSounds(listScoreSounds(source.score, guitarSound));
      const isOwner = transport.getPlaybackInfo()?.owner === owner;
      if (!isOwner || !updatedPlayback || playback.current !== updatedPlayback) return;
      transport.replaceSequence((switchSec) => {
        updatedPlayback.timeline = continueTimeline(updatedPlayback.timeline, switchSec, source);
        return createScoreSequence(updatedPlayback.timeline, { ...mix, guitarSound });
      });
    }
    lastChange.current = lastChange.current.then(replaceTimeline).catch(handleSoundError);
    return lastChange.current;
  });

  const getPosition = useCallback((): ScorePosition | null => {
    const timeSec = transport.getPositionSec();
    if (!playback.current || timeSec === null || timeSec < playback.current.countInSec) return null;
    const { timeline } = playback.current;
    const bar = findBarAt(timeline, timeSec);
    if (!bar) return null;
    const tick = Math.max(0, getTickAt(bar, timeSec));
    return { timeline, timeSec, measureIndex: bar.measureIndex, tick, tempoScale: bar.tempoScale };
  }, [transport]);

  return useMemo(() => {
    const getPlayheadPosition = isPlaying ? getPosition : null;
    return { isPlaying, playTimeline, updatePlayback, stopPlayback, getPlayheadPosition };
  }, [isPlaying, playTimeline, updatePlayback, stopPlayback, getPosition]);
}
