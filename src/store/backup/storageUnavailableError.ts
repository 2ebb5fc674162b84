/** The device's storage could not be read or written, so a backup or a restore would be partial. */
export class StorageUnavailableError extends Error {
  constructor(readonly operation: "read" | "write") {
    super(`Storage is unavailable for operation "${operation}"`);
    this.name = "StorageUnavailableError";
  }
}
