import Flatbush from "flatbush";

import {
  getDistanceToSegment,
  getProjectionFraction,
  getSegmentBounds,
  getSegments,
} from "../segment";
import { GRID_STEPS_PER_METER } from "../tolerances";
import type { Contour, Point2, Segment } from "../types";

/** In metres. Detail this small may come from rounding to the grid alone. */
export const WELD_TOLERANCE = 3 / GRID_STEPS_PER_METER;

/** Maps points within WELD_TOLERANCE of each other to one object, so that identity compares them. */
export class VertexWelder {
  private readonly index: Flatbush;
  /** The vertex that replaces each indexed point. */
  private readonly vertices: Point2[];

  /** `points` must not be empty. */
  constructor(points: readonly Point2[]) {
    this.index = new Flatbush(points.length);
    for (const point of points) this.index.add(point[0], point[1]);
    this.index.finish();

    this.vertices = new Array(points.length);
    points.forEach((point, pointIndex) => {
      if (this.vertices[pointIndex]) return;
      for (const index of this.findIndices({ start: point, end: point })) {
        this.vertices[index] ??= point;
      }
    });
  }

  /** Returns `point` itself when no vertex is near it. */
  weldPoint(point: Point2): Point2 {
    const indices = this.findIndices({ start: point, end: point });
    return indices.length > 0 ? this.vertices[indices[0]] : point;
  }

  /** Welds the points of `contour`, and splits its edges at every vertex that lies on them. */
  weldContour(contour: Contour): Point2[] {
    const points = contour.map((point) => this.weldPoint(point));
    return getSegments({ points, closed: true }).flatMap((edge) =>
      edge.start === edge.end ? [] : [edge.start].concat(this.findInteriorVertices(edge)),
    );
  }

  private findInteriorVertices(edge: Segment): Point2[] {
    return this.findIndices(edge)
      .map((index) => this.vertices[index])
      .filter((vertex) => {
        const fraction = getProjectionFraction(vertex, edge);
        return fraction > 0 && fraction < 1 && getDistanceToSegment(vertex, edge) <= WELD_TOLERANCE;
      })
      .sort((a, b) => getProjectionFraction(a, edge) - getProjectionFraction(b, edge));
  }

  private findIndices(segment: Segment): number[] {
    const { minX, minY, maxX, maxY } = getSegmentBounds(segment);
    const margin = WELD_TOLERANCE;
    return this.index.search(minX - margin, minY - margin, maxX + margin, maxY + margin);
  }
}
