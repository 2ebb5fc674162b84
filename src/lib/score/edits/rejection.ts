type RejectionReason =
  | "fretOutOfRange"
  | "stringOutOfRange"
  | "stringOccupied"
  | "pitchNotOnString"
  | "noNote"
  | "nothingToTie"
  | "drumMismatch"
  | "drumTrack"
  | "lastTrack"
  | "tooManyMeasures"
  | "tooManyTracks";

/** An edit that the score's rules refuse. The score is unchanged, and the user is told `reason`. */
export class EditRejectedError extends Error {
  constructor(
    readonly reason: RejectionReason,
    readonly values: Record<string, number> = {},
  ) {
    super(`Edit rejected: ${reason} ${JSON.stringify(values)}`);
    this.name = "EditRejectedError";
  }
}
