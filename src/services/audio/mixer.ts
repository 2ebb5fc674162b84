import { BUS_NAMES, type BusName } from "@/lib/playback/audioOutput";
import { createLimiterCurve, LIMITER_INPUT_RANGE } from "@/lib/playback/limiter";

/** Leaves room for a six-string chord below the limiter's knee. */
const MASTER_GAIN = 0.4;

export interface Mixer {
  master: GainNode;
  buses: Record<BusName, GainNode>;
}

/** Builds buses → master → soft limiter → speaker. Phones have no compressor node. */
export function createMixer(context: BaseAudioContext): Mixer {
  const limiter = context.createWaveShaper();
  limiter.curve = createLimiterCurve();
  limiter.connect(context.destination);

  const master = context.createGain();
  master.gain.value = MASTER_GAIN / LIMITER_INPUT_RANGE;
  master.connect(limiter);

  const busEntries = BUS_NAMES.map((busName) => {
    const bus = context.createGain();
    bus.connect(master);
    return [busName, bus];
  });
  return { master, buses: Object.fromEntries(busEntries) };
}
