import { createGroundPlane } from "@/geometry/plane";
import type { Polygon } from "@/geometry/types";

import { createFill, DEFAULT_FILL_STYLE } from "../fill";
import { LIBRARY_TEXTURE_DIRECTORY } from "../material-library";
import type { ResolvedRoom } from "./room";
import type { PatternId } from "../patterns/patterns";
import type { Fill } from "../schemas/elements";

/** The hatch that stands for a texture in plan. */
const PATTERNS_BY_TEXTURE_PATH = new Map<string | null, PatternId>([
  [`${LIBRARY_TEXTURE_DIRECTORY}planks.jpg`, "plank"],
  [`${LIBRARY_TEXTURE_DIRECTORY}herringbone.jpg`, "herringbone"],
  [`${LIBRARY_TEXTURE_DIRECTORY}tile.jpg`, "square-tile"],
  [`${LIBRARY_TEXTURE_DIRECTORY}brick.jpg`, "brick"],
  [`${LIBRARY_TEXTURE_DIRECTORY}terrazzo.jpg`, "concrete"],
]);

/** Returns the room's floor, then its thresholds, as fills that share one pattern origin. */
export function getFloorFills(room: ResolvedRoom): Fill[] {
  const { id, layerId, region, floorMaterial } = room;
  if (!region || !floorMaterial) return [];
  const patternId = PATTERNS_BY_TEXTURE_PATH.get(floorMaterial.texturePath);
  const floor = createFill({ id, layerId }, createGroundPlane(room.level), region, {
    ...DEFAULT_FILL_STYLE,
    ...(patternId ? { patternId } : { mode: "solid" }),
    colorA: floorMaterial.baseColor,
    rotation: room.floorRotation,
  });
  const thresholds = room.thresholds.map((boundary): Polygon => ({ boundary, holes: [] }));
  return [region, ...thresholds].map((polygon) => ({
    ...floor,
    ...polygon,
    materialId: floorMaterial.id,
  }));
}
