import { distortLikeSpeaker } from "@test/phoneSpeaker";
import { buildBeat, buildScore } from "@test/scoreBuilders";
import { scoreExercise } from "@test/scoreExercise";
import {
  createNoise,
  createSilence,
  mixSignals,
  renderPlucks,
  splitIntoFrames,
} from "@test/syntheticAudio";
import { BUILT_IN_TUNINGS, STANDARD_TUNING } from "@/lib/instrument/tuning";
import {
  CALIBRATION_DURATION_SEC,
  createCalibrationSequence,
  createLatencyMeter,
} from "@/lib/listening/calibration";
import { renderNarrowClick } from "@/lib/listening/narrowClick";
import { createTrack } from "@/lib/score/create";
import { createTimingExercise } from "../builders";
import { createScoreExercise } from "../createDrillExercise";
import { createListeningSequence } from "../sequences";

const SOUND_OPTIONS = { tunings: BUILT_IN_TUNINGS, guitarSound: "steel", wearsHeadphones: false };

/** Renders the clicks of `sequence` as a microphone beside the speaker hears them. */
function captureClicks(sequence, { delaySec = 0, ...options }) {
  const samples = createSilence(options);
  for (const { timeSec, pitch } of sequence.getEvents(0, options.durationSec)) {
    samples.set(
      renderNarrowClick(pitch, options.sampleRate),
      Math.round((timeSec + delaySec) * options.sampleRate),
    );
  }
  return splitIntoFrames(
    mixSignals(distortLikeSpeaker(samples), createNoise(options)),
    options.sampleRate,
  );
}

describe("the click through a speaker", () => {
  const exercise = createTimingExercise({
    notesPerBeat: 1,
    tuning: STANDARD_TUNING,
    tempo: 200,
    measureCount: 1,
  });
  const sequence = createListeningSequence(exercise, SOUND_OPTIONS);

  it.each([44_100, 48_000])("is not scored at %i Hz", (sampleRate) => {
    const { marks } = scoreExercise(
      exercise,
      captureClicks(sequence, { durationSec: 3, sampleRate }),
    );
    expect(marks).toMatchObject(Array(4).fill({ kind: "missed", isSilent: true }));
  });

  it("does not hide notes that are 30 dB quieter", () => {
    const options = { durationSec: 3, sampleRate: 48_000 };
    const plucks = [1.2, 1.5, 1.8, 2.1].map((timeSec) => ({
      timeSec,
      pitches: [55],
      durationSec: 0.25,
      levelDbfs: -35,
    }));
    const guitarFrames = splitIntoFrames(renderPlucks(plucks, options));
    const frames = captureClicks(sequence, options).map((frame, index) => ({
      ...frame,
      samples: mixSignals(frame.samples, guitarFrames[index].samples),
    }));
    expect(scoreExercise(exercise, frames).percent).toBe(100);
  });
});

describe("while the microphone is scored", () => {
  const score = buildScore();
  for (const [index, instrument] of ["bass", "drums"].entries()) {
    const track = createTrack({
      name: instrument,
      instrument,
      order: index + 1,
      timeSigs: ["4/4"],
      tuning: STANDARD_TUNING,
    });
    track.measures[0].beats = [
      buildBeat(4, [instrument === "drums" ? [0, 0, { drumPitch: 38 }] : [1, 0]]),
    ];
    score.tracks.push(track);
  }

  function listSounds(wearsHeadphones) {
    const exercise = createScoreExercise(score, score.tracks[0].id, undefined);
    const sequence = createListeningSequence(exercise, { ...SOUND_OPTIONS, wearsHeadphones });
    return [...new Set(sequence.getEvents(0, 10).map(({ sound }) => sound))].sort();
  }

  it("only the click sounds", () => {
    expect(listSounds(false)).toEqual(["click"]);
  });

  it("headphones add the backing, but not the player's part", () => {
    expect(listSounds(true)).toEqual(["bass", "click", "drums"]);
  });
});

describe("calibration", () => {
  const options = { durationSec: CALIBRATION_DURATION_SEC, sampleRate: 12_000 };
  const sequence = createCalibrationSequence();

  function measureLatencyMs(frames) {
    const meter = createLatencyMeter(options.sampleRate);
    frames.forEach(meter.pushFrame);
    return meter.getLatencyMs();
  }

  function measurePlucks(getDelaySec) {
    const plucks = sequence.getEvents(0, Infinity).map(({ timeSec }, index) => ({
      timeSec: timeSec + getDelaySec(index),
      pitches: [55],
      durationSec: 0.2,
    }));
    return measureLatencyMs(splitIntoFrames(renderPlucks(plucks, options), options.sampleRate));
  }

  it("times the click itself", () => {
    const latencyMs = measureLatencyMs(captureClicks(sequence, { ...options, delaySec: 0.18 }));
    expect(Math.abs(latencyMs - 180)).toBeLessThanOrEqual(10);
  });

  it("times notes that are played on the click", () => {
    expect(Math.abs(measurePlucks(() => 0.09) - 90)).toBeLessThanOrEqual(10);
  });

  it("fails on unsteady notes", () => {
    expect(measurePlucks((index) => 0.05 * index)).toBeNull();
  });

  it("fails in silence", () => {
    expect(measureLatencyMs(splitIntoFrames(createNoise(options), options.sampleRate))).toBeNull();
  });
});
