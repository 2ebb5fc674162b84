import type { Instrument } from "@/lib/instrument/geometry";
import {
  FIRST_OCTAVE,
  getCenterFret,
  getPitchClassAt,
  listNoteSetPositions,
} from "@/lib/theory/positions";
import { listPitchClasses } from "@/lib/theory/spelling";
import { createMarks, type NeckScene } from "@/lib/trainer/scene";
import type { BackingChord } from "./types";

/** Shows the scale that fits `chord`, with the chord's tones set apart. */
export function createSoloScene(chord: BackingChord, instrument: Instrument): NeckScene {
  const chordPitchClasses = listPitchClasses(chord);
  const chordPositions = listNoteSetPositions(instrument, chord, FIRST_OCTAVE);
  const otherPositions = listNoteSetPositions(instrument, chord.scale, FIRST_OCTAVE).filter(
    (position) => !chordPitchClasses.includes(getPitchClassAt(instrument, position)),
  );
  return {
    key: chord.scale,
    fretWindow: FIRST_OCTAVE,
    focusFret: getCenterFret(FIRST_OCTAVE),
    hidesUnmarkedLabels: true,
    marks: [
      ...createMarks(instrument, chord.scale, otherPositions, "turquoise", "ghost"),
      ...createMarks(instrument, chord, chordPositions, "pink"),
    ],
  };
}
