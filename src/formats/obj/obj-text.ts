import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

/** In file units. Beyond this, a 32-bit coordinate is coarser than a thousandth of a unit. */
const MAX_PRECISE_COORDINATE = 10_000;

const VERTEX_RECORD = /^v[ \t]+(\S+)[ \t]+(\S+)[ \t]+(\S+)/m;
const GEOMETRY_RECORD = /^[vf]/m;
const NAME_RECORD = /^(usemtl|mtllib|o|g)(?:\s+(.*))?$/;
const NUMERIC_RECORD = /^(?:v[nt]?|f)\s[^#]*/;
const DECIMAL_COMMA = /(\d),(\d)/g;

export interface ObjText {
  readonly text: string;
  readonly faceCount: number;
  /** The argument of each `mtllib` record. */
  readonly libraryLists: readonly string[];
}

/** Decodes UTF-8, or the encoding of the byte order mark, and ends every line with a line feed. */
export function decodeLines(bytes: Uint8Array): string {
  return legacyHookDecode(bytes).replaceAll("\r\n", "\n").replaceAll("\r", "\n");
}

/** Returns "" for a record that is not needed to draw faces. */
function normalizeRecord(record: string): string {
  const nameMatch = NAME_RECORD.exec(record);
  if (nameMatch) return `${nameMatch[1]} ${nameMatch[2] ?? ""}`.replaceAll("\t", " ");
  return NUMERIC_RECORD.exec(record)?.[0].replace(DECIMAL_COMMA, "$1.$2") ?? "";
}

/** True when `text` has a comment, a comma or a continued line. */
function hasSpecialCharacter(text: string): boolean {
  return text.includes("#") || text.includes(",") || text.includes("\\");
}

/** Moves a georeferenced model to its first vertex before OBJLoader rounds it to 32 bits. */
function moveNearOrigin(text: string): string {
  const origin = VERTEX_RECORD.exec(text)?.slice(1).map(parseFloat) ?? [];
  if (!origin.some((coordinate) => Math.abs(coordinate) > MAX_PRECISE_COORDINATE)) return text;
  return text.replace(
    new RegExp(VERTEX_RECORD, "gm"),
    (_record, x: string, y: string, z: string) =>
      `v ${parseFloat(x) - origin[0]} ${parseFloat(y) - origin[1]} ${parseFloat(z) - origin[2]}`,
  );
}

/**
 * Rewrites an OBJ file in the subset that OBJLoader reads correctly. One `l` or `p` record would
 * turn a whole object into lines or points, and a trailing comment would become face corners.
 */
export function readObjText(bytes: Uint8Array): ObjText {
  const text = decodeLines(bytes);
  const lines = text.split("\n");
  // Most files have comments only in their header, and then no line needs to be searched.
  const isBodyPlain = !hasSpecialCharacter(text.substring(text.search(GEOMETRY_RECORD)));
  // OBJLoader would give faces before the first `o` and `usemtl` to that object and material.
  const records = ["o", "usemtl (none)"];
  const libraryLists: string[] = [];
  let faceCount = 0;
  for (let index = 0, lineCount = lines.length; index < lineCount; index++) {
    let record = lines[index];
    const isGeometry = record[0] === "v" || record[0] === "f";
    const isPlain = isGeometry && (isBodyPlain || !hasSpecialCharacter(record));
    if (!isPlain) {
      record = record.trim();
      if (record[0] === "#") continue;
      while (record.endsWith("\\") && index + 1 < lineCount) {
        record = `${record.slice(0, -1)} ${lines[++index].trim()}`;
      }
      record = normalizeRecord(record);
      if (record.startsWith("mtllib ")) libraryLists.push(record.slice("mtllib ".length));
    }
    if (record[0] === "f") faceCount++;
    records.push(record);
  }
  return { text: moveNearOrigin(records.join("\n")), faceCount, libraryLists };
}
