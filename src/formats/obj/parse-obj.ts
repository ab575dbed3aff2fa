import type { Group } from "three";
import { OBJLoader } from "three/examples/jsm/loaders/OBJLoader.js";

import type { ParsedModel } from "@/model/parsed-model";

import { buildParsedModel } from "../build-parsed-model";
import { groupRangesByMaterial, isMesh, type MeshPart } from "../mesh-parts";
import { ModelError } from "../model-error";
import { assertModelFileSize, assertTriangleCount } from "../model-limits";
import { ModelResources } from "../model-resources";
import { type CompanionFile, createMaterialReader } from "./mtl-materials";
import { decodeLines, readObjText } from "./obj-text";
import { triangulateFace } from "./triangulate-face";

/** In bytes. Leaves room for a long licence comment before the first vertex. */
const DETECTION_LENGTH = 65_536;
const VERTEX_LINE = /^[ \t]*v(?:[ \t]+[-+]?[\d.]\S*){3}/m;

export function isObjFile(bytes: Uint8Array): boolean {
  const text = decodeLines(bytes.subarray(0, DETECTION_LENGTH));
  const vertexOffset = text.search(VERTEX_LINE);
  // An archive that stores an OBJ file has a binary header before it.
  return vertexOffset >= 0 && !text.slice(0, vertexOffset).includes("\0");
}

/** Refuses an oversized model before parsing, or else at the face that exceeds the limit. */
function loadObjects(text: string, faceCount: number): Group {
  let triangleCount = faceCount;
  assertTriangleCount(triangleCount);
  const countAndTriangulate: typeof triangulateFace = (corners, vertices) => {
    triangleCount += corners.length - 3;
    assertTriangleCount(triangleCount);
    return triangulateFace(corners, vertices);
  };
  return Object.assign(new OBJLoader(), { triangulateFace: countAndTriangulate }).parse(text);
}

/** Throws a `ModelError`. A missing or unusable companion is reported in the result instead. */
export function parseObj(objBytes: Uint8Array, companions: readonly CompanionFile[]): ParsedModel {
  assertModelFileSize(objBytes.length);
  if (!isObjFile(objBytes)) throw new ModelError("model-unreadable");
  const { text, faceCount, libraryLists } = readObjText(objBytes);
  const root = loadObjects(text, faceCount);

  const resources = new ModelResources();
  const readMaterial = createMaterialReader(libraryLists, companions, resources);
  const parts = root.children.filter(isMesh).flatMap((mesh) =>
    [...groupRangesByMaterial(mesh)].map(([material, ranges]): MeshPart => ({
      ...readMaterial(material?.name ?? ""),
      geometry: mesh.geometry,
      ranges,
      matrix: mesh.matrix,
    })),
  );
  return buildParsedModel(parts, resources, null);
}
