import { expandBounds, transformBounds } from "@/geometry/bounds";
import { clipContourToBounds } from "@/geometry/contour-clipping";
import {
  IDENTITY_MATRIX2,
  invertMatrix2,
  multiplyMatrices2,
  transformPoints2,
} from "@/geometry/matrix2";
import { orientContour } from "@/geometry/polygon";
import { clipSegmentToBounds } from "@/geometry/segment";
import type { Bounds, Contour, Matrix2, Polygon, Polyline, Size } from "@/geometry/types";

import { MEDIUM_LIMITS, type MediumLimits } from "./media";
import type { PictureOptions } from "./types";

/** Paths are clipped this many points outside the picture, so that no clipped edge shows. */
const CLIP_MARGIN = 24;

export function getClipBounds({ width, height }: Size): Bounds {
  return expandBounds({ minX: 0, minY: 0, maxX: width, maxY: height }, CLIP_MARGIN);
}

/** Returns what a picture of `size` shows, in the coordinates that `matrix` maps to it. */
export function getVisibleBounds(matrix: Matrix2, size: Size): Bounds {
  return transformBounds(invertMatrix2(matrix), getClipBounds(size));
}

/** Writes SVG path data in picture coordinates: clipped, rounded, and without invisible detail. */
export class PathWriter {
  readonly matrix: Matrix2;
  private readonly clipBounds: Bounds;
  private readonly limits: MediumLimits;
  private pathData = "";

  /** `localMatrix` maps the coordinates of the added geometry to the view's plane. */
  constructor(
    options: Pick<PictureOptions, "matrix" | "size" | "medium">,
    localMatrix = IDENTITY_MATRIX2,
  ) {
    this.matrix = multiplyMatrices2(options.matrix, localMatrix);
    this.clipBounds = getClipBounds(options.size);
    this.limits = MEDIUM_LIMITS[options.medium];
  }

  getPathData(): string {
    return this.pathData;
  }

  addPolyline({ points, closed }: Polyline): void {
    const vertexCount = closed ? points.length + 1 : points.length;
    const coordinates = new Array<number>(vertexCount * 2);
    for (let index = 0; index < vertexCount; index++) {
      const point = points[index < points.length ? index : 0];
      coordinates[index * 2] = point[0];
      coordinates[index * 2 + 1] = point[1];
    }
    this.addVertexRange(coordinates, 0, vertexCount);
  }

  /** `coordinates` holds x1, y1, x2, y2 for each segment. */
  addSegments(coordinates: ArrayLike<number>): void {
    for (let index = 0; index < coordinates.length / 2; index += 2) {
      this.addVertexRange(coordinates, index, index + 2);
    }
  }

  /** Winds holes against the boundary, so that overlapping polygons can share one path. */
  addPolygon({ boundary, holes }: Polygon): void {
    this.addContour(boundary, "counter-clockwise");
    for (const hole of holes) this.addContour(hole, "clockwise");
  }

  /** Adds the polyline through the x, y pairs from `startIndex` up to, but excluding, `endIndex`. */
  addVertexRange(coordinates: ArrayLike<number>, startIndex: number, endIndex: number): void {
    const { matrix, clipBounds } = this;
    const minSquaredStep = this.limits.minFeatureSize * this.limits.minFeatureSize;
    const xx = matrix[0];
    const xy = matrix[1];
    const yx = matrix[2];
    const yy = matrix[3];
    const originX = matrix[4];
    const originY = matrix[5];
    let previousX = Infinity;
    let previousY = Infinity;
    let wasInside = false;
    let isContinuing = false;
    for (let index = startIndex; index < endIndex; index++) {
      const localX = coordinates[index * 2];
      const localY = coordinates[index * 2 + 1];
      const x = xx * localX + yx * localY + originX;
      const y = xy * localX + yy * localY + originY;
      const squaredStep = (x - previousX) * (x - previousX) + (y - previousY) * (y - previousY);
      if (squaredStep < minSquaredStep) continue;
      const isInside =
        x >= clipBounds.minX &&
        x <= clipBounds.maxX &&
        y >= clipBounds.minY &&
        y <= clipBounds.maxY;
      if (index > startIndex) {
        if (wasInside && isInside) {
          if (!isContinuing) this.addCommand("M", previousX, previousY);
          this.addCommand("L", x, y);
        } else {
          this.addClippedSegment(previousX, previousY, x, y);
        }
        isContinuing = isInside;
      }
      previousX = x;
      previousY = y;
      wasInside = isInside;
    }
  }

  private addClippedSegment(startX: number, startY: number, endX: number, endY: number): void {
    const segment = clipSegmentToBounds(
      { start: [startX, startY], end: [endX, endY] },
      this.clipBounds,
    );
    if (!segment) return;
    this.addCommand("M", segment.start[0], segment.start[1]);
    this.addCommand("L", segment.end[0], segment.end[1]);
  }

  private addContour(contour: Contour, winding: "clockwise" | "counter-clockwise"): void {
    const points = orientContour(transformPoints2(this.matrix, contour), winding);
    const clippedPoints = clipContourToBounds(points, this.clipBounds);
    if (clippedPoints.length < 3) return;
    clippedPoints.forEach((point, index) => {
      this.addCommand(index === 0 ? "M" : "L", point[0], point[1]);
    });
    this.pathData += "Z";
  }

  private addCommand(command: "M" | "L", x: number, y: number): void {
    const steps = this.limits.stepsPerPoint;
    this.pathData += command + Math.round(x * steps) / steps + " " + Math.round(y * steps) / steps;
  }
}
