const MAX_STRING_LENGTH = 255;
const MAX_LAYER_NAME_LENGTH = 31;

/** CAD programs never print the layer of this name. */
const DEFINITION_POINTS_LAYER = "DEFPOINTS";

const LINE_BREAK = /\r\n|[\n\r\u0085\u2028\u2029]/;
const CONTROL_CHARACTER = /[\0-\x1f\x7f-\x9f]/g;
const ILLEGAL_NAME_CHARACTERS = /(?:\s|[^\w$\u00a1-\uffff-])+/g;

function escapeCodeUnit(codeUnit: string): string {
  return `\\U+${codeUnit.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}`;
}

/** Escapes all but printable ASCII, and the backslash, which could start an escape. */
function escapeCharacter(character: string): string {
  return character.replace(/[^ -~]|\\/g, escapeCodeUnit);
}

/** Joins encoded characters into strings of at most `maxLength`, without splitting any. */
function joinCharacters(encodedCharacters: readonly string[], maxLength: number): string[] {
  const strings = [""];
  for (const character of encodedCharacters) {
    if (strings[strings.length - 1].length + character.length > maxLength) strings.push("");
    strings[strings.length - 1] += character;
  }
  return strings;
}

function encodeCharacters(line: string): string[] {
  // `%%` starts a symbol code, and a caret starts a control code.
  const hasSymbolCode = line.includes("%%");
  return Array.from(line.replace(CONTROL_CHARACTER, " "), (character) => {
    if (character === "%" && hasSymbolCode) return "%%%";
    return character === "^" ? "^ " : escapeCharacter(character);
  });
}

/** Returns one ASCII TEXT value per line. A line too long for R12 continues on the next. */
export function encodeTextLines(text: string): string[] {
  return text
    .normalize()
    .split(LINE_BREAK)
    .flatMap((line) => joinCharacters(encodeCharacters(line), MAX_STRING_LENGTH));
}

/** Returns one line, in which `<>` does not stand for the measurement. */
export function encodeDimensionText(text: string): string {
  const characters = encodeCharacters(text.normalize().replace(/\s+/g, " ")).map(
    (character, index, all) =>
      character === "<" && all[index + 1] === ">" ? escapeCodeUnit(character) : character,
  );
  return joinCharacters(characters, MAX_STRING_LENGTH)[0];
}

/** Reduces `names` to what R12 allows, and keeps them distinct whatever their case. */
export function encodeLayerNames(names: readonly string[]): string[] {
  const usedNames = new Set([DEFINITION_POINTS_LAYER]);
  return names.map((name) => {
    const legalName = name.normalize().trim().replace(ILLEGAL_NAME_CHARACTERS, "_") || "_";
    const characters = Array.from(legalName, escapeCharacter);
    const addSuffix = (suffix: string) =>
      joinCharacters(characters, MAX_LAYER_NAME_LENGTH - suffix.length)[0] + suffix;
    let encodedName = addSuffix("");
    for (let number = 2; usedNames.has(encodedName.toUpperCase()); number++) {
      encodedName = addSuffix(`-${number}`);
    }
    usedNames.add(encodedName.toUpperCase());
    return encodedName;
  });
}
