import { getNotePitch } from "@/lib/score/pitches";
import type { KeySignature, Note } from "@/lib/score/types";
import { getDrumNotation } from "../drumNotation";
import { getKeyAlteration, spellPitches, STEPS } from "../spelling";
import type { Notehead, StaffStyle, WrittenBeat, WrittenNote } from "./types";

/** Guitar and bass are written an octave above their sound. */
const WRITTEN_OFFSET_SEMITONES = 12;
/** Diatonic steps above C0 of each clef's middle line: B4 and D3. */
export const MIDDLE_LINE_STEPS = { treble: 34, percussion: 34, bass: 22 };

function getNotehead(note: Note): Notehead {
  if (note.dead) return "x";
  return note.harmonic ? "diamond" : "normal";
}

/**
 * Fills `notes` of each of `beats`, which are one measure's beats of all voices in time order. An
 * accidental holds for its staff position until the barline.
 */
export function assignWrittenNotes(
  beats: readonly WrittenBeat[],
  key: KeySignature,
  style: StaffStyle,
): void {
  const alterationByStaffStep = new Map<number, number>();

  function getStaffStep(step: string, octave: number): number {
    return octave * STEPS.length + STEPS.indexOf(step) - MIDDLE_LINE_STEPS[style.clef];
  }

  function createDrumNotes(notes: readonly Note[]): WrittenNote[] {
    return notes.map((note) => {
      const { step, octave, notehead } = getDrumNotation(getNotePitch(note, style.instrument));
      return { note, staffStep: getStaffStep(step, octave), notehead, accidental: null };
    });
  }

  function createPitchedNotes(notes: readonly Note[]): WrittenNote[] {
    const pitches = notes.map(
      (note) => getNotePitch(note, style.instrument) + WRITTEN_OFFSET_SEMITONES,
    );
    return spellPitches(pitches, key).map(({ step, alter, octave }, index) => {
      const note = notes[index];
      const staffStep = getStaffStep(step, octave);
      const currentAlter = alterationByStaffStep.get(staffStep) ?? getKeyAlteration(step, key);
      const accidental = alter === currentAlter || note.tieFromPrev || note.dead ? null : alter;
      if (accidental !== null) alterationByStaffStep.set(staffStep, accidental);
      return { note, staffStep, notehead: getNotehead(note), accidental };
    });
  }

  const createNotes = style.clef === "percussion" ? createDrumNotes : createPitchedNotes;
  for (const writtenBeat of beats) {
    const notes = createNotes(writtenBeat.beat.notes);
    writtenBeat.notes = notes.sort((lower, upper) => lower.staffStep - upper.staffStep);
  }
}
