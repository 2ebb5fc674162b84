// What surrounds a measure's notes: attributes, the tempo mark and bar lines.
import { spellPitch } from "@/lib/engraving/spelling";
import type { Instrument } from "@/lib/instrument/geometry";
import { parseTimeSignature, TICKS_PER_QUARTER } from "@/lib/score/time";
import type { Bar, KeySignature, Score, Track } from "@/lib/score/types";
import { writeElement } from "./markup";
import { writePitchFields } from "./note";

export interface MeasureContext {
  score: Score;
  track: Track;
  instrument: Instrument;
  index: number;
  /** The key in force, and the length of the bar in all tracks. */
  key: KeySignature;
  barTicks: number;
}

function writeStaff({ track, instrument, key }: MeasureContext): string {
  if (track.instrument === "drums") return "<clef><sign>percussion</sign></clef>";
  const tunings = [...instrument.openPitches]
    .reverse()
    .map((pitch) => writePitchFields(spellPitch(pitch, key), "tuning-"))
    .map((fields, index) => `<staff-tuning line="${index + 1}">${fields}</staff-tuning>`);
  const details =
    writeElement("staff-lines", tunings.length) +
    tunings.join("") +
    writeElement("capo", instrument.capo || undefined);
  return `<clef><sign>TAB</sign><line>5</line></clef>${writeElement("staff-details", details)}`;
}

export function writeAttributes(context: MeasureContext): string {
  const { score, track, index, key } = context;
  const { timeSig } = track.measures[index];
  const { beatCount, beatUnit } = parseTimeSignature(timeSig);
  const isFirst = index === 0;
  const keyFields = writeElement("fifths", key.fifths) + writeElement("mode", key.mode);
  const timeFields = writeElement("beats", beatCount) + writeElement("beat-type", beatUnit);
  return writeElement(
    "attributes",
    (isFirst ? writeElement("divisions", TICKS_PER_QUARTER) : "") +
      (isFirst || score.bars[index].key ? writeElement("key", keyFields) : "") +
      (timeSig === track.measures[index - 1]?.timeSig ? "" : writeElement("time", timeFields)) +
      (isFirst ? writeStaff(context) : ""),
  );
}

export function writeTempo({ score, track, index }: MeasureContext): string {
  const tempo = index === 0 ? score.tempo : score.bars[index].tempo;
  if (track.order > 0 || tempo === undefined) return "";
  const mark = `<metronome><beat-unit>quarter</beat-unit><per-minute>${tempo}</per-minute></metronome>`;
  const content = `${writeElement("direction-type", mark)}<sound tempo="${tempo}"/>`;
  return `<direction placement="above">${content}</direction>`;
}

/** Consecutive bars with the same passes share a bracket, unless a repeat sign parts them. */
function sharesEnding(bar: Bar | undefined, nextBar: Bar | undefined): boolean {
  return !bar?.repeatCount && bar?.endings?.join() === nextBar?.endings?.join();
}

function writeEnding({ endings = [] }: Bar, type: "start" | "stop" | "discontinue"): string {
  return endings.length > 0 ? `<ending number="${endings.join(", ")}" type="${type}"/>` : "";
}

export function writeLeftBarline({ score: { bars }, index }: MeasureContext): string {
  const bar = bars[index];
  const ending = sharesEnding(bars[index - 1], bar) ? "" : writeEnding(bar, "start");
  const content = bar.repeatStart
    ? `<bar-style>heavy-light</bar-style>${ending}<repeat direction="forward"/>`
    : ending;
  return content && `<barline location="left">${content}</barline>`;
}

export function writeRightBarline({ score: { bars }, index }: MeasureContext): string {
  const bar = bars[index];
  const endingType = bar.repeatCount ? "stop" : "discontinue";
  const ending = sharesEnding(bar, bars[index + 1]) ? "" : writeEnding(bar, endingType);
  const isHeavy = bar.repeatCount !== undefined || index === bars.length - 1;
  const content =
    (isHeavy ? "<bar-style>light-heavy</bar-style>" : "") +
    ending +
    (bar.repeatCount ? `<repeat direction="backward" times="${bar.repeatCount}"/>` : "");
  return content && `<barline location="right">${content}</barline>`;
}
