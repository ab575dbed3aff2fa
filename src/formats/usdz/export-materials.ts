import {
  ClampToEdgeWrapping,
  MeshStandardMaterial,
  RepeatWrapping,
  SRGBColorSpace,
  Texture,
  type Wrapping,
} from "three";

import type { Finish } from "@/meshes/types";
import type { ModelMaterial } from "@/model/parsed-model";
import type { Material } from "@/model/schemas/presentation";

import { readImageInfo } from "../image-info";
import { createGradientImage } from "./gradient-image";

export interface MaterialSource {
  readonly getMaterial: (materialId: string) => Material;
  /** PNG or JPEG files by `texturePath`. A material whose file is absent keeps its colour. */
  readonly textures: ReadonlyMap<string, Uint8Array>;
}

function getFinishKey(finish: Finish): string | ModelMaterial {
  switch (finish.kind) {
    case "material":
      return `material ${finish.materialId}`;
    case "imported":
      return finish.material;
    case "color":
      return `color ${finish.color} ${finish.endColor}`;
  }
}

/** Creates one three material per finish and one texture per image, so each is written once. */
export class ExportMaterials {
  private readonly materials = new Map<string | ModelMaterial, MeshStandardMaterial>();
  private readonly textures = new Map<Uint8Array, Texture<Uint8Array>>();

  constructor(private readonly source: MaterialSource) {}

  getMaterial(finish: Finish): MeshStandardMaterial {
    const key = getFinishKey(finish);
    const material = this.materials.get(key) ?? this.createMaterial(finish);
    this.materials.set(key, material);
    return material;
  }

  /** Of the materials created so far. Each holds its encoded image. */
  getTextures(): Texture<Uint8Array>[] {
    return Array.from(this.textures.values());
  }

  private createMaterial(finish: Finish): MeshStandardMaterial {
    switch (finish.kind) {
      case "material": {
        const material = this.source.getMaterial(finish.materialId);
        return this.convertMaterial(material, this.source.textures.get(material.texturePath ?? ""));
      }
      case "imported":
        return this.convertMaterial(finish.material, finish.material.texture?.bytes);
      case "color": {
        if (!finish.endColor) return new MeshStandardMaterial({ color: finish.color });
        const imageBytes = createGradientImage(finish.color, finish.endColor);
        return new MeshStandardMaterial({ map: this.getTexture(imageBytes, ClampToEdgeWrapping) });
      }
    }
  }

  private convertMaterial(
    { baseColor, roughness, metalness, opacity }: Material | ModelMaterial,
    imageBytes: Uint8Array | undefined,
  ): MeshStandardMaterial {
    const map = imageBytes ? this.getTexture(imageBytes, RepeatWrapping) : null;
    // USDZExporter always writes `opacity`. `transparent` would also connect it to the image.
    return new MeshStandardMaterial({ color: baseColor, roughness, metalness, opacity, map });
  }

  private getTexture(imageBytes: Uint8Array, wrapping: Wrapping): Texture {
    const cachedTexture = this.textures.get(imageBytes);
    if (cachedTexture) return cachedTexture;
    const texture = new Texture(imageBytes);
    texture.wrapS = wrapping;
    texture.wrapT = wrapping;
    texture.colorSpace = SRGBColorSpace;
    texture.userData.mimeType = readImageInfo(imageBytes).mimeType;
    this.textures.set(imageBytes, texture);
    return texture;
  }
}
