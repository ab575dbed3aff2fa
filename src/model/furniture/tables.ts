import { insetInterval } from "@/geometry/interval";

import { createCarcass, createDrawers } from "./fittings";
import { type Box, createBox, createLegs, createPost, createSlab } from "./primitives";
import type { FurnitureDefinition } from "./types";

const TOP_THICKNESS = 0.03;

export const DINING_TABLE: FurnitureDefinition = {
  defaultSize: { width: 1.6, depth: 0.9, height: 0.75 },
  minSize: { width: 0.4, depth: 0.4, height: 0.3 },
  defaultElevation: 0,
  defaultMaterialId: "oak",
  isWallAligned: false,
  createParts: ({ x, y, height }) => {
    const underside = height - TOP_THICKNESS;
    return [
      ...createLegs(
        "main",
        [insetInterval(x, 0.09), insetInterval(y, 0.09), [0, underside]],
        0.034,
      ),
      createBox("main", [
        insetInterval(x, 0.08),
        insetInterval(y, 0.08),
        [underside - 0.07, underside],
      ]),
      createSlab("main", [x, y, [underside, height]], 0.05),
    ];
  },
};

export const ROUND_TABLE: FurnitureDefinition = {
  ...DINING_TABLE,
  defaultSize: { width: 1.1, depth: 1.1, height: 0.75 },
  defaultMaterialId: "marble",
  createParts: ({ x, y, width, depth, height }) => {
    const underside = height - TOP_THICKNESS;
    const radius = Math.min(width, depth) / 2;
    return [
      createPost("walnut", [0, 0], [0, underside], radius * 0.45, radius * 0.16),
      createSlab("main", [x, y, [underside, height]], radius),
    ];
  },
};

export const COFFEE_TABLE: FurnitureDefinition = {
  ...DINING_TABLE,
  defaultSize: { width: 1.1, depth: 0.6, height: 0.4 },
  minSize: { width: 0.35, depth: 0.35, height: 0.2 },
  defaultMaterialId: "walnut",
  createParts: ({ x, y, height }) => [
    ...createLegs(
      "main",
      [insetInterval(x, 0.1), insetInterval(y, 0.1), [0, height - TOP_THICKNESS]],
      0.024,
    ),
    createBox("main", [
      insetInterval(x, 0.1),
      insetInterval(y, 0.1),
      [height * 0.35, height * 0.35 + 0.018],
    ]),
    createSlab("main", [x, y, [height - TOP_THICKNESS, height]], 0.14),
  ],
};

export const DESK: FurnitureDefinition = {
  defaultSize: { width: 1.4, depth: 0.65, height: 0.74 },
  minSize: { width: 0.7, depth: 0.35, height: 0.5 },
  defaultElevation: 0,
  defaultMaterialId: "oak",
  isWallAligned: true,
  createParts: ({ x, y, right, height }) => {
    const underside = height - TOP_THICKNESS;
    const pedestal: Box = [
      [right - 0.47, right - 0.07],
      insetInterval(y, 0.015),
      [underside - 0.28, underside],
    ];
    return [
      ...createLegs(
        "black-metal",
        [insetInterval(x, 0.05), insetInterval(y, 0.06), [0, underside]],
        0.02,
      ),
      ...createCarcass(pedestal),
      ...createDrawers(pedestal, 0.14),
      createSlab("main", [x, y, [underside, height]], 0.02),
    ];
  },
};
