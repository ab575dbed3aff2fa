import type { Element } from "./schemas/project";

/** One of the materials of an element that the user can choose. */
export interface MaterialSlot {
  readonly materialId: string | null;
  /** Returns the element as it is with `materialId` in this slot. */
  readonly assignMaterial: (materialId: string) => Element;
  /** Present when the slot can be empty. */
  readonly removeMaterial?: () => Element;
}

export function getMaterialSlots(element: Element): MaterialSlot[] {
  if (!("materialId" in element)) return [];
  const slot: MaterialSlot = {
    materialId: element.materialId,
    assignMaterial: (materialId) => ({ ...element, materialId }),
  };
  if (element.elementType !== "fill") return [slot];
  return [{ ...slot, removeMaterial: () => ({ ...element, materialId: null }) }];
}
