import ChevronRight from "lucide-react-native/icons/chevron-right";
import VolumeX from "lucide-react-native/icons/volume-x";
import { memo, type ReactElement, useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SpringView } from "@/components/ui/SpringView";
import { Touchable } from "@/components/ui/Touchable";
import { useTranslation } from "@/hooks/useTranslation";
import type { Accent } from "@/lib/metronome/setup";
import { createStyles, LAYER_COLORS, RADII } from "@/themes";
import type { DisplaySize } from "./useDisplaySize";

/** The chevron is the accent sign of notation. */
const ACCENT_ICONS = { accented: ChevronRight, plain: null, silent: VolumeX };
const LABEL_COLORS = { accented: "onSelected", plain: "text", silent: "textSecondary" } as const;

interface BeatPillProps {
  beatIndex: number;
  accent: Accent;
  /** The start time of this beat while it is the one sounding, and otherwise null. */
  pulseTimeSec: number | null;
  size: DisplaySize;
  onPress: (beatIndex: number) => void;
}

export const BeatPill = memo(function BeatPill(props: BeatPillProps): ReactElement {
  const { beatIndex, accent, pulseTimeSec, size, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isCurrent = pulseTimeSec !== null;
  // Kept after the beat ends, so that the pill springs only when a beat starts.
  const [lastPulseTimeSec, setLastPulseTimeSec] = useState(pulseTimeSec);
  if (isCurrent && pulseTimeSec !== lastPulseTimeSec) setLastPulseTimeSec(pulseTimeSec);

  const icon = ACCENT_ICONS[accent];
  const color = isCurrent ? "onLayer" : LABEL_COLORS[accent];
  const currentStyle = beatIndex === 0 ? styles.currentDownbeat : styles.currentBeat;

  return (
    <SpringView trigger={lastPulseTimeSec}>
      <Touchable
        aria-label={t(`metronome.beats.${accent}`, { beat: beatIndex + 1 })}
        onPress={() => onPress(beatIndex)}
        style={[styles.pill, styles[size], styles[accent], isCurrent && currentStyle]}
      >
        <View style={styles.sign}>{icon && <Icon icon={icon} size={14} color={color} />}</View>
        <AppText variant={size === "compact" ? "title" : "headline"} color={color}>
          {beatIndex + 1}
        </AppText>
      </Touchable>
    </SpringView>
  );
});

const useStyles = createStyles((colors) => ({
  pill: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.tile,
    borderCurve: "continuous",
  },
  compact: { minHeight: 56 },
  regular: { minHeight: 76 },
  large: { minHeight: 128 },
  sign: { position: "absolute", top: "8%" },
  accented: { backgroundColor: colors.selected },
  plain: { backgroundColor: colors.recessed },
  silent: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.line },
  currentDownbeat: { backgroundColor: LAYER_COLORS.pink },
  currentBeat: { backgroundColor: LAYER_COLORS.turquoise },
}));
