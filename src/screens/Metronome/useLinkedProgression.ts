import { useEffect, useEffectEvent } from "react";
import { useStore } from "react-redux";
import { useAppNavigation, useRouteParams } from "@/hooks/useAppNavigation";
import { useFeedback } from "@/hooks/useFeedback";
import { useMetronome } from "@/hooks/useMetronome";
import { useTranslation } from "@/hooks/useTranslation";
import { getProgressionChanges } from "@/lib/metronome/bandChanges";
import { isTonicName } from "@/lib/theory/spelling";
import { selectProgressions } from "@/store/fretboard/selectors";
import { selectArrangement } from "@/store/metronome/selectors";
import type { RootState } from "@/store/types";

/** Moves a link's progression and key into the set-up, once, so that a reload cannot undo edits. */
export function useLinkedProgression(): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useStore<RootState>();
  const { showToast } = useFeedback();
  const { changeSetup } = useMetronome();
  const { progressionId, tonic } = useRouteParams<"Metronome">() ?? {};

  const applyLink = useEffectEvent(() => {
    navigation.setParams({ progressionId: undefined, tonic: undefined });
    const progression = selectProgressions(store.getState()).find(({ id }) => id === progressionId);
    if (!progression) {
      showToast({ message: t("metronome.band.missingProgression"), isError: true });
      return;
    }
    const arrangement = selectArrangement(store.getState());
    changeSetup({
      ...getProgressionChanges(arrangement, progression),
      tonic: isTonicName(tonic) ? tonic : arrangement.tonic,
    });
  });

  useEffect(() => {
    if (progressionId !== undefined) applyLink();
  }, [progressionId]);
}
