import { expandBounds, getBounds, getBoundsCorners } from "@/geometry/bounds";
import { removeCollinearPoints } from "@/geometry/collinear-points";
import { transformPoint2, transformPolygon } from "@/geometry/matrix2";
import { orientContour } from "@/geometry/polygon";
import { indexPolygon } from "@/geometry/scanline-index";
import { getSegments } from "@/geometry/segment";
import { getCornerFlags } from "@/geometry/shapes";
import { GAP_TOLERANCE, PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds, Contour, Point2, Segment } from "@/geometry/types";
import { arePointsEqual, getDistance, subtractVectors } from "@/geometry/vector2";
import { getRoomArea, type ResolvedRoom } from "@/model/building/room";
import { getFloorFills } from "@/model/building/room-floor";
import { getDimensionLine } from "@/model/dimension";

import type { DimensionItem, DisplayItem, DrawingView, ElementDrawing } from "../types";
import { getLevelMatrix } from "./plan-symbols";

// In metres.
const DIMENSION_OFFSET = 0.25;
const TEXT_CLEARANCE = 0.3;
const MIN_DIMENSIONED_LENGTH = 0.5;
const OPEN_ROOM_HALF_SIZE = 0.75;

/** Text stands above or to the left of its line, so inside the room on these sides. */
function hasTextInside({ start, end }: Segment): boolean {
  return end[0] - start[0] + (end[1] - start[1]) > 0;
}

/** Measures each straight side, but only one of two opposite sides that are equal. */
function getDimensionItems(boundary: Contour): DimensionItem[] {
  const contour = { points: orientContour(boundary, "counter-clockwise"), closed: true };
  const outline = { points: removeCollinearPoints(contour, PLANE_TOLERANCE), closed: true };
  const cornerFlags = getCornerFlags(outline);
  const sides = getSegments(outline).filter(
    ({ start, end }, index) =>
      cornerFlags[index] && getDistance(start, end) >= MIN_DIMENSIONED_LENGTH,
  );
  const hasEqualOpposite = (side: Segment) =>
    sides.some((other) =>
      arePointsEqual(
        subtractVectors(side.end, side.start),
        subtractVectors(other.start, other.end),
        GAP_TOLERANCE,
      ),
    );
  return sides
    .filter((side) => hasTextInside(side) || !hasEqualOpposite(side))
    .map((side) => ({
      kind: "dimension",
      measuredSegment: side,
      dimensionLine: getDimensionLine({
        ...side,
        orientation: "aligned",
        offset: DIMENSION_OFFSET + (hasTextInside(side) ? 0 : TEXT_CLEARANCE),
      }),
      textOverride: null,
    }));
}

function getClearBounds(boundary: Contour, center: Point2): Bounds {
  const bounds = getBounds(boundary);
  const crossings = indexPolygon({ boundary, holes: [] }).findIntervals(center[1]);
  const rightIndex = crossings.findIndex((x) => x > center[0]);
  const isInside = rightIndex % 2 === 1;
  return isInside
    ? { ...bounds, minX: crossings[rightIndex - 1], maxX: crossings[rightIndex] }
    : bounds;
}

/** A room that its walls no longer enclose keeps its name, so that it can be moved or deleted. */
export function buildRoomPlan(room: ResolvedRoom, view: DrawingView): ElementDrawing | null {
  const matrix = getLevelMatrix(room.level, view);
  if (!matrix) return null;
  const center = transformPoint2(matrix, room.position);
  const nameBounds = expandBounds(getBounds([center]), OPEN_ROOM_HALF_SIZE);
  const region = room.region
    ? transformPolygon(matrix, room.region)
    : { boundary: getBoundsCorners(nameBounds), holes: [] };
  const bounds = getBounds(region.boundary);
  const area = getRoomArea(room);
  const items: DisplayItem[] = [
    ...getFloorFills(room).map((fill) => ({ kind: "fill" as const, fill, matrix, isTint: true })),
    ...(room.region && room.hasDimensions ? getDimensionItems(region.boundary) : []),
    {
      kind: "room-tag",
      name: room.name,
      area,
      center,
      clearBounds: getClearBounds(region.boundary, center),
    },
  ];
  return { element: room, bounds, items, areas: [region], stackingOrder: -Number.MAX_VALUE };
}
