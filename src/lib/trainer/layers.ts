import { getVoicingPositions } from "@/lib/chords/voicing";
import type { Instrument } from "@/lib/instrument/geometry";
import { formatNoteName } from "@/lib/instrument/pitch";
import {
  formatTriadName,
  isCagedTuning,
  listCagedShapes,
  TRIAD_INTERVALS,
} from "@/lib/theory/caged";
import { listNamedVoicings } from "@/lib/theory/chords";
import { createAscendingRun, sortByPitch } from "@/lib/theory/fingerings";
import { findArpeggio, findPattern, formatPatternName, type Pattern } from "@/lib/theory/patterns";
import {
  type FretWindow,
  isShapeInWindow,
  listNoteSetPositions,
  listPitchClassPositions,
} from "@/lib/theory/positions";
import { createNoteSet, type NoteSet } from "@/lib/theory/spelling";
import type { Layer, NeckView } from "./neckView";
import {
  createChordStep,
  createNoteSteps,
  type PlaybackStep,
  SCALE_NOTE_SEC,
} from "./playbackSteps";
import { createMarks, type NeckMark, type ShapeOutline } from "./scene";

interface LayerContext {
  instrument: Instrument;
  tonic: string;
  fretWindow: FretWindow;
}

interface LayerContent {
  /** Both are null for a layer of chosen notes, which has no root. */
  title: string | null;
  noteSet: NoteSet | null;
  marks: NeckMark[];
  outlines: ShapeOutline[];
  steps: PlaybackStep[];
  /** How many voicings a chord layer can choose from inside the window. */
  voicingCount?: number;
}

export interface ResolvedLayer extends Layer, LayerContent {}

function resolvePatternLayer(layer: Layer, pattern: Pattern, context: LayerContext): LayerContent {
  const { instrument, tonic, fretWindow } = context;
  const noteSet = createNoteSet(layer.root ?? tonic, pattern.intervals);
  const positions = listNoteSetPositions(instrument, noteSet, fretWindow);
  const run = createAscendingRun(instrument, noteSet, fretWindow);
  return {
    title: formatPatternName(noteSet.root, pattern),
    noteSet,
    marks: createMarks(instrument, noteSet, positions, layer.color),
    outlines: [],
    steps: createNoteSteps(instrument, run, SCALE_NOTE_SEC),
  };
}

function resolveChordLayer(layer: Layer, context: LayerContext): LayerContent {
  const { instrument, tonic, fretWindow } = context;
  const { intervals, chordSuffix } = findArpeggio(layer.chordSuffix);
  const noteSet = createNoteSet(layer.root ?? tonic, intervals);
  const voicings = listNamedVoicings(noteSet.root + chordSuffix, instrument)
    .map((voicing) => getVoicingPositions(voicing))
    .filter((positions) => isShapeInWindow(positions, fretWindow));
  const positions = voicings.at(Math.min(layer.voicingIndex, voicings.length - 1));
  return {
    title: formatNoteName(noteSet.root + chordSuffix),
    noteSet,
    marks: createMarks(instrument, noteSet, positions ?? [], layer.color),
    outlines: positions ? [{ positions, color: layer.color }] : [],
    steps: positions ? [createChordStep(instrument, positions)] : [],
    voicingCount: voicings.length,
  };
}

function resolveCagedLayer(layer: Layer, context: LayerContext): LayerContent {
  const { instrument, tonic, fretWindow } = context;
  const { cagedMode, color } = layer;
  const noteSet = createNoteSet(layer.root ?? tonic, TRIAD_INTERVALS[cagedMode]);
  const title = formatTriadName(noteSet.root, cagedMode);
  if (!isCagedTuning(instrument)) return { title, noteSet, marks: [], outlines: [], steps: [] };

  const shapes = listCagedShapes(instrument, noteSet.root, cagedMode).filter((shape) =>
    isShapeInWindow(shape.positions, fretWindow),
  );
  const chordTones = listNoteSetPositions(instrument, noteSet, fretWindow);
  return {
    title,
    noteSet,
    marks: createMarks(instrument, noteSet, chordTones, color),
    outlines: shapes.map(({ positions, name }) => ({ positions, color, letter: name })),
    steps: shapes.map((shape) => createChordStep(instrument, shape.positions)),
  };
}

function resolveNotesLayer(layer: Layer, { instrument, fretWindow }: LayerContext): LayerContent {
  const positions = listPitchClassPositions(instrument, layer.pitchClasses, fretWindow);
  const run = sortByPitch(instrument, positions).slice(0, layer.pitchClasses.length);
  return {
    title: null,
    noteSet: null,
    marks: positions.map((position) => ({ ...position, color: layer.color, shape: "note" })),
    outlines: [],
    steps: createNoteSteps(instrument, run, SCALE_NOTE_SEC),
  };
}

function resolveLayer(layer: Layer, context: LayerContext): LayerContent {
  switch (layer.kind) {
    case "scale":
      return resolvePatternLayer(layer, findPattern(layer.scaleId), context);
    case "arpeggio":
      return resolvePatternLayer(layer, findArpeggio(layer.chordSuffix), context);
    case "chord":
      return resolveChordLayer(layer, context);
    case "caged":
      return resolveCagedLayer(layer, context);
    case "notes":
      return resolveNotesLayer(layer, context);
  }
}

export function resolveLayers(view: NeckView, instrument: Instrument): ResolvedLayer[] {
  const context = { instrument, tonic: view.tonic, fretWindow: view.fretWindow };
  return view.layers.map((layer) => ({ ...layer, ...resolveLayer(layer, context) }));
}
