import { type PDFDict, type PDFDocument, type PDFFont, PDFName } from "@cantoo/pdf-lib";
import type { FontFiles } from "../types";
import { findCjkFont, registerCjkFont } from "./cjkFonts";
import { loadFontkit } from "./loadFontkit";

type FontRole = keyof FontFiles;

interface EncodedCharacter {
  /** A key of the typesetter's `fontDictionary`. */
  fontKey: string;
  /** A PDF hex string. */
  code: string;
  widthEms: number;
}

export interface Typesetter {
  fontDictionary: PDFDict;
  /** The characters so far that no font has, which are printed as boxes. */
  missingCharacters: Set<string>;
  encodeText: (text: string, role: FontRole) => EncodedCharacter[];
}

interface EmbeddedFont {
  font: PDFFont;
  hasCharacter: (character: string) => boolean;
  encodingByCharacter: Map<string, EncodedCharacter>;
}

const MISSING_CHARACTER_SIGN = "□";
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f]|[\ufe00-\ufe0f]/g;

async function embedFont(pdf: PDFDocument, bytes: Uint8Array): Promise<EmbeddedFont> {
  const font = await pdf.embedFont(bytes, { subset: true });
  const codePoints = new Set<number | undefined>(font.getCharacterSet());
  return {
    font,
    hasCharacter: (character) => codePoints.has(character.codePointAt(0)),
    encodingByCharacter: new Map(),
  };
}

/** Embeds subsets of `fontFiles` in `pdf`, and encodes text for them. */
export async function createTypesetter(
  pdf: PDFDocument,
  fontFiles: FontFiles,
): Promise<Typesetter> {
  pdf.registerFontkit(await loadFontkit());
  const fontByRole: Record<FontRole, EmbeddedFont> = {
    regular: await embedFont(pdf, fontFiles.regular),
    semibold: await embedFont(pdf, fontFiles.semibold),
    mono: await embedFont(pdf, fontFiles.mono),
  };
  const fontDictionary = pdf.context.obj({});
  for (const [role, { font }] of Object.entries(fontByRole)) {
    fontDictionary.set(PDFName.of(role), font.ref);
  }
  const missingCharacters = new Set<string>();

  // Shaping is slow, and a page has thousands of fret digits, so each character is shaped once.
  function encodeEmbeddedCharacter(character: string, role: FontRole): EncodedCharacter {
    const { font, encodingByCharacter } = fontByRole[role];
    const encoding = encodingByCharacter.get(character) ?? {
      fontKey: role,
      code: font.encodeText(character).toString(),
      widthEms: font.widthOfTextAtSize(character, 1),
    };
    encodingByCharacter.set(character, encoding);
    return encoding;
  }

  function encodeCharacter(character: string, text: string, role: FontRole): EncodedCharacter {
    if (fontByRole[role].hasCharacter(character)) return encodeEmbeddedCharacter(character, role);
    const cjkFont = findCjkFont(character, text);
    if (!cjkFont) {
      missingCharacters.add(character);
      return encodeEmbeddedCharacter(MISSING_CHARACTER_SIGN, role);
    }
    const fontName = PDFName.of(cjkFont.name);
    if (!fontDictionary.has(fontName)) {
      fontDictionary.set(fontName, registerCjkFont(pdf.context, cjkFont));
    }
    return {
      fontKey: cjkFont.name,
      code: `<${character.charCodeAt(0).toString(16)}>`,
      widthEms: 1,
    };
  }

  function encodeText(text: string, role: FontRole): EncodedCharacter[] {
    const visibleText = text
      .normalize()
      .replace(INVISIBLE_CHARACTER_PATTERN, "")
      .replace(/\s/g, " ");
    return Array.from(visibleText, (character) => encodeCharacter(character, text, role));
  }

  return { fontDictionary, missingCharacters, encodeText };
}
