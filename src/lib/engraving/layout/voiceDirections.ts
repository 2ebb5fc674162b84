// Which way stems point, and where rests sit so that they clear the other voice.
import { computeSum } from "@/lib/common/math";
import type { Clef, Column, Direction, WrittenBeat, WrittenVoice } from "./types";

/** A whole rest hangs from the line above the middle one. */
const WHOLE_REST_STAFF_STEP = 2;
const MIN_TWO_VOICE_REST_STEPS = 2;
const REST_CLEARANCE_STEPS = 5;

/** Stems point away from the note that is furthest from the middle line; grace stems point up. */
function getNaturalDirection(group: readonly WrittenBeat[]): Direction {
  let lowestStep = Infinity;
  let highestStep = -Infinity;
  for (const { notes } of group) {
    lowestStep = Math.min(lowestStep, notes[0].staffStep);
    highestStep = Math.max(highestStep, notes[notes.length - 1].staffStep);
  }
  return group[0].beat.grace || lowestStep + highestStep < 0 ? 1 : -1;
}

function arrangeSingleVoice(voice: WrittenVoice, clef: Clef): void {
  for (const writtenBeat of voice.beats) {
    if (writtenBeat.beat.duration === 1) writtenBeat.restStaffStep = WHOLE_REST_STAFF_STEP;
  }
  if (clef === "percussion") return;
  for (const group of voice.stemGroups) {
    const direction = getNaturalDirection(group);
    for (const writtenBeat of group) writtenBeat.stemDirection = direction;
  }
}

/** Returns NaN for a voice of rests. */
function getMeanStaffStep(voice: WrittenVoice): number {
  const steps = voice.beats.flatMap(({ notes }) => notes.map(({ staffStep }) => staffStep));
  return computeSum(steps) / steps.length;
}

function getTwoVoiceRestStep(column: Column, side: Direction): number {
  const noteSteps = column.beats.flatMap(({ notes }) =>
    notes.map(({ staffStep }) => side * staffStep),
  );
  const distance = Math.max(
    MIN_TWO_VOICE_REST_STEPS,
    Math.max(...noteSteps) + REST_CLEARANCE_STEPS,
  );
  // Rests move by whole spaces.
  return side * 2 * Math.ceil(distance / 2);
}

/** The higher voice takes the upper side: some fingerstyle scores put the bass in the first. */
function arrangeTwoVoices(voices: readonly WrittenVoice[], columns: readonly Column[]): void {
  const upperVoice = voices[getMeanStaffStep(voices[1]) > getMeanStaffStep(voices[0]) ? 1 : 0];
  for (const voice of voices) {
    voice.side = voice === upperVoice ? 1 : -1;
    for (const writtenBeat of voice.beats) writtenBeat.stemDirection = voice.side;
  }
  for (const column of columns) {
    for (const writtenBeat of column.beats) {
      if (writtenBeat.notes.length > 0) continue;
      writtenBeat.restStaffStep = getTwoVoiceRestStep(column, writtenBeat.stemDirection);
    }
  }
}

/** Sets `side` of each voice, and `stemDirection` and `restStaffStep` of each beat. */
export function assignDirections(
  voices: readonly WrittenVoice[],
  columns: readonly Column[],
  clef: Clef,
): void {
  if (voices.length === 1) arrangeSingleVoice(voices[0], clef);
  else arrangeTwoVoices(voices, columns);
}
