import Mic from "lucide-react-native/icons/mic";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Square from "lucide-react-native/icons/square";
import Volume2 from "lucide-react-native/icons/volume-2";
import { type ComponentProps, type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { MicrophoneNotice } from "@/components/MicrophoneNotice";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { Screen } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { useTranslation } from "@/hooks/useTranslation";
import { ListeningOptions } from "./ListeningOptions";
import { ResultCard } from "./ResultCard";
import { Stage } from "./Stage";
import type { ExerciseRunnerProps } from "./types";
import { EMPTY_RESULT, useExerciseRun } from "./useExerciseRun";

type ButtonProps = Pick<ComponentProps<typeof CapsuleButton>, "label" | "icon" | "onPress">;

/** A whole screen that sets up, runs and scores any exercise. */
export function ExerciseRunner(props: ExerciseRunnerProps): ReactElement {
  const { title, exercise, passPercent, renderResultActions, children } = props;
  const { t } = useTranslation();
  const run = useExerciseRun(props);
  const { activeRun, finishedRun, microphoneFault, isExamplePlaying } = run;
  // Asked again on each visit, because a stale answer would send backing through the speaker.
  const [wearsHeadphones, setWearsHeadphones] = useState(false);
  useKeepScreenAwake();

  function getMainButton(): ButtonProps {
    if (activeRun) return { label: t("common.stop"), icon: Square, onPress: run.stopRun };
    const onPress = (): void => run.startRun(wearsHeadphones);
    if (!finishedRun) return { label: t("drills.run.start"), icon: Mic, onPress };
    const hasPassed = finishedRun.result.percent >= (passPercent ?? 100);
    const label = t(hasPassed ? "drills.run.playAgain" : "common.tryAgain");
    return { label, icon: RotateCcw, onPress };
  }

  function getSideButton(): ButtonProps {
    if (finishedRun) return { label: t("common.done"), onPress: run.closeResult };
    return isExamplePlaying
      ? { label: t("common.stop"), icon: Square, onPress: run.toggleExample }
      : { label: t("drills.run.listen"), icon: Volume2, onPress: run.toggleExample };
  }

  function renderContent(): ReactElement {
    if (microphoneFault) {
      return <MicrophoneNotice {...microphoneFault}>{props.microphoneFallback}</MicrophoneNotice>;
    }
    if (activeRun) return <Stage {...activeRun} phase="running" />;
    if (finishedRun) {
      const summary = (
        <>
          <ResultCard {...finishedRun} passPercent={passPercent} />
          {renderResultActions?.(finishedRun.result, run.closeResult)}
        </>
      );
      return <TwoColumns first={summary} second={<Stage {...finishedRun} phase="finished" />} />;
    }
    const phase = isExamplePlaying ? "example" : "ready";
    return (
      <TwoColumns
        first={<Stage exercise={exercise} result={EMPTY_RESULT} phase={phase} />}
        second={
          <>
            {children}
            <ListeningOptions
              exercise={exercise}
              passPercent={passPercent}
              wearsHeadphones={wearsHeadphones}
              onChangeHeadphones={setWearsHeadphones}
            />
          </>
        }
      />
    );
  }

  const isStaffRunning =
    activeRun?.exercise.kind === "timed" && activeRun.exercise.view === "staff";
  return (
    <Screen
      title={title}
      headerActions={activeRun ? null : props.headerActions}
      scrollable={!isStaffRunning || microphoneFault !== null}
      wide={!activeRun}
      footer={
        <ControlRow>
          {!activeRun && <CapsuleButton large {...getSideButton()} />}
          <CapsuleButton large variant="primary" style={styles.mainButton} {...getMainButton()} />
        </ControlRow>
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainButton: { flexGrow: 1 },
});
