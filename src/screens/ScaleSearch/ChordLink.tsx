import Guitar from "lucide-react-native/icons/guitar";
import type { ReactElement } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { useTheoryLinks } from "@/hooks/useTheoryLinks";
import { useTranslation } from "@/hooks/useTranslation";
import { formatChordName, getChordName } from "@/lib/chords/chordName";
import type { Chord } from "@/lib/chords/types";

export function ChordLink({ chord }: { chord: Chord }): ReactElement {
  const { t } = useTranslation();
  const { openInChordFinder } = useTheoryLinks();
  return (
    <CapsuleButton
      icon={Guitar}
      label={t("theory.scaleSearch.openChord", { chord: formatChordName(chord) })}
      onPress={() => openInChordFinder(getChordName(chord))}
    />
  );
}
