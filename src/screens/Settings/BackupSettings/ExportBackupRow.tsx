import type { ReactElement } from "react";
import { JobProgressPopup } from "@/components/JobProgressPopup";
import { ListRow } from "@/components/ui/ListRow";
import { useFeedback } from "@/hooks/useFeedback";
import { useLongJob } from "@/hooks/useLongJob";
import { useServices } from "@/hooks/useServices";
import { useTranslation } from "@/hooks/useTranslation";
import { track } from "@/store/analytics/track";
import { StorageUnavailableError } from "@/store/backup/storageUnavailableError";
import { useAppDispatch } from "@/store/hooks";

export function ExportBackupRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showDialog } = useFeedback();
  const { files } = useServices();
  const { progress, runJob, cancelJob } = useLongJob();

  async function startExport(): Promise<void> {
    try {
      const file = await runJob(async (job) => {
        const { createBackupFile } = await import("@/store/files/fileThunks");
        return dispatch(createBackupFile(t("backup.fileTitle"), job));
      });
      if (!file) return;
      await files.shareBytes(file.bytes, file);
      dispatch(track("backup_exported", {}));
      if (file.unreadableCount === 0) return;
      const message = t("backup.incompleteMessage", { count: file.unreadableCount });
      void showDialog({ title: t("backup.incompleteTitle"), message });
    } catch (error) {
      const message =
        error instanceof StorageUnavailableError
          ? t(`backup.storageErrors.${error.operation}`)
          : t("files.exportFailed");
      void showDialog({ title: t("backup.storageErrorTitle"), message });
    }
  }

  return (
    <>
      <ListRow
        label={t("backup.export")}
        description={t("backup.exportDescription")}
        onPress={startExport}
      />
      <JobProgressPopup title={t("backup.exporting")} progress={progress} onCancel={cancelJob} />
    </>
  );
}
