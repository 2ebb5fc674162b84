import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { IncomingFileHandler } from "@/components/IncomingFileHandler";
import { FeedbackProvider } from "@/components/ui/FeedbackProvider";
import { useIsAppInForeground } from "@/hooks/useIsAppInForeground";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { LINKING_OPTIONS } from "@/navigation/linking";
import { RootNavigator } from "@/navigation/RootNavigator";
import { connectServices } from "@/store/connectServices";
import type { AppStore } from "@/store/createAppStore";
import { useTheme } from "@/themes";
import { AppearanceProvider } from "./AppearanceProvider";
import { flushWhileInactive } from "./flushWhileInactive";

function ThemedNavigation(): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      linking={LINKING_OPTIONS}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
      documentTitle={{ formatter: () => t("common.appName") }}
    >
      <FeedbackProvider>
        <RootNavigator />
        <IncomingFileHandler />
      </FeedbackProvider>
    </NavigationContainer>
  );
}

/** The app once its store is loaded. */
export function AppShell({ store }: { store: AppStore }): ReactElement {
  const services = useServices();
  const theme = useSetting("theme");
  const isInForeground = useIsAppInForeground();

  useEffect(() => connectServices(store, services), [store, services]);
  useEffect(() => flushWhileInactive(store), [store]);

  useEffect(() => {
    // A purchase or refund may have completed meanwhile. A failed query changes nothing.
    if (isInForeground) services.purchase.isUnlocked().catch(() => {});
  }, [isInForeground, services]);

  return (
    <AppearanceProvider theme={theme}>
      <ThemedNavigation />
    </AppearanceProvider>
  );
}
