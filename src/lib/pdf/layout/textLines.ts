import { estimateTextWidth } from "@/lib/engraving/labels";

const ELLIPSIS = "…";

function countFittingCharacters(characters: string[], fontSize: number, maxWidth: number): number {
  let width = 0;
  const overflowIndex = characters.findIndex((character) => {
    width += estimateTextWidth(character, fontSize);
    return width > maxWidth;
  });
  return overflowIndex < 0 ? characters.length : overflowIndex;
}

/** Shortens `text` with an ellipsis if it is wider than `maxWidth`. */
export function truncateToWidth(text: string, fontSize: number, maxWidth: number): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return text;
  const characters = Array.from(text);
  const availableWidth = maxWidth - estimateTextWidth(ELLIPSIS, fontSize);
  const count = countFittingCharacters(characters, fontSize, availableWidth);
  return characters.slice(0, count).join("").trimEnd() + ELLIPSIS;
}

/** Breaks `text` into lines, at spaces where it has any. The last allowed line is truncated. */
export function wrapText(
  text: string,
  fontSize: number,
  maxWidth: number,
  maxLineCount: number,
): string[] {
  const characters = Array.from(text);
  const count = countFittingCharacters(characters, fontSize, maxWidth);
  if (count === characters.length || maxLineCount === 1) {
    return [truncateToWidth(text, fontSize, maxWidth)];
  }
  const spaceIndex = characters.lastIndexOf(" ", count);
  const breakIndex = spaceIndex > 0 ? spaceIndex : count;
  const remainder = characters.slice(breakIndex).join("").trimStart();
  const firstLine = characters.slice(0, breakIndex).join("");
  return [firstLine, ...wrapText(remainder, fontSize, maxWidth, maxLineCount - 1)];
}
