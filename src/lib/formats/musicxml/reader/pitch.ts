import { UnreadableFileError } from "../../errors";
import { getNumber, getText, type XmlElement } from "../xml";

const SEMITONES_BY_STEP = new Map(Object.entries({ C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 }));

function readStep(element: XmlElement): number {
  const semitones =
    SEMITONES_BY_STEP.get(element.rawText) ?? SEMITONES_BY_STEP.get(getText(element).toUpperCase());
  if (semitones !== undefined) return semitones;
  const value = getText(element).slice(0, 20);
  throw new UnreadableFileError("invalidValue", { fieldName: element.name, value });
}

/** Reads a `<pitch>`, `<unpitched>` or `<staff-tuning>`, to the nearest semitone. */
export function readPitch(element: XmlElement): number {
  let semitones = 0;
  let octave = 4;
  for (const child of element.children) {
    switch (child.name) {
      case "step":
      case "tuning-step":
      case "display-step":
        semitones += readStep(child);
        break;
      case "octave":
      case "tuning-octave":
      case "display-octave":
        octave = getNumber(child) ?? octave;
        break;
      case "alter":
      case "tuning-alter":
        semitones += getNumber(child) ?? 0;
    }
  }
  return Math.round(12 * (octave + 1) + semitones);
}
