import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { useTranslation } from "@/hooks/useTranslation";
import { formatNoteName } from "@/lib/instrument/pitch";
import { formatTriadName } from "@/lib/theory/caged";
import { CIRCLE_OF_FIFTHS } from "@/lib/theory/keys";
import { KEY_MODES, type KeyMode } from "@/lib/theory/spelling";
import { MIN_TARGET_SIZE, useTheme } from "@/themes";

/** Fractions of the wheel's diameter. */
const RING_WIDTH = 0.15;
const RING_RADII = { major: 0.425, minor: 0.268 };
/** Half of a sector, in sectors, less the gap between neighbours. */
const HALF_SECTOR = 0.485;

interface KeyWheelProps {
  size: number;
  /** An index into CIRCLE_OF_FIFTHS. */
  selectedIndex: number;
  selectedMode: KeyMode;
  onSelect: (tonic: string, mode: KeyMode) => void;
  /** Shown in the middle. */
  children: ReactNode;
}

/** Returns the point on the centre line of a ring, `sectorOffset` sectors clockwise from the top. */
function getRingPoint(size: number, mode: KeyMode, sectorOffset: number): { x: number; y: number } {
  const angle = (2 * Math.PI * sectorOffset) / CIRCLE_OF_FIFTHS.length;
  const radius = size * RING_RADII[mode];
  return { x: size / 2 + radius * Math.sin(angle), y: size / 2 - radius * Math.cos(angle) };
}

function createArcPath(size: number, mode: KeyMode, index: number): string {
  const start = getRingPoint(size, mode, index - HALF_SECTOR);
  const end = getRingPoint(size, mode, index + HALF_SECTOR);
  const radius = size * RING_RADII[mode];
  return `M ${start.x} ${start.y} A ${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
}

/** The major keys around their relative minors. */
export function KeyWheel(props: KeyWheelProps): ReactElement {
  const { size, selectedIndex, selectedMode, onSelect, children } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();

  const sectors = KEY_MODES.flatMap((mode) =>
    CIRCLE_OF_FIFTHS.map((tonics, index) => {
      const distance = Math.abs(index - selectedIndex);
      const isRelated = Math.min(distance, CIRCLE_OF_FIFTHS.length - distance) <= 1;
      const isSelected = distance === 0 && mode === selectedMode;
      const restingColor = isRelated ? colors.controlOutline : colors.recessed;
      const color = isSelected ? colors.selected : restingColor;
      return { mode, index, tonic: tonics[mode], isSelected, color };
    }),
  );

  return (
    <View style={[styles.wheel, { width: size, height: size }]}>
      <Svg width={size} height={size} aria-hidden style={StyleSheet.absoluteFill}>
        {sectors.map(({ mode, index, color }) => (
          <Path
            key={`${mode}${index}`}
            d={createArcPath(size, mode, index)}
            fill="none"
            stroke={color}
            strokeWidth={size * RING_WIDTH}
          />
        ))}
      </Svg>
      <View style={{ width: size / 3 }}>{children}</View>
      {sectors.map(({ mode, index, tonic, isSelected }) => {
        const { x, y } = getRingPoint(size, mode, index);
        return (
          <Touchable
            key={`${mode}${index}`}
            aria-label={t(`theory.keyNames.${mode}`, { tonic: formatNoteName(tonic) })}
            selected={isSelected}
            onPress={() => onSelect(tonic, mode)}
            style={[styles.key, { left: x - MIN_TARGET_SIZE / 2, top: y - MIN_TARGET_SIZE / 2 }]}
          >
            <AppText
              variant={mode === "major" ? "title" : "description"}
              color={isSelected ? "onSelected" : "text"}
              allowFontScaling={false}
            >
              {formatTriadName(tonic, mode)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  key: {
    position: "absolute",
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
