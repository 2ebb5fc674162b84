import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import { memo, type ReactElement } from "react";
import { BrowserCard } from "@/components/NeckBrowser/BrowserCard";
import { PatternSummary } from "@/components/NeckControls/PatternSummary";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { useTheoryLinks } from "@/hooks/useTheoryLinks";
import { useTranslation } from "@/hooks/useTranslation";
import { ARPEGGIOS, type Pattern } from "@/lib/theory/patterns";
import { createNoteSet } from "@/lib/theory/spelling";

interface PatternCardProps {
  pattern: Pattern;
  tonic: string;
  isSelected: boolean;
  onSelect: (pattern: Pattern) => void;
}

export const PatternCard = memo(function PatternCard(props: PatternCardProps): ReactElement {
  const { pattern, tonic, isSelected, onSelect } = props;
  const { t } = useTranslation();
  const { openOnNeck, openInChordFinder } = useTheoryLinks();
  const noteSet = createNoteSet(tonic, pattern.intervals);
  const arpeggio = ARPEGGIOS.find(({ id }) => id === pattern.id);

  const actions = (
    <>
      <CapsuleButton
        icon={Grid3x3}
        label={t("theory.openOnNeck")}
        onPress={() => openOnNeck(noteSet.root, pattern.id)}
      />
      {arpeggio && (
        <CapsuleButton
          label={t("theory.openInChordFinder")}
          onPress={() => openInChordFinder(noteSet.root + arpeggio.chordSuffix)}
        />
      )}
    </>
  );
  return (
    <BrowserCard isSelected={isSelected} onSelect={() => onSelect(pattern)} actions={actions}>
      <PatternSummary title={pattern.name} noteSet={noteSet} description={pattern.description} />
    </BrowserCard>
  );
});
