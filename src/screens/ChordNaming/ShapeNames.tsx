import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { formatFullChordName } from "@/components/ChordFinder/formatFullChordName";
import { NoteStrip } from "@/components/ChordFinder/NoteStrip";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useLayout } from "@/hooks/useLayout";
import { useTranslation } from "@/hooks/useTranslation";
import { formatChordName, getChordName } from "@/lib/chords/chordName";
import type { ChordVoicing } from "@/lib/chords/types";
import { getVoicingNotes } from "@/lib/chords/voicingNotes";
import type { Instrument } from "@/lib/instrument/geometry";

const MAX_OTHER_NAME_COUNT = 4;

interface ShapeNamesProps {
  /** The tapped shape under each of its names, the most likely first. */
  namedVoicings: readonly ChordVoicing[];
  instrument: Instrument;
}

export function ShapeNames({ namedVoicings, instrument }: ShapeNamesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isShort } = useLayout();
  const [bestVoicing, ...otherVoicings] = namedVoicings;

  function openInFinder(voicing: ChordVoicing): void {
    navigation.popTo("Home", { screen: "Chords", params: { query: getChordName(voicing) } });
  }

  const bestName = (
    <Card>
      <AppText role="heading" aria-level={2} aria-live="polite" variant="pageTitle" centered>
        {formatChordName(bestVoicing)}
      </AppText>
      <AppText color="textSecondary" centered>
        {formatFullChordName(bestVoicing, t)}
      </AppText>
      <NoteStrip large notes={getVoicingNotes(bestVoicing, instrument)} />
      <CapsuleButton
        label={t("chords.naming.showVoicings")}
        onPress={() => openInFinder(bestVoicing)}
        style={styles.button}
      />
    </Card>
  );
  if (otherVoicings.length === 0) return bestName;

  const otherNames = (
    <>
      <SectionHeading title={t("chords.naming.otherNames")} />
      <RowGroup>
        {otherVoicings.slice(0, MAX_OTHER_NAME_COUNT).map((voicing) => (
          <ListRow
            key={voicing.id}
            label={formatChordName(voicing)}
            description={formatFullChordName(voicing, t)}
            onPress={() => openInFinder(voicing)}
          />
        ))}
      </RowGroup>
    </>
  );
  if (!isShort) return <TwoColumns first={bestName} second={otherNames} />;
  return (
    <>
      {bestName}
      {otherNames}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "center" },
});
