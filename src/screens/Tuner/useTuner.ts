import { useEffect, useMemo, useRef, useState } from "react";
import type { MicrophoneState } from "@/hooks/useMicrophone";
import { usePitchReadings } from "@/hooks/usePitchReadings";
import { useSetting } from "@/hooks/useSetting";
import { useStableCallback } from "@/hooks/useStableCallback";
import type { MicrophoneFrame } from "@/lib/audio/types";
import { convertHzToPitch } from "@/lib/instrument/pitch";
import { createInstrument, type Tuning } from "@/lib/instrument/tuning";
import type { PitchReading } from "@/lib/pitch/pitchTracker";
import { createReadout, type Readout } from "@/lib/tuner/readout";
import {
  advanceTuner,
  INITIAL_TUNER_STATE,
  setLockedString,
  type TunerState,
} from "@/lib/tuner/tunerState";
import { recordAnimationFrame } from "@/services/animationActivity";
import { playHaptic } from "@/services/haptics";
import { track } from "@/store/analytics/track";
import { useAppDispatch } from "@/store/hooks";
import { useReferenceTone } from "./useReferenceTone";

interface Tuner {
  microphone: MicrophoneState;
  state: TunerState;
  readout: Readout | null;
  isReferencePlaying: boolean;
  /** Locks `string` and plays its reference tone; null returns to choosing automatically. */
  lockString: (string: number | null) => void;
}

function useTunedStringFeedback(tunedStringCount: number): void {
  const dispatch = useAppDispatch();
  const previousCount = useRef(tunedStringCount);
  useEffect(() => {
    if (tunedStringCount > previousCount.current) {
      playHaptic("success");
      dispatch(track("string_tuned", {}));
    }
    previousCount.current = tunedStringCount;
  }, [dispatch, tunedStringCount]);
}

export function useTuner(tuning: Tuning): Tuner {
  const a4Hz = useSetting("a4Hz");
  const instrument = useMemo(() => createInstrument(tuning), [tuning]);
  const { playTone, isToneAudible } = useReferenceTone(instrument);
  const [storedState, setState] = useState(INITIAL_TUNER_STATE);
  const [isReferencePlaying, setIsReferencePlaying] = useState(false);

  // Ticks and the lock hold only for the targets that they were set against.
  const targetsKey = `${instrument.openPitches.join()}@${a4Hz}`;
  const [stateTargetsKey, setStateTargetsKey] = useState(targetsKey);
  const haveTargetsChanged = stateTargetsKey !== targetsKey;
  if (haveTargetsChanged) {
    setStateTargetsKey(targetsKey);
    setState(INITIAL_TUNER_STATE);
  }
  const state = haveTargetsChanged ? INITIAL_TUNER_STATE : storedState;
  useTunedStringFeedback(state.tunedStrings.length);

  function handleReading(reading: PitchReading | null, frame: MicrophoneFrame): void {
    recordAnimationFrame();
    const input = {
      pitch: reading && convertHzToPitch(reading.frequencyHz, a4Hz),
      isNewNote: reading?.isNewNote ?? false,
      durationSec: frame.samples.length / frame.sampleRate,
    };
    setIsReferencePlaying(isToneAudible(frame.timeSec));
    setState((current) => advanceTuner(current, input, instrument.openPitches));
  }

  const microphone = usePitchReadings(true, handleReading, (frame) => isToneAudible(frame.timeSec));

  const lockString = useStableCallback((string: number | null) => {
    setState((current) => setLockedString(current, string));
    if (string !== null) void playTone(string);
  });

  const isListening = microphone.status === "listening";
  return {
    microphone,
    state,
    readout: isListening ? createReadout(state, instrument.openPitches) : null,
    isReferencePlaying: isListening && isReferencePlaying,
    lockString,
  };
}
