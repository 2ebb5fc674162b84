import { type NeckPosition, type Instrument, isSamePosition } from "@/lib/instrument/geometry";
import {
  isCagedTuning,
  listCagedShapes,
  listSharedPositions,
  TRIAD_INTERVALS,
} from "@/lib/theory/caged";
import {
  createAscendingRun,
  createBoxAt,
  createIntervalPair,
  listBoxes,
  listThreeNoteFingerings,
  sortByPitch,
} from "@/lib/theory/fingerings";
import { findPattern, INTERVALS } from "@/lib/theory/patterns";
import {
  excludePositions,
  type FretWindow,
  getCenterFret,
  getFretSpan,
  isShapeInWindow,
  listNoteSetPositions,
  WHOLE_NECK,
} from "@/lib/theory/positions";
import {
  createNoteSet,
  DIATONIC_NOTE_COUNT,
  KEY_INTERVALS,
  type NoteSet,
} from "@/lib/theory/spelling";
import { resolveLayers } from "./layers";
import {
  DEFAULT_NECK_VIEW,
  getViewKey,
  type NeckView,
  SCALE_LAYOUTS,
  type ScaleLayout,
  type TrainerMode,
} from "./neckView";
import {
  createChordStep,
  createNoteSteps,
  type PlaybackStep,
  SCALE_NOTE_SEC,
  SLOW_NOTE_SEC,
} from "./playbackSteps";
import { createMarks, type NeckScene } from "./scene";

/** The boxes or CAGED shapes that a scene shows one of. */
export interface ShapeSeries {
  kind: "boxes" | "threePerString" | "caged";
  /** The field of NeckView that holds `index`. */
  indexField: "fingeringIndex" | "cagedIndex";
  index: number;
  /** The current shape's number or CAGED letter. */
  name: string;
  fretSpans: FretWindow[];
}

export interface ModeScene extends NeckScene {
  /** What the Play button plays. */
  steps: PlaybackStep[];
  series?: ShapeSeries;
  /** Sounded before each tapped note. */
  reference?: NeckPosition;
}

/** Three notes per string needs a seven-note scale. */
export function listScaleLayouts(patternId: string): ScaleLayout[] {
  const isDiatonic = findPattern(patternId).intervals.length === DIATONIC_NOTE_COUNT;
  return SCALE_LAYOUTS.filter((layout) => isDiatonic || layout !== "threePerString");
}

export function getScaleLayout({ patternId, scaleLayout }: NeckView): ScaleLayout {
  return listScaleLayouts(patternId).includes(scaleLayout) ? scaleLayout : "boxes";
}

export function findNearestShapeIndex({ fretSpans }: ShapeSeries, fretWindow: FretWindow): number {
  const distances = fretSpans.map((span) => Math.abs(span.firstFret - fretWindow.firstFret));
  return distances.indexOf(Math.min(...distances));
}

function createWindowScene(
  instrument: Instrument,
  key: NoteSet,
  fretWindow: FretWindow,
): ModeScene {
  const positions = listNoteSetPositions(instrument, key, fretWindow);
  const run = createAscendingRun(instrument, key, fretWindow);
  return {
    key,
    fretWindow,
    marks: createMarks(instrument, key, positions, "pink"),
    steps: createNoteSteps(instrument, run, SCALE_NOTE_SEC),
  };
}

function createNotesScene(view: NeckView, instrument: Instrument): ModeScene {
  const layers = resolveLayers(view, instrument).filter((layer) => layer.isVisible);
  const keyLayer = layers.find((layer) => layer.noteSet && layer.root === null);
  return {
    key: keyLayer?.noteSet ?? createNoteSet(view.tonic, KEY_INTERVALS.major),
    fretWindow: view.fretWindow,
    marks: layers.flatMap((layer) => layer.marks),
    outlines: layers.flatMap((layer) => layer.outlines),
    steps: layers.flatMap((layer) => layer.steps),
  };
}

function createIntervalsScene(view: NeckView, instrument: Instrument): ModeScene {
  const key = createNoteSet(view.tonic, findPattern(view.intervalId).intervals);
  const scene = createWindowScene(instrument, key, view.fretWindow);
  const pair = createIntervalPair(instrument, key, view.fretWindow);
  return {
    ...scene,
    marks: scene.marks.map((mark) =>
      mark.shape === "root" ? mark : { ...mark, color: "turquoise" },
    ),
    steps: createNoteSteps(instrument, pair, SLOW_NOTE_SEC),
  };
}

