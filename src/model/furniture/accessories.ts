import { sampleArc } from "@/geometry/arc-sampling";
import { divideInterval, insetInterval, type Interval } from "@/geometry/interval";
import type { Point3 } from "@/geometry/types";

import {
  createBox,
  createCylinder,
  createMark,
  createPiercedBox,
  createPost,
  createRevolution,
  createSlab,
} from "./primitives";
import type { FurnitureDefinition } from "./types";

export const RUG: FurnitureDefinition = {
  defaultSize: { width: 2.4, depth: 1.7, height: 0.012 },
  minSize: { width: 0.4, depth: 0.4, height: 0.004 },
  defaultElevation: 0,
  defaultMaterialId: "fabric-linen",
  isWallAligned: false,
  createParts: ({ x, y, height }) => {
    const z: Interval = [0, height];
    const [stripeX, stripeY] = [insetInterval(x, 0.1), insetInterval(y, 0.1)];
    const [fieldX, fieldY] = [insetInterval(x, 0.15), insetInterval(y, 0.15)];
    return [
      createPiercedBox("main", [x, y, z], stripeX, stripeY),
      createPiercedBox("fabric-rust", [stripeX, stripeY, z], fieldX, fieldY),
      createBox("main", [fieldX, fieldY, z]),
    ];
  },
};

const MIRROR_FRAME_WIDTH = 0.025;

export const MIRROR: FurnitureDefinition = {
  defaultSize: { width: 0.6, depth: 0.03, height: 0.9 },
  minSize: { width: 0.15, depth: 0.01, height: 0.15 },
  defaultElevation: 1.1,
  defaultMaterialId: "oak",
  isWallAligned: true,
  createParts: ({ x, y, left, right, back, height }) => {
    const glassX = insetInterval(x, MIRROR_FRAME_WIDTH);
    const glassZ = insetInterval([0, height], MIRROR_FRAME_WIDTH);
    return [
      createBox("mirror", [glassX, [0, back], glassZ]),
      createBox("main", [x, y, [0, glassZ[0]]]),
      createBox("main", [x, y, [glassZ[1], height]]),
      createBox("main", [[left, glassX[0]], y, glassZ]),
      createBox("main", [[glassX[1], right], y, glassZ]),
    ];
  },
};

export const RADIATOR: FurnitureDefinition = {
  defaultSize: { width: 0.9, depth: 0.1, height: 0.6 },
  minSize: { width: 0.2, depth: 0.05, height: 0.2 },
  defaultElevation: 0.15,
  defaultMaterialId: "paint-white",
  isWallAligned: true,
  createParts: ({ y, left, right, height }) => {
    const bodyX: Interval = [left, right - 0.06];
    const columnZ = insetInterval([0, height], 0.05);
    const valveZ = height - 0.025;
    return [
      createSlab("main", [bodyX, y, [0, columnZ[0]]], 0.018),
      ...divideInterval(bodyX, 0.06, 0.02).map((columnX) =>
        createSlab("main", [columnX, y, columnZ], 0.018),
      ),
      createSlab("main", [bodyX, y, [columnZ[1], height]], 0.018),
      createCylinder("brass", [bodyX[1], 0, valveZ], [right, 0, valveZ], 0.014, 0.022),
    ];
  },
  createPlanMarks: ({ left, right }) => [createMark([left + 0.03, 0], [right - 0.09, 0])],
};

export const PENDANT_LAMP: FurnitureDefinition = {
  defaultSize: { width: 0.42, depth: 0.42, height: 0.8 },
  minSize: { width: 0.15, depth: 0.15, height: 0.25 },
  defaultElevation: 1.9,
  defaultMaterialId: "brass",
  isWallAligned: false,
  createParts: ({ width, depth, height }) => {
    const shadeHeight = Math.min(width, depth, height) / 2;
    const rim = 0.02;
    const shade = createRevolution(
      "main",
      sampleArc([0, rim], [width / 2, shadeHeight], [0, 85], 6),
    );
    const diffuser = createPost("paint-white", [0, 0], [0, rim], width * 0.36, width * 0.46);
    return [
      ...[shade, diffuser].map((part) => ({
        ...part,
        rings: part.rings.map((ring) =>
          ring.map(([x, y, z]): Point3 => [x, (y * depth) / width, z]),
        ),
      })),
      createPost("main", [0, 0], [shadeHeight, shadeHeight + 0.08], 0.022),
      createPost("black-metal", [0, 0], [shadeHeight + 0.08, height - 0.025], 0.004),
      createPost("main", [0, 0], [height - 0.025, height], 0.05),
    ];
  },
  createPlanMarks: ({ right, back }) => {
    const [x, y] = [right * Math.SQRT1_2, back * Math.SQRT1_2];
    return [createMark([-x, -y], [x, y]), createMark([-x, y], [x, -y])];
  },
  // Below the diffuser, so that the light falls on it and it appears lit.
  lightPosition: [0, 0, -0.1],
};
