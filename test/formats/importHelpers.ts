import JSZip from "jszip";
import { parseScore } from "@/lib/score/schema";
import { importBytes } from "../../bench/support/scoreFiles";
import { summariseScore } from "../../bench/support/scoreSummary";

export { exportBytes } from "../../bench/support/scoreFiles";

/** Imports text or bytes, and validates the score. `notes` are `[onset, pitch, string, fret]`. */
export async function importContent(content, job = undefined) {
  const result = await importBytes(new Uint8Array(Buffer.from(content)), "Song.dat", job);
  parseScore(result.score);
  const { parts } = summariseScore(result.score, result.tunings);
  return { ...result, parts, notes: parts[0].notes, measures: result.score.tracks[0].measures };
}

export function zipFiles(contentByPath) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentByPath)) zip.file(path, content);
  return zip.generateAsync({ type: "nodebuffer", compression: "DEFLATE" });
}

/** Formats beats as "4 8. r16 ~8t": a dot, r for a rest, ~ for a tie and t for a tuplet. */
export function formatRhythm(beats) {
  const formatBeat = ({ duration, dotted, tuplet, notes }) =>
    [notes.length === 0 && "r", notes[0]?.tieFromPrev && "~", duration, dotted && ".", tuplet && "t"]
      .filter(Boolean)
      .join("");
  return beats.map(formatBeat).join(" ");
}
