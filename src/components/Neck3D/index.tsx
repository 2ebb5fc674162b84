import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useImperativeHandle, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useSetting } from "@/hooks/useSetting";
import { createEmitter } from "@/lib/common/emitter";
import { planGrip } from "@/lib/hand/grip";
import { STRUM_INTERVAL_SEC } from "@/lib/playback/pluck";
import { applyOpacity, createStyles, RADII, useTheme } from "@/themes";
import { AngleSlider } from "./AngleSlider";
import { Controls } from "./Controls";
import { GestureSurface } from "./GestureSurface";
import { isWebGlAvailable } from "./isWebGlAvailable";
import { LazyScene } from "./LazyScene";
import { Markers } from "./Markers";
import type { HandMode, Neck3DProps, SceneFrame, StringPluck } from "./types";
import { createViewStore } from "./viewStore";

function InteractiveNeck({
  frets,
  fingers,
  capo = 0,
  description,
  ref,
}: Omit<Neck3DProps, "fallback" | "style">): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const leftHanded = useSetting("leftHanded");
  const isMotionReduced = useReducedMotion();
  const [handMode, setHandMode] = useState<HandMode>("solid");
  const [viewStore] = useState(createViewStore);
  const [pluckEmitter] = useState(createEmitter<readonly StringPluck[]>);
  const [frameEmitter] = useState(createEmitter<SceneFrame>);
  const grip = useMemo(() => planGrip({ frets, fingers }, capo), [frets, fingers, capo]);

  useImperativeHandle(ref, () => ({
    vibrateStrings(positions, intervalSec = STRUM_INTERVAL_SEC) {
      if (isMotionReduced) return;
      const nowMs = performance.now();
      pluckEmitter.emitEvent(
        positions.map(({ string }, index) => ({
          stringIndex: frets.length - string,
          timeMs: nowMs + index * intervalSec * 1000,
        })),
      );
    },
  }));

  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.canvas]}>
        <LazyScene
          grip={grip}
          handMode={handMode}
          leftHanded={leftHanded}
          isMotionReduced={isMotionReduced}
          viewStore={viewStore}
          pluckEmitter={pluckEmitter}
          frameEmitter={frameEmitter}
        />
        <LinearGradient
          colors={[
            applyOpacity(colors.recessed, 0),
            applyOpacity(colors.recessed, 0.25),
            colors.recessed,
          ]}
          locations={[0, 0.22, 0.6]}
          style={styles.controlsScrim}
        />
      </View>
      <Markers grip={grip} frameEmitter={frameEmitter} />
      <GestureSurface viewStore={viewStore}>
        <AngleSlider description={description} viewStore={viewStore} />
      </GestureSurface>
      <Controls viewStore={viewStore} handMode={handMode} onHandModeChange={setHandMode} />
    </>
  );
}

/** A neck that can be turned and zoomed, with a hand that holds the voicing. */
export function Neck3D({ fallback, style, ...neckProps }: Neck3DProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.stage, style]}>
      <ErrorBoundary renderFallback={() => fallback}>
        {isWebGlAvailable() ? <InteractiveNeck {...neckProps} /> : fallback}
      </ErrorBoundary>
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
  canvas: { pointerEvents: "none" },
  controlsScrim: { position: "absolute", left: 0, right: 0, bottom: 0, height: 84 },
}));
