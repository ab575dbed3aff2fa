import { BufferAttribute } from "three";
import { OBJLoader } from "three/examples/jsm/loaders/OBJLoader.js";

import type { ParsedModel } from "@/model/parsed-model";

import { isMesh, type MaterialBinding } from "../mesh-parts";
import { ModelBuilder } from "../model-builder";
import { ModelError } from "../model-error";
import { assertModelFileSize, assertTriangleCount } from "../model-limits";
import { ModelResources } from "../model-resources";
import { type PausableTask, scaleProgress } from "../time-slices";
import { groupNeighboringFaces } from "./face-order";
import { type CompanionFile, createMaterialReader } from "./mtl-materials";
import { getChunkIndices, type ObjChunk, writeObjChunk } from "./obj-chunk";
import { type ObjContent, readObjContent } from "./obj-content";
import { decodeLines } from "./obj-text";
import { triangulateFace } from "./triangulate-face";

/** In bytes. Leaves room for a long licence comment before the first vertex. */
const DETECTION_LENGTH = 65_536;
const VERTEX_LINE = /^ *v(?: +[-+]?[\d.]\S*){3}/m;

interface GroupChunk extends ObjChunk {
  readonly groupIndex: number;
  readonly binding: MaterialBinding;
}

export function isObjFile(bytes: Uint8Array): boolean {
  const text = decodeLines(bytes.subarray(0, DETECTION_LENGTH));
  const vertexOffset = text.search(VERTEX_LINE);
  // An archive that stores an OBJ file has a binary header before it.
  return vertexOffset >= 0 && !text.slice(0, vertexOffset).includes("\0");
}

/** OBJLoader cannot pause, so it gets many small files. An oversized model is refused first. */
function* writeChunks(
  content: ObjContent,
  readMaterial: (name: string) => MaterialBinding,
): PausableTask<GroupChunk[]> {
  const chunks: GroupChunk[] = [];
  let faceCount = 0;
  let triangleCount = 0;
  for (const [groupIndex, group] of content.groups.entries()) {
    const binding = readMaterial(group.materialName);
    const progress = faceCount / content.faceCount;
    const faces = yield* scaleProgress(groupNeighboringFaces(group.faces), progress, progress);
    for (let startIndex = 0; startIndex < faces.length;) {
      const chunk = writeObjChunk(content, faces, startIndex, binding.material.texture !== null);
      chunks.push({ ...chunk, groupIndex, binding });
      startIndex += chunk.faceCount;
      faceCount += chunk.faceCount;
      triangleCount += chunk.triangleCount;
      assertTriangleCount(triangleCount);
      yield faceCount / content.faceCount;
    }
  }
  return chunks;
}

function* loadChunks(chunks: readonly GroupChunk[], builder: ModelBuilder): PausableTask<void> {
  const loader = Object.assign(new OBJLoader(), { triangulateFace });
  for (const [index, chunk] of chunks.entries()) {
    const { groupIndex, binding, text } = chunk;
    for (const { geometry, matrix } of loader.parse(text).children.filter(isMesh)) {
      const indices = getChunkIndices(chunk, geometry.getAttribute("position").count);
      geometry.setIndex(new BufferAttribute(indices, 1));
      builder.addPart(groupIndex, {
        ...binding,
        geometry,
        start: 0,
        count: indices.length,
        matrix,
      });
    }
    yield (index + 1) / chunks.length;
  }
}

/** Throws a `ModelError`. A missing or unusable companion is reported in the result instead. */
export function* parseObj(
  objBytes: Uint8Array,
  companions: readonly CompanionFile[],
): PausableTask<ParsedModel> {
  assertModelFileSize(objBytes.length);
  if (!isObjFile(objBytes)) throw new ModelError("model-unreadable");
  const content = yield* scaleProgress(readObjContent(objBytes), 0, 0.1);
  const resources = new ModelResources();
  const readMaterial = createMaterialReader(content.libraryLists, companions, resources);
  const chunks = yield* scaleProgress(writeChunks(content, readMaterial), 0.1, 0.3);
  const builder = new ModelBuilder();
  yield* scaleProgress(loadChunks(chunks, builder), 0.3, 1);
  return builder.buildModel(resources, null);
}
