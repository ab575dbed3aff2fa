/** A point or vector on a plane, in metres along the plane's `u` and `v` axes. */
export type Point2 = readonly [x: number, y: number];

/** A point or vector in the world, in metres. The world is right-handed with Z up. */
export type Point3 = readonly [x: number, y: number, z: number];

/** A position on the canvas, in logical points from its top left corner. */
export interface ScreenPoint {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** The vertices of a closed ring, in either winding. The first vertex is not repeated. */
export type Contour = readonly Point2[];

export interface Polyline {
  readonly points: readonly Point2[];
  readonly closed: boolean;
}

export interface Polygon {
  readonly boundary: Contour;
  readonly holes: readonly Contour[];
}

export interface Segment {
  readonly start: Point2;
  readonly end: Point2;
}

export interface Bounds {
  readonly minX: number;
  readonly minY: number;
  readonly maxX: number;
  readonly maxY: number;
}

export interface Bounds3 {
  readonly min: Point3;
  readonly max: Point3;
}

export interface Ray {
  readonly origin: Point3;
  /** A unit vector. */
  readonly direction: Point3;
}

/** A horizontal plane with normal +Z, or a vertical plane whose unit normal points at the viewer. */
export interface Plane {
  readonly kind: "ground" | "elevation";
  readonly origin: Point3;
  readonly normal: Point3;
}

/** A 2D affine transform in SVG order: x' = a·x + c·y + e and y' = b·x + d·y + f. */
export type Matrix2 = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

/** A 3D affine transform of 16 numbers, column-major. */
export type Matrix4 = readonly number[];
