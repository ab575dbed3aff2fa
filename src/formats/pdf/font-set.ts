import "./text-decoder-polyfill";

import type { PDFDocument, PDFFont } from "@cantoo/pdf-lib";
import * as fontkit from "fontkit/core";
import { TTFFont } from "fontkit/formats/TTFFont";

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

interface LoadedFont {
  readonly font: PDFFont;
  readonly hasCharacter: (character: string) => boolean;
}

export interface TextRun {
  readonly font: PDFFont;
  text: string;
}

/** The subset fonts of one document. A font file is read when a text first needs it. */
export class FontSet {
  /** The characters that were replaced because no font has them. */
  readonly missingCharacters = new Set<string>();
  private readonly fontsByName = new Map<string, LoadedFont>();

  constructor(
    private readonly pdf: PDFDocument,
    private readonly bundledAssets: BundledAssets,
  ) {
    pdf.registerFontkit(fontkit);
  }

  /** Splits one line of text wherever its font changes. */
  async splitIntoRuns(text: string, isBold = false): Promise<TextRun[]> {
    const mainFont = await this.loadFont(isBold ? BOLD_FONT : REGULAR_FONT);
    const visibleText = text
      .normalize()
      .replace(INVISIBLE_CHARACTERS, "")
      .replace(WHITE_SPACE, " ");
    const runs: TextRun[] = [];
    for (let character of visibleText) {
      const { font, hasCharacter } = mainFont.hasCharacter(character)
        ? mainFont
        : await this.loadFont(FALLBACK_FONT);
      if (!hasCharacter(character)) {
        this.missingCharacters.add(character);
        character = REPLACEMENT_CHARACTER;
      }
      const lastRun = runs.at(-1);
      if (lastRun?.font === font) lastRun.text += character;
      else runs.push({ font, text: character });
    }
    return runs;
  }

  private async loadFont(assetName: string): Promise<LoadedFont> {
    const cachedFont = this.fontsByName.get(assetName);
    if (cachedFont) return cachedFont;
    const bytes = await this.bundledAssets.readBytes(assetName);
    const fontFile = fontkit.create(bytes);
    if (fontFile.type !== "TTF") throw new Error(`${assetName} has type ${fontFile.type}, not TTF`);
    const loadedFont: LoadedFont = {
      font: await this.pdf.embedFont(bytes, { subset: true, features: { ...FONT_FEATURES } }),
      hasCharacter: (character) => fontFile.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    };
    this.fontsByName.set(assetName, loadedFont);
    return loadedFont;
  }
}
