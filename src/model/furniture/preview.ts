import { doBoundsIntersect, getBounds, getBoundsCenter, getBoundsSize } from "@/geometry/bounds";
import { getBounds3 } from "@/geometry/bounds3";
import { getConvexHull } from "@/geometry/convex-hull";
import { getAreaNormal, getLoftCaps, getLoftQuads } from "@/geometry/loft";
import { POINT_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds3, Contour, Point3 } from "@/geometry/types";
import { getCrossProduct3, getDotProduct3, normalizeVector3, Z_AXIS } from "@/geometry/vector3";

import { mixColors } from "../color";
import { getMaterial } from "../materials";
import { memoizeByValue } from "../memoize-by-value";
import { type CatalogId, FURNITURE_CATALOG, getFurnitureExtents } from "./catalog";
import type { Part } from "./types";

interface PreviewPolygon {
  /** Within a square of side `PREVIEW_SIZE`, with y down. */
  readonly points: Contour;
  readonly color: string;
  readonly opacity: number;
}

interface ProjectedPart {
  readonly bounds: Bounds3;
  /** The silhouette, then the faces that are drawn over it. */
  readonly polygons: readonly PreviewPolygon[];
}

export const PREVIEW_SIZE = 100;

/** Points at the viewer, who is in front of the piece, to its right and above it. */
const VIEW_AXIS = normalizeVector3([0.6, -1, 0.62]);
const RIGHT_AXIS = normalizeVector3(getCrossProduct3(Z_AXIS, VIEW_AXIS));
const DOWN_AXIS = getCrossProduct3(RIGHT_AXIS, VIEW_AXIS);

const SHADOW_COLOR = "#1C1E26";
const SHADOW_FRACTIONS = { top: 0.02, front: 0.15, side: 0.3, cavity: 0.22 };

function projectHull(points: readonly Point3[]): Contour {
  return getConvexHull(
    points.flatMap((point) => [
      getDotProduct3(point, RIGHT_AXIS),
      getDotProduct3(point, DOWN_AXIS),
      0,
    ]),
  );
}

function classifyFace(face: readonly Point3[]): "top" | "front" | "side" {
  const normal = getAreaNormal(face);
  const [x, y, z] = normal;
  if (getDotProduct3(normal, VIEW_AXIS) <= 0) return "side";
  if (z > Math.hypot(x, y)) return "top";
  return -y > x ? "front" : "side";
}

/** Faces of one tone merge into one polygon, which keeps a picture to a few dozen SVG nodes. */
function projectPart(part: Part, mainMaterialId: string): ProjectedPart {
  const { baseColor, opacity } = getMaterial(
    [],
    part.material === "main" ? mainMaterialId : part.material,
  );
  const rings = part.opening ? part.rings.slice(0, part.rings.indexOf(part.opening)) : part.rings;
  const exterior = { rings, closed: false };
  const vertices = rings.flat();
  const pointsByTone: Record<"top" | "front", Point3[]> = { top: [], front: [] };
  for (const face of [...getLoftQuads(exterior).flat(), ...getLoftCaps(exterior)]) {
    const tone = classifyFace(face);
    if (tone !== "side") pointsByTone[tone].push(...face);
  }
  const createPolygon = (points: readonly Point3[], shadowFraction: number) => ({
    points: projectHull(points),
    color: mixColors(baseColor, SHADOW_COLOR, shadowFraction),
    opacity,
  });
  const polygons =
    opacity < 1
      ? [createPolygon(vertices, SHADOW_FRACTIONS.front)]
      : [
          createPolygon(vertices, SHADOW_FRACTIONS.side),
          createPolygon(pointsByTone.front, SHADOW_FRACTIONS.front),
          createPolygon(pointsByTone.top, SHADOW_FRACTIONS.top),
          createPolygon(part.opening ?? [], SHADOW_FRACTIONS.cavity),
        ];
  return {
    bounds: getBounds3(vertices),
    polygons: polygons.filter(({ points }) => points.length >= 3),
  };
}

/** Returns the largest gap along an axis from `far` to `near`. It is negative where they overlap. */
function getSeparation(far: Bounds3, near: Bounds3): number {
  return Math.max(near.min[0] - far.max[0], far.min[1] - near.max[1], near.min[2] - far.max[2]);
}

function isOccludedBy(part: ProjectedPart, other: ProjectedPart): boolean {
  const reverseSeparation = getSeparation(other.bounds, part.bounds) + POINT_TOLERANCE;
  return (
    reverseSeparation < Math.min(0, getSeparation(part.bounds, other.bounds)) &&
    doBoundsIntersect(getBounds(part.polygons[0].points), getBounds(other.polygons[0].points))
  );
}

/** A topological sort, because the depth of a centre misorders a table top and its legs. */
function sortBackToFront(parts: readonly ProjectedPart[]): ProjectedPart[] {
  const visitedParts = new Set<ProjectedPart>();
  const sortedParts: ProjectedPart[] = [];
  function visitPart(part: ProjectedPart): void {
    if (visitedParts.has(part)) return;
    visitedParts.add(part);
    parts.filter((other) => isOccludedBy(other, part)).forEach(visitPart);
    sortedParts.push(part);
  }
  parts.forEach(visitPart);
  return sortedParts;
}

/** Returns an axonometric picture of the piece at its default size, in drawing order. */
export const getFurniturePreview = memoizeByValue(
  (catalogId: CatalogId): readonly PreviewPolygon[] => {
    const { createParts, defaultSize, defaultMaterialId } = FURNITURE_CATALOG[catalogId];
    const parts = createParts(getFurnitureExtents(catalogId, defaultSize)).map((part) =>
      projectPart(part, defaultMaterialId),
    );
    const polygons = sortBackToFront(parts).flatMap((part) => part.polygons);
    const bounds = getBounds(polygons.flatMap(({ points }) => points));
    const [centerX, centerY] = getBoundsCenter(bounds);
    const scale = PREVIEW_SIZE / Math.max(...getBoundsSize(bounds));
    return polygons.map((polygon) => ({
      ...polygon,
      points: polygon.points.map(([x, y]) => [
        (x - centerX) * scale + PREVIEW_SIZE / 2,
        (y - centerY) * scale + PREVIEW_SIZE / 2,
      ]),
    }));
  },
);
