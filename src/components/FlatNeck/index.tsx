import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useSetting } from "@/hooks/useSetting";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useTranslation } from "@/hooks/useTranslation";
import { createRange } from "@/lib/common/math";
import type { NeckPosition } from "@/lib/instrument/geometry";
import { MIN_TARGET_SIZE } from "@/themes";
import {
  FRAME_LETTER_HEIGHT,
  getCellX,
  getNeckWidth,
  getRowTop,
  isStringDimmed,
  type NeckLayout,
} from "./layout";
import { NeckCell } from "./NeckCell";
import { NeckGrid } from "./NeckGrid";
import { ShapeFrame } from "./ShapeFrame";
import type { NeckDot, NeckFrame } from "./types";

const DISPLAY_CELL_SIZE = { width: 34, height: 28 };
const TAPPABLE_CELL_SIZE = { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE };

interface FlatNeckProps {
  stringCount: number;
  firstFret: number;
  lastFret: number;
  dots: readonly NeckDot[];
  frames?: readonly NeckFrame[];
  /** Returns the grey note or interval name of a cell. */
  getCellLabel?: (position: NeckPosition) => string | undefined;
  onPressPosition?: (position: NeckPosition) => void;
  /** The fret kept in view when the neck is wider than the screen; the first by default. */
  focusFret?: number;
  cellHeight?: number;
  /** The notes that are sounding now. */
  litPositions?: readonly NeckPosition[];
  /** Fades every other string and ignores taps on it. */
  activeString?: number;
}

function getCellKey({ string, fret }: NeckPosition): string {
  return `${string}:${fret}`;
}

/** A fretboard grid whose cells fill the available width, scrolling sideways when they cannot. */
export function FlatNeck(props: FlatNeckProps): ReactElement {
  const {
    stringCount,
    firstFret,
    lastFret,
    dots,
    frames = [],
    getCellLabel,
    onPressPosition,
    litPositions = [],
    activeString,
  } = props;
  const { t } = useTranslation();
  const leftHanded = useSetting("leftHanded");
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const handlePress = useStableCallback((position: NeckPosition) => onPressPosition?.(position));

  const minCellSize = onPressPosition ? TAPPABLE_CELL_SIZE : DISPLAY_CELL_SIZE;
  const cellWidth = Math.max(minCellSize.width, viewportWidth / (lastFret - firstFret + 1));
  const cellHeight = props.cellHeight ?? minCellSize.height;
  const layout = useMemo(
    (): NeckLayout => ({ firstFret, lastFret, stringCount, cellWidth, cellHeight, leftHanded }),
    [firstFret, lastFret, stringCount, cellWidth, cellHeight, leftHanded],
  );

  const scrollX = getCellX(layout, props.focusFret ?? firstFret, 0.5) - viewportWidth / 2;
  useEffect(() => {
    if (contentWidth > 0)
      scrollView.current?.scrollTo({ x: Math.max(0, scrollX), animated: !isMotionReduced });
  }, [scrollX, contentWidth, isMotionReduced]);

  const dotsByCell = new Map<string, NeckDot[]>();
  for (const dot of dots)
    dotsByCell.set(getCellKey(dot), [...(dotsByCell.get(getCellKey(dot)) ?? []), dot]);
  const litCellKeys = new Set(litPositions.map(getCellKey));

  function renderCell(position: NeckPosition): ReactElement | null {
    const cellKey = getCellKey(position);
    const label = getCellLabel?.(position);
    if (!onPressPosition && !label && !dotsByCell.has(cellKey)) return null;
    return (
      <NeckCell
        key={cellKey}
        {...position}
        layout={layout}
        dots={dotsByCell.get(cellKey) ?? []}
        label={label}
        isLit={litCellKeys.has(cellKey)}
        isDimmed={isStringDimmed(position.string, activeString)}
        onPress={onPressPosition && handlePress}
      />
    );
  }

  const letterHeight = frames.some((frame) => frame.letter) ? FRAME_LETTER_HEIGHT : 0;
  const neckSize = {
    width: getNeckWidth(layout),
    height: getRowTop(layout, stringCount + 1) + letterHeight,
  };
  return (
    <View
      role="group"
      aria-label={t("neck.label")}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width || viewportWidth)}
    >
      <ScrollView
        ref={scrollView}
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(width) => setContentWidth(width)}
      >
        <View style={neckSize}>
          <NeckGrid layout={layout} activeString={activeString} />
          {frames.map((frame, index) => (
            <ShapeFrame key={index} frame={frame} layout={layout} />
          ))}
          {createRange(1, stringCount).flatMap((string) =>
            createRange(firstFret, lastFret).map((fret) => renderCell({ string, fret })),
          )}
        </View>
      </ScrollView>
    </View>
  );
}
