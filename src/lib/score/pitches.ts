import { getPitchAt, type Instrument } from "@/lib/instrument/geometry";
import { findTuning, getOpenPitches, type Tuning } from "@/lib/instrument/tuning";
import type { Note, Score, Track } from "./types";

export const WHOLE_STEP_SEMITONES = 2;

export function followsScoreTuning(track: Track): boolean {
  return track.instrument !== "drums" && !track.openPitches;
}

/** Returns the open pitches and capo of `track`. `tunings` includes the custom ones. */
export function getTrackInstrument(
  score: Pick<Score, "tuningId">,
  track: Pick<Track, "openPitches" | "capo">,
  tunings: readonly Tuning[],
): Instrument {
  return {
    openPitches: track.openPitches ?? getOpenPitches(findTuning(tunings, score.tuningId)),
    capo: track.capo ?? 0,
  };
}

/** Returns the drum number of `note`, or its fretted pitch before any bend or harmonic. */
export function getNotePitch(note: Note, instrument: Instrument): number {
  return note.drumPitch ?? getPitchAt(instrument, note);
}

/** Returns how far `note` is bent, or 0. */
export function getBendSemitones(note: Note): number {
  return note.bendSemitones ?? (note.technique === "bend" ? WHOLE_STEP_SEMITONES : 0);
}
