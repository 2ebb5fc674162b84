import type { Instrument } from "@/lib/instrument/geometry";
import { INVERSIONS } from "./tones";
import type { ChordVoicing } from "./types";
import { getBarres, getLowestFret, NECK_REGIONS } from "./voicing";
import { getInversion } from "./voicingNotes";

export const FILTER_OPTIONS = {
  position: ["any", "open", "low", "middle", "high"],
  barre: ["any", "barre", "noBarre"],
  inversion: ["any", ...INVERSIONS],
} as const;

export type FilterName = keyof typeof FILTER_OPTIONS;
export type VoicingFilters = { [Name in FilterName]: (typeof FILTER_OPTIONS)[Name][number] };

export const DEFAULT_FILTERS: VoicingFilters = { position: "any", barre: "any", inversion: "any" };

export function hasActiveFilters(filters: VoicingFilters): boolean {
  return Object.values(filters).some((option) => option !== "any");
}

function matchesPosition(voicing: ChordVoicing, position: VoicingFilters["position"]): boolean {
  if (position === "any") return true;
  if (position === "open") return voicing.baseFret === 1 && voicing.frets.includes(0);
  const { firstFret, lastFret } = NECK_REGIONS[position];
  const lowestFret = getLowestFret(voicing.frets);
  return lowestFret >= firstFret && lowestFret <= lastFret;
}

function matchesBarre(voicing: ChordVoicing, barre: VoicingFilters["barre"]): boolean {
  if (barre === "any") return true;
  const hasBarre = getBarres(voicing).length > 0;
  return barre === "barre" ? hasBarre : !hasBarre;
}

export function filterVoicings(
  voicings: readonly ChordVoicing[],
  { position, barre, inversion }: VoicingFilters,
  instrument: Instrument,
): ChordVoicing[] {
  return voicings.filter(
    (voicing) =>
      matchesPosition(voicing, position) &&
      matchesBarre(voicing, barre) &&
      (inversion === "any" || getInversion(voicing, instrument) === inversion),
  );
}
