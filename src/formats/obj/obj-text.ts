import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

import { decodeInBlocks } from "../text-blocks";
import type { PausableTask } from "../time-slices";

const NAME_RECORD = /^(usemtl|mtllib|o|g)(?:\s+(.*))?$/;
const NUMERIC_RECORD = /^(?:v[nt]?|f)\s[^#]*/;
const DECIMAL_COMMA = /(\d),(\d)/g;

function normalizeWhitespace(text: string): string {
  const lines = text.includes("\r") ? text.replaceAll("\r\n", "\n").replaceAll("\r", "\n") : text;
  return lines.replaceAll("\t", " ");
}

/** Decodes a small file, with a line feed for every line end and a space for every tab. */
export function decodeLines(bytes: Uint8Array): string {
  return normalizeWhitespace(legacyHookDecode(bytes));
}

/** Returns "" for a record that is not needed to draw faces. */
function normalizeRecord(record: string): string {
  const nameMatch = NAME_RECORD.exec(record);
  if (nameMatch) return `${nameMatch[1]} ${nameMatch[2] ?? ""}`;
  return NUMERIC_RECORD.exec(record)?.[0].replace(DECIMAL_COMMA, "$1.$2") ?? "";
}

/** True when `text` has a comment, a comma or a continued line. */
function hasSpecialCharacter(text: string): boolean {
  return text.includes("#") || text.includes(",") || text.includes("\\");
}

/**
 * Calls `onRecord` with each record in the form that OBJLoader reads correctly: on one line, with
 * decimal points, and without a trailing comment, which would become face corners.
 */
export function* readObjRecords(
  bytes: Uint8Array,
  onRecord: (record: string) => void,
): PausableTask<void> {
  let unfinishedLine = "";
  let continuedRecord = "";
  let isAfterCarriageReturn = false;

  function readSpecialLine(line: string): void {
    const record = continuedRecord + line.trim();
    const isContinued = record[0] !== "#" && record.endsWith("\\");
    continuedRecord = isContinued ? `${record.slice(0, -1)} ` : "";
    if (!isContinued) onRecord(normalizeRecord(record));
  }

  function readBlock(block: string): void {
    const text = isAfterCarriageReturn && block[0] === "\n" ? block.slice(1) : block;
    isAfterCarriageReturn = block.endsWith("\r");
    const lines = normalizeWhitespace(text).split("\n");
    lines[0] = unfinishedLine + lines[0];
    unfinishedLine = lines[lines.length - 1];
    // Most files have comments only in their header, and then no line needs to be searched.
    const isBlockPlain = !hasSpecialCharacter(text);
    for (let index = 0, lineCount = lines.length - 1; index < lineCount; index++) {
      const line = lines[index];
      const isGeometry = continuedRecord === "" && (line[0] === "v" || line[0] === "f");
      if (isGeometry && ((isBlockPlain && index > 0) || !hasSpecialCharacter(line))) onRecord(line);
      else readSpecialLine(line);
    }
  }

  yield* decodeInBlocks(bytes, readBlock);
  readSpecialLine(unfinishedLine);
}
