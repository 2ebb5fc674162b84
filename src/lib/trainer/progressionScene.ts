import { getVoicingPositions } from "@/lib/chords/voicing";
import type { Instrument } from "@/lib/instrument/geometry";
import { isBassInstrument } from "@/lib/instrument/tuning";
import { listNamedVoicings } from "@/lib/theory/chords";
import { createAscendingRun } from "@/lib/theory/fingerings";
import { FIRST_OCTAVE, getCenterFret, getFretSpan } from "@/lib/theory/positions";
import { type ResolvedChord, resolveProgression } from "@/lib/theory/progressions";
import type { Progression } from "@/lib/theory/progressionSchema";
import { createChordStep, type PlaybackStep } from "./playbackSteps";
import { createMarks, type NeckScene } from "./scene";

interface VoicedChord extends ResolvedChord, PlaybackStep {}

/** Keeps neighbouring arpeggios close enough to be seen together. */
const ARPEGGIO_WINDOW = { firstFret: 0, lastFret: 7 };

/** Gives `chord` its usual shape, or its arpeggio on a bass or in a tuning with no voicing for it. */
export function voiceChord(chord: ResolvedChord, instrument: Instrument): VoicedChord {
  const voicing = isBassInstrument(instrument)
    ? undefined
    : listNamedVoicings(chord.name, instrument).at(0);
  const positions = voicing
    ? getVoicingPositions(voicing)
    : createAscendingRun(instrument, chord, ARPEGGIO_WINDOW).slice(0, chord.intervals.length + 1);
  return { ...chord, ...createChordStep(instrument, positions) };
}

export function voiceProgression(
  progression: Progression,
  tonic: string,
  instrument: Instrument,
): VoicedChord[] {
  return resolveProgression(progression, tonic).map((chord) => voiceChord(chord, instrument));
}

/** Shows the chord at `index`, with the one after it (or the first, at the end) ghosted. */
export function createProgressionScene(
  chords: readonly VoicedChord[],
  index: number,
  instrument: Instrument,
): NeckScene {
  const chord = chords[index];
  const nextChord = chords[(index + 1) % chords.length];
  const { lastFret } = getFretSpan(chords.flatMap(({ positions }) => positions));
  return {
    key: chord,
    fretWindow: { firstFret: 0, lastFret: Math.max(lastFret, FIRST_OCTAVE.lastFret) },
    focusFret: getCenterFret(getFretSpan(chord.positions)),
    hidesUnmarkedLabels: true,
    marks: [
      ...createMarks(instrument, nextChord, nextChord.positions, "turquoise", "ghost"),
      ...createMarks(instrument, chord, chord.positions, "pink"),
    ],
  };
}
