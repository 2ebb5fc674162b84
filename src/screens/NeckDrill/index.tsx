import Target from "lucide-react-native/icons/target";
import { type ReactElement, useState } from "react";
import { CagedTuningNotice } from "@/components/NeckControls/CagedTuningNotice";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation, useRouteParams } from "@/hooks/useAppNavigation";
import { useNeckView } from "@/hooks/useNeckView";
import { useTranslation } from "@/hooks/useTranslation";
import { isCagedTuning } from "@/lib/theory/caged";
import { DRILL_IDS, DRILL_MODES } from "@/lib/trainer/drills";
import { DrillRun } from "./DrillRun";
import { DrillSummary } from "./DrillSummary";

export default function NeckDrillScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = useRouteParams<"NeckDrill">();
  const { instrument } = useNeckView();
  // A link can change `params.drillId` while the summary of another drill is shown.
  const [finishedDrillId, setFinishedDrillId] = useState<string | null>(null);
  const [isListening, setIsListening] = useState(false);
  const drillId = DRILL_IDS.find((id) => id === params.drillId);

  if (!drillId) {
    return (
      <Screen title={t("fretboard.drillList.title")}>
        <EmptyState icon={Target} title={t("fretboard.drill.missingTitle")}>
          <CapsuleButton
            variant="primary"
            label={t("fretboard.drill.chooseDrill")}
            onPress={() => navigation.replace("NeckDrills")}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (DRILL_MODES[drillId] === "caged" && !isCagedTuning(instrument)) {
    return (
      <Screen title={t(`fretboard.drills.${drillId}.title`)}>
        <CagedTuningNotice />
      </Screen>
    );
  }
  if (drillId === finishedDrillId) {
    return <DrillSummary drillId={drillId} onRepeat={() => setFinishedDrillId(null)} />;
  }
  return (
    <DrillRun
      key={drillId}
      drillId={drillId}
      weakSpotsOnly={params.focus === "weak"}
      isListening={isListening}
      onListeningChange={setIsListening}
      onFinish={() => setFinishedDrillId(drillId)}
    />
  );
}
