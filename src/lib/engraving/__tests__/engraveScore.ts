import { BUILT_IN_TUNINGS } from "@/lib/instrument/tuning";
import { drawSystem } from "../draw/drawSystem";
import { layOutTrack } from "../layout/trackLayout";

export const PHONE_WIDTH = 440;

export function layOutScore(score, options = {}, previousLayout = undefined) {
  const defaults = {
    trackIndex: 0,
    tunings: BUILT_IN_TUNINGS,
    viewMode: "both",
    width: PHONE_WIDTH,
  };
  return layOutTrack({ score, ...defaults, ...options }, previousLayout);
}

export function drawScore(score, options = {}) {
  return layOutScore(score, options).systems.flatMap(drawSystem);
}

export function listTexts(commands, font) {
  return commands
    .filter((command) => command.kind === "text" && command.style.font === font)
    .map((command) => command.text);
}
