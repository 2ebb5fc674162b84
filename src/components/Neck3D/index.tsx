import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, startTransition, useCallback, useState } from "react";
import { View } from "react-native";
import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { LoadingView } from "@/components/ui/LoadingView";
import { createLazyModuleHook } from "@/hooks/createLazyModuleHook";
import { createStyles, RADII } from "@/themes";
import { isWebGlAvailable } from "./isWebGlAvailable";
import type { InteractiveNeckProps, Neck3DProps } from "./types";

const useNeckModule = createLazyModuleHook(() => import("./InteractiveNeck"));

function LazyNeck(props: InteractiveNeckProps): ReactElement {
  const neckModule = useNeckModule();
  return neckModule ? <neckModule.InteractiveNeck {...props} /> : <LoadingView />;
}

/** A neck that can be turned and zoomed, with a hand that holds the voicing. */
export function Neck3D({ fallback, style, ...neckProps }: Neck3DProps): ReactElement {
  const styles = useStyles();
  // The transition lets the screen appear before three.js is evaluated and WebGL starts.
  const [hasScreenAppeared, setHasScreenAppeared] = useState(false);
  useFocusEffect(useCallback(() => startTransition(() => setHasScreenAppeared(true)), []));

  return (
    <View style={[styles.stage, style]}>
      {hasScreenAppeared && (
        <ErrorBoundary renderFallback={() => fallback}>
          {isWebGlAvailable() ? <LazyNeck {...neckProps} /> : fallback}
        </ErrorBoundary>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stage: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.tile,
    borderCurve: "continuous",
    backgroundColor: colors.recessed,
  },
}));
