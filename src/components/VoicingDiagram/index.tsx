import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path, Rect, Text } from "react-native-svg";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { type DiagramLayout, layoutChordDiagram } from "@/lib/chords/diagramLayout";
import type { Fingering } from "@/lib/chords/types";
import { FONTS, useTheme } from "@/themes";
import { describeFingering } from "./describeFingering";

const LINE_COLORS = {
  grid: "line",
  nut: "text",
  mute: "textSecondary",
  barre: "textSecondary",
} as const;
const RING_THICKNESS = 1.3;
/** From the centre of a digit to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;
const ROOT_CORNER_RATIO = 0.45;

interface VoicingDiagramProps {
  voicing: Fingering;
  width: number;
  /** The strings that sound the root, which is drawn square and in the main text colour. */
  rootStrings?: readonly number[];
}

interface LinePath {
  role: keyof typeof LINE_COLORS;
  thickness: number;
  pathData: string;
}

/** Merges the lines of each style into one path, since every SVG node is a native view on a phone. */
function mergeLines(lines: DiagramLayout["lines"]): LinePath[] {
  const pathByStyle = new Map<string, LinePath>();
  for (const { role, thickness, x1, y1, x2, y2 } of lines) {
    const styleKey = `${role} ${thickness}`;
    const path = pathByStyle.get(styleKey) ?? { role, thickness, pathData: "" };
    path.pathData += `M${x1} ${y1}L${x2} ${y2}`;
    pathByStyle.set(styleKey, path);
  }
  return [...pathByStyle.values()];
}

export const VoicingDiagram = memo(function VoicingDiagram({
  voicing,
  width,
  rootStrings,
}: VoicingDiagramProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const leftHanded = useSetting("leftHanded");
  const upright = useSetting("uprightDiagrams");
  const layout = layoutChordDiagram(voicing, { upright, leftHanded });

  function renderNote({
    x,
    y,
    radius,
    string,
    role,
  }: DiagramLayout["circles"][number]): ReactElement {
    const isRoot = rootStrings?.includes(string);
    const color = isRoot || !rootStrings ? colors.text : colors.textSecondary;
    const paint =
      role === "dot"
        ? { fill: color }
        : { fill: "none", stroke: color, strokeWidth: RING_THICKNESS };
    if (!isRoot) return <Circle key={string} cx={x} cy={y} r={radius} {...paint} />;
    const bounds = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
    return <Rect key={string} {...bounds} rx={radius * ROOT_CORNER_RATIO} {...paint} />;
  }

  return (
    <View accessible role="img" aria-label={describeFingering(voicing, t)}>
      <Svg
        width={width}
        height={(width * layout.height) / layout.width}
        viewBox={`0 0 ${layout.width} ${layout.height}`}
      >
        {mergeLines(layout.lines).map(({ thickness, role, pathData }, index) => (
          <Path
            key={index}
            d={pathData}
            fill="none"
            stroke={colors[LINE_COLORS[role]]}
            strokeWidth={thickness}
            strokeLinecap="round"
          />
        ))}
        {layout.circles.map(renderNote)}
        {layout.texts.map(({ x, y, size, text, role }, index) => (
          <Text
            key={index}
            x={x}
            y={y + size * BASELINE_OFFSET}
            fontSize={size}
            fontFamily={role === "finger" ? FONTS.bold : FONTS.mono}
            fill={role === "finger" ? colors.card : colors.text}
            textAnchor="middle"
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
});
