import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import Guitar from "lucide-react-native/icons/guitar";
import Play from "lucide-react-native/icons/play";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, useState } from "react";
import { PatternSummary } from "@/components/NeckControls/PatternSummary";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { usePlayChord } from "@/hooks/usePlayChord";
import { useTheoryLinks } from "@/hooks/useTheoryLinks";
import { useTranslation } from "@/hooks/useTranslation";
import type { KeyChord } from "@/lib/theory/keys";
import { findArpeggio } from "@/lib/theory/patterns";
import { VoicingRow } from "./VoicingRow";

interface KeyChordSheet {
  /** Sounds `chord` and opens its sheet. */
  openChord: (chord: KeyChord) => void;
  /** Must be rendered by the calling screen. */
  sheet: ReactElement | null;
}

export function useKeyChordSheet(): KeyChordSheet {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const playChord = usePlayChord();
  const { openOnNeck, openInChordFinder } = useTheoryLinks();
  const [chord, setChord] = useState<KeyChord | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openChord(openedChord: KeyChord): void {
    playChord(openedChord);
    setChord(openedChord);
    setIsOpen(true);
  }

  const sheet = chord && (
    <BottomSheet
      visible={isOpen}
      title={chord.label}
      size="content"
      onClose={() => setIsOpen(false)}
    >
      <VoicingRow chordName={chord.name} />
      <PatternSummary
        title={`${chord.numeral} · ${t(`theory.functions.${chord.harmonicFunction}`)}`}
        noteSet={chord}
        description={chord.description}
      />
      <RowGroup>
        <ListRow
          icon={Grid3x3}
          label={t("theory.openOnNeck")}
          onPress={() => openOnNeck(chord.root, findArpeggio(chord.step.chordSuffix).id)}
        />
        <ListRow
          icon={Guitar}
          label={t("theory.openInChordFinder")}
          onPress={() => openInChordFinder(chord.name)}
        />
        <ListRow
          icon={Search}
          label={t("theory.keyChords.fittingScales")}
          onPress={() => navigation.navigate("ScaleSearch", { chord: chord.name })}
        />
      </RowGroup>
      <CapsuleButton
        variant="primary"
        icon={Play}
        label={t("common.play")}
        onPress={() => playChord(chord)}
      />
    </BottomSheet>
  );
  return { openChord, sheet };
}
