// These load at start-up, so they are apart from playThunks.ts, which imports the whole band.
import { findBeatAt, skipCountIn } from "@/lib/metronome/timeline";
import type { AppThunk } from "@/store/types";
import { markPaused, markStopped } from "./playbackSlice";

export const METRONOME_OWNER = "metronome";

export function stopMetronome(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(markStopped());
    services.transport.stopSequence(METRONOME_OWNER);
  };
}

/** Stops the metronome, if it is playing, and keeps its position for the next start. */
export function pauseMetronome(): AppThunk {
  return (dispatch, getState, { services: { transport } }) => {
    const { timeline } = getState().metronomePlayback;
    if (!timeline) return;
    const beat = findBeatAt(timeline, transport.getPositionSec() ?? 0);
    dispatch(markPaused(skipCountIn(timeline, beat)));
    transport.stopSequence(METRONOME_OWNER);
  };
}

/** Marks the metronome as stopped when the transport stops it. Other playback also ends a pause. */
export function syncMetronomeStatus(): AppThunk {
  return (dispatch, getState, { services }) => {
    const playbackInfo = services.transport.getPlaybackInfo();
    if (playbackInfo?.owner === METRONOME_OWNER) return;
    const { timeline, pausedBeat } = getState().metronomePlayback;
    if (timeline || (pausedBeat && playbackInfo)) dispatch(markStopped());
  };
}
