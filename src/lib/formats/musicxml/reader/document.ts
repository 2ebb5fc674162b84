import type { Job } from "@/lib/jobs/job";
import { UnreadableFileError } from "../../errors";
import { assertMeasureCount, assertTrackCount } from "../../limits";
import { decodeXmlBytes, parseXml } from "../parseXml";
import { findChild, getChildText, listChildren, type XmlElement } from "../xml";
import { createWrittenBar } from "./bars";
import { readMeasure } from "./measure";
import { createPart } from "./parts";
import type { Part, WrittenBar } from "./types";

/** The root element starts within this many bytes, after the declaration, DOCTYPE and comments. */
const PROLOG_BYTES = 65_536;

const NAMES_WITH_ATTRIBUTES = new Set(
  `barline clef degree ending glissando hammer-on instrument kind measure measure-repeat
  midi-instrument part pull-off repeat rest score-part slide slur sound staff-details staff-tuning
  tie tied transpose`.split(/\s+/),
);

interface WrittenDocument {
  title: string;
  software: string;
  parts: Part[];
  writtenBars: WrittenBar[];
}

function assertIsMusicXml(bytes: Uint8Array): void {
  const prolog = decodeXmlBytes(bytes.subarray(0, PROLOG_BYTES));
  if (/<score-(part|time)wise/.test(prolog)) return;
  throw new UnreadableFileError(/^\s*</.test(prolog) ? "notMusicXml" : "unknownFormat");
}

function countOccurrences(text: string, searchText: string): number {
  let count = 0;
  for (let index = text.indexOf(searchText); index >= 0; count++) {
    index = text.indexOf(searchText, index + 1);
  }
  return count;
}

/** Counts tags, so that a score past the limits is refused without being parsed. */
function assertWithinLimits(xml: string): void {
  const partCount = countOccurrences(xml.slice(0, xml.indexOf("</part-list>") + 1), "<score-part ");
  assertTrackCount(partCount);
  if (partCount > 0) assertMeasureCount(countOccurrences(xml, "measure number") / partCount);
}

function readTitle(root: XmlElement): string {
  const titleCredit = listChildren(root, "credit").find(
    (credit) => getChildText(credit, "credit-type") === "title",
  );
  return (
    getChildText(findChild(root, "work"), "work-title") ||
    getChildText(root, "movement-title") ||
    getChildText(titleCredit, "credit-words")
  );
}

/** Reads a partwise or timewise file one measure at a time, without holding its whole tree. */
export async function readDocument(bytes: Uint8Array, job: Job): Promise<WrittenDocument> {
  assertIsMusicXml(bytes);
  const xml = decodeXmlBytes(bytes);
  assertWithinLimits(xml);

  const partById = new Map<string | undefined, Part>();
  const writtenBars: WrittenBar[] = [];

  function addMeasure(content: XmlElement, partId: string | undefined, isImplicit: boolean): void {
    const part = partById.get(partId) ?? createPart();
    partById.set(partId, part);
    assertTrackCount(partById.size);
    assertMeasureCount(part.measureCount + 1);
    const writtenBar = (writtenBars[part.measureCount] ??= createWrittenBar());
    writtenBar.isImplicit ||= isImplicit;
    readMeasure(content, part, writtenBar);
  }

  function consumeElement(element: XmlElement): boolean {
    if (element.name === "score-part") partById.set(element.attributes.id, createPart(element));
    if (element.name !== "measure" && element.name !== "part") return false;
    const [part, measure] =
      element.name === "part" ? [element, element.parent] : [element.parent, element];
    addMeasure(element, part?.attributes.id, measure?.attributes.implicit === "yes");
    return true;
  }

  const options = { namesWithAttributes: NAMES_WITH_ATTRIBUTES, consumeElement, job };
  const root = await parseXml(xml, options);
  if (writtenBars.length === 0) throw new UnreadableFileError("noMusic");
  return {
    title: readTitle(root),
    software: getChildText(findChild(findChild(root, "identification"), "encoding"), "software"),
    parts: [...partById.values()].filter((part) => part.measureCount > 0),
    writtenBars,
  };
}
