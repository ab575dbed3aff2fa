import { decodeCharacterEscapes } from "../code-pages";

/** `%%o`, `%%u` and `%%k` switch overline, underline and strike-through. */
const PERCENT_SYMBOLS: Record<string, string> = {
  c: "Ø",
  d: "°",
  p: "±",
  "%": "%",
  o: "",
  u: "",
  k: "",
};
const PERCENT_CODE = /%%([cdp%ouk]|\d{3})/gi;

/** A caret encodes a control character, and a caret before a space is a caret. */
const CARET_CHARACTERS: Record<string, string> = { " ": "^", I: " ", J: "\n", M: "" };
const CARET_CODE = /\^([ IJM])/g;

/** Matches, in order: a stack, a code with an argument, a switch or brace, any other escape. */
const FORMATTING_CODE = /\\S([^;]{0,255});|\\[ACcFfHQTWp][^;\\]*;|\\[LlOoKk]|[{}]|\\([PNX~\\{}])/g;
const ESCAPED_CHARACTERS: Record<string, string> = { P: "\n", N: "\n", X: "\n", "~": "\u00a0" };

const INITIAL_HEIGHT_CODE = /^(?:\{|\\[ACcFfQTWp][^;\\]*;|\\[LOK]){0,16}\\H([\d.]+)(x?);/;

/** Returns the plain text of a TEXT or ATTRIB value. */
export function decodeText(source: string): string {
  return decodeCharacterEscapes(decodeSymbolCodes(source)).trimEnd();
}

/** Returns the plain text of an MTEXT value, with `\n` between paragraphs. */
export function decodeMultilineText(source: string): string {
  let text = "";
  let offset = 0;
  for (const match of source.matchAll(FORMATTING_CODE)) {
    text += source.slice(offset, match.index);
    offset = match.index + match[0].length;
    const stack = match[1];
    const escapedCharacter = match[2];
    if (stack) text += formatStack(stack, text.slice(-1));
    else if (escapedCharacter) text += ESCAPED_CHARACTERS[escapedCharacter] ?? escapedCharacter;
  }
  return decodeText(text + source.slice(offset));
}

/** Applies a height code that precedes the first character of the MTEXT value `source`. */
export function getInitialHeight(source: string, entityHeight: number): number {
  const match = INITIAL_HEIGHT_CODE.exec(source);
  if (!match) return entityHeight;
  const isRelative = match[2] === "x";
  return Number(match[1]) * (isRelative ? entityHeight : 1) || entityHeight;
}

/** Writes a fraction or tolerance on one line. A space keeps 3½ from reading as 31/2. */
function formatStack(stack: string, precedingCharacter: string): string {
  const parts = stack.split(/[/#]|\^ ?/).filter((part) => part.trim() !== "");
  const needsSpace = parts.length > 1 && /\d/.test(precedingCharacter);
  return (needsSpace ? " " : "") + parts.join("/");
}

function decodeSymbolCodes(source: string): string {
  if (!source.includes("%%") && !source.includes("^")) return source;
  return source
    .replace(CARET_CODE, (_, code: string) => CARET_CHARACTERS[code])
    .replace(
      PERCENT_CODE,
      (_, code: string) => PERCENT_SYMBOLS[code.toLowerCase()] ?? String.fromCharCode(Number(code)),
    );
}
