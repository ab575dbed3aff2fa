import { utf8toString } from "@exodus/bytes/utf8.js";

import type { Bounds3 } from "@/geometry/types";
import type { ModelMaterial, ModelTexture, ParsedModel } from "@/model/parsed-model";

/** Raise it whenever this layout, or what a parser makes of a file, changes. */
const ENCODING_VERSION = 1;

/** The file ends in a 32-bit length of the description, so a truncated file does not decode. */
const TRAILER_LENGTH = 4;

/** Follows the arrays, which are the images and then four for each mesh. */
interface ModelDescription {
  readonly version: number;
  readonly byteLengths: readonly number[];
  readonly mimeTypes: readonly ModelTexture["mimeType"][];
  /** `texture` is an index into `mimeTypes`, or -1. */
  readonly materials: readonly (Omit<ModelMaterial, "texture"> & { readonly texture: number })[];
  readonly materialIndices: readonly number[];
  readonly bounds: Bounds3;
  readonly headerMetersPerUnit: number | null;
  readonly missingFileNames: readonly string[];
}

/** Leaves out `textureErrors`, which only the preview of an import shows. */
export function encodeModel(model: ParsedModel): Uint8Array {
  const { meshes, bounds, headerMetersPerUnit, missingFileNames } = model;
  const materials = Array.from(new Set(meshes.map((mesh) => mesh.material)));
  const textures = Array.from(new Set(materials.flatMap((material) => material.texture ?? [])));
  const arrays = [
    ...textures.map((texture) => texture.bytes),
    ...meshes.flatMap((mesh) => [mesh.positions, mesh.normals, mesh.uvs, mesh.indices]),
  ];
  const description: ModelDescription = {
    version: ENCODING_VERSION,
    byteLengths: arrays.map((array) => array.byteLength),
    mimeTypes: textures.map((texture) => texture.mimeType),
    materials: materials.map((material) => ({
      ...material,
      texture: material.texture ? textures.indexOf(material.texture) : -1,
    })),
    materialIndices: meshes.map((mesh) => materials.indexOf(mesh.material)),
    bounds,
    headerMetersPerUnit,
    missingFileNames,
  };

  const json = new TextEncoder().encode(JSON.stringify(description));
  const arraysLength = description.byteLengths.reduce((sum, length) => sum + length, 0);
  const bytes = new Uint8Array(arraysLength + json.length + TRAILER_LENGTH);
  let offset = 0;
  for (const { buffer, byteOffset, byteLength } of [...arrays, json]) {
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
    offset += byteLength;
  }
  new DataView(bytes.buffer).setUint32(offset, json.length);
  return bytes;
}

/** Throws for a truncated file, and for one of another version. */
export function decodeModel(bytes: Uint8Array): ParsedModel {
  const jsonEnd = bytes.length - TRAILER_LENGTH;
  const jsonLength = new DataView(bytes.buffer, bytes.byteOffset).getUint32(jsonEnd);
  const json = utf8toString(bytes.subarray(jsonEnd - jsonLength, jsonEnd));
  const description: ModelDescription = JSON.parse(json);
  const { version, byteLengths, mimeTypes, materials, materialIndices, ...fields } = description;
  if (version !== ENCODING_VERSION) {
    throw new Error(`The encoding version is ${version}, expected ${ENCODING_VERSION}`);
  }

  let arrayIndex = 0;
  let end = bytes.byteOffset;
  function readNextBuffer(): ArrayBufferLike {
    const start = end;
    end += byteLengths[arrayIndex++];
    return bytes.buffer.slice(start, end);
  }

  const textures = mimeTypes.map((mimeType) => ({
    mimeType,
    bytes: new Uint8Array(readNextBuffer()),
  }));
  const sharedMaterials = materials.map((material) => ({
    ...material,
    texture: textures[material.texture] ?? null,
  }));
  const meshes = materialIndices.map((materialIndex) => ({
    positions: new Float32Array(readNextBuffer()),
    normals: new Float32Array(readNextBuffer()),
    uvs: new Float32Array(readNextBuffer()),
    indices: new Uint32Array(readNextBuffer()),
    material: sharedMaterials[materialIndex],
  }));
  return { ...fields, meshes };
}
