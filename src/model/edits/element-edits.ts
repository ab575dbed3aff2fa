import { createTranslation } from "@/geometry/matrix4";
import type { Matrix4 } from "@/geometry/types";

import { includeUsedMaterials } from "../building/used-materials";
import { EditError } from "../edit-error";
import { transformGroup } from "../element-transform";
import { ELEMENT_TYPES, getCollection, getElementIds, setCollection } from "../elements";
import { areItemsIdentical } from "../identity-cache";
import { assertLayerEditable, getLayer } from "../layers";
import type { IdFactory } from "../project";
import type { ElementChange } from "./attached-dimensions";
import { updateDependents } from "./dependent-updates";
import { assertOpeningsFit, findHostedElements, includeHostedElements } from "./hosted-elements";
import { getStretchedElements, isWallChange, stretchJoinedWalls } from "./joined-walls";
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

/** Refuses an element whose layer is locked or hidden, or that leaves an opening no room. */
export function addElements(project: Project, elements: readonly Element[]): Project {
  for (const element of elements) assertLayerEditable(getLayer(project, element.layerId));
  const result = updateCollections(
    includeUsedMaterials(project, elements),
    elements,
    (collection, added) => collection.concat(parseElements(added[0].elementType, added)),
  );
  assertOpeningsFit(project, result);
  return result;
}

/** Replaces the elements that have the same ids. What depends on them follows. */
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
  return updateDependents(project, result, changes);
}

/** Also removes the openings and moldings that `elements` host. */
export function removeElements(project: Project, elements: readonly Element[]): Project {
  const removedElements = elements.concat(findHostedElements(project, elements));
  const removedIds = new Set(getElementIds(removedElements));
  return updateCollections(project, removedElements, (collection) =>
    collection.filter((element) => !removedIds.has(element.id)),
  );
}

/** A wall that moves across the plan stretches the walls that are joined to it. */
export function transformElements(
  project: Project,
  elements: readonly Element[],
  matrix: Matrix4,
): Project {
  const group = includeHostedElements(project, elements);
  const transformedGroup = transformGroup(group, matrix);
  const isPlanMove = areItemsIdentical(matrix, createTranslation([matrix[12], matrix[13], 0]));
  const changes = group.map((before, index) => ({ before, after: transformedGroup[index] }));
  const stretches = isPlanMove ? stretchJoinedWalls(project, changes.filter(isWallChange)) : [];
  return replaceElements(
    project,
    transformedGroup.concat(getStretchedElements(project, stretches)),
  );
}

/**
 * Returns transformed copies with new ids. A copied dimension follows the copies only, and a copied
 * opening or molding passes to the copy of its host if there is one.
 */
export function copyElements(
  elements: readonly Element[],
  matrix: Matrix4,
  createId: IdFactory,
): Element[] {
  const copies = transformGroup(elements, matrix).map((copy) => ({ ...copy, id: createId() }));
  const copyIds = new Map<string | null, string>(
    elements.map((element, index) => [element.id, copies[index].id]),
  );
  return copies.map((copy) => {
    if (copy.elementType === "dimension") {
      return {
        ...copy,
        startElementId: copyIds.get(copy.startElementId) ?? null,
        endElementId: copyIds.get(copy.endElementId) ?? null,
      };
    }
    const hostId = "hostId" in copy && copyIds.get(copy.hostId);
    return hostId ? { ...copy, hostId } : copy;
  });
}
