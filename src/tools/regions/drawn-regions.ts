import type { DrawingIndex } from "@/display-list/drawing-index";
import { createBoundarySource, findOutlineSegments } from "@/display-list/line-work";
import { containsBounds, doBoundsIntersect, expandBounds, getBounds } from "@/geometry/bounds";
import {
  isRegionFailure,
  type RegionFailure,
  searchRegion,
} from "@/geometry/regions/find-enclosing-region";
import type { SegmentSource } from "@/geometry/regions/segment-source";
import { roundToStep } from "@/geometry/scalar";
import { getDistanceToSegment, getSegmentBounds } from "@/geometry/segment";
import { getClosingLines, isChordOf } from "@/geometry/strips/doorways";
import type { Bounds, Point2, Polygon, Segment } from "@/geometry/types";

import { findPlanWalls, isImportedDrawing, isolateWallLayers, type PlanWalls } from "./plan-walls";

/** In metres. A large plan's walls are read around the tap, and further for a region that needs it. */
const NEAR_WINDOW_RADIUS = 6;
const FAR_WINDOW_RADIUS = 24;

/** In metres. A doorway is found only when the window also holds the wall beyond it. */
const WINDOW_MARGIN = 1;

/** Nearby points get the same window, so that a drag reuses its walls. */
function getWindow([x, y]: Point2, radius: number): Bounds {
  const step = radius / 3;
  return expandBounds(getBounds([[roundToStep(x, step), roundToStep(y, step)]]), radius);
}

function findNearbyPlans(index: DrawingIndex, point: Point2) {
  return index
    .findDrawings(getWindow(point, NEAR_WINDOW_RADIUS))
    .filter((drawing) => drawing.isRegionBoundary && isImportedDrawing(drawing));
}

function addLines(source: SegmentSource, lines: readonly Segment[]): SegmentSource {
  const boundedLines = lines.map((line) => ({ ...line, ...getSegmentBounds(line) }));
  return {
    bounds: source.bounds,
    findSegments: (bounds) =>
      source
        .findSegments(bounds)
        .concat(boundedLines.filter((line) => doBoundsIntersect(line, bounds))),
  };
}

/** Supplies every line but the arcs of door swings, and closes the doorways. */
function createAreaSource(index: DrawingIndex, walls: readonly PlanWalls[]): SegmentSource {
  const boundaries = createBoundarySource(index);
  const swings = walls
    .flatMap(({ swingCircles }) => swingCircles)
    .map((circle) => ({ ...circle, ...expandBounds(getBounds([circle.center]), circle.radius) }));
  const findSegments = (bounds: Bounds) => {
    const nearbySwings = swings.filter((swing) => doBoundsIntersect(swing, bounds));
    return boundaries
      .findSegments(bounds)
      .filter((segment) => !nearbySwings.some((swing) => isChordOf(segment, swing)));
  };
  return addLines(
    { bounds: boundaries.bounds, findSegments },
    walls.flatMap(({ doorways }) => doorways).flatMap((doorway) => getClosingLines(doorway)),
  );
}

/** Supplies only the wall layers of a plan, with each wall's faces unbroken from corner to corner. */
function createWallSource(index: DrawingIndex, walls: readonly PlanWalls[]): SegmentSource {
  const findSegments = (bounds: Bounds) =>
    index
      .findDrawings(bounds)
      .filter((drawing) => drawing.isRegionBoundary)
      .flatMap((drawing) => findOutlineSegments(isolateWallLayers(drawing) ?? drawing, bounds));
  return addLines(
    { bounds: index.getBounds(), findSegments },
    walls
      .flatMap(({ strips }) => strips)
      .flatMap((strip) => getClosingLines(strip, strip.thickness / 2)),
  );
}

function searchWithPlanWalls(
  index: DrawingIndex,
  point: Point2,
  createSource: (index: DrawingIndex, walls: readonly PlanWalls[]) => SegmentSource,
) {
  const plans = findNearbyPlans(index, point);
  const searchWindow = (window: Bounds) => {
    const walls = plans.map((plan) => findPlanWalls(plan, window));
    return { walls, result: searchRegion(point, createSource(index, walls)) };
  };
  const window = getWindow(point, NEAR_WINDOW_RADIUS);
  const { walls, result } = searchWindow(window);
  const exceedsWindow = isRegionFailure(result)
    ? result === "open"
    : !containsBounds(window, expandBounds(getBounds(result.boundary), WINDOW_MARGIN));
  return exceedsWindow && walls.some(({ isComplete }) => !isComplete)
    ? searchWindow(getWindow(point, FAR_WINDOW_RADIUS))
    : { walls, result };
}

/** Returns the smallest closed area around `point`, with the doorways of imported plans closed. */
export function findDrawnRegion(index: DrawingIndex, point: Point2): Polygon | RegionFailure {
  return searchWithPlanWalls(index, point, createAreaSource).result;
}

/** False for the area inside a sheet's border that was drawn on the wall layer. */
function isBoundedByWall({ boundary }: Polygon, walls: readonly PlanWalls[]): boolean {
  const strips = walls.flatMap((planWalls) => planWalls.strips);
  return boundary.some((corner) =>
    strips.some((strip) => getDistanceToSegment(corner, strip) <= strip.thickness),
  );
}

/**
 * Like `findDrawnRegion`, but where the wall layers of an imported plan enclose `point`, the
 * fittings, dimensions and notes on its other layers do not reduce the area.
 */
export function findDrawnRoom(index: DrawingIndex, point: Point2): Polygon | RegionFailure {
  if (findNearbyPlans(index, point).some((plan) => isolateWallLayers(plan))) {
    const { result, walls } = searchWithPlanWalls(index, point, createWallSource);
    if (result === "too-complex") return result;
    if (result !== "open" && isBoundedByWall(result, walls)) return result;
  }
  return findDrawnRegion(index, point);
}
