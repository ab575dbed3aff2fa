import { LoadingManager, type Object3D } from "three";
import { zipSync } from "three/examples/jsm/libs/fflate.module.js";
import { USDLoader } from "three/examples/jsm/loaders/USDLoader.js";

import type { LayerData } from "./usd-layers";

// USDLoader cannot pause. Its patched `flattenStage` option runs between parsing and composing, so
// one call can parse a single layer, and another can compose a small part of the stage.

const LAYER_NAME = "layer.usd";

/** The parsed layers and the encoded images of an archive, by entry name. */
type LoaderAssets = Record<string, LayerData | Uint8Array>;

function writeArchive(layerBytes: Uint8Array): ArrayBuffer {
  return zipSync({ [LAYER_NAME]: layerBytes }, { level: 0 }).buffer;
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
