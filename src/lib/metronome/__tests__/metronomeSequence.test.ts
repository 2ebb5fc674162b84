import fc from "fast-check";
import { CLICK_PITCHES } from "@/lib/instrument/sounds";
import { createMetronomeSequence } from "../metronomeSequence";
import { countBeats, DEFAULT_SETUP, getTimeSignatureChanges } from "../setup";
import { continueTimeline, createTimeline, findBeatAt, listBeats } from "../timeline";

const RAMP = { isEnabled: true, targetBpm: 132, stepBpm: 5, barCount: 2 };

const createArrangement = (changes) => ({ ...DEFAULT_SETUP, groove: null, chords: [], ...changes });
const startTimeline = (changes) => createTimeline(createArrangement(changes));
const listEvents = (timeline, toSec) => createMetronomeSequence(timeline).getEvents(0, toSec);
const listTimes = (timeline, toSec) =>
  listEvents(timeline, toSec).map(({ timeSec }) => Number(timeSec.toFixed(4)));
const listDownbeats = (timeline, toSec) =>
  listBeats(timeline, 0, toSec).filter((beat) => beat.beatIndex === 0);

describe("clicks", () => {
  test("the downbeat has its own sound", () => {
    const { downbeat, beat } = CLICK_PITCHES;
    const events = listEvents(startTimeline({ accents: ["accented", "accented"] }), 2);
    expect(events.map(({ pitch }) => pitch)).toEqual([downbeat, beat, beat, beat]);
  });

  test("an accented beat has twice the gain of a plain one", () => {
    const [, accented, plain] = listEvents(startTimeline({ accents: ["plain", "accented"] }), 2);
    expect(accented.gain).toBe(2 * plain.gain);
  });

  test("a silent beat has no click and no subdivisions", () => {
    const timeline = startTimeline({ accents: ["plain", "silent"], subdivision: 2 });
    expect(listTimes(timeline, 1.5)).toEqual([0, 0.25, 1, 1.25]);
  });

  test.each([
    [2, [0, 0.35]],
    [3, [0, 0.1667, 0.3333]],
    [4, [0, 0.175, 0.25, 0.425]],
  ])("70%% swing places %i clicks a beat at %j", (subdivision, expected) => {
    expect(listTimes(startTimeline({ subdivision, swingPercent: 70 }), 0.5)).toEqual(expected);
  });

  test("6/8 is two beats of three", () => {
    const { downbeat, beat, subdivision } = CLICK_PITCHES;
    const events = listEvents(startTimeline(getTimeSignatureChanges(DEFAULT_SETUP, "6/8")), 1.1);
    const expectedBar = [downbeat, subdivision, subdivision, beat, subdivision, subdivision];
    expect(events.map(({ pitch }) => pitch)).toEqual([...expectedBar, downbeat]);
  });

  test("7/8 is accented 2+2+3", () => {
    const { accents } = getTimeSignatureChanges(DEFAULT_SETUP, "7/8");
    expect(accents.join(" ")).toBe("accented plain accented plain accented plain plain");
  });

  test("a count-in clicks every beat, silent ones too", () => {
    const timeline = startTimeline({ countInBarCount: 1, accents: Array(4).fill("silent") });
    expect(listTimes(timeline, 8)).toEqual([0, 0.5, 1, 1.5]);
  });

  test("the click comes back on time after silent bars", () => {
    const silentBars = { isEnabled: true, audibleBarCount: 1, silentBarCount: 2 };
    expect(listTimes(startTimeline({ silentBars }), 7)).toEqual([0, 0.5, 1, 1.5, 6, 6.5]);
  });

  test("a day of play accumulates no drift", () => {
    const daySec = 24 * 3600;
    const sequence = createMetronomeSequence(startTimeline({ bpm: 137 }));
    expect(sequence.getEvents(daySec - 0.1, daySec + 0.1)[0].timeSec).toBeCloseTo(daySec, 9);
  });
});

describe("tempo ramp", () => {
  const listBarTempos = (timeline) => listDownbeats(timeline, 17).map(({ bpm }) => bpm);

  test("it rises in steps and holds at the target", () => {
    const expected = [120, 120, 125, 125, 130, 130, 132, 132, 132];
    expect(listBarTempos(startTimeline({ ramp: RAMP })).slice(0, 9)).toEqual(expected);
  });

  test("it falls to a lower target", () => {
    const timeline = startTimeline({ ramp: { ...RAMP, targetBpm: 112, barCount: 1 } });
    expect(listBarTempos(timeline).slice(0, 4)).toEqual([120, 115, 112, 112]);
  });

  test("it does not count the count-in", () => {
    const timeline = startTimeline({ ramp: RAMP, countInBarCount: 1 });
    expect(listBarTempos(timeline).slice(0, 4)).toEqual([120, 120, 120, 125]);
  });

  test("it keeps its progress when another setting changes", () => {
    const arrangement = createArrangement({ ramp: RAMP, subdivision: 2 });
    const timeline = continueTimeline(startTimeline({ ramp: RAMP }), 5, arrangement);
    expect(findBeatAt(timeline, 6).bpm).toBe(125);
  });
});

describe("changes during play", () => {
  test("a new tempo starts on the next beat, which keeps its time", () => {
    const timeline = continueTimeline(startTimeline(), 0.7, createArrangement({ bpm: 60 }));
    expect(listTimes(timeline, 3.5)).toEqual([0, 0.5, 1, 2, 3]);
  });

  test("a new time signature waits for the bar line", () => {
    const timeline = continueTimeline(startTimeline(), 0.7, createArrangement({ timeSig: "3/4" }));
    expect(listDownbeats(timeline, 6).map(({ timeSec }) => timeSec)).toEqual([0, 2, 3.5, 5]);
  });

  const changeArbitrary = fc.record({
    delayMs: fc.integer({ min: 1, max: 3000 }),
    bpm: fc.integer({ min: 20, max: 300 }),
    timeSig: fc.constantFrom("4/4", "3/4", "7/8", "12/8", "1/4"),
    ramp: fc.constantFrom(DEFAULT_SETUP.ramp, { ...RAMP, barCount: 1 }),
  });

  function listPlayedBeats(changes) {
    const beats = [];
    let timeline = startTimeline();
    let fromSec = 0;
    for (const { delayMs, ...setupChanges } of changes) {
      const toSec = fromSec + delayMs / 1000;
      beats.push(...listBeats(timeline, fromSec, toSec).filter((beat) => beat.timeSec >= fromSec));
      timeline = continueTimeline(timeline, toSec, createArrangement(setupChanges));
      fromSec = toSec;
    }
    return beats;
  }

  test("any series of changes leaves every beat and bar whole", () => {
    const property = fc.property(fc.array(changeArbitrary, { minLength: 8 }), (changes) => {
      const beats = listPlayedBeats(changes);
      beats.slice(1).forEach((beat, index) => {
        const { timeSec, bpm, beatIndex, arrangement } = beats[index];
        expect(beat.timeSec).toBeCloseTo(timeSec + 60 / bpm, 9);
        expect(beat.beatIndex).toBe((beatIndex + 1) % countBeats(arrangement.timeSig));
      });
    });
    fc.assert(property, { seed: 9, numRuns: 100 });
  });
});
