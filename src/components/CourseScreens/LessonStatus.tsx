import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { useTranslation } from "@/hooks/useTranslation";
import type { LessonProgress } from "@/lib/course/lessonProgress";

export function LessonStatus({ progress }: { progress: LessonProgress }): ReactElement {
  const { t } = useTranslation();
  const { state, selfAssessed, testedOut, bestPercent } = progress;

  function formatStatus(): string {
    if (bestPercent !== undefined) return t("course.status.scored", { percent: bestPercent });
    if (testedOut)
      return t(selfAssessed ? "course.status.testedOutSelfAssessed" : "course.status.testedOut");
    return selfAssessed ? t("course.status.selfAssessed") : t(`course.status.${state}`);
  }

  return (
    <AppText variant="description" color={state === "completed" ? "successText" : "textSecondary"}>
      {formatStatus()}
    </AppText>
  );
}
