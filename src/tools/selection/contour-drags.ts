import { getArcInteriorFlags, refitArcs } from "@/geometry/arcs";
import { detectRegularShape } from "@/geometry/contour-editing";
import { getFrameOrigin } from "@/geometry/frame";
import { transformPoint2 } from "@/geometry/matrix2";
import { getPlaneMatrix, getProjectionMatrix, toPlaneVector } from "@/geometry/plane";
import { detectEllipse } from "@/geometry/shapes";
import type { Point2, Polyline } from "@/geometry/types";
import { addVectors, getDistance } from "@/geometry/vector2";
import { replaceElements } from "@/model/edits/element-edits";
import { reshapeWalls } from "@/model/edits/wall-edits";
import type { Fill } from "@/model/schemas/elements";

import { getStretchShapes } from "../building/element-drags";
import { addSnapFeedback, createHandleShape, createLengthShape, createPathShape } from "../draft";
import { getSegmentReadout, snapPoint } from "../point-input";
import type { PointerInput, ToolContext, TouchHandler } from "../tool";
import type { EditableShape, VertexHandle } from "./shape-handles";
import { trackFreeTranslation } from "../transform/translation-trackers";

export function commitContour(
  context: ToolContext,
  shape: EditableShape,
  contourIndex: number,
  points: readonly Point2[],
): void {
  const element = shape.setContour(contourIndex, points);
  context.applyEdit("reshape", (project) =>
    element.elementType === "wall"
      ? reshapeWalls(project, [element])
      : replaceElements(project, [element]),
  );
}

/** Dragging an ellipse's handle resizes that axis, and a circle or an arc stays one. */
function moveVertex(contour: Polyline, vertexIndex: number, target: Point2): readonly Point2[] {
  const ellipse = detectEllipse(contour.points);
  const regularShape = ellipse && detectRegularShape(contour);
  if (!ellipse || !regularShape) {
    return refitArcs(
      contour,
      contour.points.map((point, index) => (index === vertexIndex ? target : point)),
    );
  }
  const diameter = 2 * getDistance(ellipse.center, target);
  if (regularShape.kind === "circle") return regularShape.resize([diameter, diameter]);
  const [width, depth] = regularShape.size;
  const isOnFirstAxis = vertexIndex % (contour.points.length / 2) === 0;
  return regularShape.resize(isOnFirstAxis ? [diameter, depth] : [width, diameter]);
}

/** Along an arc, the neighbour is its other end. */
function getNeighbors(contour: Polyline, vertexIndex: number): Point2[] {
  const isInArc = getArcInteriorFlags(contour);
  const points = contour.points.filter((_, index) => !isInArc[index] || index === vertexIndex);
  const pointIndex = points.indexOf(contour.points[vertexIndex]);
  return [pointIndex - 1, pointIndex + 1]
    .filter((index) => contour.closed || (index >= 0 && index < points.length))
    .map((index) => points[(index + points.length) % points.length]);
}

function getJoinedWallShapes(
  context: ToolContext,
  shape: EditableShape,
  points: readonly Point2[],
) {
  const [before] = context.getSelectedElements();
  if (before.elementType !== "wall") return [];
  const after = shape.setContour(0, points);
  return after.elementType === "wall" ? getStretchShapes(context, before, after) : [];
}

export function dragVertex(
  context: ToolContext,
  shape: EditableShape,
  { contourIndex, vertexIndex, point: origin }: VertexHandle,
): TouchHandler {
  const { plane } = context.getViewport();
  const contour = shape.contours[contourIndex];
  const neighbors = detectEllipse(contour.points) ? [] : getNeighbors(contour, vertexIndex);
  const excludedIds = new Set(context.getSelectedElements().map((element) => element.id));
  return (input) => {
    const snap = snapPoint(context, input.point, {
      anchor: origin,
      alignmentPoints: neighbors,
      excludedIds,
    });
    const points = moveVertex(contour, vertexIndex, snap.point);
    const shapes = [
      createPathShape(plane, { points, closed: contour.closed }),
      ...neighbors.map((neighbor) => createLengthShape(plane, neighbor, snap.point)),
      ...getJoinedWallShapes(context, shape, points),
    ];
    return {
      draft: addSnapFeedback(
        { shapes, readout: getSegmentReadout(origin, snap.point) },
        plane,
        snap,
      ),
      commit: () => commitContour(context, shape, contourIndex, points),
    };
  };
}

export function dragHole(
  context: ToolContext,
  shape: EditableShape,
  contourIndex: number,
  start: PointerInput,
): TouchHandler {
  const { plane } = context.getViewport();
  const trackTranslation = trackFreeTranslation(context, context.getSelectedElements(), start);
  return (input) => {
    const { matrix, draft } = trackTranslation(input);
    const offset = toPlaneVector(plane, getFrameOrigin(matrix));
    const points = shape.contours[contourIndex].points.map((point) => addVectors(point, offset));
    return {
      draft: {
        ...draft,
        shapes: [...draft.shapes, createPathShape(plane, { points, closed: true })],
      },
      commit: () => commitContour(context, shape, contourIndex, points),
    };
  };
}

export function dragPatternOrigin(context: ToolContext, fill: Fill): TouchHandler {
  const { plane } = context.getViewport();
  const matrix = getProjectionMatrix(getPlaneMatrix(plane), fill.plane);
  return (input) => {
    const snap = snapPoint(context, input.point);
    const movedFill = { ...fill, patternOrigin: transformPoint2(matrix, snap.point) };
    return {
      draft: addSnapFeedback(
        { shapes: [createHandleShape(plane, snap.point, "pivot")] },
        plane,
        snap,
      ),
      commit: () =>
        context.applyEdit("pattern-origin", (project) => replaceElements(project, [movedFill])),
    };
  };
}
