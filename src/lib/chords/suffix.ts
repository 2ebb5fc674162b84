// A suffix is the part of a chord name after the root, such as "m7b5" or " minor seventh".
import { CHORD_QUALITIES, type ChordQuality } from "./qualities";

/** Applied in order. Case matters only for a lone "M" (major) or "m" (minor). */
const REPLACEMENTS: readonly [RegExp, string][] = [
  [/[\s()[\],./]|chord|triad/gi, ""],
  [/-(?=[a-z]{3})(?!maj|add)/gi, ""],
  [/(?:halfdim(?:inished)?|ø)(?:7th|7|seventh)?/gi, "m7b5"],
  [/dim(?:inished)?|°|^o/gi, "dim"],
  [/dom(?:inant)?/gi, "dom"],
  [/aug(?:mented)?|^\+/gi, "aug"],
  [/suspended/gi, "sus"],
  [/added/gi, "add"],
  [/thirteen(?:th)?/gi, "13"],
  [/eleven(?:th)?/gi, "11"],
  [/nine|ninth/gi, "9"],
  [/seven(?:th)?/gi, "7"],
  [/six(?:th)?/gi, "6"],
  [/five|fifth/gi, "5"],
  [/four(?:th)?/gi, "4"],
  [/two|second/gi, "2"],
  [/(\d)(?:th|nd)/gi, "$1"],
  [/dom(?=\d)/g, ""],
  [/[Δ∆△^](?!\d)/g, "M7"],
  [/major|maj|ma(?!d)|[Δ∆△^]/gi, "M"],
  [/minor-?|min|mi|^-/gi, "m"],
  [/\+$/g, "#5"],
  [/sharp|\+/gi, "#"],
  [/flat|-/gi, "b"],
  [/M/g, "maj"],
];

/** Reduces the ways to write one quality to one key: "-7", " min 7" and "m7" all give "m7". */
function normalizeSuffix(suffix: string): string {
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    suffix,
  ).toLowerCase();
}

let cachedQualitiesByKey: Map<string, ChordQuality> | undefined;

/** Built on first use, which keeps several thousand replacements out of the app's start. */
function getQualitiesByKey(): Map<string, ChordQuality> {
  cachedQualitiesByKey ??= new Map(
    CHORD_QUALITIES.flatMap((quality) =>
      [quality.symbol, quality.name, ...quality.aliases].map(
        (suffix) => [normalizeSuffix(suffix), quality] as const,
      ),
    ),
  );
  return cachedQualitiesByKey;
}

export function findQualityBySuffix(suffix: string): ChordQuality | undefined {
  return (
    CHORD_QUALITIES.find((quality) => quality.symbol === suffix) ??
    getQualitiesByKey().get(normalizeSuffix(suffix))
  );
}

function removeSeparators(text: string): string {
  return text.toLowerCase().replace(/\s|\b-/g, "");
}

/** Lists the qualities whose symbol, alias or name starts with `prefix`, most common first. */
export function findQualitiesByPrefix(prefix: string): ChordQuality[] {
  // A half-typed word, such as "dimin", only matches before it is normalised.
  const literalPrefix = removeSeparators(prefix);
  const keyPrefix = normalizeSuffix(prefix);
  const keyMatches = new Set<ChordQuality>();
  for (const [key, quality] of getQualitiesByKey()) {
    if (key.startsWith(keyPrefix)) keyMatches.add(quality);
  }
  return CHORD_QUALITIES.filter(
    (quality) =>
      keyMatches.has(quality) || removeSeparators(quality.name).startsWith(literalPrefix),
  );
}
