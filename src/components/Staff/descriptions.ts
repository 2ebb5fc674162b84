// What a screen reader says about the staff.
import type { TFunction } from "i18next";
import type { System } from "@/lib/engraving/layout/types";
import { getBendSemitones } from "@/lib/score/pitches";
import { getVoices, isMeasureOverfull } from "@/lib/score/time";
import type { Beat, Note, Track } from "@/lib/score/types";
import type { StaffCursor } from "./types";

const NOTE_FLAGS = ["tieFromPrev", "dead", "palmMute", "vibrato", "harmonic"] as const;

function describeNote(note: Note, t: TFunction): string {
  if (note.drumPitch !== undefined) {
    return t(`editor.drumNames.${note.drumPitch}`, { defaultValue: t("staff.otherDrum") });
  }
  const parts = [t("staff.note", { string: note.string, fret: note.fret })];
  const { technique } = note;
  if (technique && technique !== "none" && technique !== "bend") {
    parts.push(t(`staff.marks.${technique}`));
  }
  if (getBendSemitones(note) > 0) parts.push(t("staff.bend", { count: getBendSemitones(note) }));
  for (const flag of NOTE_FLAGS) if (note[flag]) parts.push(t(`staff.marks.${flag}`));
  return parts.join(", ");
}

function describeRhythm(beat: Beat, t: TFunction): string {
  const duration = t(`staff.durations.${beat.duration}`);
  const parts = [t(beat.notes.length > 0 ? "staff.noteValue" : "staff.restValue", { duration })];
  if (beat.dotted) parts.push(t("staff.marks.dotted"));
  if (beat.grace) parts.push(t("staff.marks.grace"));
  if (beat.tuplet) parts.push(t("staff.tuplet", { ...beat.tuplet }));
  if (beat.chordName) parts.push(t("staff.chord", { name: beat.chordName }));
  return parts.join(", ");
}

function describeBeat(beat: Beat | undefined, t: TFunction): string[] {
  if (!beat) return [t("staff.emptySlot")];
  return [describeRhythm(beat, t), ...beat.notes.map((note) => describeNote(note, t))];
}

export function describeCursor(track: Track, cursor: StaffCursor, t: TFunction): string {
  const measure = track.measures.at(cursor.measureIndex);
  if (!measure) return "";
  const isDrumTrack = track.instrument === "drums";
  const location = [
    t("staff.location", { measure: cursor.measureIndex + 1, beat: cursor.beatIndex + 1 }),
  ];
  if (!isDrumTrack) location.push(t("staff.string", { string: cursor.string }));
  if (cursor.voiceIndex === 1) location.push(t("staff.secondVoice"));

  const beat = getVoices(measure).at(cursor.voiceIndex)?.[cursor.beatIndex];
  const sentences = [location.join(", "), ...describeBeat(beat, t)];
  if (isMeasureOverfull(measure)) {
    sentences.push(t("staff.overfull", { measure: cursor.measureIndex + 1 }));
  }
  return sentences.join(". ");
}

export function describeSystem({ measures }: System, t: TFunction): string {
  const first = measures[0].plan.measureIndex + 1;
  const count = measures.length;
  const warnings = measures
    .filter(({ plan }) => plan.content.isOverfull)
    .map(({ plan }) => t("staff.overfull", { measure: plan.measureIndex + 1 }));
  return [t("staff.system", { count, first, last: first + count - 1 }), ...warnings].join(". ");
}
