import { useState } from "react";
import { Animated } from "react-native";

/** Keeps one Animated.Value for a component; react-native-web lacks `useAnimatedValue`. */
export function useAnimatedNumber(initialValue: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  return value;
}
