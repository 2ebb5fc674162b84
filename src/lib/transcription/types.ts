export const MODEL_SAMPLE_RATE = 22050;
export const MAX_TAKE_DURATION_SEC = 300;

export const TIME_SIGNATURES = ["4/4", "3/4"] as const;
export const MIN_CLICK_TEMPO = 40;
export const MAX_CLICK_TEMPO = 200;

export interface DetectedNote {
  onsetSec: number;
  offsetSec: number;
  pitch: number;
}

export interface DecodedNote extends DetectedNote {
  /** How sure the model is of the note, from 0 to 2. */
  strength: number;
}

/** A single note, or the notes of one strum. */
export interface DetectedChord<Note extends DetectedNote = DetectedNote> {
  onsetSec: number;
  offsetSec: number;
  /** Lowest pitch first, each pitch once. */
  notes: Note[];
}

/** The click that played while a take was recorded. */
export interface TakeClick {
  tempo: number;
  /** The time in the take at which the first click, a downbeat, was scheduled. */
  startSec: number;
}

type TranscriptionErrorCode =
  | "unsupportedFile"
  | "fileTooLong"
  | "emptyTake"
  | "writeFailed"
  | "modelLoadFailed";

/** A failure whose cause the user can be told. */
export class TranscriptionError extends Error {
  constructor(
    readonly code: TranscriptionErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Transcription failed with code "${code}"`, options);
    this.name = "TranscriptionError";
  }
}

/** Creates a rejection handler that throws a TranscriptionError with `code`. */
export function createErrorWrapper(code: TranscriptionErrorCode): (cause: unknown) => never {
  return (cause) => {
    throw new TranscriptionError(code, { cause });
  };
}
