import { convertHzToPitch } from "@/lib/instrument/pitch";
import { estimateNoiseFloor, findSpectralPeaks } from "@/lib/pitch/peaks";
import { createSpectrumAnalyzer } from "@/lib/pitch/spectrum";

const FFT_SIZE = 4096;
/** About 3 kHz, which holds the second harmonic of the highest fret. */
const BIN_COUNT = 1024;
/** About 1 kHz. Searched apart, so that a bright tone's overtones do not crowd out the notes. */
const LOW_BIN_COUNT = 340;
/** A shorter window has no gaps between a low note's partials, and overestimates the noise. */
const MIN_RESOLVED_SEC = 0.2;
const NOISE_FLOOR_SCALE = 0.5;
const HARMONIC_TOLERANCE_SEMITONES = 0.45;
/** Below 1, so that a string that is plucked again keeps some of its weight. */
const PRIOR_GAIN = 0.7;
const MIN_RETAINED_RATIO = 0.1;

/** A sinusoid that sounds after an onset. */
export interface SoundPartial {
  /** Fractional, at the user's A4. */
  pitch: number;
  amplitude: number;
  /** The amplitude at the same frequency just before the onset. */
  priorAmplitude: number;
}

/** Receives up to 4,096 samples from after an onset, and others from just before it. */
type FindPartials = (samples: Float32Array, priorSamples: Float32Array) => SoundPartial[];

/** Creates a function that lists the partials of a sound. */
export function createPartialFinder(sampleRate: number, a4Hz: number): FindPartials {
  const computeSpectrum = createSpectrumAnalyzer(FFT_SIZE, sampleRate);
  const computePriorSpectrum = createSpectrumAnalyzer(FFT_SIZE / 2, sampleRate);

  return (samples, priorSamples) => {
    const fullSpectrum = computeSpectrum(samples.subarray(0, FFT_SIZE));
    const spectrum = { ...fullSpectrum, powers: fullSpectrum.powers.subarray(0, BIN_COUNT) };
    const resolvedRatio = Math.min(1, samples.length / sampleRate / MIN_RESOLVED_SEC);
    const floorScale = NOISE_FLOOR_SCALE * resolvedRatio ** 3;
    const noiseFloor = estimateNoiseFloor(spectrum).map((power) => power * floorScale);
    const prior = computePriorSpectrum(priorSamples.subarray(-FFT_SIZE / 2));
    const lowSpectrum = { ...spectrum, powers: spectrum.powers.subarray(0, LOW_BIN_COUNT + 2) };
    const highPeaks = findSpectralPeaks(spectrum, noiseFloor).filter(
      ({ frequencyHz }) => Math.round(frequencyHz / spectrum.binHz) > LOW_BIN_COUNT,
    );
    const peaks = [...findSpectralPeaks(lowSpectrum, noiseFloor), ...highPeaks];
    return peaks.map(({ frequencyHz, amplitude }) => ({
      pitch: convertHzToPitch(frequencyHz, a4Hz),
      amplitude,
      priorAmplitude: Math.sqrt(prior.powers[Math.round(frequencyHz / prior.binHz)]),
    }));
  };
}

/** Returns how much of `partial` is new, so that strings that ring on count for little. */
export function getNewAmplitude({ amplitude, priorAmplitude }: SoundPartial): number {
  return Math.max(amplitude - PRIOR_GAIN * priorAmplitude, MIN_RETAINED_RATIO * amplitude);
}

/** Returns which harmonic of `pitch` lies at `partialPitch`, or 0 if none does. */
export function findHarmonicNumber(partialPitch: number, pitch: number): number {
  const interval = partialPitch - pitch;
  const harmonicNumber = Math.max(1, Math.round(2 ** (interval / 12)));
  const deviation = Math.abs(interval - getHarmonicInterval(harmonicNumber));
  return deviation <= HARMONIC_TOLERANCE_SEMITONES ? harmonicNumber : 0;
}

/** Returns the semitones from a fundamental up to its harmonic. */
export function getHarmonicInterval(harmonicNumber: number): number {
  return 12 * Math.log2(harmonicNumber);
}
