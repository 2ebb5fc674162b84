import { TICKS_PER_QUARTER } from "@/lib/score/time";
import { MAX_MEASURE_COUNT, MAX_TRACK_COUNT } from "@/lib/score/types";
import { UnreadableFileError, type UnreadableReason } from "./errors";

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Each size limit applies both to a file and to its unzipped content. */
export const MAX_SCORE_FILE_MEGABYTES = 64;
export const MAX_MIDI_FILE_MEGABYTES = 2;
export const MAX_BACKUP_FILE_MEGABYTES = 1024;

const MAX_QUARTER_NOTE_COUNT = 40_000;

function assertAtMost(value: number, limit: number, reason: UnreadableReason): void {
  if (value > limit) throw new UnreadableFileError(reason, { limit });
}

export function assertFileSize(byteCount: number, maxMegabytes: number): void {
  assertAtMost(byteCount / BYTES_PER_MEGABYTE, maxMegabytes, "fileTooLarge");
}

export function assertUnzippedSize(byteCount: number, maxMegabytes: number): void {
  assertAtMost(byteCount / BYTES_PER_MEGABYTE, maxMegabytes, "unzippedTooLarge");
}

export function assertMeasureCount(measureCount: number): void {
  assertAtMost(measureCount, MAX_MEASURE_COUNT, "tooManyMeasures");
}

export function assertTrackCount(trackCount: number): void {
  assertAtMost(trackCount, MAX_TRACK_COUNT, "tooManyTracks");
}

export function assertScoreLength(ticks: number): void {
  assertAtMost(ticks / TICKS_PER_QUARTER, MAX_QUARTER_NOTE_COUNT, "tooLong");
}
