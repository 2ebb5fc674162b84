import { FlashList } from "@shopify/flash-list";
import { format } from "date-fns/format";
import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { TrendChart } from "@/components/ui/TrendChart";
import { useDrillText } from "@/hooks/useDrillText";
import { useTranslation } from "@/hooks/useTranslation";
import { findBestRecord } from "@/lib/drills/records";
import type { DrillRecord } from "@/lib/drills/setup";
import { SPACING } from "@/themes";

const TREND_RECORD_COUNT = 8;

interface RecordsProps {
  /** Oldest first. */
  records: readonly DrillRecord[];
}

/** The best of comparable `records`, over the trend of the latest. */
export function BestCard({ records }: RecordsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRecord } = useDrillText();
  const bestRecord = findBestRecord(records);
  if (!bestRecord) return null;
  const countsChanges = bestRecord.setup.kind === "changes";
  return (
    <Card>
      <AppText variant="cardTitle">
        {t("drills.history.bestValue", { value: formatRecord(bestRecord) })}
      </AppText>
      {records.length > 1 && (
        <TrendChart
          label={t(countsChanges ? "drills.history.changesTrend" : "drills.history.percentTrend")}
          values={records
            .slice(-TREND_RECORD_COUNT)
            .map((record) => record.changeCount ?? record.percent)}
          maximum={countsChanges ? undefined : 100}
        />
      )}
    </Card>
  );
}

function HistoryRow({ record }: { record: DrillRecord }): ReactElement {
  const { t } = useTranslation();
  const { describeSetup, formatRecord } = useDrillText();
  return (
    <ListRow
      label={formatRecord(record)}
      description={`${describeSetup(record.setup)} · ${format(record.at, "d MMM yyyy, HH:mm")}`}
      value={record.timing && t("drills.spread", { value: record.timing.spreadMs })}
    />
  );
}

export function HistoryList({ records }: RecordsProps): ReactElement {
  const { t } = useTranslation();
  if (records.length === 0) {
    return (
      <EmptyState
        icon={History}
        title={t("drills.history.emptyTitle")}
        message={t("drills.history.emptyMessage")}
      />
    );
  }
  return (
    <FlashList
      tabIndex={0}
      data={[...records].reverse()}
      keyExtractor={(record) => record.id}
      renderItem={({ item }) => <HistoryRow record={item} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.page },
});
