import { Asset, requestPermissionsAsync } from "expo-media-library";

import type { PhotoLibrary } from "../services";

export const photoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (!granted) return "denied";
    await Asset.create(uri);
    return "saved";
  },
};
