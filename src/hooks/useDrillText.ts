import { useTranslation } from "@/hooks/useTranslation";
import { formatStoredChordName } from "@/lib/drills/builders";
import { findPickingPattern, STRUMMING_PATTERNS } from "@/lib/drills/patterns";
import type { DrillRecord, DrillSetup } from "@/lib/drills/setup";
import type { MeasureRange } from "@/lib/score/ranges";

interface DrillText {
  /** Names what is played, such as "Em – Am" or "Triplets". */
  describeSetup: (setup: DrillSetup) => string;
  /** Formats the outcome, such as "34 changes" or "92% at 80 BPM". */
  formatRecord: (record: DrillRecord) => string;
}

/** Returns the values for a text about `range`, with measures counted from 1. */
export function getRangeTextValues(
  range: MeasureRange,
): Record<"first" | "last" | "count", number> {
  const first = range.firstMeasureIndex + 1;
  const last = range.lastMeasureIndex + 1;
  return { first, last, count: last - first + 1 };
}

export function useDrillText(): DrillText {
  const { t } = useTranslation();
  return {
    describeSetup(setup) {
      switch (setup.kind) {
        case "changes":
          return setup.chordNames.map(formatStoredChordName).join(" – ");
        case "picking":
          return findPickingPattern(setup.patternId).name;
        case "strumming":
          return (
            STRUMMING_PATTERNS.find(({ pattern }) => pattern === setup.pattern)?.name ??
            t("drills.setup.ownPattern")
          );
        case "timing":
          return t(`drills.subdivisions.${setup.notesPerBeat}`);
        case "score":
          return t("drills.measureRange", getRangeTextValues(setup.range));
      }
    },
    formatRecord: ({ setup, percent, changeCount = 0 }) =>
      setup.kind === "changes"
        ? t("drills.changeCount", { count: changeCount })
        : t("drills.percentAtTempo", { percent, tempo: setup.tempo }),
  };
}
