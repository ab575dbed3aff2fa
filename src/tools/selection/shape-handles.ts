import { getArcInteriorFlags } from "@/geometry/arcs";
import { getBounds, getBoundsSize } from "@/geometry/bounds";
import { getFrameOrigin, isFrameParallel } from "@/geometry/frame";
import { invertMatrix2, transformPoints2 } from "@/geometry/matrix2";
import { getProjectionMatrix, getSignedDistance } from "@/geometry/plane";
import { getSignedArea } from "@/geometry/polygon";
import { getSegments } from "@/geometry/segment";
import { detectEllipse, getCornerFlags } from "@/geometry/shapes";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Point2, Polyline, ScreenPoint } from "@/geometry/types";
import { getDistance, getMidpoint, getScreenDistance } from "@/geometry/vector2";
import { getElementShape, setElementContour } from "@/model/element-shape";
import { memoizeByIdentity } from "@/model/identity-cache";
import type { Element } from "@/model/schemas/project";

import { createLengthShape, type LengthShape } from "../draft";
import { projectPlanePoint, toPlaneDistance, type Viewport } from "../viewport/viewport";

export interface VertexHandle {
  readonly contourIndex: number;
  readonly vertexIndex: number;
  readonly point: Point2;
}

export interface SegmentHandle {
  readonly contourIndex: number;
  readonly segmentIndex: number;
  /** The segment's midpoint. */
  readonly point: Point2;
  readonly lengthShape: LengthShape;
}

/** An element's contours in the coordinates of the working plane, at their real size. */
export interface EditableShape {
  readonly contours: readonly Polyline[];
  readonly vertices: readonly VertexHandle[];
  readonly segments: readonly SegmentHandle[];
  /** Returns the element with one contour replaced. It refuses an invalid result. */
  setContour(contourIndex: number, points: readonly Point2[]): Element;
}

// In screen points.
const MIN_SHAPE_SIZE = 36;
const MIN_VERTEX_SPACING = 16;
const MIN_SEGMENT_LENGTH = 64;
const HANDLE_TOUCH_RADIUS = 22;

/**
 * An ellipse has a handle on each axis, and an arc at each end. Vertices too close to grab appear
 * after zooming in.
 */
function getVertexHandles(
  contour: Polyline,
  contourIndex: number,
  pixelSize: number,
): VertexHandle[] {
  const handles = contour.points.map((point, vertexIndex) => ({
    contourIndex,
    vertexIndex,
    point,
  }));
  if (detectEllipse(contour.points)) {
    return handles.filter(({ vertexIndex }) => vertexIndex % (handles.length / 4) === 0);
  }
  const isInArc = getArcInteriorFlags(contour);
  const cornerHandles = handles.filter(({ vertexIndex }) => !isInArc[vertexIndex]);
  const spacedHandles = cornerHandles.slice(0, 1);
  for (const handle of cornerHandles) {
    const distance = getDistance(spacedHandles[spacedHandles.length - 1].point, handle.point);
    if (distance >= MIN_VERTEX_SPACING * pixelSize) spacedHandles.push(handle);
  }
  return spacedHandles;
}

function getSegmentHandles(
  contour: Polyline,
  contourIndex: number,
  viewport: Viewport,
): SegmentHandle[] {
  const cornerFlags = getCornerFlags(contour);
  const isInArc = getArcInteriorFlags(contour);
  const isCounterClockwise = getSignedArea(contour.points) >= 0;
  return getSegments(contour).flatMap(({ start, end }, segmentIndex) => {
    const point = getMidpoint(start, end);
    const isLong = getDistance(start, end) >= toPlaneDistance(viewport, point, MIN_SEGMENT_LENGTH);
    const followsArc = isInArc.at(segmentIndex - 1) && !isInArc[segmentIndex];
    if (!isLong || !(cornerFlags[segmentIndex] || followsArc)) return [];
    const lengthShape = isCounterClockwise
      ? createLengthShape(viewport.plane, start, end)
      : createLengthShape(viewport.plane, end, start);
    return { contourIndex, segmentIndex, point, lengthShape };
  });
}

function createEditableShape(element: Element, viewport: Viewport): EditableShape | null {
  const { frame, contours: localContours } = getElementShape(element);
  const { plane, isPerspective } = viewport;
  const isOffPlane = Math.abs(getSignedDistance(plane, getFrameOrigin(frame))) > PLANE_TOLERANCE;
  if (
    localContours.length === 0 ||
    !isFrameParallel(frame, plane) ||
    (isPerspective && isOffPlane)
  ) {
    return null;
  }

  const matrix = getProjectionMatrix(frame, plane);
  const contours = localContours.map(({ points, closed }) => ({
    points: transformPoints2(matrix, points),
    closed,
  }));
  const pixelSize = toPlaneDistance(viewport, contours[0].points[0], 1);
  const isLargeEnough = ({ points }: Polyline) =>
    Math.max(...getBoundsSize(getBounds(points))) >= MIN_SHAPE_SIZE * pixelSize;
  return {
    contours,
    vertices: contours.flatMap((contour, index) =>
      isLargeEnough(contour) ? getVertexHandles(contour, index, pixelSize) : [],
    ),
    segments: contours.flatMap((contour, index) => getSegmentHandles(contour, index, viewport)),
    setContour: (contourIndex, points) =>
      setElementContour(element, contourIndex, transformPoints2(invertMatrix2(matrix), points)),
  };
}

/** Returns null when the element's contours cannot be edited on the viewport's working plane. */
export const getEditableShape = memoizeByIdentity(createEditableShape);

export function findTouchedHandle<Handle extends { readonly point: Point2 }>(
  handles: readonly Handle[],
  screenPoint: ScreenPoint,
  viewport: Viewport,
): Handle | undefined {
  const measureDistance = (handle: Handle) =>
    getScreenDistance(screenPoint, projectPlanePoint(viewport, handle.point));
  return handles
    .filter((handle) => measureDistance(handle) <= HANDLE_TOUCH_RADIUS)
    .sort((a, b) => measureDistance(a) - measureDistance(b))[0];
}
