import { getChordName } from "./chordName";
import type { Chord, ChordVoicing, Fingering } from "./types";
import { formatFrets, getBaseFret } from "./voicing";

export function createVoicing(chord: Chord, { frets, fingers }: Fingering): ChordVoicing {
  return {
    ...chord,
    id: `${getChordName(chord)} ${formatFrets(frets)}`,
    frets,
    fingers,
    baseFret: getBaseFret(frets),
  };
}
