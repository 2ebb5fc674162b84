import { useTranslation } from "@/hooks/useTranslation";
import { createSafeFileName, removeExtension } from "@/lib/formats/fileName";
import { useAppDispatch } from "@/store/hooks";
import type { StemJob } from "@/store/stems/stemsSlice";
import { deleteStemJob } from "@/store/stems/thunks";
import { useFeedback } from "./useFeedback";
import { useServices } from "./useServices";

const BYTES_PER_MEGABYTE = 1_000_000;

interface StemJobPresenter {
  title: string;
  mutedSummary: string;
  sizeText: string;
  shareJob: () => Promise<void>;
  confirmDeletion: () => Promise<void>;
}

export function useFormatSize(): (byteCount: number) => string {
  const { t } = useTranslation();
  return (byteCount) =>
    t("stems.megabytes", { value: (byteCount / BYTES_PER_MEGABYTE).toFixed(1) });
}

/** Returns the text and the actions of a saved Stem Remover result. */
export function useStemJob(job: StemJob): StemJobPresenter {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { confirmAction, showToast } = useFeedback();
  const formatSize = useFormatSize();

  const title = removeExtension(job.sourceName);
  const names = job.muted.map((stem) => t(`stems.names.${stem}`).toLowerCase()).join(", ");
  const mutedSummary = t("stems.mutedSummary", { names });
  const sizeText = formatSize(job.byteCount);

  async function shareJob(): Promise<void> {
    const baseName = t("stems.actions.shareName", { name: title, summary: mutedSummary });
    try {
      const name = createSafeFileName(baseName, "wav");
      await files.shareStoredFile(job.outputPath, { name, mimeType: "audio/wav" });
    } catch {
      showToast({ message: t("stems.actions.shareFailed"), isError: true });
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("stems.actions.deleteTitle", { name: title }),
      message: t("stems.actions.deleteMessage", { size: sizeText }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await dispatch(deleteStemJob(job));
    } catch {
      showToast({ message: t("stems.actions.deleteFailed"), isError: true });
    }
  }

  return { title, mutedSummary, sizeText, shareJob, confirmDeletion };
}
