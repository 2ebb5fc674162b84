export function IncomingFileHandler(): null {
  return null;
}
