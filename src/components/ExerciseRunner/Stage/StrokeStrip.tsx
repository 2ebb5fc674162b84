import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { MARK_APPEARANCES } from "@/components/Staff/markAppearances";
import { AppText } from "@/components/ui/AppText";
import { Grid } from "@/components/ui/Grid";
import { Icon } from "@/components/ui/Icon";
import { useTranslation } from "@/hooks/useTranslation";
import type { Mark, MarkKind } from "@/lib/drills/exercise";
import { listStrokeSlots, type StrokeSlot } from "@/lib/drills/scoreGuides";
import { createStyles } from "@/themes";
import { type TrackPlayback, useCurrentBeat } from "./useCurrentBeat";

const STROKE_ICONS = { down: ArrowDown, up: ArrowUp };
const ARROW_SIZE = 30;
const MARK_SIZE = 18;
const MAX_COLUMN_COUNT = 8;

interface SlotProps extends StrokeSlot {
  isCurrent: boolean;
  markKind: MarkKind | undefined;
}

const Slot = memo(function Slot({ stroke, count, isCurrent, markKind }: SlotProps): ReactElement {
  const styles = useStyles();
  const color = isCurrent ? "onSelected" : "text";
  return (
    <View style={[styles.slot, isCurrent && styles.currentSlot]}>
      <AppText variant="button" color={color} maxFontSizeMultiplier={1.3}>
        {count}
      </AppText>
      <View style={styles.arrow}>
        {stroke && <Icon icon={STROKE_ICONS[stroke]} size={ARROW_SIZE} color={color} />}
      </View>
      <View style={styles.mark}>
        {stroke && markKind && !isCurrent && (
          <Icon size={MARK_SIZE} {...MARK_APPEARANCES[markKind]} />
        )}
      </View>
    </View>
  );
});

interface StrokeStripProps extends TrackPlayback {
  strokes: string;
  marks: readonly Mark[];
  isSingleRow: boolean;
}

/** The current measure's stroke directions, each over the mark that it last earned. */
export function StrokeStrip({
  strokes,
  marks,
  isSingleRow,
  ...playback
}: StrokeStripProps): ReactElement {
  const { t } = useTranslation();
  const { measureIndex, beatIndex } = useCurrentBeat(playback);
  const track = playback.timeline.score.tracks[playback.trackIndex];
  const slots = listStrokeSlots(track.measures[measureIndex], strokes);
  const kindsByBeatIndex = new Map(
    marks.slice(-slots.length).map(({ kind, addresses }) => [addresses?.[0].beatIndex, kind]),
  );
  const rowCount = isSingleRow ? 1 : Math.ceil(slots.length / MAX_COLUMN_COUNT);
  const label = slots.map(({ stroke }) => t(`drills.strokes.${stroke ?? "none"}`)).join(", ");

  return (
    <View accessible role="img" aria-label={label}>
      <Grid columnCount={Math.ceil(slots.length / rowCount)} gap={4}>
        {slots.map((slot, index) => (
          <Slot
            key={index}
            {...slot}
            isCurrent={index === beatIndex}
            markKind={kindsByBeatIndex.get(index)}
          />
        ))}
      </Grid>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  slot: {
    alignItems: "center",
    paddingVertical: 3,
    borderRadius: 10,
    backgroundColor: colors.recessed,
  },
  currentSlot: { backgroundColor: colors.selected },
  arrow: { height: ARROW_SIZE },
  mark: { height: MARK_SIZE },
}));
