import { GAP_TOLERANCE } from "@/geometry/tolerances";
import type { Point2 } from "@/geometry/types";
import { removeCuts, type ResolvedSolid } from "@/model/building/opening-fit";
import { getFaceSegment, getWallLength, WALL_SIDES } from "@/model/building/wall";
import type { ResolvedWall } from "@/model/building/wall-seams";

import { projectWallInPlan } from "../section/wall-section";
import type { DrawingView, ElementDrawing } from "../types";
import { buildSectionDrawing, drawProjection } from "./section-drawing";

/**
 * Returns the footprint in open pieces. A face is divided where the drawn line ends, because the
 * next room's inner corner lies there and has to be a snap point.
 */
function getFootprintPaths(wall: ResolvedWall): (readonly Point2[])[] {
  const { footprint, innerSegmentIndex } = wall;
  const faces = WALL_SIDES.flatMap((side) => {
    const [min, max] = wall.faceIntervals[side];
    const lineEnds = [0, getWallLength(wall)].filter(
      (distance) => distance > min + GAP_TOLERANCE && distance < max - GAP_TOLERANCE,
    );
    const distances = [min, ...lineEnds, max];
    return distances
      .slice(1)
      .map((distance, index) => getFaceSegment(wall, side, [distances[index], distance]));
  });
  const lines = wall.alignment === "center" ? [...faces, wall] : faces;
  return [
    ...lines.map(({ start, end }) => [start, end]),
    footprint.slice(1, innerSegmentIndex + 1),
    [...footprint.slice(innerSegmentIndex + 1), footprint[0]],
  ];
}

/** In plan, tools find the uncut footprint, so a doorway does not open a region. */
export function buildWallDrawing(wall: ResolvedWall, view: DrawingView): ElementDrawing {
  if (view.plane.kind !== "ground") return buildSectionDrawing(wall, view);
  const drawing = drawProjection(wall, projectWallInPlan(wall, view), true);
  const isCut = drawing.items.length > 0;
  return {
    ...drawing,
    outlines: getFootprintPaths(wall).map((points) => ({ points, closed: false })),
    areas: isCut ? [{ boundary: wall.footprint, holes: [] }] : [],
  };
}

export function buildSolidDrawing(solid: ResolvedSolid, view: DrawingView): ElementDrawing {
  const drawing = buildSectionDrawing(solid, view);
  if (view.plane.kind !== "ground" || !solid.cuts) return drawing;
  return { ...drawing, outlines: buildSectionDrawing(removeCuts(solid), view).outlines };
}
