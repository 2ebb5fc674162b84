import type { ReactElement } from "react";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { WeekChart } from "@/components/WeekChart";
import { useLayout } from "@/hooks/useLayout";
import { useTranslation } from "@/hooks/useTranslation";
import { TodayCard } from "./TodayCard";
import { ToolTiles } from "./ToolTiles";

export default function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasTwoColumns } = useLayout();
  const summary = (
    <>
      <TodayCard />
      {hasTwoColumns && (
        <Card>
          <WeekChart />
        </Card>
      )}
    </>
  );
  return (
    <Screen title={t("navigation.Practice")} wide>
      <TwoColumns first={summary} second={<ToolTiles />} />
    </Screen>
  );
}
