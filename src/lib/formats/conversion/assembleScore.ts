import { createId } from "@/lib/common/createId";
import { clampToRange } from "@/lib/common/math";
import { getPitchName } from "@/lib/instrument/pitch";
import {
  formatTuningNotes,
  isBassInstrument,
  STANDARD_TUNING,
  type Tuning,
} from "@/lib/instrument/tuning";
import {
  type Bar,
  C_MAJOR,
  MAX_TEMPO,
  type Measure,
  MIN_TEMPO,
  type Track,
  type TrackInstrument,
} from "@/lib/score/types";
import type { ImportContext, ImportReport, ImportResult } from "../types";
import { findGuitarSound, isBassProgram } from "./generalMidi";
import { hasOpenPitches, resolveTuning } from "./resolveTuning";

export const DEFAULT_TEMPO = 120;
const REPLACEMENT_CHARACTER = "\uFFFD";

export interface TrackDraft {
  name: string;
  measures: Measure[];
  /** String 1 first; null for drums. */
  openPitches: readonly number[] | null;
  /** True when the file gives the strings, as tab does, and the reader did not choose them. */
  hasStatedTuning?: boolean;
  capo?: number;
  program?: number;
  volume?: number;
}

interface ScoreDraft {
  title: string;
  /** Any bar, the first included, may state a tempo or key, whether or not it is a change. */
  bars: Bar[];
  tracks: TrackDraft[];
  report: ImportReport;
}

export function createImportReport(): ImportReport {
  return {
    movedNoteCount: 0,
    omittedNoteCount: 0,
    notationOnlyNoteCount: 0,
    omittedJumpCount: 0,
    omittedLyricCount: 0,
    omittedMarkingCount: 0,
    garbledNameCount: 0,
  };
}

function normaliseTempo(tempo: number): number {
  return clampToRange(Math.round(tempo), MIN_TEMPO, MAX_TEMPO);
}

function normaliseName(name: string): string {
  return name.replace(/[\s\p{Cc}]+/gu, " ").trim();
}

/** Keeps a bar's tempo and key only where they differ from those in force. */
function removeRestatements(bars: readonly Bar[], initialTempo: number): Bar[] {
  let currentTempo = initialTempo;
  let currentKey = C_MAJOR;
  return bars.map(({ tempo = currentTempo, key = currentKey, ...otherFields }) => {
    const bar: Bar = otherFields;
    if (normaliseTempo(tempo) !== currentTempo) bar.tempo = normaliseTempo(tempo);
    if (key.fifths !== currentKey.fifths || key.mode !== currentKey.mode) bar.key = key;
    currentTempo = normaliseTempo(tempo);
    currentKey = key;
    return bar;
  });
}

function getDraftInstrument({ openPitches, program }: TrackDraft): TrackInstrument {
  if (!openPitches) return "drums";
  return isBassProgram(program) || isBassInstrument({ openPitches, capo: 0 }) ? "bass" : "guitar";
}

/** Describes the strings of the first guitar, or else of the first bass, as a tuning. */
function createMainTuning(drafts: readonly TrackDraft[]): Tuning {
  const mainDraft =
    drafts.find((draft) => getDraftInstrument(draft) === "guitar") ??
    drafts.find((draft) => draft.openPitches);
  if (!mainDraft?.openPitches) return STANDARD_TUNING;
  const strings = mainDraft.openPitches.map((pitch) => getPitchName(pitch, "sharps")).reverse();
  const tuning = { id: createId(), name: "", builtIn: false, strings };
  return { ...tuning, name: formatTuningNotes(tuning) };
}

function assembleTrack(
  draft: TrackDraft,
  order: number,
  tuning: Tuning,
  context: ImportContext,
): Track {
  const { measures, openPitches, capo, volume } = draft;
  const instrument = getDraftInstrument(draft);
  const sound = findGuitarSound(draft.program);
  const track: Track = {
    id: createId(),
    name: normaliseName(draft.name) || context.fallbackTrackNames[instrument],
    instrument,
    stringCount: (openPitches ?? tuning.strings).length,
    muted: false,
    order,
    measures,
  };
  if (openPitches && !hasOpenPitches(tuning, openPitches)) track.openPitches = [...openPitches];
  if (capo) track.capo = capo;
  if (sound && instrument === "guitar") track.sound = sound;
  if (volume !== undefined && volume > 0 && volume < 1) track.volume = volume;
  return track;
}

/** Completes what a reader found into a new score. `draft` has at least one bar and one track. */
export function assembleScore(draft: ScoreDraft, context: ImportContext): ImportResult {
  const tabDrafts = draft.tracks.filter((track) => track.hasStatedTuning);
  const mainTuning = createMainTuning([...tabDrafts, ...draft.tracks]);
  const { tuning, isNew } = resolveTuning(mainTuning, context.tunings);
  const title = normaliseName(draft.title) || context.fallbackTitle;
  const tracks = draft.tracks.map((track, order) => assembleTrack(track, order, tuning, context));
  const tempo = normaliseTempo(draft.bars[0].tempo ?? DEFAULT_TEMPO);
  const createdAt = new Date().toISOString();
  const names = [title, ...tracks.map((track) => track.name)];
  const garbledNameCount = names.filter((name) => name.includes(REPLACEMENT_CHARACTER)).length;
  return {
    score: {
      id: createId(),
      title,
      tuningId: tuning.id,
      tempo,
      timeSig: tracks[0].measures[0].timeSig,
      createdAt,
      updatedAt: createdAt,
      tracks,
      bars: removeRestatements(draft.bars, tempo),
    },
    newTuning: isNew ? tuning : null,
    report: { ...draft.report, garbledNameCount },
  };
}
