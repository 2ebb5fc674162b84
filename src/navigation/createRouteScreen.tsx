import { useNavigation } from "@react-navigation/native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ComponentType, type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { LoadingView } from "@/components/ui/LoadingView";
import { Screen } from "@/components/ui/Screen";
import { createLazyModuleHook } from "@/hooks/createLazyModuleHook";
import { useTranslation } from "@/hooks/useTranslation";
import { ProGate } from "./ProGate";
import type { RouteDefinition } from "./routeDefinition";

function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.appName")}>
      <EmptyState
        icon={TriangleAlert}
        title={t("common.screenErrorTitle")}
        message={t("common.screenErrorMessage")}
      >
        <CapsuleButton variant="primary" label={t("common.tryAgain")} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

function createLazyScreen(loadScreen: RouteDefinition["loadScreen"]): ComponentType {
  const useScreenModule = createLazyModuleHook(loadScreen);
  return function LazyScreen() {
    const screenModule = useScreenModule();
    const screen = useMemo(() => screenModule && <screenModule.default />, [screenModule]);
    // A preloaded screen renders in slices, which keeps the one in front responsive.
    const navigation = useNavigation();
    const [isPreloaded] = useState(() => !navigation.isFocused());
    const deferredScreen = useDeferredValue(screen);
    return (isPreloaded ? deferredScreen : screen) ?? <LoadingView />;
  };
}

/** Wraps a route's screen in lazy loading, its own error boundary and, if it has one, its Pro gate. */
export function createRouteScreen({ loadScreen, proToolId }: RouteDefinition): ComponentType {
  const LazyScreen = createLazyScreen(loadScreen);
  return function RouteScreen() {
    const screen = (
      <ErrorBoundary renderFallback={(retryRender) => <ErrorScreen onRetry={retryRender} />}>
        <LazyScreen />
      </ErrorBoundary>
    );
    return proToolId ? <ProGate toolId={proToolId}>{screen}</ProGate> : screen;
  };
}
