// Bends, vibrato and palm muting, written above the tab, or above the notation when it is alone.
import { getBendSemitones } from "@/lib/score/pitches";
import type { Canvas } from "../canvas";
import type { TextStyle } from "../drawCommands";
import { formatBendLabel } from "../labels";
import { BEND_WIDTH, NOTEHEAD_WIDTH } from "../layout/columns";
import { getContentX } from "../layout/system";
import type { System, WrittenBeat } from "../layout/types";
import { Outline } from "../outline";
import { getNotationAnchor, getTabAnchor } from "./noteAnchors";
import { STROKE_WIDTHS } from "./strokeWidths";

interface PlacedColumn {
  beats: WrittenBeat[];
  x: number;
  /** The x of the next column, or of the barline. */
  endX: number;
}

export const TECHNIQUE_STYLE: TextStyle = { font: "regular", size: 11, anchor: "middle" };
const LABEL_BASELINE_OFFSET = 10;
const ARROW_HALF_WIDTH = 3;
const ARROW_LENGTH = 7;
const ARROW_LABEL_GAP = 3;
const WAVE_LENGTH = 7;
const WAVE_AMPLITUDE = 6;
const MIN_WAVE_COUNT = 2;
const MAX_WAVE_COUNT = 9;
const DASH_LENGTH = 4;
const PALM_MUTE_LABEL_HALF_WIDTH = 14;

export function getTechniqueBandBottom({ style, bandTops }: System): number {
  return style.hasTab ? bandTops.aboveTab : bandTops.aboveNotation;
}

function hasMark(column: PlacedColumn | undefined, mark: "vibrato" | "palmMute"): boolean {
  return column?.beats.some(({ beat }) => beat.notes.some((note) => note[mark])) ?? false;
}

/** The bent notes of one column share an arrow. */
function drawBends(canvas: Canvas, system: System, { beats, x }: PlacedColumn): void {
  const bentNotes = beats.flatMap((writtenBeat) =>
    writtenBeat.notes
      .filter(({ note }) => getBendSemitones(note) > 0)
      .map((writtenNote) => ({ writtenBeat, writtenNote, x })),
  );
  if (bentNotes.length === 0) return;

  const getAnchor = system.style.hasTab ? getTabAnchor : getNotationAnchor;
  const anchors = bentNotes.map((placedNote) => getAnchor(system, placedNote));
  const arrowX = Math.max(...anchors.map(({ right }) => right)) + BEND_WIDTH - ARROW_HALF_WIDTH;
  const labelY = system.bandTops.technique + LABEL_BASELINE_OFFSET;
  const baseY = labelY + ARROW_LABEL_GAP + ARROW_LENGTH;
  for (const { right, y } of anchors) {
    const curve = new Outline(right + 1, y - 1);
    curve.curveTo(arrowX, y - 2, arrowX, y - ARROW_LENGTH, arrowX, baseY);
    canvas.strokeOutline(curve, STROKE_WIDTHS.thin);
  }
  const arrowhead = new Outline(arrowX, baseY - ARROW_LENGTH)
    .lineTo(arrowX - ARROW_HALF_WIDTH, baseY)
    .lineTo(arrowX + ARROW_HALF_WIDTH, baseY);
  canvas.fillOutline(arrowhead);

  const labels = bentNotes.map(({ writtenNote }) =>
    formatBendLabel(getBendSemitones(writtenNote.note)),
  );
  canvas.drawText([...new Set(labels)].join(" "), arrowX, labelY, TECHNIQUE_STYLE);
}

function drawVibrato(canvas: Canvas, system: System, { x, endX }: PlacedColumn): void {
  const fittingWaveCount = Math.floor((endX - x) / WAVE_LENGTH) - 1;
  const waveCount = Math.max(MIN_WAVE_COUNT, Math.min(MAX_WAVE_COUNT, fittingWaveCount));
  const y = system.bandTops.vibrato + WAVE_AMPLITUDE;
  const wave = new Outline(x - NOTEHEAD_WIDTH / 2, y);
  for (let count = 1; count <= waveCount; count++) {
    const waveEndX = wave.x + count * WAVE_LENGTH;
    const middleX = waveEndX - WAVE_LENGTH / 2;
    wave.curveTo(middleX, y - WAVE_AMPLITUDE, middleX, y + WAVE_AMPLITUDE, waveEndX, y);
  }
  canvas.strokeOutline(wave, STROKE_WIDTHS.stem);
}

/** Draws "P.M." at `startX`, and a dashed line that ends past `lastX`. */
function drawPalmMute(canvas: Canvas, system: System, startX: number, lastX: number): void {
  const baselineY = system.bandTops.palmMute + LABEL_BASELINE_OFFSET;
  canvas.drawText("P.M.", startX, baselineY, TECHNIQUE_STYLE);
  const left = startX + PALM_MUTE_LABEL_HALF_WIDTH;
  const right = lastX + NOTEHEAD_WIDTH / 2;
  if (right <= left) return;

  const y = baselineY - DASH_LENGTH;
  for (let x = right; x - DASH_LENGTH >= left; x -= 2 * DASH_LENGTH) {
    canvas.drawLine(x - DASH_LENGTH, y, x, y, STROKE_WIDTHS.thin);
  }
  canvas.drawLine(right, y - DASH_LENGTH, right, y + DASH_LENGTH, STROKE_WIDTHS.thin);
}

function listPlacedColumns(system: System): PlacedColumn[] {
  return system.measures.flatMap((measure) =>
    measure.plan.content.columns.map((column, index, columns) => ({
      beats: column.beats,
      x: getContentX(measure, column),
      endX: index + 1 < columns.length ? getContentX(measure, columns[index + 1]) : measure.right,
    })),
  );
}

export function drawTechniques(canvas: Canvas, system: System): void {
  const columns = listPlacedColumns(system);
  let palmMuteStartX: number | null = null;
  columns.forEach((column, index) => {
    drawBends(canvas, system, column);
    if (hasMark(column, "vibrato")) drawVibrato(canvas, system, column);
    if (hasMark(column, "palmMute")) palmMuteStartX ??= column.x;
    if (palmMuteStartX !== null && !hasMark(columns[index + 1], "palmMute")) {
      drawPalmMute(canvas, system, palmMuteStartX, column.x);
      palmMuteStartX = null;
    }
  });
}
