/**
 * Character widths in capital heights. The file's font is not available, so these are estimates,
 * on the narrow side so that a line that fits in the CAD program stays whole.
 */
const NARROW_WIDTH = 0.35;
const LOWER_CASE_WIDTH = 0.68;
const UPPER_CASE_WIDTH = 0.82;
const IDEOGRAPH_WIDTH = 1;

const NARROW_CHARACTERS = " \u00a0.,:;!'\"()-/Ifijlrt";
const FIRST_IDEOGRAPH = "\u2e80";

/** Leading spaces and then a word, or one East Asian character, since those break anywhere. */
const WORD = / *(?:[\u2e80-\ud7a3]|[^ \u2e80-\ud7a3]+|$)/g;

function estimateWidth(text: string): number {
  let width = 0;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character >= FIRST_IDEOGRAPH) width += IDEOGRAPH_WIDTH;
    else if (NARROW_CHARACTERS.includes(character)) width += NARROW_WIDTH;
    else width += character >= "A" && character <= "Z" ? UPPER_CASE_WIDTH : LOWER_CASE_WIDTH;
  }
  return width;
}

function wrapParagraph(paragraph: string, maxWidth: number): string {
  let text = "";
  let lineWidth = 0;
  for (const word of paragraph.trimEnd().match(WORD) ?? []) {
    const wordWidth = estimateWidth(word);
    if (lineWidth > 0 && wordWidth > 0 && lineWidth + wordWidth > maxWidth) {
      text += `\n${word.trimStart()}`;
      lineWidth = estimateWidth(word.trimStart());
    } else {
      text += word;
      lineWidth += wordWidth;
    }
  }
  return text;
}

/**
 * Breaks lines between words. `maxWidth` is in capital heights. A width too small for one
 * character, which programs write to mean "no limit", leaves `text` as it is.
 */
export function wrapText(text: string, maxWidth: number): string {
  if (maxWidth < NARROW_WIDTH || text.length * IDEOGRAPH_WIDTH <= maxWidth) return text;
  return text
    .split("\n")
    .map((paragraph) => wrapParagraph(paragraph, maxWidth))
    .join("\n");
}
