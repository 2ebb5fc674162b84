// What is written above a measure: its number, tempo, ending bracket, repeat count and chord names.
import type { Canvas } from "../canvas";
import type { TextStyle } from "../drawCommands";
import { CHORD_FONT_SIZE, formatChordLabel } from "../labels";
import { getColumnChordName, NOTEHEAD_WIDTH } from "../layout/columns";
import { getContentX, listStaffExtents } from "../layout/system";
import type { MeasurePlan, PlacedMeasure, System } from "../layout/types";
import { STROKE_WIDTHS } from "./strokeWidths";
import { drawGlyph } from "./vexflowContext";

const NUMBER_STYLE: TextStyle = { font: "regular", size: 10, anchor: "middle" };
const FIRST_NUMBER_STYLE: TextStyle = { ...NUMBER_STYLE, anchor: "start" };
const CHORD_STYLE: TextStyle = { font: "semibold", size: CHORD_FONT_SIZE, anchor: "start" };
const DIRECTION_STYLE: TextStyle = { font: "semibold", size: 12, anchor: "start" };
const REPEAT_COUNT_STYLE: TextStyle = { ...DIRECTION_STYLE, anchor: "end" };
/** From the top of each band to the baseline of its text. */
const BASELINE_OFFSETS = { tempo: 18, ending: 15, chord: 13 };
const NUMBER_OFFSET_Y = 9;
const TEMPO_NOTE = { scale: 0.62, width: 6.8, stemLength: 17, offsetY: 3 };
const TEXT_INSET = 5;

/** An overfull measure gets an exclamation mark, so that colour is not its only sign. */
function drawMeasureNumber(canvas: Canvas, system: System, measure: PlacedMeasure): void {
  const { measureIndex, content } = measure.plan;
  const label = `${measureIndex + 1}${content.isOverfull ? " !" : ""}`;
  const y = listStaffExtents(system)[0].top - NUMBER_OFFSET_Y;
  const style = measure === system.measures[0] ? FIRST_NUMBER_STYLE : NUMBER_STYLE;
  canvas.drawWithInk(content.isOverfull ? "error" : "secondary", () =>
    canvas.drawText(label, measure.left, y, style),
  );
}

function drawTempo(canvas: Canvas, system: System, { plan, left }: PlacedMeasure): void {
  const baselineY = system.bandTops.tempo + BASELINE_OFFSETS.tempo;
  const noteX = left + TEXT_INSET;
  const noteY = baselineY - TEMPO_NOTE.offsetY;
  const stemX = noteX + TEMPO_NOTE.width;
  drawGlyph(canvas, "noteheadBlack", noteX, noteY, TEMPO_NOTE.scale);
  canvas.drawLine(stemX, noteY - 1, stemX, noteY - TEMPO_NOTE.stemLength, STROKE_WIDTHS.thin);
  canvas.drawText(`= ${plan.tempo}`, stemX + TEXT_INSET, baselineY, DIRECTION_STYLE);
}

function formatEndings(plan: MeasurePlan | undefined): string {
  return plan?.bar.endings?.map((pass) => `${pass}.`).join(" ") ?? "";
}

function drawEnding(canvas: Canvas, system: System, measure: PlacedMeasure): void {
  const indexInSystem = system.measures.indexOf(measure);
  const previousPlan = system.measures[indexInSystem - 1]?.plan ?? system.previousPlan;
  const label = formatEndings(measure.plan);
  const isStart = label !== formatEndings(previousPlan);
  const top = system.bandTops.ending + 1;
  const bottom = system.bandTops.ending + BASELINE_OFFSETS.ending;
  const left = measure.left + (isStart ? 1 : 0);
  const right = measure.right - (measure.plan.bar.repeatCount ? TEXT_INSET : 0);

  canvas.drawLine(left, top, right, top, STROKE_WIDTHS.thin);
  if (isStart) {
    canvas.drawLine(left, top, left, bottom, STROKE_WIDTHS.thin);
    canvas.drawText(label, left + TEXT_INSET, bottom, DIRECTION_STYLE);
  }
  if (measure.plan.bar.repeatCount) canvas.drawLine(right, top, right, bottom, STROKE_WIDTHS.thin);
}

function drawChordNames(canvas: Canvas, system: System, measure: PlacedMeasure): void {
  const y = system.bandTops.chord + BASELINE_OFFSETS.chord;
  for (const column of measure.plan.content.columns) {
    const chordName = getColumnChordName(column);
    const x = getContentX(measure, column) - NOTEHEAD_WIDTH / 2;
    if (chordName) canvas.drawText(formatChordLabel(chordName), x, y, CHORD_STYLE);
  }
}

export function drawAnnotations(canvas: Canvas, system: System, measure: PlacedMeasure): void {
  const { tempo, bar } = measure.plan;
  drawMeasureNumber(canvas, system, measure);
  drawChordNames(canvas, system, measure);
  if (tempo) drawTempo(canvas, system, measure);
  if (bar.endings?.length) drawEnding(canvas, system, measure);
  if ((bar.repeatCount ?? 0) > 2) {
    const y = system.bandTops.ending + BASELINE_OFFSETS.ending;
    canvas.drawText(`×${bar.repeatCount}`, measure.right - 2 * TEXT_INSET, y, REPEAT_COUNT_STYLE);
  }
}
