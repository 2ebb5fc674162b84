import { escapeUTF8 } from "entities";

/** Escapes a user's text. Control characters, which XML cannot hold, become spaces. */
export function escapeText(text: string): string {
  return escapeUTF8(text.replace(/[\p{Cc}\uFFFE\uFFFF]/gu, " "));
}

/** Wraps `content`, which is already markup, in an element. Empty content gives no element. */
export function writeElement(name: string, content: string | number | undefined): string {
  return content === "" || content === undefined ? "" : `<${name}>${content}</${name}>`;
}

export function getPartId(trackIndex: number): string {
  return `P${trackIndex + 1}`;
}

/** A pitched part has one instrument, and a drum part has one for each drum. */
export function getInstrumentId(trackIndex: number, drumPitch: number = 0): string {
  return `${getPartId(trackIndex)}-I${drumPitch + 1}`;
}
