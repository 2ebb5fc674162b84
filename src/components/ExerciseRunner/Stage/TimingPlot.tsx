import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { MARK_APPEARANCES } from "@/components/Staff/markAppearances";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useTranslation } from "@/hooks/useTranslation";
import { clampToRange } from "@/lib/common/math";
import type { Mark } from "@/lib/drills/exercise";
import { countMarks } from "@/lib/drills/results";
import { applyOpacity, createStyles, RADII, useTheme } from "@/themes";

const PLOT_HEIGHT = 190;
const POINT_SIZE = 12;
/** Larger offsets are drawn at the edge. */
const MAX_OFFSET_MS = 100;
const POINTS_PER_MS = 0.65;
/** The horizontal axis grows by this many strokes at a time, and shows only the latest. */
const SLOT_COUNT_STEP = 32;
const MAX_POINT_COUNT = 128;

const Point = memo(function Point({
  mark,
  fraction,
}: {
  mark: Mark;
  fraction: number;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, color } = MARK_APPEARANCES[mark.kind];
  const offsetMs = clampToRange(mark.offsetMs ?? 0, -MAX_OFFSET_MS, MAX_OFFSET_MS);
  const top = (PLOT_HEIGHT - POINT_SIZE) / 2 + POINTS_PER_MS * offsetMs;
  const isMissed = mark.kind === "missed";
  return (
    <View
      style={[
        styles.point,
        { top, left: `${100 * fraction}%` },
        !isMissed && { backgroundColor: colors[color] },
      ]}
    >
      {isMissed && <Icon icon={icon} color={color} size={POINT_SIZE} />}
    </View>
  );
});

interface TimingPlotProps {
  marks: readonly Mark[];
  toleranceMs: number;
  /** Leaves room for the strokes to come. */
  isGrowing: boolean;
}

/** Plots each stroke in turn: early ones above the click's line and late ones below it. */
export function TimingPlot({ marks, toleranceMs, isGrowing }: TimingPlotProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const visibleMarks = marks.slice(-MAX_POINT_COUNT);
  const slotCount = isGrowing
    ? SLOT_COUNT_STEP * Math.ceil(visibleMarks.length / SLOT_COUNT_STEP)
    : visibleMarks.length;
  const bandHeight = 2 * POINTS_PER_MS * toleranceMs;
  const label = t("drills.plot.label", {
    hit: countMarks(marks, "hit"),
    early: countMarks(marks, "early"),
    late: countMarks(marks, "late"),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.plot}>
      <View style={[styles.band, { height: bandHeight, top: (PLOT_HEIGHT - bandHeight) / 2 }]}>
        <View style={styles.clickLine} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {t("drills.offset.early", { value: MAX_OFFSET_MS })}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t("drills.offset.late", { value: MAX_OFFSET_MS })}
      </AppText>
      <View style={styles.points}>
        {visibleMarks.map((mark, index) => (
          <Point key={index} mark={mark} fraction={(index + 0.5) / slotCount} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  plot: {
    justifyContent: "space-between",
    height: PLOT_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.card,
    backgroundColor: colors.recessed,
  },
  band: {
    position: "absolute",
    left: 0,
    right: 0,
    justifyContent: "center",
    backgroundColor: applyOpacity(colors.successText, 0.14),
  },
  clickLine: { height: 1, backgroundColor: colors.line },
  points: { position: "absolute", top: 0, bottom: 0, left: 12, right: 12 + POINT_SIZE },
  point: { position: "absolute", width: POINT_SIZE, height: POINT_SIZE, borderRadius: RADII.pill },
}));
