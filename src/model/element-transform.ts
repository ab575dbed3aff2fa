import { getMeanScale2, transformPoint2, transformVector2 } from "@/geometry/matrix2";
import { getDeterminant4, multiplyMatrices4 } from "@/geometry/matrix4";
import { getFramePlane, getPlaneMatrix, getProjectionMatrix } from "@/geometry/plane";
import { roundCoordinate } from "@/geometry/tolerances";
import type { Matrix4, Plane, Point2, Point3 } from "@/geometry/types";
import { getAngle, getUnitVector, roundPoint, subtractVectors } from "@/geometry/vector2";
import { Z_AXIS } from "@/geometry/vector3";

import {
  keepFloorLevel,
  transformFurniture,
  transformMolding,
  transformOpeningOnHost,
  transformOpeningWithHost,
  transformRoom,
  transformWall,
} from "./building/building-transform";
import { isResolvedOpening } from "./building/opening-fit";
import { getDimensionLine, getMeasuredDirection, getOffsetThroughPoint } from "./dimension";
import { EditError } from "./edit-error";
import { getElementShape } from "./element-shape";
import { getElementIds } from "./elements";
import type { Dimension, Label } from "./schemas/elements";
import type { Element } from "./schemas/project";
import { getRealHeight } from "./solid";
import { assertValidHeight } from "./validation";

/** How a world transform acts on content that stores a plane and points instead of a matrix. */
interface PlaneMapping {
  readonly plane: Plane;
  readonly scale: number;
  mapPoint(point: Point2): Point2;
  mapAngle(angleDegrees: number): number;
}

/** Refuses a `matrix` that leaves the plane neither horizontal nor vertical. */
export function createPlaneMapping(sourcePlane: Plane, matrix: Matrix4): PlaneMapping {
  const frame = multiplyMatrices4(matrix, getPlaneMatrix(sourcePlane));
  const plane = getFramePlane(frame);
  if (!plane) throw new EditError("plane-tilted");
  const planarMatrix = getProjectionMatrix(frame, plane);
  return {
    plane,
    scale: getMeanScale2(planarMatrix),
    mapPoint: (point) => roundPoint(transformPoint2(planarMatrix, point)),
    mapAngle: (angle) =>
      roundCoordinate(getAngle(transformVector2(planarMatrix, getUnitVector(angle)))),
  };
}

function transformDimension(dimension: Dimension, mapping: PlaneMapping): Dimension {
  const direction = getUnitVector(mapping.mapAngle(getAngle(getMeasuredDirection(dimension))));
  const nearestAxis = Math.abs(direction[0]) >= Math.abs(direction[1]) ? "horizontal" : "vertical";
  const transformed: Dimension = {
    ...dimension,
    plane: mapping.plane,
    start: mapping.mapPoint(dimension.start),
    end: mapping.mapPoint(dimension.end),
    orientation: dimension.orientation === "aligned" ? "aligned" : nearestAxis,
  };
  const linePoint = mapping.mapPoint(getDimensionLine(dimension).start);
  return { ...transformed, offset: roundCoordinate(getOffsetThroughPoint(transformed, linePoint)) };
}

/** Mirrored text would be upside down, so it is turned to stay readable. */
function transformLabel(label: Label, matrix: Matrix4): Label {
  const { plane, scale, mapPoint, mapAngle } = createPlaneMapping(label.plane, matrix);
  const isInverted = getDeterminant4(matrix) < 0 && Math.abs(mapAngle(label.rotation)) > 90;
  return {
    ...label,
    plane,
    position: mapPoint(label.position),
    rotation: mapAngle(label.rotation + (isInverted ? 180 : 0)),
    textHeight: roundCoordinate(label.textHeight * scale),
  };
}

/** Applies the world transform `matrix`. A fill's pattern keeps its real size. */
export function transformElement(element: Element, matrix: Matrix4): Element {
  switch (element.elementType) {
    case "stroke": {
      const { plane, mapPoint } = createPlaneMapping(element.plane, matrix);
      return { ...element, plane, points: element.points.map(mapPoint) };
    }
    case "fill": {
      const { plane, mapPoint, mapAngle } = createPlaneMapping(element.plane, matrix);
      return {
        ...element,
        plane,
        boundary: element.boundary.map(mapPoint),
        holes: element.holes.map((hole) => hole.map(mapPoint)),
        patternOrigin: mapPoint(element.patternOrigin),
        rotation: mapAngle(element.rotation),
        gradientAngle: mapAngle(element.gradientAngle),
      };
    }
    case "dimension":
      return transformDimension(element, createPlaneMapping(element.plane, matrix));
    case "label":
      return transformLabel(element, matrix);
    case "solid": {
      const solid = { ...element, transform: multiplyMatrices4(matrix, element.transform) };
      assertValidHeight(getRealHeight(solid));
      return solid;
    }
    case "importedAsset":
    case "referenceImage":
      return { ...element, transform: multiplyMatrices4(matrix, element.transform) };
    case "wall":
      return transformWall(element, matrix);
    case "opening":
      return isResolvedOpening(element) ? transformOpeningOnHost(element, matrix) : element;
    case "room":
      return transformRoom(element, matrix);
    case "molding":
      return transformMolding(element, matrix);
    case "furniture":
      return transformFurniture(element, matrix);
  }
}

/** As `transformElement`, except that an opening whose host is in `elements` rides on that host. */
export function transformGroup(elements: readonly Element[], matrix: Matrix4): Element[] {
  const ids = new Set(getElementIds(elements));
  const movesFloor = elements.some(
    ({ elementType }) => elementType === "wall" || elementType === "room",
  );
  return elements.map((element) => {
    if (isResolvedOpening(element) && ids.has(element.hostId)) {
      return transformOpeningWithHost(element, matrix);
    }
    const transformedElement = transformElement(element, matrix);
    return movesFloor ? transformedElement : keepFloorLevel(element, transformedElement);
  });
}

interface ElementOrientation {
  readonly rotationAxis: Point3;
  /** In degrees. */
  readonly rotation: number;
  readonly scale: number;
}

/** An element with no stored transform has scale 1 and the rotation of its first segment. */
export function getElementOrientation(element: Element): ElementOrientation {
  if ("transform" in element) {
    const { transform } = element;
    const scale = Math.cbrt(Math.abs(getDeterminant4(transform)));
    return { rotationAxis: Z_AXIS, rotation: getAngle([transform[0], transform[1]]), scale };
  }
  const rotationAxis = "plane" in element ? element.plane.normal : Z_AXIS;
  if (element.elementType === "label" || element.elementType === "furniture")
    return { rotationAxis, rotation: element.rotation, scale: 1 };
  const points = getElementShape(element).contours.at(0)?.points;
  const rotation = points ? getAngle(subtractVectors(points[1], points[0])) : 0;
  return { rotationAxis, rotation, scale: 1 };
}
