import { divideInterval, insetInterval, type Interval } from "@/geometry/interval";

import {
  createBox,
  createLegs,
  createPost,
  createRoundedBox,
  createSlab,
  shearPart,
} from "./primitives";
import type { Extents, FurnitureDefinition, Part } from "./types";

const ARM_WIDTH = 0.14;
const BACK_THICKNESS = 0.13;
const LEG_HEIGHT = 0.13;
const BASE_TOP = 0.29;
const SEAT_HEIGHT = 0.44;
const CUSHION_WIDTH = 0.66;
const SOFA_DEPTH = 0.92;

/** The seat at the right reaches the front of `extents`, and the others end at `seatFront`. */
function createSofaParts(
  { x, left, right, front, back, height }: Extents,
  seatFront = front,
): Part[] {
  const innerX = insetInterval(x, ARM_WIDTH);
  const seatBack = back - BACK_THICKNESS;
  const armZ: Interval = [LEG_HEIGHT, Math.min(0.6, height - 0.1)];
  const createArm = (start: number) =>
    createRoundedBox(
      "main",
      [[start, start + ARM_WIDTH], [seatFront + 0.01, seatBack + 0.04], armZ],
      0.04,
    );
  const seats = divideInterval(innerX, CUSHION_WIDTH);
  const cushions = seats.flatMap((seatX, index) => {
    const seatY: Interval = [index === seats.length - 1 ? front : seatFront, seatBack];
    const backY: Interval = [seatBack - 0.21, seatBack - 0.05];
    return [
      createRoundedBox("main", [seatX, seatY, [BASE_TOP, SEAT_HEIGHT]], 0.045),
      shearPart(
        createRoundedBox("main", [seatX, backY, [SEAT_HEIGHT - 0.02, height]], 0.06),
        [0, 0.08],
      ),
    ];
  });
  const parts = [
    ...createLegs(
      "walnut",
      [insetInterval(x, 0.08), [seatFront + 0.09, back - 0.08], [0, LEG_HEIGHT]],
      0.026,
    ),
    createBox("main", [
      insetInterval(innerX, -0.02),
      [seatFront + 0.03, seatBack],
      [LEG_HEIGHT, BASE_TOP],
    ]),
    createRoundedBox("main", [x, [seatBack, back], [LEG_HEIGHT, height - 0.08]], 0.04),
    createArm(left),
    createArm(right - ARM_WIDTH),
    ...cushions,
  ];
  if (seatFront === front) return parts;

  const chaiseX = seats[seats.length - 1];
  return [
    ...parts,
    createBox("main", [
      insetInterval(chaiseX, 0.015),
      [front + 0.02, seatFront + 0.03],
      [LEG_HEIGHT, BASE_TOP],
    ]),
    ...insetInterval(chaiseX, 0.08).map((legX) =>
      createPost("walnut", [legX, front + 0.09], [0, LEG_HEIGHT], 0.016, 0.026),
    ),
  ];
}

export const SOFA: FurnitureDefinition = {
  defaultSize: { width: 2.2, depth: SOFA_DEPTH, height: 0.82 },
  minSize: { width: 1, depth: 0.65, height: 0.65 },
  defaultElevation: 0,
  defaultMaterialId: "fabric-green",
  isWallAligned: true,
  createParts: createSofaParts,
};

export const CHAISE_SOFA: FurnitureDefinition = {
  ...SOFA,
  defaultSize: { width: 2.5, depth: 1.6, height: 0.82 },
  minSize: { width: 1.5, depth: 1.1, height: 0.65 },
  defaultMaterialId: "fabric-linen",
  createParts: (extents) => createSofaParts(extents, extents.back - SOFA_DEPTH),
};

export const ARMCHAIR: FurnitureDefinition = {
  ...SOFA,
  defaultSize: { width: 0.85, depth: 0.85, height: 0.82 },
  minSize: { width: 0.6, depth: 0.6, height: 0.65 },
  defaultMaterialId: "fabric-rust",
  isWallAligned: false,
};

export const CHAIR: FurnitureDefinition = {
  defaultSize: { width: 0.46, depth: 0.52, height: 0.82 },
  minSize: { width: 0.3, depth: 0.32, height: 0.5 },
  defaultElevation: 0,
  defaultMaterialId: "oak",
  isWallAligned: false,
  createParts: ({ x, front, back, height }) => {
    const frameTop = Math.min(0.43, height * 0.55);
    const frameBottom = frameTop - 0.04;
    const seatY: Interval = [front, back - 0.05];
    const legX = insetInterval(x, 0.04);
    const legY = insetInterval(seatY, 0.035);
    return [
      ...createLegs("main", [legX, legY, [0, frameBottom]], 0.02),
      createSlab("main", [x, seatY, [frameBottom, frameTop]], 0.05),
      createRoundedBox(
        "fabric-linen",
        [
          insetInterval(x, 0.015),
          [front + 0.015, back - 0.11],
          [frameTop - 0.01, frameTop + 0.035],
        ],
        0.04,
      ),
      ...legX.map((postX) =>
        shearPart(
          createPost("main", [postX, legY[1]], [frameTop, height - 0.02], 0.018, 0.012),
          [0, 0.073],
        ),
      ),
      shearPart(
        createRoundedBox("main", [x, [back - 0.068, back - 0.044], [height - 0.15, height]], 0.011),
        [0, 0.03],
      ),
    ];
  },
};
