import { BufferAttribute, type Mesh, Scene, type Texture } from "three";
import { USDZExporter } from "three/examples/jsm/exporters/USDZExporter.js";
import {
  strFromU8,
  strToU8,
  unzipSync,
  type Zippable,
  zipSync,
} from "three/examples/jsm/libs/fflate.module.js";

import { SLICES_PER_PROGRESS_REPORT, type TaskOptions, yieldToEventLoop } from "../time-slices";

const GEOMETRY_DIRECTORY = "geometries/";
const TEXTURE_DIRECTORY = "textures/";

/** USDZ starts the data of every entry at a multiple of this many bytes. */
const DATA_ALIGNMENT = 64;
/** In bytes: a zip entry's local header, and the header of the extra field that pads it. */
const HEADER_LENGTH = 34;
const PADDING_FIELD_ID = 0x1986;

/** The names of `entries` are ASCII. */
function zipAlignedEntries(entries: ReadonlyMap<string, Uint8Array>): Uint8Array {
  const files: Zippable = {};
  let offset = 0;
  for (const [name, data] of entries) {
    const paddingOffset = offset + HEADER_LENGTH + name.length;
    const dataOffset = Math.ceil(paddingOffset / DATA_ALIGNMENT) * DATA_ALIGNMENT;
    files[name] = [
      data,
      { extra: { [PADDING_FIELD_ID]: new Uint8Array(dataOffset - paddingOffset) } },
    ];
    offset = dataOffset + data.length;
  }
  return zipSync(files, { level: 0 });
}

async function exportEntries(meshes: readonly Mesh[]): Promise<Map<string, Uint8Array>> {
  const scene = new Scene();
  for (const mesh of meshes) scene.add(mesh);
  return new Map(Object.entries(unzipSync(await new USDZExporter().parseAsync(scene))));
}

/** Resolves to the layer that holds the geometry of `mesh`, and empties that geometry. */
async function extractGeometryEntry(mesh: Mesh): Promise<[string, Uint8Array]> {
  const entries = await exportEntries([mesh]);
  const { geometry } = mesh;
  geometry.setIndex(null);
  for (const [name, { itemSize }] of Object.entries(geometry.attributes)) {
    geometry.setAttribute(name, new BufferAttribute(new Float32Array(), itemSize));
  }
  return Array.from(entries).filter(([name]) => name.startsWith(GEOMETRY_DIRECTORY))[0];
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

  const geometryEntries = new Map<string, Uint8Array>();
  const meshes: Mesh[] = [];
  for (const [index, createMesh] of meshFactories.entries()) {
    await yieldToEventLoop(signal);
    const mesh = createMesh();
    geometryEntries.set(...(await extractGeometryEntry(mesh)));
    meshes.push(mesh);
    if (index % SLICES_PER_PROGRESS_REPORT === 0)
      onProgress?.(meshes.length / meshFactories.length);
  }

  await yieldToEventLoop(signal);
  const entries = await exportEntries(meshes);
  for (const [name, data] of entries) {
    const isImage = name.startsWith(TEXTURE_DIRECTORY);
    entries.set(
      name,
      isImage ? images[Number(strFromU8(data))] : (geometryEntries.get(name) ?? data),
    );
  }
  return zipAlignedEntries(entries);
}
