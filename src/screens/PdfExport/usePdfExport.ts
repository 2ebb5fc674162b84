import { useFeedback } from "@/hooks/useFeedback";
import { type JobProgress, useLongJob } from "@/hooks/useLongJob";
import { useServices } from "@/hooks/useServices";
import { useTranslation } from "@/hooks/useTranslation";
import { createSafeFileName } from "@/lib/formats/fileName";
import type { Job } from "@/lib/jobs/job";
import type { DocumentLayout } from "@/lib/pdf/types";
import type { PdfFile } from "@/lib/pdf/write/writePdf";
import { track } from "@/store/analytics/track";
import { useAppDispatch } from "@/store/hooks";
import { FONTS } from "@/themes";
import { FONT_ASSETS } from "@/themes/fontAssets";

interface PdfExport {
  progress: JobProgress | null;
  exportPdf: (layout: DocumentLayout) => Promise<void>;
  cancelExport: () => void;
}

export function usePdfExport(): PdfExport {
  const { t } = useTranslation();
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const { showToast, confirmAction } = useFeedback();
  const { progress, runJob, cancelJob } = useLongJob();

  async function createPdfFile(layout: DocumentLayout, job: Job): Promise<PdfFile> {
    const [{ writePdf }, regular, semibold, mono] = await Promise.all([
      import("@/lib/pdf/write/writePdf"),
      files.readAsset(FONT_ASSETS[FONTS.regular]),
      files.readAsset(FONT_ASSETS[FONTS.semibold]),
      files.readAsset(FONT_ASSETS[FONTS.mono]),
    ]);
    return writePdf(layout, { regular, semibold, mono }, job);
  }

  async function confirmMissingCharacters({ missingCharacters }: PdfFile): Promise<boolean> {
    if (missingCharacters.length === 0) return true;
    return confirmAction({
      title: t("pdf.missingCharactersTitle"),
      message: t("pdf.missingCharactersMessage", { characters: missingCharacters.join(" ") }),
      confirmLabel: t("pdf.exportAnyway"),
    });
  }

  async function exportPdf(layout: DocumentLayout): Promise<void> {
    try {
      const file = await runJob((job) => createPdfFile(layout, job));
      if (!file || !(await confirmMissingCharacters(file))) return;
      const name = createSafeFileName(layout.title, "pdf");
      await files.shareBytes(file.bytes, { name, mimeType: "application/pdf" });
      dispatch(track("score_exported", { format: "pdf" }));
    } catch {
      showToast({ message: t("pdf.exportFailed"), isError: true });
    }
  }

  return { progress, exportPdf, cancelExport: cancelJob };
}
