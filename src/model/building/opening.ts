import { getBounds, getBoundsSize } from "@/geometry/bounds";
import { getIntervalCenter, type Interval } from "@/geometry/interval";
import { invertMatrix2, transformPoints2 } from "@/geometry/matrix2";
import { invertMatrix4, transformPoint3 } from "@/geometry/matrix4";
import { getSignedArea, orientContour } from "@/geometry/polygon";
import { clampNumber } from "@/geometry/scalar";
import { detectEllipse } from "@/geometry/shapes";
import { PLANE_TOLERANCE, POINT_TOLERANCE, roundCoordinate } from "@/geometry/tolerances";
import type { Contour, Point2, Point3 } from "@/geometry/types";
import { roundPoint } from "@/geometry/vector2";

import { EditError } from "../edit-error";
import type { ElementIdentity } from "../elements";
import { MAX_OPENING_SIZE, MIN_OPENING_SIZE } from "../limits";
import { findHostFace, getHostFace, type OpeningHost } from "./host-faces";
import type { ResolvedOpening } from "./opening-fit";
import { getFaceClearance, WALL_SIDES } from "./wall";
import { getClearInterval } from "./wall-seams";
import type { Opening } from "../schemas/building";

export type OpeningStyle = Pick<
  Opening,
  "kind" | "doorStyle" | "shape" | "width" | "height" | "sill" | "materialId"
>;

export const DEFAULT_DOOR_WIDTHS: Record<Opening["doorStyle"], number> = {
  single: 0.9,
  double: 1.5,
  sliding: 1.6,
};

/** In metres. */
const MAX_HINGED_LEAF_WIDTH = 1.2;

/** Returns `doorStyle`, or the next style whose leaves can span an opening of `width`. */
export function fitDoorStyle(doorStyle: Opening["doorStyle"], width: number): Opening["doorStyle"] {
  if (width > 2 * MAX_HINGED_LEAF_WIDTH) return "sliding";
  return doorStyle === "single" && width > MAX_HINGED_LEAF_WIDTH ? "double" : doorStyle;
}

const BASE_STYLE = {
  doorStyle: "single",
  shape: "rectangular",
  materialId: "paint-white",
} as const;

export const DEFAULT_OPENING_STYLES: Record<Opening["kind"], OpeningStyle> = {
  door: { ...BASE_STYLE, kind: "door", width: DEFAULT_DOOR_WIDTHS.single, height: 2.1, sill: 0 },
  window: { ...BASE_STYLE, kind: "window", width: 1.2, height: 1.2, sill: 0.9 },
  opening: { ...BASE_STYLE, kind: "opening", width: 1.2, height: 2.1, sill: 0 },
};

/** A dragged opening stops this many metres from a corner, which leaves room for its architrave. */
const CORNER_CLEARANCE = 0.1;

export function assertValidOpeningSize(length: number): void {
  if (length < MIN_OPENING_SIZE || length > MAX_OPENING_SIZE) {
    throw new EditError("opening-size-out-of-range");
  }
}

/**
 * Centres `opening` near `centerOffset`, within a clear stretch of its host. `roundDistance`
 * rounds its distance from the corner.
 */
export function slideOpening(
  opening: Opening,
  host: OpeningHost,
  centerOffset: number,
  roundDistance: (distance: number) => number = roundCoordinate,
): Opening {
  const [start, end]: Interval =
    host.elementType === "wall"
      ? getClearInterval(host, WALL_SIDES, centerOffset)
      : [0, getHostFace(host, opening.face)?.size[0] ?? 0];
  const min = start + CORNER_CLEARANCE;
  const max = end - CORNER_CLEARANCE - opening.width;
  const freeOffset = start + roundDistance(centerOffset - opening.width / 2 - start);
  const offset = min <= max ? clampNumber(freeOffset, min, max) : getIntervalCenter([min, max]);
  return { ...opening, offset: roundCoordinate(offset) };
}

/** Returns the distances from the opening to the corner before it and the corner after it. */
export function getCornerDistances({ offset, width, cornerOffsets }: ResolvedOpening): Point2 {
  return roundPoint([offset - cornerOffsets[0], cornerOffsets[1] - offset - width]);
}

