import { memo, type ReactElement } from "react";
import { Text, View } from "react-native";
import { shallowEqual } from "react-redux";
import { Touchable } from "@/components/ui/Touchable";
import { useTranslation } from "@/hooks/useTranslation";
import type { NeckPosition } from "@/lib/instrument/geometry";
import { createStyles, FONTS } from "@/themes";
import { DotStack } from "./DotStack";
import { getCellX, getRowTop, type NeckLayout } from "./layout";
import type { NeckDot } from "./types";

const MAX_DOT_SIZE = 36;
const HALO_WIDTH = 4;

interface NeckCellProps extends NeckPosition {
  layout: NeckLayout;
  dots: readonly NeckDot[];
  label: string | undefined;
  isLit: boolean;
  isDimmed: boolean;
  onPress: ((position: NeckPosition) => void) | undefined;
}

/** Compares dots by value, so that a new list of dots redraws only the cells that changed. */
function areCellPropsEqual(
  { dots: previousDots, ...previousProps }: NeckCellProps,
  { dots, ...props }: NeckCellProps,
): boolean {
  return (
    shallowEqual(previousProps, props) &&
    previousDots.length === dots.length &&
    dots.every((dot, index) => shallowEqual(dot, previousDots[index]))
  );
}

export const NeckCell = memo(function NeckCell(props: NeckCellProps): ReactElement {
  const { string, fret, layout, dots, label, isLit, isDimmed, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const text = dots.at(-1)?.label ?? label;
  const verdict = dots.at(-1)?.verdict;
  const isFilled = dots.some(({ shape }) => shape !== "ring" && shape !== "ghost");
  const dotSize = Math.min(MAX_DOT_SIZE, layout.cellWidth - 3, layout.cellHeight - 3);
  const haloSize = dotSize + 2 * HALO_WIDTH;
  const haloRadius = dots.at(0)?.shape === "root" ? haloSize / 4 : haloSize / 2;
  const bounds = {
    left: getCellX(layout, fret, 0.5) - layout.cellWidth / 2,
    top: getRowTop(layout, string),
    width: layout.cellWidth,
    height: layout.cellHeight,
  };
  const labelStyle = [
    styles.cellLabel,
    dots.length > 0 && styles.faintDotLabel,
    isFilled && styles.dotLabel,
    verdict && styles.verdictLabel,
  ];

  const content = (
    <>
      {text && !isFilled ? <View style={styles.labelBackdrop} /> : null}
      {isLit && (
        <View
          style={[styles.halo, { width: haloSize, height: haloSize, borderRadius: haloRadius }]}
        />
      )}
      {dots.length > 0 && <DotStack dots={dots} size={dotSize} />}
      {text ? (
        <Text allowFontScaling={false} style={labelStyle}>
          {text}
        </Text>
      ) : null}
    </>
  );

  const unmarkedKey = text ? "neck.positionWithLabel" : "neck.position";
  const descriptionParts = [
    t(isFilled ? "neck.markedPosition" : unmarkedKey, { string, fret, label: text ?? "" }).trim(),
  ];
  if (verdict) descriptionParts.push(t(`neck.${verdict}`));
  if (isLit) descriptionParts.push(t("neck.lit"));
  const description = descriptionParts.join(", ");

  return onPress ? (
    <Touchable
      aria-label={description}
      disabled={isDimmed}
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
}, areCellPropsEqual);

const useStyles = createStyles((colors) => ({
  cell: { position: "absolute", alignItems: "center", justifyContent: "center" },
  halo: { position: "absolute", borderWidth: HALO_WIDTH - 1, borderColor: colors.text },
  labelBackdrop: { position: "absolute", width: 24, height: 8, backgroundColor: colors.page },
  cellLabel: { fontFamily: FONTS.regular, fontSize: 14, color: colors.textSecondary },
  faintDotLabel: { fontSize: 13, color: colors.text },
  dotLabel: { fontFamily: FONTS.bold, color: colors.onLayer },
  verdictLabel: { color: colors.onStatusFill },
}));
