import { useState } from "react";
import { useFeedback } from "@/hooks/useFeedback";
import { type JobProgress, useLongJob } from "@/hooks/useLongJob";
import { useServices } from "@/hooks/useServices";
import { useTranslation } from "@/hooks/useTranslation";
import { createSubJob, type Job } from "@/lib/jobs/job";
import type { Activations } from "@/lib/transcription/activations";
import { TranscriptionError } from "@/lib/transcription/types";
import { useAppDispatch } from "@/store/hooks";
import { analyzeTake, discardTake, importTake } from "@/store/transcription/thunks";
import type { RecordingEnd } from "./useTakeRecording";

const IMPORT_PROGRESS_FRACTION = 0.05;

interface TranscriberNotice {
  message: string;
  isError?: boolean;
}

interface Transcriber {
  /** Null until the take has been analysed. */
  activations: Activations | null;
  progress: JobProgress | null;
  notice: TranscriberNotice | null;
  handleRecordingEnd: (end: RecordingEnd) => void;
  transcribeTake: () => Promise<void>;
  transcribeFile: () => Promise<void>;
  cancelTranscription: () => void;
  confirmDiscard: () => Promise<void>;
}

/** Takes a recording or a picked file through the model, and tells the user what went wrong. */
export function useTranscriber(): Transcriber {
  const { t } = useTranslation();
  const { files } = useServices();
  const { confirmAction } = useFeedback();
  const dispatch = useAppDispatch();
  const { progress, runJob, cancelJob } = useLongJob();
  const [activations, setActivations] = useState<Activations | null>(null);
  const [notice, setNotice] = useState<TranscriberNotice | null>(null);

  async function runReportingErrors(work: (job: Job) => Promise<void>): Promise<void> {
    setNotice(null);
    try {
      await runJob(work);
    } catch (error) {
      const code = error instanceof TranscriptionError ? error.code : "unknown";
      setNotice({ message: t(`transcribe.errors.${code}`), isError: true });
    }
  }

  async function loadActivations(job: Job): Promise<void> {
    const result = await dispatch(analyzeTake(job));
    await job.reportProgress(1);
    setActivations(result);
  }

  async function importPickedFile(job: Job): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    const { isCut } = await dispatch(
      importTake(file, createSubJob(job, 0, IMPORT_PROGRESS_FRACTION)),
    );
    if (isCut) setNotice({ message: t("transcribe.notices.fileCut") });
    await loadActivations(createSubJob(job, IMPORT_PROGRESS_FRACTION, 1));
  }

  function handleRecordingEnd(end: RecordingEnd): void {
    if (end === "stopped" || end === "recordingCut") void runReportingErrors(loadActivations);
    if (end === "writeFailed")
      setNotice({ message: t("transcribe.errors.writeFailed"), isError: true });
    else if (end !== "stopped") setNotice({ message: t(`transcribe.notices.${end}`) });
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("transcribe.take.discardTitle"),
      message: t("transcribe.take.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setActivations(null);
    setNotice(null);
    await dispatch(discardTake());
  }

  return {
    activations,
    progress,
    notice,
    handleRecordingEnd,
    transcribeTake: () => runReportingErrors(loadActivations),
    transcribeFile: () => runReportingErrors(importPickedFile),
    cancelTranscription: cancelJob,
    confirmDiscard,
  };
}
