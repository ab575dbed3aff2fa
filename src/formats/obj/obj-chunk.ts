import { CHUNK_TRIANGLE_COUNT } from "../model-builder";
import { assertFaceCornerCount } from "../model-limits";
import type { ObjContent } from "./obj-content";

/** An OBJ file of its own that holds consecutive faces of a larger one. */
export interface ObjChunk {
  readonly text: string;
  readonly faceCount: number;
  readonly triangleCount: number;
  /**
   * The triangular faces, as indices into the first `triangleVertexCount` loaded vertices. The
   * vertices after those belong to the other faces.
   */
  readonly triangleIndices: Uint32Array;
  readonly triangleVertexCount: number;
}

interface Corner {
  /** As it is written in a face of the chunk, after a space. */
  readonly text: string;
  /** Without one, the corner gets another normal in each face. */
  readonly hasNormal: boolean;
  /** The index of a loaded vertex that holds the corner, or -1. */
  vertex: number;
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

/** Returns a function from a corner as written in the whole file to that corner of the chunk. */
function createCornerMapper(content: ObjContent, isTextured: boolean, lines: string[]) {
  const mapPosition = createIndexMapper("v", content.positionRecords, lines);
  const mapUv = createIndexMapper("vt", content.uvRecords, lines);
  const mapNormal = createIndexMapper("vn", content.normalRecords, lines);
  const corners = new Map<string, Corner>();
  return (word: string): Corner => {
    const knownCorner = corners.get(word);
    if (knownCorner) return knownCorner;
    const indices = word.split("/");
    const uvIndex = isTextured && indices[1] ? mapUv(+indices[1]) : "";
    const normalIndex = indices[2] ? mapNormal(+indices[2]) : "";
    const text = ` ${mapPosition(+indices[0])}/${uvIndex}/${normalIndex}`;
    const corner = { text, hasNormal: normalIndex !== "", vertex: -1 };
    corners.set(word, corner);
    return corner;
  };
}

/**
 * Takes as many of `faces`, from `startIndex`, as OBJLoader reads in about one time slice. About
 * half of a smooth surface's triangles have only corners that are already loaded, and need no text.
 */
export function writeObjChunk(
  content: ObjContent,
  faces: readonly string[],
  startIndex: number,
  isTextured: boolean,
): ObjChunk {
  const lines: string[] = [];
  const polygonLines: string[] = [];
  const mapCorner = createCornerMapper(content, isTextured, lines);
  const triangleIndices = new Uint32Array(3 * Math.min(CHUNK_TRIANGLE_COUNT, faces.length));
  const corners: Corner[] = [];
  let indexCount = 0;
  let triangleVertexCount = 0;
  let triangleCount = 0;
  let faceIndex = startIndex;

  for (; faceIndex < faces.length && triangleCount < CHUNK_TRIANGLE_COUNT; faceIndex++) {
    const words = faces[faceIndex].split(" ");
    let cornerCount = 0;
    let isLoaded = true;
    for (let wordIndex = 1, wordCount = words.length; wordIndex < wordCount; wordIndex++) {
      if (words[wordIndex] === "") continue;
      const corner = mapCorner(words[wordIndex]);
      isLoaded &&= corner.hasNormal && corner.vertex >= 0;
      corners[cornerCount++] = corner;
      if (cornerCount > 4) assertFaceCornerCount(cornerCount);
    }

    if (cornerCount === 3) {
      if (!isLoaded) lines.push(`f${corners[0].text}${corners[1].text}${corners[2].text}`);
      for (let index = 0; index < 3; index++) {
        if (!isLoaded) corners[index].vertex = triangleVertexCount++;
        triangleIndices[indexCount++] = corners[index].vertex;
      }
      triangleCount++;
    } else if (cornerCount > 3) {
      let line = "f";
      for (let index = 0; index < cornerCount; index++) line += corners[index].text;
      polygonLines.push(line);
      triangleCount += cornerCount - 2;
    }
  }
  return {
    text: `${lines.join("\n")}\n${polygonLines.join("\n")}`,
    faceCount: faceIndex - startIndex,
    triangleCount,
    triangleIndices: triangleIndices.slice(0, indexCount),
    triangleVertexCount,
  };
}

/** Returns the triangles of all faces of `chunk`, for which OBJLoader made `vertexCount` vertices. */
export function getChunkIndices(chunk: ObjChunk, vertexCount: number): Uint32Array {
  const { triangleIndices, triangleVertexCount } = chunk;
  const indices = new Uint32Array(triangleIndices.length + vertexCount - triangleVertexCount);
  indices.set(triangleIndices);
  let index = triangleIndices.length;
  for (let vertex = triangleVertexCount; vertex < vertexCount; vertex++) indices[index++] = vertex;
  return indices;
}
