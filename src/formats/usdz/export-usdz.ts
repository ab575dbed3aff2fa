import { Mesh, Scene } from "three";
import { USDZExporter } from "three/examples/jsm/exporters/USDZExporter.js";

import { getBounds3Center, getPositionBounds, mergeBounds3 } from "@/geometry/bounds3";
import type { Point3 } from "@/geometry/types";
import { addVectors3, readPoint3, subtractVectors3 } from "@/geometry/vector3";
import type { Finish, Surface } from "@/meshes/types";

import { ModelError } from "../model-error";
import { ExportMaterials, type MaterialSource } from "./export-materials";
import { mergeSurfaces, type OffsetSurface } from "./merge-surfaces";
import { buildRibbonSurface, type PlanarLines } from "./ribbon-surface";

/** In metres. USD has no depth bias, so coplanar faces would flicker. */
const MIN_DECAL_OFFSET = 0.001;
const RIBBON_OFFSET = 0.002;

/** In metres. Up to this, the seven digits of a USD point resolve a tenth of a millimetre. */
const MAX_PRECISE_COORDINATE = 1000;

export interface UsdzContent extends MaterialSource {
  /** Of two overlapping decals, the later one is in front. */
  readonly surfaces: readonly Surface[];
  readonly lines?: readonly PlanarLines[];
}

/** Surfaces that are written as one mesh. */
interface Batch {
  readonly finish: Finish;
  /** From the origin of the model to the origin of the mesh. */
  readonly translation: Point3;
  readonly surfaces: OffsetSurface[];
}

function offsetSurfaces({ surfaces, lines = [] }: UsdzContent): OffsetSurface[] {
  const decals = surfaces.filter((surface) => surface.isDecal);
  const decalSpacing = (RIBBON_OFFSET - MIN_DECAL_OFFSET) / decals.length;
  return [
    surfaces.filter((surface) => !surface.isDecal).map((surface) => ({ surface, normalOffset: 0 })),
    decals.map((surface, index) => ({
      surface,
      normalOffset: MIN_DECAL_OFFSET + index * decalSpacing,
    })),
    lines.map(buildRibbonSurface).map((surface) => ({ surface, normalOffset: RIBBON_OFFSET })),
  ]
    .flat()
    .filter(({ surface }) => surface.indices.length > 0);
}

/** Returns the world origin, except on an axis where the model lies far from it. */
function getModelOrigin(surfaces: readonly OffsetSurface[]): Point3 {
  const bounds = surfaces
    .map(({ surface }) => getPositionBounds(surface.positions))
    .reduce(mergeBounds3);
  const [centerX, centerY] = getBounds3Center(bounds);
  const [x, y, z] = [centerX, centerY, bounds.min[2]].map((coordinate) =>
    Math.abs(coordinate) > MAX_PRECISE_COORDINATE ? Math.floor(coordinate) : 0,
  );
  return [x, y, z];
}

/** Groups by material and by grid cell, so that the parts of a widespread model stay precise. */
function groupBatches(
  surfaces: readonly OffsetSurface[],
  modelOrigin: Point3,
  materials: ExportMaterials,
): Batch[] {
  const batches = new Map<string, Batch>();
  for (const offsetSurface of surfaces) {
    const { finish, positions } = offsetSurface.surface;
    const [x, y, z] = subtractVectors3(readPoint3(positions, 0), modelOrigin).map(
      (coordinate) => Math.trunc(coordinate / MAX_PRECISE_COORDINATE) * MAX_PRECISE_COORDINATE,
    );
    const key = `${materials.getMaterial(finish).uuid} ${x} ${y} ${z}`;
    const batch = batches.get(key) ?? { finish, translation: [x, y, z], surfaces: [] };
    batch.surfaces.push(offsetSurface);
    batches.set(key, batch);
  }
  return [...batches.values()];
}

/** Writes world-space surfaces at true size, Y up. Throws a `ModelError` if there are none. */
export async function exportUsdz(content: UsdzContent): Promise<Uint8Array> {
  const surfaces = offsetSurfaces(content);
  if (surfaces.length === 0) throw new ModelError("model-nothing-to-export");

  const modelOrigin = getModelOrigin(surfaces);
  const materials = new ExportMaterials(content);
  const scene = new Scene();
  for (const batch of groupBatches(surfaces, modelOrigin, materials)) {
    const { finish, translation } = batch;
    const material = materials.getMaterial(finish);
    const uvScale = finish.kind === "material" ? content.getMaterial(finish.materialId).uvScale : 1;
    const origin = addVectors3(modelOrigin, translation);
    const geometry = mergeSurfaces(batch.surfaces, origin, material.map ? uvScale : null);
    const mesh = new Mesh(geometry, material);
    mesh.position.set(translation[0], translation[2], -translation[1]);
    mesh.updateMatrix();
    scene.add(mesh);
  }
  return new USDZExporter().parseAsync(scene);
}
