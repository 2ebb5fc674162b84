import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useIsAppInForeground } from "@/hooks/useIsAppInForeground";
import { Scene } from "./Scene";
import type { SceneProps } from "./types";

/** Android destroys a hidden view's GL context without reporting it, so the canvas is remounted. */
export function SceneHost(props: SceneProps): ReactElement | null {
  const isFocused = useIsFocused();
  const isInForeground = useIsAppInForeground();
  if (Platform.OS === "android" && !(isFocused && isInForeground)) return null;
  return <Scene {...props} />;
}
