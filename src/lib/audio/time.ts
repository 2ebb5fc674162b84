import type { PcmAudio } from "./types";

export function getAudioDurationSec({ channels, sampleRate }: PcmAudio): number {
  return channels[0].length / sampleRate;
}

/** Formats a position in a recording as "3:07", or as "3:07.4" with one fraction digit. */
export function formatAudioTime(timeSec: number, fractionDigitCount: number = 0): string {
  const roundedSec = Number(timeSec.toFixed(fractionDigitCount));
  const seconds = roundedSec % 60;
  const padding = seconds < 10 ? "0" : "";
  return `${Math.floor(roundedSec / 60)}:${padding}${seconds.toFixed(fractionDigitCount)}`;
}
