import { createTranslation } from "@/geometry/matrix4";
import {
  getPlaneAxes,
  intersectRayWithPlane,
  projectRayOntoAxis,
  toPlaneVector,
  toWorldPoint,
} from "@/geometry/plane";
import type { Point2, Point3, Ray, ScreenPoint } from "@/geometry/types";
import { getAngle } from "@/geometry/vector2";
import {
  addScaledVector3,
  addVectors3,
  getDotProduct3,
  getLength3,
  roundPoint3,
  scaleVector3,
  subtractVectors3,
} from "@/geometry/vector3";
import { getElementIds } from "@/model/elements";
import type { ResolvedElement } from "@/model/resolved-elements";

import { addSnapFeedback } from "../draft";
import { findSurfaceHits } from "../hit-testing";
import { snapLength, snapPoint } from "../point-input";
import { POINT_SNAP_KINDS, type SnapKind } from "../snapping/types";
import { type ElementSearch, findNearestVertex } from "../snapping/vertex-snap";
import type { PointerInput, ToolContext } from "../tool";
import type { TransformStep, TransformTracker } from "./transform-commands";

const GEOMETRY_SNAP_KINDS: readonly (SnapKind | null)[] = [...POINT_SNAP_KINDS, "intersection"];

function createTranslationStep(
  context: ToolContext,
  base: Point3,
  target: Point3,
  snappedVertex: Point3 | null = null,
): TransformStep {
  const offset = roundPoint3(subtractVectors3(target, base));
  const { plane, isPerspective } = context.getViewport();
  const angle = isPerspective ? undefined : getAngle(toPlaneVector(plane, offset));
  return {
    matrix: createTranslation(offset),
    draft: {
      shapes: [
        { kind: "path", rings: [[base, target]], closed: false, tone: "snap", isDashed: true },
        { kind: "handle", point: base, style: "vertex", tone: "snap" },
      ],
      cursor: snappedVertex ? { point: snappedVertex, snapKind: "endpoint" } : undefined,
      readout: { distance: getLength3(offset), angle, point: target },
    },
  };
}

type VertexFinder = (screenPoint: ScreenPoint) => Point3 | null;

function createEndpointFinder(context: ToolContext, searchElements: ElementSearch): VertexFinder {
  if (!context.getOptions().snapSettings.endpoint) return () => null;
  return (point) =>
    findNearestVertex(searchElements, context.getViewport(), point, context.getSnapTolerance());
}

function createTargetFinder(context: ToolContext, movedElements: readonly ResolvedElement[]) {
  const excludedElements = new Set(movedElements);
  const meshIndex = context.getMeshIndex();
  return createEndpointFinder(context, (cone) =>
    meshIndex.findElements(cone).filter((element) => !excludedElements.has(element)),
  );
}

/** Moves `base` to the snapped point under the finger. */
export function trackSnappedTranslation(
  context: ToolContext,
  elements: readonly ResolvedElement[],
  base: Point2,
): TransformTracker {
  const { plane } = context.getViewport();
  const excludedIds = new Set(getElementIds(elements));
  return (input) => {
    const snap = snapPoint(context, input.point, {
      anchor: base,
      alignmentPoints: [base],
      excludedIds,
    });
    const step = createTranslationStep(
      context,
      toWorldPoint(plane, base),
      toWorldPoint(plane, snap.point),
    );
    return { ...step, draft: addSnapFeedback(step.draft, plane, snap) };
  };
}

/** Moves parallel to the working plane in grid steps, or moves `base` on to a vertex in space. */
function trackSpatialTranslation(
  context: ToolContext,
  base: Point3,
  findTargetVertex: VertexFinder | null,
): TransformTracker {
  const viewport = context.getViewport();
  const { normal } = viewport.plane;
  const { u, v } = getPlaneAxes(viewport.plane);
  return ({ screenPoint }) => {
    const vertex = findTargetVertex?.(screenPoint) ?? null;
    const ray = viewport.getRay(screenPoint);
    const target = vertex ?? intersectRayWithPlane(ray, { origin: base, normal }) ?? base;
    const components = [u, v, normal]
      .map((axis) => {
        const distance = getDotProduct3(subtractVectors3(target, base), axis);
        return scaleVector3(axis, vertex ? distance : snapLength(context, distance));
      })
      .sort((a, b) => getLength3(b) - getLength3(a));
    const offset = context.getOptions().isOrthogonal
      ? components[0]
      : components.reduce(addVectors3);
    return createTranslationStep(context, base, addVectors3(base, offset), vertex);
  };
}

/** A drag that starts on a snap point carries that point. Any other moves in grid steps. */
export function trackFreeTranslation(
  context: ToolContext,
  elements: readonly ResolvedElement[],
  start: PointerInput,
): TransformTracker {
  const { plane, isPerspective } = context.getViewport();
  const planePoint = toWorldPoint(plane, start.point);
  if (isPerspective) {
    const vertex = createEndpointFinder(context, () => elements)(start.screenPoint);
    if (vertex)
      return trackSpatialTranslation(context, vertex, createTargetFinder(context, elements));
    return trackSpatialTranslation(
      context,
      findSurfaceHits(context, start)[0]?.point ?? planePoint,
      null,
    );
  }
  const snap = snapPoint(context, start.point);
  return GEOMETRY_SNAP_KINDS.includes(snap.kind)
    ? trackSnappedTranslation(context, elements, snap.point)
    : trackSpatialTranslation(context, planePoint, null);
}

/** Moves along `axis`. Over another element's vertex, it levels the selection's near side with it. */
export function trackAxisTranslation(
  context: ToolContext,
  elements: readonly ResolvedElement[],
  start: PointerInput,
  axis: Ray,
  nearCorner: Point3,
): TransformTracker {
  const viewport = context.getViewport();
  const findTargetVertex = createTargetFinder(context, elements);
  const measurePosition = ({ screenPoint }: PointerInput) =>
    projectRayOntoAxis(viewport.getRay(screenPoint), axis) ?? 0;
  return (input) => {
    const vertex = findTargetVertex(input.screenPoint);
    const distance = vertex
      ? getDotProduct3(subtractVectors3(vertex, nearCorner), axis.direction)
      : snapLength(context, measurePosition(input) - measurePosition(start));
    const target = addScaledVector3(axis.origin, axis.direction, distance);
    return createTranslationStep(context, axis.origin, target, vertex);
  };
}
