// Ties, the slurs of hammer-ons and pull-offs, and slides.
import type { Technique } from "@/lib/score/types";
import type { Canvas } from "../canvas";
import type { Direction, System } from "../layout/types";
import { Outline } from "../outline";
import { type Connection, findConnections } from "./connections";
import { getNotationAnchor, getTabAnchor, type NoteAnchor } from "./noteAnchors";
import { STROKE_WIDTHS } from "./strokeWidths";
import { getTechniqueBandBottom, TECHNIQUE_STYLE } from "./techniques";

interface Point {
  x: number;
  y: number;
}

const TECHNIQUE_LABELS: Partial<Record<Technique, string>> = {
  hammer: "H",
  pull: "P",
  slide: "sl.",
};
const MAX_ARC_BULGE = 7;
const ARC_BULGE_PER_LENGTH = 0.22;
const ARC_THICKNESS = 2.2;
const NOTE_GAP = 2;
const TIE_OFFSET_Y = 3.5;
const SLUR_OFFSET_Y = 8;
const SLIDE_RISE = 3.5;
const LABEL_OFFSET_Y = 7;

/** Draws a crescent that bulges upwards when `side` is 1. */
function drawArc(canvas: Canvas, left: Point, right: Point, side: Direction): void {
  // Starting at the right for a downward arc keeps the outline anticlockwise.
  const [start, end] = side === 1 ? [left, right] : [right, left];
  const inset = (end.x - start.x) / 4;
  const inner = -side * Math.min(MAX_ARC_BULGE, (right.x - left.x) * ARC_BULGE_PER_LENGTH);
  const outer = inner - side * ARC_THICKNESS;
  const outline = new Outline(start.x, start.y)
    .curveTo(start.x + inset, start.y + inner, end.x - inset, end.y + inner, end.x, end.y)
    .curveTo(end.x - inset, end.y + outer, start.x + inset, start.y + outer, start.x, start.y);
  canvas.fillOutline(outline);
}

function drawConnector(
  canvas: Canvas,
  { origin, target }: Connection,
  [start, end]: NoteAnchor[],
  side: Direction,
): void {
  const { note } = target.writtenNote;
  if (note.tieFromPrev) {
    const offsetY = side * TIE_OFFSET_Y;
    const left = { x: start.right, y: start.y - offsetY };
    drawArc(canvas, left, { x: end.left, y: end.y - offsetY }, side);
  } else if (note.technique === "slide") {
    const rise = note.fret < origin.writtenNote.note.fret ? -SLIDE_RISE : SLIDE_RISE;
    const offsetY = start.y === end.y ? rise : 0;
    const [left, right] = [start.right + NOTE_GAP, end.left - NOTE_GAP];
    canvas.drawLine(left, start.y + offsetY, right, end.y - offsetY, STROKE_WIDTHS.stem);
  } else {
    const offsetY = side * SLUR_OFFSET_Y;
    const left = { x: start.x + NOTE_GAP, y: start.y - offsetY };
    drawArc(canvas, left, { x: end.x - NOTE_GAP, y: end.y - offsetY }, side);
  }
}

/** An arc curves away from the other voice, from the middle of its chord, or from its stem. */
function getNotationArcSide({ target, hasTwoVoices }: Connection): Direction {
  const { notes, stemDirection } = target.writtenBeat;
  if (hasTwoVoices) return stemDirection;
  if (notes.length > 1) return notes.indexOf(target.writtenNote) < notes.length / 2 ? -1 : 1;
  return stemDirection === 1 ? -1 : 1;
}

export function drawConnectors(canvas: Canvas, system: System): void {
  const labelByX = new Map<number, string>();
  for (const connection of [...findConnections(system, 0), ...findConnections(system, 1)]) {
    const { origin, target } = connection;
    if (system.style.hasNotation) {
      const anchors = [getNotationAnchor(system, origin), getNotationAnchor(system, target)];
      drawConnector(canvas, connection, anchors, getNotationArcSide(connection));
    }
    const { tieFromPrev, technique } = target.writtenNote.note;
    if (system.style.hasTab) {
      const anchors = [getTabAnchor(system, origin), getTabAnchor(system, target)];
      drawConnector(canvas, connection, anchors, tieFromPrev ? -1 : 1);
    }
    const label = technique && TECHNIQUE_LABELS[technique];
    if (label && !tieFromPrev && !target.isHidden) labelByX.set((origin.x + target.x) / 2, label);
  }

  const labelY = getTechniqueBandBottom(system) - LABEL_OFFSET_Y;
  labelByX.forEach((label, x) => canvas.drawText(label, x, labelY, TECHNIQUE_STYLE));
}
