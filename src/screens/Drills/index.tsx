import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement } from "react";
import { CalibrationRow } from "@/components/CalibrationRow";
import { DrillCard } from "@/components/DrillCard";
import { ProBadge } from "@/components/ProBadge";
import { AppText } from "@/components/ui/AppText";
import { HubCard } from "@/components/ui/HubCard";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { PRACTICE_DRILL_IDS, type PracticeDrillId } from "@/lib/drills/setup";
import { selectBuiltInSetup } from "@/store/drills/selectors";
import { useAppSelector } from "@/store/hooks";
import { CATEGORY_COLORS } from "@/themes";

function BuiltInCard({ drillId }: { drillId: PracticeDrillId }): ReactElement {
  const navigation = useAppNavigation();
  const setup = useAppSelector((state) => selectBuiltInSetup(state, drillId));
  return (
    <DrillCard
      id={drillId}
      setup={setup}
      onPress={() => navigation.navigate("Drill", { drillId })}
    />
  );
}

export default function DrillsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const customDrills = useAppSelector((state) => state.drills.customDrills);

  return (
    <Screen wide title={t("drills.title")}>
      <AppText color="textSecondary">{t("drills.intro")}</AppText>
      <TwoColumns
        first={PRACTICE_DRILL_IDS.map((drillId) => (
          <BuiltInCard key={drillId} drillId={drillId} />
        ))}
        second={
          <>
            <HubCard
              icon={SlidersHorizontal}
              tintColor={CATEGORY_COLORS.intervals}
              title={t("drills.custom.title")}
              description={t("drills.custom.description")}
              onPress={() => navigation.navigate("CustomDrills")}
            >
              <ProBadge toolId="customDrills" />
            </HubCard>
            {customDrills.map((drill) => (
              <DrillCard
                key={drill.id}
                {...drill}
                onPress={() => navigation.navigate("CustomDrills", { drillId: drill.id })}
              >
                <ProBadge toolId="customDrills" />
              </DrillCard>
            ))}
            <RowGroup>
              <CalibrationRow description={t("drills.calibration.description")} />
            </RowGroup>
          </>
        }
      />
    </Screen>
  );
}
