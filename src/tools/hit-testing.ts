import { findOutlineSegments } from "@/display-list/line-work";
import type { ElementDrawing } from "@/display-list/types";
import { getBounds } from "@/geometry/bounds";
import { getPolygonArea, isPointInPolygon } from "@/geometry/polygon";
import { getNearestPointOnSegment } from "@/geometry/segment";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Point2, Segment } from "@/geometry/types";
import { getScreenDistance } from "@/geometry/vector2";
import { getElementMesh } from "@/meshes/element-mesh";
import { intersectRayWithMesh } from "@/meshes/ray-intersection";
import { resolveBuilding } from "@/model/building/building-index";
import { getLayer } from "@/model/layers";
import type { ResolvedElement } from "@/model/resolved-elements";

import type { PointerInput, ToolContext } from "./tool";
import { getPickingCone, getPlaneBounds, projectPlanePoint } from "./viewport/viewport";
import { findNearestEdge, isEdgeBehindFace } from "./wireframe-picking";

/** A tap within this many screen points of a line hits it. */
export const HIT_TOLERANCE = 14;

/** Of the elements that share a line, an opening is hit first and a fill last. In screen points. */
const DISTANCE_PENALTIES: Partial<Record<ResolvedElement["elementType"], number>> = {
  opening: -4,
  stroke: -0.5,
  fill: 2 * HIT_TOLERANCE,
};

/** Of a wall and the wardrobe against it, the one under the finger is hit. In screen points. */
const INSIDE_BONUS = 0.25;

const MIN_DENSE_HIT_COUNT = 5;

interface LineHit {
  readonly element: ResolvedElement;
  /** In screen points. */
  readonly distance: number;
}

interface RankedHit {
  readonly element: ResolvedElement;
  readonly rank: number;
}

function sortHits(hits: RankedHit[]): ResolvedElement[] {
  return hits.sort((a, b) => a.rank - b.rank).map((hit) => hit.element);
}

export function isSelectable(context: ToolContext, element: ResolvedElement): boolean {
  const isLockedImage = element.elementType === "referenceImage" && element.locked;
  return !isLockedImage && !getLayer(context.getProject(), element.layerId).locked;
}

/** Returns the segments of line work near the finger on the working plane, nearest first. */
export function findSegmentHits(
  context: ToolContext,
  input: PointerInput,
  tolerance = HIT_TOLERANCE,
) {
  const viewport = context.getViewport();
  const bounds = getPlaneBounds(viewport, input.screenPoint, tolerance);
  const measureDistance = (segment: Segment) => {
    const nearestPoint = getNearestPointOnSegment(input.point, segment);
    return getScreenDistance(input.screenPoint, projectPlanePoint(viewport, nearestPoint));
  };
  return context
    .getDrawingIndex()
    .findDrawings(bounds)
    .flatMap((drawing) =>
      findOutlineSegments(drawing, bounds).map((segment) => ({
        element: drawing.element,
        segment,
        distance: measureDistance(segment),
      })),
    )
    .filter((hit) => hit.distance <= tolerance)
    .sort((a, b) => a.distance - b.distance);
}

/** Returns the drawings on the working plane with an area that holds `point`, smallest first. */
export function findAreaHits(context: ToolContext, point: Point2): ElementDrawing[] {
  return context
    .getDrawingIndex()
    .findDrawings(getBounds([point]))
    .flatMap((drawing) => {
      const polygon = drawing.areas?.find((area) => isPointInPolygon(point, area));
      return polygon ? { drawing, area: getPolygonArea(polygon) } : [];
    })
    .sort((a, b) => a.area - b.area)
    .map(({ drawing }) => drawing);
}

function getRayCandidates(context: ToolContext, input: PointerInput): ResolvedElement[] {
  const viewport = context.getViewport();
  if (!viewport.isPerspective) {
    const drawings = context.getDrawingIndex().findDrawings(getBounds([input.point]));
    return drawings
      .filter((drawing) => drawing.projection || drawing.isHidden)
      .map((drawing) => drawing.element);
  }
  return context.getMeshIndex().findBodies(viewport.getRay(input.screenPoint));
}

/** Returns the faces under the finger, nearest first. A decal comes before the face it lies on. */
export function findSurfaceHits(context: ToolContext, input: PointerInput) {
  const ray = context.getViewport().getRay(input.screenPoint);
  return getRayCandidates(context, input)
    .flatMap((element) => {
      const hit = intersectRayWithMesh(ray, getElementMesh(element));
      if (!hit) return [];
      return { ...hit, element, rank: hit.distance - (hit.surface.isDecal ? PLANE_TOLERANCE : 0) };
    })
    .sort((a, b) => a.rank - b.rank);
}

