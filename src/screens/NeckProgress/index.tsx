import { useIsFocused } from "@react-navigation/native";
import Target from "lucide-react-native/icons/target";
import Trash2 from "lucide-react-native/icons/trash-2";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { ModePicker } from "@/components/NeckControls/ModePicker";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation, useRouteParams } from "@/hooks/useAppNavigation";
import { useFeedback } from "@/hooks/useFeedback";
import { useNeckView } from "@/hooks/useNeckView";
import { useTranslation } from "@/hooks/useTranslation";
import { listModeDrills } from "@/lib/trainer/drills";
import { TRAINER_MODES } from "@/lib/trainer/neckView";
import { listAskedPositions } from "@/lib/trainer/statistics";
import { resetTrainerProgress } from "@/store/fretboard/trainerProgressSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { PositionStatistics } from "./PositionStatistics";
import { RecentResults } from "./RecentResults";

export default function NeckProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { confirmAction } = useFeedback();
  const params = useRouteParams<"NeckProgress">();
  const { view, instrument } = useNeckView();
  const isFocused = useIsFocused();
  // Redrawing beneath a drill would delay each of its verdicts.
  const { results, totalsByKey } = useAppSelector(
    (state) => state.trainerProgress,
    (previous, next) => !isFocused || previous === next,
  );

  const mode = TRAINER_MODES.find((name) => name === params?.mode) ?? view.mode;
  const [drillId] = listModeDrills(mode);
  const askedPositions = listAskedPositions(totalsByKey, instrument, mode);
  const modeResults = results.filter((result) => result.mode === mode);

  async function resetProgress(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("fretboard.progress.resetTitle"),
      message: t("fretboard.progress.resetMessage"),
      confirmLabel: t("fretboard.progress.reset"),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(resetTrainerProgress());
  }

  const resetButton = (askedPositions.length > 0 || results.length > 0) && (
    <IconButton
      icon={Trash2}
      label={t("fretboard.progress.reset")}
      onPress={() => void resetProgress()}
    />
  );
  const weakSpotsButton = askedPositions.length > 0 && (
    <CapsuleButton
      large
      variant="primary"
      icon={Target}
      label={t("fretboard.progress.drillWeakSpots")}
      onPress={() => navigation.navigate("NeckDrill", { drillId, focus: "weak" })}
    />
  );

  return (
    <Screen
      title={t("fretboard.progress.title")}
      headerActions={resetButton}
      footer={weakSpotsButton}
      wide
    >
      <ModePicker mode={mode} onChange={(nextMode) => navigation.setParams({ mode: nextMode })} />
      {askedPositions.length > 0 ? (
        <PositionStatistics instrument={instrument} askedPositions={askedPositions} />
      ) : (
        <EmptyState
          icon={TrendingUp}
          title={t("fretboard.progress.emptyTitle")}
          message={t("fretboard.progress.emptyMessage")}
        >
          <CapsuleButton
            variant="primary"
            label={t("fretboard.progress.startDrill")}
            onPress={() => navigation.navigate("NeckDrill", { drillId })}
          />
        </EmptyState>
      )}
      {modeResults.length > 0 && <RecentResults results={modeResults} />}
    </Screen>
  );
}
