import { Canvas } from "../canvas";
import type { DrawCommand } from "../drawCommands";
import type { System } from "../layout/types";
import { drawAnnotations } from "./annotations";
import { drawConnectors } from "./connectors";
import { drawNotation } from "./notation";
import { drawBarlines, drawSignatures } from "./signs";
import { drawTab } from "./tab";
import { drawTabRhythm } from "./tabRhythm";
import { drawTechniques } from "./techniques";

/** Returns the drawing of `system` from its own top left corner, before its `scale`. */
export function drawSystem(system: System): DrawCommand[] {
  const canvas = new Canvas();
  drawConnectors(canvas, system);
  drawTechniques(canvas, system);
  for (const measure of system.measures) {
    drawAnnotations(canvas, system, measure);
    drawSignatures(canvas, system, measure);
    drawBarlines(canvas, system, measure);
    canvas.drawWithInk(measure.plan.content.isOverfull ? "error" : "main", () => {
      if (system.style.hasNotation) drawNotation(canvas, system, measure);
      else drawTabRhythm(canvas, system, measure);
      if (system.style.hasTab) drawTab(canvas, system, measure);
    });
  }
  // The grey staff lines go first, so that they lie under the music.
  const staffLines = canvas.commands.filter(({ ink }) => ink === "line");
  return staffLines.concat(canvas.commands.filter(({ ink }) => ink !== "line"));
}

export type DrawSystem = typeof drawSystem;
