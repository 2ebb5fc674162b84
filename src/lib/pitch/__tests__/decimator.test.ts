import { concatenateSignals, createNoise, createSine, splitIntoFrames } from "@test/syntheticAudio";
import { createDecimator } from "../decimator";
import { computeLevelDb } from "../level";

function measureGainDb(frequencyHz) {
  const input = createSine(frequencyHz, { durationSec: 0.2 });
  const output = createDecimator(48_000, 6000).decimateSamples(input);
  return computeLevelDb(output.subarray(60)) - computeLevelDb(input);
}

test("a tone within the band keeps its level", () => {
  expect(measureGainDb(500)).toBeCloseTo(0, 1);
});

test("a tone that would alias is rejected", () => {
  expect(measureGainDb(4500)).toBeLessThan(-40);
});

test("frames that the factor does not divide give the same output as one block", () => {
  const frames = splitIntoFrames(createNoise({ durationSec: 0.2 })).map((frame) => frame.samples);
  const { decimateSamples } = createDecimator(44_100, 6000);
  const expected = createDecimator(44_100, 6000).decimateSamples(concatenateSignals(...frames));
  expect(concatenateSignals(...frames.map(decimateSamples))).toEqual(expected);
});
