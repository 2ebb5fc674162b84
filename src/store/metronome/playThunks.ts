import { createMetronomeSequence, listArrangementSounds } from "@/lib/metronome/metronomeSequence";
import {
  continueTimeline,
  createTimeline,
  getContinuationPosition,
} from "@/lib/metronome/timeline";
import { BUS_NAMES } from "@/lib/playback/audioOutput";
import { track } from "@/store/analytics/track";
import type { AppThunk } from "@/store/types";
import { setTimeline } from "./playbackSlice";
import { selectArrangement } from "./selectors";
import { METRONOME_OWNER } from "./stopThunks";

export function applyMetronomeMix(): AppThunk {
  return (_dispatch, getState, { services }) => {
    const { volumePercents } = getState().metronome;
    for (const bus of BUS_NAMES) {
      // A square law makes equal slider distances sound like equal changes.
      services.transport.output.setBusGain(bus, (volumePercents[bus] / 100) ** 2);
    }
  };
}

/** Brings the playing metronome in line with the stored set-up, without a gap. */
export function applyMetronomeSetup(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { transport } }) => {
    if (!getState().metronomePlayback.timeline) return;
    const arrangement = selectArrangement(getState());
    await transport.output.preloadSounds(listArrangementSounds(arrangement));

    const { timeline } = getState().metronomePlayback;
    const isSuperseded = selectArrangement(getState()) !== arrangement;
    const isApplied = timeline?.sections.at(-1)?.arrangement === arrangement;
    if (!timeline || isSuperseded || isApplied) return;
    transport.replaceSequence((switchSec) => {
      const nextTimeline = continueTimeline(timeline, switchSec, arrangement);
      dispatch(setTimeline(nextTimeline));
      return createMetronomeSequence(nextTimeline);
    });
  };
}

/** Starts from the first bar, or after a pause from the start of the interrupted bar. */
export function startMetronome(backgroundTitle: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { transport } }) => {
    const arrangement = selectArrangement(getState());
    const { pausedBeat } = getState().metronomePlayback;
    const start = pausedBeat ? getContinuationPosition(pausedBeat, arrangement) : undefined;
    const timeline = createTimeline(arrangement, start);
    const sequence = createMetronomeSequence(timeline);

    dispatch(applyMetronomeMix());
    const startRequest = transport.startSequence(sequence, {
      owner: METRONOME_OWNER,
      backgroundTitle,
    });
    dispatch(setTimeline(timeline));
    await startRequest;
    const withGroove = arrangement.groove !== null;
    dispatch(track("metronome_started", { bpm: arrangement.bpm, withGroove }));
    // The set-up may have changed while the sounds were loading.
    await dispatch(applyMetronomeSetup());
  };
}
