import type { Matrix4 } from "@/geometry/types";

import { EditError } from "../edit-error";
import { transformElement } from "../element-transform";
import { ELEMENT_TYPES, getCollection, getElementIds, setCollection } from "../elements";
import { assertLayerEditable, getLayer } from "../layers";
import type { IdFactory } from "../project";
import { type ElementChange, updateAttachedEnds } from "./attached-dimensions";
import {
  COLLECTION_NAMES,
  type Element,
  type ElementType,
  type Project,
  projectFileSchema,
} from "../schemas/project";

/**
 * Passes elements through the schema that loading applies, so that no edit can store what would
 * not open again. It also removes the derived fields of a resolved element.
 */
function parseElements(elementType: ElementType, elements: readonly Element[]): readonly Element[] {
  const result = projectFileSchema.shape[COLLECTION_NAMES[elementType]].safeParse(elements);
  if (!result.success) throw new EditError("value-out-of-range");
  return result.data;
}

/** Calls `update` for each collection that `elements` belong to. */
function updateCollections(
  project: Project,
  elements: readonly Element[],
  update: (collection: readonly Element[], elements: Element[]) => readonly Element[],
): Project {
  return ELEMENT_TYPES.reduce((result, elementType) => {
    const elementsOfType = elements.filter((element) => element.elementType === elementType);
    if (elementsOfType.length === 0) return result;
    const collection = update(getCollection(result, elementType), elementsOfType);
    return setCollection(result, elementType, collection);
  }, project);
}

/** Refuses an element whose layer is locked or hidden. */
export function addElements(project: Project, elements: readonly Element[]): Project {
  for (const element of elements) assertLayerEditable(getLayer(project, element.layerId));
  return updateCollections(project, elements, (collection, added) =>
    collection.concat(parseElements(added[0].elementType, added)),
  );
}

/** Replaces the elements that have the same ids. Attached dimensions follow their vertices. */
export function replaceElements(project: Project, elements: readonly Element[]): Project {
  const changes = new Map<string, ElementChange>();
  const result = updateCollections(project, elements, (collection, replacements) => {
    const parsedElements = parseElements(replacements[0].elementType, replacements);
    const replacementsById = new Map(parsedElements.map((element) => [element.id, element]));
    return collection.map((before) => {
      const after = replacementsById.get(before.id);
      if (after) changes.set(after.id, { before, after });
      return after ?? before;
    });
  });
  const dimensions = result.dimensions.map((dimension) => updateAttachedEnds(dimension, changes));
  return { ...result, dimensions };
}

export function removeElements(project: Project, elements: readonly Element[]): Project {
  const removedIds = new Set(getElementIds(elements));
  return updateCollections(project, elements, (collection) =>
    collection.filter((element) => !removedIds.has(element.id)),
  );
}

export function transformElements(
  project: Project,
  elements: readonly Element[],
  matrix: Matrix4,
): Project {
  return replaceElements(
    project,
    elements.map((element) => transformElement(element, matrix)),
  );
}

/** Returns transformed copies with new ids. A copied dimension follows the copies only. */
export function copyElements(
  elements: readonly Element[],
  matrix: Matrix4,
  createId: IdFactory,
): Element[] {
  const copies = elements.map((element) => ({
    ...transformElement(element, matrix),
    id: createId(),
  }));
  const copyIds = new Map<string | null, string>(
    elements.map((element, index) => [element.id, copies[index].id]),
  );
  return copies.map((copy) =>
    copy.elementType === "dimension"
      ? {
          ...copy,
          startElementId: copyIds.get(copy.startElementId) ?? null,
          endElementId: copyIds.get(copy.endElementId) ?? null,
        }
      : copy,
  );
}
