import { clampToRange, createRange } from "@/lib/common/math";
import type { MeasureRange } from "@/lib/score/ranges";
import { getVoices } from "@/lib/score/time";
import {
  type Bar,
  C_MAJOR,
  type KeySignature,
  MAX_MEASURE_COUNT,
  MAX_TEMPO,
  type Measure,
  MIN_TEMPO,
  type Score,
} from "@/lib/score/types";
import { EditRejectedError } from "./rejection";
import { clearBrokenTies } from "./ties";
import { mapSharing, mergeFields } from "./voices";

export function getTempoAt(score: Score, measureIndex: number): number {
  const bars = score.bars.slice(1, measureIndex + 1);
  return bars.reduce((tempo, bar) => bar.tempo ?? tempo, score.tempo);
}

export function getKeyAt(score: Score, measureIndex: number): KeySignature {
  return score.bars.slice(0, measureIndex + 1).reduce((key, bar) => bar.key ?? key, C_MAJOR);
}

export function countNotes(measures: readonly Measure[]): number {
  const beats = measures.flatMap((measure) => getVoices(measure).flat());
  return beats.reduce((noteCount, beat) => noteCount + beat.notes.length, 0);
}

export function hasNotes(measures: readonly Measure[]): boolean {
  return measures.some((measure) => countNotes([measure]) > 0);
}

export function hasNotesOrChordNames(measures: readonly Measure[]): boolean {
  const beats = measures.flatMap((measure) => getVoices(measure).flat());
  return beats.some((beat) => beat.notes.length > 0 || beat.chordName !== undefined);
}

/** Returns whether a bar has no signs of its own and no beat in any track. */
export function isBarBlank(score: Score, measureIndex: number): boolean {
  const beats = score.tracks.flatMap((track) => getVoices(track.measures[measureIndex]).flat());
  return beats.length === 0 && Object.keys(score.bars[measureIndex]).length === 0;
}

export function updateBar(score: Score, measureIndex: number, fields: Partial<Bar>): Score {
  const bars = mapSharing(score.bars, (bar, index) =>
    index === measureIndex ? mergeFields(bar, fields) : bar,
  );
  return mergeFields(score, { bars });
}

/** Sets the tempo from a measure on. Setting the tempo already in force removes the change. */
export function setTempo(score: Score, measureIndex: number, requestedTempo: number): Score {
  const tempo = clampToRange(Math.round(requestedTempo), MIN_TEMPO, MAX_TEMPO);
  if (measureIndex === 0) return updateBar(mergeFields(score, { tempo }), 0, { tempo: undefined });
  const isChange = tempo !== getTempoAt(score, measureIndex - 1);
  return updateBar(score, measureIndex, { tempo: isChange ? tempo : undefined });
}

/** Sets the key from a measure on. Setting the key already in force removes the change. */
export function setKey(score: Score, measureIndex: number, key: KeySignature): Score {
  const previousKey = getKeyAt(score, measureIndex - 1);
  const isChange = key.fifths !== previousKey.fifths || key.mode !== previousKey.mode;
  return updateBar(score, measureIndex, { key: isChange ? key : undefined });
}

/** Returns the measures from `firstMeasureIndex` up to the next change of time signature. */
export function findTimeSignatureRange(score: Score, firstMeasureIndex: number): MeasureRange {
  const { measures } = score.tracks[0];
  const { timeSig } = measures[firstMeasureIndex];
  let lastMeasureIndex = firstMeasureIndex;
  while (measures[lastMeasureIndex + 1]?.timeSig === timeSig) lastMeasureIndex++;
  return { firstMeasureIndex, lastMeasureIndex };
}

/** Gives consecutive measures of every track, from `firstMeasureIndex` on, one of `timeSigs` each. */
export function setTimeSignatures(
  score: Score,
  firstMeasureIndex: number,
  timeSigs: readonly string[],
): Score {
  const tracks = mapSharing(score.tracks, (track) =>
    mergeFields(track, {
      measures: mapSharing(track.measures, (measure, index) => {
        const timeSig = timeSigs[index - firstMeasureIndex];
        return timeSig ? mergeFields(measure, { timeSig }) : measure;
      }),
    }),
  );
  return mergeFields(score, { tracks, timeSig: tracks[0].measures[0].timeSig });
}

export function setTimeSignature(score: Score, range: MeasureRange, timeSig: string): Score {
  const timeSigs = createRange(range.firstMeasureIndex, range.lastMeasureIndex).map(() => timeSig);
  return setTimeSignatures(score, range.firstMeasureIndex, timeSigs);
}

function spliceMeasures(
  score: Score,
  startIndex: number,
  { deleteCount, insertCount }: { deleteCount: number; insertCount: number },
): Score {
  const { timeSig } = score.tracks[0].measures[Math.max(0, startIndex - 1)];
  function spliceItems<Item>(items: readonly Item[], createItem: () => Item): Item[] {
    const insertedItems = Array.from({ length: insertCount }, createItem);
    return items.slice(0, startIndex).concat(insertedItems, items.slice(startIndex + deleteCount));
  }

  const tracks = score.tracks.map((track) => ({
    ...track,
    measures: spliceItems<Measure>(track.measures, () => ({ index: 0, timeSig, beats: [] })).map(
      (measure, index) => (measure.index === index ? measure : { ...measure, index }),
    ),
  }));
  const bars = spliceItems(score.bars, () => ({}));
  return tracks.reduce<Score>(
    (editedScore, track) => clearBrokenTies(editedScore, track.order, [startIndex + insertCount]),
    { ...score, tracks, bars, timeSig: tracks[0].measures[0].timeSig },
  );
}

/** Inserts empty measures into every track, before `measureIndex`. */
export function insertMeasures(score: Score, measureIndex: number, insertCount: number): Score {
  if (score.bars.length + insertCount > MAX_MEASURE_COUNT) {
    throw new EditRejectedError("tooManyMeasures", { limit: MAX_MEASURE_COUNT });
  }
  const editedScore = spliceMeasures(score, measureIndex, { deleteCount: 0, insertCount });
  if (measureIndex > 0) return editedScore;
  const key = getKeyAt(score, 0);
  return setKey(setKey(editedScore, 0, key), insertCount, key);
}

/** Appends empty measures until the score has `measureCount`. */
export function extendScore(score: Score, measureCount: number): Score {
  const missingCount = measureCount - score.bars.length;
  return missingCount > 0 ? insertMeasures(score, score.bars.length, missingCount) : score;
}

/** Deletes measures from every track. Later music keeps its tempo and key; one measure remains. */
export function deleteMeasures(score: Score, range: MeasureRange): Score {
  const { firstMeasureIndex, lastMeasureIndex } = range;
  const deleteCount = lastMeasureIndex - firstMeasureIndex + 1;
  const insertCount = deleteCount === score.bars.length ? 1 : 0;
  const editedScore = spliceMeasures(score, firstMeasureIndex, { deleteCount, insertCount });
  if (firstMeasureIndex >= editedScore.bars.length) return editedScore;
  const tempo = getTempoAt(score, lastMeasureIndex + 1);
  const key = getKeyAt(score, lastMeasureIndex + 1);
  return setKey(setTempo(editedScore, firstMeasureIndex, tempo), firstMeasureIndex, key);
}
