import { useTranslation } from "@/hooks/useTranslation";
import type { ImportReport, ImportResult } from "@/lib/formats/types";
import type { PickedFile } from "@/services/files/types";
import { useAppDispatch } from "@/store/hooks";
import { useAppNavigation } from "./useAppNavigation";
import { useFeedback } from "./useFeedback";
import { useFileErrorDialog } from "./useFileErrorDialog";
import { type JobProgress, useLongJob } from "./useLongJob";
import { useServices } from "./useServices";

interface ScoreImport {
  pickAndImportScore: () => Promise<void>;
  /** Imports the file that another app opened with this one. */
  importIncomingScore: (url: string) => Promise<void>;
  progress: JobProgress | null;
  cancelImport: () => void;
}

/** Imports a score, opens it in the editor, and tells the user of any change or failure. */
export function useScoreImport(): ScoreImport {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { files } = useServices();
  const { showDialog } = useFeedback();
  const showFileError = useFileErrorDialog();
  const { progress, runJob, cancelJob } = useLongJob();

  function showResult({ score, report }: ImportResult): void {
    navigation.navigate("Editor", { scoreId: score.id }, { pop: true });
    const notices = (Object.keys(report) as (keyof ImportReport)[])
      .filter((name) => report[name] > 0)
      .map((name) => t(`files.report.${name}`, { count: report[name] }));
    if (notices.length === 0) return;
    const title = t("files.imported", { title: score.title });
    void showDialog({ title, message: notices.join("\n\n") });
  }

  async function importFile(getFile: () => Promise<PickedFile | null>): Promise<void> {
    try {
      const file = await getFile();
      if (!file) return;
      const trackNames = t("files.trackNames", { returnObjects: true });
      const result = await runJob(async (job) => {
        const { importScoreFile } = await import("@/store/files/fileThunks");
        return dispatch(importScoreFile(file, trackNames, job));
      }).finally(() => files.releasePickedFile(file));
      if (result) showResult(result);
    } catch (error) {
      showFileError(error);
    }
  }

  async function openIncomingFile(url: string): Promise<PickedFile> {
    const file = await files.openIncomingFile(url);
    // Many Android content URIs end in a document id, such as "msf:1042", which is no title.
    const hasFileName = file.name.includes(".");
    return hasFileName ? file : { ...file, name: t("library.untitled") };
  }

  return {
    pickAndImportScore: () => importFile(files.pickFile),
    importIncomingScore: (url) => importFile(() => openIncomingFile(url)),
    progress,
    cancelImport: cancelJob,
  };
}
