import { listClearanceResiduals } from "./clearanceResiduals";
import { listContactResiduals } from "./contactResiduals";
import { type Grip, isBarring } from "./grip";
import { minimizeResiduals, type Residual } from "./leastSquares";
import { listPoseParameters } from "./posture";
import {
  ANGLE_INDICES,
  ANGLES_PER_DIGIT,
  computeSkeleton,
  FINGERS,
  type HandPose,
} from "./skeleton";

const STOPPING_CRITERIA = { maxIterationCount: 15, acceptableCost: 45 };
const COUPLING_WEIGHT = 5;
/** One tendon bends a finger's last two joints together, in about this ratio. */
const END_TO_MIDDLE_FLEXION_RATIO = 0.62;

function listCouplingResiduals(pose: HandPose, grip: Grip): Residual[] {
  return FINGERS.filter((finger) => !isBarring(grip, finger)).map((finger) => {
    const middleIndex = finger * ANGLES_PER_DIGIT + ANGLE_INDICES.middleFlexion;
    const endIndex = finger * ANGLES_PER_DIGIT + ANGLE_INDICES.endFlexion;
    return {
      value: COUPLING_WEIGHT * (pose[endIndex] - END_TO_MIDDLE_FLEXION_RATIO * pose[middleIndex]),
      computeGradient: () => ({
        indices: [middleIndex, endIndex],
        derivatives: [-COUPLING_WEIGHT * END_TO_MIDDLE_FLEXION_RATIO, COUPLING_WEIGHT],
      }),
    };
  });
}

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
  return minimizeResiduals(listPoseParameters(grip), listResiduals, STOPPING_CRITERIA);
}
