import { removeCollinearPoints } from "./collinear-points";
import { PointWelder } from "./point-welder";
import type { Polyline, Segment } from "./types";

/** Joins segments that share ends into polylines, without zero-length or duplicate segments. */
export function chainSegments(segments: readonly Segment[]): Polyline[] {
  const welder = new PointWelder();
  const neighborIds: number[][] = [];
  for (let index = 0; index < segments.length; index++) {
    const { start, end } = segments[index];
    const startId = welder.getId(start[0], start[1]);
    const endId = welder.getId(end[0], end[1]);
    neighborIds[startId] ??= [];
    neighborIds[endId] ??= [];
    if (startId === endId || neighborIds[startId].includes(endId)) continue;
    neighborIds[startId].push(endId);
    neighborIds[endId].push(startId);
  }

  /** Follows and removes segments from `firstId` until none is left to follow. */
  function extractChain(firstId: number): Polyline {
    const points = [welder.getPoint2(firstId)];
    let id = firstId;
    let nextId = neighborIds[id].shift();
    while (nextId !== undefined) {
      neighborIds[nextId].splice(neighborIds[nextId].indexOf(id), 1);
      points.push(welder.getPoint2(nextId));
      id = nextId;
      nextId = neighborIds[id].shift();
    }
    const closed = id === firstId;
    if (closed) points.pop();
    return { points: removeCollinearPoints({ points, closed }), closed };
  }

  // An open chain ends where an odd number of segments meet. Only loops remain after those.
  const polylines: Polyline[] = [];
  for (let id = 0; id < neighborIds.length; id++) {
    if (neighborIds[id].length % 2 === 1) polylines.push(extractChain(id));
  }
  for (let id = 0; id < neighborIds.length; id++) {
    if (neighborIds[id].length > 0) polylines.push(extractChain(id));
  }
  return polylines;
}
