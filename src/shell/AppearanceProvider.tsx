import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, useColorScheme } from "react-native";
import { ReducedMotionContext } from "@/hooks/useReducedMotion";
import type { Settings } from "@/store/settings/settingsSlice";
import { ColorSchemeContext } from "@/themes";

interface AppearanceProviderProps {
  theme: Settings["theme"];
  children: ReactNode;
}

/** Provides the colour scheme and the reduced-motion preference. */
export function AppearanceProvider({ theme, children }: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? systemScheme : theme;
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ColorSchemeContext>
  );
}
