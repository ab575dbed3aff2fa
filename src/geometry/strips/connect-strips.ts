import Flatbush from "flatbush";

import { expandBounds } from "../bounds";
import { SEGMENT_ENDS, type SegmentEnd } from "../contour-editing";
import {
  clipSegmentToBounds,
  getDistanceToSegment,
  getSegmentBounds,
  intersectLines,
} from "../segment";
import type { Point2, Segment } from "../types";
import {
  addScaledVector,
  arePointsEqual,
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getMidpoint,
  subtractVectors,
} from "../vector2";
import type { Strip } from "./find-strips";

export interface ConnectedStrip extends Strip {
  /** The parts of the centre line that bridge a gap between drawn strips. */
  readonly gaps: readonly Segment[];
}

/** A strip whose ends are being extended. */
interface StripNode {
  start: Point2;
  end: Point2;
  readonly thickness: number;
  readonly direction: Point2;
  gaps: Segment[];
  neighbors: StripNode[];
}

/** In metres: a garage door between two ends, a wide window, and a door beside a corner. */
const MAX_GAP_WIDTHS = { toFreeEnd: 5, toCollinearCorner: 2.5, toSide: 1.3 };

/** In metres. */
const CONTACT_TOLERANCE = 0.01;

/** In metres: of the nib beside a door. A thicker end belongs to a pier or a counter. */
const MAX_STUB_THICKNESS = 0.3;

/** Below this sine of their angle, two strips run in line. */
const MIN_CORNER_SINE = 0.1;

function createNodes(strips: readonly Strip[]): StripNode[] {
  const index = new Flatbush(strips.length);
  const nodes = strips.map((strip): StripNode => {
    const { minX, minY, maxX, maxY } = getSegmentBounds(strip);
    index.add(minX, minY, maxX, maxY);
    return { ...strip, direction: getDirection(strip.start, strip.end), gaps: [], neighbors: [] };
  });
  index.finish();
  for (const node of nodes) {
    const reach = expandBounds(getSegmentBounds(node), MAX_GAP_WIDTHS.toFreeEnd);
    node.neighbors = index
      .search(reach.minX, reach.minY, reach.maxX, reach.maxY)
      .map((nodeIndex) => nodes[nodeIndex])
      .filter((other) => other !== node);
  }
  return nodes;
}

/** The two ends of a short pier are parallel lines too, and give a strip across it. */
function isCrosswise(node: StripNode): boolean {
  const center = getMidpoint(node.start, node.end);
  return (
    getDistance(node.start, node.end) < node.thickness &&
    (node.thickness > MAX_STUB_THICKNESS ||
      node.neighbors.some(
        (other) =>
          other.thickness < node.thickness &&
          getDistanceToSegment(center, other) < CONTACT_TOLERANCE,
      ))
  );
}

function getCornerSine(a: StripNode, b: StripNode): number {
  return Math.abs(getCrossProduct(a.direction, b.direction));
}

function hasSameThickness(a: Strip, b: Strip): boolean {
  return Math.abs(a.thickness - b.thickness) < CONTACT_TOLERANCE;
}

function getPointBeyond(node: StripNode, end: SegmentEnd, distance: number): Point2 {
  return addScaledVector(node[end], node.direction, end === "end" ? distance : -distance);
}

/** Returns where the centre line meets that of a strip at `end`, or else that end itself. */
function findCornerPoint(node: StripNode, end: SegmentEnd): Point2 {
  const outward = getDirection(node[end], getPointBeyond(node, end, 1));
  for (const other of node.neighbors) {
    const sine = getCornerSine(node, other);
    const point = sine >= MIN_CORNER_SINE && intersectLines(node, other);
    if (!point) continue;
    const cosine = Math.abs(getDotProduct(node.direction, other.direction));
    const getReach = (a: Strip, b: Strip) =>
      (b.thickness + a.thickness * cosine) / (2 * sine) + CONTACT_TOLERANCE;
    const distance = getDotProduct(subtractVectors(point, node[end]), outward);
    const isAtEnd = distance >= -CONTACT_TOLERANCE && distance <= getReach(node, other);
    if (isAtEnd && getDistanceToSegment(point, other) <= getReach(other, node)) return point;
  }
  return node[end];
}

