import { useLayoutEffect, useRef } from "react";
import type { DrillPrompt } from "@/lib/trainer/prompts/types";

/** Returns a function that reads how long `prompt` has been shown while `isRunning`, in ms. */
export function usePromptTimer(prompt: DrillPrompt, isRunning: boolean): () => number {
  const accumulatedMs = useRef(0);
  const resumedAtMs = useRef(0);

  useLayoutEffect(() => {
    accumulatedMs.current = 0;
  }, [prompt]);

  useLayoutEffect(() => {
    if (!isRunning) return;
    resumedAtMs.current = performance.now();
    return () => {
      accumulatedMs.current += performance.now() - resumedAtMs.current;
    };
  }, [prompt, isRunning]);

  return () => accumulatedMs.current + (isRunning ? performance.now() - resumedAtMs.current : 0);
}
