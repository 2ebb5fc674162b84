/** An audio output with a manual clock, which records every note in `notes`. */
export function createRecordingAudioOutput() {
  let currentTimeSec = 0;
  const callbacks = [];
  const preparedSounds = new Set();

  const output = {
    notes: [],
    busGains: {},
    prepareSounds: async (sounds) => sounds.forEach((sound) => preparedSounds.add(sound)),
    areSoundsReady: (sounds) => sounds.every((sound) => preparedSounds.has(sound)),
    preloadSounds: async () => {},
    getCurrentTimeSec: () => currentTimeSec,
    getOutputLatencySec: () => 0,

    play(sample, atTime, options = {}) {
      const pitch = Math.round(sample.pitch + 12 * Math.log2(options.rate ?? 1));
      const note = { sound: sample.sound, pitch, atTime, stopTime: Infinity, ...options };
      output.notes.push(note);
      return {
        stop(stopTime) {
          note.stopTime = Math.min(note.stopTime, stopTime);
        },
        cancelStop() {
          note.stopTime = Infinity;
        },
      };
    },
    scheduleCallback(atTime, callback) {
      // An audio event arrives a little after its time.
      callbacks.push({ atTime: atTime + 0.005, callback });
      callbacks.sort((left, right) => left.atTime - right.atTime);
    },
    setBusGain(bus, gain) {
      output.busGains[bus] = gain;
    },

    /** Lists the notes that were not cancelled before their start. */
    getAudibleNotes: () => output.notes.filter((note) => note.stopTime > note.atTime),

    advanceClock(durationSec) {
      const endTimeSec = currentTimeSec + durationSec;
      while (callbacks.length > 0 && callbacks[0].atTime <= endTimeSec) {
        const { atTime, callback } = callbacks.shift();
        currentTimeSec = Math.max(currentTimeSec, atTime);
        callback();
      }
      currentTimeSec = endTimeSec;
    },
    /** Advances the clock without delivering audio events, as a blocked thread does. */
    blockThread(durationSec) {
      currentTimeSec += durationSec;
    },
  };
  return output;
}
