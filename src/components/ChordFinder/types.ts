import type { Chord, ChordVoicing } from "@/lib/chords/types";
import type { Instrument } from "@/lib/instrument/geometry";

export interface SelectedVoicingProps {
  chord: Chord;
  instrument: Instrument;
  /** Undefined when the chord has no voicing, or none passes the filters. */
  voicing: ChordVoicing | undefined;
}

export type VoicingArrangement =
  | { kind: "carousel" }
  | { kind: "grid"; width: number; bottomPadding: number };
