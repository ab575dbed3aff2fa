import { Asset } from "expo-asset";

import { BUNDLED_ASSET_MODULES } from "../../../assets";
import type { BundledAssets } from "../services";
import { fileSystem } from "./file-system";

async function getFileUri(name: string): Promise<string> {
  if (!(name in BUNDLED_ASSET_MODULES)) throw new Error(`No bundled asset is named ${name}`);
  const { type, hash, uri } = Asset.fromModule(BUNDLED_ASSET_MODULES[name]);
  // In an Android release build, an image's own asset counts as downloaded, with a drawable name
  // for its localUri. A new asset has the resource copied to a file. No network is involved.
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (localUri === null) throw new Error(`The bundled asset ${name} has no local file`);
  return localUri;
}

export const bundledAssets: BundledAssets = {
  getFileUri,
  readBytes: async (name) => fileSystem.readBytes(await getFileUri(name)),
};
