import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useImperativeHandle, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useSetting } from "@/hooks/useSetting";
import { createEmitter } from "@/lib/common/emitter";
import { planGrip } from "@/lib/hand/grip";
import { STRUM_INTERVAL_SEC } from "@/lib/playback/pluck";
import { applyOpacity, useTheme } from "@/themes";
import { AngleSlider } from "./AngleSlider";
import { Controls } from "./Controls";
import { GestureSurface } from "./GestureSurface";
import { Markers } from "./Markers";
import { SceneHost } from "./SceneHost";
import type { HandMode, InteractiveNeckProps, SceneFrame, StringPluck } from "./types";
import { createViewStore } from "./viewStore";

export function InteractiveNeck({
  frets,
  fingers,
  capo = 0,
  description,
  ref,
}: InteractiveNeckProps): ReactElement {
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
        <SceneHost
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

const styles = StyleSheet.create({
  canvas: { pointerEvents: "none" },
  controlsScrim: { position: "absolute", left: 0, right: 0, bottom: 0, height: 84 },
});
