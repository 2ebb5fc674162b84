import { isomorphicDecode, isomorphicEncode } from "@exodus/bytes/encoding-lite.js";
import { utf8fromStringLoose, utf8toStringLoose } from "@exodus/bytes/utf8.js";

export const CHUNK_HEADER_BYTES = 8;

export const CONTROLLERS = {
  dataEntry: 6,
  volume: 7,
  unregisteredParameterLow: 98,
  unregisteredParameterHigh: 99,
  /** Registered parameter 0 is the pitch bend range. */
  registeredParameterLow: 100,
  registeredParameterHigh: 101,
} as const;

/** The pitch wheel's value at the top of the bend range. */
export const MAX_BEND_VALUE = 8191;
export const MICROSECONDS_PER_MINUTE = 60_000_000;

/** midi-file holds text as one character per byte. The bytes are taken as UTF-8. */
export function decodeMidiText(byteText: string): string {
  return utf8toStringLoose(isomorphicEncode(byteText));
}

export function encodeMidiText(text: string): string {
  return isomorphicDecode(utf8fromStringLoose(text));
}
