import { clampToRange, createRange } from "@/lib/common/math";
import { getBeatTicks, TICKS_PER_QUARTER } from "@/lib/score/time";
import { MAX_REPEAT_COUNT, MIN_REPEAT_COUNT } from "@/lib/score/types";
import { findChild, getChildText, listChildren, parseNumber, type XmlElement } from "../xml";
import { DURATION_BY_NOTE_TYPE } from "./note";
import type { Part, WrittenBar } from "./types";

const MARKING_NAMES = new Set(["words", "rehearsal", "dynamics", "wedge"]);
const JUMP_WORDS_PATTERN = /^(D\. ?[CS]\.|da capo|dal segno)/i;

/** Returns quarter notes per minute, or undefined for a mark that gives no number. */
function readMetronome(metronome: XmlElement | undefined): number | undefined {
  const duration = DURATION_BY_NOTE_TYPE.get(getChildText(metronome, "beat-unit"));
  // The text may be an approximation such as "c. 96".
  const beatsPerMinute = /\d+(\.\d+)?/.exec(getChildText(metronome, "per-minute"))?.[0];
  if (!duration || !beatsPerMinute) return undefined;
  const dotted = findChild(metronome, "beat-unit-dot") !== undefined;
  return (Number(beatsPerMinute) * getBeatTicks({ duration, dotted })) / TICKS_PER_QUARTER;
}

function addTempo(writtenBar: WrittenBar, tempo: number | undefined, tick: number): void {
  if (!tempo || tempo < 0) return;
  if (tick === 0) writtenBar.bar.tempo ??= tempo;
  else writtenBar.lateTempo = { tick, tempo };
}

export function readSound(sound: XmlElement, writtenBar: WrittenBar, tick: number): void {
  const { tempo = "", dacapo, dalsegno, tocoda } = sound.attributes;
  addTempo(writtenBar, parseNumber(tempo, "tempo"), tick);
  writtenBar.hasJump ||= dacapo === "yes" || dalsegno !== undefined || tocoda !== undefined;
}

export function readDirection(direction: XmlElement, writtenBar: WrittenBar, tick: number): void {
  const sound = findChild(direction, "sound");
  if (sound) readSound(sound, writtenBar, tick);
  for (const directionType of listChildren(direction, "direction-type")) {
    if (!sound?.attributes.tempo) {
      addTempo(writtenBar, readMetronome(findChild(directionType, "metronome")), tick);
    }
    if (JUMP_WORDS_PATTERN.test(getChildText(directionType, "words"))) {
      writtenBar.hasJump = true;
    } else if (directionType.children.some(({ name }) => MARKING_NAMES.has(name))) {
      writtenBar.markingCount++;
    }
  }
}

/** Parses a list such as "1, 2" or "1-3". */
function parsePasses(text: string): number[] {
  const passes = [...text.matchAll(/(\d{1,2})\.?(?:-(\d{1,2}))?/g)].flatMap(([, first, last]) =>
    createRange(Number(first), Number(last ?? first)),
  );
  return [...new Set(passes)].filter((pass) => pass >= 1);
}

export function readBarline(barline: XmlElement, part: Part, writtenBar: WrittenBar): void {
  const { bar } = writtenBar;
  for (const { attributes } of listChildren(barline, "repeat")) {
    if (attributes.direction === "backward") {
      const passCount = parseNumber(attributes.times ?? "", "times") ?? 2;
      bar.repeatCount ??= clampToRange(Math.round(passCount), MIN_REPEAT_COUNT, MAX_REPEAT_COUNT);
    } else if (barline.attributes.location === "right") {
      writtenBar.isBeforeRepeatStart = true;
    } else {
      bar.repeatStart = true;
    }
  }

  const ending = findChild(barline, "ending");
  if (!ending) return;
  const passes = parsePasses(ending.attributes.number ?? "");
  const isStart = ending.attributes.type === "start";
  if (passes.length > 0 && (isStart || !bar.endings)) bar.endings = passes;
  part.openEndings = isStart ? bar.endings : undefined;
}
