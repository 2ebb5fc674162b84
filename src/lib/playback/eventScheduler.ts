import type { AudioOutput, PlayHandle } from "./audioOutput";
import { resolveSample } from "./sampleBank";
import type { SoundEvent } from "./sequence";

/** No sample rings for longer than this, so older handles can be dropped. */
const MAX_RING_SEC = 10;

interface ScheduledNote {
  handle: PlayHandle;
  startTimeSec: number;
  chokeGroup: string | undefined;
}

/** Turns events into `play` calls and tracks their handles. Times are on the audio clock. */
export class EventScheduler {
  private notes: ScheduledNote[] = [];
  private readonly lastNoteByChokeGroup = new Map<string, ScheduledNote>();

  constructor(private readonly output: AudioOutput) {}

  /** Schedules `events`, which must be in time order. Overdue events are dropped. */
  scheduleEvents(events: readonly SoundEvent[], originTimeSec: number, a4Hz: number): void {
    const nowSec = this.output.getCurrentTimeSec();
    this.notes = this.notes.filter((note) => note.startTimeSec > nowSec - MAX_RING_SEC);

    for (const { timeSec, sound, pitch, chokeGroup, ...options } of events) {
      const startTimeSec = originTimeSec + timeSec;
      if (startTimeSec < nowSec) continue;
      const { sample, rate } = resolveSample(sound, pitch, a4Hz);
      const handle = this.output.play(sample, startTimeSec, { ...options, rate });
      const note = { handle, startTimeSec, chokeGroup };
      this.notes.push(note);
      if (chokeGroup === undefined) continue;
      this.lastNoteByChokeGroup.get(chokeGroup)?.handle.stop(startTimeSec);
      this.lastNoteByChokeGroup.set(chokeGroup, note);
    }
  }

  /** Cancels the notes that start at or after `timeSec`; earlier ones ring on. */
  cancelNotesFrom(timeSec: number): void {
    const nowSec = this.output.getCurrentTimeSec();
    this.lastNoteByChokeGroup.clear();
    for (const note of this.notes) {
      if (note.startTimeSec >= timeSec) note.handle.stop(nowSec);
      else if (note.chokeGroup !== undefined) this.lastNoteByChokeGroup.set(note.chokeGroup, note);
    }
    this.notes = this.notes.filter((note) => note.startTimeSec < timeSec);
  }

  stopAllNotes(): void {
    if (this.notes.length === 0) return;
    const nowSec = this.output.getCurrentTimeSec();
    for (const note of this.notes) note.handle.stop(nowSec);
    this.notes = [];
    this.lastNoteByChokeGroup.clear();
  }
}
