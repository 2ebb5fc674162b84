import { useIsFocused } from "@react-navigation/native";
import { memo, useEffect, useState } from "react";
import { Platform } from "react-native";
import { LoadingView } from "@/components/ui/LoadingView";
import { useIsAppInForeground } from "@/hooks/useIsAppInForeground";
import type { SceneProps } from "./types";

/** Loads three.js after the screen around it has appeared. A failed load is thrown as a render error. */
export const LazyScene = memo(function LazyScene(props: SceneProps) {
  const [sceneModule, setSceneModule] = useState<typeof import("./Scene") | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);
  const isFocused = useIsFocused();
  const isInForeground = useIsAppInForeground();

  useEffect(() => {
    import("./Scene").then(setSceneModule, setLoadError);
  }, []);

  if (loadError) throw loadError;
  if (!sceneModule) return <LoadingView />;
  // Android destroys a hidden view's GL context without reporting it, so the canvas is remounted.
  if (Platform.OS === "android" && !(isFocused && isInForeground)) return null;
  return <sceneModule.Scene {...props} />;
});
