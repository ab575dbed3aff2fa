import { Matrix4, type Object3D } from "three";
import { strFromU8 } from "three/examples/jsm/libs/fflate.module.js";

import type { ParsedModel } from "@/model/parsed-model";

import { isMesh, type MeshPart } from "../mesh-parts";
import { ModelBuilder } from "../model-builder";
import { ModelError } from "../model-error";
import { assertModelFileSize } from "../model-limits";
import { ModelResources } from "../model-resources";
import { type PausableTask, scaleProgress } from "../time-slices";
import { countTriangles, flattenStage, type Stage, type StagePrim } from "./flatten-stage";
import { composeStage } from "./usd-loader";
import { readUsdMaterial } from "./usd-materials";
import { forEachMeshChunk } from "./usd-mesh-chunks";
import { extractSubstage, isGeometryPrim } from "./usd-substage";
import { LAYER_EXTENSION, readUsdzAssets, type UsdzAssets } from "./usdz-archive";

const ZIP_SIGNATURE = "PK\x03\x04";
const ZIP_NAME_LENGTH_OFFSET = 26;
const ZIP_NAME_OFFSET = 30;
const IDENTITY_MATRIX = new Matrix4();

/** For progress: building a prim takes as long as building this many triangles. */
const PRIM_WORKLOAD = 100;

/** A USDZ file is a zip archive whose first entry is a USD layer. */
export function isUsdzFile(bytes: Uint8Array): boolean {
  const readText = (start: number, length: number) =>
    strFromU8(bytes.subarray(start, start + length), true);
  const nameLength = bytes[ZIP_NAME_LENGTH_OFFSET] | (bytes[ZIP_NAME_LENGTH_OFFSET + 1] << 8);
  return (
    readText(0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE &&
    LAYER_EXTENSION.test(readText(ZIP_NAME_OFFSET, nameLength))
  );
}

function collectParts(
  object: Object3D,
  parentMatrix: Matrix4,
  resources: ModelResources,
): MeshPart[] {
  // Where USDLoader has set `matrix`, rebuilding it from its decomposition would lose any shear.
  if (object.matrix.equals(IDENTITY_MATRIX)) object.updateMatrix();
  const matrix = parentMatrix.clone().multiply(object.matrix);
  const childParts = object.children.flatMap((child) => collectParts(child, matrix, resources));
  if (!isMesh(object) || !object.geometry.hasAttribute("position")) return childParts;

  const { geometry, material, userData } = object;
  const groups = Array.isArray(material)
    ? geometry.groups
    : [{ start: 0, count: (geometry.index ?? geometry.getAttribute("position")).count }];
  const ownParts = groups.map(({ start, count, materialIndex = 0 }): MeshPart => ({
    ...readUsdMaterial([material].flat()[materialIndex], resources),
    geometry,
    start,
    count,
    matrix,
    isClockwise: userData.orientation === "leftHanded",
  }));
  return ownParts.concat(childParts);
}

function* buildStageModel(stage: Stage, { images }: UsdzAssets): PausableTask<ParsedModel> {
  const resources = new ModelResources();
  const builder = new ModelBuilder();
  const prims = Array.from(stage.prims.values()).filter(isGeometryPrim);
  const workloads = prims.map((prim) => PRIM_WORKLOAD + countTriangles(prim));
  const totalWorkload = workloads.reduce((sum, workload) => sum + workload, 0);

  let start = 0;
  for (const [index, prim] of prims.entries()) {
    const addChunk = (chunk: StagePrim) => {
      const root = composeStage(extractSubstage(stage, chunk), images);
      for (const part of collectParts(root, IDENTITY_MATRIX, resources))
        builder.addPart(index, part);
    };
    const end = start + workloads[index] / totalWorkload;
    if (prim.fields.typeName === "Mesh") {
      yield* scaleProgress(forEachMeshChunk(prim, addChunk), start, end);
    } else {
      addChunk(prim);
      yield end;
    }
    start = end;
  }
  return builder.buildModel(resources, 1);
}

/** Returns the model in metres, or throws a `ModelError`. */
export function* parseUsdz(bytes: Uint8Array): PausableTask<ParsedModel> {
  assertModelFileSize(bytes.length);
  if (!isUsdzFile(bytes)) throw new ModelError("model-unreadable");
  try {
    const assets = yield* scaleProgress(readUsdzAssets(bytes), 0, 0.35);
    const stage = yield* scaleProgress(flattenStage(assets.layers), 0.35, 0.35);
    return yield* scaleProgress(buildStageModel(stage, assets), 0.35, 1);
  } catch (cause) {
    throw cause instanceof ModelError ? cause : new ModelError("model-unreadable", {}, { cause });
  }
}
