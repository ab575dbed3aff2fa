import { Asset } from "expo-asset";

import type { BundledAssets, Haptics, KeyValueStore, Services } from "@/services/services";

import { BUNDLED_ASSET_MODULES } from "../../../assets";
import { createFflateArchiver } from "../fflate-archiver";
import { createDocumentPicker, createPhotoLibrary, createShareSheet } from "./file-exchange";
import { createImageResizer, createViewCapture, textureSource } from "./images";
import { createIndexedDbFileSystem } from "./indexed-db-file-system";

const VIBRATION_DURATIONS_MS = { selection: 5, warning: 40 };

const keyValueStore: KeyValueStore = {
  getString: (key) => localStorage.getItem(key),
  setString: (key, value) => localStorage.setItem(key, value),
  deleteKey: (key) => localStorage.removeItem(key),
};

const bundledAssets: BundledAssets = {
  async getFileUri(name) {
    if (!(name in BUNDLED_ASSET_MODULES)) throw new Error(`No bundled asset is named ${name}`);
    return Asset.fromModule(BUNDLED_ASSET_MODULES[name]).uri;
  },

  async readBytes(name) {
    const response = await fetch(await bundledAssets.getFileUri(name));
    if (!response.ok) throw new Error(`Fetching ${name} returned status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};

const haptics: Haptics = {
  playFeedback(kind) {
    // Chromium logs an error for a vibration before the first tap, and Safari has none.
    if (navigator.userActivation.hasBeenActive) navigator.vibrate?.(VIBRATION_DURATIONS_MS[kind]);
  },
};

export async function createBrowserServices(): Promise<Services> {
  const fileSystem = await createIndexedDbFileSystem();
  return {
    fileSystem,
    archiver: createFflateArchiver(fileSystem),
    keyValueStore,
    documentPicker: createDocumentPicker(fileSystem),
    shareSheet: createShareSheet(fileSystem),
    photoLibrary: createPhotoLibrary(fileSystem),
    viewCapture: createViewCapture(fileSystem),
    textureSource,
    imageResizer: createImageResizer(fileSystem),
    bundledAssets,
    haptics,
    createId: () => crypto.randomUUID(),
    getLanguageTags: () => navigator.languages,
  };
}
