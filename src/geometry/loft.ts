import type { Point3 } from "./types";

/** A closed shell through planar rings of equal vertex count. A column is one vertex of each ring. */
export interface Loft {
  /** The first ring is counter-clockwise when seen from the second. */
  readonly rings: readonly (readonly Point3[])[];
  /** True when the last ring repeats the first. Otherwise both ends are capped. */
  readonly closed: boolean;
  /** For each ring, true when it is a sharp edge and false when shading is smooth across it. */
  readonly sharpRings: readonly boolean[];
  readonly sharpColumns: readonly boolean[];
}

/** Returns a row of quads for each pair of consecutive rings, counter-clockwise from outside. */
export function getLoftQuads({ rings }: Pick<Loft, "rings">): Point3[][][] {
  return rings.slice(1).map((nextRing, row) =>
    rings[row].map((point, column, ring) => {
      const nextColumn = (column + 1) % ring.length;
      return [point, ring[nextColumn], nextRing[nextColumn], nextRing[column]];
    }),
  );
}

/** Returns the start and end faces, counter-clockwise from outside. A closed loft has none. */
export function getLoftCaps({
  rings,
  closed,
}: Pick<Loft, "rings" | "closed">): (readonly Point3[])[] {
  return closed ? [] : [[...rings[0]].reverse(), rings[rings.length - 1]];
}

/** Returns the normal of a planar `face`, with twice its area as the length. */
export function getAreaNormal(face: readonly Point3[]): Point3 {
  const origin = face[0];
  let x = 0;
  let y = 0;
  let z = 0;
  for (let index = 2; index < face.length; index++) {
    const start = face[index - 1];
    const end = face[index];
    const startX = start[0] - origin[0];
    const startY = start[1] - origin[1];
    const startZ = start[2] - origin[2];
    const endX = end[0] - origin[0];
    const endY = end[1] - origin[1];
    const endZ = end[2] - origin[2];
    x += startY * endZ - startZ * endY;
    y += startZ * endX - startX * endZ;
    z += startX * endY - startY * endX;
  }
  return [x, y, z];
}
