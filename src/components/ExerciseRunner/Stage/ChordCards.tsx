import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ControlRow } from "@/components/ui/ControlRow";
import { VoicingDiagram } from "@/components/VoicingDiagram";
import { useLayout } from "@/hooks/useLayout";
import type { ExerciseChord } from "@/lib/drills/exercise";
import { useTheme } from "@/themes";

const MAX_DIAGRAM_WIDTH = 150;
/** Two cards fit across a phone, and one row of them fits a phone held sideways. */
const WINDOW_WIDTH_RATIO = 0.36;
const WINDOW_HEIGHT_RATIO = 0.2;

interface ChordCardsProps {
  chords: readonly ExerciseChord[];
  /** The chord to play now. */
  activeIndex: number | null;
}

export const ChordCards = memo(function ChordCards({
  chords,
  activeIndex,
}: ChordCardsProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useLayout();
  const diagramWidth = Math.min(
    MAX_DIAGRAM_WIDTH,
    WINDOW_WIDTH_RATIO * width,
    WINDOW_HEIGHT_RATIO * height,
  );
  return (
    <ControlRow>
      {chords.map((chord, index) => (
        <Card
          key={index}
          style={[styles.card, index === activeIndex && { borderColor: colors.text }]}
        >
          <AppText variant="pageTitle" numberOfLines={1} adjustsFontSizeToFit>
            {chord.name}
          </AppText>
          <VoicingDiagram voicing={chord} width={diagramWidth} />
        </Card>
      ))}
    </ControlRow>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 0, padding: 8, borderWidth: 2 },
});
