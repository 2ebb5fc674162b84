import { type DiagramLayout, layoutChordDiagram } from "@/lib/chords/diagramLayout";
import { Canvas } from "@/lib/engraving/canvas";
import type { TextStyle } from "@/lib/engraving/drawCommands";
import { formatChordLabel } from "@/lib/engraving/labels";
import { createCircleOutline } from "@/lib/engraving/outline";
import type { Block } from "../types";
import { truncateToWidth } from "./textLines";
import type { TrackChord } from "./trackChords";

interface ChordBox {
  name: string;
  diagram: DiagramLayout;
}

/** Staff units per unit of a diagram. The lengths below are in diagram units. */
const DIAGRAM_SCALE = 0.82;
const NAME_STYLE: TextStyle = { font: "semibold", size: 19, anchor: "middle" };
const NAME_HEIGHT = 26;
const BOX_GAP = 10;
const RING_WIDTH = 1.2;
const HALF_DIGIT_HEIGHT_EMS = 0.36;

function drawDiagram(canvas: Canvas, diagram: DiagramLayout, left: number, top: number): void {
  // The dots at the ends of a barre round it off.
  for (const { x1, y1, x2, y2, thickness } of diagram.lines) {
    canvas.drawLine(left + x1, top + y1, left + x2, top + y2, thickness);
  }
  for (const { x, y, radius, role } of diagram.circles) {
    const outline = createCircleOutline(left + x, top + y, radius);
    if (role === "dot") canvas.fillOutline(outline);
    else canvas.strokeOutline(outline, RING_WIDTH);
  }
  for (const { x, y, size, text, role } of diagram.texts) {
    const baselineY = top + y + size * HALF_DIGIT_HEIGHT_EMS;
    canvas.drawWithInk(role === "finger" ? "background" : "main", () =>
      canvas.drawText(text, left + x, baselineY, { ...NAME_STYLE, size }),
    );
  }
}

function getGridCenterX({ lines }: DiagramLayout): number {
  const gridXs = lines.filter(({ role }) => role === "grid").map(({ x1 }) => x1);
  return (Math.min(...gridXs) + Math.max(...gridXs)) / 2;
}

function createRowBlock(boxes: ChordBox[], boxWidth: number, rowWidth: number): Block {
  const canvas = new Canvas();
  const rowLeft = (rowWidth - boxes.length * boxWidth) / 2;
  boxes.forEach(({ name, diagram }, index) => {
    const centerX = rowLeft + (index + 0.5) * boxWidth;
    const label = truncateToWidth(formatChordLabel(name), NAME_STYLE.size, boxWidth);
    canvas.drawText(label, centerX, NAME_STYLE.size, NAME_STYLE);
    drawDiagram(canvas, diagram, centerX - getGridCenterX(diagram), NAME_HEIGHT);
  });
  const height = NAME_HEIGHT + Math.max(...boxes.map(({ diagram }) => diagram.height)) + BOX_GAP;
  return { height: height * DIAGRAM_SCALE, scale: DIAGRAM_SCALE, drawBlock: () => canvas.commands };
}

/** Lays out upright chord boxes in centred rows of equal length. */
export function createChordBoxBlocks(
  chords: readonly TrackChord[],
  leftHanded: boolean,
  width: number,
): Block[] {
  if (chords.length === 0) return [];
  const boxes = chords.map(({ name, fingering }) => ({
    name,
    diagram: layoutChordDiagram(fingering, { upright: true, leftHanded }),
  }));
  const rowWidth = width / DIAGRAM_SCALE;
  const boxWidth = boxes[0].diagram.width + 2 * BOX_GAP;
  const rowCount = Math.ceil(boxes.length / Math.floor(rowWidth / boxWidth));
  const rowLength = Math.ceil(boxes.length / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const rowBoxes = boxes.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength);
    return createRowBlock(rowBoxes, boxWidth, rowWidth);
  });
}
