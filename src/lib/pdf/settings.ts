import type { Score } from "@/lib/score/types";
import type { PdfSettings } from "./types";

/** The regions in which Letter is the usual paper. */
const LETTER_REGION_PATTERN = /-(US|CA|MX|PH|CL|CO|VE|CR|GT|PA|PR)\b/;

/** `locale` is a language tag such as "en-US". */
export function getDefaultPdfSettings(score: Score, locale: string): PdfSettings {
  return {
    trackIndices: score.tracks.map((track) => track.order),
    paperSize: LETTER_REGION_PATTERN.test(locale) ? "letter" : "a4",
    viewMode: "both",
    includeChordBoxes: true,
  };
}
