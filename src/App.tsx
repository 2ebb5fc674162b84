import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { ServicesContext } from "@/hooks/useServices";
import type { Services } from "@/services/types";
import { AppearanceProvider } from "@/shell/AppearanceProvider";
import { AppShell } from "@/shell/AppShell";
import { StorageLockedScreen } from "@/shell/StorageLockedScreen";
import { TranslationProvider } from "@/shell/TranslationProvider";
import { useStoreSession } from "@/shell/useStoreSession";
import { FONT_ASSETS } from "@/themes/fontAssets";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  // If a font fails to load, the system's typeface takes its place.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { session, takeOverStorage } = useStoreSession(services);
  const isReady = (areFontsLoaded || fontError !== null) && session.status !== "opening";

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (session.status !== "open") {
    return (
      <TranslationProvider>
        <AppearanceProvider theme="system">
          <StorageLockedScreen
            hasTakeoverFailed={session.status === "takeoverFailed"}
            onTakeOver={takeOverStorage}
          />
        </AppearanceProvider>
      </TranslationProvider>
    );
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={session.store}>
            <TranslationProvider>
              <AppShell store={session.store} />
            </TranslationProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
