import { getBounds } from "@/geometry/bounds";
import type { Cone } from "@/geometry/cone";
import { toWorldPoint } from "@/geometry/plane";
import type { Bounds, Plane, Point2, Point3, Ray, ScreenPoint, Size } from "@/geometry/types";
import { getDistance3, getDotProduct3 } from "@/geometry/vector3";

/** Converts between the screen and the working plane. It is all that a tool knows of a view. */
export interface Viewport {
  readonly isPerspective: boolean;
  /** The working plane. */
  readonly plane: Plane;
  readonly size: Size;
  /** A screen point above the plane's horizon gives a distant point in its direction. */
  toPlanePoint(screenPoint: ScreenPoint): Point2;
  /** A point behind the camera gives a point far outside the screen. */
  toScreenPoint(point: Point3): ScreenPoint;
  /** Returns the part of the segment that is in front of the camera, or null. */
  toScreenSegment(start: Point3, end: Point3): readonly [ScreenPoint, ScreenPoint] | null;
  /** In Top and Elevation the ray starts at the cut. */
  getRay(screenPoint: ScreenPoint): Ray;
  getPixelsPerMeter(point: Point3): number;
}

/** The movement of two fingers between two touch events. */
export interface NavigationStep {
  readonly previousCenter: ScreenPoint;
  readonly center: ScreenPoint;
  readonly scale: number;
  /** Clockwise, in degrees. */
  readonly rotation: number;
}

/** The widths of the canvas's edges that controls cover, in points. */
export interface Insets {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

const MIN_CLEAR_SIZE = 48;

/** Returns the centre and size of the part of the canvas that `insets` leave clear. */
export function getClearArea(size: Size, insets: Insets): Size & { center: ScreenPoint } {
  const width = Math.max(size.width - insets.left - insets.right, MIN_CLEAR_SIZE);
  const height = Math.max(size.height - insets.top - insets.bottom, MIN_CLEAR_SIZE);
  return { width, height, center: { x: insets.left + width / 2, y: insets.top + height / 2 } };
}

export function projectPlanePoint(viewport: Viewport, point: Point2): ScreenPoint {
  return viewport.toScreenPoint(toWorldPoint(viewport.plane, point));
}

/** Returns the length in metres of `pixelCount` screen points at `point` of the working plane. */
export function toPlaneDistance(viewport: Viewport, point: Point2, pixelCount: number): number {
  return pixelCount / viewport.getPixelsPerMeter(toWorldPoint(viewport.plane, point));
}

/** Returns bounds on the working plane that hold everything within `radius` of `center`. */
export function getPlaneBounds(viewport: Viewport, center: ScreenPoint, radius: number): Bounds {
  const offsets = [-radius, radius];
  return getBounds(
    offsets.flatMap((offsetX) =>
      offsets.map((offsetY) =>
        viewport.toPlanePoint({ x: center.x + offsetX, y: center.y + offsetY }),
      ),
    ),
  );
}

/** Returns a cone that holds all that a perspective `viewport` shows within `radius` of `center`. */
export function getPickingCone(viewport: Viewport, center: ScreenPoint, radius: number): Cone {
  // A distance on screen spans its widest angle in the middle.
  const x = viewport.size.width / 2;
  const y = viewport.size.height / 2;
  const left = viewport.getRay({ x: x - radius / 2, y }).direction;
  const right = viewport.getRay({ x: x + radius / 2, y }).direction;
  const slope = getDistance3(left, right) / getDotProduct3(left, right);
  return { ...viewport.getRay(center), slope };
}
