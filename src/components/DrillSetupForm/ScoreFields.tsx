import { type ReactElement, useEffect } from "react";
import { Notice } from "@/components/ui/Notice";
import { OptionRow } from "@/components/ui/OptionRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useFeedback } from "@/hooks/useFeedback";
import { useTranslation } from "@/hooks/useTranslation";
import { createScoreSetup } from "@/lib/drills/createDrillExercise";
import type { SetupOfKind } from "@/lib/drills/setup";
import type { Score } from "@/lib/score/types";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectSortedEntries } from "@/store/library/selectors";
import { loadLibrary, readScore } from "@/store/library/thunks";
import { MeasureRangeRows } from "./MeasureRangeRows";

interface ScoreFieldsProps {
  setup: SetupOfKind<"score">;
  score: Score | null | undefined;
  onChange: (setup: SetupOfKind<"score">) => void;
}

export function ScoreFields({ setup, score, onChange }: ScoreFieldsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const entries = useAppSelector(selectSortedEntries);
  const isLoaded = useAppSelector((state) => state.library.status === "loaded");

  useEffect(() => void dispatch(loadLibrary()), [dispatch]);

  async function chooseScore(scoreId: string): Promise<void> {
    const chosenScore = await dispatch(readScore(scoreId)).catch(() => null);
    if (chosenScore) onChange(createScoreSetup(chosenScore));
    else showToast({ message: t("drills.setup.tabUnreadable"), isError: true });
  }

  if (isLoaded && entries.length === 0) return <Notice message={t("drills.setup.noTabs")} />;
  const tracks = score?.tracks.filter(({ instrument }) => instrument !== "drums") ?? [];
  return (
    <>
      <RowGroup>
        <OptionRow
          label={t("drills.setup.tab")}
          placeholder={t("drills.setup.chooseTab")}
          options={entries.map(({ id, title }) => ({ value: id, label: title }))}
          value={setup.scoreId}
          onChange={chooseScore}
        />
        {tracks.length > 0 && (
          <OptionRow
            label={t("drills.setup.track")}
            options={tracks.map(({ id, name }) => ({ value: id, label: name }))}
            value={setup.trackId}
            onChange={(trackId) => onChange({ ...setup, trackId })}
          />
        )}
      </RowGroup>
      {score && (
        <MeasureRangeRows
          range={setup.range}
          measureCount={score.bars.length}
          onChange={(range) => onChange({ ...setup, range })}
        />
      )}
    </>
  );
}
