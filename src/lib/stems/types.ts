/** In the order of the model's `muted` input. */
export const STEMS = ["guitar", "drums", "bass", "vocals"] as const;
export type Stem = (typeof STEMS)[number];

export const MODEL_SAMPLE_RATE = 44_100;

export type StemErrorCode =
  | "emptyFile"
  | "unsupportedFormat"
  | "decodeFailed"
  | "tooLong"
  | "tooManyChannels"
  | "modelLoadFailed"
  | "writeFailed";

/** A failure whose cause can be explained to the user. */
export class StemError extends Error {
  readonly code: StemErrorCode;

  constructor(code: StemErrorCode, cause?: unknown) {
    super(`Stem removal failed with code ${code}`, { cause });
    this.name = "StemError";
    this.code = code;
  }
}

/** Converts any rejection of `operation` into a StemError with `code`. */
export async function wrapFailure<Result>(
  operation: Promise<Result>,
  code: StemErrorCode,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    throw new StemError(code, error);
  }
}
