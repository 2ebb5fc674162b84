import { computeSum } from "@/lib/common/math";
import { findPattern, formatPatternName, type Pattern, SCALES_AND_MODES } from "./patterns";
import { resolveProgression, spellTonic } from "./progressions";
import type { Progression } from "./progressionSchema";
import { createNoteSet, getKeyMode, listPitchClasses, type NoteSet, TONICS } from "./spelling";

export interface RootedScale extends NoteSet {
  patternId: string;
  /** For display, such as "B♭ Dorian". */
  label: string;
}

const DISTINCT_SCALES = SCALES_AND_MODES.filter((scale) => !scale.aliasOf).sort(
  (left, right) => Number(left.isRare ?? false) - Number(right.isRare ?? false),
);

/** The scales that a progression can be in, the likeliest first. */
const KEY_SCALES = [
  "major",
  "natural-minor",
  "mixolydian",
  "dorian",
  "harmonic-minor",
  "lydian",
  "phrygian",
].map(findPattern);

function createRootedScale(root: string, scale: Pattern): RootedScale {
  const label = formatPatternName(root, scale);
  return { root, intervals: scale.intervals, patternId: scale.id, label };
}

function countSharedNotes(noteSet: NoteSet, pitchClasses: readonly number[]): number {
  const ownPitchClasses = listPitchClasses(noteSet);
  return pitchClasses.filter((pitchClass) => ownPitchClasses.includes(pitchClass)).length;
}

function containsNotes(noteSet: NoteSet, pitchClasses: readonly number[]): boolean {
  return countSharedNotes(noteSet, pitchClasses) === pitchClasses.length;
}

/** Returns the first of `scales` with the highest score. */
function findBestScale(
  scales: readonly RootedScale[],
  scoreScale: (scale: RootedScale) => number,
): RootedScale {
  const scores = scales.map(scoreScale);
  return scales[scores.indexOf(Math.max(...scores))];
}

/** Lists the scales on the root of `chord` that contain its tones; for a minor chord, minor ones. */
export function listScalesForChord(chord: NoteSet): RootedScale[] {
  const chordTones = listPitchClasses(chord);
  const isMinorChord = getKeyMode(chord.intervals) === "minor";
  return DISTINCT_SCALES.filter((scale) => !isMinorChord || getKeyMode(scale.intervals) === "minor")
    .map((scale) => createRootedScale(chord.root, scale))
    .filter((scale) => containsNotes(scale, chordTones));
}

/** Lists the scales that contain `pitchClasses`, those rooted on the first of them first. */
export function listScalesForNotes(pitchClasses: readonly number[]): RootedScale[] {
  const matches = DISTINCT_SCALES.flatMap((scale) =>
    TONICS[getKeyMode(scale.intervals)]
      .filter((root) => containsNotes({ root, intervals: scale.intervals }, pitchClasses))
      .map((tonic) => createRootedScale(createNoteSet(tonic, scale.intervals).root, scale)),
  );
  const startsOnFirstNote = (scale: RootedScale): boolean =>
    listPitchClasses(scale)[0] === pitchClasses[0];
  return [
    ...matches.filter(startsOnFirstNote),
    ...matches.filter((scale) => !startsOnFirstNote(scale)),
  ];
}

/** Returns the one scale on `tonic` that covers the most chord tones of `progression`. */
export function findScaleForProgression(progression: Progression, tonic: string): RootedScale {
  const root = spellTonic(tonic, progression.mode);
  if (progression.scaleId) return createRootedScale(root, findPattern(progression.scaleId));

  const chords = resolveProgression(progression, tonic);
  const scales = KEY_SCALES.filter((scale) => getKeyMode(scale.intervals) === progression.mode);
  return findBestScale(
    scales.map((scale) => createRootedScale(root, scale)),
    (scale) =>
      computeSum(
        chords.map((chord) => chord.barCount * countSharedNotes(scale, listPitchClasses(chord))),
      ),
  );
}

/** Returns `keyScale` if it contains `chord`, or else the closest scale on the chord's root. */
export function findScaleForChord(chord: NoteSet, keyScale: RootedScale): RootedScale {
  if (containsNotes(keyScale, listPitchClasses(chord))) return keyScale;
  const candidates = listScalesForChord(chord);
  if (candidates.length === 0) return keyScale;

  const keyPitchClasses = listPitchClasses(keyScale);
  return findBestScale(candidates, (scale) => {
    const sharedCount = countSharedNotes(scale, keyPitchClasses);
    const foreignCount = scale.intervals.length - sharedCount;
    return sharedCount - foreignCount;
  });
}
