import { checkPose } from "@test/poseChecker";
import fc from "fast-check";
import { listBundledVoicings } from "@/lib/chords/bundledVoicings";
import { findVoicings } from "@/lib/chords/findVoicings";
import { parseFrets } from "@/lib/chords/voicing";
import { CAPO_RADIUS_MM, getCapoCenter, getStringZ } from "@/lib/neck/dimensions";
import { planGrip } from "../grip";
import { computeSkeleton } from "../skeleton";
import { solvePose } from "../solvePose";

function poseFingering(fingering, capo = 0) {
  const grip = planGrip(fingering, capo);
  const skeleton = computeSkeleton(solvePose(grip));
  return { ...skeleton, ...checkPose(skeleton, grip) };
}

function poseShape(frets, fingers, capo = 0) {
  return poseFingering({ frets: parseFrets(frets), fingers: [...fingers].map(Number) }, capo);
}

describe("a sample of the bundled voicings", () => {
  let reports;
  beforeAll(() => {
    const voicings = fc.sample(fc.constantFrom(...listBundledVoicings()), {
      seed: 5,
      numRuns: 400,
    });
    reports = voicings.map((voicing) => poseFingering(voicing));
  });

  test("at least 99% of fingertips land within 3 mm", () => {
    const errorsMm = reports.flatMap((report) => report.contactErrorsMm);
    const landedCount = errorsMm.filter((errorMm) => errorMm <= 3).length;
    expect(landedCount / errorsMm.length).toBeGreaterThanOrEqual(0.99);
  });

  test("every joint stays in human range", () => {
    expect(reports.flatMap((report) => report.jointsOutOfRange)).toEqual([]);
  });

  test("no finger passes through the neck", () => {
    const deepestMm = Math.max(...reports.map((report) => report.neckPenetrationMm));
    expect(deepestMm).toBe(0);
  });

  test("the thumb rests on the back of the neck", () => {
    expect(Math.max(...reports.map((report) => report.thumbGapMm))).toBeLessThan(2);
  });
});

test.each([
  ["4-string bass", [43, 38, 33, 28]],
  ["5-string bass", [43, 38, 33, 28, 23]],
  ["DADGAD guitar", [62, 57, 55, 50, 45, 38]],
  ["7-string guitar", [64, 59, 55, 50, 45, 40, 35]],
])("the usual shapes are held on a %s at any capo", (_, openPitches) => {
  const chords = fc.record({
    root: fc.constantFrom("C", "D", "E", "G", "A"),
    quality: fc.constantFrom("major", "minor", "7"),
  });
  fc.assert(
    fc.property(chords, fc.integer({ min: 0, max: 12 }), (chord, capo) => {
      const [voicing] = findVoicings(chord, { openPitches, capo });
      const report = poseFingering(voicing, capo);
      expect(Math.max(0, ...report.contactErrorsMm)).toBeLessThan(3);
      expect(report.neckPenetrationMm).toBe(0);
    }),
    { seed: 5, numRuns: 20 },
  );
});

test("the index lies flat across an F barre", () => {
  const [, middleJoint, endJoint, tip] = poseShape("133211", "134211").digits[1].joints;
  const heightsMm = [middleJoint.z, endJoint.z, tip.z];
  expect(Math.max(...heightsMm) - Math.min(...heightsMm)).toBeLessThan(3);
});

test.each([1, 2, 3])("finger %i of open C comes down at more than 45°", (finger) => {
  const [, , endJoint, tip] = poseShape("x32010", "032010").digits[finger].joints;
  expect((endJoint.z - tip.z) / endJoint.distanceTo(tip)).toBeGreaterThan(Math.SQRT1_2);
});

test("unused fingers stay clear of the strings", () => {
  const fingers = poseShape("000000", "000000").digits.slice(1);
  const gapsMm = fingers.map(
    ({ joints, radiiMm }) => joints[3].z - radiiMm[3] - getStringZ(joints[3].x),
  );
  expect(Math.min(...gapsMm)).toBeGreaterThan(5);
});

test("the index stays out of the capo", () => {
  const { joints, radiiMm } = poseShape("x02210", "002310", 5).digits[1];
  const gapsMm = [2, 3].map(
    (index) =>
      joints[index].clone().setY(0).distanceTo(getCapoCenter(5)) - radiiMm[index] - CAPO_RADIUS_MM,
  );
  expect(Math.min(...gapsMm)).toBeGreaterThan(-0.5);
});
