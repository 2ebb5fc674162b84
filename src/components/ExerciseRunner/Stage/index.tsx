import type { ReactElement } from "react";
import { ChangesStage } from "./ChangesStage";
import { StepResults, StepsStage } from "./StepsStage";
import { TimedStage } from "./TimedStage";
import type { StageProps } from "./types";

/** Shows what to play, with the marks earned so far. */
export function Stage({ exercise, result, phase }: StageProps): ReactElement | null {
  const isFinished = phase === "finished";
  switch (exercise.kind) {
    case "timed":
      return <TimedStage exercise={exercise} result={result} phase={phase} />;
    case "changes":
      return <ChangesStage exercise={exercise} result={result} phase={phase} />;
    case "steps":
      return isFinished ? (
        <StepResults exercise={exercise} result={result} phase={phase} />
      ) : (
        <StepsStage exercise={exercise} result={result} phase={phase} />
      );
  }
}
