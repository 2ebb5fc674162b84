import type { NoteEvent, WrittenNote } from "./types";

/**
 * Marks each slurred move along a string as a hammer-on or a pull-off. The frets decide which,
 * because MuseScore writes only the slur and Guitar Pro writes `<hammer-on>` for both.
 */
export function markLegato(events: readonly NoteEvent[]): void {
  let previousNotes: readonly WrittenNote[] = [];
  let isAfterLegatoStart = false;
  for (const { notes } of events) {
    let startsLegato = false;
    for (const written of notes) {
      startsLegato ||= written.startsLegato;
      if (!isAfterLegatoStart && !written.endsSlur) continue;
      const { note } = written;
      const origin = previousNotes.find((previous) => previous.note.string === note.string);
      if (!origin || origin.note.fret === note.fret || note.technique === "slide") continue;
      if (origin.startsLegato || written.endsSlur) {
        note.technique = note.fret > origin.note.fret ? "hammer" : "pull";
      }
    }
    previousNotes = notes;
    isAfterLegatoStart = startsLegato;
  }
}
