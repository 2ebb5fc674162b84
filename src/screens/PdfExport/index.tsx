import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadingView } from "@/components/ui/LoadingView";
import { Screen } from "@/components/ui/Screen";
import { useRouteParams } from "@/hooks/useAppNavigation";
import { useStoredScore } from "@/hooks/useStoredScore";
import { ExportView } from "./ExportView";

export default function PdfExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { scoreId } = useRouteParams<"PdfExport">();
  const score = useStoredScore(scoreId);

  if (score) return <ExportView key={score.id} score={score} />;
  return (
    <Screen title={t("pdf.title")}>
      {score === undefined ? (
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
