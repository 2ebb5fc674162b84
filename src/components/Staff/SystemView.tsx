import { memo, type ReactElement, useMemo } from "react";
import type { DrawSystem } from "@/lib/engraving/draw/drawSystem";
import type { System } from "@/lib/engraving/layout/types";
import type { InkColors } from "@/themes/staff";
import { Drawing } from "./Drawing";

interface SystemViewProps {
  system: System;
  drawSystem: DrawSystem;
  /** Points per staff unit. */
  scale: number;
  inks: InkColors;
}

/** Engraves one system. The drawing is kept only while this is mounted. */
export const SystemView = memo(function SystemView(props: SystemViewProps): ReactElement {
  const { system, drawSystem, scale, inks } = props;
  const commands = useMemo(() => drawSystem(system), [drawSystem, system]);
  return (
    <Drawing
      commands={commands}
      width={system.style.width * scale}
      height={system.height * system.scale * scale}
      scale={system.scale * scale}
      inks={inks}
    />
  );
});
