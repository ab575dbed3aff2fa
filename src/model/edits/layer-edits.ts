import { EditError } from "../edit-error";
import { filterElements } from "../elements";
import { getLayer, sortLayers } from "../layers";
import type { Layer, Project } from "../schemas/project";
import { parseName } from "../validation";
import { removeElements, replaceElements } from "./element-edits";

/** The colours that new layers take in turn. Each is legible on both backgrounds. */
const NEW_LAYER_COLORS = ["#B76B48", "#5F8375", "#3F7FC1", "#B08A2E", "#8A6BB0", "#6C6C70"];

export type LayerChanges = Partial<Pick<Layer, "name" | "visible" | "locked" | "color">>;

/** Adds a layer on top of the others. */
export function addLayer(project: Project, { id, name }: Pick<Layer, "id" | "name">): Project {
  const layer: Layer = {
    id,
    projectId: project.id,
    name: parseName(name),
    order: sortLayers(project.layers)[0].order + 1,
    visible: true,
    locked: false,
    color: NEW_LAYER_COLORS[(project.layers.length - 1) % NEW_LAYER_COLORS.length],
  };
  return { ...project, layers: [...project.layers, layer] };
}

export function updateLayer(project: Project, layerId: string, changes: LayerChanges): Project {
  const layers = project.layers.map((layer) => {
    if (layer.id !== layerId) return layer;
    const name = changes.name === undefined ? layer.name : parseName(changes.name);
    return { ...layer, ...changes, name };
  });
  return { ...project, layers };
}

/** `targetIndex` counts from the top layer. */
export function moveLayer(project: Project, layerId: string, targetIndex: number): Project {
  const sortedLayers = sortLayers(project.layers).filter((layer) => layer.id !== layerId);
  sortedLayers.splice(targetIndex, 0, getLayer(project, layerId));
  const layers = project.layers.map((layer) => ({
    ...layer,
    order: sortedLayers.length - 1 - sortedLayers.indexOf(layer),
  }));
  return { ...project, layers };
}

/** Moves the layer's content to `targetLayerId`, or deletes the content when that is null. */
export function deleteLayer(
  project: Project,
  layerId: string,
  targetLayerId: string | null,
): Project {
  if (project.layers.length === 1) throw new EditError("last-layer");
  const content = filterElements(project, (element) => element.layerId === layerId);
  const result =
    targetLayerId === null
      ? removeElements(project, content)
      : replaceElements(
          project,
          content.map((element) => ({ ...element, layerId: targetLayerId })),
        );
  return { ...result, layers: project.layers.filter((layer) => layer.id !== layerId) };
}
