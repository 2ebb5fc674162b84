// MusicXML's names for things, shared by the reader and the writer.
import type { Duration } from "@/lib/score/types";

export const SOFTWARE_NAME = "Fretwren";

export const NOTE_TYPE_BY_DURATION: Record<Duration, string> = {
  1: "whole",
  2: "half",
  4: "quarter",
  8: "eighth",
  16: "16th",
  32: "32nd",
  64: "64th",
};

export const CHORD_SUFFIX_BY_KIND: ReadonlyMap<string, string> = new Map(
  Object.entries({
    major: "",
    minor: "m",
    augmented: "aug",
    diminished: "dim",
    power: "5",
    dominant: "7",
    "major-seventh": "maj7",
    "minor-seventh": "m7",
    "diminished-seventh": "dim7",
    "augmented-seventh": "7#5",
    "half-diminished": "m7b5",
    "major-minor": "mMaj7",
    "major-sixth": "6",
    "minor-sixth": "m6",
    "dominant-ninth": "9",
    "major-ninth": "maj9",
    "minor-ninth": "m9",
    "dominant-11th": "11",
    "major-11th": "maj11",
    "minor-11th": "m11",
    "dominant-13th": "13",
    "major-13th": "maj13",
    "minor-13th": "m13",
    "suspended-second": "sus2",
    "suspended-fourth": "sus4",
  }),
);
