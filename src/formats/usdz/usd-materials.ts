import { type Material, Matrix3, type MeshStandardMaterial, type Texture } from "three";

import type { ModelTexture } from "@/model/parsed-model";

import type { MaterialBinding } from "../mesh-parts";
import {
  DEFAULT_MODEL_MATERIAL,
  getBaseName,
  type ModelResources,
  toFraction,
  toHexColor,
} from "../model-resources";

/** The patched USDLoader leaves the bytes of a packaged image, or the path of a missing one. */
function readTexture(map: Texture, resources: ModelResources): ModelTexture | null {
  const { name, image } = map;
  if (image instanceof Uint8Array) return resources.readTexture(getBaseName(name), image);
  resources.missingFileNames.add(getBaseName(String(image)));
  return null;
}

/** UsdTransform2d scales, then rotates counter-clockwise, then translates. */
function getUvMatrix({ repeat, rotation, offset }: Texture): Matrix3 {
  return new Matrix3()
    .makeTranslation(offset)
    .multiply(new Matrix3().makeRotation(rotation))
    .multiply(new Matrix3().makeScale(repeat.x, repeat.y));
}

function isStandardMaterial(material: Material): material is MeshStandardMaterial {
  return "isMeshStandardMaterial" in material;
}

export function readUsdMaterial(source: Material, resources: ModelResources): MaterialBinding {
  if (!isStandardMaterial(source)) return { material: DEFAULT_MODEL_MATERIAL };
  const { map } = source;
  const { roughness, metalness } = DEFAULT_MODEL_MATERIAL;
  const material = resources.shareMaterial({
    name: source.name,
    baseColor: toHexColor(source.color),
    // USDLoader sets a factor to 1 where a map supplies the value, and only colour maps are kept.
    roughness: source.roughnessMap ? roughness : toFraction(source.roughness, roughness),
    metalness: source.metalnessMap ? metalness : toFraction(source.metalness, metalness),
    opacity: toFraction(source.opacity, 1),
    texture: map && readTexture(map, resources),
  });
  if (!map || !material.texture) return { material };
  return {
    material,
    uvMatrix: getUvMatrix(map),
    uvAttributeName: map.channel === 1 ? "uv1" : "uv",
  };
}
