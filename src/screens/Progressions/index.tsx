import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useMemo, useState } from "react";
import { KeyPicker } from "@/components/KeyPicker";
import { NeckBrowser } from "@/components/NeckBrowser";
import { BrowserGrid } from "@/components/NeckBrowser/BrowserGrid";
import { PlayButton } from "@/components/NeckControls/PlayButton";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation, useRouteParams } from "@/hooks/useAppNavigation";
import { useNeckView } from "@/hooks/useNeckView";
import { usePlayChord } from "@/hooks/usePlayChord";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useStepPlayback } from "@/hooks/useStepPlayback";
import { useTranslation } from "@/hooks/useTranslation";
import { spellTonic } from "@/lib/theory/progressions";
import type { Progression } from "@/lib/theory/progressionSchema";
import { createProgressionScene, voiceProgression } from "@/lib/trainer/progressionScene";
import { selectProgressions } from "@/store/fretboard/selectors";
import { useAppSelector } from "@/store/hooks";
import { ChordStepper } from "./ChordStepper";
import { ProgressionCard } from "./ProgressionCard";

export default function ProgressionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = useRouteParams<"Progressions">();
  const { view, instrument, updateView } = useNeckView();
  const progressions = useAppSelector(selectProgressions);
  const playback = useStepPlayback("progressions");
  const playChord = usePlayChord();
  const [steppedIndex, setSteppedIndex] = useState(0);

  const selectedProgression =
    progressions.find(({ id }) => id === params?.progressionId) ?? progressions[0];
  const chords = useMemo(
    () => voiceProgression(selectedProgression, view.tonic, instrument),
    [selectedProgression, view.tonic, instrument],
  );
  const chordIndex = Math.min(playback.stepIndex ?? steppedIndex, chords.length - 1);

  const selectProgression = useStableCallback((progression: Progression) => {
    navigation.setParams({ progressionId: progression.id });
    setSteppedIndex(0);
    playback.playSteps(voiceProgression(progression, view.tonic, instrument));
  });

  function stepToChord(index: number): void {
    playback.stopPlayback();
    setSteppedIndex(index);
    playChord(chords[index]);
  }

  function changeTonic(tonic: string): void {
    playback.stopPlayback();
    updateView({ tonic });
  }

  const { mode } = selectedProgression;
  const keyPicker = (
    <KeyPicker tonic={spellTonic(view.tonic, mode)} mode={mode} onChange={changeTonic} />
  );
  const controls = (
    <>
      <ChordStepper chords={chords} index={chordIndex} onStep={stepToChord} />
      <PlayButton playback={playback} steps={chords} isIconOnly />
    </>
  );

  return (
    <Screen title={t("theory.progressions.title")} headerActions={keyPicker} scrollable={false}>
      <NeckBrowser
        scene={createProgressionScene(chords, chordIndex, instrument)}
        controls={controls}
      >
        <CapsuleButton
          icon={Plus}
          label={t("theory.progressions.new")}
          onPress={() => navigation.navigate("ProgressionEditor")}
        />
        <BrowserGrid>
          {progressions.map((progression) => (
            <ProgressionCard
              key={progression.id}
              progression={progression}
              tonic={view.tonic}
              currentChord={progression === selectedProgression ? chords[chordIndex] : undefined}
              onSelect={selectProgression}
            />
          ))}
        </BrowserGrid>
      </NeckBrowser>
    </Screen>
  );
}
