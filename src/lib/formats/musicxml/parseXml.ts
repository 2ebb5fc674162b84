import { isomorphicDecode, legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { escapeUTF8 } from "entities";
import { Parser } from "saxen";
import type { Job } from "@/lib/jobs/job";
import { UnreadableFileError } from "../errors";
import { INSTRUCTION_NAME, type XmlElement } from "./xml";

interface ParseOptions {
  /** Parsing attributes is slow, so only the elements with these names get theirs. */
  namesWithAttributes: ReadonlySet<string>;
  /** Receives each complete grandchild of the root, and returns true to drop it from the tree. */
  consumeElement?: (element: XmlElement) => boolean;
  job: Job;
}

interface TreeBuilder {
  parser: Parser;
  /** Returns the innermost unclosed element; outside the root, the root's nameless parent. */
  getOpenElement: () => XmlElement;
}

const DECLARATION_BYTES = 200;
const PROGRESS_INTERVAL_CHARACTERS = 65_536;
const MAX_CACHED_NOTE_COUNT = 8192;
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

function createTreeBuilder({ namesWithAttributes, consumeElement }: ParseOptions): TreeBuilder {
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
  return { parser, getOpenElement: () => current };
}

/**
 * Fills the `<note>` that is open from its `content`. Music repeats its notes and tokenising is most
 * of an import's time, so notes with the same text share one list of children.
 */
function writeNoteContent(
  content: string,
  { parser, getOpenElement }: TreeBuilder,
  childrenByContent: Map<string, XmlElement[]>,
): void {
  const note = getOpenElement();
  const cachedChildren = childrenByContent.get(content);
  if (cachedChildren) {
    note.children = cachedChildren;
    return;
  }
  parser.write(content);
  if (childrenByContent.size >= MAX_CACHED_NOTE_COUNT) childrenByContent.clear();
  // With a comment in it, `content` may stop at an end tag that is commented out.
  if (!content.includes("<!")) childrenByContent.set(content, note.children);
}

/** Resolves to the root element. No DTD is read, and only XML's five entities are expanded. */
export async function parseXml(xml: string, options: ParseOptions): Promise<XmlElement> {
  const builder = createTreeBuilder(options);
  const childrenByContent = new Map<string, XmlElement[]>();
  let nextProgressOffset = 0;
  let offset = 0;
  while (offset < xml.length) {
    if (offset >= nextProgressOffset) {
      await options.job.reportProgress(offset / xml.length);
      nextProgressOffset = offset + PROGRESS_INTERVAL_CHARACTERS;
    }

    const startTagOffset = xml.indexOf("<note", offset);
    const contentOffset = xml.indexOf(">", startTagOffset) + 1;
    const endTagOffset = xml.indexOf("</note>", contentOffset);
    if (startTagOffset < 0 || contentOffset === 0 || endTagOffset < 0) break;
    builder.parser.write(xml.slice(offset, contentOffset));
    offset = contentOffset;

    // The match may also be a longer name, such as <note-size>, or lie inside a comment.
    if (builder.getOpenElement().name === "note") {
      writeNoteContent(xml.slice(contentOffset, endTagOffset), builder, childrenByContent);
      offset = endTagOffset;
    }
  }
  builder.parser.write(xml.slice(offset)).end();

  const roots = builder.getOpenElement().children;
  if (roots.length !== 1) throw new UnreadableFileError("malformedXml");
  return roots[0];
}
