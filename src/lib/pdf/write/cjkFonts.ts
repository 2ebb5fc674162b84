// Chinese, Japanese and Korean fonts are too large to bundle. The PDF standard names character
// collections for them, which a reader shows in a font of its own.
import { type PDFContext, type PDFRef, PDFString } from "@cantoo/pdf-lib";

export interface CjkFont {
  name: string;
  ordering: string;
  supplement: number;
  /** A predefined CMap from UTF-16 code units. */
  encoding: string;
}

const CHINESE: CjkFont = {
  name: "STSong-Light",
  ordering: "GB1",
  supplement: 2,
  encoding: "UniGB-UCS2-H",
};
const JAPANESE: CjkFont = {
  name: "HeiseiKakuGo-W5",
  ordering: "Japan1",
  supplement: 2,
  encoding: "UniJIS-UCS2-H",
};
const KOREAN: CjkFont = {
  name: "HYGoThic-Medium",
  ordering: "Korea1",
  supplement: 1,
  encoding: "UniKS-UCS2-H",
};

const KANA_PATTERN = /[\u3041-\u30ff]/;
const HANGUL_PATTERN = /[\uac00-\ud7a3]/;
/** Punctuation, kana, ideographs and full-width forms. */
const IDEOGRAPHIC_PATTERN = /[\u3001-\u30ff\u4e00-\u9fa5\uff01-\uff5e]/;
const SYMBOLIC_FONT_FLAG = 4;

/** Returns the font for `character`, or null. Ideographs count as Japanese if `text` has kana. */
export function findCjkFont(character: string, text: string): CjkFont | null {
  if (HANGUL_PATTERN.test(character)) return KOREAN;
  if (!IDEOGRAPHIC_PATTERN.test(character)) return null;
  return KANA_PATTERN.test(text) ? JAPANESE : CHINESE;
}

/** Adds `font` to a document without embedding it. Each of its characters is one em wide. */
export function registerCjkFont(context: PDFContext, font: CjkFont): PDFRef {
  const descriptor = context.obj({
    Type: "FontDescriptor",
    FontName: font.name,
    Flags: SYMBOLIC_FONT_FLAG,
    FontBBox: [0, -200, 1000, 900],
    ItalicAngle: 0,
    Ascent: 880,
    Descent: -120,
    CapHeight: 880,
    StemV: 100,
  });
  const descendantFont = context.obj({
    Type: "Font",
    Subtype: "CIDFontType0",
    BaseFont: font.name,
    CIDSystemInfo: {
      Registry: PDFString.of("Adobe"),
      Ordering: PDFString.of(font.ordering),
      Supplement: font.supplement,
    },
    FontDescriptor: context.register(descriptor),
  });
  return context.register(
    context.obj({
      Type: "Font",
      Subtype: "Type0",
      BaseFont: font.name,
      Encoding: font.encoding,
      DescendantFonts: [context.register(descendantFont)],
    }),
  );
}
