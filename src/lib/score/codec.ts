// The serialised form of a score, for storage and for shared packages. Music repeats, so each
// distinct beat is written once and voices list indices into that table.
import { freeze } from "immer";
import { z } from "zod";
import {
  assertScoreInvariants,
  beatSchema,
  scoreHeaderSchema,
  timeSignatureSchema,
  trackHeaderSchema,
} from "./schema";
import { getVoices } from "./time";
import type { Beat, Measure, Score } from "./types";

const SCORE_FORMAT_VERSION = 1;

const encodedMeasureSchema = z.array(z.array(z.number())).min(1).max(2);

const encodedScoreSchema = scoreHeaderSchema.extend({
  version: z.literal(SCORE_FORMAT_VERSION),
  timeSigs: z.array(timeSignatureSchema),
  beatTable: z.array(beatSchema),
  tracks: z.array(trackHeaderSchema.extend({ measures: z.array(encodedMeasureSchema) })).min(1),
});

function omitFalseFlags<Fields extends object>(fields: Fields): Partial<Fields> {
  const keptFields: Partial<Fields> = {};
  for (const key in fields) {
    if (fields[key] !== false) keptFields[key] = fields[key];
  }
  return keptFields;
}

function createTableEntry(beatJson: string): object {
  const beat: Beat = JSON.parse(beatJson);
  return omitFalseFlags({ ...beat, notes: beat.notes.map(omitFalseFlags) });
}

const beatJsonsByVoice = new WeakMap<readonly Beat[], string[]>();

/** Caches frozen voices, so that an autosave serialises only edited ones. */
function serializeBeats(beats: readonly Beat[]): string[] {
  const beatJsons = beatJsonsByVoice.get(beats) ?? beats.map((beat) => JSON.stringify(beat));
  if (Object.isFrozen(beats)) beatJsonsByVoice.set(beats, beatJsons);
  return beatJsons;
}

export function encodeScore(score: Score): string {
  const tableIndexByBeatJson = new Map<string, number>();

  function getTableIndex(beatJson: string): number {
    const tableIndex = tableIndexByBeatJson.get(beatJson) ?? tableIndexByBeatJson.size;
    tableIndexByBeatJson.set(beatJson, tableIndex);
    return tableIndex;
  }

  const tracks = score.tracks.map((track) => ({
    ...track,
    measures: track.measures.map((measure) =>
      getVoices(measure).map((beats) => serializeBeats(beats).map(getTableIndex)),
    ),
  }));

  return JSON.stringify({
    version: SCORE_FORMAT_VERSION,
    ...score,
    tracks,
    timeSigs: score.tracks[0].measures.map((measure) => measure.timeSig),
    beatTable: [...tableIndexByBeatJson.keys()].map(createTableEntry),
  });
}

function copyBeat(beat: Beat): Beat {
  return freeze({ ...beat, notes: freeze(beat.notes.map((note) => freeze({ ...note }))) });
}

/** The voice is frozen and cached, so that the first autosave is as fast as the later ones. */
function decodeVoice(
  tableIndices: readonly number[],
  beatTable: readonly Beat[],
  beatJsonTable: readonly string[],
): Beat[] {
  const beats = tableIndices.map((tableIndex) => {
    const beat = beatTable[tableIndex];
    if (!beat) throw new Error(`Invalid score: beatTable has no index ${tableIndex}`);
    return copyBeat(beat);
  });
  const beatJsons = tableIndices.map((tableIndex) => beatJsonTable[tableIndex]);
  beatJsonsByVoice.set(beats, beatJsons);
  return freeze(beats);
}

/** Throws when `json` is not a whole, valid score. */
export function decodeScore(json: string): Score {
  const {
    version: _version,
    timeSigs,
    beatTable,
    ...fields
  } = encodedScoreSchema.parse(JSON.parse(json));
  if (timeSigs.length !== fields.bars.length) {
    throw new Error(`Invalid score: ${timeSigs.length} timeSigs for ${fields.bars.length} bars`);
  }

  const beatJsonTable = serializeBeats(beatTable);
  const tracks = fields.tracks.map((track) => ({
    ...track,
    measures: track.measures.map(([firstVoice, secondVoice], index): Measure => ({
      index,
      timeSig: timeSigs[index],
      beats: decodeVoice(firstVoice, beatTable, beatJsonTable),
      ...(secondVoice && { secondVoice: decodeVoice(secondVoice, beatTable, beatJsonTable) }),
    })),
  }));
  const score = { ...fields, tracks };
  assertScoreInvariants(score);
  return score;
}
