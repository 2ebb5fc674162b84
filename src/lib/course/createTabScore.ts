import { STANDARD_TUNING } from "@/lib/instrument/tuning";
import { createScore } from "@/lib/score/create";
import { getVoiceTicks, TICKS_PER_QUARTER } from "@/lib/score/time";
import { type Beat, type Score, TRIPLET } from "@/lib/score/types";
import { parseMeasure } from "./notation";
import type { TabDefinition } from "./types";

function applyShuffle(beats: readonly Beat[]): Beat[] {
  return beats.map((beat, index) => {
    if (beat.duration !== 8) return beat;
    const isOnBeat = getVoiceTicks(beats.slice(0, index)) % TICKS_PER_QUARTER === 0;
    return { ...beat, duration: isOnBeat ? 4 : 8, tuplet: TRIPLET };
  });
}

export function createTabScore(definition: TabDefinition, title: string): Score {
  const { tempo, timeSig, measures, shuffle } = definition;
  const score = createScore({
    title,
    trackName: title,
    tuning: STANDARD_TUNING,
    tempo,
    timeSig,
    measureCount: measures.length,
  });
  for (const measure of score.tracks[0].measures) {
    const beats = parseMeasure(measures[measure.index]);
    measure.beats = shuffle ? applyShuffle(beats) : beats;
  }
  return score;
}
