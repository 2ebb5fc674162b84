import { useEffect, useEffectEvent, useState } from "react";
import { shallowEqual, useStore } from "react-redux";
import { usePreloadSounds } from "@/hooks/usePreloadSounds";
import { type ScorePlayer, useScorePlayer } from "@/hooks/useScorePlayer";
import { hasNotesAfterCursor, moveCursor } from "@/lib/editor/cursor";
import {
  getTimelineOptions,
  type PlaybackSettings,
  shiftLoop,
} from "@/lib/editor/playbackSettings";
import { getTargetRange } from "@/lib/editor/session";
import { listScoreSounds } from "@/lib/playback/score/scoreSequence";
import { findBeatAt } from "@/lib/playback/score/timedBeats";
import { createTimeline, type TimelineOptions } from "@/lib/playback/score/timeline";
import { findMeasureSplice } from "@/lib/score/measureSplice";
import { getMeasureRange } from "@/lib/score/ranges";
import type { BeatAddress, Score } from "@/lib/score/types";
import { applyCommand } from "@/store/editor/commands";
import { selectOpenScore } from "@/store/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectTunings } from "@/store/tunings/selectors";
import type { RootState } from "@/store/types";

export interface EditorPlayback extends Pick<ScorePlayer, "isPlaying" | "getPlayheadPosition"> {
  settings: PlaybackSettings;
  updateSettings: (changes: Partial<PlaybackSettings>) => void;
  /** Loops the selected measures, or the cursor's. */
  toggleLoop: () => void;
  togglePlayback: () => void;
  /** Moves running playback to `address`. */
  seekTo: (address: BeatAddress) => void;
  goToStart: () => void;
}

const INITIAL_SETTINGS: PlaybackSettings = { speedPercent: 100, loop: null, trainer: null };

export function useEditorPlayback(): EditorPlayback {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const player = useScorePlayer("editor");
  const { isPlaying, getPlayheadPosition } = player;
  const click = useAppSelector((state) => state.editorPreferences.metronome);
  const [settings, setSettings] = useState(INITIAL_SETTINGS);
  const sounds = useAppSelector(
    (state) => listScoreSounds(selectOpenScore(state), state.settings.guitarSound),
    shallowEqual,
  );
  usePreloadSounds(sounds);

  function refreshPlayback(currentSettings: PlaybackSettings): void {
    const state = store.getState();
    if (!isPlaying || !state.editor.score) return;
    const source = { score: state.editor.score, tunings: selectTunings(state) };
    void player.updatePlayback(
      { ...source, options: getTimelineOptions(currentSettings) },
      { click },
    );
  }

  const handleSettingsChange = useEffectEvent(() => refreshPlayback(settings));
  useEffect(() => handleSettingsChange(), [settings, click]);

  const handleScoreChange = useEffectEvent((previousScore: Score, score: Score) => {
    const splice = findMeasureSplice(previousScore.bars, score.bars);
    const shiftedSettings = splice ? shiftLoop(settings, splice) : settings;
    if (shiftedSettings !== settings) setSettings(shiftedSettings);
    refreshPlayback(shiftedSettings);
  });

  useEffect(() => {
    let latestScore = store.getState().editor.score;
    return store.subscribe(() => {
      const previousScore = latestScore;
      latestScore = store.getState().editor.score;
      if (previousScore && latestScore && latestScore !== previousScore) {
        handleScoreChange(previousScore, latestScore);
      }
    });
  }, [store]);

  function startPlayback(start: Pick<TimelineOptions, "startAt" | "countInBars">): void {
    const state = store.getState();
    const options = { ...getTimelineOptions(settings), ...start };
    const timeline = createTimeline(selectOpenScore(state), selectTunings(state), options);
    void player.playTimeline(timeline, { click });
  }

  function placeCursor(measureIndex: number, beatIndex: number): void {
    dispatch(applyCommand((session) => moveCursor(session, { measureIndex, beatIndex }, false)));
  }

  /** From the end of the music, as just after writing it, playback starts at the beginning. */
  function playFromCursor(): void {
    const state = store.getState();
    const { start } = getTargetRange(state.editor);
    const startAt = hasNotesAfterCursor(selectOpenScore(state), start) ? start : undefined;
    startPlayback({ startAt, countInBars: state.editorPreferences.countIn ? 1 : 0 });
  }

  function pauseAtPlayhead(): void {
    const position = getPlayheadPosition?.();
    player.stopPlayback();
    if (!position) return;
    const { trackIndex, voiceIndex } = store.getState().editor.cursor;
    const timedBeat = findBeatAt(position.timeline, position.timeSec, trackIndex, voiceIndex);
    placeCursor(position.measureIndex, timedBeat?.address.beatIndex ?? 0);
  }

  function updateSettings(changes: Partial<PlaybackSettings>): void {
    setSettings({ ...settings, ...changes });
    if (changes.loop) placeCursor(changes.loop.firstMeasureIndex, 0);
  }

  function toggleLoop(): void {
    const range = getMeasureRange(getTargetRange(store.getState().editor));
    updateSettings({ loop: settings.loop ? null : range, trainer: null });
  }

  function seekTo(startAt?: BeatAddress): void {
    if (isPlaying) startPlayback({ startAt });
  }

  function goToStart(): void {
    placeCursor(settings.loop?.firstMeasureIndex ?? 0, 0);
    seekTo();
  }

  return {
    isPlaying,
    getPlayheadPosition,
    settings,
    updateSettings,
    toggleLoop,
    togglePlayback: isPlaying ? pauseAtPlayhead : playFromCursor,
    seekTo,
    goToStart,
  };
}
