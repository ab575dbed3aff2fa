import { CHUNK_TRIANGLE_COUNT } from "../model-builder";
import { assertFaceCornerCount } from "../model-limits";
import type { ObjContent } from "./obj-content";

/** An OBJ file of its own that holds consecutive faces of a larger one. */
export interface ObjChunk {
  readonly text: string;
  readonly faceCount: number;
  readonly triangleCount: number;
}

/**
 * Returns a function from an index in the whole file to one in the chunk. It appends each record
 * to `lines` on its first use. OBJLoader reads `keyword` alone, for a missing record, as NaN.
 */
function createIndexMapper(keyword: string, records: readonly string[], lines: string[]) {
  const chunkIndices = new Map<number, number>();
  return (fileIndex: number): number => {
    let chunkIndex = chunkIndices.get(fileIndex);
    if (chunkIndex === undefined) {
      chunkIndex = chunkIndices.size + 1;
      chunkIndices.set(fileIndex, chunkIndex);
      lines.push(records[fileIndex - 1] ?? keyword);
    }
    return chunkIndex;
  };
}

/** Takes as many of `faces`, from `startIndex`, as OBJLoader reads in about one time slice. */
export function writeObjChunk(
  content: ObjContent,
  faces: readonly string[],
  startIndex: number,
  isTextured: boolean,
): ObjChunk {
  const lines: string[] = [];
  const mapPosition = createIndexMapper("v", content.positionRecords, lines);
  const mapUv = createIndexMapper("vt", content.uvRecords, lines);
  const mapNormal = createIndexMapper("vn", content.normalRecords, lines);
  const chunkCorners = new Map<string, string>();

  function addCorner(corner: string): string {
    const indices = corner.split("/");
    const uvIndex = isTextured && indices[1] ? mapUv(+indices[1]) : "";
    const normalIndex = indices[2] ? mapNormal(+indices[2]) : "";
    const chunkCorner = ` ${mapPosition(+indices[0])}/${uvIndex}/${normalIndex}`;
    chunkCorners.set(corner, chunkCorner);
    return chunkCorner;
  }

  let index = startIndex;
  let triangleCount = 0;
  for (; index < faces.length && triangleCount < CHUNK_TRIANGLE_COUNT; index++) {
    const words = faces[index].split(" ");
    let line = "f";
    let cornerCount = 0;
    for (let wordIndex = 1, wordCount = words.length; wordIndex < wordCount; wordIndex++) {
      const corner = words[wordIndex];
      if (corner === "") continue;
      line += chunkCorners.get(corner) ?? addCorner(corner);
      if (++cornerCount > 2) triangleCount++;
      if (cornerCount > 4) assertFaceCornerCount(cornerCount);
    }
    if (cornerCount > 2) lines.push(line);
  }
  return { text: lines.join("\n"), faceCount: index - startIndex, triangleCount };
}
