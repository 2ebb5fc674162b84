import Mic from "lucide-react-native/icons/mic";
import Volume2 from "lucide-react-native/icons/volume-2";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FlatNeck } from "@/components/FlatNeck";
import { getCellHeightToFit } from "@/components/FlatNeck/layout";
import { MicrophoneNotice } from "@/components/MicrophoneNotice";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useLayout } from "@/hooks/useLayout";
import type { MicrophoneState } from "@/hooks/useMicrophone";
import { useTranslation } from "@/hooks/useTranslation";
import { getCenterFret } from "@/lib/theory/positions";
import { DRILL_MODES } from "@/lib/trainer/drills";
import { MIN_TARGET_SIZE, useTheme } from "@/themes";
import { AnswerOptions } from "./AnswerOptions";
import { createDrillDots } from "./createDrillDots";
import { DrillScore } from "./DrillScore";
import type { DrillControls } from "./useDrillSession";
import { VerdictLine } from "./VerdictLine";

/** Below this window height, the neck and the question shrink to keep the answers in view. */
const FULL_SIZE_MIN_HEIGHT = 700;
const NECK_HEIGHT_FRACTION = 0.42;

interface DrillLayoutProps extends DrillControls {
  microphone: MicrophoneState;
  isListening: boolean;
  onListeningChange: (isListening: boolean) => void;
}

export const DrillLayout = memo(function DrillLayout(props: DrillLayoutProps): ReactElement {
  const { setup, session, litPositions, submitResponse, showNextPrompt, replaySound } = props;
  const { microphone, isListening, onListeningChange } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height, isShort } = useLayout();
  const { drillId } = setup;
  const { prompt, verdict } = session;
  const isMiss = verdict?.isCorrect === false;
  const isFullSize = height >= FULL_SIZE_MIN_HEIGHT;
  const stringCount = setup.instrument.openPitches.length;
  const fittedCellHeight = getCellHeightToFit(height * NECK_HEIGHT_FRACTION, stringCount);

  const neck = prompt.target && (
    <FlatNeck
      {...setup.view.fretWindow}
      stringCount={stringCount}
      dots={createDrillDots(session, setup.instrument, colors)}
      focusFret={getCenterFret(prompt.visibleFrets)}
      activeString={prompt.askedString}
      litPositions={litPositions}
      cellHeight={isFullSize ? Math.max(MIN_TARGET_SIZE, fittedCellHeight) : undefined}
      onPressPosition={
        prompt.choice ? undefined : (position) => submitResponse({ kind: "position", position })
      }
    />
  );
  // A small phone has room below a tappable neck for the question or the verdict, but not both.
  const isQuestionHidden = verdict !== null && !isFullSize && !isShort && !prompt.choice;
  const question = (
    <View style={styles.question}>
      {!isQuestionHidden && (
        <AppText
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant={isFullSize ? "headline" : "title"}
          centered
          style={isFullSize && styles.twoLines}
        >
          {t(`fretboard.drills.${drillId}.question`, { ...prompt.questionValues })}
        </AppText>
      )}
      <VerdictLine prompt={prompt} isListening={microphone.status === "listening"} />
      <AnswerOptions
        choice={prompt.choice}
        onChoose={(option) => submitResponse({ kind: "option", option })}
      />
    </View>
  );
  const actions = (
    <ControlRow style={styles.actions}>
      {(prompt.cue || isMiss) && (
        <CapsuleButton
          large
          icon={Volume2}
          label={t("fretboard.drill.replay")}
          onPress={replaySound}
        />
      )}
      {isMiss && (
        <CapsuleButton
          large
          variant="primary"
          label={t("fretboard.drill.next")}
          onPress={showNextPrompt}
          style={styles.next}
        />
      )}
    </ControlRow>
  );
  const listenButton = DRILL_MODES[drillId] === "notes" && (
    <IconButton
      icon={Mic}
      label={t("fretboard.drill.answerByPlaying")}
      selected={isListening}
      onPress={() => onListeningChange(!isListening)}
    />
  );

  return (
    <Screen
      title={t(`fretboard.drills.${drillId}.title`)}
      headerActions={listenButton}
      footer={!isShort && actions}
      wide={isShort}
    >
      {isListening && (
        <MicrophoneNotice {...microphone}>
          <CapsuleButton
            label={t("fretboard.drill.stopListening")}
            onPress={() => onListeningChange(false)}
          />
        </MicrophoneNotice>
      )}
      <DrillScore session={session} />
      {isShort && neck ? (
        <TwoColumns
          first={neck}
          second={
            <>
              {question}
              {actions}
            </>
          }
        />
      ) : (
        <>
          {neck}
          {question}
          {isShort && actions}
        </>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  question: { flexGrow: 1, justifyContent: "center", gap: 6 },
  // Reserves two lines, so that the answers stay under the thumb from one question to the next.
  twoLines: { minHeight: 60 },
  actions: { minHeight: 56 },
  next: { flexGrow: 1 },
});
