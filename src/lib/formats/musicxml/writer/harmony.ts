import { CHORD_SUFFIX_BY_KIND } from "../vocabulary";
import { escapeText, writeElement } from "./markup";

const CHORD_NAME_PATTERN = /^([A-G][#b]?)(.*?)(?:\/([A-G][#b]?))?$/;
const DEGREE_PATTERN = /(add|\/|#|b)(\d{1,2})/g;
const ALTER_BY_SIGN: Partial<Record<string, number>> = { "#": 1, b: -1 };

const KINDS_BY_LONGEST_SUFFIX = [...CHORD_SUFFIX_BY_KIND].sort(
  ([, left], [, right]) => right.length - left.length,
);

function writeNoteName(name: "root" | "bass", noteName: string | undefined): string {
  if (!noteName) return "";
  const alter = writeElement(`${name}-alter`, ALTER_BY_SIGN[noteName[1]]);
  return writeElement(name, writeElement(`${name}-step`, noteName[0]) + alter);
}

/** The degree is for playback only, because the kind's text already shows it. */
function writeDegree([, sign, value]: RegExpMatchArray): string {
  const content =
    writeElement("degree-value", Number(value) || 1) +
    writeElement("degree-alter", ALTER_BY_SIGN[sign] ?? 0) +
    writeElement("degree-type", value === "5" ? "alter" : "add");
  return `<degree print-object="no">${content}</degree>`;
}

export function writeHarmony(chordName: string): string {
  const match = CHORD_NAME_PATTERN.exec(chordName.replace(/♯/g, "#").replace(/♭/g, "b"));
  if (!match) {
    const kind = `<kind text="${escapeText(chordName)}">none</kind>`;
    return `<harmony><root><root-step text="">C</root-step></root>${kind}</harmony>`;
  }

  const [, root, suffix, bass] = match;
  const [kind] = KINDS_BY_LONGEST_SUFFIX.find(
    ([, kindSuffix]) =>
      suffix.startsWith(kindSuffix) &&
      suffix.slice(kindSuffix.length).replace(DEGREE_PATTERN, "") === "",
  ) ?? ["other"];
  const extensions = suffix.slice(CHORD_SUFFIX_BY_KIND.get(kind)?.length ?? suffix.length);
  return writeElement(
    "harmony",
    writeNoteName("root", root) +
      `<kind text="${escapeText(suffix)}">${kind}</kind>` +
      writeNoteName("bass", bass) +
      [...extensions.matchAll(DEGREE_PATTERN)].map(writeDegree).join(""),
  );
}
