import type { Point3 } from "@/geometry/types";
import { getCrossProduct, getDirection } from "@/geometry/vector2";

import type { Element } from "./schemas/project";

/** Tells the outer face of a wall from its ends and reveals, which have the inner material. */
const MIN_OUTWARD_COSINE = 0.99;

/** One of the materials of an element that the user can choose. */
interface MaterialSlot {
  readonly materialId: string | null;
  /** Returns the element as it is with `materialId` in this slot. */
  readonly assignMaterial: (materialId: string) => Element;
  /** Present when the element still shows with the slot empty. */
  readonly removeMaterial?: () => Element;
}

function createSlot<Field extends string>(
  element: Element & Record<Field, string | null>,
  field: Field,
): MaterialSlot {
  return {
    materialId: element[field],
    assignMaterial: (materialId) => ({ ...element, [field]: materialId }),
  };
}

export function getMaterialSlots(element: Element): MaterialSlot[] {
  switch (element.elementType) {
    case "wall":
      return [createSlot(element, "innerMaterialId"), createSlot(element, "outerMaterialId")];
    case "room":
      return [createSlot(element, "floorMaterialId"), createSlot(element, "ceilingMaterialId")];
    case "fill":
    case "importedAsset":
      return [
        {
          ...createSlot(element, "materialId"),
          removeMaterial: () => ({ ...element, materialId: null }),
        },
      ];
    default:
      return "materialId" in element ? [createSlot(element, "materialId")] : [];
  }
}

/** Returns the index in `getMaterialSlots` for a face of `element`, or -1 when its material is fixed. */
export function findSlotIndex(element: Element, materialId: string | null, normal: Point3): number {
  switch (element.elementType) {
    case "wall": {
      const leftward = getCrossProduct(getDirection(element.start, element.end), [
        normal[0],
        normal[1],
      ]);
      const outward = element.innerSide === "left" ? -leftward : leftward;
      return outward > MIN_OUTWARD_COSINE ? 1 : 0;
    }
    case "room":
      return normal[2] < 0 ? 1 : 0;
    default:
      return getMaterialSlots(element).findIndex((slot) => slot.materialId === materialId);
  }
}
