import {
  concatenateSignals,
  createNoise,
  createPluck,
  createSilence,
  createSine,
  mixSignals,
  renderPlucks,
  SAMPLE_RATE,
  splitIntoFrames,
} from "@test/syntheticAudio";
import fc from "fast-check";
import { convertHzToPitch } from "@/lib/instrument/pitch";
import { createHighPassFilter } from "../filters";
import { createPitchTracker } from "../pitchTracker";

const LEAD_IN_SEC = 0.3;

/** Lists the frames that have a reading, each timed at its end. */
function listReadings(samples, sampleRate = SAMPLE_RATE) {
  const trackPitch = createPitchTracker(sampleRate);
  return splitIntoFrames(samples, sampleRate).flatMap((frame) => {
    const reading = trackPitch(frame.samples);
    if (!reading) return [];
    const timeSec = frame.timeSec + frame.samples.length / sampleRate;
    return [{ ...reading, timeSec, pitch: convertHzToPitch(reading.frequencyHz) }];
  });
}

const listShownPitches = (samples) => [
  ...new Set(listReadings(samples).map(({ pitch }) => Math.round(pitch))),
];

const listNewNotes = (samples) =>
  listReadings(samples)
    .filter((reading) => reading.isNewNote)
    .map(({ pitch }) => Math.round(pitch));

const addLeadIn = (samples, sampleRate = SAMPLE_RATE) =>
  concatenateSignals(createSilence({ durationSec: LEAD_IN_SEC, sampleRate }), samples);

const createHum = (mainsHz, options) =>
  mixSignals(...[1, 2, 3].map((harmonic) => createSine(harmonic * mainsHz, options)));

describe("accuracy", () => {
  test("any plucked pitch from C0 to E6 reads within a cent", () => {
    const property = fc.property(
      fc.integer({ min: 1200, max: 8800 }),
      fc.constantFrom(44_100, 48_000),
      (pitchCents, sampleRate) => {
        const pluck = createPluck(pitchCents / 100, { durationSec: 0.8, sampleRate });
        const lastReading = listReadings(addLeadIn(pluck, sampleRate), sampleRate).at(-1);
        expect(Math.abs(100 * lastReading.pitch - pitchCents)).toBeLessThan(1);
      },
    );
    fc.assert(property, { seed: 4, numRuns: 30 });
  });

  test.each([16_000, 44_100, 48_000, 96_000])(
    "a tone that began before the capture is read at %i Hz sampling",
    (sampleRate) => {
      const readings = listReadings(createSine(440, { durationSec: 1.5, sampleRate }), sampleRate);
      expect(readings.at(-1).frequencyHz).toBeCloseTo(440, 1);
    },
  );

  test("a low B keeps its octave through a microphone that loses its fundamental", () => {
    const pluck = addLeadIn(createPluck(23, { durationSec: 1 }));
    const filters = [1, 2, 3].map(() => createHighPassFilter(150, SAMPLE_RATE));
    const filtered = filters.reduce((samples, filter) => filter(samples), pluck);
    expect(listShownPitches(filtered)).toEqual([23]);
  });

  test("the reading follows a peg that is turned through a whole tone", () => {
    const pluck = createPluck(43, { durationSec: 2, glideCentsPerSec: 100 });
    const { pitch, timeSec } = listReadings(addLeadIn(pluck)).at(-1);
    expect(Math.abs(pitch - (43 + timeSec - LEAD_IN_SEC))).toBeLessThan(0.2);
  });

  test("a pluck is read within 150 ms", () => {
    const [firstReading] = listReadings(addLeadIn(createPluck(40, { durationSec: 0.5 })));
    expect(firstReading.timeSec - LEAD_IN_SEC).toBeLessThan(0.15);
  });
});

