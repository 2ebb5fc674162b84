import { useEffect, useRef } from "react";
import { createRange } from "@/lib/common/math";
import { MAX_STRING_COUNT } from "@/lib/instrument/geometry";
import { getStringDisplacementMm, getStringStop, hasVibrationEnded } from "@/lib/neck/strings";
import type { SceneProps, StringPluck } from "../types";
import { useThree } from "./fiber";

type GetStringStates = (nowMs: number) => { stringStates: Float32Array; isVibrating: boolean };

/** Returns a function that gives the string shader's state of every string at a time. */
export function useStringStates({ grip, pluckEmitter }: SceneProps): GetStringStates {
  const invalidate = useThree((state) => state.invalidate);
  const latestPlucks = useRef<readonly StringPluck[]>([]);

  useEffect(
    () =>
      pluckEmitter.addListener((plucks) => {
        latestPlucks.current = plucks;
        invalidate();
      }),
    [pluckEmitter, invalidate],
  );

  return (nowMs) => {
    const getElapsedSec = (pluck: StringPluck): number => (nowMs - pluck.timeMs) / 1000;
    const states = createRange(0, MAX_STRING_COUNT - 1).flatMap((stringIndex) => {
      const { x, depthMm } = getStringStop(grip.capo + Math.max(0, grip.frets[stringIndex] ?? 0));
      const pluck = latestPlucks.current.find((candidate) => candidate.stringIndex === stringIndex);
      return [x, depthMm, pluck ? getStringDisplacementMm(stringIndex, getElapsedSec(pluck)) : 0];
    });
    return {
      stringStates: new Float32Array(states),
      isVibrating: latestPlucks.current.some((pluck) => !hasVibrationEnded(getElapsedSec(pluck))),
    };
  };
}
