import { TextDecoder as CompleteTextDecoder } from "@exodus/bytes/encoding-lite.js";

function canDecodeAscii(): boolean {
  try {
    return Boolean(new TextDecoder("ascii"));
  } catch {
    return false;
  }
}

/**
 * fontkit reads font tables through the global TextDecoder in ASCII and UTF-16, from the moment it
 * is imported. The one that Expo installs on phones throws for every encoding but UTF-8.
 */
export function loadFontkit(): Promise<typeof import("@cantoo/fontkit")> {
  if (!canDecodeAscii()) globalThis.TextDecoder = CompleteTextDecoder;
  return import("@cantoo/fontkit");
}
