// Lays out a chord diagram as plain shapes, for the screen and for PDF. The y-axis points down.
import { createRange } from "@/lib/common/math";
import { mirrorCoordinate } from "@/lib/instrument/geometry";
import type { Fingering } from "./types";
import { getBarres, getBaseFret, MUTED_FRET, NUT_POSITION_FRET_COUNT } from "./voicing";

const STRING_GAP = 14;
const FRET_GAP = 21;
const DOT_RADIUS = 6.2;
const OPEN_RING_RADIUS = 3.6;
const MUTE_CROSS_RADIUS = 3.2;
/** How far behind the nut the open rings and mute crosses sit. */
const MARKER_OFFSET = 9;
const TEXT_SIZE = 9;
const THICKNESS = { fret: 1, nut: 3, highestString: 1, lowestString: 1.7, mute: 1.3 };
/** The larger margins hold the markers and the base-fret caption. */
const HORIZONTAL_MARGINS = { left: 15, right: 5, top: 19, bottom: 8 };
const UPRIGHT_MARGINS = { left: 30, right: 12, top: 15, bottom: 4 };

interface Point {
  x: number;
  y: number;
}

interface DiagramLine {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  thickness: number;
  /** A barre has round caps. */
  role: "grid" | "nut" | "mute" | "barre";
}

interface DiagramCircle extends Point {
  radius: number;
  string: number;
  /** A dot is filled and an open ring is outlined. */
  role: "dot" | "open";
}

/** `x` and `y` are the centre of the text. */
interface DiagramText extends Point {
  size: number;
  text: string;
  role: "finger" | "baseFret";
}

/** Drawn in the order lines, circles, texts. */
export interface DiagramLayout {
  width: number;
  height: number;
  lines: DiagramLine[];
  circles: DiagramCircle[];
  texts: DiagramText[];
}

interface DiagramOptions {
  /** True for a songbook box with the nut on top; otherwise the nut is at the side. */
  upright: boolean;
  leftHanded: boolean;
}

interface Grid {
  width: number;
  height: number;
  stringCount: number;
  baseFret: number;
  fretCount: number;
  /** `distance` runs along the strings from the grid's first fret wire; `string` may be fractional. */
  getPoint: (distance: number, string: number) => Point;
}

function createGrid(frets: readonly number[], { upright, leftHanded }: DiagramOptions): Grid {
  const stringCount = frets.length;
  const baseFret = getBaseFret(frets);
  const fretCount = Math.max(NUT_POSITION_FRET_COUNT, Math.max(...frets) - baseFret + 1);
  const stringLength = fretCount * FRET_GAP;
  const fretLength = (stringCount - 1) * STRING_GAP;
  const margins = upright ? UPRIGHT_MARGINS : HORIZONTAL_MARGINS;
  const width = margins.left + (upright ? fretLength : stringLength) + margins.right;
  const height = margins.top + (upright ? stringLength : fretLength) + margins.bottom;

  function getPoint(distance: number, string: number): Point {
    const x = margins.left + (upright ? (stringCount - string) * STRING_GAP : distance);
    const y = margins.top + (upright ? distance : (string - 1) * STRING_GAP);
    return { x: mirrorCoordinate(x, width, leftHanded), y };
  }
  return { width, height, stringCount, baseFret, fretCount, getPoint };
}

function getDotCenter(grid: Grid, fret: number, string: number): Point {
  return grid.getPoint((fret - grid.baseFret + 0.5) * FRET_GAP, string);
}

function createLine(
  start: Point,
  end: Point,
  thickness: number,
  role: DiagramLine["role"],
): DiagramLine {
  return { x1: start.x, y1: start.y, x2: end.x, y2: end.y, thickness, role };
}

function createGridLines({ stringCount, baseFret, fretCount, getPoint }: Grid): DiagramLine[] {
  const thicknessStep = (THICKNESS.lowestString - THICKNESS.highestString) / (stringCount - 1);
  const strings = createRange(1, stringCount).map((string) => {
    const thickness = THICKNESS.highestString + (string - 1) * thicknessStep;
    return createLine(
      getPoint(0, string),
      getPoint(fretCount * FRET_GAP, string),
      thickness,
      "grid",
    );
  });
  const fretWires = createRange(0, fretCount).map((wireIndex) => {
    const start = getPoint(wireIndex * FRET_GAP, 1);
    const end = getPoint(wireIndex * FRET_GAP, stringCount);
    return wireIndex === 0 && baseFret === 1
      ? createLine(start, end, THICKNESS.nut, "nut")
      : createLine(start, end, THICKNESS.fret, "grid");
  });
  return [...strings, ...fretWires];
}

function createMuteCross({ x, y }: Point): DiagramLine[] {
  return [-MUTE_CROSS_RADIUS, MUTE_CROSS_RADIUS].map((offsetY) => {
    const start = { x: x - MUTE_CROSS_RADIUS, y: y - offsetY };
    const end = { x: x + MUTE_CROSS_RADIUS, y: y + offsetY };
    return createLine(start, end, THICKNESS.mute, "mute");
  });
}

/** The caption sits beside the first fret: above a horizontal grid, or on an upright one's bass side. */
function createBaseFretCaption(grid: Grid, upright: boolean): DiagramText {
  const center = getDotCenter(grid, grid.baseFret, upright ? grid.stringCount + 1.3 : 0.05);
  return { ...center, size: TEXT_SIZE, text: `${grid.baseFret}fr`, role: "baseFret" };
}

export function layoutChordDiagram(fingering: Fingering, options: DiagramOptions): DiagramLayout {
  const grid = createGrid(fingering.frets, options);
  const lines = createGridLines(grid);
  const circles: DiagramCircle[] = [];
  const texts = grid.baseFret > 1 ? [createBaseFretCaption(grid, options.upright)] : [];

  for (const { fret, firstString, lastString } of getBarres(fingering)) {
    const start = getDotCenter(grid, fret, firstString);
    lines.push(createLine(start, getDotCenter(grid, fret, lastString), 2 * DOT_RADIUS, "barre"));
  }

  fingering.frets.forEach((fret, index) => {
    const string = grid.stringCount - index;
    const markerCenter = grid.getPoint(-MARKER_OFFSET, string);
    if (fret === MUTED_FRET) {
      lines.push(...createMuteCross(markerCenter));
    } else if (fret === 0) {
      circles.push({ ...markerCenter, radius: OPEN_RING_RADIUS, string, role: "open" });
    } else {
      const center = getDotCenter(grid, fret, string);
      const finger = fingering.fingers[index];
      circles.push({ ...center, radius: DOT_RADIUS, string, role: "dot" });
      if (finger > 0) texts.push({ ...center, size: TEXT_SIZE, text: `${finger}`, role: "finger" });
    }
  });
  return { width: grid.width, height: grid.height, lines, circles, texts };
}
