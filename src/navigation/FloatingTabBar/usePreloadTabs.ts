import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useEffect, useState } from "react";
import { useIsScreenCovered } from "@/hooks/useIsScreenCovered";
import { hasAnimatedWithin } from "@/services/animationActivity";

const PRELOAD_INTERVAL_MS = 1500;

/** Mounts the tabs one at a time while the active one is at rest, so that a first visit is instant. */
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
    if (isCovered || !nextName) return;
    const timer = setInterval(() => {
      if (hasAnimatedWithin(PRELOAD_INTERVAL_MS)) return;
      navigation.preload(nextName);
      setPreloadedNames((names) => [...names, nextName]);
    }, PRELOAD_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isCovered, activeName, nextName, navigation]);
}
