import { type PDFContext, type PDFDict, PDFName } from "@cantoo/pdf-lib";
import { formatPoint } from "@/lib/engraving/drawCommands";

export interface ShapeLibrary {
  xObjectDictionary: PDFDict;
  /** Returns the operators that fill the path of a ShapeCommand from the origin. */
  getFillOperators: (path: string) => string;
  getStrokeOperators: (path: string) => string;
}

/** Larger than any glyph of the music font, in staff units. */
const SHAPE_BOUNDS = [-100, -100, 100, 100];
/** Shorter paths are beams and ties, which seldom repeat and may exceed SHAPE_BOUNDS. */
const MIN_GLYPH_SEGMENT_COUNT = 4;

/** Converts relative SVG segments to absolute PDF ones, which have the same letters. */
function convertSegments(path: string): string[] {
  let x = 0;
  let y = 0;
  return (path.match(/[mlc][^mlc]+/g) ?? []).map((segment) => {
    const values = segment.slice(1).split(" ").map(Number);
    let points = "";
    for (let index = 0; index < values.length; index += 2) {
      points += `${formatPoint(x + values[index], y + values[index + 1])} `;
    }
    x += values[values.length - 2];
    y += values[values.length - 1];
    return points + segment[0];
  });
}

function memoizeByPath(createOperators: (path: string) => string): (path: string) => string {
  const operatorsByPath = new Map<string, string>();
  return (path) => {
    const operators = operatorsByPath.get(path) ?? createOperators(path);
    operatorsByPath.set(path, operators);
    return operators;
  };
}

/** Stores each distinct glyph once, as a form XObject that all pages refer to. */
export function createShapeLibrary(context: PDFContext): ShapeLibrary {
  const xObjectDictionary = context.obj({});

  function createFillOperators(path: string): string {
    const segments = convertSegments(path);
    const operators = `0 0 m ${segments.join(" ")} f`;
    if (segments.length < MIN_GLYPH_SEGMENT_COUNT) return operators;

    const form = context.stream(operators, {
      Type: "XObject",
      Subtype: "Form",
      BBox: SHAPE_BOUNDS,
    });
    const reference = context.register(form);
    const name = PDFName.of(`S${reference.objectNumber}`);
    xObjectDictionary.set(name, reference);
    return `${name.toString()} Do`;
  }

  return {
    xObjectDictionary,
    getFillOperators: memoizeByPath(createFillOperators),
    getStrokeOperators: memoizeByPath((path) => `0 0 m ${convertSegments(path).join(" ")} S`),
  };
}
