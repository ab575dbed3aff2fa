import { Mesh } from "three";

import {
  createEmptyBounds3,
  extendBounds3,
  getBounds3Center,
  getPositionBounds,
} from "@/geometry/bounds3";
import type { Point3 } from "@/geometry/types";
import { addVectors3, readPoint3, subtractVectors3 } from "@/geometry/vector3";
import type { Finish, Surface } from "@/meshes/types";

import { ModelError } from "../model-error";
import {
  type PausableTask,
  runInTimeSlices,
  scaleProgress,
  scaleTaskOptions,
  type TaskOptions,
} from "../time-slices";
import { ExportMaterials, type MaterialSource } from "./export-materials";
import { mergeSurfaces, type OffsetSurface } from "./merge-surfaces";
import { buildRibbonSurface, type PlanarLines } from "./ribbon-surface";
import { writeUsdz } from "./write-usdz";

/** In metres. USD has no depth bias, so coplanar faces would flicker. */
const MIN_DECAL_OFFSET = 0.001;
const RIBBON_OFFSET = 0.002;

/** In metres. Up to this, the seven digits of a USD point resolve a tenth of a millimetre. */
const MAX_PRECISE_COORDINATE = 1000;

/** USDZExporter writes a mesh without a pause, so none has more than 2,000 triangles. */
const MAX_BATCH_INDEX_COUNT = 6000;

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
  indexCount: number;
}

function* offsetSurfaces({ surfaces, lines = [] }: UsdzContent): PausableTask<OffsetSurface[]> {
  const ribbons: OffsetSurface[] = [];
  for (const planarLines of lines) {
    ribbons.push({ surface: buildRibbonSurface(planarLines), normalOffset: RIBBON_OFFSET });
    yield ribbons.length / lines.length;
  }
  const decals = surfaces.filter((surface) => surface.isDecal);
  const decalSpacing = (RIBBON_OFFSET - MIN_DECAL_OFFSET) / decals.length;
  return [
    surfaces.filter((surface) => !surface.isDecal).map((surface) => ({ surface, normalOffset: 0 })),
    decals.map((surface, index) => ({
      surface,
      normalOffset: MIN_DECAL_OFFSET + index * decalSpacing,
    })),
    ribbons,
  ]
    .flat()
    .filter(({ surface }) => surface.indices.length > 0);
}

/** Returns the world origin, except on an axis where the model lies far from it. */
function* getModelOrigin(surfaces: readonly OffsetSurface[]): PausableTask<Point3> {
  const bounds = createEmptyBounds3();
  for (let index = 0; index < surfaces.length; index++) {
    extendBounds3(bounds, getPositionBounds(surfaces[index].surface.positions));
    yield index / surfaces.length;
  }
  const [centerX, centerY] = getBounds3Center(bounds);
  const [x, y, z] = [centerX, centerY, bounds.min[2]].map((coordinate) =>
    Math.abs(coordinate) > MAX_PRECISE_COORDINATE ? Math.floor(coordinate) : 0,
  );
  return [x, y, z];
}

/** Groups by material and by grid cell, so that the parts of a widespread model stay precise. */
function* groupBatches(
  surfaces: readonly OffsetSurface[],
  modelOrigin: Point3,
  materials: ExportMaterials,
): PausableTask<Batch[]> {
  const batches: Batch[] = [];
  const openBatches = new Map<string, Batch>();
  for (let index = 0; index < surfaces.length; index++) {
    const { surface, normalOffset } = surfaces[index];
    const { finish, positions } = surface;
    const [x, y, z] = subtractVectors3(readPoint3(positions, 0), modelOrigin).map(
      (coordinate) => Math.trunc(coordinate / MAX_PRECISE_COORDINATE) * MAX_PRECISE_COORDINATE,
    );
    const key = `${materials.getMaterial(finish).uuid} ${x} ${y} ${z}`;
    for (let start = 0; start < surface.indices.length; start += MAX_BATCH_INDEX_COUNT) {
      const indices = surface.indices.subarray(start, start + MAX_BATCH_INDEX_COUNT);
      let batch = openBatches.get(key);
      if (!batch || batch.indexCount + indices.length > MAX_BATCH_INDEX_COUNT) {
        batch = { finish, translation: [x, y, z], surfaces: [], indexCount: 0 };
        batches.push(batch);
        openBatches.set(key, batch);
      }
      batch.surfaces.push({ surface: { ...surface, indices }, normalOffset });
      batch.indexCount += indices.length;
    }
    yield index / surfaces.length;
  }
  return batches;
}

/** Returns one function per batch, which builds its mesh. */
function* planMeshes(
  content: UsdzContent,
  materials: ExportMaterials,
): PausableTask<(() => Mesh)[]> {
  const surfaces = yield* scaleProgress(offsetSurfaces(content), 0, 0.4);
  if (surfaces.length === 0) throw new ModelError("model-nothing-to-export");
  const modelOrigin = yield* scaleProgress(getModelOrigin(surfaces), 0.4, 0.6);
  const batches = yield* scaleProgress(groupBatches(surfaces, modelOrigin, materials), 0.6, 1);

  return batches.map((batch) => () => {
    const { finish, translation } = batch;
    const material = materials.getMaterial(finish);
    const uvScale = finish.kind === "material" ? content.getMaterial(finish.materialId).uvScale : 1;
    const origin = addVectors3(modelOrigin, translation);
    const geometry = mergeSurfaces(batch.surfaces, origin, material.map ? uvScale : null);
    const mesh = new Mesh(geometry, material);
    mesh.position.set(translation[0], translation[2], -translation[1]);
    mesh.updateMatrix();
    return mesh;
  });
}

/** Writes world-space surfaces at true size, Y up. Throws a `ModelError` if there are none. */
export async function exportUsdz(
  content: UsdzContent,
  options: TaskOptions = {},
): Promise<Uint8Array> {
  const materials = new ExportMaterials(content);
  const planTask = planMeshes(content, materials);
  const meshFactories = await runInTimeSlices(planTask, scaleTaskOptions(options, 0, 0.05));
  return writeUsdz(meshFactories, materials.getTextures(), scaleTaskOptions(options, 0.05, 1));
}
