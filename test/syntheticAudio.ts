// Seeded synthetic audio for unit tests, browser tests and benchmarks.
import { FRAME_SIZE, type MicrophoneFrame, type PcmAudio } from "@/lib/audio/types";
import { convertPitchToHz } from "@/lib/instrument/pitch";
import { computeMeanSquare } from "@/lib/pitch/level";
import { createRandom } from "./createRandom";

export const SAMPLE_RATE = 48_000;

const MAX_PARTIAL_COUNT = 16;
const MAX_PARTIAL_HZ = 6000;
const RELEASE_SEC = 0.01;
/** Oscillators keep one frequency for this many samples. */
const BLOCK_SIZE = 128;

interface SignalOptions {
  durationSec: number;
  /** RMS level relative to full scale; a pluck's level is that of its start. */
  levelDbfs?: number;
  sampleRate?: number;
  seed?: number;
}

interface PluckOptions extends SignalOptions {
  /** A peg being turned. */
  glideCentsPerSec?: number;
}

export interface TimedPluck {
  timeSec: number;
  /** One pitch for a note or several for a strum, in playing order. Fractions detune. */
  pitches: readonly number[];
  /** The strings are muted after this time; the default is 1 s. */
  durationSec?: number;
  /** The level of each string. */
  levelDbfs?: number;
  /** The time between neighbouring strings; the default is 8 ms. */
  strumIntervalSec?: number;
}

function scaleToLevel(samples: Float32Array, meanSquare: number, levelDbfs: number): Float32Array {
  const gain = 10 ** (levelDbfs / 20) / Math.sqrt(meanSquare);
  for (let index = 0; index < samples.length; index++) samples[index] *= gain;
  return samples;
}

interface Oscillator {
  radiansPerSample: number;
  amplitude: number;
  phase: number;
  decayPerSample: number;
  glidePerBlock: number;
}

/** Adds a decaying sine to `samples` by rotating a phasor, which is far faster than Math.sin. */
function addOscillator(samples: Float32Array, oscillator: Oscillator): void {
  let { radiansPerSample } = oscillator;
  let real = oscillator.amplitude * Math.cos(oscillator.phase);
  let imaginary = oscillator.amplitude * Math.sin(oscillator.phase);
  for (let blockStart = 0; blockStart < samples.length; blockStart += BLOCK_SIZE) {
    const cosine = oscillator.decayPerSample * Math.cos(radiansPerSample);
    const sine = oscillator.decayPerSample * Math.sin(radiansPerSample);
    const blockEnd = Math.min(samples.length, blockStart + BLOCK_SIZE);
    for (let index = blockStart; index < blockEnd; index++) {
      samples[index] += imaginary;
      const nextReal = real * cosine - imaginary * sine;
      imaginary = real * sine + imaginary * cosine;
      real = nextReal;
    }
    radiansPerSample *= oscillator.glidePerBlock;
  }
}

export function createSilence({
  durationSec,
  sampleRate = SAMPLE_RATE,
}: SignalOptions): Float32Array {
  return new Float32Array(Math.round(durationSec * sampleRate));
}

export function createSine(frequencyHz: number, options: SignalOptions): Float32Array {
  const { levelDbfs = -20, sampleRate = SAMPLE_RATE } = options;
  const samples = createSilence(options);
  addOscillator(samples, {
    radiansPerSample: (2 * Math.PI * frequencyHz) / sampleRate,
    amplitude: Math.SQRT2 * 10 ** (levelDbfs / 20),
    phase: 0,
    decayPerSample: 1,
    glidePerBlock: 1,
  });
  return samples;
}

