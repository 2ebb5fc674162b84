import { useState } from "react";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { type JobProgress, useLongJob } from "@/hooks/useLongJob";
import { useTranslation } from "@/hooks/useTranslation";
import type { Job } from "@/lib/jobs/job";
import { StemError } from "@/lib/stems/types";

type TaskName = "decode" | "preview" | "process";

export interface ActiveTask extends JobProgress {
  name: TaskName;
}

export interface StemTask {
  activeTask: ActiveTask | null;
  /** Why the last task failed, in the user's words. */
  errorMessage: string | null;
  /** Resolves to null if `work` is cancelled or fails. */
  runTask: <Result>(name: TaskName, work: (job: Job) => Promise<Result>) => Promise<Result | null>;
  cancelTask: () => void;
}

/** Runs the tool's long steps one at a time, with the screen kept awake. */
export function useStemTask(): StemTask {
  const { t } = useTranslation();
  const { progress, runJob, cancelJob } = useLongJob();
  const [taskName, setTaskName] = useState<TaskName>("decode");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useKeepScreenAwake(progress !== null);

  return {
    activeTask: progress && { ...progress, name: taskName },
    errorMessage,
    cancelTask: cancelJob,
    async runTask(name, work) {
      setTaskName(name);
      setErrorMessage(null);
      try {
        return await runJob(work);
      } catch (error) {
        setErrorMessage(t(`stems.errors.${error instanceof StemError ? error.code : "unknown"}`));
        return null;
      }
    },
  };
}
