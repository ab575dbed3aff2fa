import { BufferAttribute, type Mesh, Scene, type Texture } from "three";
import { USDZExporter } from "three/examples/jsm/exporters/USDZExporter.js";
import { strFromU8, strToU8 } from "three/examples/jsm/libs/fflate.module.js";

import {
  runInTimeSlices,
  SLICES_PER_PROGRESS_REPORT,
  type TaskOptions,
  yieldToEventLoop,
} from "../time-slices";
import { computeChecksum, readZipEntries, writeZipEntries, type ZipEntry } from "./zip-entries";

const GEOMETRY_DIRECTORY = "geometries/";
const TEXTURE_DIRECTORY = "textures/";

async function exportEntries(meshes: readonly Mesh[]): Promise<ZipEntry[]> {
  const scene = new Scene();
  for (const mesh of meshes) scene.add(mesh);
  return readZipEntries(await new USDZExporter().parseAsync(scene));
}

/** Resolves to the layer that holds the geometry of `mesh`, and empties that geometry. */
async function extractGeometryEntry(mesh: Mesh): Promise<ZipEntry> {
  const entries = await exportEntries([mesh]);
  const { geometry } = mesh;
  geometry.setIndex(null);
  for (const [name, { itemSize }] of Object.entries(geometry.attributes)) {
    geometry.setAttribute(name, new BufferAttribute(new Float32Array(), itemSize));
  }
  return entries.filter(({ name }) => name.startsWith(GEOMETRY_DIRECTORY))[0];
}

/**
 * USDZExporter cannot pause, but it gives each geometry a layer of its own. So it runs once per
 * mesh, and once for the whole scene without geometry or images, and the entries are combined.
 * `textures` are those of the meshes' materials. Their images are replaced.
 */
export async function writeUsdz(
  meshFactories: readonly (() => Mesh)[],
  textures: readonly Texture<Uint8Array>[],
  { onProgress, signal }: TaskOptions,
): Promise<Uint8Array> {
  const images = textures.map((texture) => texture.image);
  // The patched USDZExporter stores the bytes of an image as they are, here its index.
  textures.forEach((texture, index) => (texture.image = strToU8(String(index))));

  const geometryEntries = new Map<string, ZipEntry>();
  const meshes: Mesh[] = [];
  for (const [index, createMesh] of meshFactories.entries()) {
    await yieldToEventLoop(signal);
    const mesh = createMesh();
    const entry = await extractGeometryEntry(mesh);
    geometryEntries.set(entry.name, entry);
    meshes.push(mesh);
    if (index % SLICES_PER_PROGRESS_REPORT === 0)
      onProgress?.(meshes.length / meshFactories.length);
  }

  await yieldToEventLoop(signal);
  const entries = [];
  for (const entry of await exportEntries(meshes)) {
    if (entry.name.startsWith(TEXTURE_DIRECTORY)) {
      const data = images[Number(strFromU8(entry.data))];
      const checksum = await runInTimeSlices(computeChecksum(data), { signal });
      entries.push({ name: entry.name, data, checksum });
    } else {
      entries.push(geometryEntries.get(entry.name) ?? entry);
    }
  }
  return writeZipEntries(entries);
}
