import { LoadingManager, type Object3D } from "three";
import { Zip, type ZipInputFile } from "three/examples/jsm/libs/fflate.module.js";
import { USDLoader } from "three/examples/jsm/loaders/USDLoader.js";

import { concatBytes } from "../concat-bytes";
import type { LayerData } from "./usd-layers";

// USDLoader cannot pause. Its patched `flattenStage` option runs between parsing and composing, so
// one call can parse a single layer, and another can compose a small part of the stage.

const LAYER_NAME = "layer.usd";

/** The parsed layers and the encoded images of an archive, by entry name. */
type LoaderAssets = Record<string, LayerData | Uint8Array>;

/** USDLoader does not read the checksum, which `zipSync` would compute without a pause. */
function writeArchive(layerBytes: Uint8Array): ArrayBuffer {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const entry: ZipInputFile = {
    filename: LAYER_NAME,
    size: layerBytes.length,
    crc: 0,
    compression: 0,
  };
  archive.add(entry);
  entry.ondata?.(null, layerBytes as Uint8Array<ArrayBuffer>, true);
  archive.end();
  return concatBytes(chunks).buffer;
}

function createLoader(flattenStage: (assets: LoaderAssets) => LayerData): USDLoader {
  const manager = Object.assign(new LoadingManager(), { keepEncodedImages: true });
  return Object.assign(new USDLoader(manager), { flattenStage });
}

/** Parses a text or binary layer. */
export function parseLayer(bytes: Uint8Array): LayerData {
  let layer: LayerData = { specsByPath: {} };
  const loader = createLoader((assets) => {
    layer = assets[LAYER_NAME] as LayerData;
    return { specsByPath: {} };
  });
  loader.parse(writeArchive(bytes));
  return layer;
}

/** Builds the objects of `stage`, whose textures are among `images`. */
export function composeStage(stage: LayerData, images: Record<string, Uint8Array>): Object3D {
  const loader = createLoader((assets) => {
    Object.assign(assets, images);
    return stage;
  });
  return loader.parse(writeArchive(new Uint8Array()));
}
