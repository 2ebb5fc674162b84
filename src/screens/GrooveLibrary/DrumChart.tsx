import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Groove } from "@/lib/backing/types";
import { createRange } from "@/lib/common/math";
import { countBeats } from "@/lib/metronome/setup";
import { useTheme } from "@/themes";

const WIDTH = 104;
const HEIGHT = 44;
const MARGIN = 4;
const DOT_DIAMETERS = { X: 6, x: 4.5, o: 2.5 };

/** Draws the first bar of a groove: a row per drum, a line per beat, and louder strokes larger. */
export function DrumChart({ groove }: { groove: Groove }): ReactElement {
  const { colors } = useTheme();
  const beatCount = countBeats(groove.timeSig);
  const stepIndices = createRange(0, beatCount * groove.subdivision - 1);
  const getStepX = (stepIndex: number): number =>
    MARGIN + (stepIndex * (WIDTH - MARGIN)) / stepIndices.length;

  function createDotPath(symbol: string): string {
    const dots = groove.drums.flatMap(({ pattern }, rowIndex) => {
      const y = ((rowIndex + 0.5) * HEIGHT) / groove.drums.length;
      // A very short line with round caps is a dot, so that one path draws all of a size.
      return stepIndices
        .filter((stepIndex) => pattern[stepIndex] === symbol)
        .map((stepIndex) => `M${getStepX(stepIndex)} ${y}h0.01`);
    });
    return dots.join("");
  }

  const beatLinePath = createRange(0, beatCount - 1)
    .map((beatIndex) => `M${getStepX(beatIndex * groove.subdivision)} 0v${HEIGHT}`)
    .join("");

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={beatLinePath} stroke={colors.controlOutline} />
        {Object.entries(DOT_DIAMETERS).map(([symbol, diameter]) => (
          <Path
            key={symbol}
            d={createDotPath(symbol)}
            stroke={colors.text}
            strokeWidth={diameter}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}
