import { Fragment, memo, type ReactElement } from "react";
import Svg, { Circle, Line, Text } from "react-native-svg";
import { createRange } from "@/lib/common/math";
import { getInlayCount } from "@/lib/instrument/geometry";
import { FONTS, useTheme } from "@/themes";
import {
  getCellX,
  getNeckWidth,
  getRowTop,
  isStringDimmed,
  type NeckLayout,
  RULER_HEIGHT,
} from "./layout";

const STRING_WIDTHS = [1, 1, 1.5, 1.5, 2, 2.5, 3];
const NUT_WIDTH = 4;
const INLAY_OFFSETS = [[], [0], [-4, 4]];
const DIMMED_STRING_OPACITY = 0.3;

interface NeckGridProps {
  layout: NeckLayout;
  activeString: number | undefined;
}

/** The neck beneath the notes: numbers, inlays, frets and strings. */
export const NeckGrid = memo(function NeckGrid({
  layout,
  activeString,
}: NeckGridProps): ReactElement {
  const { colors } = useTheme();
  const width = getNeckWidth(layout);
  const height = getRowTop(layout, layout.stringCount + 1);

  return (
    <Svg width={width} height={height} aria-hidden>
      {createRange(layout.firstFret, layout.lastFret).map((fret) => {
        const centerX = getCellX(layout, fret, 0.5);
        const wireX = getCellX(layout, fret, 1);
        return (
          <Fragment key={fret}>
            <Text
              x={centerX}
              y={13}
              textAnchor="middle"
              fontFamily={FONTS.mono}
              fontSize={12}
              fill={colors.textSecondary}
            >
              {String(fret)}
            </Text>
            {INLAY_OFFSETS[getInlayCount(fret)].map((offset) => (
              <Circle key={offset} cx={centerX + offset} cy={22} r={2} fill={colors.line} />
            ))}
            <Line
              x1={wireX}
              x2={wireX}
              y1={RULER_HEIGHT}
              y2={height}
              stroke={colors.line}
              strokeWidth={fret === 0 ? NUT_WIDTH : 1}
            />
          </Fragment>
        );
      })}
      {createRange(1, layout.stringCount).map((string) => {
        const y = getRowTop(layout, string) + layout.cellHeight / 2;
        return (
          <Line
            key={string}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={string === activeString ? colors.text : colors.line}
            strokeOpacity={isStringDimmed(string, activeString) ? DIMMED_STRING_OPACITY : 1}
            strokeWidth={STRING_WIDTHS[string - 1]}
          />
        );
      })}
    </Svg>
  );
});
