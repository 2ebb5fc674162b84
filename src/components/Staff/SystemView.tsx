import { memo, type ReactElement, useMemo } from "react";
import { drawSystem } from "@/lib/engraving/draw/drawSystem";
import type { System } from "@/lib/engraving/layout/types";
import type { InkColors } from "@/themes/staff";
import { Drawing } from "./Drawing";

interface SystemViewProps {
  system: System;
  /** Points per staff unit. */
  scale: number;
  inks: InkColors;
}

/** Engraves one system. The drawing is kept only while this is mounted. */
export const SystemView = memo(function SystemView(props: SystemViewProps): ReactElement {
  const { system, scale, inks } = props;
  const commands = useMemo(() => drawSystem(system), [system]);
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
