import { memo, type ReactElement, useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "@/hooks/useTranslation";
import type { DrawSystem } from "@/lib/engraving/draw/drawSystem";
import type { System } from "@/lib/engraving/layout/types";
import type { InkColors } from "@/themes/staff";
import { describeSystem } from "./descriptions";
import { Drawing } from "./Drawing";

interface SystemViewProps {
  system: System;
  /** Lets a changed system be engraved after the next paint. */
  isDeferred: boolean;
  /** In points. */
  top: number;
  drawSystem: DrawSystem;
  /** Points per staff unit. */
  scale: number;
  inks: InkColors;
}

/** Engraves one system. The drawing is kept only while this is mounted. */
export const SystemView = memo(function SystemView(props: SystemViewProps): ReactElement {
  const { top, drawSystem, scale, inks } = props;
  const deferredSystem = useDeferredValue(props.system);
  const system = props.isDeferred ? deferredSystem : props.system;
  const { t } = useTranslation();
  const commands = useMemo(() => drawSystem(system), [drawSystem, system]);
  return (
    <View
      accessible
      role="img"
      aria-label={describeSystem(system, t)}
      style={[styles.system, { top }]}
    >
      <Drawing
        commands={commands}
        width={system.style.width * scale}
        height={system.height * system.scale * scale}
        scale={system.scale * scale}
        inks={inks}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  system: { position: "absolute", left: 0 },
});
