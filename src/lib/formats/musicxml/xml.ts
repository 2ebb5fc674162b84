import { isomorphicDecode, legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { decodeXML, escapeUTF8 } from "entities";
import { Parser } from "saxen";
import type { Job } from "@/lib/jobs/job";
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

interface ParseOptions {
  /** Parsing attributes is slow, so only the elements with these names get theirs. */
  namesWithAttributes: ReadonlySet<string>;
  /** Receives each complete grandchild of the root, and returns true to drop it from the tree. */
  consumeElement?: (element: XmlElement) => boolean;
  job: Job;
}

/** The element name under which a processing instruction appears in the tree. */
export const INSTRUCTION_NAME = "?";

const DECLARATION_BYTES = 200;
const CHUNK_LENGTH = 65_536;
const MAX_MAGNITUDE = 1e12;
const NO_ATTRIBUTES = {};

/** Decodes `bytes` by their byte-order mark, or else by the encoding that the XML declares. */
export function decodeXmlBytes(bytes: Uint8Array): string {
  const declaration = isomorphicDecode(bytes.subarray(0, DECLARATION_BYTES));
  // A declaration that is legible byte by byte is not in UTF-16, whatever it claims.
  const encoding = /<\?xml[^>]*encoding\s*=\s*["'](?!utf-16)([\w-]+)/i.exec(declaration)?.[1];
  try {
    return legacyHookDecode(bytes, encoding);
  } catch {
    throw new UnreadableFileError("unsupportedEncoding", { encoding: String(encoding) });
  }
}

/** Resolves to the root element. No DTD is read, and only XML's five entities are expanded. */
export async function parseXml(xml: string, options: ParseOptions): Promise<XmlElement> {
  const { namesWithAttributes, consumeElement, job } = options;
  const topLevel: XmlElement = {
    name: "",
    attributes: {},
    rawText: "",
    children: [],
    parent: null,
  };
  let current = topLevel;
  let depth = 0;

  const parser = new Parser()
    .on("openTag", (name, getAttributes) => {
      const attributes = namesWithAttributes.has(name) ? getAttributes() : NO_ATTRIBUTES;
      const element: XmlElement = { name, attributes, rawText: "", children: [], parent: current };
      current.children.push(element);
      current = element;
      depth++;
    })
    .on("closeTag", () => {
      const element = current;
      current = element.parent ?? topLevel;
      depth--;
      if (depth === 2 && consumeElement?.(element)) current.children.pop();
    })
    .on("text", (text) => {
      if (current.children.length === 0) current.rawText += text;
    })
    .on("cdata", (text) => {
      current.rawText += escapeUTF8(text);
    })
    .on("question", (rawText) => {
      if (depth === 0) return;
      const name = INSTRUCTION_NAME;
      current.children.push({ name, attributes: {}, rawText, children: [], parent: current });
    })
    .on("error", () => {
      throw new UnreadableFileError("malformedXml");
    });

  for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
    await job.reportProgress(offset / xml.length);
    parser.write(xml.slice(offset, offset + CHUNK_LENGTH));
  }
  parser.end();
  if (topLevel.children.length !== 1) throw new UnreadableFileError("malformedXml");
  return topLevel.children[0];
}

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
