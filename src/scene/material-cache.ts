import {
  DoubleSide,
  type MeshStandardMaterial,
  type Plane,
  type Texture,
  type Material as ThreeMaterial,
} from "three";

import type { ModelMaterial } from "@/model/parsed-model";
import type { Material } from "@/model/schemas/presentation";
import type { TextureSource } from "@/services/services";

import { applyAppearance, createSurfaceMaterial, type SurfaceVariant } from "./surface-material";

export interface MaterialCacheOptions {
  /** Resolves to null when there is no file at `texturePath`. */
  readonly readTextureBytes: (texturePath: string) => Promise<Uint8Array | null>;
  readonly textureSource: TextureSource;
  /** Called when a texture has been added to materials that were returned without it. */
  readonly onTextureLoad: () => void;
}

/** The texture path of a project material, or the encoded image of an imported one. */
type ImageKey = string | Uint8Array;
type MaterialKey = string | ModelMaterial;

interface MaterialEntry {
  readonly material: MeshStandardMaterial;
  imageKey: ImageKey | null;
  uvScale: number;
}

interface ImageEntry {
  /** Null while the image loads, and when it is missing or unreadable. */
  texture: Texture | null;
}

/** Owns the three.js materials and textures of one project's scene. */
export class MaterialCache {
  private readonly materials = new Map<MaterialKey, MaterialEntry>();
  private readonly images = new Map<ImageKey, ImageEntry>();
  private readonly pendingLoads = new Set<Promise<void>>();
  private clippingPlanes: Plane[] = [];

  constructor(private readonly options: MaterialCacheOptions) {}

  /** Returns one instance per `material.id` and `variant`, updated in place to match `material`. */
  getProjectMaterial(material: Material, variant: SurfaceVariant): MeshStandardMaterial {
    const entry = this.getEntry(`project/${variant}/${material.id}`, variant);
    applyAppearance(entry.material, material);
    this.setImage(entry, material.texturePath, material.uvScale);
    return entry.material;
  }

  /** The result is two-sided, because the winding of imported triangles is unreliable. */
  getImportedMaterial(material: ModelMaterial): MeshStandardMaterial {
    const entry = this.getEntry(material, "solid");
    entry.material.side = DoubleSide;
    applyAppearance(entry.material, material);
    this.setImage(entry, material.texture?.bytes ?? null, 1);
    return entry.material;
  }

  /** Returns a matt material that takes its colour from the geometry's `color` attribute. */
  getColorMaterial(variant: SurfaceVariant): MeshStandardMaterial {
    const { material } = this.getEntry(`color/${variant}`, variant);
    material.vertexColors = true;
    return material;
  }

  /** Cuts every surface and its shadow. The renderer needs `localClippingEnabled`. */
  setClippingPlanes(planes: Plane[]): void {
    this.clippingPlanes = planes;
    for (const { material } of this.materials.values()) material.clippingPlanes = planes;
  }

  /** Resolves when every requested texture has loaded or failed. */
  async waitForTextures(): Promise<void> {
    while (this.pendingLoads.size > 0) await Promise.all(this.pendingLoads);
  }

  /** Frees the materials outside `usedMaterials`, and the textures that only they use. */
  disposeUnused(usedMaterials: ReadonlySet<ThreeMaterial>): void {
    const usedImageKeys = new Set<ImageKey | null>();
    for (const [key, { material, imageKey }] of this.materials) {
      if (usedMaterials.has(material)) {
        usedImageKeys.add(imageKey);
      } else {
        material.map?.dispose();
        material.dispose();
        this.materials.delete(key);
      }
    }
    for (const [imageKey, { texture }] of this.images) {
      if (usedImageKeys.has(imageKey)) continue;
      texture?.dispose();
      this.images.delete(imageKey);
    }
  }

  dispose(): void {
    this.disposeUnused(new Set());
  }

  private getEntry(key: MaterialKey, variant: SurfaceVariant): MaterialEntry {
    let entry = this.materials.get(key);
    if (!entry) {
      entry = { material: createSurfaceMaterial(variant), imageKey: null, uvScale: 1 };
      entry.material.clippingPlanes = this.clippingPlanes;
      this.materials.set(key, entry);
    }
    return entry;
  }

  private setImage(entry: MaterialEntry, imageKey: ImageKey | null, uvScale: number): void {
    entry.imageKey = imageKey;
    entry.uvScale = uvScale;
    if (imageKey !== null && !this.images.has(imageKey)) {
      const load = this.loadImage(imageKey).finally(() => this.pendingLoads.delete(load));
      this.pendingLoads.add(load);
    }
    this.updateMap(entry);
  }

  /** Each material has a clone of the texture for its own `repeat`. Clones share GPU memory. */
  private updateMap({ material, imageKey, uvScale }: MaterialEntry): void {
    const texture = imageKey === null ? null : this.images.get(imageKey)?.texture;
    if (material.map?.source !== texture?.source) {
      material.map?.dispose();
      material.map = texture?.clone() ?? null;
      material.needsUpdate = true;
    }
    material.map?.repeat.setScalar(uvScale);
  }

  private async loadImage(imageKey: ImageKey): Promise<void> {
    const image: ImageEntry = { texture: null };
    this.images.set(imageKey, image);

    // An unreadable image is treated like a missing one: its materials keep their base colour.
    const texture = await this.readTexture(imageKey).catch(() => null);
    if (!texture) return;
    const wasDisposed = this.images.get(imageKey) !== image;
    if (wasDisposed) {
      texture.dispose();
      return;
    }

    image.texture = texture;
    for (const entry of this.materials.values()) this.updateMap(entry);
    this.options.onTextureLoad();
  }

  private async readTexture(imageKey: ImageKey): Promise<Texture | null> {
    const { readTextureBytes, textureSource } = this.options;
    const bytes = typeof imageKey === "string" ? await readTextureBytes(imageKey) : imageKey;
    return bytes && textureSource.createTexture(bytes);
  }
}
