import { sampleArc } from "@/geometry/arc-sampling";
import { getIntervalLength, insetInterval, type Interval } from "@/geometry/interval";
import { createRectangle } from "@/geometry/shapes";
import type { Contour, Point2, Point3, Polyline } from "@/geometry/types";
import {
  addScaledVector3,
  areVectorsParallel3,
  getCrossProduct3,
  normalizeVector3,
  subtractVectors3,
  X_AXIS,
  Z_AXIS,
} from "@/geometry/vector3";

import type { Part, PartMaterial } from "./types";

export type Box = readonly [x: Interval, y: Interval, z: Interval];

interface BowlShape {
  readonly cornerRadius: number;
  /** The cavity, whose top is the rim. */
  readonly cavity: Box;
  readonly cavityRadius: number;
}

/** Below a half, so that the arcs at both ends of a side never share a vertex. */
const MAX_RADIUS_FRACTION = 0.49;

function limitRadius(radius: number, intervals: readonly Interval[]): number {
  return Math.min(radius, MAX_RADIUS_FRACTION * Math.min(...intervals.map(getIntervalLength)));
}

function getQuadrantSegmentCount(radius: number): number {
  if (radius < 0.035) return 2;
  if (radius < 0.15) return 5;
  return radius < 0.3 ? 8 : 16;
}

function createRing(contour: Contour, z: number): Point3[] {
  return contour.map(([x, y]) => [x, y, z]);
}

function createRectangularRing(x: Interval, y: Interval, z: number): Point3[] {
  return createRing(createRectangle([x[0], y[0]], [x[1], y[1]]), z);
}

function createRoundedContour(x: Interval, y: Interval, radius: number, segmentCount: number) {
  const limitedRadius = limitRadius(radius, [x, y]);
  const [left, right] = insetInterval(x, limitedRadius);
  const [front, back] = insetInterval(y, limitedRadius);
  return createRectangle([right, back], [left, front]).flatMap((center, index) =>
    sampleArc(center, [limitedRadius, limitedRadius], [index * 90, index * 90 + 90], segmentCount),
  );
}

function sampleCircle(center: Point2, radius: number, quadrantSegmentCount: number): Contour {
  return sampleArc(center, [radius, radius], [0, 360], 4 * quadrantSegmentCount).slice(1);
}

function createPart(material: PartMaterial, rings: Point3[][], sides: "flat" | "curved"): Part {
  return {
    material,
    rings,
    closed: false,
    sharpRings: rings.map(() => true),
    sharpColumns: rings[0].map(() => sides === "flat"),
  };
}

export function createBox(material: PartMaterial, [x, y, z]: Box): Part {
  const rings = z.map((level) => createRectangularRing(x, y, level));
  return createPart(material, rings, "flat");
}

/** A box with a vertical rectangular hole through it. */
export function createPiercedBox(
  material: PartMaterial,
  [x, y, z]: Box,
  holeX: Interval,
  holeY: Interval,
): Part {
  const outer = z.map((level) => createRectangularRing(x, y, level));
  const inner = z.map((level) => createRectangularRing(holeX, holeY, level));
  return {
    ...createPart(material, [...outer, inner[1], inner[0], outer[0]], "flat"),
    closed: true,
    opening: inner[1],
  };
}

/** A box whose four vertical edges are rounded. Its base is inset by `taper` on each side. */
export function createSlab(
  material: PartMaterial,
  [x, y, z]: Box,
  radius: number,
  taper = 0,
): Part {
  const segmentCount = getQuadrantSegmentCount(radius);
  const base = createRoundedContour(
    insetInterval(x, taper),
    insetInterval(y, taper),
    radius - taper,
    segmentCount,
  );
  const top = createRoundedContour(x, y, radius, segmentCount);
  return createPart(material, [createRing(base, z[0]), createRing(top, z[1])], "curved");
}

/** A box whose twelve edges are rounded. */
export function createRoundedBox(material: PartMaterial, [x, y, z]: Box, radius: number): Part {
  const cornerRadius = limitRadius(radius * 1.1, [x, y]);
  const edgeRadius = limitRadius(cornerRadius / 1.1, [z]);
  const [bottom, top] = insetInterval(z, edgeRadius);
  const rings = [
    ...sampleArc([edgeRadius, bottom], [edgeRadius, edgeRadius], [270, 180], 2),
    ...sampleArc([edgeRadius, top], [edgeRadius, edgeRadius], [180, 90], 2),
  ].map(([inset, level]) => {
    const [ringX, ringY] = [insetInterval(x, inset), insetInterval(y, inset)];
    return createRing(createRoundedContour(ringX, ringY, cornerRadius - inset, 2), level);
  });
  return { ...createPart(material, rings, "curved"), sharpRings: rings.map(() => false) };
}

