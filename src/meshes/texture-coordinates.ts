import type { Point3 } from "@/geometry/types";
import { getDotProduct3, readPoint3 } from "@/geometry/vector3";

import type { TriangleMesh } from "./types";

/** Returns texture coordinates in metres from `origin`, along the axis nearest to each normal. */
export function projectBoxUvs({ positions, normals }: TriangleMesh, origin: Point3): Float32Array {
  const uvs = new Float32Array((positions.length / 3) * 2);
  for (let offset = 0, uvOffset = 0; offset < positions.length; offset += 3) {
    const normalX = Math.abs(normals[offset]);
    const normalY = Math.abs(normals[offset + 1]);
    const isLevel = Math.abs(normals[offset + 2]) >= Math.max(normalX, normalY);
    const uAxis = isLevel || normalY >= normalX ? 0 : 1;
    const vAxis = isLevel ? 1 : 2;
    uvs[uvOffset++] = positions[offset + uAxis] - origin[uAxis];
    uvs[uvOffset++] = positions[offset + vAxis] - origin[vAxis];
  }
  return uvs;
}

/** Turns the texture of an extrusion's sides so that grain and brick courses follow `direction`. */
export function turnSideUvs({ normals, uvs }: TriangleMesh, direction: Point3): Float32Array {
  const turnedUvs = uvs.slice();
  for (let index = 0; index < uvs.length / 2; index++) {
    const isCap = Math.abs(getDotProduct3(readPoint3(normals, index), direction)) > 0.5;
    if (isCap) continue;
    turnedUvs[index * 2] = uvs[index * 2 + 1];
    turnedUvs[index * 2 + 1] = -uvs[index * 2];
  }
  return turnedUvs;
}
