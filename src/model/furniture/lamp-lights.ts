import { transformPoint3 } from "@/geometry/matrix4";

import { filterByType } from "../elements";
import { FURNITURE_CATALOG } from "./catalog";
import { getFurnitureMatrix } from "./placement";
import { memoizeByIdentity } from "../identity-cache";
import type { ResolvedElement } from "../resolved-elements";
import type { Light } from "../schemas/presentation";

const LAMP_LIGHT = {
  kind: "point",
  direction: [0, 0, -1],
  intensity: 0.6,
  color: "#FFE2BC",
} as const;

/** Returns a point light for each lamp among `elements`, with the id of that lamp. */
export const getLampLights = memoizeByIdentity((elements: readonly ResolvedElement[]): Light[] =>
  filterByType(elements, "furniture").flatMap((furniture) => {
    const { lightPosition } = FURNITURE_CATALOG[furniture.catalogId];
    if (!lightPosition) return [];
    const position = transformPoint3(getFurnitureMatrix(furniture), lightPosition);
    return { ...LAMP_LIGHT, id: furniture.id, position };
  }),
);