/** Creates a stiff, decaying string whose first partial is exactly `pitch`, muted at its end. */
export function createPluck(pitch: number, options: PluckOptions): Float32Array {
  const { levelDbfs = -22, sampleRate = SAMPLE_RATE, seed = 1, glideCentsPerSec = 0 } = options;
  const getRandom = createRandom(seed);
  const fundamentalHz = convertPitchToHz(pitch);
  const inharmonicity = (fundamentalHz < 70 ? 3e-4 : 1e-4) * (0.2 + 0.8 * getRandom());
  const pluckPosition = 0.11 + 0.12 * getRandom();
  const partialCount = Math.min(MAX_PARTIAL_COUNT, Math.floor(MAX_PARTIAL_HZ / fundamentalHz));
  const samples = createSilence(options);

  let meanSquare = 0;
  for (let harmonic = 1; harmonic <= partialCount; harmonic++) {
    const stretch = Math.sqrt((1 + inharmonicity * harmonic ** 2) / (1 + inharmonicity));
    const frequencyHz = harmonic * fundamentalHz * stretch;
    const amplitude = Math.sin(Math.PI * harmonic * pluckPosition) / harmonic ** 1.2;
    meanSquare += amplitude ** 2 / 2;
    addOscillator(samples, {
      radiansPerSample: (2 * Math.PI * frequencyHz) / sampleRate,
      amplitude,
      phase: 2 * Math.PI * getRandom(),
      decayPerSample: Math.exp(-(0.7 + 0.15 * harmonic + frequencyHz / 900) / sampleRate),
      glidePerBlock: 2 ** ((glideCentsPerSec * BLOCK_SIZE) / sampleRate / 1200),
    });
  }

  const releaseLength = Math.min(samples.length, Math.round(RELEASE_SEC * sampleRate));
  for (let offset = 0; offset < releaseLength; offset++) {
    samples[samples.length - 1 - offset] *= offset / releaseLength;
  }
  return scaleToLevel(samples, meanSquare, levelDbfs);
}

/** Creates room-like noise: white noise under a low-frequency rumble. */
export function createNoise(options: SignalOptions): Float32Array {
  const getRandom = createRandom(options.seed ?? 1);
  const samples = createSilence(options);
  let rumble = 0;
  for (let index = 0; index < samples.length; index++) {
    rumble = 0.98 * rumble + 0.4 * (getRandom() - 0.5);
    samples[index] = rumble + getRandom() - 0.5;
  }
  return scaleToLevel(samples, computeMeanSquare(samples), options.levelDbfs ?? -55);
}

function addSignal(target: Float32Array, signal: Float32Array, startIndex: number): void {
  const length = Math.min(signal.length, target.length - startIndex);
  for (let index = 0; index < length; index++) target[startIndex + index] += signal[index];
}

/** Renders notes and strums at given times into one signal of `options.durationSec`. */
export function renderPlucks(plucks: readonly TimedPluck[], options: SignalOptions): Float32Array {
  const { sampleRate = SAMPLE_RATE } = options;
  const samples = createSilence(options);
  let seed = 1000 * (options.seed ?? 1);
  for (const pluck of plucks) {
    const { durationSec = 1, levelDbfs = options.levelDbfs, strumIntervalSec = 0.008 } = pluck;
    pluck.pitches.forEach((pitch, index) => {
      const signal = createPluck(pitch, { durationSec, levelDbfs, sampleRate, seed: seed++ });
      const startSec = pluck.timeSec + index * strumIntervalSec;
      addSignal(samples, signal, Math.round(startSec * sampleRate));
    });
  }
  return samples;
}

/** Sums `signals`, all from time 0. The result is as long as the longest. */
export function mixSignals(...signals: Float32Array[]): Float32Array {
  const samples = new Float32Array(Math.max(...signals.map((signal) => signal.length)));
  for (const signal of signals) addSignal(samples, signal, 0);
  return samples;
}

export function concatenateSignals(...signals: Float32Array[]): Float32Array {
  const samples = new Float32Array(signals.reduce((sum, signal) => sum + signal.length, 0));
  let startIndex = 0;
  for (const signal of signals) {
    samples.set(signal, startIndex);
    startIndex += signal.length;
  }
  return samples;
}

export function createPcmAudio(samples: Float32Array, sampleRate: number = SAMPLE_RATE): PcmAudio {
  return { channels: [samples], sampleRate };
}

/** Splits `samples` into whole microphone frames; a shorter remainder is dropped. */
export function splitIntoFrames(
  samples: Float32Array,
  sampleRate: number = SAMPLE_RATE,
  startTimeSec: number = 0,
): MicrophoneFrame[] {
  return Array.from({ length: Math.floor(samples.length / FRAME_SIZE) }, (_, frameIndex) => ({
    samples: samples.slice(frameIndex * FRAME_SIZE, (frameIndex + 1) * FRAME_SIZE),
    sampleRate,
    timeSec: startTimeSec + (frameIndex * FRAME_SIZE) / sampleRate,
  }));
}
