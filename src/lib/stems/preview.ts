import type { PcmAudio } from "@/lib/audio/types";

export const PREVIEW_DURATION_SEC = 12;

export function getLastPreviewStartSec(durationSec: number): number {
  return Math.max(0, Math.floor(durationSec - PREVIEW_DURATION_SEC));
}

/** A third of the way in, the intro is usually over and the whole band is playing. */
export function getDefaultPreviewStartSec(durationSec: number): number {
  return Math.min(Math.round(durationSec / 3), getLastPreviewStartSec(durationSec));
}

export function getPreviewAudio({ channels, sampleRate }: PcmAudio, startSec: number): PcmAudio {
  const start = Math.round(startSec * sampleRate);
  const end = start + PREVIEW_DURATION_SEC * sampleRate;
  return { channels: channels.map((samples) => samples.subarray(start, end)), sampleRate };
}
