import { MathUtils } from "three";

import { LIBRARY_TEXTURE_SIZES } from "@/model/material-library";

import type { Rgb } from "./color";
import { getCellSeed, getFractalNoise, getNoise, getRandom } from "./noise";

const { euclideanModulo, smoothstep } = MathUtils;

/** Gives boards 179 mm wide. */
const PLANK_ROW_COUNT = 14;

/** Together these give blocks of 98 × 589 mm. */
const BLOCK_ASPECT_RATIO = 6;
const ZIGZAG_COUNT = 3;

/** A position on one board, and the board's size, in metres. */
interface BoardPoint {
  readonly seed: number;
  readonly along: number;
  readonly across: number;
  readonly length: number;
  readonly width: number;
}

/** Darker wood is also redder. The base colour supplies the species' hue. */
function getWoodColor(level: number, redness = 0): Rgb {
  return [level, level ** 1.14 - redness / 2, level ** 1.34 - redness];
}

/** Rises slowly through a growth ring and drops at its end. */
function getRingDarkness(ringPosition: number): number {
  const fraction = euclideanModulo(ringPosition, 1);
  return fraction ** 2.5 * (1 - smoothstep(fraction, 0.82, 1));
}

/** Samples a board that is sawn along a tapering trunk, at a random distance from its pith. */
function sampleBoard({ seed, along, across, length, width }: BoardPoint): Rgb {
  const pithOffset = across - width * (getRandom(seed, 1) * 1.8 - 0.4);
  const taper = (getRandom(seed, 2) < 0.5 ? -0.022 : 0.022) * (along - length / 2);
  const pithDepth = 0.05 + 0.07 * getRandom(seed, 3) + taper;
  const warp = 0.0035 * getFractalNoise(seed, along, across, [2, 14], 4, 0.45);
  const radius = Math.hypot(pithOffset, pithDepth) + warp;
  const pores = getNoise(seed + 1, along, across, [22, 300]);
  const rings = getRingDarkness(radius / 0.0055) * (1 + 0.9 * pores);
  const streaks = getFractalNoise(seed + 2, along / 2, radius, [2, 22], 4, 0.7);
  const edgeDistance = Math.min(along, length - along, across, width - across);
  const joint = 1 - smoothstep(edgeDistance, 0.0003, 0.0022);
  const tone = 0.975 - 0.115 * getRandom(seed, 4);
  const level = tone - 0.11 * rings + 0.036 * streaks + 0.018 * pores - 0.26 * joint;
  return getWoodColor(level, 0.03 * (getRandom(seed, 5) - 0.5));
}

export function sampleVeneer(u: number, v: number): Rgb {
  const grainV = v + 0.015 * getFractalNoise(11, u, v, [1, 5], 4, 0.36);
  const pores = getNoise(12, u, grainV, [18, 220]);
  const ringPosition = grainV * 52 + 2.2 * getNoise(13, u, grainV, [1, 9]);
  const rings = getRingDarkness(ringPosition) * (1 + pores);
  const streaks = getFractalNoise(14, u, grainV, [1, 10], 5, 0.75);
  return getWoodColor(0.935 - 0.11 * rings + 0.036 * streaks + 0.025 * pores);
}

export function samplePlanks(u: number, v: number): Rgb {
  const size = LIBRARY_TEXTURE_SIZES.planks;
  const width = size / PLANK_ROW_COUNT;
  const row = Math.floor(v * PLANK_ROW_COUNT);
  const stagger = (row * 3) / PLANK_ROW_COUNT + 0.08 * getRandom(21, row);
  const x = ((u + stagger) % 1) * size;
  const jointX = size * (0.4 + 0.2 * getRandom(23, row));
  const isFirstBoard = x < jointX;
  return sampleBoard({
    seed: getCellSeed(22, isFirstBoard ? 0 : 1, row),
    along: isFirstBoard ? x : x - jointX,
    across: v * size - row * width,
    length: isFirstBoard ? jointX : size - jointX,
    width,
  });
}

export function sampleHerringbone(u: number, v: number): Rgb {
  const cellCount = BLOCK_ASPECT_RATIO * ZIGZAG_COUNT;
  const width = LIBRARY_TEXTURE_SIZES.herringbone / (cellCount * Math.SQRT2);
  // The blocks lie on a grid that is turned by 45° and measured in block widths.
  const x = (v + u) * cellCount;
  const y = (v - u) * cellCount;
  const phase = euclideanModulo(Math.floor(x) - Math.floor(y), 2 * BLOCK_ASPECT_RATIO);
  const isAlongX = phase < BLOCK_ASPECT_RATIO;
  const startX = Math.floor(x) - (isAlongX ? phase : 0);
  const startY = Math.floor(y) - (isAlongX ? 0 : 2 * BLOCK_ASPECT_RATIO - 1 - phase);
  const column = euclideanModulo(startX - startY, 2 * cellCount);
  const row = euclideanModulo(startX + startY, 2 * cellCount);
  return sampleBoard({
    seed: getCellSeed(31, column, row),
    along: (isAlongX ? x - startX : y - startY) * width,
    across: (isAlongX ? y - startY : x - startX) * width,
    length: BLOCK_ASPECT_RATIO * width,
    width,
  });
}
