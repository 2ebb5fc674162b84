export type UnreadableReason =
  | "empty"
  | "unknownFormat"
  | "guitarPro"
  | "otherEditor"
  | "notMusicXml"
  | "malformedXml"
  | "unsupportedEncoding"
  | "invalidValue"
  | "malformedMidi"
  | "malformedZip"
  | "malformedContent"
  | "newerVersion"
  | "isBackup"
  | "notBackup"
  | "noMusic"
  | "fileTooLarge"
  | "unzippedTooLarge"
  | "tooManyMeasures"
  | "tooManyTracks"
  | "tooLong";

/** The clean refusal of a file. `details` holds the values that the reason's message names. */
export class UnreadableFileError extends Error {
  constructor(
    readonly reason: UnreadableReason,
    readonly details: Record<string, string | number> = {},
  ) {
    super(`Unreadable file: ${reason} ${JSON.stringify(details)}`);
    this.name = "UnreadableFileError";
  }
}