/** From far away a finger covers whole rooms, so where lines are dense only close ones count. */
function findElementsByPlaneLines(context: ToolContext, input: PointerInput): ResolvedElement[] {
  let elements = new Set<ResolvedElement>();
  for (const fraction of [1 / 4, 1 / 2, 1]) {
    const hits = findSegmentHits(context, input, HIT_TOLERANCE * fraction);
    elements = new Set(
      hits.map((hit) => hit.element).filter((element) => isSelectable(context, element)),
    );
    if (elements.size >= MIN_DENSE_HIT_COUNT) break;
  }
  return Array.from(elements);
}

function findPerspectiveHits(context: ToolContext, input: PointerInput): ResolvedElement[] {
  const viewport = context.getViewport();
  const ray = viewport.getRay(input.screenPoint);
  const surfaceHits = findSurfaceHits(context, input);
  const lineHits = context
    .getMeshIndex()
    .findLineWork(getPickingCone(viewport, input.screenPoint, HIT_TOLERANCE))
    .filter((element) => element.elementType !== "importedAsset")
    .flatMap((element) => {
      const edge = findNearestEdge(element, input.screenPoint, viewport);
      if (!edge || edge.distance > HIT_TOLERANCE) return [];
      const isHidden = surfaceHits.length > 0 && isEdgeBehindFace(edge, surfaceHits[0], ray);
      return { element, rank: edge.distance, isHidden };
    });
  return [
    ...sortHits(lineHits.filter((hit) => !hit.isHidden)),
    ...surfaceHits.map((hit) => hit.element),
    ...sortHits(lineHits.filter((hit) => hit.isHidden)),
    ...findAreaHits(context, input.point).map((drawing) => drawing.element),
    ...findElementsByPlaneLines(context, input),
  ];
}

/** In an elevation, a plain opening has no lines of its own, and is hit through its host's. */
function findPlainOpeningHits(
  context: ToolContext,
  { screenPoint }: PointerInput,
  segmentHits: readonly LineHit[],
): LineHit[] {
  const viewport = context.getViewport();
  if (viewport.plane.kind !== "elevation" || segmentHits.length === 0) return [];
  const project = context.getProject();
  const hitIds = new Set(segmentHits.map(({ element }) => element.id));
  return resolveBuilding(project)
    .openings.filter(({ kind, hostId }) => kind === "opening" && hitIds.has(hostId))
    .filter(({ layerId }) => getLayer(project, layerId).visible)
    .map((element) => ({
      element,
      distance: findNearestEdge(element, screenPoint, viewport)?.distance ?? Infinity,
    }))
    .filter(({ distance }) => distance <= HIT_TOLERANCE);
}

function findDrawingHits(context: ToolContext, input: PointerInput): ResolvedElement[] {
  const areaHits = findAreaHits(context, input.point).map((drawing) => drawing.element);
  const segmentHits: LineHit[] = findSegmentHits(context, input);
  const openingHits = findPlainOpeningHits(context, input, segmentHits);
  const lineHits = sortHits(
    segmentHits.concat(openingHits).map(({ element, distance }) => ({
      element,
      rank:
        distance +
        (DISTANCE_PENALTIES[element.elementType] ?? 0) -
        (areaHits.includes(element) ? INSIDE_BONUS : 0),
    })),
  );
  const isStroke = (element: ResolvedElement) => element.elementType === "stroke";
  const isBackground = (element: ResolvedElement) =>
    element.elementType === "referenceImage" ||
    (element.elementType === "importedAsset" && element.type === "dxf");
  const hits = [
    ...lineHits,
    ...areaHits.filter((element) => !isStroke(element)),
    ...findSurfaceHits(context, input).map((hit) => hit.element),
    ...areaHits.filter(isStroke),
  ];
  return [...hits.filter((element) => !isBackground(element)), ...hits.filter(isBackground)];
}

/** Returns the selectable elements under the finger, the most likely one first. */
export function findElementsAt(context: ToolContext, input: PointerInput): ResolvedElement[] {
  const findHits = context.getViewport().isPerspective ? findPerspectiveHits : findDrawingHits;
  const distinctHits = Array.from(new Set(findHits(context, input)));
  return distinctHits.filter((element) => isSelectable(context, element));
}
