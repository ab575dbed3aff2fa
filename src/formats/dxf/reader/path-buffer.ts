import { ELLIPSE_VERTEX_COUNT } from "@/geometry/shapes";
import type { Matrix4 } from "@/geometry/types";
import { VERTEX_IS_CORNER } from "@/model/parsed-drawing";

import { DxfError } from "../dxf-error";
import { MAX_VERTEX_COUNT } from "../limits";
import type { Style } from "./layer-table";

/** The entity type of a path, as its index in `ParsedDrawing.entityTypes`. */
export const PATH_TYPES = {
  LINE: 0,
  LWPOLYLINE: 1,
  POLYLINE: 2,
  ARC: 3,
  CIRCLE: 4,
  ELLIPSE: 5,
  SPLINE: 6,
  DIMENSION: 7,
  SOLID: 8,
};

const INITIAL_VERTEX_CAPACITY = 1024;
const INITIAL_PATH_CAPACITY = 256;
const GROWTH_FACTOR = 1.5;

/** The same sampling as a circle that is drawn in the app. */
const SEGMENTS_PER_TURN = ELLIPSE_VERTEX_COUNT;
export const SEGMENTS_PER_QUADRANT = SEGMENTS_PER_TURN / 4;
const SEGMENTS_PER_RADIAN = SEGMENTS_PER_TURN / (2 * Math.PI);
const QUADRANT_SINES = Array.from({ length: SEGMENTS_PER_QUADRANT + 1 }, (_, step) =>
  Math.sin(step / SEGMENTS_PER_RADIAN),
);
const SEGMENT_COUNT_TOLERANCE = 1e-6;

function copyInto<Values extends Float64Array | Uint32Array | Uint8Array>(
  target: Values,
  source: Values,
): Values {
  target.set(source);
  return target;
}

/** Polylines in flat arrays. Vertices are added to the pending path until `endPath`. */
export class PathBuffer {
  /** The x, y pairs. */
  coordinates = new Float64Array(2 * INITIAL_VERTEX_CAPACITY);
  vertexFlags = new Uint8Array(INITIAL_VERTEX_CAPACITY);
  vertexCount = 0;
  pathCount = 0;
  pathOffsets = new Uint32Array(INITIAL_PATH_CAPACITY + 1);
  pathStyleIndices = new Uint32Array(INITIAL_PATH_CAPACITY);
  pathTypes = new Uint8Array(INITIAL_PATH_CAPACITY);
  private pathCapacity = INITIAL_PATH_CAPACITY;
  private zCoordinates: Float64Array | null;
  private vertexCapacity = INITIAL_VERTEX_CAPACITY;

  /** A block needs z, because an INSERT can tilt it. The finished plan does not. */
  constructor({ storesZ }: { storesZ: boolean }) {
    this.zCoordinates = storesZ ? new Float64Array(INITIAL_VERTEX_CAPACITY) : null;
  }

  /** Makes room for `additionalCount` more vertices. */
  reserveVertices(additionalCount: number): void {
    const vertexCount = this.vertexCount + additionalCount;
    if (vertexCount <= this.vertexCapacity) return;
    if (vertexCount > MAX_VERTEX_COUNT) {
      throw new DxfError("dxf-expansion-too-large", { vertexCount });
    }
    const grownCapacity = Math.ceil(this.vertexCapacity * GROWTH_FACTOR);
    const capacity = Math.min(Math.max(vertexCount, grownCapacity), MAX_VERTEX_COUNT);
    this.vertexCapacity = capacity;
    this.coordinates = copyInto(new Float64Array(2 * capacity), this.coordinates);
    this.vertexFlags = copyInto(new Uint8Array(capacity), this.vertexFlags);
    this.zCoordinates &&= copyInto(new Float64Array(capacity), this.zCoordinates);
  }

  addVertex(x: number, y: number, z: number, flags: number): void {
    const index = this.vertexCount;
    if (index === this.vertexCapacity) this.reserveVertices(1);
    this.vertexCount = index + 1;
    this.coordinates[2 * index] = x;
    this.coordinates[2 * index + 1] = y;
    this.vertexFlags[index] = flags;
    if (this.zCoordinates) this.zCoordinates[index] = z;
  }

  /**
   * Adds the samples of an arc that starts at the last vertex and turns counter-clockwise by
   * `sweepRadians`. The caller adds the end point, which it knows without rounding error.
   */
  addArcSamples(centerX: number, centerY: number, sweepRadians: number): void {
    const segmentCount = Math.ceil(
      Math.abs(sweepRadians) * SEGMENTS_PER_RADIAN - SEGMENT_COUNT_TOLERANCE,
    );
    const sampleCount = segmentCount > 1 ? segmentCount - 1 : 1;
    this.reserveVertices(sampleCount);
    const coordinates = this.coordinates;
    const start = this.vertexCount;
    const end = start + sampleCount;
    const cosine = Math.cos(sweepRadians / (sampleCount + 1));
    const sine = Math.sin(sweepRadians / (sampleCount + 1));
    let radialX = coordinates[2 * start - 2] - centerX;
    let radialY = coordinates[2 * start - 1] - centerY;
    for (let offset = 2 * start; offset < 2 * end; offset += 2) {
      const rotatedX = radialX * cosine - radialY * sine;
      radialY = radialX * sine + radialY * cosine;
      radialX = rotatedX;
      coordinates[offset] = centerX + radialX;
      coordinates[offset + 1] = centerY + radialY;
    }
    this.zCoordinates?.fill(this.zCoordinates[start - 1], start, end);
    this.vertexCount = end;
  }

