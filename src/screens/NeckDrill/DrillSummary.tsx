import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Card } from "@/components/ui/Card";
import { ControlRow } from "@/components/ui/ControlRow";
import { Grid } from "@/components/ui/Grid";
import { Screen } from "@/components/ui/Screen";
import { TrendChart } from "@/components/ui/TrendChart";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import type { DrillId, DrillResult } from "@/lib/trainer/drills";
import { useAppSelector } from "@/store/hooks";

const TREND_RESULT_COUNT = 8;

function getPercent({ correct, prompts }: DrillResult): number {
  return Math.round((100 * correct) / prompts);
}

interface StatisticCardProps {
  label: string;
  value: string;
  change: string | undefined;
}

function StatisticCard({ label, value, change }: StatisticCardProps): ReactElement {
  return (
    <Card role="group" aria-label={label} style={styles.fill}>
      <AppText variant="description" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="headline">{value}</AppText>
      {change ? <AppText variant="description">{change}</AppText> : null}
    </Card>
  );
}

interface DrillSummaryProps {
  /** Must have at least one saved result. */
  drillId: DrillId;
  onRepeat: () => void;
}

export function DrillSummary({ drillId, onRepeat }: DrillSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const results = useAppSelector((state) => state.trainerProgress.results)
    .filter((savedResult) => savedResult.drillId === drillId)
    .slice(-TREND_RESULT_COUNT);
  const result = results[results.length - 1];
  const previousResult = results.at(-2);

  function describeChange(
    difference: number,
    increaseKey: "moreAccurate" | "slower",
    decreaseKey: "lessAccurate" | "faster",
  ): string {
    if (difference === 0) return t("fretboard.result.same");
    const key = difference > 0 ? increaseKey : decreaseKey;
    return t(`fretboard.result.${key}`, { count: Math.abs(difference) });
  }

  const changes = previousResult && {
    accuracy: describeChange(
      getPercent(result) - getPercent(previousResult),
      "moreAccurate",
      "lessAccurate",
    ),
    time: describeChange(result.avgMs - previousResult.avgMs, "slower", "faster"),
  };
  const footer = (
    <ControlRow>
      <CapsuleButton
        large
        label={t("fretboard.progress.title")}
        onPress={() => navigation.popTo("NeckProgress", { mode: result.mode })}
      />
      <CapsuleButton
        large
        variant="primary"
        icon={RotateCcw}
        label={t("fretboard.result.again")}
        onPress={onRepeat}
        style={styles.fill}
      />
    </ControlRow>
  );

  return (
    <Screen title={t(`fretboard.drills.${drillId}.title`)} footer={footer}>
      <AppText role="heading" aria-level={2} variant="title" color="textSecondary" centered>
        {t("fretboard.result.title")}
      </AppText>
      <AppText variant="pageTitle" centered>
        {t("fretboard.result.score", result)}
      </AppText>
      <Grid columnCount={2}>
        <StatisticCard
          label={t("fretboard.result.accuracy")}
          value={t("common.percent", { value: getPercent(result) })}
          change={changes?.accuracy}
        />
        <StatisticCard
          label={t("fretboard.result.averageTime")}
          value={t("fretboard.milliseconds", { value: result.avgMs })}
          change={changes?.time}
        />
      </Grid>
      <Card>
        <AppText variant="cardTitle">{t("fretboard.result.trend")}</AppText>
        {previousResult ? (
          <>
            <TrendChart
              label={t("fretboard.result.accuracyTrend")}
              values={results.map(getPercent)}
              maximum={100}
            />
            <TrendChart
              label={t("fretboard.result.timeTrend")}
              values={results.map(({ avgMs }) => Math.round(avgMs / 100) / 10)}
            />
          </>
        ) : (
          <AppText color="textSecondary">{t("fretboard.result.firstResult")}</AppText>
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
