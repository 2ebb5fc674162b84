import { checkPose } from "@test/poseChecker";
import { planGrip } from "../grip";
import {
  ANGLE_INDICES,
  ANGLES_PER_DIGIT,
  computeSkeleton,
  PALM_PARAMETER_OFFSET,
} from "../skeleton";
import { solvePose } from "../solvePose";

const PALM_X = PALM_PARAMETER_OFFSET;
const PALM_Z = PALM_PARAMETER_OFFSET + 2;

function checkAlteredPose(parameterIndex, change) {
  const grip = planGrip({ frets: [-1, 3, 2, 0, 1, 0], fingers: [0, 3, 2, 0, 1, 0] }, 0);
  const pose = [...solvePose(grip)];
  pose[parameterIndex] += change;
  return checkPose(computeSkeleton(pose), grip);
}

test("reports how far lifted fingertips are from their strings", () => {
  expect(checkAlteredPose(PALM_Z, 5).contactErrorsMm.map(Math.round)).toEqual([5, 5, 5]);
});

test("reports fingers outside their frets", () => {
  expect(checkAlteredPose(PALM_X, 10).fingersOutsideFret).toEqual([1, 2, 3]);
});

test("reports fingers that penetrate the fretboard", () => {
  expect(checkAlteredPose(PALM_Z, -12).neckPenetrationMm).toBeGreaterThan(10);
});

test("reports the gap between the thumb and the neck", () => {
  expect(checkAlteredPose(PALM_Z, -12).thumbGapMm).toBeGreaterThan(10);
});

test("reports a hyperextended joint", () => {
  const report = checkAlteredPose(2 * ANGLES_PER_DIGIT + ANGLE_INDICES.middleFlexion, -2);
  expect(report.jointsOutOfRange).toEqual([expect.stringMatching(/^digit 2 middle: -/)]);
});

test("reports overlapping fingers", () => {
  const report = checkAlteredPose(2 * ANGLES_PER_DIGIT + ANGLE_INDICES.spread, 0.5);
  expect(report.fingerOverlapMm).toBeGreaterThan(6);
});