describe("false readings", () => {
  test("silence has no reading", () => {
    expect(listReadings(createSilence({ durationSec: 1 }))).toEqual([]);
  });

  test("sudden loud noise has no reading", () => {
    expect(listReadings(addLeadIn(createNoise({ durationSec: 2, levelDbfs: -20 })))).toEqual([]);
  });

  test.each([50, 60])("%i Hz mains hum has no reading", (mainsHz) => {
    expect(listReadings(createHum(mainsHz, { durationSec: 1.5, levelDbfs: -35 }))).toEqual([]);
  });

  test.each([50, 60])("%i Hz mains hum that starts suddenly has no reading", (mainsHz) => {
    const hum = createHum(mainsHz, { durationSec: 1.5, levelDbfs: -35 });
    expect(listReadings(addLeadIn(hum))).toEqual([]);
  });

  test("a string that happens to sit on a hum frequency is read", () => {
    const pluck = createPluck(convertHzToPitch(100), { durationSec: 1 });
    expect(listReadings(addLeadIn(pluck)).at(-1).frequencyHz).toBeCloseTo(100, 1);
  });

  test.each([
    [40, 45],
    [40, 47],
    [55, 59],
  ])("pitches %i and %i together do not read as their common subharmonic", (...pitches) => {
    const samples = renderPlucks([{ timeSec: LEAD_IN_SEC, pitches }], { durationSec: 1.3 });
    expect(listShownPitches(samples).filter((pitch) => !pitches.includes(pitch))).toEqual([]);
  });

  test("a short pitched click has no reading", () => {
    const click = createSine(1000, { durationSec: 0.03 });
    const samples = mixSignals(addLeadIn(click), createNoise({ durationSec: 1 }));
    expect(listReadings(samples)).toEqual([]);
  });

  test.each([
    [29, []],
    [31, [69]],
  ])("a tone at %i dB shows %j", (levelDb, expectedPitches) => {
    const tone = createSine(440, { durationSec: 1, levelDbfs: levelDb - 100 });
    expect(listShownPitches(tone)).toEqual(expectedPitches);
  });

  test("a fading note does not drift onto nearby hum", () => {
    const samples = mixSignals(
      renderPlucks([{ timeSec: 0.6, pitches: [43], durationSec: 5 }], { durationSec: 6 }),
      createHum(50, { durationSec: 6, levelDbfs: -50 }),
      createNoise({ durationSec: 6 }),
    );
    const errors = listReadings(samples).map(({ pitch }) => Math.abs(pitch - 43));
    expect(errors.length).toBeGreaterThan(40);
    expect(Math.max(...errors)).toBeLessThan(0.1);
  });

  test("the reading ends soon after the string is muted", () => {
    const pluck = addLeadIn(createPluck(45, { durationSec: 0.7 }));
    const lastReading = listReadings(mixSignals(pluck, createNoise({ durationSec: 3 }))).at(-1);
    expect(lastReading.timeSec).toBeLessThan(1.5);
  });
});

describe("new notes", () => {
  function renderMelody(pitches, intervalSec, durationSec) {
    const plucks = pitches.map((pitch, index) => ({
      timeSec: 0.5 + index * intervalSec,
      pitches: [pitch],
      durationSec,
    }));
    const options = { durationSec: 0.5 + pitches.length * intervalSec };
    return mixSignals(renderPlucks(plucks, options), createNoise(options));
  }

  test("each string is read while the earlier ones ring on", () => {
    const openStrings = [40, 45, 50, 55, 59, 64];
    expect(listNewNotes(renderMelody(openStrings, 0.8, 3))).toEqual(openStrings);
  });

  test("a note is told from the same note ringing an octave away", () => {
    expect(listNewNotes(renderMelody([38, 50, 62, 50, 38], 1, 2))).toEqual([38, 50, 62, 50, 38]);
  });

  test("plucking the same string again is a new note", () => {
    expect(listNewNotes(renderMelody([52, 52, 52], 0.7, 0.7))).toEqual([52, 52, 52]);
  });

  test("a quick scale gives every note", () => {
    const scale = [48, 50, 52, 53, 55, 57, 59, 60];
    expect(listNewNotes(renderMelody(scale, 0.3, 0.3))).toEqual(scale);
  });

  test("a change of pitch without an attack is a new note", () => {
    const tones = [220, 246.94].map((frequencyHz) => createSine(frequencyHz, { durationSec: 1 }));
    expect(listNewNotes(concatenateSignals(...tones))).toEqual([57, 59]);
  });
});
