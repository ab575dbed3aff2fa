import { sampleArc } from "@/geometry/arc-sampling";
import {
  createCenteredInterval,
  divideInterval,
  getIntervalCenter,
  getIntervalLength,
  insetInterval,
  type Interval,
} from "@/geometry/interval";
import { createRectangle } from "@/geometry/shapes";
import type { Point2 } from "@/geometry/types";
import { normalizeVector, scaleVector } from "@/geometry/vector2";

import { createCarcass, createDrain, createDrawers, createTap } from "./fittings";
import {
  type Box,
  createBowl,
  createBox,
  createCylinder,
  createMark,
  createPost,
  createSlab,
} from "./primitives";
import type { FurnitureDefinition } from "./types";

const CERAMIC_FIXTURE = {
  defaultElevation: 0,
  defaultMaterialId: "ceramic",
  isWallAligned: true,
} as const;

const CISTERN_DEPTH = 0.18;

export const WC: FurnitureDefinition = {
  ...CERAMIC_FIXTURE,
  defaultSize: { width: 0.4, depth: 0.68, height: 0.8 },
  minSize: { width: 0.3, depth: 0.48, height: 0.55 },
  createParts: ({ x, front, back, height }) => {
    const rim = 0.39;
    const cisternY: Interval = [back - CISTERN_DEPTH, back];
    return [
      createSlab("main", [insetInterval(x, 0.02), [front + 0.01, back], [0, rim]], 0.17, 0.06),
      createSlab(
        "main",
        [insetInterval(x, 0.01), [front, cisternY[0]], [rim, rim + 0.035]],
        0.18,
        0.008,
      ),
      createSlab(
        "main",
        [insetInterval(x, 0.008), [cisternY[0] + 0.008, back], [rim, height - 0.035]],
        0.03,
      ),
      createSlab("main", [x, cisternY, [height - 0.035, height - 0.005]], 0.03),
      createPost("brass", [0, back - 0.09], [height - 0.005, height], 0.025),
    ];
  },
  createPlanMarks: ({ width, depth }) => {
    const radii: Point2 = [width / 2 - 0.07, (depth - CISTERN_DEPTH) / 2 - 0.065];
    return [createMark(...sampleArc([0, -CISTERN_DEPTH / 2], radii, [0, 360], 32))];
  },
};

export const BASIN: FurnitureDefinition = {
  defaultSize: { width: 0.7, depth: 0.48, height: 0.55 },
  minSize: { width: 0.35, depth: 0.28, height: 0.25 },
  defaultElevation: 0.3,
  defaultMaterialId: "oak",
  isWallAligned: true,
  createParts: ({ x, y, front, back, height }) => {
    const underside = height - 0.12;
    const floor = height - 0.1;
    const bowlY: Interval = [front + 0.04, back - 0.11];
    return divideInterval(x, 0.75).flatMap((unitX) => {
      const center = getIntervalCenter(unitX);
      const bowlX = createCenteredInterval(Math.min(0.52, getIntervalLength(unitX) - 0.1), center);
      const vanity: Box = [insetInterval(unitX, 0.005), y, [0, underside]];
      const cavity: Box = [bowlX, bowlY, [floor, height]];
      return [
        ...createCarcass(vanity),
        ...createDrawers(vanity, 0.22),
        createBowl("ceramic", [unitX, y, [underside, height]], {
          cornerRadius: 0.005,
          cavity,
          cavityRadius: 0.15,
        }),
        createDrain([center, getIntervalCenter(bowlY), floor]),
        ...createTap([center, back - 0.055, height], 0.15, 0.13),
      ];
    });
  },
};

export const BATH: FurnitureDefinition = {
  ...CERAMIC_FIXTURE,
  defaultSize: { width: 1.7, depth: 0.75, height: 0.56 },
  minSize: { width: 0.9, depth: 0.55, height: 0.35 },
  createParts: ({ x, y, front, back, height }) => {
    const floor = 0.14;
    const cavity: Box = [insetInterval(x, 0.07), [front + 0.06, back - 0.1], [floor, height]];
    return [
      createBox("main", [insetInterval(x, 0.03), insetInterval(y, 0.03), [0, 0.06]]),
      createBowl("main", [x, y, [0.06, height]], {
        cornerRadius: 0.025,
        cavity,
        cavityRadius: 0.26,
      }),
      createDrain([0, -0.02, floor]),
      ...createTap([0, back - 0.05, height], 0.14, 0.17),
    ];
  },
};

const TRAY_HEIGHT = 0.06;
const TRAY_RIM_WIDTH = 0.05;

export const SHOWER: FurnitureDefinition = {
  ...CERAMIC_FIXTURE,
  defaultSize: { width: 0.9, depth: 0.9, height: 2.05 },
  minSize: { width: 0.6, depth: 0.6, height: 1.5 },
  createParts: ({ x, y, left, right, front, back, height }) => {
    const cavity: Box = [
      insetInterval(x, TRAY_RIM_WIDTH),
      insetInterval(y, TRAY_RIM_WIDTH),
      [0.03, TRAY_HEIGHT],
    ];
    const screenZ: Interval = [TRAY_HEIGHT, height - 0.02];
    const railZ: Interval = [screenZ[1], height];
    const frontY: Interval = [front, front + 0.02];
    const sideY: Interval = [frontY[1], back];
    const createSideScreen = (sideX: Interval) => [
      createBox("glass", [insetInterval(sideX, 0.006), sideY, screenZ]),
      createBox("black-metal", [sideX, frontY, screenZ]),
      createBox("black-metal", [sideX, sideY, railZ]),
    ];
    const [riserY, headY, armZ] = [back - 0.03, back - 0.24, height - 0.05];
    return [
      createBowl("main", [x, y, [0, TRAY_HEIGHT]], {
        cornerRadius: 0.005,
        cavity,
        cavityRadius: 0.04,
      }),
      createDrain([0, 0, 0.03]),
      ...createSideScreen([left, left + 0.02]),
      ...createSideScreen([right - 0.02, right]),
      createBox("glass", [insetInterval(x, 0.02), insetInterval(frontY, 0.006), screenZ]),
      createBox("black-metal", [x, frontY, railZ]),
      createBox("black-metal", [[left + 0.09, left + 0.105], frontY, [0.9, 1.2]]),
      createCylinder("brass", [-0.13, riserY, 1.05], [0.13, riserY, 1.05], 0.022),
      createPost("brass", [0, riserY], [1.05, armZ], 0.011),
      createCylinder("brass", [0, back, armZ], [0, headY, armZ], 0.011),
      createPost("brass", [0, headY], [armZ - 0.04, armZ], 0.1, 0.02),
    ];
  },
  createPlanMarks: ({ right, back }) => {
    const [cornerX, cornerY] = [right - TRAY_RIM_WIDTH - 0.012, back - TRAY_RIM_WIDTH - 0.012];
    return createRectangle([-cornerX, -cornerY], [cornerX, cornerY]).map((corner) =>
      createMark(corner, scaleVector(normalizeVector(corner), 0.035)),
    );
  },
};
