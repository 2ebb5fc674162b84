import FileMusic from "lucide-react-native/icons/file-music";
import FileText from "lucide-react-native/icons/file-text";
import KeyboardMusic from "lucide-react-native/icons/keyboard-music";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { JobProgressPopup } from "@/components/JobProgressPopup";
import { ProBadge } from "@/components/ProBadge";
import { BottomSheet } from "@/components/ui/BottomSheet";
import type { IconComponent } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFeedback } from "@/hooks/useFeedback";
import { useLongJob } from "@/hooks/useLongJob";
import { useServices } from "@/hooks/useServices";
import { useTranslation } from "@/hooks/useTranslation";
import type { ScoreFormatId } from "@/lib/formats/types";
import { track } from "@/store/analytics/track";
import { useAppDispatch } from "@/store/hooks";

interface ExportSheetProps {
  visible: boolean;
  scoreId: string;
  onClose: () => void;
}

export function ExportSheet({ visible, scoreId, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const { files } = useServices();
  const { progress, runJob, cancelJob } = useLongJob();

  async function exportScore(formatId: ScoreFormatId): Promise<void> {
    try {
      const file = await runJob(async (job) => {
        const { createScoreFile } = await import("@/store/files/fileThunks");
        return dispatch(createScoreFile(scoreId, formatId, job));
      });
      if (!file) return;
      onClose();
      await files.shareBytes(file.bytes, file);
      dispatch(track("score_exported", { format: formatId }));
    } catch {
      showToast({ message: t("files.exportFailed"), isError: true });
    }
  }

  function openPdfExport(): void {
    onClose();
    navigation.navigate("PdfExport", { scoreId });
  }

  function renderFormatRow(formatId: ScoreFormatId, icon: IconComponent): ReactElement {
    return (
      <ListRow
        icon={icon}
        label={t(`files.formats.${formatId}.label`)}
        description={t(`files.formats.${formatId}.description`)}
        onPress={() => exportScore(formatId)}
      />
    );
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        title={t("files.exportTitle")}
        size="content"
        onClose={onClose}
      >
        <RowGroup>
          {renderFormatRow("musicxml", FileMusic)}
          {renderFormatRow("midi", KeyboardMusic)}
          <ListRow
            icon={FileText}
            label={t("files.formats.pdf.label")}
            description={t("files.formats.pdf.description")}
            onPress={openPdfExport}
          >
            <ProBadge toolId="pdfExport" />
          </ListRow>
          {renderFormatRow("package", Share)}
        </RowGroup>
      </BottomSheet>
      <JobProgressPopup title={t("files.exporting")} progress={progress} onCancel={cancelJob} />
    </>
  );
}
