import type { BufferGeometry, Material, Matrix3, Matrix4, Mesh, Object3D } from "three";

import type { ModelMaterial } from "@/model/parsed-model";

export interface VertexRange {
  readonly start: number;
  readonly count: number;
}

/** A material, with the way that its texture lies on a mesh. */
export interface MaterialBinding {
  readonly material: ModelMaterial;
  /** Absent for a material with no texture. */
  readonly uvMatrix?: Matrix3;
  readonly uvAttributeName?: string;
}

/** The triangles of one loaded object that share a material. */
export interface MeshPart extends MaterialBinding {
  /** Not indexed. */
  readonly geometry: BufferGeometry;
  readonly ranges: readonly VertexRange[];
  /** From `geometry` to the model's Y-up coordinates. */
  readonly matrix: Matrix4;
  /** True when the front faces of `geometry` wind clockwise. */
  readonly isClockwise?: boolean;
}

export function isMesh(object: Object3D): object is Mesh {
  return "isMesh" in object;
}

export function countVertices(ranges: readonly VertexRange[]): number {
  return ranges.reduce((sum, range) => sum + range.count, 0);
}

/**
 * Splits a mesh that is not indexed. USDLoader puts the faces that have no material before the
 * first group; their key is null.
 */
export function groupRangesByMaterial(mesh: Mesh): Map<Material | null, VertexRange[]> {
  const { geometry, material } = mesh;
  const vertexCount = geometry.getAttribute("position").count;
  if (!Array.isArray(material)) return new Map([[material, [{ start: 0, count: vertexCount }]]]);

  const rangesByMaterial = new Map<Material | null, VertexRange[]>();
  const ungroupedCount = geometry.groups[0]?.start ?? vertexCount;
  if (ungroupedCount > 0) rangesByMaterial.set(null, [{ start: 0, count: ungroupedCount }]);
  for (const { start, count, materialIndex = 0 } of geometry.groups) {
    const ranges = rangesByMaterial.get(material[materialIndex]) ?? [];
    ranges.push({ start, count });
    rangesByMaterial.set(material[materialIndex], ranges);
  }
  return rangesByMaterial;
}
