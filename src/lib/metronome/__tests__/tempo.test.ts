import { appendTap, computeTappedBpm, parseBpm } from "../tempo";

const tapTempo = (timesMs) => computeTappedBpm(timesMs.reduce(appendTap, []));

test("one tap gives no tempo", () => {
  expect(tapTempo([0])).toBeNull();
});

test("uneven taps are averaged", () => {
  expect(tapTempo([0, 620, 1190, 1810, 2400])).toBe(100);
});

test("the slowest tempo can be tapped", () => {
  expect(tapTempo([0, 3000, 6000])).toBe(20);
});

test("taps before a pause do not count", () => {
  expect(tapTempo([0, 500, 1000, 3000, 3750])).toBe(80);
});

test("tapping faster than the maximum gives the maximum", () => {
  expect(tapTempo([0, 100, 200])).toBe(300);
});

test.each([
  ["96", 96],
  [" 96 BPM ", 96],
  ["95,6", 96],
  ["20", 20],
  ["300", 300],
  ["19", null],
  ["301", null],
  ["fast", null],
  ["", null],
])("typed tempo %j parses to %j", (text, expected) => {
  expect(parseBpm(text)).toBe(expected);
});
