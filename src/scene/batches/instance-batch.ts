import {
  BufferAttribute,
  BufferGeometry,
  InstancedBufferAttribute,
  InstancedMesh,
  Matrix4,
} from "three";

import type { Bounds3 } from "@/geometry/types";
import { subtractVectors3 } from "@/geometry/vector3";
import { fromWorldPositions, getPositionSource } from "@/meshes/mesh-translation";
import type { TriangleMesh } from "@/meshes/types";

import { MAX_PART_COUNT } from "./batch-set";
import { createBoundingSphere, getBatchOrigin, PositionArray } from "./position-array";

/** Draws meshes that differ only in their translation in one call, from one copy of their arrays. */
export class InstanceBatch {
  readonly object: InstancedMesh;
  private readonly positions = new PositionArray();

  constructor(firstMesh: TriangleMesh) {
    const source = getPositionSource(firstMesh);
    this.positions.appendPositions(fromWorldPositions(source.positions));
    const geometry = new BufferGeometry()
      .setAttribute("position", new BufferAttribute(this.positions.values, 3))
      .setAttribute("normal", new BufferAttribute(firstMesh.normals, 3))
      .setAttribute("uv", new BufferAttribute(firstMesh.uvs, 2))
      .setIndex(new BufferAttribute(firstMesh.indices, 1));
    this.object = new InstancedMesh(geometry, undefined, 0);
    this.object.instanceMatrix = new InstancedBufferAttribute(
      new Float32Array(MAX_PART_COUNT * 16),
      16,
    );
    this.object.position.fromArray(getBatchOrigin(source));
  }

  setParts(meshes: readonly TriangleMesh[], bounds: Bounds3): void {
    const { object } = this;
    const [x, y, z] = subtractVectors3(object.position.toArray(), this.positions.origin);
    const matrix = new Matrix4();
    meshes.forEach((mesh, index) => {
      const { translation } = getPositionSource(mesh);
      matrix.setPosition(translation[0] - x, translation[1] - y, translation[2] - z);
      object.setMatrixAt(index, matrix);
    });
    object.count = meshes.length;
    object.instanceMatrix.needsUpdate = true;
    object.boundingSphere = createBoundingSphere(bounds, object.position);
  }

  dispose(): void {
    this.object.geometry.dispose();
    this.object.dispose();
  }
}
