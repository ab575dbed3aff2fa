import { WORLD_ORIGIN } from "@/geometry/vector3";
import { getEdgeSource, getPositionSource } from "@/meshes/mesh-translation";
import type { ElementMesh, LineSet, Surface, TranslatedPositions, Underlay } from "@/meshes/types";
import { memoizeByIdentity } from "@/model/identity-cache";

import { LineBatch } from "./batches/line-batch";
import { TriangleBatch } from "./batches/triangle-batch";
import { getDecalDepthOffset } from "./depth-offsets";
import type { SurfaceVariant } from "./surface-material";

/** An `edge` outlines a body, a `hatch` lies on a fill, and `drawing` is all other line work. */
export type LineRole = "edge" | "hatch" | "drawing";

export interface LinePart extends TranslatedPositions, Omit<LineSet, "segments"> {
  readonly role: LineRole;
  readonly layerId: string;
}

const EDGE_COLOR = "#55555B";
const EDGE_WIDTH = 0.6;

/** Parts further apart than this many metres are not merged, so 32-bit positions stay exact. */
const CELL_SIZE = 2000;

function getCellKey({ positions, translation }: TranslatedPositions): string {
  const column = Math.round((positions[0] + translation[0]) / CELL_SIZE);
  const row = Math.round((positions[1] + translation[1]) / CELL_SIZE);
  return `${column} ${row}`;
}

let identityCount = 0;
const getIdentityKey = memoizeByIdentity((_object: object) => identityCount++);

export function getSurfaceVariant(surface: Surface): SurfaceVariant {
  if (surface.isOneSided) return "one-sided";
  return surface.isDecal ? "decal" : "solid";
}

export function getSurfaceKey(surface: Surface): string {
  const { finish } = surface;
  const materialId = finish.kind === "material" ? finish.materialId : "";
  const importedKey = finish.kind === "imported" ? getIdentityKey(finish.material) : "";
  const cellKey = getCellKey(getPositionSource(surface));
  return `${getSurfaceVariant(surface)},${cellKey},${importedKey},${materialId}`;
}

/** Equal for surfaces that differ only in their translation. */
export function getInstanceKey(surface: Surface): string {
  const source = getPositionSource(surface);
  return `${getIdentityKey(source.positions)},${getCellKey(source)}`;
}

export function getLineKey(part: LinePart): string {
  const { role, color, layerId, width } = part;
  return `${role},${color === "layer" ? layerId : color},${width},${getCellKey(part)}`;
}

export function getUnderlayKey({ storedPath, opacity }: Underlay): string {
  return `${storedPath} ${opacity}`;
}

export function getLineParts(mesh: ElementMesh, layerId: string): LinePart[] {
  const role = mesh.surfaces.length > 0 ? "hatch" : "drawing";
  const parts = mesh.lines.map(({ segments, color, width }): LinePart => ({
    positions: segments,
    translation: WORLD_ORIGIN,
    color,
    width,
    role,
    layerId,
  }));
  const { positions, translation } = getEdgeSource(mesh);
  parts.push({
    positions,
    translation,
    color: EDGE_COLOR,
    width: EDGE_WIDTH,
    role: "edge",
    layerId,
  });
  return parts;
}

export function createSurfaceBatch(surface: Surface, decalLevel: number): TriangleBatch {
  const batch = new TriangleBatch();
  const { object } = batch;
  if (surface.isDecal) {
    // Decals of all levels share their materials, so each draw call sets its own offset.
    const depthOffset = getDecalDepthOffset(decalLevel);
    object.onBeforeRender = () => Object.assign(object.material, depthOffset);
    object.renderOrder = decalLevel;
  }
  return batch;
}

/** A hatch is drawn after its own fill and writes no depth, so a fill of a higher level covers it. */
export function createLineBatch(part: LinePart, decalLevel: number): LineBatch {
  const batch = new LineBatch();
  if (part.role === "hatch") batch.object.renderOrder = decalLevel + 0.5;
  return batch;
}
