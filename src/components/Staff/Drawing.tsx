import { memo, type ReactElement, useMemo } from "react";
import Svg, { Path, Text as SvgText } from "react-native-svg";
import type { DrawCommand } from "@/lib/engraving/drawCommands";
import { createSvgLayers } from "@/lib/engraving/svgLayers";
import { FONTS } from "@/themes";
import type { InkColors } from "@/themes/staff";

interface DrawingProps {
  commands: readonly DrawCommand[];
  width: number;
  height: number;
  /** Points per staff unit. */
  scale: number;
  inks: InkColors;
}

/** Shows the engraver's drawing commands. */
export const Drawing = memo(function Drawing(props: DrawingProps): ReactElement {
  const { commands, width, height, scale, inks } = props;
  const { paths, texts } = useMemo(() => createSvgLayers(commands), [commands]);
  // Phones truncate an Svg's size, which would shrink the drawing away from the cursor.
  const wholeWidth = Math.ceil(width);
  const wholeHeight = Math.ceil(height);
  return (
    <Svg
      width={wholeWidth}
      height={wholeHeight}
      viewBox={`0 0 ${wholeWidth / scale} ${wholeHeight / scale}`}
      preserveAspectRatio="none"
    >
      {paths.map(({ ink, strokeWidth, pathData }) => (
        <Path
          key={`${ink} ${strokeWidth}`}
          d={pathData}
          fill={strokeWidth > 0 ? "none" : inks[ink]}
          stroke={strokeWidth > 0 ? inks[ink] : "none"}
          strokeWidth={strokeWidth}
        />
      ))}
      {texts.map(({ ink, style, text, xs, ys }, index) => (
        <SvgText
          key={index}
          x={xs.join(" ")}
          y={ys.join(" ")}
          fill={inks[ink]}
          fontFamily={FONTS[style.font]}
          fontSize={style.size}
          textAnchor={style.anchor}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
});
