import { getDefaultPreviewStartSec, getPreviewAudio } from "@/lib/stems/preview";

test.each([
  [180, 60],
  [15, 3],
  [5, 0],
])("the preview of a %d s song starts at %d s", (durationSec, expectedStartSec) => {
  expect(getDefaultPreviewStartSec(durationSec)).toBe(expectedStartSec);
});

test("the preview holds twelve seconds from its start", () => {
  const samples = Float32Array.from({ length: 600 }, (_, index) => index);
  const preview = getPreviewAudio({ channels: [samples], sampleRate: 10 }, 20);
  expect(preview.channels).toEqual([samples.slice(200, 320)]);
});
