import * as Note from "@tonaljs/note";
import fc from "fast-check";
import { getPitchAt } from "@/lib/instrument/geometry";
import { BUILT_IN_TUNINGS, createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { ARPEGGIOS, findPattern, INTERVALS, SCALES_AND_MODES } from "@/lib/theory/patterns";
import { isInWindow } from "@/lib/theory/positions";
import { KEY_MODES, TONICS } from "@/lib/theory/spelling";
import { createModeScene } from "../modeScenes";
import {
  createLayer,
  DEFAULT_NECK_VIEW,
  FRET_WINDOWS,
  SCALE_LAYOUTS,
  TRAINER_MODES,
} from "../neckView";

const guitar = createInstrument(STANDARD_TUNING);
const getIds = (patterns) => patterns.map(({ id }) => id);

const viewArbitrary = fc.record({
  keyMode: fc.constantFrom(...KEY_MODES),
  fretWindow: fc.constantFrom(...FRET_WINDOWS),
  intervalId: fc.constantFrom(...getIds(INTERVALS)),
  patternId: fc.constantFrom(...getIds([...SCALES_AND_MODES, ...ARPEGGIOS])),
  scaleLayout: fc.constantFrom(...SCALE_LAYOUTS),
  fingeringIndex: fc.nat(6),
  cagedIndex: fc.nat(9),
});

function listExpectedPitchClasses(view) {
  const keyScaleId = view.keyMode === "major" ? "major" : "natural-minor";
  const patternIds = { notes: "major", intervals: view.intervalId, scales: view.patternId };
  const { intervals } = findPattern(patternIds[view.mode] ?? keyScaleId);
  return intervals.map((interval) => Note.chroma(Note.transpose(view.tonic, interval)));
}

function listWrongMarks(view, instrument) {
  const scene = createModeScene(view, instrument);
  const expectedPitchClasses = listExpectedPitchClasses(view);
  return scene.marks.filter((mark) => {
    const pitchClass = getPitchAt(instrument, mark) % 12;
    const labelPitchClass = Note.chroma(
      mark.labels.names.replaceAll("♯", "#").replaceAll("♭", "b"),
    );
    return (
      !expectedPitchClasses.includes(pitchClass) ||
      labelPitchClass !== pitchClass ||
      !isInWindow(mark, scene.fretWindow)
    );
  });
}

test.each(BUILT_IN_TUNINGS)(
  "each lit position belongs, in every key and mode of $name",
  (tuning) => {
    const instrument = createInstrument(tuning);
    const property = fc.property(viewArbitrary, (choices) => {
      for (const tonic of TONICS.major) {
        for (const mode of TRAINER_MODES) {
          expect(
            listWrongMarks({ ...DEFAULT_NECK_VIEW, ...choices, tonic, mode }, instrument),
          ).toEqual([]);
        }
      }
    });
    fc.assert(property, { seed: BUILT_IN_TUNINGS.indexOf(tuning), numRuns: 4 });
  },
);

test("the whole neck lights every position of the scale", () => {
  const view = { ...DEFAULT_NECK_VIEW, mode: "scales", fretWindow: { firstFret: 0, lastFret: 24 } };
  expect(createModeScene(view, guitar).marks).toHaveLength(6 * (2 * 7 + 1));
});

function listColorsAtOpenE(layers) {
  const { marks } = createModeScene({ ...DEFAULT_NECK_VIEW, layers }, guitar);
  return marks.filter(({ string, fret }) => string === 1 && fret === 0).map(({ color }) => color);
}

test("layers that meet are stacked in their order", () => {
  const scale = createLayer("scale", []);
  const chord = { ...createLayer("chord", [scale]), kind: "chord" };
  const notes = { ...createLayer("notes", [scale, chord]), kind: "notes", pitchClasses: [4] };
  expect(listColorsAtOpenE([scale, chord, notes])).toEqual(["pink", "turquoise", "gold"]);
});

test("a hidden layer lights nothing", () => {
  expect(listColorsAtOpenE([{ ...createLayer("scale", []), isVisible: false }])).toEqual([]);
});

test("a pentatonic scale falls back from three notes per string to boxes", () => {
  const view = {
    ...DEFAULT_NECK_VIEW,
    mode: "scales",
    patternId: "minor-pentatonic",
    scaleLayout: "threePerString",
  };
  expect(createModeScene(view, guitar).series.kind).toBe("boxes");
});
