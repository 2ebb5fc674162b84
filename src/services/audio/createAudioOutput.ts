import type { Unsubscribe } from "@/lib/common/emitter";
import type { SoundName } from "@/lib/instrument/sounds";
import type { AudioOutput, Sample } from "@/lib/playback/audioOutput";
import { SAMPLE_PITCHES } from "@/lib/playback/sampleBank";
import { createMixer, type Mixer } from "./mixer";
import type { AudioDevice } from "./types";
import { startVoice } from "./voice";

/** After this much silence the session is released, so that the audio thread stops using power. */
const IDLE_TIMEOUT_MS = 20_000;
const BUS_GAIN_TIME_CONSTANT_SEC = 0.01;
const SILENT_BUFFER_FRAME_COUNT = 256;

export function createAudioOutput(
  device: AudioDevice,
  readSample: (sample: Sample) => Promise<Uint8Array<ArrayBuffer>>,
): AudioOutput {
  const loadBySound = new Map<SoundName, Promise<void>>();
  const buffersBySound = new Map<SoundName, Map<number, AudioBuffer>>();
  // On phones a source that is garbage-collected never reports its end, so each is held until then.
  const activeSources = new Set<AudioBufferSourceNode>();
  let mixer: Mixer | null = null;
  let silentBuffer: AudioBuffer | null = null;
  let sessionClaim: Promise<Unsubscribe> | null = null;
  let isSessionActive = false;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function getMixer(): Mixer {
    mixer ??= createMixer(device.getContext());
    return mixer;
  }

  function releaseSession(): void {
    // A failed claim holds nothing, and its error went to the caller of prepareSounds.
    sessionClaim?.then((releaseClaim) => releaseClaim()).catch(() => {});
    sessionClaim = null;
    isSessionActive = false;
  }

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => {
      if (activeSources.size === 0) releaseSession();
    }, IDLE_TIMEOUT_MS);
  }

  async function claimSession(): Promise<void> {
    restartIdleTimer();
    sessionClaim ??= device.claimSession("playback");
    const claim = sessionClaim;
    try {
      await claim;
      // An interruption may have released the claim while it was pending.
      if (sessionClaim === claim) isSessionActive = true;
    } catch (error) {
      sessionClaim = null;
      throw error;
    }
  }

  function trackSource(source: AudioBufferSourceNode, onEnded: () => void): void {
    activeSources.add(source);
    device.setEndedHandler(source, () => {
      device.setEndedHandler(source, null);
      source.disconnect();
      activeSources.delete(source);
      onEnded();
      if (activeSources.size === 0) restartIdleTimer();
    });
  }

  async function decodeSound(sound: SoundName): Promise<void> {
    const entries = SAMPLE_PITCHES[sound].map(async (pitch) => {
      const bytes = await readSample({ sound, pitch });
      // The context's decoder resamples to the context's rate, which phones require.
      return [pitch, await device.getContext().decodeAudioData(bytes.buffer)] as const;
    });
    buffersBySound.set(sound, new Map(await Promise.all(entries)));
  }

  async function loadSound(sound: SoundName): Promise<void> {
    const load = loadBySound.get(sound) ?? decodeSound(sound);
    loadBySound.set(sound, load);
    try {
      await load;
    } catch (error) {
      loadBySound.delete(sound);
      throw error;
    }
  }

  async function preloadSounds(sounds: readonly SoundName[]): Promise<void> {
    await Promise.all(sounds.map(loadSound));
  }

  // The system deactivates an interrupted session, so the next sound has to claim it again.
  device.addInterruptionListener(releaseSession);

  return {
    preloadSounds,
    areSoundsReady: (sounds) =>
      isSessionActive && sounds.every((sound) => buffersBySound.has(sound)),

    async prepareSounds(sounds) {
      await Promise.all([claimSession(), preloadSounds(sounds)]);
      getMixer();
    },

    play(sample, atTime, options = {}) {
      const buffer = buffersBySound.get(sample.sound)?.get(sample.pitch);
      if (!buffer) throw new Error(`Sample ${sample.sound}/${sample.pitch} is not loaded`);
      const destination = options.bus ? getMixer().buses[options.bus] : getMixer().master;
      const voice = startVoice(buffer, destination, atTime, options);
      trackSource(voice.source, () => voice.envelope.disconnect());
      return {
        stop(stopTimeSec) {
          if (activeSources.has(voice.source)) voice.stop(stopTimeSec);
        },
        cancelStop() {
          if (activeSources.has(voice.source)) voice.cancelStop();
        },
      };
    },

    scheduleCallback(atTime, callback) {
      const context = device.getContext();
      silentBuffer ??= context.createBuffer(1, SILENT_BUFFER_FRAME_COUNT, context.sampleRate);
      const source = context.createBufferSource();
      source.buffer = silentBuffer;
      source.connect(getMixer().master);
      trackSource(source, callback);
      source.start(atTime);
    },

    setBusGain(bus, gain) {
      const nowSec = device.getContext().currentTime;
      getMixer().buses[bus].gain.setTargetAtTime(gain, nowSec, BUS_GAIN_TIME_CONSTANT_SEC);
    },

    getCurrentTimeSec: () => device.getContext().currentTime,
    getOutputLatencySec: device.getOutputLatencySec,
  };
}
