import type { Point2 } from "@/geometry/types";

/** Groups x, y pairs into points, which keeps a list of them on one line. */
export function toPoints(...coordinates: number[]): Point2[] {
  return coordinates
    .filter((_, index) => index % 2 === 0)
    .map((x, index) => [x, coordinates[index * 2 + 1]]);
}

/** Parses points written as in SVG: `"0,0 4,0 4,3"`. */
export function parsePoints(text: string): Point2[] {
  return text.split(" ").map((pair) => {
    const [x, y] = pair.split(",");
    return [Number(x), Number(y)];
  });
}
