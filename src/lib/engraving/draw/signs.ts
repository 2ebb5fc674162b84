// Clefs, key and time signatures, barlines and repeat signs.
import { Clef, KeySignature, TimeSignature } from "vexflow/bravura";
import type { Canvas } from "../canvas";
import { getTabHeight, NOTATION_HEIGHT, STAFF_SPACE, STRING_SPACING } from "../layout/bands";
import {
  getSignWidths,
  listStaffExtents,
  REPEAT_SIGN_WIDTH,
  type VerticalExtent,
} from "../layout/system";
import type { Direction, MeasurePlan, PlacedMeasure, System } from "../layout/types";
import { createCircleOutline } from "../outline";
import { STROKE_WIDTHS } from "./strokeWidths";
import { createStave, drawGlyph } from "./vexflowContext";

/** From seven flats to seven sharps. */
const MAJOR_KEY_NAMES = "Cb Gb Db Ab Eb Bb F C G D A E B F# C#".split(" ");
const SIGN_INSET = 5;
const TAB_CLEF_STAFF_HEIGHT = 72;
const REPEAT_DOT_RADIUS = 2.2;

function getKeyName(fifths: number): string {
  return MAJOR_KEY_NAMES[fifths + MAJOR_KEY_NAMES.indexOf("C")];
}

function drawClefs(canvas: Canvas, { style, bandTops }: System): void {
  if (style.hasNotation) {
    const octaveSign = style.clef === "percussion" ? undefined : "8vb";
    const clef = new Clef(style.clef, "default", octaveSign);
    clef.setStave(createStave(canvas, bandTops.notation)).setX(SIGN_INSET).draw();
  }
  if (style.hasTab) {
    const height = getTabHeight(style);
    const scale = Math.min(1, height / TAB_CLEF_STAFF_HEIGHT);
    drawGlyph(canvas, "6stringTabClef", SIGN_INSET + 1, bandTops.tab + height / 2, scale);
  }
}

function drawKeySignature(canvas: Canvas, system: System, plan: MeasurePlan, x: number): void {
  const { key, previousKey } = plan;
  const stave = createStave(canvas, system.bandTops.notation).setClefLines(system.style.clef);
  const cancelledKeyName = key.fifths === 0 ? getKeyName(previousKey.fifths) : undefined;
  new KeySignature(getKeyName(key.fifths), cancelledKeyName).setStave(stave).setX(x).draw();
}

/** Centres the time signature on the upper staff. */
function drawTimeSignature(canvas: Canvas, system: System, timeSig: string, x: number): void {
  const [{ top, bottom }] = listStaffExtents(system);
  const stave = createStave(canvas, (top + bottom - NOTATION_HEIGHT) / 2);
  new TimeSignature(timeSig).setStave(stave).setX(x).draw();
}

export function drawSignatures(canvas: Canvas, system: System, measure: PlacedMeasure): void {
  const { plan, left } = measure;
  const widths = getSignWidths(plan, measure === system.measures[0], system.style);
  const keyX = left + widths.clef + SIGN_INSET;
  if (widths.clef > 0) drawClefs(canvas, system);
  if (widths.key > 0) drawKeySignature(canvas, system, plan, keyX);
  if (widths.timeSignature > 0) {
    drawTimeSignature(canvas, system, plan.measure.timeSig, keyX + widths.key);
  }
}

/** Draws a thick line at `edgeX` and a thin one beside it, to the right when `inward` is 1. */
function drawDoubleBarline(
  canvas: Canvas,
  { top, bottom }: VerticalExtent,
  edgeX: number,
  inward: Direction,
): void {
  const thickX = edgeX + inward * 2;
  const thinX = edgeX + inward * 7;
  canvas.drawLine(thickX, top, thickX, bottom, STROKE_WIDTHS.thick);
  canvas.drawLine(thinX, top, thinX, bottom, STROKE_WIDTHS.thin);
}

function drawRepeatSign(
  canvas: Canvas,
  extent: VerticalExtent,
  edgeX: number,
  inward: Direction,
): void {
  drawDoubleBarline(canvas, extent, edgeX, inward);
  const height = extent.bottom - extent.top;
  const lineSpacing = height === NOTATION_HEIGHT ? STAFF_SPACE : STRING_SPACING;
  const hasMiddleLine = (height / lineSpacing) % 2 === 0;
  const dotOffset = hasMiddleLine ? lineSpacing / 2 : lineSpacing;
  const dotX = edgeX + inward * (REPEAT_SIGN_WIDTH - REPEAT_DOT_RADIUS);
  const middleY = extent.top + height / 2;
  for (const dotY of [middleY - dotOffset, middleY + dotOffset]) {
    canvas.fillOutline(createCircleOutline(dotX, dotY, REPEAT_DOT_RADIUS));
  }
}

export function drawBarlines(canvas: Canvas, system: System, measure: PlacedMeasure): void {
  const { bar } = measure.plan;
  const extents = listStaffExtents(system);
  const inset = STROKE_WIDTHS.thin / 2;
  if (measure === system.measures[0]) {
    const { bottom } = extents[extents.length - 1];
    canvas.drawLine(inset, extents[0].top, inset, bottom, STROKE_WIDTHS.thin);
  }

  const isFinalMeasure = system.isLast && measure === system.measures.at(-1);
  const barlineX = measure.right - inset;
  for (const extent of extents) {
    if (bar.repeatStart) drawRepeatSign(canvas, extent, measure.contentLeft - REPEAT_SIGN_WIDTH, 1);
    if (bar.repeatCount) drawRepeatSign(canvas, extent, measure.right, -1);
    else if (isFinalMeasure) drawDoubleBarline(canvas, extent, measure.right, -1);
    else canvas.drawLine(barlineX, extent.top, barlineX, extent.bottom, STROKE_WIDTHS.thin);
  }
}
