import { chooseDefaultGroove } from "@/lib/backing/grooves";
import type { Groove } from "@/lib/backing/types";
import type { Progression } from "@/lib/theory/progressionSchema";
import { getTimeSignatureChanges, type MetronomeSetup, STRAIGHT_SWING_PERCENT } from "./setup";

/** Returns the changes that select `groove`. The tempo stays if the time signature does. */
export function getGrooveChanges(setup: MetronomeSetup, groove: Groove): Partial<MetronomeSetup> {
  return {
    ...getTimeSignatureChanges(setup, groove.timeSig),
    grooveId: groove.id,
    bpm: groove.timeSig === setup.timeSig ? setup.bpm : groove.bpm,
    subdivision: 1,
    swingPercent: groove.swingPercent ?? STRAIGHT_SWING_PERCENT,
  };
}

/** Returns the changes that select `progression`, with a free groove if `setup` has none. */
export function getProgressionChanges(
  setup: MetronomeSetup,
  progression: Progression,
): Partial<MetronomeSetup> {
  const changes = { progressionId: progression.id };
  if (setup.grooveId !== null) return changes;
  return { ...getGrooveChanges(setup, chooseDefaultGroove(progression)), ...changes };
}
