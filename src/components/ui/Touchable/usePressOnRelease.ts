import type { PressableProps } from "react-native";

/** On phones a Pressable already calls `onPress` as the finger lifts. */
export function usePressOnRelease(props: PressableProps): PressableProps {
  return props;
}
