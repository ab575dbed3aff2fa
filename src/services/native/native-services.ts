import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

import type { Services } from "../services";
import { archiver } from "./archiver";
import { bundledAssets } from "./bundled-assets";
import { documentPicker } from "./document-picker";
import { fileSystem } from "./file-system";
import { haptics } from "./haptics";
import { imageResizer } from "./image-resizer";
import { createKeyValueStore } from "./key-value-store";
import { photoLibrary } from "./photo-library";
import { shareSheet } from "./share-sheet";
import { createTextureSource } from "./texture-source";
import { createViewCapture } from "./view-capture";

/** Call once per launch. */
export function createNativeServices(): Services {
  const fileServices = { fileSystem, imageResizer, createId: randomUUID };
  return {
    ...fileServices,
    archiver,
    keyValueStore: createKeyValueStore(),
    documentPicker,
    shareSheet,
    photoLibrary,
    viewCapture: createViewCapture(fileServices),
    textureSource: createTextureSource(fileServices),
    bundledAssets,
    haptics,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  };
}
