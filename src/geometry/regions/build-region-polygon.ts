import { removeCollinearPoints } from "../collinear-points";
import { getPolygonArea, getSignedArea } from "../polygon";
import { catchClippingError, subtractPolygons } from "../polygon-boolean";
import { getNearestPointOnSegment, intersectLines } from "../segment";
import { GAP_TOLERANCE, GRID_STEP, POINT_TOLERANCE } from "../tolerances";
import type { Contour, Point2, Polygon } from "../types";
import {
  addScaledVector,
  addVectors,
  arePointsEqual,
  getDirection,
  getPerpendicular,
  normalizeVector,
  roundPoint,
} from "../vector2";
import type { Arrangement } from "./arrangement";
import { extractRings, WELD_TOLERANCE } from "./extract-rings";
import type { Corner, Loop } from "./trace-loop";

/** In metres. A profile's holes may touch nothing, so a shared vertex moves this far into its hole. */
const HOLE_CLEARANCE = 2e-4;

/** Returns the position of `corner` on the unrounded segments. */
function getExactPoint(arrangement: Arrangement, corner: Corner): Point2 {
  const roundedPoint = arrangement.fromGridPoint(corner.gridPoint);
  const incoming = corner.incomingEdge.exactSegment;
  const outgoing = corner.outgoingEdge.exactSegment;
  const findEndpoint = (point: Point2, tolerance: number) =>
    [incoming.start, incoming.end, outgoing.start, outgoing.end].find((endpoint) =>
      arePointsEqual(endpoint, point, tolerance),
    );

  const intersection = intersectLines(incoming, outgoing);
  if (intersection && arePointsEqual(intersection, roundedPoint, GAP_TOLERANCE)) {
    return findEndpoint(intersection, POINT_TOLERANCE) ?? roundPoint(intersection);
  }
  return (
    findEndpoint(roundedPoint, WELD_TOLERANCE) ?? getNearestPointOnSegment(roundedPoint, incoming)
  );
}

/** Moves each vertex that a clockwise hole shares with an earlier ring into that hole. */
function separateHoles(boundary: Contour, holes: readonly Contour[]): Contour[] {
  const usedVertices = new Set(boundary);
  return holes.flatMap((hole) => {
    const separatedHole = hole.map((vertex, index) => {
      if (!usedVertices.has(vertex)) {
        usedVertices.add(vertex);
        return vertex;
      }
      const tangent = addVectors(
        getDirection(hole[(index + hole.length - 1) % hole.length], vertex),
        getDirection(vertex, hole[(index + 1) % hole.length]),
      );
      return addScaledVector(vertex, getPerpendicular(normalizeVector(tangent)), -HOLE_CLEARANCE);
    });
    const isUnchanged = separatedHole.every((vertex, index) => vertex === hole[index]);
    // Moving the vertex at a narrow tip can fold the hole.
    return isUnchanged ? [hole] : extractRings([separatedHole]);
  });
}

/** Starts `ring` at its lowest x, then y, so that a region is the same from any point in it. */
function normalizeRingStart(ring: Contour): Contour {
  const first = ring.reduce((a, b) => ((b[0] - a[0] || b[1] - a[1]) < 0 ? b : a));
  const firstIndex = ring.indexOf(first);
  return ring.slice(firstIndex).concat(ring.slice(0, firstIndex));
}

/** Converts the loops around one face to a valid profile. Returns null for a face with no area. */
export function buildRegionPolygon(
  arrangement: Arrangement,
  loops: readonly Loop[],
): Polygon | null {
  const rings = extractRings(
    loops.map((loop) => loop.corners.map((corner) => getExactPoint(arrangement, corner))),
  );
  const [outerRing] = rings
    .filter((ring) => getSignedArea(ring) > 0)
    .sort((a, b) => getSignedArea(b) - getSignedArea(a));
  if (!outerRing) return null;
  const innerRings = rings.filter((ring) => getSignedArea(ring) < 0);

  const corners = removeCollinearPoints({ points: outerRing, closed: true }, GRID_STEP);
  const outline = { boundary: normalizeRingStart(corners), holes: [] };
  if (innerRings.length === 0) return outline;

  const holes = separateHoles(outerRing, innerRings);
  const islands = holes.map((hole) => ({ boundary: hole, holes: [] }));
  const parts = catchClippingError(() => subtractPolygons([outline], islands));
  if (!parts) return { ...outline, holes };
  return parts.sort((a, b) => getPolygonArea(b) - getPolygonArea(a))[0] ?? null;
}
