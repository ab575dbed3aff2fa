import "./text-decoder-polyfill";

import type { PDFDocument, PDFFont, PDFHexString } from "@cantoo/pdf-lib";
import * as fontkit from "fontkit/core";
import { TTFFont } from "fontkit/formats/TTFFont";

import type { PictureText } from "@/display-list/picture/types";
import type { BundledAssets } from "@/services/services";

fontkit.registerFormat(TTFFont);

const REGULAR_FONT = "fonts/mona-sans/500Medium/MonaSans_500Medium.ttf";
const BOLD_FONT = "fonts/mona-sans/600SemiBold/MonaSans_600SemiBold.ttf";
const FALLBACK_FONT = "fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf";

/** Is printed for a character that no font has. It is in the fallback font. */
const REPLACEMENT_CHARACTER = "□";

/** Without ligatures, each glyph is one character when the text is copied or searched. */
const FONT_FEATURES = { liga: false, calt: false, kern: false };

const WHITE_SPACE = /[\s\0-\x1f\x7f-\x9f]/g;
/** The soft hyphen, joiners, direction marks and variation selectors. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f]/g;

function toVisibleText(text: string): string {
  return text.normalize().replace(INVISIBLE_CHARACTERS, "").replace(WHITE_SPACE, " ");
}

/** Text shaping is slow on Hermes, so only a new text's encoding uses it. */
class SubsetFont {
  private readonly encodedTexts = new Map<string, PDFHexString>();

  constructor(
    readonly pdfFont: PDFFont,
    private readonly file: fontkit.Font,
  ) {}

  hasCharacter(character: string): boolean {
    return this.file.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  }

  /** As a multiple of the font size. */
  measureWidth(text: string): number {
    const glyphs = this.file.glyphsForString(text);
    return glyphs.reduce((sum, glyph) => sum + glyph.advanceWidth, 0) / this.file.unitsPerEm;
  }

  encodeText(text: string): PDFHexString {
    const encodedText = this.encodedTexts.get(text) ?? this.pdfFont.encodeText(text);
    this.encodedTexts.set(text, encodedText);
    return encodedText;
  }
}

interface TextRun {
  readonly font: SubsetFont;
  text: string;
}

/** The subset fonts of one document. */
export interface FontSet {
  /** The characters that were replaced because no font has them. */
  readonly missingCharacters: ReadonlySet<string>;
  /** Splits one line of text wherever its font changes. */
  splitIntoRuns(line: PictureText): TextRun[];
}

/** Embeds the fonts for `lines`. The fallback font is 10 MB, so it is read only if one needs it. */
export async function embedFonts(
  pdf: PDFDocument,
  lines: readonly PictureText[],
  bundledAssets: BundledAssets,
): Promise<FontSet> {
  async function embedFont(assetName: string): Promise<SubsetFont> {
    const bytes = await bundledAssets.readBytes(assetName);
    const file = fontkit.create(bytes);
    if (file.type !== "TTF") throw new Error(`${assetName} has type ${file.type}, not TTF`);
    const pdfFont = await pdf.embedFont(bytes, { subset: true, features: { ...FONT_FEATURES } });
    return new SubsetFont(pdfFont, file);
  }

  pdf.registerFontkit(fontkit);
  const regularFont = await embedFont(REGULAR_FONT);
  const boldFont = await embedFont(BOLD_FONT);
  const getMainFont = (line: PictureText) => (line.isBold ? boldFont : regularFont);
  const needsFallback = lines.some((line) =>
    Array.from(toVisibleText(line.text)).some(
      (character) => !getMainFont(line).hasCharacter(character),
    ),
  );
  const fallbackFont = needsFallback ? await embedFont(FALLBACK_FONT) : regularFont;
  const missingCharacters = new Set<string>();

  function splitIntoRuns(line: PictureText): TextRun[] {
    const mainFont = getMainFont(line);
    const runs: TextRun[] = [];
    for (let character of toVisibleText(line.text)) {
      const font = mainFont.hasCharacter(character) ? mainFont : fallbackFont;
      if (!font.hasCharacter(character)) {
        missingCharacters.add(character);
        character = REPLACEMENT_CHARACTER;
      }
      const lastRun = runs.at(-1);
      if (lastRun?.font === font) lastRun.text += character;
      else runs.push({ font, text: character });
    }
    return runs;
  }

  return { missingCharacters, splitIntoRuns };
}
