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
  /** True for the unattached end of a connector whose other note is not in this system. */
  isHidden?: boolean;
}

/** The centre and sides of a notehead or fret number. */
export interface NoteAnchor {
  x: number;
  y: number;
  left: number;
  right: number;
}

function createAnchor({ x, isHidden }: PlacedNote, y: number, width: number): NoteAnchor {
  const halfWidth = isHidden ? 0 : width / 2;
  return { x, y, left: x - halfWidth, right: x + halfWidth };
}

export function getNotationAnchor(system: System, placedNote: PlacedNote): NoteAnchor {
  const y = system.bandTops.notation + getStaffStepY(placedNote.writtenNote.staffStep);
  return createAnchor(placedNote, y, NOTEHEAD_WIDTH);
}

export function getTabAnchor(system: System, placedNote: PlacedNote): NoteAnchor {
  const { note } = placedNote.writtenNote;
  const { size } = getFretStyle(placedNote.writtenBeat.beat);
  const width = getFretLabelWidth(formatFretLabel(note), size);
  return createAnchor(placedNote, getStringY(system, note.string), width);
}
