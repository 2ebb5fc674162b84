import { useEffect, useRef, useState } from "react";
import { type ListeningRun, useListeningRun } from "@/hooks/useListeningRun";
import { usePlayback } from "@/hooks/usePlayback";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";
import type { Exercise, ExerciseResult } from "@/lib/drills/exercise";
import { createEvaluator, createScorer, type Scorer } from "@/lib/drills/scorer";
import { createExampleSequence, createListeningSequence } from "@/lib/drills/sequences";
import { useAppSelector } from "@/store/hooks";
import { selectTunings } from "@/store/tunings/selectors";
import type { ExerciseRunnerProps } from "./types";

/** Added to the reported output latency until the device is calibrated. */
const ESTIMATED_INPUT_LATENCY_SEC = 0.03;

export const EMPTY_RESULT: ExerciseResult = { percent: 0, marks: [] };

interface RunState {
  exercise: Exercise;
  result: ExerciseResult;
}

interface ExerciseRun extends Pick<ListeningRun, "microphoneFault"> {
  activeRun: RunState | null;
  finishedRun: RunState | null;
  isExamplePlaying: boolean;
  startRun: (wearsHeadphones: boolean) => void;
  stopRun: () => void;
  closeResult: () => void;
  toggleExample: () => void;
}

export function useExerciseRun(props: ExerciseRunnerProps): ExerciseRun {
  const { exercise, onResult, showsPartialResult } = props;
  const { transport } = useServices();
  const tunings = useAppSelector(selectTunings);
  const roundTripMs = useAppSelector((state) => state.latency.roundTripMs);
  const guitarSound = useSetting("guitarSound");
  const a4Hz = useSetting("a4Hz");
  const example = usePlayback("exercise-example");
  const [run, setRun] = useState({ exercise, result: EMPTY_RESULT, isFinished: false });
  const scoring = useRef<{ scorer: Scorer; latencySec: number } | null>(null);

  // The example of an exercise that has since changed would not match the screen.
  useEffect(() => example.stopPlayback, [exercise, example.stopPlayback]);

  const listening = useListeningRun({
    onStart() {
      const estimatedSec = transport.output.getOutputLatencySec() + ESTIMATED_INPUT_LATENCY_SEC;
      scoring.current = {
        scorer: createScorer(createEvaluator(run.exercise, tunings), a4Hz),
        latencySec: roundTripMs === null ? estimatedSec : roundTripMs / 1000,
      };
      setRun({ ...run, result: EMPTY_RESULT });
    },
    onFrame(frame) {
      if (!scoring.current) return;
      const { scorer, latencySec } = scoring.current;
      const hasChanged = scorer.pushFrame({ ...frame, timeSec: frame.timeSec - latencySec });
      const isFinished = scorer.isFinished();
      if (!hasChanged && !isFinished) return;
      const result = scorer.getResult();
      setRun({ ...run, result, isFinished });
      if (!isFinished) return;
      listening.stopRun();
      onResult?.(result);
    },
  });

  return {
    activeRun: listening.isActive ? run : null,
    finishedRun: run.isFinished ? run : null,
    microphoneFault: listening.microphoneFault,
    isExamplePlaying: example.isPlaying,
    startRun(wearsHeadphones) {
      transport.stopSequence();
      setRun({ exercise, result: EMPTY_RESULT, isFinished: false });
      listening.startRun(
        createListeningSequence(exercise, { tunings, guitarSound, wearsHeadphones }),
      );
    },
    stopRun() {
      listening.stopRun();
      if (showsPartialResult && run.result.marks.length > 0) setRun({ ...run, isFinished: true });
    },
    closeResult: () => setRun({ ...run, isFinished: false }),
    toggleExample() {
      if (example.isPlaying) example.stopPlayback();
      else void example.startPlayback(createExampleSequence(exercise, { tunings, guitarSound }));
    },
  };
}
