import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The height that the floating tab bar and its pills cover; null outside the home tabs. */
export const TabBarInsetContext = createContext<number | null>(null);

/** Returns the space that content must leave at the bottom for the tab bar or the home indicator. */
export function useBottomInset(): number {
  const safeAreaInsets = useSafeAreaInsets();
  return useContext(TabBarInsetContext) ?? safeAreaInsets.bottom;
}
