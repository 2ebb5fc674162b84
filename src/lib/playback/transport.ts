import { createEmitter } from "@/lib/common/emitter";
import { STANDARD_A4_HZ } from "@/lib/instrument/pitch";
import type { AudioOutput } from "./audioOutput";
import { EventScheduler } from "./eventScheduler";
import { listEventSounds, type Sequence, type SoundEvent } from "./sequence";

const LOOKAHEAD_SEC = 2;
const REFILL_INTERVAL_SEC = 0.25;
/** Time allowed for scheduling, so that the first note of a sequence is never cut short. */
const SEQUENCE_LEAD_SEC = 0.03;
const PREVIEW_LEAD_SEC = 0.015;

export interface PlaybackInfo {
  /** Identifies who started the sequence, so that a screen controls only its own playback. */
  owner: string;
  /** Set for sound that plays on outside its screen; shown in the status pill and notification. */
  backgroundTitle?: string;
}

interface Playback {
  sequence: Sequence;
  /** The audio clock time of the sequence's time 0. */
  originTimeSec: number;
  scheduledUntilSec: number;
}

/** Plays one sequence at a time on the audio clock, and short previews on top of it. */
export class Transport {
  private info: PlaybackInfo | null = null;
  private playback: Playback | null = null;
  private a4Hz = STANDARD_A4_HZ;
  private readonly sequenceScheduler: EventScheduler;
  private readonly previewScheduler: EventScheduler;
  private readonly changeEmitter = createEmitter();

  constructor(readonly output: AudioOutput) {
    this.sequenceScheduler = new EventScheduler(output);
    this.previewScheduler = new EventScheduler(output);
  }

  /** Notifies the listener whenever `getPlaybackInfo` changes. */
  readonly addChangeListener = this.changeEmitter.addListener;

  /** Returns null while no sequence is loading or playing. */
  readonly getPlaybackInfo = (): PlaybackInfo | null => this.info;

  setReferencePitch(a4Hz: number): void {
    this.a4Hz = a4Hz;
  }

  /** Stops any other sequence, loads the sounds and starts `sequence` from its time 0. */
  async startSequence(sequence: Sequence, info: PlaybackInfo): Promise<void> {
    const { sounds } = sequence;
    const request = { ...info };
    this.sequenceScheduler.stopAllNotes();
    this.setPlaybackInfo(request);
    try {
      // Any await would put the sound after React's render of the tap.
      if (!this.output.areSoundsReady(sounds)) await this.output.prepareSounds(sounds);
    } catch (error) {
      if (this.info === request) this.setPlaybackInfo(null);
      throw error;
    }
    // A stop or another start during loading supersedes this request.
    if (this.info !== request) return;

    const firstEvents = sequence.getEvents(0, LOOKAHEAD_SEC);
    const originTimeSec = this.output.getCurrentTimeSec() + SEQUENCE_LEAD_SEC;
    this.sequenceScheduler.scheduleEvents(firstEvents, originTimeSec, this.a4Hz);
    this.playback = { sequence, originTimeSec, scheduledUntilSec: LOOKAHEAD_SEC };
    this.scheduleRefill(this.playback);
  }

  /**
   * Changes what is playing without moving time 0. `createNextSequence` receives the sequence time
   * from which its events take over. Its sounds must already be loaded.
   */
  replaceSequence(createNextSequence: (switchSec: number) => Sequence): void {
    const { playback } = this;
    if (!playback) return;
    const switchSec = Math.max(0, this.getElapsedSec(playback) + SEQUENCE_LEAD_SEC);
    playback.sequence = createNextSequence(switchSec);
    playback.scheduledUntilSec = this.getElapsedSec(playback) + LOOKAHEAD_SEC;
    const events = playback.sequence.getEvents(switchSec, playback.scheduledUntilSec);
    this.sequenceScheduler.replaceEvents(switchSec, events, playback.originTimeSec, this.a4Hz);
  }

  /** Stops the sequence; with `owner`, only if that owner started it. */
  stopSequence(owner?: string): void {
    if (!this.info || (owner !== undefined && this.info.owner !== owner)) return;
    this.sequenceScheduler.stopAllNotes();
    this.setPlaybackInfo(null);
  }

  /** Plays a few `events` (a tapped note, a strum) now, without disturbing the sequence. */
  async playPreview(events: readonly SoundEvent[]): Promise<void> {
    const sounds = listEventSounds(events);
    if (!this.output.areSoundsReady(sounds)) await this.output.prepareSounds(sounds);
    const originTimeSec = this.output.getCurrentTimeSec() + PREVIEW_LEAD_SEC;
    this.previewScheduler.scheduleEvents(events, originTimeSec, this.a4Hz);
  }

  stopPreviews(): void {
    this.previewScheduler.stopAllNotes();
  }

  /** Returns the sequence time that is audible now (negative just after the start), or null. */
  getPositionSec(): number | null {
    if (!this.playback) return null;
    return this.getElapsedSec(this.playback) - this.output.getOutputLatencySec();
  }

  /** Returns the audio clock time of sequence time 0, to align microphone frames, or null. */
  getOriginTimeSec(): number | null {
    return this.playback?.originTimeSec ?? null;
  }

  private setPlaybackInfo(info: PlaybackInfo | null): void {
    this.info = info;
    this.playback = null;
    this.changeEmitter.emitEvent();
  }

  private getElapsedSec(playback: Playback): number {
    return this.output.getCurrentTimeSec() - playback.originTimeSec;
  }

  private fillLookahead(playback: Playback): void {
    const untilSec = this.getElapsedSec(playback) + LOOKAHEAD_SEC;
    if (untilSec <= playback.scheduledUntilSec) return;
    const events = playback.sequence.getEvents(playback.scheduledUntilSec, untilSec);
    this.sequenceScheduler.scheduleEvents(events, playback.originTimeSec, this.a4Hz);
    playback.scheduledUntilSec = untilSec;
  }

  private scheduleRefill(playback: Playback): void {
    const refillTimeSec = Math.min(
      this.output.getCurrentTimeSec() + REFILL_INTERVAL_SEC,
      playback.originTimeSec + playback.sequence.durationSec,
    );
    this.output.scheduleCallback(refillTimeSec, () => {
      if (this.playback !== playback) return;
      if (this.getElapsedSec(playback) >= playback.sequence.durationSec) {
        this.setPlaybackInfo(null);
        return;
      }
      this.fillLookahead(playback);
      this.scheduleRefill(playback);
    });
  }
}
