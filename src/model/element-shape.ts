import { createTranslation, IDENTITY_MATRIX4 } from "@/geometry/matrix4";
import { getPlaneMatrix } from "@/geometry/plane";
import { removeRepeatedPoints, toClosedPolylines } from "@/geometry/polygon";
import { POINT_TOLERANCE } from "@/geometry/tolerances";
import type { Matrix4, Point2, Polygon, Polyline } from "@/geometry/types";
import { arePointsEqual, roundPoint } from "@/geometry/vector2";

import { getMeasuredLength } from "./dimension";
import { EditError } from "./edit-error";
import { getFurnitureMatrix } from "./furniture/placement";
import { memoizeByIdentity } from "./identity-cache";
import type { Dimension } from "./schemas/elements";
import type { Element } from "./schemas/project";
import { getSolidFrame, getSolidProfile } from "./solid";
import { setStrokePolyline } from "./stroke";
import { assertHoleInsideBoundary, assertValidContour, assertValidHole } from "./validation";

/** The editable vertices of an element. Contour 0 is its outline, and the others are its holes. */
interface ElementShape {
  readonly frame: Matrix4;
  readonly contours: readonly Polyline[];
}

function createLevelShape({ level }: { level: number }, contours: Polyline[]): ElementShape {
  return { frame: createTranslation([0, 0, level]), contours };
}

export const getElementShape = memoizeByIdentity((element: Element): ElementShape => {
  switch (element.elementType) {
    case "stroke":
      return { frame: getPlaneMatrix(element.plane), contours: [element] };
    case "fill":
      return { frame: getPlaneMatrix(element.plane), contours: toClosedPolylines(element) };
    case "solid":
      return {
        frame: getSolidFrame(element),
        contours: toClosedPolylines(getSolidProfile(element)),
      };
    case "dimension":
      return {
        frame: getPlaneMatrix(element.plane),
        contours: [{ points: [element.start, element.end], closed: false }],
      };
    case "label":
      return { frame: getPlaneMatrix(element.plane), contours: [] };
    case "importedAsset":
    case "referenceImage":
      return { frame: element.transform, contours: [] };
    case "wall":
      return createLevelShape(element, [{ points: [element.start, element.end], closed: false }]);
    case "room": {
      const { boundary, holes } = element;
      return createLevelShape(element, boundary ? toClosedPolylines({ boundary, holes }) : []);
    }
    case "molding":
      return createLevelShape(element, element.points.length >= 2 ? [element] : []);
    case "furniture":
      return { frame: getFurnitureMatrix(element, 0), contours: [] };
    case "opening":
      return { frame: IDENTITY_MATRIX4, contours: [] };
  }
});

function setPolygonContour(
  { boundary, holes }: Polygon,
  contourIndex: number,
  points: readonly Point2[],
  frame: Matrix4,
): Polygon {
  const contour = removeRepeatedPoints({ points, closed: true }).map(roundPoint);
  if (contourIndex === 0) {
    assertValidContour(contour, frame);
    for (const hole of holes) assertHoleInsideBoundary(hole, contour, frame);
    return { boundary: contour, holes };
  }
  const holeIndex = contourIndex - 1;
  const otherHoles = holes.filter((_, index) => index !== holeIndex);
  assertValidHole(contour, { boundary, holes: otherHoles }, frame);
  return { boundary, holes: holes.map((hole, index) => (index === holeIndex ? contour : hole)) };
}

/** An end that moves no longer follows its element. */
function setDimensionPoints(dimension: Dimension, points: readonly Point2[]): Dimension {
  if (points.length < 2) throw new EditError("too-few-points");
  const [start, end] = points.map(roundPoint);
  if (getMeasuredLength({ ...dimension, start, end }) <= POINT_TOLERANCE) {
    throw new EditError("dimension-has-no-length");
  }
  return {
    ...dimension,
    start,
    end,
    startElementId: arePointsEqual(start, dimension.start) ? dimension.startElementId : null,
    endElementId: arePointsEqual(end, dimension.end) ? dimension.endElementId : null,
  };
}

/** Replaces one contour of `getElementShape(element)`, and refuses an invalid result. */
export function setElementContour(
  element: Element,
  contourIndex: number,
  points: readonly Point2[],
): Element {
  const { frame } = getElementShape(element);
  switch (element.elementType) {
    case "stroke":
      return setStrokePolyline(element, { points, closed: element.closed });
    case "fill":
      return { ...element, ...setPolygonContour(element, contourIndex, points, frame) };
    case "solid": {
      const profile = setPolygonContour(getSolidProfile(element), contourIndex, points, frame);
      return { ...element, profile: profile.boundary, holes: profile.holes };
    }
    case "dimension":
      return setDimensionPoints(element, points);
    case "wall":
      if (points.length < 2) throw new EditError("too-few-points");
      return { ...element, start: roundPoint(points[0]), end: roundPoint(points[1]) };
    case "room": {
      const polygon = { boundary: element.boundary ?? points, holes: element.holes };
      return { ...element, ...setPolygonContour(polygon, contourIndex, points, frame) };
    }
    case "molding": {
      const path = removeRepeatedPoints({ points, closed: element.closed }).map(roundPoint);
      if (path.length < (element.closed ? 3 : 2)) throw new EditError("too-few-points");
      return { ...element, points: path };
    }
    default:
      throw new Error(`An element of type ${element.elementType} has no contour ${contourIndex}`);
  }
}

export function removeElementHole(element: Element, contourIndex: number): Element {
  if (!("holes" in element))
    throw new Error(`An element of type ${element.elementType} has no holes`);
  return { ...element, holes: element.holes.filter((_, index) => index !== contourIndex - 1) };
}
