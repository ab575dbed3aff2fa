import type { Bounds3 } from "@/geometry/types";

import type { ExpectedError } from "./expected-error";

export interface ModelTexture {
  /** The encoded image. */
  readonly bytes: Uint8Array;
  readonly mimeType: "image/png" | "image/jpeg";
}

export interface ModelMaterial {
  readonly name: string;
  /** `#RRGGBB`. It multiplies the texture. */
  readonly baseColor: string;
  readonly roughness: number;
  readonly metalness: number;
  readonly opacity: number;
  readonly texture: ModelTexture | null;
}

/** Indexed counter-clockwise triangles with one material. Node transforms are baked in. */
export interface ModelMesh {
  readonly positions: Float32Array;
  readonly normals: Float32Array;
  /** Texture transforms are baked in. `v` = 0 is the bottom of the image. */
  readonly uvs: Float32Array;
  readonly indices: Uint32Array;
  readonly material: ModelMaterial;
}

/** An OBJ or USDZ file in its own units, turned from Y up to the world's Z up. */
export interface ParsedModel {
  readonly meshes: readonly ModelMesh[];
  readonly bounds: Bounds3;
  /** Null when the format has no unit. */
  readonly headerMetersPerUnit: number | null;
  /** Material libraries and textures that the file refers to and that could not be read. */
  readonly missingFileNames: readonly string[];
  /** For each of `missingFileNames` that was supplied, the reason that it was refused. */
  readonly textureErrors?: ReadonlyMap<string, ExpectedError>;
}
