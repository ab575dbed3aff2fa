import type { Point2 } from "@/geometry/types";

/** Groups x, y pairs into points, which keeps a list of them on one line. */
export function toPoints(...coordinates: number[]): Point2[] {
  return coordinates
    .filter((_, index) => index % 2 === 0)
    .map((x, index) => [x, coordinates[index * 2 + 1]]);
}
