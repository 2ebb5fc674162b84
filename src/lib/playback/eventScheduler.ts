import type { AudioOutput, PlayHandle } from "./audioOutput";
import { MAX_RING_SEC, resolveSample } from "./sampleBank";
import type { SoundEvent } from "./sequence";

/** The audio thread may already be rendering a note that starts sooner than this. */
const MIN_CANCEL_LEAD_SEC = 0.015;

interface ScheduledNote {
  event: SoundEvent;
  handle: PlayHandle;
  startTimeSec: number;
}

function isSameEvent(left: SoundEvent, right: SoundEvent | undefined): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Turns events into `play` calls and tracks their handles. Times are on the audio clock. */
export class EventScheduler {
  private notes: ScheduledNote[] = [];
  private lastNoteByChokeGroup = new Map<string, ScheduledNote>();

  constructor(private readonly output: AudioOutput) {}

  /** Schedules `events`, which must be in time order. Overdue events are dropped. */
  scheduleEvents(events: readonly SoundEvent[], originTimeSec: number, a4Hz: number): void {
    const nowSec = this.output.getCurrentTimeSec();
    this.notes = this.notes.filter((note) => note.startTimeSec > nowSec - MAX_RING_SEC);

    for (const event of events) {
      const { timeSec, sound, pitch, chokeGroup, ...options } = event;
      const startTimeSec = originTimeSec + timeSec;
      if (startTimeSec < nowSec) continue;
      const { sample, rate } = resolveSample(sound, pitch, a4Hz);
      const handle = this.output.play(sample, startTimeSec, { ...options, rate });
      const note = { event, handle, startTimeSec };
      this.notes.push(note);
      if (chokeGroup === undefined) continue;
      this.lastNoteByChokeGroup.get(chokeGroup)?.handle.stop(startTimeSec);
      this.lastNoteByChokeGroup.set(chokeGroup, note);
    }
  }

  /**
   * Replaces the notes from sequence time `fromSec` on with `events`. Notes before the first
   * difference stay scheduled, so that a stall during the replacement cannot lose them.
   */
  replaceEvents(
    fromSec: number,
    events: readonly SoundEvent[],
    originTimeSec: number,
    a4Hz: number,
  ): void {
    const elapsedSec = this.output.getCurrentTimeSec() - originTimeSec;
    const cutoffSec = Math.max(fromSec, elapsedSec + MIN_CANCEL_LEAD_SEC);
    const nextEvents = events.filter((event) => event.timeSec >= cutoffSec);
    const pendingNotes = this.notes.filter((note) => note.event.timeSec >= cutoffSec);
    const changedIndex = pendingNotes.findIndex(
      (note, index) => !isSameEvent(note.event, nextEvents[index]),
    );
    const unchangedCount = changedIndex === -1 ? pendingNotes.length : changedIndex;

    this.cancelLastNotes(pendingNotes.length - unchangedCount);
    this.scheduleEvents(nextEvents.slice(unchangedCount), originTimeSec, a4Hz);
  }

  stopAllNotes(): void {
    if (this.notes.length > 0) this.cancelLastNotes(this.notes.length);
  }

  /** Stops the last `noteCount` notes now, and lets the notes that they choked ring on. */
  private cancelLastNotes(noteCount: number): void {
    const nowSec = this.output.getCurrentTimeSec();
    for (const note of this.notes.splice(this.notes.length - noteCount)) note.handle.stop(nowSec);

    const previousLastNotes = this.lastNoteByChokeGroup;
    this.lastNoteByChokeGroup = new Map();
    for (const note of this.notes) {
      const { chokeGroup } = note.event;
      if (chokeGroup !== undefined) this.lastNoteByChokeGroup.set(chokeGroup, note);
    }
    for (const [chokeGroup, note] of this.lastNoteByChokeGroup) {
      if (previousLastNotes.get(chokeGroup) !== note) note.handle.cancelStop();
    }
  }
}
