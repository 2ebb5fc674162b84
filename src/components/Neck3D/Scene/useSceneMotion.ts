import { useLayoutEffect, useMemo, useState } from "react";
import { getFocusX } from "@/lib/hand/markers";
import type { HandPose } from "@/lib/hand/skeleton";
import { interpolatePoses } from "@/lib/hand/skinning";
import { solvePose } from "@/lib/hand/solvePose";
import { lerp } from "@/lib/neck/linearAlgebra";
import { Transition } from "@/lib/neck/transition";
import { interpolateViews, type CameraView } from "@/lib/neck/view";
import type { SceneProps } from "../types";
import { useThree } from "./fiber";

const POSE_DURATION_MS = 380;
const CAMERA_DURATION_MS = 450;

interface SceneMotion {
  pose: HandPose;
  poseProgress: number;
  focusX: number;
  view: CameraView;
  isMoving: boolean;
}

/** Returns a function that gives the hand and the camera at a time, on their way to their targets. */
export function useSceneMotion({
  grip,
  viewStore,
  isMotionReduced,
}: SceneProps): (nowMs: number) => SceneMotion {
  const invalidate = useThree((state) => state.invalidate);
  const targetPose = useMemo(() => solvePose(grip), [grip]);
  const targetFocusX = getFocusX(grip);
  const [pose] = useState(() => new Transition(targetPose, interpolatePoses));
  const [focusX] = useState(() => new Transition(targetFocusX, lerp));
  const [view] = useState(() => new Transition(viewStore.getView(), interpolateViews));

  useLayoutEffect(() => {
    const nowMs = performance.now();
    pose.setTarget(targetPose, nowMs, isMotionReduced ? 0 : POSE_DURATION_MS);
    focusX.setTarget(targetFocusX, nowMs, isMotionReduced ? 0 : CAMERA_DURATION_MS);
  }, [pose, focusX, targetPose, targetFocusX, isMotionReduced]);

  useLayoutEffect(
    () =>
      viewStore.addListener((change) => {
        const durationMs = change.isAnimated && !isMotionReduced ? CAMERA_DURATION_MS : 0;
        view.setTarget(change.view, performance.now(), durationMs);
        invalidate();
      }),
    [viewStore, view, isMotionReduced, invalidate],
  );

  return (nowMs) => ({
    pose: pose.getValue(nowMs),
    poseProgress: pose.getProgress(nowMs),
    focusX: focusX.getValue(nowMs),
    view: view.getValue(nowMs),
    isMoving: [pose, focusX, view].some((transition) => transition.getProgress(nowMs) < 1),
  });
}
