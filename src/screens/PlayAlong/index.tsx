import FileX from "lucide-react-native/icons/file-x";
import { type ReactElement, useMemo } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadingView } from "@/components/ui/LoadingView";
import { Screen } from "@/components/ui/Screen";
import { useRouteParams } from "@/hooks/useAppNavigation";
import { useStoredScore } from "@/hooks/useStoredScore";
import { useTranslation } from "@/hooks/useTranslation";
import { createScoreExercise } from "@/lib/drills/createDrillExercise";
import { measureRangeSchema } from "@/lib/drills/setup";
import { PlayAlongRunner } from "./PlayAlongRunner";

export default function PlayAlongScreen(): ReactElement {
  const { t } = useTranslation();
  const { scoreId, trackId, firstMeasure, lastMeasure } = useRouteParams<"PlayAlong">();
  const score = useStoredScore(scoreId);
  const exercise = useMemo(() => {
    const range = {
      firstMeasureIndex: Number(firstMeasure),
      lastMeasureIndex: Number(lastMeasure),
    };
    return score && createScoreExercise(score, trackId, measureRangeSchema.safeParse(range).data);
  }, [score, trackId, firstMeasure, lastMeasure]);

  if (exercise) return <PlayAlongRunner key={trackId} initialExercise={exercise} />;
  return (
    <Screen title={t("drills.playAlong.title")}>
      {score === undefined ? (
        <LoadingView />
      ) : (
        <EmptyState
          icon={FileX}
          title={t("drills.playAlong.unavailableTitle")}
          message={t("drills.playAlong.unavailableMessage")}
        />
      )}
    </Screen>
  );
}
