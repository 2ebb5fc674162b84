import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { TodayCard } from "./TodayCard";
import { ToolTiles } from "./ToolTiles";

export default function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("navigation.Practice")} wide>
      <TwoColumns first={<TodayCard />} second={<ToolTiles />} />
    </Screen>
  );
}
