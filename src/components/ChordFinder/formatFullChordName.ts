import type { TFunction } from "i18next";
import { getChordQuality } from "@/lib/chords/qualities";
import type { Chord } from "@/lib/chords/types";
import { formatNoteName } from "@/lib/instrument/pitch";

/** Formats `chord` in words, such as "D dominant 7th over F♯". */
export function formatFullChordName({ root, quality, bass }: Chord, t: TFunction): string {
  const name = t("chords.fullName", {
    root: formatNoteName(root),
    quality: getChordQuality(quality).name,
  });
  return bass ? t("chords.fullSlashName", { name, bass: formatNoteName(bass) }) : name;
}
