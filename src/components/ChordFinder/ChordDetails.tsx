import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { VoicingDiagram } from "@/components/VoicingDiagram";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { formatChordName } from "@/lib/chords/chordName";
import { getChordQuality } from "@/lib/chords/qualities";
import type { ChordVoicing } from "@/lib/chords/types";
import { formatFrets } from "@/lib/chords/voicing";
import {
  getInversion,
  getOmittedTones,
  getOtherNames,
  getRootStrings,
  getVoicingNotes,
} from "@/lib/chords/voicingNotes";
import type { Instrument } from "@/lib/instrument/geometry";
import { formatNoteName } from "@/lib/instrument/pitch";
import { SPACING } from "@/themes";
import { formatFullChordName } from "./formatFullChordName";
import { NoteStrip } from "./NoteStrip";
import type { SelectedVoicingProps } from "./types";

const DIAGRAM_WIDTH = 132;
const MAX_OTHER_NAME_COUNT = 3;

function VoicingDetails({
  voicing,
  instrument,
}: {
  voicing: ChordVoicing;
  instrument: Instrument;
}): ReactElement {
  const { t } = useTranslation();
  const accidentalStyle = useSetting("accidentalStyle");
  const inversion = getInversion(voicing, instrument);
  const omittedNotes = getOmittedTones(voicing, instrument).map(
    ({ noteName, degree }) => `${formatNoteName(noteName)} (${degree})`,
  );
  const otherNames = getOtherNames(voicing, instrument, accidentalStyle)
    .slice(0, MAX_OTHER_NAME_COUNT)
    .map(formatChordName);
  const facts = [
    inversion && t(`chords.details.inversions.${inversion}`),
    instrument.capo > 0 && t("chords.details.capo", { fret: instrument.capo }),
    omittedNotes.length > 0 && t("chords.details.omitted", { notes: omittedNotes.join(", ") }),
    otherNames.length > 0 && t("chords.details.otherNames", { names: otherNames.join(", ") }),
  ].filter((fact) => typeof fact === "string");

  return (
    <Card>
      <View style={styles.shapeRow}>
        <VoicingDiagram
          voicing={voicing}
          rootStrings={getRootStrings(voicing, instrument)}
          width={DIAGRAM_WIDTH}
        />
        <View style={styles.facts}>
          <AppText variant="mono">{formatFrets(voicing.frets)}</AppText>
          {facts.map((fact) => (
            <AppText key={fact} variant="description" color="textSecondary">
              {fact}
            </AppText>
          ))}
        </View>
      </View>
      <AppText variant="caption" color="textSecondary" centered>
        {t("chords.details.notesByString")}
      </AppText>
      <NoteStrip large notes={getVoicingNotes(voicing, instrument)} />
    </Card>
  );
}

/** Explains the chord, then the selected voicing. */
export function ChordDetails({ chord, instrument, voicing }: SelectedVoicingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <AppText variant="cardTitle">{formatFullChordName(chord, t)}</AppText>
        <AppText color="textSecondary">{getChordQuality(chord.quality).description}</AppText>
      </Card>
      {voicing && <VoicingDetails voicing={voicing} instrument={instrument} />}
    </>
  );
}

const styles = StyleSheet.create({
  shapeRow: { flexDirection: "row", alignItems: "center", gap: SPACING.card },
  facts: { flex: 1, gap: 4 },
});
