import { type ReactElement, useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ControlRow } from "@/components/ui/ControlRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { type NeckPosition, getPitchAt, type Instrument } from "@/lib/instrument/geometry";
import { formatPitchClass } from "@/lib/instrument/pitch";
import { type AskedPosition, rankGroups, summarizeTotals } from "@/lib/trainer/statistics";
import { HEAT_METRICS, type HeatMetric } from "./heatColors";
import { HeatMap } from "./HeatMap";
import { RankingCard } from "./RankingCard";

interface PositionStatisticsProps {
  instrument: Instrument;
  /** Must not be empty. */
  askedPositions: readonly AskedPosition[];
}

export function PositionStatistics({
  instrument,
  askedPositions,
}: PositionStatisticsProps): ReactElement {
  const { t } = useTranslation();
  const accidentalStyle = useSetting("accidentalStyle");
  const [metric, setMetric] = useState<HeatMetric>("accuracy");
  const { answerCount, accuracy, avgMs } = summarizeTotals(askedPositions);

  const getNoteLabel = (position: NeckPosition): string =>
    formatPitchClass(getPitchAt(instrument, position), accidentalStyle);
  const renderRanking = (title: string, getLabel: typeof getNoteLabel): ReactElement => (
    <RankingCard title={title} groups={rankGroups(askedPositions, getLabel)} />
  );

  const heatMap = (
    <Card>
      <AppText variant="description" color="textSecondary" centered>
        {t("fretboard.progress.summary", {
          count: answerCount,
          percent: Math.round(accuracy * 100),
          avgMs: Math.round(avgMs),
        })}
      </AppText>
      <ControlRow>
        <SegmentedControl
          label={t("fretboard.progress.metric")}
          options={HEAT_METRICS.map((value) => ({
            value,
            label: t(`fretboard.progress.metrics.${value}`),
          }))}
          value={metric}
          onChange={setMetric}
          segmentWidth={96}
        />
      </ControlRow>
      <HeatMap
        askedPositions={askedPositions}
        stringCount={instrument.openPitches.length}
        metric={metric}
        getNoteLabel={getNoteLabel}
      />
    </Card>
  );
  const rankings = (
    <>
      {renderRanking(t("fretboard.progress.byNote"), getNoteLabel)}
      {renderRanking(t("fretboard.progress.byString"), ({ string }) =>
        t("fretboard.progress.string", { string }),
      )}
      {renderRanking(t("fretboard.progress.byFret"), ({ fret }) =>
        t("fretboard.progress.fret", { fret }),
      )}
    </>
  );
  return <TwoColumns first={heatMap} second={rankings} />;
}
