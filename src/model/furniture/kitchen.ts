import {
  createCenteredInterval,
  divideInterval,
  getIntervalCenter,
  insetInterval,
  type Interval,
} from "@/geometry/interval";
import type { Polyline } from "@/geometry/types";

import {
  createCarcass,
  createDoors,
  createDrain,
  createDrawers,
  createJointBacking,
  createTap,
  HANDLE_DEPTH,
  PANEL_THICKNESS,
} from "./fittings";
import {
  type Box,
  createBowl,
  createBox,
  createCylinder,
  createMark,
  createPiercedBox,
  createPost,
  createSlab,
} from "./primitives";
import type { Extents, FurnitureDefinition, Part } from "./types";

const PLINTH_HEIGHT = 0.1;
const WORKTOP_THICKNESS = 0.03;
const DOOR_WIDTH = 0.5;

function createPlinth({ x, front, back }: Extents): Part {
  return createBox("paint-charcoal", [x, [front + 0.08, back], [0, PLINTH_HEIGHT]]);
}

function createDiagonalMarks({ left, right, front, back }: Extents): Polyline[] {
  const face = front + HANDLE_DEPTH + PANEL_THICKNESS;
  return [createMark([left, face], [right, back]), createMark([left, back], [right, face])];
}

export const BASE_CABINET: FurnitureDefinition = {
  defaultSize: { width: 0.6, depth: 0.6, height: 0.9 },
  minSize: { width: 0.15, depth: 0.25, height: 0.6 },
  defaultElevation: 0,
  defaultMaterialId: "paint-sage",
  isWallAligned: true,
  createParts: (extents) => {
    const { x, y, height } = extents;
    const top = height - WORKTOP_THICKNESS;
    return [
      createPlinth(extents),
      ...createCarcass([x, y, [PLINTH_HEIGHT, top]]),
      ...createDoors([x, y, [PLINTH_HEIGHT, top - 0.166]], DOOR_WIDTH, [top - 0.37, top - 0.21]),
      ...divideInterval(x, DOOR_WIDTH).flatMap((drawerX) =>
        createDrawers([drawerX, y, [top - 0.16, top]], 0.16),
      ),
      createBox("marble", [x, y, [top, height]]),
    ];
  },
};

export const SINK: FurnitureDefinition = {
  ...BASE_CABINET,
  defaultSize: { width: 0.8, depth: 0.6, height: 0.9 },
  minSize: { width: 0.4, depth: 0.45, height: 0.6 },
  createParts: (extents) => {
    const { x, y, width, left, right, front, back, height } = extents;
    const top = height - WORKTOP_THICKNESS;
    const floor = height - 0.19;
    const bowlX = createCenteredInterval(Math.min(0.56, width - 0.16));
    const bowlY: Interval = [front + 0.08, Math.min(front + 0.48, back - 0.13)];
    const bodyY: Interval = [front + HANDLE_DEPTH + PANEL_THICKNESS, back];
    const bodyZ: Interval = [PLINTH_HEIGHT, top];
    const innerX = insetInterval(x, PANEL_THICKNESS);
    const bowl: Box = [
      insetInterval(bowlX, -0.01),
      insetInterval(bowlY, -0.01),
      [floor - 0.01, top],
    ];
    const cavity: Box = [insetInterval(bowlX, 0.015), insetInterval(bowlY, 0.015), [floor, top]];
    return [
      createPlinth(extents),
      createBox("main", [[left, innerX[0]], bodyY, bodyZ]),
      createBox("main", [[innerX[1], right], bodyY, bodyZ]),
      createBox("main", [innerX, [back - PANEL_THICKNESS, back], bodyZ]),
      createJointBacking([x, y, bodyZ]),
      ...createDoors([x, y, bodyZ], DOOR_WIDTH, [top - 0.21, top - 0.05]),
      createBowl("ceramic", bowl, { cornerRadius: 0.01, cavity, cavityRadius: 0.06 }),
      createDrain([0, getIntervalCenter(bowlY) - 0.03, floor]),
      createPiercedBox("marble", [x, y, [top, height]], bowlX, bowlY),
      ...createTap([0, bowlY[1] + 0.06, height], 0.28, 0.2),
    ];
  },
};

