import fc from "fast-check";
import {
  BUILT_IN_TUNINGS,
  findTuning,
  getOpenPitches,
  STANDARD_TUNING,
} from "@/lib/instrument/tuning";
import { createReadout } from "../readout";
import { formatPitchInTuning } from "../spelling";
import { advanceTuner, INITIAL_TUNER_STATE, setLockedString } from "../tunerState";

const STANDARD_PITCHES = getOpenPitches(STANDARD_TUNING);

/** Plays one note whose pitch takes each of `pitches` for 0.1 s. */
function playNote(pitches, state = INITIAL_TUNER_STATE, openPitches = STANDARD_PITCHES) {
  return pitches.reduce(
    (current, pitch, index) =>
      advanceTuner(current, { pitch, isNewNote: index === 0, durationSec: 0.1 }, openPitches),
    state,
  );
}

const holdPitch = (pitch) => Array(8).fill(pitch);
const readPitch = (pitch, state) => createReadout(playNote([pitch], state), STANDARD_PITCHES);

describe("the readout", () => {
  test.each([
    [39.969, "tuneUp", -4],
    [39.97, "inTune", -3],
    [40, "inTune", 0],
    [40.03, "inTune", 3],
    [40.031, "tuneDown", 4],
  ])("pitch %d reads %s at %i cents", (pitch, verdict, wholeCents) => {
    expect(readPitch(pitch)).toMatchObject({ notePitch: 40, verdict, wholeCents });
  });

  test("cents stay within 50 of the nearest semitone", () => {
    const property = fc.property(fc.double({ min: 12, max: 88, noNaN: true }), (pitch) => {
      const { notePitch, cents } = readPitch(pitch);
      expect(Math.abs(cents)).toBeLessThanOrEqual(50);
      expect(notePitch + cents / 100).toBeCloseTo(pitch, 5);
    });
    fc.assert(property, { seed: 4 });
  });

  test("a string exactly on the wrong note is advised to tune up", () => {
    expect(readPitch(39)).toMatchObject({ notePitch: 39, cents: 0, verdict: "tuneUp" });
  });

  test("a note far from every string is rated against its nearest semitone", () => {
    expect(readPitch(69)).toMatchObject({ verdict: "inTune", distantStringAdvice: "tuneDown" });
  });

  test("a locked string is the target however far the note is", () => {
    expect(readPitch(64, setLockedString(INITIAL_TUNER_STATE, 6)).verdict).toBe("tuneDown");
  });

  test("it is null once the note has ended", () => {
    expect(createReadout(playNote([40, null]), STANDARD_PITCHES)).toBeNull();
  });

  test("an open string is spelled as its tuning spells it", () => {
    const tuning = findTuning(BUILT_IN_TUNINGS, "half-step-down");
    expect(formatPitchInTuning(39, tuning, "sharps")).toBe("E♭2");
  });
});

describe("the target string", () => {
  test("it is unchanged while the pitch fluctuates midway between two strings", () => {
    expect(playNote([42.4, 42.6, 42.45, 42.7]).targetString).toBe(6);
  });

  test("it is unchanged when that note is plucked again", () => {
    expect(playNote([42.6], playNote([42.4, null])).targetString).toBe(6);
  });

  test("it moves to a string that is clearly nearer", () => {
    expect(playNote([44.5], playNote([40])).targetString).toBe(5);
  });

  test("strings in unison are tuned in turn", () => {
    const openPitches = [62, 62, 50, 38];
    const firstState = playNote(holdPitch(62), INITIAL_TUNER_STATE, openPitches);
    expect(playNote(holdPitch(62), firstState, openPitches).tunedStrings).toEqual([1, 2]);
  });
});

describe("ticks", () => {
  test("a string that holds in tune is ticked", () => {
    expect(playNote(holdPitch(45.02)).tunedStrings).toEqual([5]);
  });

  test("a string that only passes through its note is not ticked", () => {
    expect(playNote([44.9, 44.98, 45, 45.02, 45.1, 45.02, 45, 44.9]).tunedStrings).toEqual([]);
  });

  test("a string exactly on the wrong note is not ticked", () => {
    expect(playNote(holdPitch(44)).tunedStrings).toEqual([]);
  });

  test("a tick is kept at an offset of 5 cents", () => {
    expect(playNote([...holdPitch(45), ...holdPitch(45.05)]).tunedStrings).toEqual([5]);
  });

  test("a tick is cleared at an offset of 20 cents", () => {
    expect(playNote([...holdPitch(45), ...holdPitch(44.8)]).tunedStrings).toEqual([]);
  });
});
