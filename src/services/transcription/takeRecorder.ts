import type { MicrophoneFrame } from "@/lib/audio/types";
import { encodeWavSamples } from "@/lib/audio/wav";
import { createId } from "@/lib/common/createId";
import { MAX_TAKE_DURATION_SEC } from "@/lib/transcription/types";
import type { FileService } from "@/services/files/types";
import { getSegmentPath, writeChunks } from "./takeFiles";

/** About one second, which is the most that is lost if the app is killed. */
const FRAMES_PER_SEGMENT = 22;

/** Writes microphone frames to storage as they arrive, up to MAX_TAKE_DURATION_SEC. */
export class TakeRecorder {
  readonly takeId = createId();
  durationSec = 0;
  /** After a failed write nothing more is written, so the stored take has no gap. */
  hasWriteFailed = false;
  private sampleCount = 0;
  private segmentCount = 0;
  private pendingChunks: Uint8Array[] = [];
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(private readonly files: FileService) {}

  appendFrame({ samples, sampleRate }: MicrophoneFrame): void {
    const keptSamples = samples.subarray(0, MAX_TAKE_DURATION_SEC * sampleRate - this.sampleCount);
    this.sampleCount += keptSamples.length;
    this.durationSec = this.sampleCount / sampleRate;
    this.pendingChunks.push(encodeWavSamples([keptSamples]));
    if (this.pendingChunks.length === FRAMES_PER_SEGMENT) void this.flushFrames();
  }

  /** Resolves once every frame so far is written, or `hasWriteFailed` is set. */
  flushFrames(): Promise<void> {
    if (this.pendingChunks.length === 0) return this.lastWrite;
    const chunks = this.pendingChunks;
    const path = getSegmentPath(this.takeId, this.segmentCount++);
    this.pendingChunks = [];
    this.lastWrite = this.lastWrite
      .then(() => (this.hasWriteFailed ? undefined : writeChunks(this.files, path, chunks)))
      .catch(() => {
        this.hasWriteFailed = true;
      });
    return this.lastWrite;
  }
}
