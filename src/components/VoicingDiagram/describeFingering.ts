import type { TFunction } from "i18next";
import type { Fingering } from "@/lib/chords/types";
import { MUTED_FRET } from "@/lib/chords/voicing";

/** Describes each string of `fingering` for screen readers, lowest string first. */
export function describeFingering({ frets, fingers }: Fingering, t: TFunction): string {
  const strings = frets.map((fret, index) => {
    if (fret === MUTED_FRET) return t("chords.diagram.muted");
    if (fret === 0) return t("chords.diagram.open");
    const finger = fingers[index];
    return t(finger > 0 ? "chords.diagram.fretWithFinger" : "chords.diagram.fret", {
      fret,
      finger,
    });
  });
  return t("chords.diagram.description", { strings: strings.join(", ") });
}
