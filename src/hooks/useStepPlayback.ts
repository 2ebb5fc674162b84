import { useCallback, useState } from "react";
import type { NeckPosition, Instrument } from "@/lib/instrument/geometry";
import { getInstrumentSound } from "@/lib/playback/pluck";
import {
  createStepSequence,
  findFocusFret,
  findStepIndex,
  type PlaybackStep,
} from "@/lib/trainer/playbackSteps";
import { selectDefaultInstrument } from "@/store/fretboard/selectors";
import { useAppSelector } from "@/store/hooks";
import { useAnimationFrame } from "./useAnimationFrame";
import { usePlayback } from "./usePlayback";
import { usePreloadSounds } from "./usePreloadSounds";
import { useServices } from "./useServices";
import { useSetting } from "./useSetting";

export interface StepPlayback {
  isPlaying: boolean;
  /** The step that is audible now, and its positions; undefined while stopped. */
  stepIndex: number | undefined;
  litPositions: readonly NeckPosition[] | undefined;
  /** The fret to keep in view while playing. */
  focusFret: number | undefined;
  playSteps: (steps: readonly PlaybackStep[]) => void;
  stopPlayback: () => void;
}

/**
 * Plays steps under the name `owner`, following them on the audio clock. The sound is that of
 * `instrument`, or of the default instrument if it is omitted.
 */
export function useStepPlayback(owner: string, instrument?: Instrument): StepPlayback {
  const { transport } = useServices();
  const defaultInstrument = useAppSelector(selectDefaultInstrument);
  const sound = getInstrumentSound(instrument ?? defaultInstrument, useSetting("guitarSound"));
  const { isPlaying, startPlayback, stopPlayback } = usePlayback(owner);
  const [steps, setSteps] = useState<readonly PlaybackStep[]>([]);
  const [stepIndex, setStepIndex] = useState(0);
  usePreloadSounds([sound]);

  useAnimationFrame(isPlaying, () => {
    const positionSec = transport.getPositionSec();
    const audibleIndex = findStepIndex(steps, positionSec ?? 0);
    if (audibleIndex !== stepIndex) setStepIndex(audibleIndex);
  });

  const playSteps = useCallback(
    (nextSteps: readonly PlaybackStep[]) => {
      setSteps(nextSteps);
      setStepIndex(0);
      void startPlayback(createStepSequence(nextSteps, sound));
    },
    [startPlayback, sound],
  );

  return {
    isPlaying,
    stepIndex: isPlaying ? stepIndex : undefined,
    litPositions: isPlaying ? steps.at(stepIndex)?.positions : undefined,
    focusFret: isPlaying ? findFocusFret(steps, stepIndex) : undefined,
    playSteps,
    stopPlayback,
  };
}
