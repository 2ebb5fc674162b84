import { memo, type ReactElement, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { SceneNeck } from "@/components/SceneNeck";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { useAudibleBeat } from "@/hooks/useAudibleBeat";
import { useLayout } from "@/hooks/useLayout";
import { useTranslation } from "@/hooks/useTranslation";
import { findNextChange } from "@/lib/backing/backingChords";
import { createSoloScene } from "@/lib/backing/soloScene";
import type { BackingChord } from "@/lib/backing/types";
import { selectDefaultInstrument } from "@/store/fretboard/selectors";
import { useAppSelector } from "@/store/hooks";
import { selectArrangement } from "@/store/metronome/selectors";

const TABLET_CELL_HEIGHT = 40;

const SoloNeck = memo(function SoloNeck({ chord }: { chord: BackingChord }): ReactElement {
  const instrument = useAppSelector(selectDefaultInstrument);
  const { hasTwoColumns, isShort } = useLayout();
  const cellHeight = hasTwoColumns && !isShort ? TABLET_CELL_HEIGHT : undefined;
  return <SceneNeck scene={createSoloScene(chord, instrument)} cellHeight={cellHeight} isCompact />;
});

/** Shows the chord that the band is on, the next one, and a scale to solo with. */
export function BackingPanel(): ReactElement | null {
  const { t } = useTranslation();
  const beat = useAudibleBeat();
  const selectedChords = useAppSelector((state) => selectArrangement(state).chords);
  const isBandAudible = beat !== null && beat.arrangement.chords.length > 0;
  const chords = isBandAudible ? beat.arrangement.chords : selectedChords;
  const barIndex = isBandAudible ? beat.formBarIndex % chords.length : 0;
  const chord = chords.at(barIndex);
  // Redrawing the neck must not delay the pulse of the downbeat.
  const neckChord = useDeferredValue(chord);
  if (!chord) return null;

  const nextChange = findNextChange(chords, barIndex);
  return (
    <Card style={styles.card}>
      <View style={styles.chords}>
        <View accessible testID="current-chord">
          <AppText variant="caption" color="textSecondary">
            {t("metronome.band.now", { numeral: chord.numeral })}
          </AppText>
          <AppText variant="pageTitle" style={styles.currentChord}>
            {chord.label}
          </AppText>
        </View>
        {nextChange && (
          <View accessible testID="next-chord" style={styles.next}>
            <AppText variant="caption" color="textSecondary">
              {t("metronome.band.next", { count: nextChange.barOffset })}
            </AppText>
            <AppText variant="headline" color="textSecondary">
              {nextChange.chord.label}
            </AppText>
          </View>
        )}
      </View>
      <SoloNeck chord={neckChord ?? chord} />
      <AppText variant="description" color="textSecondary">
        {t("metronome.band.scale", { scale: chord.scale.label })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 12 },
  chords: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  currentChord: { fontSize: 40 },
  next: { alignItems: "flex-end", gap: 4 },
});
