import { PointWelder } from "@/geometry/point-welder";
import { toRadians } from "@/geometry/scalar";
import type { Point3 } from "@/geometry/types";
import {
  getCrossProduct3,
  getDotProduct3,
  getLength3,
  readPoint3,
  scaleVector3,
  subtractVectors3,
} from "@/geometry/vector3";
import type { ModelMesh } from "@/model/parsed-model";

/** Faces that meet at less than 30° are parts of one curved surface. */
const SMOOTH_COSINE = Math.cos(toRadians(30));

interface Side {
  readonly start: Point3;
  readonly end: Point3;
  /** Of the first triangle that has the side. */
  readonly normal: Point3;
  isSmooth: boolean;
}

/** Returns the open and the sharply folded sides of `mesh`, as six numbers each. */
export function findCreaseEdges({ positions, indices }: Pick<ModelMesh, "positions" | "indices">) {
  // Imported triangles share no vertices, so sides are matched by position.
  const welder = new PointWelder();
  const sides = new Map<number, Side>();
  for (let offset = 0; offset < indices.length; offset += 3) {
    const corners = [0, 1, 2].map((corner) => readPoint3(positions, indices[offset + corner]));
    const areaVector = getCrossProduct3(
      subtractVectors3(corners[1], corners[0]),
      subtractVectors3(corners[2], corners[0]),
    );
    if (getLength3(areaVector) === 0) continue;
    const normal = scaleVector3(areaVector, 1 / getLength3(areaVector));
    const ids = corners.map((point) => welder.getId(point[0], point[1], point[2]));
    for (let corner = 0; corner < 3; corner++) {
      const next = (corner + 1) % 3;
      const key =
        Math.min(ids[corner], ids[next]) * indices.length + Math.max(ids[corner], ids[next]);
      const side = sides.get(key);
      if (side) side.isSmooth ||= getDotProduct3(side.normal, normal) > SMOOTH_COSINE;
      else sides.set(key, { start: corners[corner], end: corners[next], normal, isSmooth: false });
    }
  }
  return Array.from(sides.values())
    .filter((side) => !side.isSmooth)
    .flatMap(({ start, end }) => [...start, ...end]);
}
