import type { Page } from "@playwright/test";

/** Times in seconds are on the audio clock, and `scheduledAtMs` is on the page's. */
interface SoundLogEntry {
  sound: string;
  pitch: number;
  exactPitch: number;
  timeSec: number;
  leadSec: number;
  scheduledAtMs: number;
  stopTimeSec?: number;
}

declare global {
  interface Window {
    soundLog: SoundLogEntry[];
  }
}

/** Runs in the page: observes Web Audio, and logs each bundled sample that is started. */
export function installSoundLog(): void {
  const samplePathPattern = /samples\/(\w+)\/(\d+)\./;
  const sampleByObject = new WeakMap<object, string[] | null | undefined>();
  const entryBySource = new WeakMap<AudioBufferSourceNode, SoundLogEntry>();
  window.soundLog = [];

  const { arrayBuffer } = Response.prototype;
  Response.prototype.arrayBuffer = async function () {
    const bytes = await arrayBuffer.call(this);
    sampleByObject.set(bytes, samplePathPattern.exec(decodeURIComponent(this.url)));
    return bytes;
  };

  const { decodeAudioData } = BaseAudioContext.prototype;
  BaseAudioContext.prototype.decodeAudioData = async function (bytes) {
    const buffer = await decodeAudioData.call(this, bytes);
    sampleByObject.set(buffer, sampleByObject.get(bytes));
    return buffer;
  };

  const { start, stop } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (timeSec = 0, ...otherArguments) {
    const [, sound, samplePitch] = (this.buffer && sampleByObject.get(this.buffer)) ?? [];
    if (sound) {
      const exactPitch = Number(samplePitch) + 12 * Math.log2(this.playbackRate.value);
      const leadSec = timeSec - this.context.currentTime;
      const entry = {
        sound,
        pitch: Math.round(exactPitch),
        exactPitch,
        timeSec,
        leadSec,
        scheduledAtMs: performance.now(),
      };
      entryBySource.set(this, entry);
      window.soundLog.push(entry);
    }
    start.call(this, timeSec, ...otherArguments);
  };
  AudioBufferSourceNode.prototype.stop = function (timeSec) {
    const entry = entryBySource.get(this);
    if (entry) entry.stopTimeSec = timeSec;
    stop.call(this, timeSec);
  };
}

/** Lists the notes scheduled so far and not cancelled, in time order. */
export async function getScheduledNotes(page: Page): Promise<SoundLogEntry[]> {
  const soundLog = await page.evaluate(() => window.soundLog);
  return soundLog
    .filter(({ timeSec, stopTimeSec = Infinity }) => stopTimeSec > timeSec)
    .sort((left, right) => left.timeSec - right.timeSec);
}

export async function getScheduledPitches(page: Page): Promise<number[]> {
  return (await getScheduledNotes(page)).map((note) => note.pitch);
}
