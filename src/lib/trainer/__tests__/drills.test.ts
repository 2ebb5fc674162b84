import { createRandom } from "@test/createRandom";
import { measureWeakSpotRatio, WEAK_SKILLS } from "@test/simulatedLearner";
import fc from "fast-check";
import { getPitchAt } from "@/lib/instrument/geometry";
import { BUILT_IN_TUNINGS, createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { isCagedTuning } from "@/lib/theory/caged";
import { ARPEGGIOS, SCALES_AND_MODES } from "@/lib/theory/patterns";
import { isInWindow, listWindowPositions } from "@/lib/theory/positions";
import { KEY_MODES, TONICS } from "@/lib/theory/spelling";
import { DRILL_IDS, DRILL_MODES } from "../drills";
import { DEFAULT_NECK_VIEW, FRET_WINDOWS } from "../neckView";
import { addAnswerToTotals, getTotalsKey } from "../positionTotals";
import { createPrompt } from "../prompts/createPrompt";
import { applyResponse, getFeedbackSteps, startPrompt } from "../session";

const guitar = createInstrument(STANDARD_TUNING);

function createTestPrompt(
  drillId,
  { instrument = guitar, seed = 1, totalsByKey = {}, ...choices } = {},
) {
  const view = { ...DEFAULT_NECK_VIEW, ...choices };
  const setup = { drillId, instrument, view, accidentalStyle: "sharps", weakSpotsOnly: true };
  return createPrompt(setup, totalsByKey, null, createRandom(seed));
}

/** Forces the target by making it the only weak spot. */
function createPromptAt(drillId, target, choices = {}) {
  const totals = addAnswerToTotals(undefined, { isCorrect: false, elapsedMs: 1000 });
  const totalsByKey = { [getTotalsKey(guitar, DRILL_MODES[drillId], target)]: totals };
  return createTestPrompt(drillId, { ...choices, totalsByKey });
}

const tapPosition = (session, position) =>
  applyResponse(session, { kind: "position", position }, 1000, guitar);

function listAcceptedTaps(prompt) {
  return listWindowPositions(guitar, DEFAULT_NECK_VIEW.fretWindow)
    .filter((position) => tapPosition(startPrompt(prompt, []), position).verdict.isCorrect)
    .map(({ string, fret }) => `${string}:${fret}`);
}

function isAnswerable({ choice, answerPositions, target, visibleFrets }, fretWindow) {
  const isInView = (position) =>
    isInWindow(position, fretWindow) && isInWindow(position, visibleFrets);
  const hasAnswer = choice
    ? choice.options.filter((option) => option === choice.correctOption).length === 1
    : answerPositions.length > 0;
  return (
    hasAnswer &&
    (!target || isInView(target)) &&
    answerPositions.every((positions) => positions.some(isInView))
  );
}

function listUnanswerableDrills(options) {
  return DRILL_IDS.filter(
    (drillId) => DRILL_MODES[drillId] !== "caged" || isCagedTuning(options.instrument),
  ).filter((drillId) => !isAnswerable(createTestPrompt(drillId, options), options.fretWindow));
}

const optionsArbitrary = fc.record({
  seed: fc.nat(),
  keyMode: fc.constantFrom(...KEY_MODES),
  fretWindow: fc.constantFrom(...FRET_WINDOWS),
  patternId: fc.constantFrom(...[...SCALES_AND_MODES, ...ARPEGGIOS].map(({ id }) => id)),
  naturalNotesOnly: fc.boolean(),
  excludedStrings: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
});

test.each(BUILT_IN_TUNINGS)(
  "each prompt has an answer in its window, in every key of $name",
  (tuning) => {
    const instrument = createInstrument(tuning);
    const property = fc.property(optionsArbitrary, (options) => {
      for (const tonic of TONICS.major) {
        expect(listUnanswerableDrills({ ...options, instrument, tonic })).toEqual([]);
      }
    });
    fc.assert(property, { seed: BUILT_IN_TUNINGS.indexOf(tuning), numRuns: 3 });
  },
);

test("each prompt has an answer in its window in any custom tuning", () => {
  const pitchesArbitrary = fc.array(fc.oneof(fc.constant(40), fc.integer({ min: 12, max: 83 })), {
    minLength: 4,
    maxLength: 7,
  });
  const property = fc.property(pitchesArbitrary, optionsArbitrary, (openPitches, options) => {
    expect(listUnanswerableDrills({ ...options, instrument: { openPitches, capo: 0 } })).toEqual(
      [],
    );
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test("both octaves of a note on the asked string are correct", () => {
  expect(listAcceptedTaps(createPromptAt("find-note", { string: 5, fret: 0 }))).toEqual([
    "5:0",
    "5:12",
  ]);
});

test("every position of a scale's missing note is correct", () => {
  expect(listAcceptedTaps(createPromptAt("complete-scale", { string: 6, fret: 1 }))).toEqual([
    "6:1",
    "5:8",
    "4:3",
    "3:10",
    "2:6",
    "1:1",
  ]);
});

test("a heard note is correct at each unison and at no other octave", () => {
  expect(listAcceptedTaps(createPromptAt("hear-note", { string: 1, fret: 0 }))).toEqual([
    "3:9",
    "2:5",
    "1:0",
  ]);
});

test("an ear cue plays the tonic before the note", () => {
  const { cue } = createPromptAt("hear-note", { string: 1, fret: 0 });
  expect(cue.flatMap((step) => step.pitches)).toEqual([60, 64]);
});

test("a note drill in F asks for B♭", () => {
  expect(createPromptAt("find-note", { string: 5, fret: 1 }, { tonic: "F" }).answerLabel).toBe(
    "B♭",
  );
});

test("an interval is named by the distance between its two dots", () => {
  const names = "m2 M2 m3 M3 P4 TT P5 m6 M6 m7 M7 P8".split(" ");
  const property = fc.property(fc.nat(), (seed) => {
    const { clues, choice } = createTestPrompt("name-interval", { seed });
    const semitones = getPitchAt(guitar, clues[1]) - getPitchAt(guitar, clues[0]);
    expect(choice.correctOption).toBe(names[semitones - 1]);
  });
  fc.assert(property, { seed: 1 });
});

test("a phrase is scored once, after its third note", () => {
  let session = startPrompt(createTestPrompt("hear-phrase"), []);
  const answerCounts = session.prompt.answerPositions.map(([position]) => {
    session = tapPosition(session, position);
    return session.answers.length;
  });
  expect(answerCounts).toEqual([0, 0, 1]);
});

test.each([
  [57, true],
  [58, false],
  [81, false],
])("playing pitch %i for an A on string 5 is scored %s", (pitch, isCorrect) => {
  const session = startPrompt(createPromptAt("find-note", { string: 5, fret: 0 }), []);
  expect(applyResponse(session, { kind: "pitch", pitch }, 900, guitar).answers).toEqual([
    { isCorrect, elapsedMs: 900 },
  ]);
});

test("a played note below the asked string's range is a miss", () => {
  const session = startPrompt(createPromptAt("find-note", { string: 1, fret: 1 }), []);
  const { verdict } = applyResponse(session, { kind: "pitch", pitch: 41 }, 900, guitar);
  expect(verdict.isCorrect).toBe(false);
});

test("a miss sounds the answer, not the tapped note", () => {
  const session = startPrompt(createPromptAt("find-note", { string: 5, fret: 3 }), []);
  const missedSession = tapPosition(session, { string: 5, fret: 4 });
  const steps = getFeedbackSteps(missedSession, missedSession.verdict.response, guitar);
  expect(steps.flatMap((step) => step.pitches)).toEqual([48]);
});

test.each(Object.keys(WEAK_SKILLS))(
  "%s positions come up at least twice as often as by chance",
  (weakness) => {
    for (const seed of [1, 2, 3]) {
      expect(measureWeakSpotRatio(WEAK_SKILLS[weakness], seed)).toBeGreaterThanOrEqual(2);
    }
  },
);
