import FileX from "lucide-react-native/icons/file-x";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadingView } from "@/components/ui/LoadingView";
import { Screen } from "@/components/ui/Screen";
import { useRouteParams } from "@/hooks/useAppNavigation";
import type { Score } from "@/lib/score/types";
import { useAppDispatch } from "@/store/hooks";
import { readScore } from "@/store/library/thunks";
import { ExportView } from "./ExportView";

export default function PdfExportScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scoreId } = useRouteParams<"PdfExport">();
  // Undefined while loading, and null if the score is missing or unreadable.
  const [score, setScore] = useState<Score | null>();

  useEffect(() => {
    dispatch(readScore(scoreId)).then(setScore, () => setScore(null));
  }, [dispatch, scoreId]);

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
