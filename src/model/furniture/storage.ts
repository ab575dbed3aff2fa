import {
  divideInterval,
  getIntervalCenter,
  insetInterval,
  type Interval,
} from "@/geometry/interval";

import { createCarcass, createDoors, createDrawers, PANEL_THICKNESS } from "./fittings";
import { type Box, createBox, createLegs, createMark } from "./primitives";
import type { FurnitureDefinition, Part, PartMaterial } from "./types";

const PLINTH_HEIGHT = 0.07;
const LEG_HEIGHT = 0.15;
const BOOK_THICKNESS = 0.038;
const BOOK_MATERIALS: readonly PartMaterial[] = [
  "paint-navy",
  "paint-white",
  "paint-terracotta",
  "paint-sage",
];

export const WARDROBE: FurnitureDefinition = {
  defaultSize: { width: 1.8, depth: 0.6, height: 2.1 },
  minSize: { width: 0.35, depth: 0.3, height: 0.9 },
  defaultElevation: 0,
  defaultMaterialId: "oak",
  isWallAligned: true,
  createParts: ({ x, y, front, back, height }) => {
    const body: Box = [x, y, [PLINTH_HEIGHT, height - PANEL_THICKNESS]];
    const handleZ = Math.min(1.05, height / 2);
    return [
      createBox("main", [insetInterval(x, 0.02), [front + 0.07, back], [0, PLINTH_HEIGHT]]),
      ...createCarcass(body),
      ...createDoors(body, 0.48, [handleZ - 0.16, handleZ + 0.16]),
      createBox("main", [x, y, [height - PANEL_THICKNESS, height]]),
    ];
  },
  createPlanMarks: ({ x, left, right, depth }) => {
    const hangers = divideInterval(insetInterval(x, 0.08), 0.16)
      .map(getIntervalCenter)
      .map((center) => createMark([center - 0.03, -depth * 0.34], [center + 0.03, depth * 0.34]));
    return [createMark([left, 0], [right, 0]), ...hangers];
  },
};

export const CHEST_OF_DRAWERS: FurnitureDefinition = {
  defaultSize: { width: 1, depth: 0.48, height: 0.85 },
  minSize: { width: 0.25, depth: 0.25, height: 0.3 },
  defaultElevation: 0,
  defaultMaterialId: "walnut",
  isWallAligned: true,
  createParts: ({ x, y, height }) => {
    const z: Interval = [LEG_HEIGHT, height - PANEL_THICKNESS];
    return [
      ...createLegs(
        "main",
        [insetInterval(x, 0.05), insetInterval(y, 0.07), [0, LEG_HEIGHT]],
        0.022,
      ),
      ...createCarcass([x, y, z]),
      ...divideInterval(x, 0.8).flatMap((stackX) => createDrawers([stackX, y, z], 0.2)),
      createBox("main", [x, y, [z[1], height]]),
    ];
  },
  createPlanMarks: ({ left, right, front }) => [
    createMark([left, front + 0.04], [right, front + 0.04]),
  ],
};

export const BEDSIDE_TABLE: FurnitureDefinition = {
  ...CHEST_OF_DRAWERS,
  defaultSize: { width: 0.45, depth: 0.4, height: 0.52 },
};

/** Four books at one end of a compartment. `variant` alternates the end, colours and heights. */
function createBooks([x, y, z]: Box, variant: number): Part[] {
  const bookCount = BOOK_MATERIALS.length;
  const start = variant % 2 === 0 ? x[0] : x[1] - bookCount * BOOK_THICKNESS;
  const maxHeight = Math.min(0.26, (z[1] - z[0]) * 0.85);
  return BOOK_MATERIALS.map((material, index) => {
    const left = start + ((index + variant) % bookCount) * BOOK_THICKNESS;
    const top = z[0] + maxHeight * (1 - 0.1 * ((index * 2 + variant) % 3));
    return createBox(material, [
      [left, left + BOOK_THICKNESS],
      [y[0] + 0.03, Math.min(y[1], y[0] + 0.22)],
      [z[0], top],
    ]);
  });
}

export const SHELVES: FurnitureDefinition = {
  defaultSize: { width: 1.2, depth: 0.32, height: 1.9 },
  minSize: { width: 0.25, depth: 0.15, height: 0.3 },
  defaultElevation: 0,
  defaultMaterialId: "oak",
  isWallAligned: true,
  createParts: ({ x, y, left, front, back, height }) => {
    const bays = divideInterval(insetInterval(x, PANEL_THICKNESS), 0.65, PANEL_THICKNESS);
    const rows = divideInterval([PLINTH_HEIGHT, height - PANEL_THICKNESS], 0.36, PANEL_THICKNESS);
    const shelfY: Interval = [front, back - 0.01];
    const uprights = [left, ...bays.map((bay) => bay[1])].map((start) =>
      createBox("main", [[start, start + PANEL_THICKNESS], y, [0, height]]),
    );
    const createBay = (bay: Interval, bayIndex: number) => [
      createBox("main", [bay, [shelfY[1], back], [0, height]]),
      createBox("main", [bay, shelfY, [0, PLINTH_HEIGHT]]),
      ...rows.flatMap((row, rowIndex) => [
        createBox("main", [bay, shelfY, [row[1], row[1] + PANEL_THICKNESS]]),
        ...((rowIndex + bayIndex * 2) % 3 === 2
          ? []
          : createBooks([bay, shelfY, row], rowIndex + bayIndex)),
      ]),
    ];
    return [...uprights, ...bays.flatMap(createBay)];
  },
};
