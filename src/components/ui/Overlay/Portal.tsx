import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import {
  type ReactNode,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from "react";
import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { SetOverlayContext } from "./OverlayHost";

/** Draws `children` above the whole app for as long as the calling screen is in front. */
export function Portal({ children }: { children: ReactNode }): null {
  const setOverlay = useContext(SetOverlayContext);
  if (!setOverlay) throw new Error("Portal must be rendered inside OverlayHost");
  const overlayId = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  const subscribeToFocus = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener("focus", onChange);
      const removeBlurListener = navigation?.addListener("blur", onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  const isFocused = useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);

  // An error in the content is thrown again here, where the calling screen's boundary catches it.
  const [contentError, setContentError] = useState<Error | null>(null);
  if (contentError) throw contentError;

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ErrorBoundary onError={setContentError}>{children}</ErrorBoundary>
        </NavigationRouteContext>
      </NavigationContext>
    );
    setOverlay(overlayId, isFocused ? content : null);
  }, [setOverlay, overlayId, isFocused, navigation, route, children]);

  useLayoutEffect(() => () => setOverlay(overlayId, null), [setOverlay, overlayId]);
  return null;
}
