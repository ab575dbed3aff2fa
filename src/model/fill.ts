import { getBounds } from "@/geometry/bounds";
import type { Plane, Polygon } from "@/geometry/types";

import type { ElementIdentity } from "./elements";
import type { Fill } from "./schemas/elements";

/** What the brush applies to a region. */
export type FillStyle = Pick<
  Fill,
  | "mode"
  | "patternId"
  | "patternScale"
  | "rotation"
  | "colorA"
  | "colorB"
  | "gradientAngle"
  | "moduleSize"
>;

export const DEFAULT_FILL_STYLE: FillStyle = {
  mode: "pattern",
  patternId: "square-tile",
  patternScale: 1,
  rotation: 0,
  colorA: "#5F8375",
  colorB: null,
  gradientAngle: 0,
  moduleSize: null,
};

/** The pattern is set out from the lower left corner of the region's bounds. */
export function createFill(
  identity: ElementIdentity,
  plane: Plane,
  { boundary, holes }: Polygon,
  style: FillStyle,
): Fill {
  const { minX, minY } = getBounds(boundary);
  return {
    ...style,
    ...identity,
    elementType: "fill",
    plane,
    boundary,
    holes,
    patternOrigin: [minX, minY],
    materialId: null,
  };
}
