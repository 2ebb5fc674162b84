import { getDrumNotation } from "@/lib/engraving/drumNotation";
import { type spellPitch, spellPitches } from "@/lib/engraving/spelling";
import type { Instrument } from "@/lib/instrument/geometry";
import { getBendSemitones, getNotePitch } from "@/lib/score/pitches";
import { getBeatTicks } from "@/lib/score/time";
import type { Beat, KeySignature, Note } from "@/lib/score/types";
import { NOTE_TYPE_BY_DURATION } from "../vocabulary";
import { getInstrumentId, writeElement } from "./markup";

export interface BeatContext {
  trackIndex: number;
  voiceNumber: number;
  instrument: Instrument;
  key: KeySignature;
  /** The notes of the voice's next beat, on which this beat's ties, slurs and slides end. */
  nextNotes: readonly Note[];
  startsTuplet: boolean;
  endsTuplet: boolean;
}

type SpelledPitch = ReturnType<typeof spellPitch>;

/** A note with its spelling in its chord, and what it leads to in the next beat. */
interface LinkedNote {
  note: Note;
  spelling: SpelledPitch;
  nextOnString: Note | undefined;
  isTiedToNext: boolean;
}

/** `prefix` is "tuning-" for a string's pitch. */
export function writePitchFields(
  { step, alter, octave }: SpelledPitch,
  prefix: string = "",
): string {
  return (
    writeElement(`${prefix}step`, step) +
    writeElement(`${prefix}alter`, alter || undefined) +
    writeElement(`${prefix}octave`, octave)
  );
}

function writeSound({ note, spelling }: LinkedNote): string {
  if (note.drumPitch === undefined) return writeElement("pitch", writePitchFields(spelling));
  const { step, octave } = getDrumNotation(note.drumPitch);
  const position = writeElement("display-step", step) + writeElement("display-octave", octave);
  return writeElement("unpitched", position);
}

function writeNotehead(note: Note | undefined): string {
  if (note?.drumPitch === undefined) return note?.dead ? "<notehead>x</notehead>" : "";
  return writeElement("notehead", getDrumNotation(note.drumPitch).notehead);
}

function writeTies(name: "tie" | "tied", linked: LinkedNote | undefined): string {
  const stop = linked?.note.tieFromPrev ? `<${name} type="stop"/>` : "";
  return linked?.isTiedToNext ? `${stop}<${name} type="start"/>` : stop;
}

/** Writes one end of the hammer-on or pull-off that arrives at `target`. */
function writeLegato(target: Note | undefined, type: "start" | "stop"): string {
  if (target?.technique !== "hammer" && target?.technique !== "pull") return "";
  const [name, label] = target.technique === "hammer" ? ["hammer-on", "H"] : ["pull-off", "P"];
  const text = type === "start" ? label : "";
  return `<${name} number="${target.string}" type="${type}">${text}</${name}>`;
}

/** Writes one end of the slide that arrives at `target`. */
function writeSlide(target: Note | undefined, type: "start" | "stop"): string {
  return target?.technique === "slide" ? `<slide number="${target.string}" type="${type}"/>` : "";
}

function writeFrettedNotations({ note, nextOnString }: LinkedNote): string {
  const bend = writeElement(
    "bend",
    writeElement("bend-alter", getBendSemitones(note) || undefined),
  );
  const technical =
    `<string>${note.string}</string><fret>${note.fret}</fret>` +
    writeLegato(note, "stop") +
    writeLegato(nextOnString, "start") +
    bend +
    (note.harmonic ? "<harmonic><natural/></harmonic>" : "");
  const vibrato = '<ornaments><wavy-line type="start"/><wavy-line type="stop"/></ornaments>';
  return (
    writeSlide(note, "stop") +
    writeSlide(nextOnString, "start") +
    (note.vibrato ? vibrato : "") +
    writeElement("technical", technical)
  );
}

function writeValue({ duration, dotted, tuplet }: Beat): string {
  const ratio =
    tuplet &&
    writeElement("actual-notes", tuplet.actual) + writeElement("normal-notes", tuplet.normal);
  return (
    writeElement("type", NOTE_TYPE_BY_DURATION[duration]) +
    (dotted ? "<dot/>" : "") +
    writeElement("time-modification", ratio)
  );
}

function writeTupletBracket({ startsTuplet, endsTuplet }: BeatContext): string {
  return (
    (startsTuplet ? '<tuplet type="start"/>' : "") + (endsTuplet ? '<tuplet type="stop"/>' : "")
  );
}

/** Writes one note of `beat`, or its rest if `linked` is undefined. The schema fixes the order. */
function writeNote(beat: Beat, linked: LinkedNote | undefined, context: BeatContext): string {
  const note = linked?.note;
  const isFirst = note === beat.notes[0];
  const isDrum = note?.drumPitch !== undefined;
  const notations =
    writeTies("tied", linked) +
    (isFirst ? writeTupletBracket(context) : "") +
    (linked && !isDrum ? writeFrettedNotations(linked) : "");
  return writeElement(
    "note",
    (beat.grace ? '<grace slash="yes"/>' : "") +
      (isFirst ? "" : "<chord/>") +
      (linked ? writeSound(linked) : "<rest/>") +
      (beat.grace ? "" : writeElement("duration", getBeatTicks(beat))) +
      writeTies("tie", linked) +
      (isDrum ? `<instrument id="${getInstrumentId(context.trackIndex, note.drumPitch)}"/>` : "") +
      writeElement("voice", context.voiceNumber) +
      writeValue(beat) +
      writeNotehead(note) +
      writeElement("notations", notations) +
      (note?.palmMute ? "<play><mute>palm</mute></play>" : ""),
  );
}

/** Returns one line for each note of `beat`. */
export function writeBeat(beat: Beat, context: BeatContext): string[] {
  if (beat.notes.length === 0) return [writeNote(beat, undefined, context)];
  const { nextNotes, instrument, key } = context;
  const pitches = beat.notes.map((note) => getNotePitch(note, instrument));
  const spellings = spellPitches(pitches, key);
  return beat.notes.map((note, index) => {
    const nextOnString = nextNotes.find(({ string }) => string === note.string);
    const isTiedToNext = nextNotes.some(
      (next) =>
        next.tieFromPrev &&
        next.string === note.string &&
        getNotePitch(next, instrument) === pitches[index],
    );
    return writeNote(
      beat,
      { note, spelling: spellings[index], nextOnString, isTiedToNext },
      context,
    );
  });
}
