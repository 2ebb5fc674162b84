import { z } from "zod";
import { MAX_FRET, MAX_STRING_COUNT, MIN_STRING_COUNT } from "@/lib/instrument/geometry";
import { GUITAR_SOUNDS } from "@/lib/instrument/sounds";
import { getVoices, isTimeSignature } from "./time";
import {
  type Bar,
  type Beat,
  DURATIONS,
  MAX_BEND_SEMITONES,
  MAX_REPEAT_COUNT,
  MAX_TEMPO,
  MAX_TUPLET_TERM,
  MIN_REPEAT_COUNT,
  MIN_TEMPO,
  type Note,
  type Score,
  TECHNIQUES,
  type Track,
  TRACK_INSTRUMENTS,
} from "./types";

const flagSchema = z.boolean().optional();
const pitchSchema = z.int().min(0).max(127);
const tempoSchema = z.int().min(MIN_TEMPO).max(MAX_TEMPO);
const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const timeSignatureSchema = z.string().refine(isTimeSignature);

const noteSchema: z.ZodType<Note> = z.object({
  string: z.int().min(0).max(MAX_STRING_COUNT),
  fret: z.int().min(0).max(MAX_FRET),
  technique: z.enum(TECHNIQUES).optional(),
  tieFromPrev: z.boolean().default(false),
  drumPitch: pitchSchema.optional(),
  bendSemitones: z.number().positive().max(MAX_BEND_SEMITONES).optional(),
  dead: flagSchema,
  palmMute: flagSchema,
  vibrato: flagSchema,
  harmonic: flagSchema,
});

export const beatSchema: z.ZodType<Beat> = z.object({
  duration: z.literal(DURATIONS),
  dotted: z.boolean().default(false),
  notes: z.array(noteSchema),
  chordName: z.string().optional(),
  tuplet: z
    .object({
      actual: z.int().min(2).max(MAX_TUPLET_TERM),
      normal: z.int().min(1).max(MAX_TUPLET_TERM),
    })
    .optional(),
  grace: flagSchema,
});

const barSchema: z.ZodType<Bar> = z.object({
  tempo: tempoSchema.optional(),
  key: z.object({ fifths: z.int().min(-7).max(7), mode: z.enum(["major", "minor"]) }).optional(),
  repeatStart: flagSchema,
  repeatCount: z.int().min(MIN_REPEAT_COUNT).max(MAX_REPEAT_COUNT).optional(),
  endings: z.array(z.int().min(1).max(MAX_REPEAT_COUNT)).optional(),
  pickup: flagSchema,
});

/** A track's fields other than its measures. */
export const trackHeaderSchema = z.object({
  id: idSchema,
  name: z.string(),
  instrument: z.enum(TRACK_INSTRUMENTS),
  stringCount: z.int().min(MIN_STRING_COUNT).max(MAX_STRING_COUNT),
  muted: z.boolean(),
  order: z.int().min(0),
  solo: flagSchema,
  volume: z.number().min(0).max(1).optional(),
  sound: z.enum(GUITAR_SOUNDS).optional(),
  openPitches: z.array(pitchSchema).optional(),
  capo: z.int().min(0).max(MAX_FRET).optional(),
});

/** A score's fields other than its tracks. */
export const scoreHeaderSchema = z.object({
  id: idSchema,
  title: z.string(),
  tuningId: z.string(),
  tempo: tempoSchema,
  timeSig: timeSignatureSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  bars: z.array(barSchema).min(1),
});

const measureSchema = z.object({
  index: z.int().min(0),
  timeSig: timeSignatureSchema,
  beats: z.array(beatSchema),
  secondVoice: z.array(beatSchema).optional(),
});

const scoreSchema: z.ZodType<Score> = scoreHeaderSchema.extend({
  tracks: z.array(trackHeaderSchema.extend({ measures: z.array(measureSchema) })).min(1),
});

function findBeatViolation(beat: Beat, track: Track): string | null {
  const isDrumTrack = track.instrument === "drums";
  let usedStringMask = 0;
  for (const note of beat.notes) {
    if (isDrumTrack !== (note.drumPitch !== undefined)) {
      return `drumPitch ${note.drumPitch} on a ${track.instrument} track`;
    }
    if (isDrumTrack) continue;
    if (note.string < 1 || note.string > track.stringCount) {
      return `string ${note.string} is outside 1–${track.stringCount}`;
    }
    if (usedStringMask & (1 << note.string)) return `string ${note.string} has two notes`;
    usedStringMask |= 1 << note.string;
  }
  return null;
}

function findTrackViolation(score: Score, trackIndex: number): string | null {
  const track = score.tracks[trackIndex];
  if (track.order !== trackIndex) return `order is ${track.order}`;
  if (track.measures.length !== score.bars.length) {
    return `${track.measures.length} measures for ${score.bars.length} bars`;
  }
  if (track.openPitches && track.openPitches.length !== track.stringCount) {
    return `${track.openPitches.length} openPitches for stringCount ${track.stringCount}`;
  }
  for (const [index, measure] of track.measures.entries()) {
    if (measure.index !== index) return `measure ${index} has index ${measure.index}`;
    if (measure.timeSig !== score.tracks[0].measures[index].timeSig) {
      return `measure ${index} has timeSig ${measure.timeSig}, unlike track 0`;
    }
    for (const beat of getVoices(measure).flat()) {
      const violation = findBeatViolation(beat, track);
      if (violation) return `measure ${index}: ${violation}`;
    }
  }
  return null;
}

/** Throws unless the rules that span several fields hold. */
export function assertScoreInvariants(score: Score): void {
  for (const trackIndex of score.tracks.keys()) {
    const violation = findTrackViolation(score, trackIndex);
    if (violation) throw new Error(`Invalid score: track ${trackIndex}: ${violation}`);
  }
}

/** Returns `value` as a score, or throws when a field or an invariant is invalid. */
export function parseScore(value: unknown): Score {
  const score = scoreSchema.parse(value);
  assertScoreInvariants(score);
  return score;
}
