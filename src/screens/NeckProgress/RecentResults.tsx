import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useTranslation } from "@/hooks/useTranslation";
import type { DrillResult } from "@/lib/trainer/drills";

const SHOWN_RESULT_COUNT = 10;

export function RecentResults({ results }: { results: readonly DrillResult[] }): ReactElement {
  const { t } = useTranslation();
  const recentResults = results.slice(-SHOWN_RESULT_COUNT).reverse();
  return (
    <>
      <SectionHeading title={t("fretboard.progress.recent")} />
      <RowGroup>
        {recentResults.map((result) => (
          <ListRow
            key={result.id}
            label={t(`fretboard.drills.${result.drillId}.title`)}
            description={format(result.at, "d MMM yyyy, HH:mm")}
            value={t("fretboard.progress.recentScore", result)}
          />
        ))}
      </RowGroup>
    </>
  );
}
