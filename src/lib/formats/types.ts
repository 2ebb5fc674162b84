import type { GuitarSound } from "@/lib/instrument/sounds";
import type { Tuning } from "@/lib/instrument/tuning";
import type { Job } from "@/lib/jobs/job";
import type { Score, TrackInstrument } from "@/lib/score/types";

export type ScoreFormatId = "musicxml" | "midi" | "package";

export interface ImportContext {
  /** The title of a score whose file gives none. */
  fallbackTitle: string;
  /** The names of tracks that the file leaves unnamed. */
  fallbackTrackNames: Record<TrackInstrument, string>;
  /** The built-in and custom tunings. */
  tunings: readonly Tuning[];
  job: Job;
}

/** What an import had to change. */
export interface ImportReport {
  /** Notes moved by octaves to fit the neck. */
  movedNoteCount: number;
  /** Notes for which no string was free. */
  omittedNoteCount: number;
  /** Notes of a notation staff that its tab staff, which was the one kept, does not have. */
  notationOnlyNoteCount: number;
  /** D.C., D.S. and coda jumps, which a score cannot hold. */
  omittedJumpCount: number;
  /** Notes whose lyrics were left out. */
  omittedLyricCount: number;
  /** Dynamics, rehearsal marks and text directions. */
  omittedMarkingCount: number;
  /** Titles and track names with bytes that are invalid in the file's text encoding. */
  garbledNameCount: number;
}

export interface ImportResult {
  score: Score;
  /** The custom tuning that `score.tuningId` names, if the context does not have it. */
  newTuning: Tuning | null;
  report: ImportReport;
}

export interface ExportContext {
  /** The built-in and custom tunings. */
  tunings: readonly Tuning[];
  /** The sound of guitar tracks that have none of their own. */
  guitarSound: GuitarSound;
  job: Job;
}

export interface ScoreFormat {
  extension: string;
  mimeType: string;
  /** Rejects with UnreadableFileError when `bytes` are not a valid file within the limits. */
  readScore: (bytes: Uint8Array, context: ImportContext) => Promise<ImportResult>;
  writeScore: (score: Score, context: ExportContext) => Promise<Uint8Array>;
}
