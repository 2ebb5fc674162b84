// The heading of a part and the footer of a page.
import { Canvas } from "@/lib/engraving/canvas";
import type { TextStyle } from "@/lib/engraving/drawCommands";
import { formatPitchClass } from "@/lib/instrument/pitch";
import { findTuning, findTuningByPitches, formatTuningNotes } from "@/lib/instrument/tuning";
import { getTrackInstrument } from "@/lib/score/pitches";
import type { Track } from "@/lib/score/types";
import type { Block, PdfInput } from "../types";
import { truncateToWidth, wrapText } from "./textLines";

const TITLE_STYLE: TextStyle = { font: "semibold", size: 40, anchor: "middle" };
const TRACK_NAME_STYLE: TextStyle = { font: "regular", size: 22, anchor: "middle" };
const TUNING_STYLE: TextStyle = { font: "regular", size: 17, anchor: "middle" };
const FOOTER_STYLE: TextStyle = { font: "regular", size: 15, anchor: "start" };
const PAGE_NUMBER_STYLE: TextStyle = { ...FOOTER_STYLE, anchor: "end" };
const LINE_HEIGHT_EMS = 1.4;
const MAX_LINE_COUNT = 3;
const HEADING_BOTTOM_GAP = 14;
const PAGE_NUMBER_WIDTH = 170;

function describeTuning({ score, tunings, t }: PdfInput, track: Track): string {
  if (track.instrument === "drums") return "";
  const { openPitches, capo } = getTrackInstrument(score, track, tunings);
  // The score's own tuning comes first, in case another has the same strings.
  const tuning = findTuningByPitches(
    [findTuning(tunings, score.tuningId), ...tunings],
    openPitches,
  );
  const noteNames = openPitches.map((pitch) => formatPitchClass(pitch, "sharps")).reverse();
  const tuningText = tuning
    ? t("pdf.namedTuning", { name: tuning.name, notes: formatTuningNotes(tuning) })
    : t("pdf.tuning", { notes: noteNames.join(" ") });
  return capo > 0 ? t("pdf.tuningWithCapo", { tuning: tuningText, fret: capo }) : tuningText;
}

export function createHeadingBlock(input: PdfInput, track: Track, width: number): Block {
  const canvas = new Canvas();
  let y = 0;

  function drawParagraph(text: string, style: TextStyle): void {
    if (!text) return;
    for (const line of wrapText(text, style.size, width, MAX_LINE_COUNT)) {
      canvas.drawText(line, width / 2, y + style.size, style);
      y += style.size * LINE_HEIGHT_EMS;
    }
  }

  drawParagraph(input.score.title, TITLE_STYLE);
  drawParagraph(track.name, TRACK_NAME_STYLE);
  drawParagraph(describeTuning(input, track), TUNING_STYLE);
  return { height: y + HEADING_BOTTOM_GAP, scale: 1, drawBlock: () => canvas.commands };
}

export function createFooterBlock(partName: string, pageLabel: string, width: number): Block {
  const canvas = new Canvas();
  const { size } = FOOTER_STYLE;
  canvas.ink = "secondary";
  canvas.drawText(
    truncateToWidth(partName, size, width - PAGE_NUMBER_WIDTH),
    0,
    size,
    FOOTER_STYLE,
  );
  canvas.drawText(pageLabel, width, size, PAGE_NUMBER_STYLE);
  return { height: size * LINE_HEIGHT_EMS, scale: 1, drawBlock: () => canvas.commands };
}
