import History from "lucide-react-native/icons/history";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { ExerciseRunner } from "@/components/ExerciseRunner";
import { AppText } from "@/components/ui/AppText";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { IconButton } from "@/components/ui/IconButton";
import { LoadingView } from "@/components/ui/LoadingView";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useStoredScore } from "@/hooks/useStoredScore";
import { useTranslation } from "@/hooks/useTranslation";
import { createDrillExercise } from "@/lib/drills/createDrillExercise";
import { DRILL_PASS_PERCENT, findBestRecord, listComparableRecords } from "@/lib/drills/records";
import { hasHeardPlaying } from "@/lib/drills/results";
import type { DrillRecord, DrillSetup } from "@/lib/drills/setup";
import { saveDrillResult } from "@/store/drills/saveDrillResult";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectDefaultTuning } from "@/store/tunings/selectors";
import { BestCard, HistoryList } from "./DrillHistory";

/** Reports what the last of `records` achieved; `setup` is that of the next run. */
function ProgressNotice({
  records,
  setup,
}: {
  records: DrillRecord[];
  setup: DrillSetup;
}): ReactElement | null {
  const { t } = useTranslation();
  const record = records.at(-1);
  const messages: string[] = [];
  if (records.length > 1 && findBestRecord(records) === record)
    messages.push(t("drills.result.newBest"));
  if (
    setup.kind === "picking" &&
    record?.setup.kind === "picking" &&
    setup.tempo > record.setup.tempo
  ) {
    messages.push(t("drills.result.tempoRaised", { tempo: setup.tempo }));
  }
  return messages.length > 0 ? <Notice message={messages.join(" ")} /> : null;
}

interface DrillRunnerProps {
  drillId: string;
  title: string;
  setup: DrillSetup;
  headerActions?: ReactNode;
  /** Options, shown before a run. */
  children?: ReactNode;
}

/** The screen of a built-in or custom drill: its exercise, with its history and best. */
export function DrillRunner({
  drillId,
  title,
  setup,
  headerActions,
  children,
}: DrillRunnerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tuning = useAppSelector(selectDefaultTuning);
  const allRecords = useAppSelector((state) => state.drills.records);
  const score = useStoredScore(setup.kind === "score" ? setup.scoreId : undefined);
  const exercise = useMemo(() => createDrillExercise(setup, tuning, score), [setup, tuning, score]);
  const records = listComparableRecords(allRecords, drillId, setup);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  if (!exercise) {
    const message = t(setup.kind === "score" ? "drills.unplayableScore" : "drills.unplayableChord");
    return (
      <Screen title={title} headerActions={headerActions}>
        {score === undefined ? <LoadingView /> : <Notice isError message={message} />}
        {children}
      </Screen>
    );
  }

  return (
    <>
      <ExerciseRunner
        title={title}
        exercise={exercise}
        passPercent={setup.kind === "changes" ? undefined : DRILL_PASS_PERCENT}
        onResult={(result) => dispatch(saveDrillResult(drillId, setup, result))}
        renderResultActions={({ marks }) =>
          hasHeardPlaying(marks) && <ProgressNotice records={records} setup={setup} />
        }
        headerActions={
          <>
            {headerActions}
            <IconButton
              icon={History}
              label={t("drills.history.title")}
              onPress={() => setIsHistoryOpen(true)}
            />
          </>
        }
      >
        <AppText color="textSecondary">{t(`drills.kinds.${setup.kind}.instructions`)}</AppText>
        {children}
        <BestCard records={records} />
      </ExerciseRunner>
      <BottomSheet
        visible={isHistoryOpen}
        title={t("drills.history.title")}
        scrollable={false}
        onClose={() => setIsHistoryOpen(false)}
      >
        <HistoryList records={allRecords.filter((record) => record.drillId === drillId)} />
      </BottomSheet>
    </>
  );
}
