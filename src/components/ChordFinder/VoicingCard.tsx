import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { VoicingDiagram } from "@/components/VoicingDiagram";
import { describeFingering } from "@/components/VoicingDiagram/describeFingering";
import { useTranslation } from "@/hooks/useTranslation";
import type { ChordVoicing } from "@/lib/chords/types";
import { getRootStrings } from "@/lib/chords/voicingNotes";
import type { Instrument } from "@/lib/instrument/geometry";

/** The space around a card, which is half the gap between two. */
export const CARD_MARGIN = 4;
const CARD_PADDING = 6;
const CARD_BORDER_WIDTH = 2;

interface VoicingCardProps {
  voicing: ChordVoicing;
  instrument: Instrument;
  /** Includes the margins. */
  width: number;
  /** Read by screen readers before the shape. */
  name: string;
  title?: string;
  caption: string;
  selected?: boolean;
  onPress: () => void;
}

export function VoicingCard(props: VoicingCardProps): ReactElement {
  const { voicing, instrument, width, name, title, caption, selected, onPress } = props;
  const { t } = useTranslation();
  const rootStrings = useMemo(() => getRootStrings(voicing, instrument), [voicing, instrument]);
  const diagramWidth = width - 2 * (CARD_MARGIN + CARD_BORDER_WIDTH + CARD_PADDING);

  return (
    <View style={[styles.cell, { width }]}>
      <Card
        aria-label={t("chords.namedShape", { name, shape: describeFingering(voicing, t) })}
        selected={selected}
        onPress={onPress}
        style={styles.card}
      >
        {title ? (
          <AppText variant="cardTitle" centered numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
        <View aria-hidden style={styles.diagram}>
          <VoicingDiagram voicing={voicing} rootStrings={rootStrings} width={diagramWidth} />
        </View>
        <AppText variant="caption" color="textSecondary" centered numberOfLines={1}>
          {caption}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: CARD_MARGIN },
  card: { gap: 0, padding: CARD_PADDING, borderWidth: CARD_BORDER_WIDTH },
  diagram: { pointerEvents: "none" },
});
