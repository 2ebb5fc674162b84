import { type ReactElement, useState } from "react";
import { Animated, type GestureResponderEvent, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { useTranslation } from "@/hooks/useTranslation";
import type { LoopRange } from "@/lib/audio/loopRange";
import { clampToRange } from "@/lib/common/math";
import { MAX_BAR_HEIGHT } from "@/lib/stems/waveform";
import { applyOpacity, createStyles, LAYER_COLORS, useTheme } from "@/themes";

const BAR_WIDTH_RATIO = 0.6;
/** Leaves room above the bars for the loop's A and B. */
const VERTICAL_PADDING = 18;

interface WaveformProps {
  bars: readonly number[];
  height: number;
  durationSec: number;
  positionSec: Animated.Value;
  loop: LoopRange | null;
  onSeek: (positionSec: number) => void;
}

function createBarPath(bars: readonly number[], width: number, height: number): string {
  const commands = bars.map((bar, index) => {
    const barHeight = Math.max(1, (bar / MAX_BAR_HEIGHT) * (height - 2 * VERTICAL_PADDING));
    return `M${((index + 0.5) * width) / bars.length} ${(height - barHeight) / 2}v${barHeight}`;
  });
  return commands.join("");
}

/** A tap seeks. Screen readers and keyboards use the position slider instead. */
export function Waveform(props: WaveformProps): ReactElement {
  const { bars, height, durationSec, positionSec, loop, onSeek } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const pointsPerSec = width / durationSec;
  const translateX = positionSec.interpolate({
    inputRange: [0, durationSec],
    outputRange: [0, width],
    extrapolate: "clamp",
  });

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    onSeek(clampToRange(nativeEvent.locationX / pointsPerSec, 0, durationSec));
  }

  return (
    <View
      aria-hidden
      style={[styles.container, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
    >
      {loop && (
        <View
          style={[
            styles.loop,
            { left: loop.startSec * pointsPerSec, right: width - loop.endSec * pointsPerSec },
          ]}
        >
          <AppText variant="badge" style={styles.startMarker}>
            {t("stems.player.startMarker")}
          </AppText>
          <AppText variant="badge" style={styles.endMarker}>
            {t("stems.player.endMarker")}
          </AppText>
        </View>
      )}
      <Svg width={width} height={height} style={styles.bars}>
        <Path
          d={createBarPath(bars, width, height)}
          stroke={colors.line}
          strokeWidth={(BAR_WIDTH_RATIO * width) / bars.length}
          strokeLinecap="round"
        />
      </Svg>
      <Animated.View style={[styles.playhead, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { pointerEvents: "box-only" },
  bars: { position: "absolute" },
  loop: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: LAYER_COLORS.turquoise,
    backgroundColor: applyOpacity(LAYER_COLORS.turquoise, 0.25),
  },
  startMarker: { position: "absolute", left: -14, width: 14, textAlign: "center" },
  endMarker: { position: "absolute", right: -14, width: 14, textAlign: "center" },
  playhead: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: colors.text,
  },
}));
