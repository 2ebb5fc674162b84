import type { FileService, FileWriter, StoredPath } from "./types";

/**
 * Creates the file at `path`, passes `write` a function that appends to it, and always closes it.
 * Failures of the file system go to `throwWriteError`; any other error of `write` is rethrown.
 */
export async function writeStoredFile<Result>(
  files: FileService,
  path: StoredPath,
  throwWriteError: (cause: unknown) => never,
  write: (appendBytes: FileWriter["appendBytes"]) => Promise<Result>,
): Promise<Result> {
  const writer = await files.createStoredFile(path).catch(throwWriteError);
  let result: Result;
  try {
    result = await write((bytes) => writer.appendBytes(bytes).catch(throwWriteError));
  } catch (error) {
    // Closing after a failed write can fail too; the first error is the one to report.
    await writer.closeFile().catch(() => {});
    throw error;
  }
  await writer.closeFile().catch(throwWriteError);
  return result;
}
