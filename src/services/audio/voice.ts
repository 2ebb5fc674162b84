import type { PlayHandle, PlayOptions } from "@/lib/playback/audioOutput";
import { MAX_RING_SEC } from "@/lib/playback/sampleBank";

const RELEASE_TIME_CONSTANT_SEC = 0.01;
/** Eight time constants, by which the release has fallen 70 dB. */
const RELEASE_DURATION_SEC = 0.08;
const PICK_ATTACK_SEC = 0.05;
const LEGATO_TIME_CONSTANT_SEC = 0.002;
const CENTS_PER_SEMITONE = 100;

/** One sounding sample with its amplitude envelope. */
export interface Voice extends PlayHandle {
  source: AudioBufferSourceNode;
  envelope: GainNode;
}

export function startVoice(
  buffer: AudioBuffer,
  destination: AudioNode,
  atTime: number,
  { rate = 1, gain = 1, durationSec, pitchCurve = [], legato = false }: PlayOptions,
): Voice {
  const source = destination.context.createBufferSource();
  const envelope = destination.context.createGain();
  source.buffer = buffer;
  source.playbackRate.value = rate;
  source.connect(envelope);
  envelope.connect(destination);

  pitchCurve.forEach(({ offsetSec, semitones }, index) => {
    const cents = semitones * CENTS_PER_SEMITONE;
    if (index === 0) source.detune.setValueAtTime(cents, atTime + offsetSec);
    else source.detune.linearRampToValueAtTime(cents, atTime + offsetSec);
  });

  envelope.gain.value = legato ? 0 : gain;
  if (legato) envelope.gain.setTargetAtTime(gain, atTime, LEGATO_TIME_CONSTANT_SEC);
  source.start(atTime, legato ? PICK_ATTACK_SEC : 0);

  let releaseTimeSec = Infinity;
  function stop(stopTimeSec: number): void {
    if (stopTimeSec >= releaseTimeSec) return;
    releaseTimeSec = stopTimeSec;
    if (stopTimeSec <= atTime) {
      source.stop(stopTimeSec);
      return;
    }
    envelope.gain.cancelScheduledValues(stopTimeSec);
    envelope.gain.setTargetAtTime(0, stopTimeSec, RELEASE_TIME_CONSTANT_SEC);
    source.stop(stopTimeSec + RELEASE_DURATION_SEC);
  }

  function cancelStop(): void {
    // A source's stop time can be replaced but not removed.
    const endTimeSec = atTime + (durationSec ?? MAX_RING_SEC);
    if (releaseTimeSec >= endTimeSec) return;
    envelope.gain.cancelScheduledValues(releaseTimeSec);
    releaseTimeSec = Infinity;
    stop(endTimeSec);
  }

  if (durationSec !== undefined) stop(atTime + durationSec);
  return { source, envelope, stop, cancelStop };
}
