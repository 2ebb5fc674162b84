import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { createRange } from "@/lib/common/math";
import { type NeckPosition, isSamePosition } from "@/lib/instrument/geometry";
import {
  FIRST_OCTAVE,
  type FretWindow,
  isShapeInWindow,
  SECOND_OCTAVE,
} from "@/lib/theory/positions";
import { type AskedPosition, summarizeTotals } from "@/lib/trainer/statistics";
import { createStyles, FONTS } from "@/themes";
import { HEAT_COLORS } from "@/themes/heatMap";
import { getHeatColor, type HeatMetric } from "./heatColors";

/** With fewer answers a position is grey, and only its outline is coloured. */
const MIN_RATED_ANSWER_COUNT = 3;

interface HeatMapProps {
  askedPositions: readonly AskedPosition[];
  stringCount: number;
  metric: HeatMetric;
  getNoteLabel: (position: NeckPosition) => string;
}

export function HeatMap({
  askedPositions,
  stringCount,
  metric,
  getNoteLabel,
}: HeatMapProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowStyle = [styles.row, useSetting("leftHanded") && styles.mirrored];

  function renderCell(position: NeckPosition): ReactElement {
    const totals = askedPositions.find((asked) => isSamePosition(asked, position));
    if (!totals) return <View key={position.fret} style={styles.cell} />;

    const level = summarizeTotals([totals]);
    const color = getHeatColor(level, metric);
    const isRated = totals.answerCount >= MIN_RATED_ANSWER_COUNT;
    return (
      <View
        key={position.fret}
        accessible
        role="img"
        aria-label={t("fretboard.progress.cell", { ...totals, avgMs: Math.round(level.avgMs) })}
        style={[
          styles.cell,
          { borderColor: color },
          isRated ? { backgroundColor: color } : styles.unrated,
        ]}
      >
        <Text allowFontScaling={false} style={[styles.note, isRated && styles.ratedNote]}>
          {getNoteLabel(position)}
        </Text>
      </View>
    );
  }

  function renderOctave({ firstFret, lastFret }: FretWindow): ReactElement {
    const frets = createRange(firstFret, lastFret);
    return (
      <View style={styles.grid}>
        <View aria-hidden style={rowStyle}>
          {frets.map((fret) => (
            <Text key={fret} allowFontScaling={false} style={styles.fretNumber}>
              {fret}
            </Text>
          ))}
        </View>
        {createRange(1, stringCount).map((string) => (
          <View key={string} style={rowStyle}>
            {frets.map((fret) => renderCell({ string, fret }))}
          </View>
        ))}
      </View>
    );
  }

  const renderCaption = (text: string): ReactElement => (
    <AppText variant="caption" color="textSecondary">
      {text}
    </AppText>
  );

  return (
    <View role="group" aria-label={t("fretboard.progress.heatMap")} style={styles.map}>
      {renderOctave(FIRST_OCTAVE)}
      {!isShapeInWindow(askedPositions, FIRST_OCTAVE) && renderOctave(SECOND_OCTAVE)}
      <View style={styles.legend}>
        <View style={styles.legendItem}>
          {renderCaption(t(`fretboard.progress.weakest.${metric}`))}
          {HEAT_COLORS.map((color) => (
            <View
              key={color}
              style={[styles.swatch, { backgroundColor: color, borderColor: color }]}
            />
          ))}
          {renderCaption(t(`fretboard.progress.strongest.${metric}`))}
        </View>
        <View style={styles.legendItem}>
          <View style={[styles.swatch, styles.unrated]} />
          {renderCaption(t("fretboard.progress.tooFewAnswers", { count: MIN_RATED_ANSWER_COUNT }))}
        </View>
        <View style={styles.legendItem}>
          <View style={styles.swatch} />
          {renderCaption(t("fretboard.progress.unasked"))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  map: { gap: 12 },
  grid: { gap: 2 },
  row: { flexDirection: "row", gap: 2 },
  mirrored: { flexDirection: "row-reverse" },
  fretNumber: {
    flex: 1,
    fontFamily: FONTS.mono,
    fontSize: 11,
    textAlign: "center",
    color: colors.textSecondary,
  },
  cell: {
    flex: 1,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: colors.cardOutline,
  },
  unrated: { backgroundColor: colors.resting },
  note: { fontFamily: FONTS.semibold, fontSize: 10, color: colors.text },
  ratedNote: { color: colors.onLayer },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 16, rowGap: 6 },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 4 },
  swatch: {
    width: 12,
    height: 12,
    borderRadius: 3,
    borderWidth: 1.5,
    borderColor: colors.cardOutline,
  },
}));
