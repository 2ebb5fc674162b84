import { decodeXML } from "entities";
import { CHORD_SUFFIX_BY_KIND } from "../vocabulary";
import {
  findChild,
  getChildNumber,
  getChildText,
  getText,
  listChildren,
  type XmlElement,
} from "../xml";

const NO_CHORD_NAME = "N.C.";

function getAccidental(alter: number = 0): string {
  if (alter === 0) return "";
  return alter > 0 ? "#" : "b";
}

/** Reads the `<root>` or `<bass>` of `harmony`, or "" if it has none. */
function readNoteName(harmony: XmlElement, name: "root" | "bass"): string {
  const element = findChild(harmony, name);
  const accidental = getAccidental(getChildNumber(element, `${name}-alter`));
  return getChildText(element, `${name}-step`) + accidental;
}

/** Returns what `degree` adds to a name that already ends in `suffix`. */
function readDegree(degree: XmlElement, suffix: string): string {
  const value = getChildText(degree, "degree-value");
  if (degree.attributes["print-object"] === "no" || suffix.includes(value)) return "";
  if (getChildText(degree, "degree-type") === "subtract") return `no${value}`;
  const accidental = getAccidental(getChildNumber(degree, "degree-alter"));
  if (!accidental) return `add${value}`;
  // Directly after the root, an accidental would read as the root's own.
  return suffix ? accidental + value : `(${accidental}${value})`;
}

/** Returns the chord name of a `<harmony>`, or "" for one without a root, such as a numeral. */
export function readChordName(harmony: XmlElement): string {
  const kindElement = findChild(harmony, "kind");
  const kind = getText(kindElement);
  const kindText = decodeXML(kindElement?.attributes.text ?? "");
  if (kind === "none") return kindText || NO_CHORD_NAME;

  const root = readNoteName(harmony, "root");
  if (!root) return "";
  let suffix = kindText || (CHORD_SUFFIX_BY_KIND.get(kind) ?? "");
  for (const degree of listChildren(harmony, "degree")) suffix += readDegree(degree, suffix);
  const bass = readNoteName(harmony, "bass");
  return bass ? `${root}${suffix}/${bass}` : root + suffix;
}
