import type { Beat } from "@/lib/score/types";
import type { Canvas } from "../canvas";
import type { TextStyle } from "../drawCommands";
import {
  formatFretLabel,
  FRET_FONT_SIZE,
  getFretCharacterEms,
  getFretLabelWidth,
  GRACE_FRET_FONT_SIZE,
} from "../labels";
import { getContentX, getStringY } from "../layout/system";
import type { PlacedMeasure, System } from "../layout/types";
import { STROKE_WIDTHS } from "./strokeWidths";

const FRET_STYLE: TextStyle = { font: "mono", size: FRET_FONT_SIZE, anchor: "start" };
const GRACE_FRET_STYLE: TextStyle = { ...FRET_STYLE, size: GRACE_FRET_FONT_SIZE };
const MONO_ADVANCE_EMS = 0.6;
const DIGIT_HEIGHT_EMS = 0.73;
const LINE_GAP = 1.5;

export function getFretStyle(beat: Beat): TextStyle {
  return beat.grace ? GRACE_FRET_STYLE : FRET_STYLE;
}

/** Places each character by itself, which lets the screen merge them all into one text node. */
function drawFretLabel(
  canvas: Canvas,
  label: string,
  left: number,
  stringY: number,
  style: TextStyle,
): void {
  const baselineY = stringY + (DIGIT_HEIGHT_EMS * style.size) / 2;
  let cellLeft = left;
  for (const character of label) {
    const cellWidth = getFretCharacterEms(character) * style.size;
    const x = cellLeft + (cellWidth - MONO_ADVANCE_EMS * style.size) / 2;
    canvas.drawText(character, x, baselineY, style);
    cellLeft += cellWidth;
  }
}

/** Draws the fret numbers of `measure`, and its string lines with a gap around each number. */
export function drawTab(canvas: Canvas, system: System, measure: PlacedMeasure): void {
  const lineStartXs = system.style.instrument.openPitches.map(() => measure.left);

  function drawStringLine(string: number, endX: number): void {
    const y = getStringY(system, string);
    canvas.drawWithInk("line", () =>
      canvas.drawLine(lineStartXs[string - 1], y, endX, y, STROKE_WIDTHS.thin),
    );
  }

  for (const column of measure.plan.content.columns) {
    const centerX = getContentX(measure, column);
    for (const { beat } of column.beats) {
      const style = getFretStyle(beat);
      for (const note of beat.notes) {
        const isTakenByOtherVoice = lineStartXs[note.string - 1] > centerX;
        if (isTakenByOtherVoice) continue;
        const label = formatFretLabel(note);
        const halfWidth = getFretLabelWidth(label, style.size) / 2;
        drawStringLine(note.string, centerX - halfWidth - LINE_GAP);
        drawFretLabel(canvas, label, centerX - halfWidth, getStringY(system, note.string), style);
        lineStartXs[note.string - 1] = centerX + halfWidth + LINE_GAP;
      }
    }
  }
  lineStartXs.forEach((_, index) => drawStringLine(index + 1, measure.right));
}
