import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback } from "react";
import { BackingPanel } from "@/components/MetronomeControls/BackingPanel";
import { BackingPickers } from "@/components/MetronomeControls/BackingPickers";
import { MixButton } from "@/components/MetronomeControls/MixButton";
import { StartButton } from "@/components/MetronomeControls/StartButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { Screen } from "@/components/ui/Screen";
import { Stepper } from "@/components/ui/Stepper";
import { useDisplayedBpm } from "@/hooks/useDisplayedBpm";
import { useMetronome } from "@/hooks/useMetronome";
import { useMetronomeSync } from "@/hooks/useMetronomeSync";
import { usePreloadSounds } from "@/hooks/usePreloadSounds";
import { useTranslation } from "@/hooks/useTranslation";
import { MAX_BPM, MIN_BPM } from "@/lib/metronome/setup";
import { useAppDispatch } from "@/store/hooks";
import { setLibraryOpen } from "@/store/metronome/playbackSlice";
import { GrooveList } from "./GrooveList";

const TEMPO_STEP_BPM = 4;

function TempoStepper(): ReactElement {
  const { t } = useTranslation();
  const { changeSetup } = useMetronome();
  const bpm = useDisplayedBpm();
  return (
    <Stepper
      label={t("metronome.tempo.title")}
      value={bpm}
      valueText={t("metronome.tempo.value", { bpm })}
      minimum={MIN_BPM}
      maximum={MAX_BPM}
      step={TEMPO_STEP_BPM}
      onChange={(changedBpm) => changeSetup({ bpm: changedBpm })}
    />
  );
}

export default function GrooveLibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useMetronomeSync();
  usePreloadSounds(["drums"]);

  useFocusEffect(
    useCallback(() => {
      dispatch(setLibraryOpen(true));
      return () => void dispatch(setLibraryOpen(false));
    }, [dispatch]),
  );

  return (
    <Screen
      wide
      title={t("metronome.library.title")}
      headerActions={<MixButton />}
      footer={
        <ControlRow>
          <TempoStepper />
          <StartButton />
        </ControlRow>
      }
    >
      <BackingPanel />
      <ControlRow>
        <BackingPickers />
      </ControlRow>
      <GrooveList />
    </Screen>
  );
}
