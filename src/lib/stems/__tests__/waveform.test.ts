import { createWaveform } from "@/lib/stems/waveform";

test("bars are scaled to the loudest passage", () => {
  const bars = createWaveform([0.1, 0.4]);
  expect([bars[0], bars.at(-1)]).toEqual([25, 100]);
});

test("silence gives flat bars", () => {
  expect(new Set(createWaveform([0, 0, 0]))).toEqual(new Set([0]));
});
