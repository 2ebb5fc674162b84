import type { ReactElement } from "react";
import { JobProgressPopup } from "@/components/JobProgressPopup";
import { ListRow } from "@/components/ui/ListRow";
import { useFeedback } from "@/hooks/useFeedback";
import { useFileErrorDialog } from "@/hooks/useFileErrorDialog";
import { useLongJob } from "@/hooks/useLongJob";
import { useServices } from "@/hooks/useServices";
import { useTranslation } from "@/hooks/useTranslation";
import type { BackupSummary } from "@/store/backup/importBackup";
import { StorageUnavailableError } from "@/store/backup/storageUnavailableError";
import { useAppDispatch } from "@/store/hooks";

export function ImportBackupRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { showDialog, showToast } = useFeedback();
  const showFileError = useFileErrorDialog();
  const { progress, runJob, cancelJob } = useLongJob();

  function showSummary(summary: BackupSummary): void {
    const sentences = (Object.keys(summary) as (keyof BackupSummary)[])
      .filter((outcome) => summary[outcome] > 0)
      .map((outcome) => t(`backup.summary.${outcome}`, { count: summary[outcome] }));
    const message = [t("backup.importedMessage"), ...sentences].join(" ");
    void showDialog({ title: t("backup.importedTitle"), message });
  }

  function showFailure(error: unknown): void {
    if (!(error instanceof StorageUnavailableError)) return showFileError(error);
    const message = t(`backup.storageErrors.${error.operation}`);
    void showDialog({ title: t("backup.storageErrorTitle"), message });
  }

  async function startImport(): Promise<void> {
    try {
      const file = await files.pickFile();
      if (!file) return;
      const summary = await runJob(async (job) => {
        const { importBackup } = await import("@/store/files/fileThunks");
        return dispatch(importBackup(file, (title) => t("backup.copyTitle", { title }), job));
      }).finally(() => files.releasePickedFile(file));
      if (summary) showSummary(summary);
      else showToast({ message: t("backup.importStopped") });
    } catch (error) {
      showFailure(error);
    }
  }

  return (
    <>
      <ListRow
        label={t("backup.import")}
        description={t("backup.importDescription")}
        onPress={startImport}
      />
      <JobProgressPopup title={t("backup.importing")} progress={progress} onCancel={cancelJob} />
    </>
  );
}
