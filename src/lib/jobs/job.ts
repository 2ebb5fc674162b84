/** The longest a job holds the JavaScript thread before it lets the screen update. */
const TIME_SLICE_MS = 40;

export class JobCancelledError extends Error {
  constructor() {
    super("The job was cancelled");
    this.name = "JobCancelledError";
  }
}

/** The handle through which long work reports progress and learns of cancellation. */
export interface Job {
  /**
   * Await this between steps with a `fraction` from 0 to 1. It yields to the event loop when the
   * time slice is used up, and throws JobCancelledError once the job is cancelled.
   */
  reportProgress: (fraction: number) => Promise<void>;
}

interface JobOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export function createJob({ signal, onProgress }: JobOptions = {}): Job {
  let sliceStartMs = Date.now();
  return {
    async reportProgress(fraction) {
      if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
        onProgress?.(fraction);
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStartMs = Date.now();
      }
      if (signal?.aborted) throw new JobCancelledError();
    },
  };
}

/** Maps a step's own 0–1 progress onto the `startFraction`–`endFraction` part of `job`. */
export function createSubJob(job: Job, startFraction: number, endFraction: number): Job {
  return {
    reportProgress: (fraction) =>
      job.reportProgress(startFraction + fraction * (endFraction - startFraction)),
  };
}
