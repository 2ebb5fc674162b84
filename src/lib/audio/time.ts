import type { PcmAudio } from "./types";

export function getAudioDurationSec({ channels, sampleRate }: PcmAudio): number {
  return channels[0].length / sampleRate;
}
