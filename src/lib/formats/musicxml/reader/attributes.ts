import { clampToRange, computeSum } from "@/lib/common/math";
import { MAX_FRET } from "@/lib/instrument/geometry";
import { getPitchClass } from "@/lib/instrument/pitch";
import { isTimeSignature, TICKS_PER_QUARTER } from "@/lib/score/time";
import type { KeySignature } from "@/lib/score/types";
import { UnreadableFileError } from "../../errors";
import {
  findChild,
  getChildNumber,
  getChildText,
  getNumber,
  getText,
  listChildren,
  type XmlElement,
} from "../xml";
import { getOrCreateStaff } from "./parts";
import { readPitch } from "./pitch";
import type { Part, Staff, WrittenBar } from "./types";

function readTicksPerDivision(divisions: XmlElement): number {
  const value = getNumber(divisions) ?? 0;
  if (value <= 0) throw new UnreadableFileError("invalidValue", { fieldName: "divisions", value });
  return TICKS_PER_QUARTER / value;
}

/** Adds up composite signatures such as 3+2/8. Returns undefined for one that a score cannot hold. */
function readTimeSignature(time: XmlElement): string | undefined {
  const beatUnits = listChildren(time, "beat-type").map((element) => getNumber(element) ?? NaN);
  const beatUnit = Math.max(...beatUnits);
  const beatCounts = listChildren(time, "beats").map(
    (element, index) =>
      (computeSum(getText(element).split("+").map(Number)) * beatUnit) / beatUnits[index],
  );
  const timeSig = `${computeSum(beatCounts)}/${beatUnit}`;
  return isTimeSignature(timeSig) ? timeSig : undefined;
}

/** Returns the sounding key of a part that is written `transposition` semitones from its sound. */
function readKey(key: XmlElement | undefined, transposition: number): KeySignature | undefined {
  const writtenFifths = getChildNumber(key, "fifths");
  if (writtenFifths === undefined) return undefined;
  let fifths = Math.round(writtenFifths);
  if (transposition % 12 !== 0 || Math.abs(fifths) > 7) {
    fifths = getPitchClass(fifths + 7 * transposition + 5) - 5;
  }
  return { fifths, mode: getChildText(key, "mode") === "minor" ? "minor" : "major" };
}

/** A staff may have several `<staff-details>`, each with only some of the fields. */
function readStaffDetails(details: XmlElement, staff: Staff): void {
  staff.lineCount ??= getChildNumber(details, "staff-lines");
  staff.capo ||= clampToRange(Math.round(getChildNumber(details, "capo") ?? 0), 0, MAX_FRET);

  const pitchByLine: Record<number, number> = {};
  for (const [index, tuning] of listChildren(details, "staff-tuning").entries()) {
    pitchByLine[Number(tuning.attributes.line ?? index + 1)] = readPitch(tuning);
  }
  const openPitches = Object.values(pitchByLine).reverse();
  if (openPitches.length > 0 && !(staff.hasNotes && staff.openPitches)) {
    staff.openPitches = openPitches;
  }
}

function readClef(clef: XmlElement, staff: Staff): void {
  const sign = getChildText(clef, "sign").toLowerCase();
  staff.hasTabClef ||= sign === "tab";
  staff.hasPercussionClef ||= sign === "percussion" && !staff.hasNotes;
}

function readTransposition(transpose: XmlElement): number {
  const octaveCount = getChildNumber(transpose, "octave-change") ?? 0;
  return Math.round((getChildNumber(transpose, "chromatic") ?? 0) + 12 * octaveCount);
}

function readMeasureStyle(style: XmlElement, part: Part): void {
  const repeat = findChild(style, "measure-repeat");
  if (!repeat) return;
  part.measureRepeatDistance = repeat.attributes.type === "stop" ? 0 : (getNumber(repeat) ?? 1);
}

export function readAttributes(attributes: XmlElement, part: Part, writtenBar: WrittenBar): void {
  for (const element of attributes.children) {
    const staffNumber = Number(element.attributes.number) || 1;
    switch (element.name) {
      case "divisions":
        part.ticksPerDivision = readTicksPerDivision(element);
        break;
      case "time":
        writtenBar.timeSig ??= readTimeSignature(element);
        break;
      case "clef":
        readClef(element, getOrCreateStaff(part, staffNumber));
        break;
      case "staff-details":
        readStaffDetails(element, getOrCreateStaff(part, staffNumber));
        break;
      case "transpose": {
        const target = element.attributes.number ? getOrCreateStaff(part, staffNumber) : part;
        target.transposition = readTransposition(element);
        break;
      }
      case "measure-style":
        readMeasureStyle(element, part);
    }
  }
  const key = readKey(findChild(attributes, "key"), part.transposition);
  if (key && !writtenBar.hasPitchedKey) {
    writtenBar.bar.key = key;
    writtenBar.hasPitchedKey = !getOrCreateStaff(part, 1).hasPercussionClef;
  }
}
