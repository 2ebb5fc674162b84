import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadingView } from "@/components/ui/LoadingView";
import { Screen } from "@/components/ui/Screen";
import { useRouteParams } from "@/hooks/useAppNavigation";
import { useEngraver } from "@/hooks/useEngraver";
import { useStoredScore } from "@/hooks/useStoredScore";
import { useTranslation } from "@/hooks/useTranslation";
import { ExportView } from "./ExportView";

export default function PdfExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { scoreId } = useRouteParams<"PdfExport">();
  const score = useStoredScore(scoreId);
  const engraver = useEngraver();

  if (score && engraver) {
    return <ExportView key={score.id} score={score} drawSystem={engraver.drawSystem} />;
  }
  return (
    <Screen title={t("pdf.title")}>
      {score !== null ? (
        <LoadingView />
      ) : (
        <EmptyState
          icon={FileX}
          title={t("pdf.unavailableTitle")}
          message={t("pdf.unavailableMessage")}
        />
      )}
    </Screen>
  );
}
