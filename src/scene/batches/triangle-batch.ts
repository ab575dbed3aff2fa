import { BufferAttribute, BufferGeometry, Color, Mesh } from "three";

import type { Bounds3 } from "@/geometry/types";
import { getPositionSource } from "@/meshes/mesh-translation";
import type { Finish, TriangleMesh } from "@/meshes/types";
import { memoizeByValue } from "@/model/memoize-by-value";

import { GrowableArray } from "./growable-array";
import { PositionArray } from "./position-array";

/** A `color` finish becomes vertex colours, which are valid only if every mesh has such a finish. */
type BatchMesh = TriangleMesh & { readonly finish?: Finish };

const parseColor = memoizeByValue((color: string) => new Color(color));

export function getVertexCount(mesh: TriangleMesh): number {
  return mesh.uvs.length / 2;
}

function getIndexCount(mesh: TriangleMesh): number {
  return mesh.indices.length;
}

function sumCounts(meshes: readonly TriangleMesh[], getCount: typeof getVertexCount): number {
  let sum = 0;
  for (const mesh of meshes) sum += getCount(mesh);
  return sum;
}

function createAttribute(array: GrowableArray<Float32Array | Uint32Array>, itemSize: number) {
  return new BufferAttribute(array.getUsedValues(), itemSize);
}

/**
 * Draws many meshes in one call. A removed mesh leaves its vertices behind, so that the others keep
 * their indices, until half of all vertices are unused.
 */
export class TriangleBatch {
  readonly object = new Mesh();
  private meshes: readonly BatchMesh[] = [];
  private readonly positions = new PositionArray();
  private readonly normals = new GrowableArray<Float32Array>(Float32Array);
  private readonly uvs = new GrowableArray<Float32Array>(Float32Array);
  private readonly colors = new GrowableArray(Float32Array);
  private readonly indices = new GrowableArray(Uint32Array);

  /** Costs only what differs when the remaining meshes keep their order and new ones come last. */
  setParts(meshes: readonly BatchMesh[], bounds: Bounds3): void {
    const { positions, normals, uvs, colors, indices } = this;
    if (positions.length / 3 >= 2 * sumCounts(meshes, getVertexCount)) this.clearArrays();
    const addedMeshes = indices.retainParts(this.meshes, meshes, getIndexCount);
    if (indices.length === 0) this.clearArrays();
    this.appendMeshes(addedMeshes);
    this.meshes = meshes;

    const geometry = new BufferGeometry()
      .setAttribute("position", createAttribute(positions, 3))
      .setAttribute("normal", createAttribute(normals, 3))
      .setAttribute("uv", createAttribute(uvs, 2))
      .setIndex(createAttribute(indices, 1));
    if (colors.length > 0) geometry.setAttribute("color", createAttribute(colors, 3));
    positions.replaceGeometry(this.object, geometry, bounds);
  }

  dispose(): void {
    this.object.geometry.dispose();
  }

  private clearArrays(): void {
    const { positions, normals, uvs, colors, indices } = this;
    for (const array of [positions, normals, uvs, colors, indices]) array.clearValues();
    this.meshes = [];
  }

  private appendMeshes(meshes: readonly BatchMesh[]): void {
    const { positions, normals, uvs, indices } = this;
    const vertexCount = sumCounts(meshes, getVertexCount);
    positions.reserveCapacity(vertexCount * 3);
    normals.reserveCapacity(vertexCount * 3);
    uvs.reserveCapacity(vertexCount * 2);
    indices.reserveCapacity(sumCounts(meshes, getIndexCount));
    for (const mesh of meshes) {
      this.appendIndices(mesh.indices, positions.length / 3);
      positions.appendPositions(getPositionSource(mesh));
      normals.appendValues(mesh.normals);
      uvs.appendValues(mesh.uvs);
      this.appendColors(mesh);
    }
  }

  private appendIndices(meshIndices: Uint32Array, firstVertex: number): void {
    let offset = this.indices.appendRange(meshIndices.length);
    const { values } = this.indices;
    for (let index = 0, length = meshIndices.length; index < length; index += 3, offset += 3) {
      values[offset] = meshIndices[index] + firstVertex;
      values[offset + 1] = meshIndices[index + 1] + firstVertex;
      values[offset + 2] = meshIndices[index + 2] + firstVertex;
    }
  }

  private appendColors({ finish, uvs }: BatchMesh): void {
    if (finish?.kind !== "color") return;
    const start = parseColor(finish.color);
    const end = finish.endColor === undefined ? start : parseColor(finish.endColor);
    let offset = this.colors.appendRange((uvs.length / 2) * 3);
    const { values } = this.colors;
    for (let index = 0, length = uvs.length; index < length; index += 2, offset += 3) {
      values[offset] = start.r + (end.r - start.r) * uvs[index];
      values[offset + 1] = start.g + (end.g - start.g) * uvs[index];
      values[offset + 2] = start.b + (end.b - start.b) * uvs[index];
    }
  }
}
