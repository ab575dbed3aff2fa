import { divideInterval, insetInterval } from "@/geometry/interval";

import { createLegs, createMark, createRoundedBox, createSlab } from "./primitives";
import type { Extents, FurnitureDefinition, Part, PartMaterial } from "./types";

const HEADBOARD_THICKNESS = 0.07;
const LEG_HEIGHT = 0.12;
/** Distances from the back of the headboard to the two edges of the folded sheet. */
const FOLD_START = 0.58;
const FOLD_END = 0.82;

function createBedParts({ x, front, back, height }: Extents, cover: PartMaterial): Part[] {
  const head = back - HEADBOARD_THICKNESS;
  const top = Math.min(0.52, height - 0.2);
  const base = top - 0.2;
  const pillows = divideInterval(insetInterval(x, 0.12), 0.73, 0.06).map((pillowX) =>
    createRoundedBox(
      "paint-white",
      [pillowX, [head - 0.45, head - 0.04], [top - 0.01, top + 0.13]],
      0.09,
    ),
  );
  return [
    ...createLegs(
      "main",
      [insetInterval(x, 0.08), [front + 0.08, back - 0.04], [0, LEG_HEIGHT]],
      0.03,
    ),
    createSlab("main", [x, [front, head], [LEG_HEIGHT, base]], 0.02),
    createRoundedBox("main", [x, [head, back], [LEG_HEIGHT, height]], 0.02),
    createRoundedBox(
      "fabric-linen",
      [insetInterval(x, 0.04), [back - FOLD_END, head], [base - 0.03, top]],
      0.05,
    ),
    createRoundedBox(
      cover,
      [insetInterval(x, 0.005), [front + 0.005, back - FOLD_END + 0.08], [base - 0.02, top + 0.03]],
      0.06,
    ),
    createRoundedBox(
      "fabric-linen",
      [x, [back - FOLD_END, back - FOLD_START], [base, top + 0.055]],
      0.045,
    ),
    ...pillows,
  ];
}

function defineBed(width: number, cover: PartMaterial): FurnitureDefinition {
  return {
    defaultSize: { width, depth: 2.1, height: 1 },
    minSize: { width: 0.6, depth: 1.3, height: 0.6 },
    defaultElevation: 0,
    defaultMaterialId: "oak",
    isWallAligned: true,
    createParts: (extents) => createBedParts(extents, cover),
    createPlanMarks: ({ right, back }) => {
      const [side, fold] = [right - 0.005, back - FOLD_END];
      const corner = createMark(
        [side - 0.35, fold],
        [side - 0.35, fold - 0.35],
        [side, fold - 0.35],
      );
      return [{ ...corner, closed: true }];
    },
  };
}

export const DOUBLE_BED = defineBed(1.6, "fabric-rust");
export const SINGLE_BED = defineBed(1, "fabric-green");
