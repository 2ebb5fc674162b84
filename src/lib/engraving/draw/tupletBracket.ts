import type { Canvas } from "../canvas";
import type { TextStyle } from "../drawCommands";
import { estimateTextWidth } from "../labels";
import { getContentX } from "../layout/system";
import type { Direction, PlacedMeasure, WrittenBeat } from "../layout/types";
import { Outline } from "../outline";
import { STROKE_WIDTHS } from "./strokeWidths";

const NUMBER_STYLE: TextStyle = { font: "semibold", size: 11, anchor: "middle" };
const BRACKET_OVERHANG = 7;
const HOOK_LENGTH = 4;
const NUMBER_GAP = 3;

/** Draws the bracket and number of `group` along `y`, which lies on its `side` of the notes. */
export function drawTupletBracket(
  canvas: Canvas,
  measure: PlacedMeasure,
  group: readonly WrittenBeat[],
  y: number,
  side: Direction,
): void {
  const label = String(group[0].beat.tuplet?.actual);
  const left = getContentX(measure, group[0]) - BRACKET_OVERHANG;
  const right = getContentX(measure, group[group.length - 1]) + BRACKET_OVERHANG;
  const centerX = (left + right) / 2;
  canvas.drawText(label, centerX, y + HOOK_LENGTH, NUMBER_STYLE);
  if (group.length === 1) return;

  const gap = estimateTextWidth(label, NUMBER_STYLE.size) / 2 + NUMBER_GAP;
  const hookY = y + side * HOOK_LENGTH;
  const bracket = new Outline(left, hookY).lineTo(left, y).lineTo(centerX - gap, y);
  bracket.moveTo(centerX + gap, y);
  canvas.strokeOutline(bracket.lineTo(right, y).lineTo(right, hookY), STROKE_WIDTHS.thin);
}
