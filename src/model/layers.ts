import { EditError } from "./edit-error";
import { memoizeByIdentity } from "./identity-cache";
import type { Layer, Project } from "./schemas/project";

export const getLayersById = memoizeByIdentity(
  (layers: readonly Layer[]): ReadonlyMap<string, Layer> =>
    new Map(layers.map((layer) => [layer.id, layer])),
);

export function getLayer({ layers }: Pick<Project, "layers">, layerId: string): Layer {
  const layer = getLayersById(layers).get(layerId);
  if (!layer) throw new Error(`No layer has layerId ${layerId}`);
  return layer;
}

/** The layer that is drawn on top comes first. */
export const sortLayers = memoizeByIdentity((layers: readonly Layer[]): readonly Layer[] =>
  layers.slice().sort((a, b) => b.order - a.order),
);

export function isLayerEditable(layer: Layer): boolean {
  return layer.visible && !layer.locked;
}

export function assertLayerEditable(layer: Layer): void {
  const parameters = { name: layer.name, layerId: layer.id };
  if (layer.locked) throw new EditError("layer-locked", parameters);
  if (!layer.visible) throw new EditError("layer-hidden", parameters);
}
