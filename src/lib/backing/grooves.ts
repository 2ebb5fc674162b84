import grooveData from "@/data/grooves.json";
import type { Progression } from "@/lib/theory/progressionSchema";
import type { DrumLine, DrumName, Groove } from "./types";

type DrumChart = Partial<Record<DrumName, string>>;
type GrooveData = Omit<Groove, "drums" | "fill"> & { drums: DrumChart; fill: DrumChart };

/** The data separates beats with spaces and bars with "|", for readability only. */
function removeSeparators(pattern: string): string {
  return pattern.replace(/[ |]/g, "");
}

function parseDrumChart(chart: DrumChart): DrumLine[] {
  return Object.entries(chart).map(([drum, pattern]) => ({
    drum: drum as DrumName,
    pattern: removeSeparators(pattern),
  }));
}

function parseGroove(data: GrooveData): Groove {
  return {
    ...data,
    drums: parseDrumChart(data.drums),
    fill: parseDrumChart(data.fill),
    bass: removeSeparators(data.bass),
    guitar: removeSeparators(data.guitar),
  };
}

export const GROOVES: readonly Groove[] = (grooveData as GrooveData[]).map(parseGroove);

export function findGroove(grooveId: string | null): Groove | null {
  return GROOVES.find((groove) => groove.id === grooveId) ?? null;
}

/** Chooses the free groove that suits `progression`: a shuffle for seventh chords, or else pop. */
export function chooseDefaultGroove(progression: Progression): Groove {
  const hasOnlySevenths = progression.steps.every((step) => step.chordSuffix.includes("7"));
  return findGroove(hasOnlySevenths ? "blues-shuffle" : "pop") ?? GROOVES[0];
}
