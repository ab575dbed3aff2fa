import { createUniformScale, multiplyMatrices4 } from "@/geometry/matrix4";
import type { Matrix4 } from "@/geometry/types";
import { WORLD_ORIGIN } from "@/geometry/vector3";

import { resolveBuilding } from "./building/building-index";
import type { ResolvedMolding } from "./building/molding";
import type { ResolvedOpening, ResolvedSolid } from "./building/opening-fit";
import type { ResolvedRoom } from "./building/room";
import type { ResolvedWall } from "./building/wall-seams";
import { ELEMENT_TYPES, type ElementOfType } from "./elements";
import { diffByIdentity, memoizeByIdentity } from "./identity-cache";
import type { ParsedDrawing } from "./parsed-drawing";
import type { ParsedModel } from "./parsed-model";
import type { ImportedAsset } from "./schemas/elements";
import {
  COLLECTION_NAMES,
  type Element,
  type ElementType,
  type Layer,
  type Project,
} from "./schemas/project";

export type AssetContent =
  | { readonly kind: "drawing"; readonly drawing: ParsedDrawing }
  | { readonly kind: "model"; readonly model: ParsedModel }
  | { readonly kind: "loading" }
  | { readonly kind: "missing" };

/** The parsed form of each imported file, by its `storedPath`. */
export type AssetContents = ReadonlyMap<string, AssetContent>;

export type ResolvedAsset = ImportedAsset & { readonly content: AssetContent };

type DependentElement =
  ResolvedAsset | ResolvedSolid | ResolvedWall | ResolvedOpening | ResolvedRoom | ResolvedMolding;

/**
 * An element together with everything that its geometry depends on. Its identity changes exactly
 * when that geometry does, so builders cache their results on it.
 */
export type ResolvedElement =
  Exclude<Element, ElementOfType<DependentElement["elementType"]>> | DependentElement;

const LOADING_CONTENT: AssetContent = { kind: "loading" };

/** Returns the matrix from the coordinates of the imported file to the world. */
export function getAssetMatrix(asset: ImportedAsset): Matrix4 {
  return multiplyMatrices4(asset.transform, createUniformScale(WORLD_ORIGIN, asset.unitScale));
}

/** For each of the drawing's own layers, whether `asset` shows it. */
export function getLayerVisibility(asset: ImportedAsset, drawing: ParsedDrawing): boolean[] {
  const hiddenNames = new Set(asset.hiddenLayerNames);
  return drawing.layers.map((layer) => !hiddenNames.has(layer.name));
}

const resolveAsset = memoizeByIdentity(
  (asset: ImportedAsset, content: AssetContent): ResolvedAsset => ({ ...asset, content }),
);

const resolveAssets = memoizeByIdentity(
  (assets: readonly ImportedAsset[], contents: AssetContents) =>
    assets.map((asset) => resolveAsset(asset, contents.get(asset.storedPath) ?? LOADING_CONTENT)),
);

function resolveCollection(
  project: Project,
  elementType: ElementType,
  assetContents: AssetContents,
): readonly ResolvedElement[] {
  switch (elementType) {
    case "importedAsset":
      return resolveAssets(project.importedAssets, assetContents);
    case "solid":
    case "wall":
    case "opening":
    case "room":
    case "molding":
      return resolveBuilding(project)[COLLECTION_NAMES[elementType]];
    default:
      return project[COLLECTION_NAMES[elementType]];
  }
}

const removeHiddenElements = memoizeByIdentity(
  (elements: readonly ResolvedElement[], layers: readonly Layer[]) => {
    const hiddenIds = new Set(layers.filter((layer) => !layer.visible).map((layer) => layer.id));
    return hiddenIds.size === 0
      ? elements
      : elements.filter((element) => !hiddenIds.has(element.layerId));
  },
);

/** One list per element type. An edit replaces only a few, and the others keep their identity. */
export type ElementCollections = readonly (readonly ResolvedElement[])[];

/** Returns the elements of the visible layers: the input of every canvas and exporter. */
export const resolveVisibleCollections = memoizeByIdentity(
  (project: Project, assetContents: AssetContents): ElementCollections =>
    ELEMENT_TYPES.map((elementType) =>
      removeHiddenElements(resolveCollection(project, elementType, assetContents), project.layers),
    ),
);

/** Returns the result of `resolveVisibleCollections` as one list. */
export const resolveVisibleElements = memoizeByIdentity(
  (project: Project, assetContents: AssetContents): readonly ResolvedElement[] => {
    const [first, ...others] = resolveVisibleCollections(project, assetContents);
    return first.concat(...others);
  },
);

/**
 * Releases the resolved assets that only `previous` has, and with them their meshes. The undo
 * history keeps `previous` alive, and one such mesh can take tens of megabytes.
 */
export function releaseReplacedAssets(previous: Project, next: Project): void {
  if (previous === next) return;
  resolveVisibleElements.evictKey(previous);
  resolveVisibleCollections.evictKey(previous);
  if (previous.importedAssets === next.importedAssets) return;
  resolveAssets.evictKey(previous.importedAssets);
  for (const asset of diffByIdentity(previous.importedAssets, next.importedAssets).removed) {
    resolveAsset.evictKey(asset);
  }
}

const getIndicesById = memoizeByIdentity((elements: readonly ResolvedElement[]) => {
  const indicesById = new Map<string, number>();
  for (let index = 0; index < elements.length; index++) indicesById.set(elements[index].id, index);
  return indicesById;
});

/** Returns the elements that have one of `ids`, in the order of `collections`. */
export function findElementsByIds(
  collections: ElementCollections,
  ids: ReadonlySet<string>,
): ResolvedElement[] {
  if (ids.size === 0) return [];
  return collections.flatMap((elements) => {
    const indicesById = getIndicesById(elements);
    const indices: number[] = [];
    for (const id of ids) {
      const index = indicesById.get(id);
      if (index !== undefined) indices.push(index);
    }
    return indices.sort((a, b) => a - b).map((index) => elements[index]);
  });
}
