import { COLLECTION_NAMES, type Element, type ElementType, type Project } from "./schemas/project";

export type ElementOfType<Type extends ElementType> = Extract<Element, { elementType: Type }>;

/** The fields that a tool gives to every element that it creates. */
export type ElementIdentity = Pick<Element, "id" | "layerId">;

export const ELEMENT_TYPES = Object.keys(COLLECTION_NAMES) as ElementType[];

export function getCollection(project: Project, elementType: ElementType): readonly Element[] {
  return project[COLLECTION_NAMES[elementType]];
}

/** Every item of `elements` must have the type `elementType`. */
export function setCollection(
  project: Project,
  elementType: ElementType,
  elements: readonly Element[],
): Project {
  return { ...project, [COLLECTION_NAMES[elementType]]: elements };
}

export function listElements(project: Project): Element[] {
  return ELEMENT_TYPES.flatMap((elementType) => getCollection(project, elementType));
}

export function filterElements(
  project: Project,
  isMatch: (element: Element) => boolean,
): Element[] {
  return ELEMENT_TYPES.flatMap((elementType) =>
    getCollection(project, elementType).filter(isMatch),
  );
}

export function getElementIds(elements: readonly { readonly id: string }[]): string[] {
  return elements.map((element) => element.id);
}

export function filterByType<Item extends Element, Type extends ElementType>(
  elements: readonly Item[],
  elementType: Type,
): Extract<Item, { elementType: Type }>[] {
  return elements.filter(
    (element): element is Extract<Item, { elementType: Type }> =>
      element.elementType === elementType,
  );
}
