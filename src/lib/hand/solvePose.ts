import { listClearanceResiduals } from "./clearanceResiduals";
import { listContactResiduals, listCouplingResiduals } from "./contactResiduals";
import type { Grip } from "./grip";
import { minimizeResiduals, type Residual } from "./leastSquares";
import { listPoseParameters } from "./posture";
import { computeSkeleton, type HandPose } from "./skeleton";

const MAX_ITERATION_COUNT = 18;

/** Solves the palm and all five digits together for the most relaxed pose that holds `grip`. */
export function solvePose(grip: Grip): HandPose {
  function listResiduals(pose: HandPose): Residual[] {
    const skeleton = computeSkeleton(pose);
    return [
      ...listContactResiduals(skeleton, grip),
      ...listClearanceResiduals(skeleton, grip),
      ...listCouplingResiduals(pose, grip),
    ];
  }
  return minimizeResiduals(listPoseParameters(grip), listResiduals, MAX_ITERATION_COUNT);
}
