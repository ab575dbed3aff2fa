import { getFrameOrigin } from "@/geometry/frame";
import { projectRayOntoAxis, toWorldPoint } from "@/geometry/plane";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Point3, Ray } from "@/geometry/types";
import { getDotProduct3, subtractVectors3 } from "@/geometry/vector3";
import { replaceElements } from "@/model/edits/element-edits";
import { filterByType } from "@/model/elements";
import type { Solid } from "@/model/schemas/elements";
import { isValidHeight } from "@/model/schemas/primitives";
import { getExtrusionDirection, getRealHeight, getSolidFrame, setRealHeight } from "@/model/solid";

import { findElementsAt, findSurfaceHits, HIT_TOLERANCE, isSelectable } from "../hit-testing";
import { snapLength } from "../point-input";
import type { PointerInput, ToolContext, TouchHandler } from "../tool";
import { toPlaneDistance } from "../viewport/viewport";

/**
 * Returns a function from the finger's position to a valid, snapped height. `axis` runs through
 * the grabbed point. When it points at the viewer, dragging up the screen raises the height.
 */
export function trackHeight(
  context: ToolContext,
  start: PointerInput,
  axis: Ray,
  initialHeight: number,
): (input: PointerInput) => number {
  const viewport = context.getViewport();
  const measurePosition = ({ screenPoint }: PointerInput) =>
    projectRayOntoAxis(viewport.getRay(screenPoint), axis) ??
    -screenPoint.y / viewport.getPixelsPerMeter(axis.origin);
  const startPosition = measurePosition(start);
  let lastValidHeight = initialHeight;
  return (input) => {
    const height = snapLength(context, initialHeight + measurePosition(input) - startPosition);
    if (input.hasMoved && isValidHeight(height)) lastValidHeight = height;
    return lastValidHeight;
  };
}

function getDistanceToTopFace(solid: Solid, point: Point3): number {
  const offset = subtractVectors3(point, getFrameOrigin(getSolidFrame(solid)));
  return Math.abs(getDotProduct3(offset, getExtrusionDirection(solid)) - getRealHeight(solid));
}

interface TopFaceHit {
  readonly solid: Solid;
  readonly point: Point3;
}

/** Finds the top face under the finger: in Perspective the face, and elsewhere its edge-on line. */
export function findTopFace(context: ToolContext, input: PointerInput): TopFaceHit | null {
  const viewport = context.getViewport();
  if (viewport.isPerspective) {
    const hit = findSurfaceHits(context, input).find(({ surface }) => !surface.isDecal);
    if (hit?.element.elementType !== "solid" || !isSelectable(context, hit.element)) return null;
    const isOnTop = getDistanceToTopFace(hit.element, hit.point) < PLANE_TOLERANCE;
    return isOnTop ? { solid: hit.element, point: hit.point } : null;
  }
  const point = toWorldPoint(viewport.plane, input.point);
  const tolerance = toPlaneDistance(viewport, input.point, HIT_TOLERANCE);
  const solid = filterByType(findElementsAt(context, input), "solid").find((candidate) => {
    const cosine = getDotProduct3(getExtrusionDirection(candidate), viewport.plane.normal);
    return (
      Math.abs(cosine) < PLANE_TOLERANCE && getDistanceToTopFace(candidate, point) <= tolerance
    );
  });
  return solid ? { solid, point } : null;
}

export function dragTopFace(
  context: ToolContext,
  start: PointerInput,
  { solid, point }: TopFaceHit,
): TouchHandler {
  const axis = { origin: point, direction: getExtrusionDirection(solid) };
  const getHeight = trackHeight(context, start, axis, getRealHeight(solid));
  return (input) => {
    const height = getHeight(input);
    const resizedSolid = setRealHeight(solid, height);
    return {
      draft: { shapes: [], previewElements: [resizedSolid], readout: { distance: height } },
      commit: () => {
        if (input.hasMoved) {
          context.applyEdit("height", (project) => replaceElements(project, [resizedSolid]));
        }
        context.selectElements([solid.id], { openInspector: !input.hasMoved });
      },
    };
  };
}
