import { useRef, useState } from "react";
import type { Animated } from "react-native";
import { useAnimatedNumber } from "@/hooks/useAnimatedNumber";
import type { MicrophoneFrame } from "@/lib/audio/types";
import { clampToRange } from "@/lib/common/math";
import { computeLevelDb, MIN_LEVEL_DB } from "@/lib/pitch/level";

/** At this RMS level a guitar's peaks reach full scale. */
const CLIPPING_LEVEL_DB = 92;
const WARNING_HOLD_SEC = 2;

export interface InputLevel {
  /** From 0 for silence to 1 for clipping. */
  animatedFraction: Animated.Value;
  isTooLoud: boolean;
  measureFrame: (frame: MicrophoneFrame) => void;
}

export function useInputLevel(): InputLevel {
  const animatedFraction = useAnimatedNumber(0);
  const lastClippingTimeSec = useRef(-Infinity);
  const [isTooLoud, setIsTooLoud] = useState(false);

  function measureFrame({ samples, timeSec }: MicrophoneFrame): void {
    const fraction = (computeLevelDb(samples) - MIN_LEVEL_DB) / (CLIPPING_LEVEL_DB - MIN_LEVEL_DB);
    animatedFraction.setValue(clampToRange(fraction, 0, 1));
    if (fraction >= 1) lastClippingTimeSec.current = timeSec;
    setIsTooLoud(timeSec - lastClippingTimeSec.current < WARNING_HOLD_SEC);
  }

  return { animatedFraction, isTooLoud, measureFrame };
}
