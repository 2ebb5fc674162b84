import { clampToRange } from "@/lib/common/math";
import { getDrumNotation } from "@/lib/engraving/drumNotation";
import { MAX_FRET } from "@/lib/instrument/geometry";
import { parsePitchName } from "@/lib/instrument/pitch";
import { NO_STRING } from "../../conversion/assignStrings";
import { DRUM_CHANNEL } from "../../conversion/generalMidi";
import type { NoteEvent, Part, Staff, WrittenNote } from "./types";

const SNARE_PITCH = 38;
const MAX_MIDI_PITCH = 127;

/** The usual drum for each staff position, with a plain or a cross notehead. */
const KIT_DRUMS = [35, 36, 37, 38, 41, 42, 43, 44, 45, 47, 48, 49, 50, 51, 55, 57].map(
  (drumPitch) => {
    const { step, octave, notehead } = getDrumNotation(drumPitch);
    return { drumPitch, displayPitch: parsePitchName(step + octave), isCross: notehead === "x" };
  },
);

/** Returns the drum that the part list maps the note to, or else the one usually written there. */
export function findDrumPitch(
  { pitch, note }: WrittenNote,
  instrumentId: string | undefined,
  { drumPitchByInstrumentId }: Part,
): number {
  const mappedPitch =
    drumPitchByInstrumentId.size === 1
      ? [...drumPitchByInstrumentId.values()][0]
      : drumPitchByInstrumentId.get(instrumentId ?? "");
  if (mappedPitch !== undefined) return mappedPitch;
  const drums = KIT_DRUMS.filter(({ displayPitch }) => displayPitch === pitch);
  const drum = drums.find(({ isCross }) => isCross === Boolean(note.dead)) ?? drums.at(0);
  return drum?.drumPitch ?? SNARE_PITCH;
}

export function isDrumStaff(staff: Staff): boolean {
  if (staff.hasPercussionClef || (staff.hasNotes && !staff.hasPitchedNotes)) return true;
  // Tab editors write drums on untuned strings, with the drum number as the fret.
  return staff.part.channel === DRUM_CHANNEL && new Set(staff.openPitches).size === 1;
}

export function convertToDrumNotes(events: readonly NoteEvent[]): void {
  for (const event of events) {
    for (const written of event.notes) {
      const { fret, tieFromPrev, drumPitch: mappedPitch = written.pitch } = written.note;
      const pitch = fret > MAX_FRET ? fret : mappedPitch;
      const drumPitch = clampToRange(Math.round(pitch), 0, MAX_MIDI_PITCH);
      written.note = { string: NO_STRING, fret: 0, tieFromPrev, drumPitch };
    }
  }
}