  /** Adds a closed circle, counter-clockwise from its rightmost point. Its quadrants are corners. */
  addCircle(centerX: number, centerY: number, radius: number): void {
    this.reserveVertices(SEGMENTS_PER_TURN);
    const { coordinates, vertexFlags, vertexCount: start } = this;
    const quadrantOffset = 2 * SEGMENTS_PER_QUADRANT;
    for (let step = 0; step < SEGMENTS_PER_QUADRANT; step++) {
      const cosine = radius * QUADRANT_SINES[SEGMENTS_PER_QUADRANT - step];
      const sine = radius * QUADRANT_SINES[step];
      let offset = 2 * (start + step);
      coordinates[offset] = centerX + cosine;
      coordinates[offset + 1] = centerY + sine;
      offset += quadrantOffset;
      coordinates[offset] = centerX - sine;
      coordinates[offset + 1] = centerY + cosine;
      offset += quadrantOffset;
      coordinates[offset] = centerX - cosine;
      coordinates[offset + 1] = centerY - sine;
      offset += quadrantOffset;
      coordinates[offset] = centerX + sine;
      coordinates[offset + 1] = centerY - cosine;
    }
    const end = start + SEGMENTS_PER_TURN;
    for (let index = start; index < end; index += SEGMENTS_PER_QUADRANT) {
      vertexFlags[index] = VERTEX_IS_CORNER;
    }
    this.vertexCount = end;
    this.addVertex(centerX + radius, centerY, 0, VERTEX_IS_CORNER);
  }

  /** Adds the vertices of a path of `source`, transformed by `matrix`. */
  addTransformedPath(source: PathBuffer, pathIndex: number, matrix: Matrix4): void {
    const offsets = source.pathOffsets;
    this.addTransformedVertices(source, offsets[pathIndex], offsets[pathIndex + 1], matrix);
  }

  /** Applies `matrix` to the pending path, whose vertices have z = 0. */
  transformPendingPath(matrix: Matrix4): void {
    const start = this.pathOffsets[this.pathCount];
    const end = this.vertexCount;
    this.vertexCount = start;
    this.addTransformedVertices(this, start, end, matrix);
  }

  hasPendingPath(): boolean {
    return this.vertexCount > this.pathOffsets[this.pathCount];
  }

  /** Does nothing when no vertex is pending. */
  endPath(style: Style, pathType: number): void {
    const { pathCount: pathIndex, vertexCount } = this;
    if (vertexCount === this.pathOffsets[pathIndex]) return;
    if (pathIndex === this.pathCapacity) this.growPathArrays();
    this.pathCount = pathIndex + 1;
    this.pathOffsets[pathIndex + 1] = vertexCount;
    this.pathStyleIndices[pathIndex] = style.index;
    this.pathTypes[pathIndex] = pathType;
  }

  private growPathArrays(): void {
    const capacity = Math.ceil(this.pathCapacity * GROWTH_FACTOR);
    this.pathCapacity = capacity;
    this.pathOffsets = copyInto(new Uint32Array(capacity + 1), this.pathOffsets);
    this.pathStyleIndices = copyInto(new Uint32Array(capacity), this.pathStyleIndices);
    this.pathTypes = copyInto(new Uint8Array(capacity), this.pathTypes);
  }

  private addTransformedVertices(
    source: PathBuffer,
    start: number,
    end: number,
    matrix: Matrix4,
  ): void {
    this.reserveVertices(end - start);
    const { coordinates, zCoordinates } = this;
    const { coordinates: sourceCoordinates, zCoordinates: sourceZCoordinates } = source;
    const indexOffset = this.vertexCount - start;
    // The first letter is the source's axis, and the second is the target's.
    const xx = matrix[0];
    const xy = matrix[1];
    const yx = matrix[4];
    const yy = matrix[5];
    const zx = matrix[8];
    const zy = matrix[9];
    const originX = matrix[12];
    const originY = matrix[13];
    for (let index = start; index < end; index++) {
      const x = sourceCoordinates[2 * index];
      const y = sourceCoordinates[2 * index + 1];
      const z = sourceZCoordinates ? sourceZCoordinates[index] : 0;
      const targetIndex = index + indexOffset;
      coordinates[2 * targetIndex] = xx * x + yx * y + zx * z + originX;
      coordinates[2 * targetIndex + 1] = xy * x + yy * y + zy * z + originY;
      if (zCoordinates) {
        zCoordinates[targetIndex] = matrix[2] * x + matrix[6] * y + matrix[10] * z + matrix[14];
      }
      this.vertexFlags[targetIndex] = source.vertexFlags[index];
    }
    this.vertexCount = end + indexOffset;
  }
}
