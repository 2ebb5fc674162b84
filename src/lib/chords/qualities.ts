import chordQualities from "@/data/chordQualities.json";

export const QUALITY_GROUPS = ["basic", "added", "sevenths", "extended", "altered"] as const;

export interface ChordQuality {
  id: string;
  /** What follows the root in a stored chord name: "" for major, "m7b5" for half-diminished. */
  symbol: string;
  name: string;
  /** One of QUALITY_GROUPS. */
  group: string;
  /** Intervals above the root in tonal's notation, such as "3m". */
  intervals: string[];
  /** The intervals that players may omit. */
  optionalIntervals: string[];
  /** Other symbols for the quality that `normalizeSuffix` does not already reduce to `symbol`. */
  aliases: string[];
  description: string;
}

/** The most common qualities come first; search and chord naming rank by this order. */
export const CHORD_QUALITIES: readonly ChordQuality[] = chordQualities;

const QUALITIES_BY_ID = new Map(CHORD_QUALITIES.map((quality) => [quality.id, quality]));

export function getChordQuality(qualityId: string): ChordQuality {
  const quality = QUALITIES_BY_ID.get(qualityId);
  if (!quality) throw new Error(`Unknown chord quality "${qualityId}"`);
  return quality;
}
