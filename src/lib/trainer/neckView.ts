// What the Fretboard tab remembers. The store imports this at start-up, so it loads no bundled data.
import { z } from "zod";
import { MAX_FRET, MAX_STRING_COUNT } from "@/lib/instrument/geometry";
import { FIRST_OCTAVE, type FretWindow, SECOND_OCTAVE, WHOLE_NECK } from "@/lib/theory/positions";
import {
  createNoteSet,
  isTonicName,
  KEY_INTERVALS,
  KEY_MODES,
  type NoteSet,
} from "@/lib/theory/spelling";

export const TRAINER_MODES = ["notes", "intervals", "scales", "caged", "ear"] as const;
export type TrainerMode = (typeof TRAINER_MODES)[number];

export const LABEL_STYLES = ["names", "degrees"] as const;
export type LabelStyle = (typeof LABEL_STYLES)[number];

export const SCALE_LAYOUTS = ["neck", "boxes", "threePerString"] as const;
export type ScaleLayout = (typeof SCALE_LAYOUTS)[number];

export const LAYER_KINDS = ["scale", "arpeggio", "chord", "caged", "notes"] as const;
export const MAX_LAYER_COUNT = 3;

/** The keys of the theme's LAYER_COLORS, in the order that new layers take them. */
export const COLOR_NAMES = [
  "pink",
  "turquoise",
  "gold",
  "red",
  "orange",
  "lime",
  "green",
  "sky",
  "blue",
  "violet",
] as const;
export type ColorName = (typeof COLOR_NAMES)[number];

export const FRET_WINDOWS: readonly FretWindow[] = [
  { firstFret: 0, lastFret: 4 },
  { firstFret: 2, lastFret: 6 },
  { firstFret: 4, lastFret: 8 },
  { firstFret: 5, lastFret: 9 },
  { firstFret: 7, lastFret: 11 },
  { firstFret: 8, lastFret: 12 },
  FIRST_OCTAVE,
  SECOND_OCTAVE,
  WHOLE_NECK,
];

/** Five frets hold a note of every scale and arpeggio on each string, so every drill has a prompt. */
const MIN_WINDOW_FRET_COUNT = 5;

const tonicSchema = z.string().refine(isTonicName);
const fretSchema = z.int().min(0).max(MAX_FRET);

/** A layer keeps the choices of every kind, so that switching its kind loses none. */
const layerSchema = z.object({
  id: z.string().min(1),
  kind: z.enum(LAYER_KINDS),
  color: z.enum(COLOR_NAMES),
  isVisible: z.boolean(),
  /** Null follows the key. */
  root: tonicSchema.nullable(),
  scaleId: z.string(),
  /** The quality of an arpeggio or chord layer. */
  chordSuffix: z.string(),
  voicingIndex: z.int().min(0),
  cagedMode: z.enum(KEY_MODES),
  pitchClasses: z.array(z.int().min(0).max(11)),
});

export const neckViewSchema = z.object({
  mode: z.enum(TRAINER_MODES),
  tonic: tonicSchema,
  keyMode: z.enum(KEY_MODES),
  fretWindow: z
    .object({ firstFret: fretSchema, lastFret: fretSchema })
    .refine(({ firstFret, lastFret }) => lastFret - firstFret + 1 >= MIN_WINDOW_FRET_COUNT),
  labelStyle: z.enum(LABEL_STYLES),
  intervalId: z.string(),
  /** The scale or arpeggio of the "scales" mode. */
  patternId: z.string(),
  scaleLayout: z.enum(SCALE_LAYOUTS),
  fingeringIndex: z.int().min(0),
  cagedIndex: z.int().min(0),
  showsCagedScale: z.boolean(),
  layers: z.array(layerSchema).max(MAX_LAYER_COUNT),
  /** These two narrow the note drills. */
  naturalNotesOnly: z.boolean(),
  excludedStrings: z.array(z.int().min(1).max(MAX_STRING_COUNT)),
});

export type Layer = z.infer<typeof layerSchema>;
export type NeckView = z.infer<typeof neckViewSchema>;

export function getViewKey({ tonic, keyMode }: NeckView): NoteSet {
  return createNoteSet(tonic, KEY_INTERVALS[keyMode]);
}

/** Creates a layer in the first unused colour: a scale, or an arpeggio over an existing scale. */
export function createLayer(id: string, existingLayers: readonly Layer[]): Layer {
  const usedColors = existingLayers.map((layer) => layer.color);
  return {
    id,
    kind: existingLayers.some((layer) => layer.kind === "scale") ? "arpeggio" : "scale",
    color: COLOR_NAMES.find((color) => !usedColors.includes(color)) ?? COLOR_NAMES[0],
    isVisible: true,
    root: null,
    scaleId: "major",
    chordSuffix: "",
    voicingIndex: 0,
    cagedMode: "major",
    pitchClasses: [],
  };
}

export const DEFAULT_NECK_VIEW: NeckView = {
  mode: "notes",
  tonic: "C",
  keyMode: "major",
  fretWindow: FIRST_OCTAVE,
  labelStyle: "names",
  intervalId: "perfect-fifth",
  patternId: "major",
  scaleLayout: "neck",
  fingeringIndex: 0,
  cagedIndex: 0,
  showsCagedScale: true,
  layers: [createLayer("default", [])],
  naturalNotesOnly: false,
  excludedStrings: [],
};
