import { getBounds } from "./bounds";
import { getPolygonContours } from "./polygon";
import { clampNumber } from "./scalar";
import type { Bounds, Contour, Polygon } from "./types";

/** The edges of contours in horizontal bands, so that a query reads only the edges near its y. */
export class ScanlineIndex {
  /** Four numbers per edge: x and y of its lower end, then of its upper end. */
  private readonly bands: number[][];
  private readonly minY: number;
  private readonly bandHeight: number;

  /** `bounds` and `expectedEdgeCount` size the bands, and affect speed only. */
  constructor(bounds: Bounds, expectedEdgeCount: number) {
    const bandCount = Math.ceil(Math.sqrt(expectedEdgeCount + 1));
    this.bands = Array.from({ length: bandCount }, () => []);
    this.minY = bounds.minY;
    this.bandHeight = (bounds.maxY - bounds.minY) / bandCount || 1;
  }

  addContour(contour: Contour): void {
    for (let index = 0; index < contour.length; index++) {
      const start = contour[index];
      const end = contour[(index + 1) % contour.length];
      if (start[1] === end[1]) continue;
      const lower = start[1] < end[1] ? start : end;
      const upper = start[1] < end[1] ? end : start;
      const lastBandIndex = this.getBandIndex(upper[1]);
      for (let bandIndex = this.getBandIndex(lower[1]); bandIndex <= lastBandIndex; bandIndex++) {
        this.bands[bandIndex].push(lower[0], lower[1], upper[0], upper[1]);
      }
    }
  }

  /** Returns the minimum and maximum x of each interior interval at `y`, in ascending order. */
  findIntervals(y: number): number[] {
    return this.findCrossings(y).sort((a, b) => a - b);
  }

  /** Applies the even-odd rule. The result for a point on an edge is unspecified. */
  containsPoint(x: number, y: number): boolean {
    const crossings = this.findCrossings(y);
    let isInside = false;
    for (let index = 0; index < crossings.length; index++) {
      if (crossings[index] > x) isInside = !isInside;
    }
    return isInside;
  }

  private findCrossings(y: number): number[] {
    const band = this.bands[this.getBandIndex(y)];
    const crossings: number[] = [];
    for (let offset = 0; offset < band.length; offset += 4) {
      if (y < band[offset + 1] || y >= band[offset + 3]) continue;
      const fraction = (y - band[offset + 1]) / (band[offset + 3] - band[offset + 1]);
      crossings.push(band[offset] + fraction * (band[offset + 2] - band[offset]));
    }
    return crossings;
  }

  private getBandIndex(y: number): number {
    return clampNumber(Math.floor((y - this.minY) / this.bandHeight), 0, this.bands.length - 1);
  }
}

export function indexPolygon(polygon: Polygon): ScanlineIndex {
  const contours = getPolygonContours(polygon);
  const edgeCount = contours.reduce((count, contour) => count + contour.length, 0);
  const index = new ScanlineIndex(getBounds(polygon.boundary), edgeCount);
  for (const contour of contours) index.addContour(contour);
  return index;
}
