import { getPositionBounds } from "@/geometry/bounds3";
import { getConvexHull } from "@/geometry/convex-hull";
import { getFrameOrigin } from "@/geometry/frame";
import { composeMatrix2, transformPoints2 } from "@/geometry/matrix2";
import { removeTranslation } from "@/geometry/matrix4";
import type { Contour, Matrix4 } from "@/geometry/types";
import { transformPositions } from "@/meshes/mesh-transform";
import { memoizeByIdentity } from "@/model/identity-cache";
import { memoizeByValue } from "@/model/memoize-by-value";
import type { ParsedModel } from "@/model/parsed-model";

import { getMaxKeptZ } from "./view-space";

const HASH_MASK = 0x3fff;

interface SurfaceOutlines {
  /** In plane coordinates, farthest from the viewer first. */
  readonly hulls: Contour[];
  /** The range of the whole model along the view's Z axis. */
  readonly farthestZ: number;
  readonly nearestZ: number;
}

/** A faceted mesh has each position about six times. This removes most of the repeats. */
function removeRepeatedPositions(positions: Float32Array, offsetsByHash: Uint32Array) {
  const distinctPositions = new Float32Array(positions.length);
  let distinctLength = 0;
  for (let offset = 0, length = positions.length; offset < length; offset += 3) {
    const x = positions[offset];
    const y = positions[offset + 1];
    const z = positions[offset + 2];
    const hash = (x * 73_857 + y * 193_497 + z * 83_493) & HASH_MASK;
    const otherOffset = offsetsByHash[hash];
    if (
      otherOffset < distinctLength &&
      distinctPositions[otherOffset] === x &&
      distinctPositions[otherOffset + 1] === y &&
      distinctPositions[otherOffset + 2] === z
    )
      continue;
    offsetsByHash[hash] = distinctLength;
    distinctPositions[distinctLength++] = x;
    distinctPositions[distinctLength++] = y;
    distinctPositions[distinctLength++] = z;
  }
  return distinctPositions.slice(0, distinctLength);
}

/** Returns a function that outlines `model` under a matrix that has no translation. */
const getOutlineBuilder = memoizeByIdentity((model: ParsedModel) => {
  const offsetsByHash = new Uint32Array(HASH_MASK + 1);
  const pointSets = model.meshes.map((mesh) =>
    removeRepeatedPositions(mesh.positions, offsetsByHash),
  );
  return memoizeByValue((linearMatrix: Matrix4) =>
    pointSets
      .map((points) => {
        const positions = transformPositions(linearMatrix, points);
        const { min, max } = getPositionBounds(positions);
        return { hull: getConvexHull(positions), farthestZ: min[2], nearestZ: max[2] };
      })
      .sort((a, b) => a.nearestZ - b.nearestZ),
  );
});

/**
 * Returns the convex hull of each mesh of `model`, which `viewMatrix` maps to view space. A mesh
 * that is wholly in front of the cut, or that is seen edge-on, has none.
 */
export function getSurfaceOutlines(
  model: ParsedModel,
  viewMatrix: Matrix4,
  cutDistance: number,
): SurfaceOutlines {
  const outlines = getOutlineBuilder(model)(removeTranslation(viewMatrix));
  const [x, y, z] = getFrameOrigin(viewMatrix);
  const translation = composeMatrix2([x, y]);
  return {
    hulls: outlines
      .filter(
        ({ hull, farthestZ }) => hull.length >= 3 && farthestZ + z <= getMaxKeptZ(cutDistance),
      )
      .map(({ hull }) => transformPoints2(translation, hull)),
    farthestZ: z + outlines.reduce((min, { farthestZ }) => Math.min(min, farthestZ), Infinity),
    nearestZ: z + outlines[outlines.length - 1].nearestZ,
  };
}
