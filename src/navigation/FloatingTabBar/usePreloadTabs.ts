import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useEffect, useState } from "react";
import { useIsScreenCovered } from "@/hooks/useIsScreenCovered";

const PRELOAD_INTERVAL_MS = 1500;

/** Mounts the tabs one at a time while the user stays on one, so that a first visit is instant. */
export function usePreloadTabs({
  state,
  navigation,
}: Pick<BottomTabBarProps, "state" | "navigation">): void {
  const isCovered = useIsScreenCovered();
  const [preloadedNames, setPreloadedNames] = useState<string[]>([]);
  const activeName = state.routeNames[state.index];
  const nextName = state.routeNames.find(
    (name) => name !== activeName && !preloadedNames.includes(name),
  );

  useEffect(() => {
    // Mounting a tab would stall the tuner's needle.
    if (isCovered || activeName === "Tuner" || !nextName) return;
    const timer = setTimeout(() => {
      navigation.preload(nextName);
      setPreloadedNames((names) => [...names, nextName]);
    }, PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isCovered, activeName, nextName, navigation]);
}
