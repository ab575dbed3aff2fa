import { getDistance3, readPoint3 } from "@/geometry/vector3";
import { getElementMesh } from "@/meshes/element-mesh";
import type { ElementMesh, Surface } from "@/meshes/types";
import { getLayer } from "@/model/layers";
import { getMaterial } from "@/model/materials";
import type { Layer, Project } from "@/model/schemas/project";

import type { ExportSource } from "../export-source";
import {
  type PausableTask,
  runInTimeSlices,
  scaleTaskOptions,
  type TaskOptions,
} from "../time-slices";
import { exportUsdz, type UsdzContent } from "./export-usdz";
import type { PlanarLines } from "./ribbon-surface";

type SceneSource = Pick<ExportSource, "project" | "elements">;
type TextureReader = (texturePath: string) => Promise<Uint8Array | null>;

interface LayerMesh {
  readonly layer: Layer;
  readonly mesh: ElementMesh;
  /** The diagonal of the mesh's bounds. */
  readonly size: number;
}

/** A hatch is the line work of a mesh that has a decal. Other lines are drafting, not model. */
function getHatches({ layer, mesh }: LayerMesh): PlanarLines[] {
  const decal = mesh.surfaces.find((surface) => surface.isDecal);
  if (!decal) return [];
  return mesh.lines.map(({ segments, color }) => ({
    segments,
    color: color === "layer" ? layer.color : color,
    normal: readPoint3(decal.normals, 0),
  }));
}

async function readTextures(
  { materials }: Project,
  surfaces: readonly Surface[],
  readTexture: TextureReader,
): Promise<Map<string, Uint8Array>> {
  const materialIds = new Set(
    surfaces.flatMap(({ finish }) => (finish.kind === "material" ? finish.materialId : [])),
  );
  const textures = new Map<string, Uint8Array>();
  for (const materialId of materialIds) {
    const { texturePath } = getMaterial(materials, materialId);
    if (texturePath === null || textures.has(texturePath)) continue;
    const bytes = await readTexture(texturePath);
    if (bytes) textures.set(texturePath, bytes);
  }
  return textures;
}

/** As on the canvas, a fill comes after those of lower layers, and after larger ones of its own. */
function* collectMeshes({ project, elements }: SceneSource): PausableTask<LayerMesh[]> {
  const meshes: LayerMesh[] = [];
  for (const element of elements) {
    const mesh = getElementMesh(element);
    if (mesh.surfaces.length === 0) continue;
    const size = getDistance3(mesh.bounds.min, mesh.bounds.max);
    meshes.push({ layer: getLayer(project, element.layerId), mesh, size });
    yield meshes.length / elements.length;
  }
  return meshes.sort((a, b) => a.layer.order - b.layer.order || b.size - a.size);
}

/** Writes every surface of the source with its material. Throws a `ModelError` if there is none. */
export async function exportProjectUsdz(
  source: SceneSource,
  readTexture: TextureReader,
  options: TaskOptions = {},
): Promise<Uint8Array> {
  const { project } = source;
  const meshes = await runInTimeSlices(collectMeshes(source), scaleTaskOptions(options, 0, 0.15));
  const surfaces = meshes.flatMap(({ mesh }) => mesh.surfaces);
  const content: UsdzContent = {
    surfaces,
    lines: meshes.flatMap(getHatches),
    getMaterial: (materialId) => getMaterial(project.materials, materialId),
    textures: await readTextures(project, surfaces, readTexture),
  };
  return exportUsdz(content, scaleTaskOptions(options, 0.15, 1));
}
