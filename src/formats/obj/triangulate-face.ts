import earcut from "earcut";

/** The vertex, texture and normal index of a face corner, each counted from 1. */
type FaceCorner = readonly string[];

/** Returns u, v pairs in the coordinate plane nearest to the face's own, counter-clockwise. */
function projectFace(corners: readonly FaceCorner[], vertices: readonly number[]): number[] {
  const cornerCount = corners.length;
  const offsets: number[] = [];
  for (let index = 0; index < cornerCount; index++) {
    offsets.push((+corners[index][0] - 1) * 3);
  }

  // Newell's method: twice the signed area of the face as seen along each axis.
  let areaX = 0;
  let areaY = 0;
  let areaZ = 0;
  for (let index = 0; index < cornerCount; index++) {
    const start = offsets[index];
    const end = offsets[(index + 1) % cornerCount];
    areaX += (vertices[start + 1] - vertices[end + 1]) * (vertices[start + 2] + vertices[end + 2]);
    areaY += (vertices[start + 2] - vertices[end + 2]) * (vertices[start] + vertices[end]);
    areaZ += (vertices[start] - vertices[end]) * (vertices[start + 1] + vertices[end + 1]);
  }
  const areas = [areaX, areaY, areaZ];
  let normalAxis = areaX * areaX > areaY * areaY ? 0 : 1;
  if (areaZ * areaZ > areas[normalAxis] * areas[normalAxis]) normalAxis = 2;

  const uAxis = (normalAxis + (areas[normalAxis] > 0 ? 1 : 2)) % 3;
  const vAxis = 3 - normalAxis - uAxis;
  const points: number[] = [];
  for (let index = 0; index < cornerCount; index++) {
    points.push(vertices[offsets[index] + uAxis], vertices[offsets[index] + vAxis]);
  }
  return points;
}

function hasReversedFanTriangle(points: readonly number[]): boolean {
  const u = points[0];
  const v = points[1];
  for (let offset = 2, end = points.length - 2; offset < end; offset += 2) {
    const crossProduct =
      (points[offset] - u) * (points[offset + 3] - v) -
      (points[offset + 1] - v) * (points[offset + 2] - u);
    if (crossProduct < 0) return true;
  }
  return false;
}

/** The common case, tested without allocation: both triangles of the fan face the same way. */
function isFanQuad(corners: readonly FaceCorner[], vertices: readonly number[]): boolean {
  if (corners.length !== 4) return false;
  const a = (+corners[0][0] - 1) * 3;
  const b = (+corners[1][0] - 1) * 3;
  const c = (+corners[2][0] - 1) * 3;
  const d = (+corners[3][0] - 1) * 3;
  let abDotAc = 0;
  let acDotAd = 0;
  let abDotAd = 0;
  let acDotAc = 0;
  for (let axis = 0; axis < 3; axis++) {
    const origin = vertices[a + axis];
    const ab = vertices[b + axis] - origin;
    const ac = vertices[c + axis] - origin;
    const ad = vertices[d + axis] - origin;
    abDotAc += ab * ac;
    acDotAd += ac * ad;
    abDotAd += ab * ad;
    acDotAc += ac * ac;
  }
  // (ab × ac) · (ac × ad) > 0, by the Binet–Cauchy identity.
  return abDotAc * acDotAd > abDotAd * acDotAc;
}

/**
 * Returns three indices into `corners` per triangle, or null where OBJLoader's own triangle fan
 * is right. `vertices` holds the x, y, z triples read so far. The patched OBJLoader calls this.
 */
export function triangulateFace(
  corners: readonly FaceCorner[],
  vertices: readonly number[],
): number[] | null {
  if (isFanQuad(corners, vertices)) return null;
  const points = projectFace(corners, vertices);
  return hasReversedFanTriangle(points) ? earcut(points) : null;
}
