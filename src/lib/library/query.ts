import type { Score } from "@/lib/score/types";

export const LIBRARY_SORT_ORDERS = ["edited", "created", "title"] as const;
type LibrarySortOrder = (typeof LIBRARY_SORT_ORDERS)[number];

type Entry = Pick<Score, "title" | "createdAt" | "updatedAt">;

const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;
/** Characters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_CHARACTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "’": "'",
  "‘": "'",
};
const SPECIAL_CHARACTER_PATTERN = new RegExp(`[${Object.keys(PLAIN_CHARACTERS).join("")}]`, "g");
const SORTED_NUMBER_LENGTH = 8;

const foldedTitleByEntry = new WeakMap<Entry, string>();

/** Removes case and accents. */
function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, "")
    .replace(SPECIAL_CHARACTER_PATTERN, (character) => PLAIN_CHARACTERS[character]);
}

function getFoldedTitle(entry: Entry): string {
  const foldedTitle = foldedTitleByEntry.get(entry) ?? foldText(entry.title);
  foldedTitleByEntry.set(entry, foldedTitle);
  return foldedTitle;
}

function getSortKey(entry: Entry, order: LibrarySortOrder): string {
  if (order !== "title") return order === "edited" ? entry.updatedAt : entry.createdAt;
  // Padding puts "Riff 2" before "Riff 10" without Intl.Collator, which is slow on Android.
  return getFoldedTitle(entry).replace(/\d+/g, (digits) =>
    digits.padStart(SORTED_NUMBER_LENGTH, "0"),
  );
}

/** Sorts titles from A to Z, and dates from the newest. */
export function sortEntries<Item extends Entry>(
  entries: readonly Item[],
  order: LibrarySortOrder,
): Item[] {
  const direction = order === "title" ? 1 : -1;
  return entries
    .map((entry) => ({ entry, key: getSortKey(entry, order) }))
    .sort(
      (left, right) => direction * (Number(left.key > right.key) - Number(left.key < right.key)),
    )
    .map(({ entry }) => entry);
}

/** Keeps the entries whose title contains every word of `query`, ignoring case and accents. */
export function searchEntries<Item extends Entry>(entries: Item[], query: string): Item[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter((entry) => words.every((word) => getFoldedTitle(entry).includes(word)));
}
