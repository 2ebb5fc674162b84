import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View, type ViewStyle } from "react-native";
import { Touchable } from "@/components/ui/Touchable";
import type { FretPosition } from "@/lib/instrument/geometry";
import { createStyles, FONTS } from "@/themes";
import { getCellX, getRowTop, type NeckLayout } from "./layout";
import type { NeckDot } from "./types";

const MAX_DOT_SIZE = 36;
const RING_STEP = 5;

interface NeckCellProps extends FretPosition {
  layout: NeckLayout;
  dots: readonly NeckDot[] | undefined;
  label: string | undefined;
  onPress: ((position: FretPosition) => void) | undefined;
}

function getDotStyle({ color, shape }: NeckDot, size: number): ViewStyle {
  const geometry = {
    width: size,
    height: size,
    borderRadius: shape === "root" ? size / 5 : size / 2,
  };
  if (shape === "ring") return { ...geometry, borderColor: color, borderWidth: 2.5 };
  return { ...geometry, backgroundColor: color, opacity: shape === "ghost" ? 0.3 : 1 };
}

export const NeckCell = memo(function NeckCell({
  string,
  fret,
  layout,
  dots = [],
  label,
  onPress,
}: NeckCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = dots.at(-1)?.label ?? label;
  const isFilled = dots.some(({ shape }) => shape !== "ring" && shape !== "ghost");
  const dotSize = Math.min(MAX_DOT_SIZE, layout.cellWidth - 3, layout.cellHeight - 3);
  const bounds = {
    left: getCellX(layout, fret, 0.5) - layout.cellWidth / 2,
    top: getRowTop(layout, string),
    width: layout.cellWidth,
    height: layout.cellHeight,
  };

  const content = (
    <>
      {text && !isFilled ? <View style={styles.labelBackdrop} /> : null}
      {dots.map((dot, index) => (
        <View key={index} style={[styles.dot, getDotStyle(dot, dotSize - index * RING_STEP)]} />
      ))}
      {text ? (
        <Text allowFontScaling={false} style={isFilled ? styles.dotLabel : styles.cellLabel}>
          {text}
        </Text>
      ) : null}
    </>
  );

  const unmarkedKey = text ? "neck.positionWithLabel" : "neck.position";
  const description = t(isFilled ? "neck.markedPosition" : unmarkedKey, {
    string,
    fret,
    label: text ?? "",
  });
  return onPress ? (
    <Touchable
      aria-label={description}
      onPress={() => onPress({ string, fret })}
      style={[styles.cell, bounds]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={description} style={[styles.cell, bounds]}>
      {content}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  cell: { position: "absolute", alignItems: "center", justifyContent: "center" },
  dot: { position: "absolute", borderWidth: 1.5, borderColor: colors.layerRim },
  labelBackdrop: { position: "absolute", width: 24, height: 8, backgroundColor: colors.page },
  cellLabel: { fontFamily: FONTS.regular, fontSize: 14, color: colors.textSecondary },
  dotLabel: { fontFamily: FONTS.bold, fontSize: 13, color: colors.onLayer },
}));
