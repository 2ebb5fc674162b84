import type { TFunction } from "i18next";

/** Returns the name of a General MIDI drum number, or the number if it has no name. */
export function getDrumName(t: TFunction, drumPitch: number): string {
  return t(`editor.drumNames.${drumPitch}`, { defaultValue: String(drumPitch) });
}
