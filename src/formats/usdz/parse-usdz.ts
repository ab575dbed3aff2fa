import { LoadingManager, Matrix4, type Object3D } from "three";
import { strFromU8 } from "three/examples/jsm/libs/fflate.module.js";
import { USDLoader } from "three/examples/jsm/loaders/USDLoader.js";

import type { ParsedModel } from "@/model/parsed-model";

import { buildParsedModel } from "../build-parsed-model";
import { groupRangesByMaterial, isMesh, type MeshPart } from "../mesh-parts";
import { ModelError } from "../model-error";
import { assertModelFileSize } from "../model-limits";
import { ModelResources } from "../model-resources";
import { flattenStage } from "./flatten-stage";
import { readUsdMaterial } from "./usd-materials";
import { LAYER_EXTENSION, validateArchive } from "./usdz-archive";

const ZIP_SIGNATURE = "PK\x03\x04";
const ZIP_NAME_LENGTH_OFFSET = 26;
const ZIP_NAME_OFFSET = 30;
const IDENTITY_MATRIX = new Matrix4();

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

function loadStage(bytes: Uint8Array): Object3D {
  try {
    validateArchive(bytes);
    // `keepEncodedImages` and `flattenStage` are options of the patched USDLoader.
    const manager = Object.assign(new LoadingManager(), { keepEncodedImages: true });
    const loader = Object.assign(new USDLoader(manager), { flattenStage });
    return loader.parse(new Uint8Array(bytes).buffer);
  } catch (cause) {
    throw cause instanceof ModelError ? cause : new ModelError("model-unreadable", {}, { cause });
  }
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

  if (object.geometry.index) object.geometry = object.geometry.toNonIndexed();
  const ownParts = [...groupRangesByMaterial(object)].map(([material, ranges]): MeshPart => ({
    ...readUsdMaterial(material, resources),
    geometry: object.geometry,
    ranges,
    matrix,
    isClockwise: object.userData.orientation === "leftHanded",
  }));
  return ownParts.concat(childParts);
}

/** Returns the model in metres, or throws a `ModelError`. */
export function parseUsdz(bytes: Uint8Array): ParsedModel {
  assertModelFileSize(bytes.length);
  if (!isUsdzFile(bytes)) throw new ModelError("model-unreadable");
  const resources = new ModelResources();
  const parts = collectParts(loadStage(bytes), IDENTITY_MATRIX, resources);
  return buildParsedModel(parts, resources, 1);
}
