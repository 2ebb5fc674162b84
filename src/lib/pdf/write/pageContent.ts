// Turns drawing commands into the operators of a page's content stream. They are joined as text,
// because a page has tens of thousands and pdf-lib would allocate several objects for each.
import { computeSum } from "@/lib/common/math";
import {
  type DrawCommand,
  formatPoint,
  type Ink,
  type TextCommand,
} from "@/lib/engraving/drawCommands";
import type { DocumentLayout, PlacedBlock } from "../types";
import type { ShapeLibrary } from "./shapeLibrary";
import type { Typesetter } from "./typesetter";

export interface PageResources {
  typesetter: Typesetter;
  shapeLibrary: ShapeLibrary;
}

const RGB_BY_INK: Record<Ink, string> = {
  main: "0 0 0",
  secondary: "0.35 0.35 0.35",
  line: "0.4 0.4 0.4",
  error: "0.73 0.11 0.11",
  background: "1 1 1",
};
const WIDTH_FRACTION_BY_ANCHOR = { start: 0, middle: 0.5, end: 1 };

function formatText({ text, x, y, style }: TextCommand, typesetter: Typesetter): string {
  const characters = typesetter.encodeText(text, style.font);
  const width = computeSum(characters.map(({ widthEms }) => widthEms)) * style.size;
  const left = x - width * WIDTH_FRACTION_BY_ANCHOR[style.anchor];
  const operators = characters.map(({ fontKey, code }, index) => {
    const isSameFont = index > 0 && characters[index - 1].fontKey === fontKey;
    return isSameFont ? `${code} Tj` : `/${fontKey} ${style.size} Tf ${code} Tj`;
  });
  // The text matrix flips the glyphs back, since the page's y runs downwards.
  return `BT 1 0 0 -1 ${formatPoint(left, y)} Tm ${operators.join(" ")} ET`;
}

function formatCommand(command: DrawCommand, { typesetter, shapeLibrary }: PageResources): string {
  if (command.kind === "text") return formatText(command, typesetter);
  if (command.kind === "line") {
    return `${formatPoint(command.x1, command.y1)} m ${formatPoint(command.x2, command.y2)} l S`;
  }
  const getOperators =
    command.strokeWidth > 0 ? shapeLibrary.getStrokeOperators : shapeLibrary.getFillOperators;
  return `q 1 0 0 1 ${formatPoint(command.x, command.y)} cm ${getOperators(command.path)} Q`;
}

function formatBlock(block: PlacedBlock, left: number, resources: PageResources): string {
  const scale = block.scale.toFixed(4);
  const lines = [`q ${scale} 0 0 ${scale} ${formatPoint(left, block.top)} cm`];
  let ink: Ink | undefined;
  let strokeWidth: number | undefined;
  for (const command of block.drawBlock()) {
    if (command.ink !== ink) {
      ink = command.ink;
      lines.push(`${RGB_BY_INK[ink]} rg ${RGB_BY_INK[ink]} RG`);
    }
    if (command.kind !== "text" && command.strokeWidth > 0 && command.strokeWidth !== strokeWidth) {
      strokeWidth = command.strokeWidth;
      lines.push(`${strokeWidth.toFixed(2)} w`);
    }
    lines.push(formatCommand(command, resources));
  }
  return `${lines.join("\n")}\nQ`;
}

export function formatPageContent(
  blocks: readonly PlacedBlock[],
  { pointsPerUnit, pageHeight, margin }: DocumentLayout,
  resources: PageResources,
): string {
  const origin = formatPoint(0, pageHeight * pointsPerUnit);
  const transform = `${pointsPerUnit} 0 0 ${-pointsPerUnit} ${origin} cm`;
  return [transform, ...blocks.map((block) => formatBlock(block, margin, resources))].join("\n");
}
