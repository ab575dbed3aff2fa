import { getBounds } from "@/geometry/bounds";
import {
  createCenteredInterval,
  getIntervalLength,
  insetInterval,
  type Interval,
} from "@/geometry/interval";
import { getPolygonSegments } from "@/geometry/polygon";
import { subtractPolygons } from "@/geometry/polygon-boolean";
import { intersectSegments } from "@/geometry/segment";
import type { Point2, Polygon, Segment } from "@/geometry/types";
import type { DoorLeaf, DoorStyle } from "@/model/building/door-shapes";
import { createCylinder } from "@/model/furniture/primitives";

import { createStrip, extrudePolygons, offsetPolygons } from "./joinery-parts";
import { buildLoftMesh } from "./loft-mesh";
import type { ElementMesh } from "./types";

const STILE_WIDTH = 0.11;
const PANEL_RECESS = 0.011;
const HANDLE_HEIGHT = 1;
const LEVER_LENGTH = 0.12;
const PULL_WIDTH = 0.036;
const PULL_HEIGHT = 0.16;
const PULL_THICKNESS = 0.002;

/** A lever on each face of the leaf, which points toward its hinges. */
function buildLevers([x, y]: Point2, leaf: DoorLeaf): ElementMesh {
  const tipX = leaf.jamb === "left" ? x - LEVER_LENGTH : x + LEVER_LENGTH;
  const parts = leaf.y.flatMap((depth, index) => {
    const getZ = (distance: number) => -depth + (index === 0 ? distance : -distance);
    return [
      createCylinder("brass", [x, y, getZ(0)], [x, y, getZ(0.008)], 0.026),
      createCylinder("brass", [x, y, getZ(0.008)], [x, y, getZ(0.058)], 0.01),
      createCylinder("brass", [x, y, getZ(0.048)], [tipX, y, getZ(0.048)], 0.009),
    ];
  });
  return buildLoftMesh(parts.map((part) => ({ ...part, materialId: part.material })));
}

/** A plate on each face of the leaf, thin enough for the other leaf to pass. */
function buildPulls([x, y]: Point2, leaf: DoorLeaf): ElementMesh[] {
  const plate = createStrip(
    createCenteredInterval(PULL_WIDTH, x),
    createCenteredInterval(PULL_HEIGHT, y),
  );
  return extrudePolygons([plate], insetInterval(leaf.y, -PULL_THICKNESS), "brass");
}

/** Returns the x of the middle of both stiles at height `y`, where a round leaf is narrower. */
function getStileCenters(face: readonly Polygon[], { x }: DoorLeaf, y: number): Interval {
  const line: Segment = { start: [x[0], y], end: [x[1], y] };
  const crossings = face.flatMap(getPolygonSegments).map((edge) => intersectSegments(edge, line));
  const { minX, maxX } = getBounds(crossings.filter((point) => point !== null));
  return insetInterval([minX, maxX], STILE_WIDTH / 2);
}

/** Builds the part of `clearOpening` that `leaf` closes, with its panels and handles. */
export function buildDoorLeaf(
  leaf: DoorLeaf,
  clearOpening: readonly Polygon[],
  { doorStyle, materialId }: { doorStyle: DoorStyle; materialId: string },
): ElementMesh[] {
  if (clearOpening.length === 0) return [];
  const { minX, maxX, minY, maxY } = getBounds(clearOpening.flatMap(({ boundary }) => boundary));
  const beyondLeaf: Interval = leaf.jamb === "left" ? [leaf.x[1], maxX + 1] : [minX - 1, leaf.x[0]];
  const face =
    doorStyle === "single"
      ? clearOpening
      : subtractPolygons(clearOpening, [createStrip(beyondLeaf, [minY - 1, maxY + 1])]);
  const handleY = minY + Math.min(HANDLE_HEIGHT, (maxY - minY) / 2);
  const lockRail = createStrip([minX, maxX], createCenteredInterval(STILE_WIDTH, handleY));
  const panels = subtractPolygons(offsetPolygons(face, -STILE_WIDTH), [lockRail]);
  const meshes = [
    ...extrudePolygons(subtractPolygons(face, panels), leaf.y, materialId),
    ...extrudePolygons(panels, insetInterval(leaf.y, PANEL_RECESS), materialId),
  ];

  const stileCenters = getStileCenters(face, leaf, handleY);
  if (getIntervalLength(stileCenters) <= LEVER_LENGTH) return meshes;
  const jambIndex = leaf.jamb === "left" ? 0 : 1;
  return meshes.concat(
    doorStyle === "sliding"
      ? buildPulls([stileCenters[jambIndex], handleY], leaf)
      : buildLevers([stileCenters[1 - jambIndex], handleY], leaf),
  );
}
