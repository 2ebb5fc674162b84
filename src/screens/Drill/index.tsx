import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { DrillRunner } from "@/components/DrillRunner";
import { DrillSetupForm } from "@/components/DrillSetupForm";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation, useRouteParams } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { PRACTICE_DRILL_IDS, type PracticeDrillId } from "@/lib/drills/setup";
import { setBuiltInSetup } from "@/store/drills/drillsSlice";
import { selectBuiltInSetup } from "@/store/drills/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

function BuiltInDrill({ drillId }: { drillId: PracticeDrillId }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const setup = useAppSelector((state) => selectBuiltInSetup(state, drillId));
  return (
    <DrillRunner drillId={drillId} title={t(`drills.kinds.${drillId}.title`)} setup={setup}>
      <DrillSetupForm
        setup={setup}
        onChange={(nextSetup) => dispatch(setBuiltInSetup(nextSetup))}
      />
    </DrillRunner>
  );
}

/** Runs only built-in drills; a custom drill runs inside the gated CustomDrills screen. */
export default function DrillScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = useRouteParams<"Drill">();
  const drillId = PRACTICE_DRILL_IDS.find((id) => id === params.drillId);
  if (drillId) return <BuiltInDrill key={drillId} drillId={drillId} />;
  return (
    <Screen title={t("drills.title")}>
      <EmptyState icon={SearchX} title={t("drills.unknownTitle")}>
        <CapsuleButton label={t("drills.allDrills")} onPress={() => navigation.popTo("Drills")} />
      </EmptyState>
    </Screen>
  );
}
