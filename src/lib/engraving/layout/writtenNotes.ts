import { getNotePitch } from "@/lib/score/pitches";
import type { KeySignature, Note } from "@/lib/score/types";
import { getDrumNotation } from "../drumNotation";
import { getKeyAlteration, spellPitch, STEPS } from "../spelling";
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

  function createWrittenNote(note: Note): WrittenNote {
    if (note.drumPitch !== undefined) {
      const { step, octave, notehead } = getDrumNotation(note.drumPitch);
      return { note, staffStep: getStaffStep(step, octave), notehead, accidental: null };
    }
    const pitch = getNotePitch(note, style.instrument) + WRITTEN_OFFSET_SEMITONES;
    const { step, alter, octave } = spellPitch(pitch, key);
    const staffStep = getStaffStep(step, octave);
    const currentAlter = alterationByStaffStep.get(staffStep) ?? getKeyAlteration(step, key);
    const hasAccidental = alter !== currentAlter && !note.tieFromPrev && !note.dead;
    if (hasAccidental) alterationByStaffStep.set(staffStep, alter);
    return {
      note,
      staffStep,
      notehead: getNotehead(note),
      accidental: hasAccidental ? alter : null,
    };
  }

  for (const writtenBeat of beats) {
    writtenBeat.notes = writtenBeat.beat.notes
      .map(createWrittenNote)
      .sort((lower, upper) => lower.staffStep - upper.staffStep);
  }
}
