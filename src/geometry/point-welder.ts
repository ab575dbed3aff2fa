import { POINT_TOLERANCE } from "./tolerances";
import type { Point2 } from "./types";

/** Irrational weights, so that the points of a regular grid fall in different buckets. */
const Y_WEIGHT = Math.SQRT1_2;
const Z_WEIGHT = 1 / Math.PI;

/** Wide enough that two equal points are in the same bucket or in adjacent ones. */
const BUCKET_WIDTH = 8 * POINT_TOLERANCE;

/** Numbers points from 0, and gives one id to all points within `POINT_TOLERANCE` of the first. */
export class PointWelder {
  private readonly coordinates: number[] = [];
  /** Each bucket is a linked list of ids, through `previousIds`, that ends in −1. */
  private readonly lastIdByBucket = new Map<number, number>();
  private readonly previousIds: number[] = [];

  getId(x: number, y: number, z = 0): number {
    const position = (x + y * Y_WEIGHT + z * Z_WEIGHT) / BUCKET_WIDTH;
    const bucket = Math.round(position);
    const lastId = this.lastIdByBucket.get(bucket) ?? -1;
    const matchingId = this.findInList(lastId, x, y, z);
    if (matchingId >= 0) return matchingId;

    const adjacentBucket = position < bucket ? bucket - 1 : bucket + 1;
    const adjacentId = this.findInList(this.lastIdByBucket.get(adjacentBucket) ?? -1, x, y, z);
    if (adjacentId >= 0) return adjacentId;

    const id = this.previousIds.length;
    this.coordinates.push(x, y, z);
    this.previousIds.push(lastId);
    this.lastIdByBucket.set(bucket, id);
    return id;
  }

  getPoint2(id: number): Point2 {
    return [this.coordinates[id * 3], this.coordinates[id * 3 + 1]];
  }

  private findInList(lastId: number, x: number, y: number, z: number): number {
    const coordinates = this.coordinates;
    for (let id = lastId; id >= 0; id = this.previousIds[id]) {
      const deltaX = coordinates[id * 3] - x;
      const deltaY = coordinates[id * 3 + 1] - y;
      const deltaZ = coordinates[id * 3 + 2] - z;
      const squaredDistance = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
      if (squaredDistance <= POINT_TOLERANCE * POINT_TOLERANCE) return id;
    }
    return -1;
  }
}
