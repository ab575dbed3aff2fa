import { Box3, BufferAttribute, BufferGeometry, Color, Mesh, Sphere, Vector3 } from "three";

import { createEmptyBounds3, extendBounds3, getPositionBounds } from "@/geometry/bounds3";
import { roundToStep } from "@/geometry/scalar";
import type { Point3 } from "@/geometry/types";
import { readPoint3 } from "@/geometry/vector3";
import type { Surface, TriangleMesh } from "@/meshes/types";
import { memoizeByIdentity } from "@/model/identity-cache";

// GL holds 32-bit floats, so positions are stored relative to an `origin` near them.

/** Origins are multiples of this many metres, so that a rebuilt batch usually keeps its origin. */
const ORIGIN_STEP = 500;

export function getBatchOrigin(positions: Float64Array): Point3 {
  const [x, y, z] = readPoint3(positions, 0).map((value) => roundToStep(value, ORIGIN_STEP));
  return [x, y, z];
}

/** Cached, so that rebuilding a batch only copies the parts that have not changed. */
const getRelativePositions = memoizeByIdentity(
  (array: Float64Array, originX: number, originY: number, originZ: number) => {
    const positions = new Float32Array(array.length);
    for (let index = 0, length = array.length; index < length; index += 3) {
      positions[index] = array[index] - originX;
      positions[index + 1] = array[index + 1] - originY;
      positions[index + 2] = array[index + 2] - originZ;
    }
    return { positions, bounds: getPositionBounds(positions) };
  },
);

/** Concatenates arrays of x, y, z triples. three's own bounding volumes are slow on Hermes. */
export function concatenatePositions(arrays: readonly Float64Array[], origin: Point3) {
  const parts = arrays.map((array) => getRelativePositions(array, origin[0], origin[1], origin[2]));
  const bounds = createEmptyBounds3();
  for (const part of parts) extendBounds3(bounds, part.bounds);
  const boundingBox = new Box3(new Vector3(...bounds.min), new Vector3(...bounds.max));
  const volumes = { boundingBox, boundingSphere: boundingBox.getBoundingSphere(new Sphere()) };
  if (parts.length === 1) return { positions: parts[0].positions, volumes };

  const positions = new Float32Array(arrays.reduce((length, array) => length + array.length, 0));
  let offset = 0;
  for (const part of parts) {
    positions.set(part.positions, offset);
    offset += part.positions.length;
  }
  return { positions, volumes };
}

function createTriangleGeometry(meshes: readonly TriangleMesh[], origin: Point3): BufferGeometry {
  const { positions, volumes } = concatenatePositions(
    meshes.map((mesh) => mesh.positions),
    origin,
  );
  const normals = new Float32Array(positions.length);
  const uvs = new Float32Array((positions.length / 3) * 2);
  const indices = new Uint32Array(meshes.reduce((length, mesh) => length + mesh.indices.length, 0));
  let vertexOffset = 0;
  let indexOffset = 0;
  for (const mesh of meshes) {
    normals.set(mesh.normals, vertexOffset * 3);
    uvs.set(mesh.uvs, vertexOffset * 2);
    const meshIndices = mesh.indices;
    for (let index = 0, length = meshIndices.length; index < length; index++) {
      indices[indexOffset++] = meshIndices[index] + vertexOffset;
    }
    vertexOffset += mesh.positions.length / 3;
  }
  return Object.assign(new BufferGeometry(), volumes)
    .setAttribute("position", new BufferAttribute(positions, 3))
    .setAttribute("normal", new BufferAttribute(normals, 3))
    .setAttribute("uv", new BufferAttribute(uvs, 2))
    .setIndex(new BufferAttribute(indices, 1));
}

/** Returns the vertex colours of surfaces that have a `color` finish. */
export function createColorAttribute(surfaces: readonly Surface[]): BufferAttribute {
  const vertexCount = surfaces.reduce((count, surface) => count + surface.uvs.length / 2, 0);
  const colors = new Float32Array(vertexCount * 3);
  const vertexColor = new Color();
  let offset = 0;
  for (const { finish, uvs } of surfaces) {
    if (finish.kind !== "color") continue;
    const startColor = new Color(finish.color);
    const endColor = new Color(finish.endColor ?? finish.color);
    for (let index = 0; index < uvs.length; index += 2, offset += 3) {
      vertexColor.lerpColors(startColor, endColor, uvs[index]).toArray(colors, offset);
    }
  }
  return new BufferAttribute(colors, 3);
}

export function createTriangleObject(meshes: readonly TriangleMesh[]): Mesh {
  const origin = getBatchOrigin(meshes[0].positions);
  const object = new Mesh(createTriangleGeometry(meshes, origin));
  object.position.fromArray(origin);
  return object;
}
