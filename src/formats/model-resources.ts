import type { Color } from "three";

import { clampNumber } from "@/geometry/scalar";
import type { ModelMaterial, ModelTexture } from "@/model/parsed-model";

import { assertImageSize, ImageError, readImageInfo } from "./image-info";

/** For faces whose file gives them no material. */
export const DEFAULT_MODEL_MATERIAL: ModelMaterial = {
  name: "",
  baseColor: "#CCCCCC",
  roughness: 0.8,
  metalness: 0,
  opacity: 1,
  texture: null,
};

/** Clamps `value` to the range from 0 to 1. Returns `fallback` if it is not finite. */
export function toFraction(value: number, fallback: number): number {
  return Number.isFinite(value) ? clampNumber(value, 0, 1) : fallback;
}

export function toHexColor(color: Color): string {
  return `#${color.getHexString().toUpperCase()}`;
}

/** Returns the last component of a POSIX path, a Windows path or a URL. */
export function getBaseName(path: string): string {
  return path.slice(Math.max(path.lastIndexOf("/"), path.lastIndexOf("\\")) + 1);
}

/** Collects the materials and textures of one model, and the files that it cannot use. */
export class ModelResources {
  readonly missingFileNames = new Set<string>();
  readonly textureErrors = new Map<string, ImageError>();
  private readonly textures = new Map<Uint8Array, ModelTexture>();
  private readonly materials = new Map<string, ModelMaterial>();

  /** Returns one object for equal materials, so that the scene draws their meshes in one batch. */
  shareMaterial(material: ModelMaterial): ModelMaterial {
    const textureIndex = [...this.textures.values()].findIndex(
      (texture) => texture === material.texture,
    );
    const key = JSON.stringify({ ...material, texture: textureIndex });
    const sharedMaterial = this.materials.get(key) ?? material;
    this.materials.set(key, sharedMaterial);
    return sharedMaterial;
  }

  /** Returns one texture per image, so that materials share it, or null for a refused image. */
  readTexture(fileName: string, bytes: Uint8Array): ModelTexture | null {
    const cachedTexture = this.textures.get(bytes);
    if (cachedTexture) return cachedTexture;
    try {
      const imageInfo = readImageInfo(bytes);
      assertImageSize(imageInfo);
      const texture = { bytes, mimeType: imageInfo.mimeType };
      this.textures.set(bytes, texture);
      return texture;
    } catch (error) {
      if (!(error instanceof ImageError)) throw error;
      this.missingFileNames.add(fileName);
      this.textureErrors.set(fileName, error);
      return null;
    }
  }
}