function createScalesScene(view: NeckView, instrument: Instrument): ModeScene {
  const key = createNoteSet(view.tonic, findPattern(view.patternId).intervals);
  const layout = getScaleLayout(view);
  if (layout === "neck") return createWindowScene(instrument, key, view.fretWindow);

  const listFingerings = layout === "boxes" ? listBoxes : listThreeNoteFingerings;
  const fingerings = listFingerings(instrument, key);
  const index = Math.min(view.fingeringIndex, fingerings.length - 1);
  const fretSpans = fingerings.map(getFretSpan);
  const otherPositions = excludePositions(
    listNoteSetPositions(instrument, key, WHOLE_NECK),
    fingerings[index],
  );
  return {
    key,
    fretWindow: WHOLE_NECK,
    focusFret: getCenterFret(fretSpans[index]),
    hidesUnmarkedLabels: true,
    marks: [
      ...createMarks(instrument, key, otherPositions, "pink", "ghost"),
      ...createMarks(instrument, key, fingerings[index], "pink"),
    ],
    steps: createNoteSteps(instrument, fingerings[index], SCALE_NOTE_SEC),
    series: { kind: layout, indexField: "fingeringIndex", index, name: `${index + 1}`, fretSpans },
  };
}

function createCagedScene(view: NeckView, instrument: Instrument): ModeScene {
  const key = getViewKey(view);
  const triad = { root: key.root, intervals: TRIAD_INTERVALS[view.keyMode] };
  if (!isCagedTuning(instrument)) return createWindowScene(instrument, triad, view.fretWindow);

  const shapes = listCagedShapes(instrument, key.root, view.keyMode).filter((shape) =>
    isShapeInWindow(shape.positions, WHOLE_NECK),
  );
  // The last shape on the neck only ever appears as the next one.
  const fretSpans = shapes.slice(0, -1).map((shape) => getFretSpan(shape.positions));
  const index = Math.min(view.cagedIndex, fretSpans.length - 1);
  const [shape, nextShape] = shapes.slice(index);
  const scale = view.showsCagedScale ? createBoxAt(instrument, key, shape.scaleAnchorFret) : [];
  const sharedPositions = listSharedPositions(shape, nextShape);
  const nextPositions = excludePositions(nextShape.positions, sharedPositions);
  return {
    key,
    fretWindow: WHOLE_NECK,
    focusFret: getCenterFret(getFretSpan([...shape.positions, ...nextShape.positions])),
    hidesUnmarkedLabels: true,
    marks: [
      ...createMarks(instrument, triad, nextPositions, "turquoise", "ring"),
      ...createMarks(instrument, key, excludePositions(scale, shape.positions), "pink", "ghost"),
      ...createMarks(instrument, triad, sharedPositions, "turquoise"),
      ...createMarks(instrument, triad, shape.positions, "pink"),
    ],
    outlines: [
      { positions: nextShape.positions, color: "turquoise", letter: nextShape.name },
      { positions: shape.positions, color: "pink", letter: shape.name },
    ],
    steps: [
      createChordStep(instrument, shape.positions),
      ...createNoteSteps(instrument, scale, SCALE_NOTE_SEC),
    ],
    series: { kind: "caged", indexField: "cagedIndex", index, name: shape.name, fretSpans },
  };
}

function createEarScene(view: NeckView, instrument: Instrument): ModeScene {
  const key = getViewKey(view);
  const scene = createWindowScene(instrument, key, view.fretWindow);
  // String 1 first, so that the lowest root is taken at its lowest fret.
  const roots = scene.marks.filter((mark) => mark.shape === "root").reverse();
  // A custom tuning may have no root in the window.
  const reference = sortByPitch(instrument, roots).at(0) ?? scene.marks[0];
  return {
    ...scene,
    reference,
    focusFret: reference.fret,
    marks: scene.marks.map((mark) =>
      isSamePosition(mark, reference) ? mark : { ...mark, shape: "ghost" },
    ),
  };
}

const SCENE_FACTORIES: Record<TrainerMode, (view: NeckView, instrument: Instrument) => ModeScene> =
  {
    notes: createNotesScene,
    intervals: createIntervalsScene,
    scales: createScalesScene,
    caged: createCagedScene,
    ear: createEarScene,
  };

export function createModeScene(view: NeckView, instrument: Instrument): ModeScene {
  return SCENE_FACTORIES[view.mode](view, instrument);
}

/** Returns the changes that make the neck show a scale, mode, arpeggio or interval. */
export function getPatternViewChanges(root: string, patternId: string): Partial<NeckView> {
  // A chord's root, such as E♯, is not always a usable tonic.
  const tonic = createNoteSet(root, findPattern(patternId).intervals).root;
  return INTERVALS.some((interval) => interval.id === patternId)
    ? { mode: "intervals", tonic, intervalId: patternId }
    : { mode: "scales", tonic, patternId };
}

/** Creates the scene of a pattern over frets 0–12, whatever the Fretboard tab shows. */
export function createPatternScene(
  instrument: Instrument,
  tonic: string,
  patternId: string,
): ModeScene {
  const view = { ...DEFAULT_NECK_VIEW, ...getPatternViewChanges(tonic, patternId) };
  return createModeScene(view, instrument);
}