function createOven(x: Interval, front: number, [bottom, top]: Interval): Part[] {
  const face = front + HANDLE_DEPTH;
  const y: Interval = [face, face + PANEL_THICKNESS];
  const knobs = divideInterval(insetInterval(x, 0.05), 0.12)
    .map(getIntervalCenter)
    .map((knobX) =>
      createCylinder("black-metal", [knobX, face, top - 0.05], [knobX, front, top - 0.05], 0.018),
    );
  return [
    createBox("steel", [x, y, [bottom, top]]),
    createBox("black-metal", [
      insetInterval(x, 0.02),
      [face - 0.003, face],
      [bottom + 0.02, top - 0.1],
    ]),
    createBox("steel", [insetInterval(x, 0.06), [front, face - 0.003], [top - 0.16, top - 0.14]]),
    ...knobs,
  ];
}

export const HOB: FurnitureDefinition = {
  ...BASE_CABINET,
  minSize: { width: 0.3, depth: 0.55, height: 0.6 },
  createParts: (extents) => {
    const { x, y, width, front, height } = extents;
    const top = height - WORKTOP_THICKNESS;
    const plateX = createCenteredInterval(Math.min(0.86, width - 0.06));
    const plateTop = height + 0.006;
    const rings = divideInterval(insetInterval(plateX, 0.02), 0.26).flatMap((column, columnIndex) =>
      [front + 0.17, front + 0.41].map((ringY, rowIndex) => {
        const radius = (columnIndex + rowIndex) % 2 === 0 ? 0.095 : 0.07;
        return createPost(
          "steel",
          [getIntervalCenter(column), ringY],
          [plateTop, plateTop + 0.003],
          radius,
        );
      }),
    );
    return [
      createPlinth(extents),
      ...createCarcass([x, y, [PLINTH_HEIGHT, top]]),
      ...createDrawers([x, y, [PLINTH_HEIGHT, 0.27]], 0.17),
      ...createOven(x, front, [0.276, top]),
      createBox("marble", [x, y, [top, height]]),
      createSlab("black-metal", [plateX, [front + 0.05, front + 0.53], [height, plateTop]], 0.015),
      ...rings,
    ];
  },
};

export const WALL_CABINET: FurnitureDefinition = {
  ...BASE_CABINET,
  defaultSize: { width: 0.8, depth: 0.35, height: 0.72 },
  minSize: { width: 0.15, depth: 0.12, height: 0.25 },
  defaultElevation: 1.45,
  createParts: ({ x, y, height }) => {
    const body: Box = [x, y, [0, height]];
    return [...createCarcass(body), ...createDoors(body, DOOR_WIDTH, [0.04, 0.2])];
  },
  createPlanMarks: (extents) => createDiagonalMarks(extents).slice(0, 1),
};

export const FRIDGE: FurnitureDefinition = {
  ...BASE_CABINET,
  defaultSize: { width: 0.6, depth: 0.65, height: 1.85 },
  minSize: { width: 0.4, depth: 0.4, height: 0.8 },
  defaultMaterialId: "steel",
  createParts: (extents) => {
    const { x, y, height } = extents;
    const joint = height * 0.4;
    const handleLength = height * 0.17;
    return [
      createPlinth(extents),
      ...createCarcass([x, y, [PLINTH_HEIGHT, height]]),
      ...createDoors([x, y, [PLINTH_HEIGHT, joint - 0.006]], 0.55, [
        joint - 0.05 - handleLength,
        joint - 0.05,
      ]),
      ...createDoors([x, y, [joint + 0.006, height]], 0.55, [
        joint + 0.05,
        joint + 0.05 + handleLength,
      ]),
    ];
  },
  createPlanMarks: createDiagonalMarks,
};