export function getNearerCornerIndex(opening: ResolvedOpening): number {
  const [distanceBefore, distanceAfter] = getCornerDistances(opening);
  return distanceBefore <= distanceAfter ? 0 : 1;
}

export function setCornerDistance(
  opening: ResolvedOpening,
  cornerIndex: number,
  distance: number,
): Opening {
  const [start, end] = opening.cornerOffsets;
  const offset = cornerIndex === 0 ? start + distance : end - distance - opening.width;
  return { ...opening, offset: roundCoordinate(offset) };
}

/** A change of width keeps the distance from the nearer corner. */
export function restyleOpening(opening: ResolvedOpening, changes: Partial<OpeningStyle>): Opening {
  const cornerIndex = getNearerCornerIndex(opening);
  const distance = getCornerDistances(opening)[cornerIndex];
  return setCornerDistance({ ...opening, ...changes }, cornerIndex, distance);
}

function locateOnHost(host: OpeningHost, worldPoint: Point3) {
  const face = findHostFace(host, worldPoint);
  if (!face) throw new EditError("no-wall-here");
  const toFace = invertMatrix4(face.frame);
  const isInFront =
    host.elementType === "wall"
      ? getFaceClearance(host, "outer", [worldPoint[0], worldPoint[1]]) > -PLANE_TOLERANCE
      : transformPoint3(toFace, worldPoint)[2] > -PLANE_TOLERANCE;
  return { face, toFace, isInFront };
}

/** Centres an opening on `worldPoint`. A door opens toward that point, hinged by the nearer corner. */
export function createOpening(
  identity: ElementIdentity,
  host: OpeningHost,
  worldPoint: Point3,
  style: OpeningStyle,
  roundDistance?: (distance: number) => number,
): Opening {
  const { face, toFace, isInFront } = locateOnHost(host, worldPoint);
  const [centerOffset] = transformPoint3(toFace, worldPoint);
  const isOnWall = host.elementType === "wall";
  const corners: Interval = isOnWall
    ? getClearInterval(host, [isInFront ? "outer" : "inner"], centerOffset)
    : [0, face.size[0]];
  const hasInnerSill = isOnWall && style.kind === "window";
  const opening: Opening = {
    elementType: "opening",
    ...identity,
    ...style,
    hostId: host.id,
    face: face.reference,
    offset: 0,
    hingeSide: centerOffset <= getIntervalCenter(corners) ? "left" : "right",
    swing: isInFront && !hasInnerSill ? "front" : "back",
  };
  return slideOpening(opening, host, centerOffset, roundDistance);
}

function detectOpeningShape(unitContour: Contour): Opening["shape"] {
  if (Math.abs(getSignedArea(unitContour)) > 1 - POINT_TOLERANCE) return "rectangular";
  const axis = detectEllipse(unitContour)?.firstAxis;
  if (axis && Math.abs(axis[0] * axis[1]) < POINT_TOLERANCE) return "round";
  return orientContour(unitContour, "counter-clockwise").map(roundPoint);
}

/** Makes a plain opening of a contour that was drawn over the face of `host` at `worldPoint`. */
export function createContourOpening(
  identity: ElementIdentity,
  host: OpeningHost,
  worldPoint: Point3,
  worldContour: readonly Point3[],
): Opening {
  const { toFace } = locateOnHost(host, worldPoint);
  const contour = worldContour.map((point): Point2 => {
    const [x, y] = transformPoint3(toFace, point);
    return roundPoint([x, y]);
  });
  const bounds = getBounds(contour);
  const [width, height] = roundPoint(getBoundsSize(bounds));
  assertValidOpeningSize(width);
  assertValidOpeningSize(height);
  const toUnitSquare = invertMatrix2([width, 0, 0, height, bounds.minX, bounds.minY]);
  const shape = detectOpeningShape(transformPoints2(toUnitSquare, contour));
  const style = { ...DEFAULT_OPENING_STYLES.opening, shape, width, height, sill: bounds.minY };
  return { ...createOpening(identity, host, worldPoint, style), offset: bounds.minX };
}