function joinCorners(nodes: readonly StripNode[]): void {
  for (const node of nodes) for (const end of SEGMENT_ENDS) node[end] = findCornerPoint(node, end);
}

/** Returns the distance along `ray` to the band of `node`, which is infinite for a miss. */
function measureRay(ray: Segment, node: StripNode): number {
  const [start, end] = [ray.start, ray.end].map((point): Point2 => {
    const offset = subtractVectors(point, node.start);
    return [getDotProduct(node.direction, offset), getCrossProduct(node.direction, offset)];
  });
  // A ray can run along the very end of a strip that stops at a corner.
  const margin = Math.abs(start[0] - end[0]) < CONTACT_TOLERANCE ? CONTACT_TOLERANCE : 0;
  const band = {
    minX: -margin,
    maxX: getDistance(node.start, node.end) + margin,
    minY: -node.thickness / 2,
    maxY: node.thickness / 2,
  };
  const hit = clipSegmentToBounds({ start, end }, band);
  return hit ? getDistance(start, hit.start) : Infinity;
}

/** Returns the strips ahead of `end`, nearest first. */
function findStripsAhead(node: StripNode, end: SegmentEnd) {
  const ray = { start: node[end], end: getPointBeyond(node, end, MAX_GAP_WIDTHS.toFreeEnd) };
  return node.neighbors
    .map((other) => ({ other, distance: measureRay(ray, other) }))
    .filter(({ distance }) => distance < Infinity)
    .sort((a, b) => a.distance - b.distance);
}

function bridgeGap(node: StripNode, end: SegmentEnd): void {
  const hits = findStripsAhead(node, end);
  if (hits.length === 0 || hits[0].distance === 0) return;
  const [{ other, distance }] = hits;
  const collinearHit = hits.find(
    (hit) => getCornerSine(node, hit.other) < MIN_CORNER_SINE && hasSameThickness(node, hit.other),
  );
  let maxWidth = node.thickness > MAX_STUB_THICKNESS ? CONTACT_TOLERANCE : MAX_GAP_WIDTHS.toSide;
  if (collinearHit?.other === other) maxWidth = MAX_GAP_WIDTHS.toFreeEnd;
  else if (collinearHit && collinearHit.distance <= distance + other.thickness) {
    maxWidth = MAX_GAP_WIDTHS.toCollinearCorner;
  }
  if (distance > maxWidth) return;
  // An opening cannot reach the very end of its wall.
  const width = collinearHit?.other === other ? distance : distance - CONTACT_TOLERANCE;
  if (width > CONTACT_TOLERANCE) {
    node.gaps.push({ start: node[end], end: getPointBeyond(node, end, width) });
  }
  node[end] = getPointBeyond(node, end, distance);
}

function isContinuedBy(node: StripNode, next: StripNode): boolean {
  return (
    arePointsEqual(node.end, next.start, CONTACT_TOLERANCE) &&
    arePointsEqual(node.direction, next.direction) &&
    hasSameThickness(node, next)
  );
}

function mergeCollinearNodes(nodes: readonly StripNode[]): ConnectedStrip[] {
  const firstNodes = nodes.filter(
    (node) => !node.neighbors.some((other) => isContinuedBy(other, node)),
  );
  return firstNodes.map((first) => {
    const run = [first];
    for (const node of run) {
      const next = node.neighbors.find((other) => isContinuedBy(node, other));
      if (next && !run.includes(next)) run.push(next);
    }
    const { start, thickness } = first;
    return {
      start,
      end: run[run.length - 1].end,
      thickness,
      gaps: run.flatMap(({ gaps }) => gaps),
    };
  });
}

/** Extends strips to meet at corners and across gaps, and merges those that run in line. */
export function connectStrips(strips: readonly Strip[]): ConnectedStrip[] {
  if (strips.length === 0) return [];
  const allNodes = createNodes(strips);
  const crosswiseNodes = new Set(allNodes.filter(isCrosswise));
  const isLengthwise = (node: StripNode) => !crosswiseNodes.has(node);
  const nodes = allNodes.filter(isLengthwise);
  for (const node of nodes) node.neighbors = node.neighbors.filter(isLengthwise);
  joinCorners(nodes);
  for (const node of nodes) for (const end of SEGMENT_ENDS) bridgeGap(node, end);
  joinCorners(nodes);
  return mergeCollinearNodes(nodes);
}
