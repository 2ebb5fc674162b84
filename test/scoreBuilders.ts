import { STANDARD_TUNING } from "@/lib/instrument/tuning";
import { createScore } from "@/lib/score/create";

/** Builds a beat from `[string, fret]` pairs; none makes a rest. */
export function buildBeat(duration, positions = [], fields = {}) {
  const notes = positions.map(([string, fret, marks]) => ({
    string,
    fret,
    tieFromPrev: false,
    ...marks,
  }));
  return { duration, dotted: false, notes, ...fields };
}

/** Builds a one-track guitar score in standard tuning from each measure's beats. */
export function buildScore(beatsByMeasure = [[buildBeat(4, [[6, 3]])]], fields = {}) {
  const score = createScore({
    title: "Riff",
    trackName: "Guitar",
    tuning: STANDARD_TUNING,
    measureCount: beatsByMeasure.length,
    timeSig: fields.timeSig,
  });
  for (const [index, beats] of beatsByMeasure.entries())
    score.tracks[0].measures[index].beats = beats;
  return { ...score, ...fields };
}
