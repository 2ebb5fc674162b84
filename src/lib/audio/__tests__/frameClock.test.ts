import { createFrameClock } from "../frameClock";

test("a frame that is delivered late keeps its true start time", () => {
  const getFrameTimeSec = createFrameClock();
  getFrameTimeSec(1.05, 0.05);
  expect(getFrameTimeSec(1.4, 0.05)).toBeCloseTo(1.05, 3);
});

test("a prompt delivery corrects an estimate that began late", () => {
  const getFrameTimeSec = createFrameClock();
  getFrameTimeSec(1.09, 0.05);
  expect(getFrameTimeSec(1.1, 0.05)).toBeCloseTo(1.05, 3);
});
