import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useIsAppInForeground } from "@/hooks/useIsAppInForeground";
import { useNeckView } from "@/hooks/useNeckView";
import { useSetting } from "@/hooks/useSetting";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useStepPlayback } from "@/hooks/useStepPlayback";
import type { NeckPosition } from "@/lib/instrument/geometry";
import { DRILL_MODES, type DrillId, PROMPT_COUNT } from "@/lib/trainer/drills";
import { createNoteSteps, SLOW_NOTE_SEC } from "@/lib/trainer/playbackSteps";
import { createPrompt, type DrillSetup } from "@/lib/trainer/prompts/createPrompt";
import {
  applyResponse,
  type DrillResponse,
  type DrillSession,
  getFeedbackSteps,
  startPrompt,
} from "@/lib/trainer/session";
import { widenViewToAskedPositions } from "@/lib/trainer/statistics";
import { playHaptic } from "@/services/haptics";
import { saveLatestAnswer } from "@/store/fretboard/saveLatestAnswer";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { usePromptTimer } from "./usePromptTimer";

const CORRECT_DELAY_MS = 700;
/** A miss waits for Next, unless both hands are on the guitar. */
const HANDS_FREE_MISS_DELAY_MS = 2500;

export interface DrillOptions {
  drillId: DrillId;
  weakSpotsOnly: boolean;
  isListening: boolean;
  onFinish: () => void;
}

export interface DrillControls {
  setup: DrillSetup;
  session: DrillSession;
  /** Follows the solution of a miss; never the cue, which would reveal the answer. */
  litPositions: readonly NeckPosition[] | undefined;
  submitResponse: (response: DrillResponse) => void;
  showNextPrompt: () => void;
  replaySound: () => void;
}

export function useDrillSession(options: DrillOptions): DrillControls {
  const { drillId, weakSpotsOnly, isListening, onFinish } = options;
  const dispatch = useAppDispatch();
  const { view, instrument } = useNeckView();
  const accidentalStyle = useSetting("accidentalStyle");
  const totalsByKey = useAppSelector((state) => state.trainerProgress.totalsByKey);
  const { litPositions, playSteps, stopPlayback } = useStepPlayback("neck-drill");
  const isFocused = useIsFocused();
  const isActive = useIsAppInForeground() && isFocused;

  const [setup] = useState((): DrillSetup => {
    const drillView = weakSpotsOnly
      ? widenViewToAskedPositions(view, totalsByKey, instrument, DRILL_MODES[drillId])
      : view;
    return { drillId, instrument, view: drillView, accidentalStyle, weakSpotsOnly };
  });
  const [session, setSession] = useState(() =>
    startPrompt(createPrompt(setup, totalsByKey, null), []),
  );
  const { prompt, verdict, answers } = session;
  const readElapsedMs = usePromptTimer(prompt, isActive);

  function submitResponse(response: DrillResponse): void {
    if (verdict) {
      // The neck stays playable after the verdict, for comparing a note with the answer.
      if (response.kind === "position")
        playSteps(createNoteSteps(instrument, [response.position], SLOW_NOTE_SEC));
      return;
    }
    const nextSession = applyResponse(session, response, readElapsedMs(), instrument);
    setSession(nextSession);
    const isMiss = nextSession.verdict?.isCorrect === false;
    // While the microphone is on, any sound of the app's own delays the next answer.
    if (isMiss || !isListening) playSteps(getFeedbackSteps(nextSession, response, instrument));
    if (isMiss) playHaptic("error");
    if (nextSession.verdict) dispatch(saveLatestAnswer(setup, nextSession));
  }

  function showNextPrompt(): void {
    stopPlayback();
    if (answers.length === PROMPT_COUNT) onFinish();
    else setSession(startPrompt(createPrompt(setup, totalsByKey, prompt.target), answers));
  }

  const handleVerdictTimeout = useEffectEvent(showNextPrompt);
  useEffect(() => {
    if (!isActive || !verdict || !(verdict.isCorrect || isListening)) return;
    const delayMs = verdict.isCorrect ? CORRECT_DELAY_MS : HANDS_FREE_MISS_DELAY_MS;
    const timer = setTimeout(() => handleVerdictTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [verdict, isActive, isListening]);

  useEffect(() => {
    if (prompt.cue) playSteps(prompt.cue);
  }, [prompt, playSteps]);

  return {
    setup,
    session,
    litPositions: verdict?.isCorrect === false ? litPositions : undefined,
    submitResponse: useStableCallback(submitResponse),
    showNextPrompt: useStableCallback(showNextPrompt),
    replaySound: useStableCallback(() => playSteps(prompt.cue ?? prompt.solution)),
  };
}
