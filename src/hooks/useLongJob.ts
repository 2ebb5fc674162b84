import { useCallback, useEffect, useRef, useState } from "react";
import { createJob, type Job, JobCancelledError } from "@/lib/jobs/job";

/** Each update renders the calling screen, which takes time from the job. */
const PROGRESS_INTERVAL_MS = 200;

export interface JobProgress {
  fraction: number;
  elapsedSec: number;
}

interface LongJob {
  /** Null while no job is running. */
  progress: JobProgress | null;
  /** Resolves to the result of `work`, or to null if it was cancelled. Other errors reject. */
  runJob: <Result>(work: (job: Job) => Promise<Result>) => Promise<Result | null>;
  cancelJob: () => void;
}

/** Runs one cancellable job at a time, and cancels it when the component unmounts. */
export function useLongJob(): LongJob {
  const [progress, setProgress] = useState<JobProgress | null>(null);
  const activeController = useRef<AbortController | null>(null);

  const cancelJob = useCallback(() => {
    activeController.current?.abort();
    setProgress(null);
  }, []);

  const runJob = useCallback(async <Result>(work: (job: Job) => Promise<Result>) => {
    activeController.current?.abort();
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    const startTimeMs = Date.now();
    let lastUpdateTimeMs = -Infinity;

    function handleProgress(fraction: number): void {
      if (signal.aborted || Date.now() - lastUpdateTimeMs < PROGRESS_INTERVAL_MS) return;
      lastUpdateTimeMs = Date.now();
      setProgress({ fraction, elapsedSec: (lastUpdateTimeMs - startTimeMs) / 1000 });
    }

    handleProgress(0);
    try {
      return await work(createJob({ signal, onProgress: handleProgress }));
    } catch (error) {
      if (error instanceof JobCancelledError) return null;
      throw error;
    } finally {
      if (!signal.aborted) setProgress(null);
    }
  }, []);

  useEffect(() => cancelJob, [cancelJob]);
  return { progress, runJob, cancelJob };
}
