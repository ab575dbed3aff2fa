import type { BufferGeometry, Matrix3, Matrix4, Mesh, Object3D } from "three";

import type { ModelMaterial } from "@/model/parsed-model";

/** A material, with the way that its texture lies on a mesh. */
export interface MaterialBinding {
  readonly material: ModelMaterial;
  /** Absent for a material with no texture. */
  readonly uvMatrix?: Matrix3;
  readonly uvAttributeName?: string;
}

/** Consecutive triangles of one loaded mesh that share a material. */
export interface MeshPart extends MaterialBinding {
  readonly geometry: BufferGeometry;
  /** The range of triangle corners in `geometry`. */
  readonly start: number;
  readonly count: number;
  /** From `geometry` to the model's Y-up coordinates. */
  readonly matrix: Matrix4;
  /** True when the front faces of `geometry` wind clockwise. */
  readonly isClockwise?: boolean;
}

export function isMesh(object: Object3D): object is Mesh {
  return "isMesh" in object;
}
