import { createRandom } from "@test/createRandom";
import { createDetectedChord } from "@test/transcriptionBuilders";
import fc from "fast-check";
import { createRange } from "@/lib/common/math";
import { STANDARD_TUNING } from "@/lib/instrument/tuning";
import { parseScore } from "@/lib/score/schema";
import { getTimeSignatureTicks, getVoiceTicks } from "@/lib/score/time";
import { createClickGrid, findBeatGrid } from "../beatGrid";
import { NO_ADJUSTMENTS, notateChords } from "../notateChords";

const BAR_ONSET_BEATS = [0, 1.5, 2, 3, 3.5];
const BAR_RHYTHM = "4. 8 4 8 8";
const MAX_TIMING_ERROR_SEC = 0.02;

/** Plays BAR_RHYTHM loosely. `convertBeatToSec` sets the tempo. */
function playBars(barCount, convertBeatToSec) {
  const getRandom = createRandom(3);
  return createRange(0, barCount - 1).flatMap((barIndex) =>
    BAR_ONSET_BEATS.map((beat) => {
      const errorSec = (2 * getRandom() - 1) * MAX_TIMING_ERROR_SEC;
      return createDetectedChord(convertBeatToSec(4 * barIndex + beat) + errorSec, [57]);
    }),
  );
}

function createDraft(chords, options = {}, grid = findBeatGrid(chords, 4)) {
  const defaults = {
    title: "Riff",
    trackName: "Guitar",
    tuning: STANDARD_TUNING,
    capo: 0,
    timeSig: "4/4",
  };
  return notateChords(chords, grid, { ...defaults, ...NO_ADJUSTMENTS, ...options });
}

function formatBeat({ notes, duration, dotted, tuplet }) {
  return `${notes.length === 0 ? "r" : ""}${duration}${dotted ? "." : ""}${tuplet ? "t" : ""}`;
}

const formatRhythm = (score) =>
  score.tracks[0].measures.map(({ beats }) => beats.map(formatBeat).join(" "));

test.each([80, 100, 126, 150])("a loosely played riff at %i BPM gets its tempo", (tempo) => {
  const score = createDraft(playBars(4, (beat) => 1.3 + (beat * 60) / tempo));
  expect(Math.abs(score.tempo - tempo)).toBeLessThanOrEqual(1);
});

test("a riff that speeds up by 8% keeps its rhythm in every bar", () => {
  const chords = playBars(16, (beat) => 1 + 0.6 * beat * (1 - (0.04 * beat) / 64));
  expect(new Set(formatRhythm(createDraft(chords)))).toEqual(new Set([BAR_RHYTHM]));
});

test("a pickup note comes before the bar line", () => {
  const chords = [createDetectedChord(1.7, [55]), ...playBars(8, (beat) => 2 + 0.6 * beat)];
  expect(formatRhythm(createDraft(chords))[1]).toBe(BAR_RHYTHM);
});

test("the click sets the bar lines despite 150 ms of latency", () => {
  const click = { tempo: 100, startSec: 0.3 };
  const chords = [5, 6, 6.5, 7].map((beat) => createDetectedChord(0.45 + 0.6 * beat, [57]));
  expect(formatRhythm(createDraft(chords, {}, createClickGrid(chords, click)))).toEqual([
    "r4 4 8 8 4",
  ]);
});

test("triplets are written as triplets", () => {
  const chords = [0, 1 / 3, 2 / 3, 1, 2, 3].map((beat) => createDetectedChord(0.6 * beat, [57]));
  const grid = createClickGrid(chords, { tempo: 100, startSec: 0 });
  expect(formatRhythm(createDraft(chords, {}, grid))).toEqual(["8t 8t 8t 4 4 4"]);
});

test("halving the tempo halves the note values", () => {
  const score = createDraft(
    playBars(2, (beat) => 1 + 0.5 * beat),
    { tempoScale: 0.5 },
  );
  expect([score.tempo, ...formatRhythm(score)]).toEqual([60, "8. 16 8 16 16 8. 16 8 16 16"]);
});

test("doubling a very fast tempo gives a score that can be stored", () => {
  const grid = { beatTimesSec: [0, 60 / 210], downbeatIndex: 0, tempo: 210 };
  const score = createDraft([createDetectedChord(0, [57])], { tempoScale: 2 }, grid);
  expect(parseScore(score).tempo).toBe(400);
});

test("a beat shift moves the music within its bar", () => {
  const score = createDraft([createDetectedChord(1, [57])], { beatShift: 1 });
  expect(formatRhythm(score)).toEqual(["r4 4 r2"]);
});

test("the key signature follows the notes", () => {
  const chords = [62, 64, 66, 67, 69, 71, 73, 74].map((pitch, index) =>
    createDetectedChord(index / 2, [pitch]),
  );
  expect(createDraft(chords).bars[0].key).toEqual({ fifths: 2, mode: "major" });
});

test("any playing gives a valid score whose measures add up", () => {
  const pitchesArbitrary = fc.array(fc.integer({ min: 40, max: 88 }), {
    minLength: 1,
    maxLength: 8,
  });
  const eventsArbitrary = fc.array(fc.tuple(fc.nat(12_000), pitchesArbitrary), {
    minLength: 1,
    maxLength: 40,
    size: "max",
  });
  const optionsArbitrary = fc.record({
    timeSig: fc.constantFrom("4/4", "3/4"),
    tempoScale: fc.constantFrom(0.5, 1, 2),
    beatShift: fc.constantFrom(-1.5, 0, 3),
  });
  fc.assert(
    fc.property(eventsArbitrary, optionsArbitrary, (events, options) => {
      const chords = events
        .map(([onsetMs, pitches]) => createDetectedChord(onsetMs / 1000, pitches))
        .sort((left, right) => left.onsetSec - right.onsetSec);
      for (const { beats } of parseScore(createDraft(chords, options)).tracks[0].measures) {
        expect(getVoiceTicks(beats)).toBe(getTimeSignatureTicks(options.timeSig));
      }
    }),
    { seed: 11, numRuns: 30 },
  );
});
