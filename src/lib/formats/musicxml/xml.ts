import { decodeXML } from "entities";
import { UnreadableFileError } from "../errors";

export interface XmlElement {
  name: string;
  /** Entity references are not decoded. */
  attributes: Partial<Record<string, string>>;
  /** Entity references are not decoded; `getText` does that. */
  rawText: string;
  children: XmlElement[];
  parent: XmlElement | null;
}

/** The element name under which a processing instruction appears in the tree. */
export const INSTRUCTION_NAME = "?";

const MAX_MAGNITUDE = 1e12;

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

export function listChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  return element?.children.filter((child) => child.name === name) ?? [];
}

/** Returns the trimmed text of `element`, or "" if there is no element. */
export function getText(element: XmlElement | undefined): string {
  if (!element) return "";
  const text = element.rawText.trim();
  return text.includes("&") ? decodeXML(text) : text;
}

export function getChildText(element: XmlElement | undefined, name: string): string {
  return getText(findChild(element, name));
}

/** Returns undefined for blank `text`, and refuses the file for text that is not a number. */
export function parseNumber(text: string, fieldName: string): number | undefined {
  // Some programs write decimals with the comma of the computer's locale.
  const value = Number(text) || Number(text.replace(",", "."));
  if (value === 0 && text.trim() === "") return undefined;
  if (value > -MAX_MAGNITUDE && value < MAX_MAGNITUDE) return value;
  throw new UnreadableFileError("invalidValue", { fieldName, value: text.trim().slice(0, 20) });
}

export function getNumber(element: XmlElement | undefined): number | undefined {
  return element && parseNumber(element.rawText, element.name);
}

export function getChildNumber(element: XmlElement | undefined, name: string): number | undefined {
  return getNumber(findChild(element, name));
}
