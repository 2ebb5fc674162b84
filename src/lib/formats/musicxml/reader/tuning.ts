import { MAX_STRING_COUNT, MIN_STRING_COUNT } from "@/lib/instrument/geometry";
import { getPitchClass } from "@/lib/instrument/pitch";
import {
  BUILT_IN_TUNINGS,
  getOpenPitches,
  MAX_OPEN_PITCH,
  MIN_OPEN_PITCH,
} from "@/lib/instrument/tuning";
import { isBassProgram } from "../../conversion/generalMidi";
import type { Staff, WrittenNote } from "./types";

/** The highest top string in real use: C3 on a bass, A4 on a requinto and E5 on a mandolin. */
const MAX_BASS_TOP_PITCH = 48;
const MAX_GUITAR_TOP_PITCH = 69;
const MAX_OTHER_TOP_PITCH = 76;

/** Some programs, such as TuxGuitar, state the strings as they are written: an octave high. */
function isOctaveHigh(openPitches: readonly number[], program: number | undefined): boolean {
  const topPitch = Math.max(...openPitches);
  if (isBassProgram(program) && topPitch <= MAX_BASS_TOP_PITCH + 12) {
    return topPitch > MAX_BASS_TOP_PITCH;
  }
  return topPitch > (openPitches.length >= 6 ? MAX_GUITAR_TOP_PITCH : MAX_OTHER_TOP_PITCH);
}

export function correctTuningOctave(staff: Staff): void {
  if (!staff.openPitches || !isOctaveHigh(staff.openPitches, staff.part.program)) return;
  staff.openPitches = staff.openPitches.map((pitch) => pitch - 12);
}

/** Returns the strings of the built-in tuning under which the most frets give the written notes. */
function inferOpenPitches(staff: Staff, notes: readonly WrittenNote[]): number[] {
  const stringCount = staff.hasTabClef ? staff.lineCount : undefined;
  const candidates = BUILT_IN_TUNINGS.map(getOpenPitches).map((openPitches) => {
    const matchCount = notes.filter(
      ({ pitch, note }) =>
        getPitchClass(openPitches[note.string - 1] + staff.capo + note.fret - pitch) === 0,
    ).length;
    return { openPitches, rank: 2 * matchCount + Number(openPitches.length === stringCount) };
  });
  return candidates.reduce((best, next) => (next.rank > best.rank ? next : best)).openPitches;
}

/** Returns the strings that the staff's frets refer to, or undefined for plain notation. */
export function findWrittenStrings(
  staff: Staff,
  listNotes: () => WrittenNote[],
): number[] | undefined {
  if (staff.openPitches || !staff.hasFrets) return staff.openPitches;
  const tunedStaff = Object.values(staff.part.staffByNumber).find((other) => other.openPitches);
  return tunedStaff?.openPitches ?? inferOpenPitches(staff, listNotes());
}

/** Returns as many of `writtenStrings` as a track can hold, or undefined if it cannot hold them. */
export function limitStrings(writtenStrings: readonly number[] = []): number[] | undefined {
  const openPitches = writtenStrings.slice(0, MAX_STRING_COUNT);
  const isInRange = openPitches.every(
    (pitch) => pitch >= MIN_OPEN_PITCH && pitch <= MAX_OPEN_PITCH,
  );
  return isInRange && openPitches.length >= MIN_STRING_COUNT ? openPitches : undefined;
}
