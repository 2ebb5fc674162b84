import { findVoicingFaults } from "@test/voicingChecker";
import shapeDefinitions from "@/data/course/shapes.json";
import { parseChordName } from "@/lib/chords/chordName";
import { MAX_FRET_SPAN } from "@/lib/chords/handLimits";
import { getPitchAt } from "@/lib/instrument/geometry";
import { formatPitchClass } from "@/lib/instrument/pitch";
import { parseScore } from "@/lib/score/schema";
import { getTimeSignatureTicks, getVoiceTicks } from "@/lib/score/time";
import { findLesson, LESSONS, UNITS } from "../catalogue";
import { createTabScore } from "../createTabScore";
import { COURSE_INSTRUMENT } from "../instrument";
import { parseMeasure, parsePosition } from "../notation";
import { getShape } from "../shapes";

const TAB_CASES = [
  ...LESSONS.map(({ id, picture }) => [`${id} picture`, picture]),
  ...LESSONS.map(({ id, assessment }) => [`${id} exercise`, assessment.exercise]),
  ...UNITS.map((unit) => [`${unit.id} test`, unit.test.exercise]),
].filter(([, definition]) => definition.kind === "tab");
const CHORD_SHAPE_IDS = Object.keys(shapeDefinitions).filter((shapeId) => shapeId !== "A-note");
const FRET_DIRECTIONS_BY_TECHNIQUE = { hammer: [1], pull: [-1], slide: [-1, 1] };

const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

test("the course has at least 30 lessons", () => {
  expect(LESSONS.length).toBeGreaterThanOrEqual(30);
});

test("lesson ids are unique", () => {
  expect(listDuplicates(LESSONS.map(({ id }) => id))).toEqual([]);
});

test("no sentence appears twice in the lessons", () => {
  const texts = LESSONS.flatMap(({ goal, picture, teaching, mistakes, assessment }) => [
    goal,
    picture.caption,
    ...teaching,
    ...mistakes.flatMap(({ symptom, fix }) => [symptom, fix]),
    assessment.instructions,
    ...assessment.checklist,
  ]);

  expect(listDuplicates(texts.flatMap((text) => text.split(/(?<=\.) /)))).toEqual([]);
});

test("every lesson has teaching, mistakes and a self-assessment checklist", () => {
  const incompleteLessons = LESSONS.filter(({ teaching, mistakes, assessment }) =>
    [teaching, mistakes, assessment.checklist].some((items) => items.length < 2),
  );

  expect(incompleteLessons).toEqual([]);
});

test.each(CHORD_SHAPE_IDS)(
  "shape %s is a playable voicing of the chord that it names",
  (shapeId) => {
    const shape = getShape(shapeId);

    expect(
      findVoicingFaults({ ...parseChordName(shape.name), ...shape }, COURSE_INSTRUMENT),
    ).toEqual([]);
  },
);

test.each([
  ["minor-pentatonic", ["A", "C", "D", "E", "G"]],
  ["pentatonic-keys", ["G", "B♭", "C", "D", "F"]],
  ["octave-map", ["C"]],
])("the neck picture of %s shows only %p", (lessonId, expectedNames) => {
  const positions = findLesson(lessonId).picture.positions.split(" ").map(parsePosition);

  const names = positions.map((position) =>
    formatPitchClass(getPitchAt(COURSE_INSTRUMENT, position), "flats"),
  );

  expect(new Set(names)).toEqual(new Set(expectedNames));
});

test.each(["1:x", "1:3/5", "H7", "1:3q", ""])("parseMeasure rejects %p", (text) => {
  expect(() => parseMeasure(text)).toThrow(/Invalid|Unknown/);
});

describe.each(TAB_CASES)("the tab of the %s", (name, definition) => {
  const score = createTabScore(definition, name);
  const { measures } = score.tracks[0];
  const beats = measures.flatMap((measure) => measure.beats);

  test("is a valid score", () => {
    expect(parseScore(score)).toEqual(score);
  });

  test("fills every measure exactly", () => {
    const tickCounts = measures.map((measure) => getVoiceTicks(measure.beats));

    expect(new Set(tickCounts)).toEqual(new Set([getTimeSignatureTicks(score.timeSig)]));
  });

  test("keeps simultaneous notes within the span of one hand", () => {
    const spans = beats.map(({ notes }) => {
      const frets = notes.map(({ fret }) => fret).filter((fret) => fret > 0);
      return Math.max(...frets) - Math.min(...frets);
    });

    expect(Math.max(...spans)).toBeLessThanOrEqual(MAX_FRET_SPAN);
  });

  test("starts each hammer-on, pull-off and slide from a valid note on the same string", () => {
    const invalidBeats = beats.filter(({ notes: [note] }, index) => {
      const validDirections = FRET_DIRECTIONS_BY_TECHNIQUE[note?.technique];
      if (!validDirections) return false;
      const origin = beats[index - 1]?.notes.find(({ string }) => string === note.string);
      return !origin || !validDirections.includes(Math.sign(note.fret - origin.fret));
    });

    expect(invalidBeats).toEqual([]);
  });
});
