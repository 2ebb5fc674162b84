import { createSpectrumAnalyzer } from "@/lib/pitch/spectrum";

export const FLUX_WINDOW_LENGTH = 512;

const MIN_BAND_HZ = 70;
/** A band spans one bin, or this fraction of its frequency where that is more. */
const BAND_WIDTH_RATIO = 0.03;
/** Each band is compared with its maximum over these earlier windows, which masks beating. */
const MIN_LAG = 2;
const MAX_LAG = 5;
/** Power ratios under which a band is inaudible: to all bands, and to the click above them. */
const MASKING_RATIO = 1e-6;
const CLICK_LEAKAGE_RATIO = 1e-6;
/** A click at full scale clips the input, which spreads far more of it into the bands. */
const CLIPPED_LEAKAGE_RATIO = 1e-4;
/** An overdriven speaker adds a low thump of up to this power ratio to the click. */
const CLICK_THUMP_RATIO = 1e-3;
const MIN_BAND_POWER = 1e-10;

export interface FluxReading {
  /** The mean rise of the bands over their recent maxima. */
  fluxDb: number;
  /** The summed power of the bands, less what a click could account for. */
  power: number;
}

function listBandEdges(binHz: number, maxHz: number): number[] {
  const maxBin = Math.min(Math.floor(maxHz / binHz), FLUX_WINDOW_LENGTH / 2);
  const edges: number[] = [];
  let bin = Math.round(MIN_BAND_HZ / binHz);
  for (; bin <= maxBin; bin += Math.ceil(bin * BAND_WIDTH_RATIO)) edges.push(bin);
  return edges;
}

function sumPowers(powers: Float32Array, startBin: number, endBin: number): number {
  let sum = 0;
  for (let bin = startBin; bin < endBin; bin++) sum += powers[bin];
  return sum;
}

function estimateLeakagePower(clickPower: number): number {
  return clickPower * (CLICK_LEAKAGE_RATIO + CLIPPED_LEAKAGE_RATIO * clickPower);
}

/** Creates a function that measures the new sound below `maxHz` in each overlapping window. */
export function createFluxMeter(
  sampleRate: number,
  maxHz: number,
): (samples: Float32Array) => FluxReading {
  const computeSpectrum = createSpectrumAnalyzer(FLUX_WINDOW_LENGTH, sampleRate);
  const edges = listBandEdges(sampleRate / FLUX_WINDOW_LENGTH, maxHz);
  const bandCount = edges.length - 1;
  // Indexed by lag. Infinity keeps a sound that precedes the capture from being an onset.
  const history = Array.from({ length: MAX_LAG + 1 }, () =>
    new Float32Array(bandCount).fill(Infinity),
  );

  return (samples) => {
    const { powers } = computeSpectrum(samples);
    const power = sumPowers(powers, edges[0], edges[bandCount]);
    const clickPower = sumPowers(powers, edges[bandCount], powers.length);
    const leakagePower = estimateLeakagePower(clickPower);
    const floorPower = MIN_BAND_POWER + MASKING_RATIO * power + leakagePower;
    history.unshift(...history.splice(MAX_LAG));

    let logRiseSum = 0;
    for (let band = 0; band < bandCount; band++) {
      let recentPower = 0;
      for (let lag = MIN_LAG; lag <= MAX_LAG; lag++) {
        if (history[lag][band] > recentPower) recentPower = history[lag][band];
      }
      const bandPower = sumPowers(powers, edges[band], edges[band + 1]);
      const rise = bandPower / (recentPower + floorPower);
      if (rise > 1) logRiseSum += Math.log10(rise);
      // A band that the click hides keeps its earlier power, so that its rise is seen afterwards.
      history[0][band] = bandPower < leakagePower ? recentPower : bandPower;
    }
    return {
      fluxDb: (10 * logRiseSum) / bandCount,
      power: Math.max(0, power - CLICK_THUMP_RATIO * clickPower),
    };
  };
}