/** A cylinder from `start` to `end`, or a truncated cone when `endRadius` differs. */
export function createCylinder(
  material: PartMaterial,
  start: Point3,
  end: Point3,
  radius: number,
  endRadius = radius,
): Part {
  const axis = normalizeVector3(subtractVectors3(end, start));
  const u = areVectorsParallel3(axis, Z_AXIS)
    ? X_AXIS
    : normalizeVector3(getCrossProduct3(Z_AXIS, axis));
  const v = getCrossProduct3(axis, u);
  const circle = sampleCircle([0, 0], 1, getQuadrantSegmentCount(Math.max(radius, endRadius)));
  const createEnd = (center: Point3, scale: number) =>
    circle.map(([x, y]) => addScaledVector3(addScaledVector3(center, u, x * scale), v, y * scale));
  return createPart(material, [createEnd(start, radius), createEnd(end, endRadius)], "curved");
}

/** A vertical cylinder or truncated cone. */
export function createPost(
  material: PartMaterial,
  [x, y]: Point2,
  z: Interval,
  radius: number,
  topRadius = radius,
): Part {
  return createCylinder(material, [x, y, z[0]], [x, y, z[1]], radius, topRadius);
}

/** Revolves a smooth `profile` of (radius, z) points, from the bottom up, about the Z axis. */
export function createRevolution(material: PartMaterial, profile: readonly Point2[]): Part {
  const rings = profile.map(([radius, z]) => createRing(sampleCircle([0, 0], radius, 6), z));
  const sharpRings = rings.map((_, index) => index === 0 || index === rings.length - 1);
  return { ...createPart(material, rings, "curved"), sharpRings };
}

/** Extrudes a counter-clockwise `contour` of (y, z) points along `x`. */
export function createSidePanel(material: PartMaterial, x: Interval, contour: Contour): Part {
  const rings = x.map((side) => contour.map(([y, z]): Point3 => [side, y, z]));
  return createPart(material, rings, "flat");
}

/** A slab with a smooth cavity in its top face. */
export function createBowl(material: PartMaterial, box: Box, shape: BowlShape): Part {
  const { cornerRadius, cavity, cavityRadius } = shape;
  const [floor, rim] = cavity[2];
  const fillet = Math.min((rim - floor) / 2, limitRadius(cavityRadius, cavity.slice(0, 2)) / 2);
  const createSection = ([x, y]: Box, radius: number, inset: number, z: number) => {
    const [ringX, ringY] = [insetInterval(x, inset), insetInterval(y, inset)];
    return createRing(createRoundedContour(ringX, ringY, radius - inset, 5), z);
  };
  const opening = createSection(cavity, cavityRadius, 0, rim);
  const rings = [
    createSection(box, cornerRadius, 0, box[2][0]),
    createSection(box, cornerRadius, 0, rim),
    opening,
    createSection(cavity, cavityRadius, fillet * 0.35, floor + fillet),
    createSection(cavity, cavityRadius, fillet * 0.7, floor + fillet * 0.3),
    createSection(cavity, cavityRadius, fillet * 1.4, floor),
  ];
  const sharpRings = [true, true, true, false, false, false];
  return { ...createPart(material, rings, "curved"), sharpRings, opening };
}

/** Shears `part` so that its last ring moves by `offset` in plan and its first ring stays. */
export function shearPart(part: Part, offset: Point2): Part {
  const bottom = part.rings[0][0][2];
  const height = part.rings[part.rings.length - 1][0][2] - bottom;
  const shearPoint = ([x, y, z]: Point3): Point3 => {
    const fraction = (z - bottom) / height;
    return [x + offset[0] * fraction, y + offset[1] * fraction, z];
  };
  return { ...part, rings: part.rings.map((ring) => ring.map(shearPoint)) };
}

/** Four tapered legs, whose axes are the vertical edges of the box. */
export function createLegs(material: PartMaterial, [x, y, z]: Box, radius: number): Part[] {
  return x.flatMap((legX) =>
    y.map((legY) => createPost(material, [legX, legY], z, radius * 0.6, radius)),
  );
}

export function createMark(...points: Point2[]): Polyline {
  return { points, closed: false };
}
