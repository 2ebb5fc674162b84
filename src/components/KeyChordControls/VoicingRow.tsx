import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { VoicingDiagram } from "@/components/VoicingDiagram";
import { useLayout } from "@/hooks/useLayout";
import { listNamedVoicings } from "@/lib/theory/chords";
import { selectDefaultInstrument } from "@/store/fretboard/selectors";
import { useAppSelector } from "@/store/hooks";

const DIAGRAM_COUNT = 3;
const MAX_DIAGRAM_WIDTH = 120;
/** The page margins, card padding and gaps around a row of diagrams. */
const ROW_INSET = 84;

/** Diagrams of the most usual voicings of the stored chord name `chordName`. */
export const VoicingRow = memo(function VoicingRow({
  chordName,
}: {
  chordName: string;
}): ReactElement {
  const instrument = useAppSelector(selectDefaultInstrument);
  const { width, hasTwoColumns } = useLayout();
  const columnWidth = hasTwoColumns ? width / 2 : width;
  const diagramWidth = Math.min(MAX_DIAGRAM_WIDTH, (columnWidth - ROW_INSET) / DIAGRAM_COUNT);
  const voicings = listNamedVoicings(chordName, instrument).slice(0, DIAGRAM_COUNT);
  return (
    <View style={styles.row}>
      {voicings.map((voicing) => (
        <VoicingDiagram key={voicing.id} voicing={voicing} width={diagramWidth} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-evenly" },
});
