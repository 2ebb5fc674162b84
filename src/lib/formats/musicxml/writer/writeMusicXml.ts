import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { getTrackInstrument } from "@/lib/score/pitches";
import { getBarTicks } from "@/lib/score/time";
import { C_MAJOR, type Score } from "@/lib/score/types";
import type { ExportContext } from "../../types";
import { SOFTWARE_NAME } from "../vocabulary";
import { escapeText, getPartId, writeElement } from "./markup";
import { writeMeasure } from "./measure";
import { writePartList } from "./partList";

/** Writes partwise MusicXML 4.0, with one tab or percussion staff for each track. */
export async function writeMusicXml(score: Score, context: ExportContext): Promise<Uint8Array> {
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" "http://www.musicxml.org/dtds/partwise.dtd">',
    '<score-partwise version="4.0">',
    writeElement("work", writeElement("work-title", escapeText(score.title))),
    `<identification><encoding><software>${SOFTWARE_NAME}</software></encoding></identification>`,
    ...writePartList(score.tracks, context.guitarSound),
  ];

  const ticksByBar = score.bars.map((_, index) => getBarTicks(score, index));
  for (const track of score.tracks) {
    const instrument = getTrackInstrument(score, track, context.tunings);
    let key = C_MAJOR;
    lines.push(`<part id="${getPartId(track.order)}">`);
    for (const [index, barTicks] of ticksByBar.entries()) {
      await context.job.reportProgress(
        (track.order + index / ticksByBar.length) / score.tracks.length,
      );
      key = score.bars[index].key ?? key;
      lines.push(writeMeasure({ score, track, instrument, index, key, barTicks }));
    }
    lines.push("</part>");
  }
  lines.push("</score-partwise>", "");
  return utf8fromStringLoose(lines.join("\n"));
}
