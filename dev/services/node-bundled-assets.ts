import { readFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import type { BundledAssets } from "@/services/services";

export function getAssetPath(name: string): string {
  if (name.startsWith("fonts/"))
    return require.resolve(name.replace("fonts", "@expo-google-fonts"));
  return path.join(__dirname, "../../assets", name);
}

export const nodeBundledAssets: BundledAssets = {
  // Synchronous, so that it also resolves under Jest's fake timers.
  readBytes: async (name) => new Uint8Array(readFileSync(getAssetPath(name))),
  getFileUri: async (name) => pathToFileURL(getAssetPath(name)).href,
};
