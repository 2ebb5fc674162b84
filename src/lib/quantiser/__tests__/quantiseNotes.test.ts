import { formatRhythm } from "@test/formats/importHelpers";
import fc from "fast-check";
import {
  getTimeSignatureTicks,
  getVoices,
  getVoiceTicks,
  TICKS_PER_QUARTER,
} from "@/lib/score/time";
import { createUniformBars } from "../bars";
import { quantiseNotes } from "../quantiseNotes";

/** Each span is `[start, end]` in quarter notes. A score note's `fret` is the index of its span. */
function quantiseSpans(spans, { timeSig = "4/4", ...options } = {}) {
  const notes = spans.map(([start, end], index) => ({
    startTick: start * TICKS_PER_QUARTER,
    endTick: end * TICKS_PER_QUARTER,
    pitch: index,
  }));
  const createNotes = (chords) =>
    chords.map((chord) =>
      chord.notes.map(({ pitch }) => ({ string: 1, fret: pitch, tieFromPrev: false })),
    );
  return quantiseNotes(notes, { bars: createUniformBars(timeSig, notes), createNotes, ...options });
}

function getLegatoRhythm(onsets, options = {}) {
  const spans = onsets.slice(0, -1).map((onset, index) => [onset, onsets[index + 1]]);
  return getRhythm(spans, options);
}

function getRhythm(spans, options = {}) {
  return quantiseSpans(spans, options)
    .map(({ beats }) => formatRhythm(beats))
    .join(" | ");
}

test("a straight or triplet grid is chosen for each loosely played beat", () => {
  const onsets = [0.02, 0.53, 0.98, 1.35, 1.64, 2.03, 2.23, 2.52, 2.77, 2.97, 4];
  expect(getLegatoRhythm(onsets)).toBe("8 8 8t 8t 8t 16 16 16 16 4");
});

test("sequenced 32nd notes and quintuplets are kept", () => {
  const onsets = [0, 0.125, 0.25, 1, 1.2, 1.4, 1.6, 1.8, 2, 4];
  expect(getLegatoRhythm(onsets)).toBe("32 32 8. 16t 16t 16t 16t 16t 2");
});

test("finestDuration limits the grid", () => {
  expect(getLegatoRhythm([0, 0.375, 2, 4], { finestDuration: 8 })).toBe("8 4. 2");
});

test("allowTuplets: false writes triplets on a straight grid", () => {
  const options = { allowTuplets: false, finestDuration: 16 };
  expect(getLegatoRhythm([0, 1 / 3, 2 / 3, 1, 4], options)).toBe("16 8 16 2.");
});

test("a note that crosses a bar line is tied", () => {
  expect(getRhythm([[3, 6]])).toBe("r2. 4 | ~2 r2");
});

test("6/8 is written in dotted-quarter beats", () => {
  expect(getLegatoRhythm([0, 1, 2, 3], { timeSig: "6/8" })).toBe("4 8 ~8 4");
});

test("early releases leave no tiny rests", () => {
  expect(getRhythm([0, 1, 2, 3].map((beat) => [beat, beat + 0.8]))).toBe("4 4 4 4");
});

test("a short rest that was sequenced exactly is kept", () => {
  expect(
    getRhythm([
      [0, 0.75],
      [1, 4],
    ]),
  ).toBe("8. r16 2.");
});

test("a strum across the beat becomes one chord", () => {
  const [{ beats }] = quantiseSpans([0.94, 0.97, 1.01, 1.04, 1.07].map((onset) => [onset, 4]));
  expect(beats.map(({ notes }) => notes.length)).toEqual([0, 5]);
});

test("a bass note held under a melody goes to the second voice", () => {
  const [measure] = quantiseSpans(
    [
      [0, 4],
      [0, 2],
      [2, 4],
    ],
    { useSecondVoice: true },
  );
  expect(getVoices(measure).map(formatRhythm)).toEqual(["2 2", "1"]);
});

test("no notes give one bar of rest", () => {
  expect(getRhythm([])).toBe("r1");
});

describe("for any playing", () => {
  const spanArbitrary = fc
    .tuple(fc.integer({ min: -50, max: 12_000 }), fc.nat(5000))
    .map(([start, length]) => [start / 1000, (start + length) / 1000]);
  const optionsArbitrary = fc.record({
    timeSig: fc.constantFrom("4/4", "3/4", "6/8", "7/8", "5/16", "3/64", "2/2"),
    finestDuration: fc.constantFrom(4, 8, 16, 32, 64),
    allowTuplets: fc.boolean(),
    isPercussive: fc.boolean(),
    useSecondVoice: fc.boolean(),
    timingSpreadTicks: fc.constantFrom(undefined, 40, 800),
  });
  const expectProperty = (predicate) =>
    fc.assert(
      fc.property(
        fc.array(spanArbitrary, { maxLength: 40, size: "max" }),
        optionsArbitrary,
        predicate,
      ),
      {
        seed: 1,
        numRuns: 300,
      },
    );

  test("every voice of every measure adds up", () => {
    expectProperty((spans, options) => {
      const voiceTicks = quantiseSpans(spans, options).flatMap(getVoices).map(getVoiceTicks);
      expect(new Set(voiceTicks)).toEqual(new Set([getTimeSignatureTicks(options.timeSig)]));
    });
  });

  test("every note is struck exactly once", () => {
    expectProperty((spans, options) => {
      const notes = quantiseSpans(spans, options)
        .flatMap(getVoices)
        .flat()
        .flatMap((beat) => beat.notes);
      const struckIndices = notes.filter((note) => !note.tieFromPrev).map((note) => note.fret);
      expect(struckIndices.sort((left, right) => left - right)).toEqual([...spans.keys()]);
    });
  });
});
