import { createLimiterCurve, LIMITER_INPUT_RANGE } from "../limiter";

const curve = createLimiterCurve();

test("no input level reaches full scale", () => {
  expect(Math.max(...curve.map(Math.abs))).toBeLessThan(1);
});

test("a level of half full scale passes unchanged", () => {
  const centerIndex = (curve.length - 1) / 2;
  expect(curve[centerIndex + (centerIndex * 0.5) / LIMITER_INPUT_RANGE]).toBe(0.5);
});
