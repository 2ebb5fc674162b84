import { formatFretLabel, getFretLabelWidth } from "../labels";
import { getStaffStepY } from "../layout/bands";
import { NOTEHEAD_WIDTH } from "../layout/columns";
import { getStringY } from "../layout/system";
import type { System, WrittenBeat, WrittenNote } from "../layout/types";
import { getFretStyle } from "./tab";

export interface PlacedNote {
  writtenBeat: WrittenBeat;
  writtenNote: WrittenNote;
  x: number;
}

/** The centre and sides of a notehead or fret number. */
export interface NoteAnchor {
  x: number;
  y: number;
  left: number;
  right: number;
}

function createAnchor(x: number, y: number, width: number): NoteAnchor {
  return { x, y, left: x - width / 2, right: x + width / 2 };
}

export function getNotationAnchor(system: System, { writtenNote, x }: PlacedNote): NoteAnchor {
  const y = system.bandTops.notation + getStaffStepY(writtenNote.staffStep);
  return createAnchor(x, y, NOTEHEAD_WIDTH);
}

export function getTabAnchor(system: System, placedNote: PlacedNote): NoteAnchor {
  const { note } = placedNote.writtenNote;
  const { size } = getFretStyle(placedNote.writtenBeat.beat);
  const width = getFretLabelWidth(formatFretLabel(note), size);
  return createAnchor(placedNote.x, getStringY(system, note.string), width);
}
