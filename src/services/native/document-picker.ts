import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";

import type { DocumentPicker, PickedFile } from "../services";
import { fileSystem } from "./file-system";

let isPickerOpen = false;

/** The size that a provider reports can be missing, so the copy is measured. */
async function toPickedFile({ name, uri }: DocumentPickerAsset): Promise<PickedFile> {
  return { name, uri, size: (await fileSystem.getInfo(uri))?.size ?? 0 };
}

export const documentPicker: DocumentPicker = {
  async pickFiles({ multiple }) {
    // The library throws on a concurrent call, which a double tap would make.
    if (isPickerOpen) return [];
    isPickerOpen = true;
    try {
      // Filters are MIME types, and providers know none for .rjproject, .dxf or .obj.
      const result = await getDocumentAsync({ type: "*/*", multiple, copyToCacheDirectory: true });
      return result.canceled ? [] : await Promise.all(result.assets.map(toPickedFile));
    } finally {
      isPickerOpen = false;
    }
  },
};
