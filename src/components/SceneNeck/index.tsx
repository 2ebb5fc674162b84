import { type ReactElement, useMemo } from "react";
import { FlatNeck } from "@/components/FlatNeck";
import type { NeckDot, NeckFrame } from "@/components/FlatNeck/types";
import { usePluck } from "@/hooks/usePluck";
import { useSetting } from "@/hooks/useSetting";
import type { StepPlayback } from "@/hooks/useStepPlayback";
import type { NeckPosition } from "@/lib/instrument/geometry";
import { getFretSpan, getPitchClassAt } from "@/lib/theory/positions";
import { createDegreeLabels, createNoteLabels } from "@/lib/theory/spelling";
import type { LabelStyle } from "@/lib/trainer/neckView";
import type { NeckScene, ShapeOutline } from "@/lib/trainer/scene";
import { selectDefaultInstrument } from "@/store/fretboard/selectors";
import { useAppSelector } from "@/store/hooks";
import { LAYER_COLORS } from "@/themes";

export interface SceneNeckProps {
  scene: NeckScene;
  labelStyle?: LabelStyle;
  /** Lights the sounding notes and scrolls to them. */
  playback?: StepPlayback;
  /** Lit while nothing is playing. */
  selectedPosition?: NeckPosition;
  /** Replaces the default action of a tap, which is to sound the note. */
  onPressPosition?: (position: NeckPosition) => void;
  /** Draws small cells that cannot be tapped. */
  isCompact?: boolean;
  cellHeight?: number;
}

function createFrame({ positions, color, letter }: ShapeOutline, stringCount: number): NeckFrame {
  // A letter hangs below its frame, so a lettered frame spans every string.
  const strings = letter ? [1, stringCount] : positions.map((position) => position.string);
  return {
    ...getFretSpan(positions),
    firstString: Math.min(...strings),
    lastString: Math.max(...strings),
    color: LAYER_COLORS[color],
    letter,
  };
}

/** Draws `scene` on the flat neck in the default tuning, spelled for the scene's key. */
export function SceneNeck(props: SceneNeckProps): ReactElement {
  const { scene, labelStyle = "names", playback, selectedPosition, onPressPosition } = props;
  const instrument = useAppSelector(selectDefaultInstrument);
  const accidentalStyle = useSetting("accidentalStyle");
  const pluckPositions = usePluck(instrument);
  const stringCount = instrument.openPitches.length;
  const keyLabels = useMemo(
    () =>
      labelStyle === "names"
        ? createNoteLabels(scene.key, accidentalStyle)
        : createDegreeLabels(scene.key),
    [labelStyle, scene.key, accidentalStyle],
  );

  const getCellLabel = (position: NeckPosition): string =>
    keyLabels[getPitchClassAt(instrument, position)];
  const soundPosition = (position: NeckPosition): void => void pluckPositions([position]);
  const dots = scene.marks.map(({ color, labels, ...mark }): NeckDot => ({
    ...mark,
    color: LAYER_COLORS[color],
    label: labels?.[labelStyle] ?? getCellLabel(mark),
  }));

  return (
    <FlatNeck
      {...scene.fretWindow}
      stringCount={stringCount}
      dots={dots}
      frames={scene.outlines?.map((outline) => createFrame(outline, stringCount))}
      focusFret={playback?.focusFret ?? scene.focusFret}
      litPositions={playback?.litPositions ?? (selectedPosition && [selectedPosition])}
      cellHeight={props.cellHeight}
      getCellLabel={scene.hidesUnmarkedLabels ? undefined : getCellLabel}
      onPressPosition={props.isCompact ? undefined : (onPressPosition ?? soundPosition)}
    />
  );
}
