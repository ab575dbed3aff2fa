import { expandBounds, transformBounds } from "@/geometry/bounds";
import { clipContourToBounds } from "@/geometry/contour-clipping";
import {
  getDeterminant2,
  IDENTITY_MATRIX2,
  invertMatrix2,
  multiplyMatrices2,
  transformPoints2,
} from "@/geometry/matrix2";
import { getSignedArea } from "@/geometry/polygon";
import { clipSegmentToBounds } from "@/geometry/segment";
import type { Bounds, Contour, Matrix2, Polygon, Polyline, Size } from "@/geometry/types";

import { MEDIUM_LIMITS } from "./media";
import { PathBuilder } from "./path-builder";
import type { PictureOptions } from "./types";

/** Paths are clipped this many points outside the picture, so that no clipped edge shows. */
const CLIP_MARGIN = 24;

/** The faces of a mesh are not straightened, which would open cracks between them. */
const MAX_FACE_VERTEX_COUNT = 4;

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
  private readonly minSquaredStep: number;
  private readonly builder: PathBuilder;
  /** Reused, because allocating it for each polyline would cost more than filling it. */
  private readonly coordinates: number[] = [];

  /** `localMatrix` maps the coordinates of the added geometry to the view's plane. */
  constructor(
    options: Pick<PictureOptions, "matrix" | "size" | "medium">,
    localMatrix = IDENTITY_MATRIX2,
  ) {
    this.matrix = multiplyMatrices2(options.matrix, localMatrix);
    this.clipBounds = getClipBounds(options.size);
    const limits = MEDIUM_LIMITS[options.medium];
    this.minSquaredStep = limits.minFeatureSize * limits.minFeatureSize;
    this.builder = new PathBuilder(limits);
  }

  getPathData(): string {
    return this.builder.getPathData();
  }

  clearPath(): void {
    this.builder.clearPath();
  }

  addPolyline({ points, closed }: Polyline): void {
    const vertexCount = closed ? points.length + 1 : points.length;
    const { coordinates } = this;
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
    for (let index = 0; index < holes.length; index++) this.addContour(holes[index], "clockwise");
  }

  /** Adds the polyline through the x, y pairs from `startIndex` up to, but excluding, `endIndex`. */
  addVertexRange(coordinates: ArrayLike<number>, startIndex: number, endIndex: number): void {
    const { matrix, clipBounds, minSquaredStep } = this;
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
          if (!isContinuing) this.builder.moveTo(previousX, previousY);
          this.builder.lineTo(x, y);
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
    const { minX, minY, maxX, maxY } = this.clipBounds;
    if ((startX < minX && endX < minX) || (startX > maxX && endX > maxX)) return;
    if ((startY < minY && endY < minY) || (startY > maxY && endY > maxY)) return;
    const segment = clipSegmentToBounds(
      { start: [startX, startY], end: [endX, endY] },
      this.clipBounds,
    );
    if (!segment) return;
    this.builder.moveTo(segment.start[0], segment.start[1]);
    this.builder.lineTo(segment.end[0], segment.end[1]);
  }

  private addContour(contour: Contour, winding: "clockwise" | "counter-clockwise"): void {
    const { matrix, clipBounds } = this;
    const isCounterClockwise = getSignedArea(contour) * getDeterminant2(matrix) >= 0;
    const isReversed = isCounterClockwise !== (winding === "counter-clockwise");
    let vertexCount = contour.length;
    if (!this.loadContour(contour, matrix, isReversed)) {
      const clippedContour = clipContourToBounds(transformPoints2(matrix, contour), clipBounds);
      this.loadContour(clippedContour, IDENTITY_MATRIX2, isReversed);
      vertexCount = clippedContour.length;
    }
    if (vertexCount >= 3) this.addLoadedContour(vertexCount);
  }

  /** Transforms `contour` into `coordinates`. Returns false when it leaves `clipBounds`. */
  private loadContour(contour: Contour, matrix: Matrix2, isReversed: boolean): boolean {
    const { coordinates } = this;
    const { minX, minY, maxX, maxY } = this.clipBounds;
    let isInside = true;
    for (let index = 0, { length } = contour; index < length; index++) {
      const point = contour[isReversed ? length - 1 - index : index];
      const x = matrix[0] * point[0] + matrix[2] * point[1] + matrix[4];
      const y = matrix[1] * point[0] + matrix[3] * point[1] + matrix[5];
      if (x < minX || x > maxX || y < minY || y > maxY) isInside = false;
      coordinates[index * 2] = x;
      coordinates[index * 2 + 1] = y;
    }
    return isInside;
  }

  /** A vertex is dropped only between two short steps, so that a thin shape keeps its width. */
  private addLoadedContour(vertexCount: number): void {
    const { coordinates, minSquaredStep } = this;
    const lastOffset = vertexCount * 2 - 2;
    let keptX = coordinates[0];
    let keptY = coordinates[1];
    this.builder.moveTo(keptX, keptY);
    for (let offset = 2; offset < lastOffset; offset += 2) {
      const x = coordinates[offset];
      const y = coordinates[offset + 1];
      if ((x - keptX) * (x - keptX) + (y - keptY) * (y - keptY) < minSquaredStep) {
        const nextStepX = coordinates[offset + 2] - x;
        const nextStepY = coordinates[offset + 3] - y;
        if (nextStepX * nextStepX + nextStepY * nextStepY < minSquaredStep) continue;
      }
      this.builder.lineTo(x, y);
      if (vertexCount <= MAX_FACE_VERTEX_COUNT) this.builder.writePendingVertex();
      keptX = x;
      keptY = y;
    }
    this.builder.lineTo(coordinates[lastOffset], coordinates[lastOffset + 1]);
    this.builder.closePath();
  }
}
