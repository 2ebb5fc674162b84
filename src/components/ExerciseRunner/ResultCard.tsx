import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CalibrationRow } from "@/components/CalibrationRow";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { useTranslation } from "@/hooks/useTranslation";
import type { Exercise, ExerciseResult } from "@/lib/drills/exercise";
import { countMarks, getOffsetDirection, hasHeardPlaying } from "@/lib/drills/results";

const MARK_KINDS = ["hit", "early", "late", "missed"] as const;
/** A larger average offset is more likely the device's latency than the player. */
const MAX_PLAUSIBLE_AVERAGE_MS = 45;

function Statistic({ label, value }: { label: string; value: string | number }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.statistic}>
      <AppText variant="title" centered>
        {value}
      </AppText>
      <AppText variant="description" color="textSecondary" centered>
        {label}
      </AppText>
    </View>
  );
}

function TimedStatistics({ marks, timing, extraCount = 0 }: ExerciseResult): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.row}>
        {MARK_KINDS.map((kind) => (
          <Statistic key={kind} label={t(`drills.marks.${kind}`)} value={countMarks(marks, kind)} />
        ))}
        {extraCount > 0 && <Statistic label={t("drills.marks.extra")} value={extraCount} />}
      </View>
      {timing && (
        <View style={styles.row}>
          <Statistic
            label={t("drills.result.average")}
            value={t(`drills.offset.${getOffsetDirection(timing.averageMs)}`, {
              value: Math.abs(timing.averageMs),
            })}
          />
          <Statistic
            label={t("drills.result.spread")}
            value={t("drills.spread", { value: timing.spreadMs })}
          />
        </View>
      )}
    </>
  );
}

interface ResultCardProps {
  exercise: Exercise;
  result: ExerciseResult;
  passPercent: number | undefined;
}

export function ResultCard({ exercise, result, passPercent }: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { percent, changeCount, marks, timing } = result;
  const hasPassed = percent >= (passPercent ?? 0);
  return (
    <>
      <Card role="group" aria-label={t("drills.result.title")} aria-live="polite">
        {passPercent !== undefined && (
          <AppText variant="headline" color={hasPassed ? "successText" : "dangerText"} centered>
            {t(hasPassed ? "drills.result.passed" : "drills.result.failed")}
          </AppText>
        )}
        <AppText variant="display" centered>
          {changeCount ?? t("common.percent", { value: percent })}
        </AppText>
        {changeCount !== undefined && (
          <AppText variant="title" color="textSecondary" centered>
            {t("drills.run.cleanChanges", { count: changeCount })}
          </AppText>
        )}
        {exercise.kind === "timed" && <TimedStatistics {...result} />}
      </Card>
      {!hasHeardPlaying(marks) && <Notice message={t("drills.result.nothingHeard")} />}
      {timing && Math.abs(timing.averageMs) > MAX_PLAUSIBLE_AVERAGE_MS && (
        <RowGroup>
          <CalibrationRow description={t("drills.result.calibrationHint")} />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4, marginTop: 4 },
  statistic: { flex: 1 },
});
