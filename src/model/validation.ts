import { findContourContact, findSelfIntersection } from "@/geometry/contour-intersection";
import { transformFramePoint } from "@/geometry/frame";
import { getSignedArea, isPointInContour } from "@/geometry/polygon";
import { POINT_TOLERANCE } from "@/geometry/tolerances";
import type { Contour, Matrix4, Point2, Polygon } from "@/geometry/types";

import { EditError, type EditErrorCode } from "./edit-error";
import { MAX_SCALE_FACTOR, MIN_SCALE_FACTOR } from "./limits";
import { isValidHeight } from "./schemas/primitives";

/** In square metres: a tenth of a millimetre squared. */
const MIN_CONTOUR_AREA = 1e-8;

function createContourError(
  code: EditErrorCode,
  frame: Matrix4,
  contour: Contour,
  marker?: Point2 | null,
): EditError {
  const toWorld = (point: Point2) => transformFramePoint(frame, point);
  const location = { contour: contour.map(toWorld), markers: marker ? [toWorld(marker)] : [] };
  return new EditError(code, {}, location);
}

/** `frame` maps the contour to the world, for the error's location. */
export function assertValidContour(contour: Contour, frame: Matrix4): void {
  if (contour.length < 3) throw createContourError("too-few-points", frame, contour);
  const contact = findSelfIntersection({ points: contour, closed: true });
  if (contact) throw createContourError("contour-self-intersects", frame, contour, contact.point);
  assertContourHasArea(contour, frame);
}

export function assertContourHasArea(contour: Contour, frame: Matrix4): void {
  if (Math.abs(getSignedArea(contour)) < MIN_CONTOUR_AREA) {
    throw createContourError("contour-has-no-area", frame, contour);
  }
}

export function assertHoleInsideBoundary(hole: Contour, boundary: Contour, frame: Matrix4): void {
  const contact = findContourContact(hole, boundary);
  if (contact || !isPointInContour(hole[0], boundary)) {
    throw createContourError("hole-outside-profile", frame, hole, contact);
  }
}

/** `polygon` does not include `hole`. */
export function assertValidHole(hole: Contour, polygon: Polygon, frame: Matrix4): void {
  assertValidContour(hole, frame);
  assertHoleInsideBoundary(hole, polygon.boundary, frame);
  for (const otherHole of polygon.holes) {
    const contact = findContourContact(hole, otherHole);
    if (contact || isPointInContour(hole[0], otherHole) || isPointInContour(otherHole[0], hole)) {
      throw createContourError("hole-touches-hole", frame, hole, contact);
    }
  }
}

export function assertValidHeight(height: number): void {
  if (!isValidHeight(height)) throw new EditError("height-out-of-range");
}

export function assertPositiveLength(length: number): void {
  if (length <= POINT_TOLERANCE) throw new EditError("length-not-positive");
}

export function assertValidScaleFactor(factor: number): void {
  if (factor < MIN_SCALE_FACTOR || factor > MAX_SCALE_FACTOR) {
    throw new EditError("scale-out-of-range");
  }
}

/** Returns `name` without surrounding white space, and refuses an empty one. */
export function parseName(name: string): string {
  const trimmedName = name.trim();
  if (trimmedName === "") throw new EditError("name-empty");
  return trimmedName;
}

export function parseLabelText(text: string): string {
  const trimmedText = text.trim();
  if (trimmedText === "") throw new EditError("text-empty");
  return trimmedText;
}
