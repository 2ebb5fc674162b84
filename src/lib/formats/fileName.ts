import sanitizeFileName from "sanitize-filename";

/** At four UTF-8 bytes each, this leaves room for an extension within the 255-byte limit. */
const MAX_BASE_NAME_CODE_POINTS = 60;
const FALLBACK_BASE_NAME = "Fretwren";

/** Returns a name that is valid on every file system, and keeps the letters and signs of `title`. */
export function createSafeFileName(title: string, extension: string): string {
  const shortTitle = Array.from(title).slice(0, MAX_BASE_NAME_CODE_POINTS).join("");
  const baseName = sanitizeFileName(shortTitle, { replacement: " " })
    .replace(/\s+/g, " ")
    // A leading dot would hide the file.
    .replace(/^[. ]+/, "");
  return `${sanitizeFileName(baseName) || FALLBACK_BASE_NAME}.${extension}`;
}

export function removeExtension(fileName: string): string {
  return fileName.replace(/\.\w+$/, "");
}
