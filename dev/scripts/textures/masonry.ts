import { MathUtils } from "three";

import { LIBRARY_TEXTURE_SIZES } from "@/model/material-library";

import { createGray, mixColors, pickColor, type Rgb, scaleColor } from "./color";
import { findVoronoiCell, getCellSeed, getFractalNoise, getNoise, getRandom } from "./noise";

const { pingpong, smoothstep } = MathUtils;

// In metres, with one joint included.
const BRICK_LENGTH = 0.225;
const BRICK_HEIGHT = 0.075;
const TILE_SIZE = 0.2;

const MORTAR_COLOR: Rgb = [0.9, 0.94, 0.96];
const DARK_BRICK_COLOR: Rgb = [0.66, 0.42, 0.36];
const LIGHT_BRICK_COLOR: Rgb = [0.86, 0.59, 0.48];
const SCORCH_COLOR: Rgb = [0.5, 0.39, 0.38];

const CHIP_COLORS: readonly Rgb[] = [
  [0.8, 0.56, 0.45],
  [0.87, 0.76, 0.62],
  [0.58, 0.65, 0.62],
  [0.4, 0.41, 0.43],
  [0.76, 0.76, 0.76],
  [0.83, 0.82, 0.8],
  [1, 1, 1],
  [1, 1, 1],
];

/** Returns the distance from `position` to the nearest multiple of `spacing`. */
function getJointDistance(position: number, spacing: number): number {
  return pingpong(position, spacing / 2);
}

export function sampleBrick(u: number, v: number): Rgb {
  const size = LIBRARY_TEXTURE_SIZES.brick;
  const y = v * size;
  const row = Math.floor(y / BRICK_HEIGHT);
  const x = (u * size + ((row % 2) * BRICK_LENGTH) / 2) % size;
  const seed = getCellSeed(41, Math.floor(x / BRICK_LENGTH), row);
  const edgeDistance =
    Math.min(getJointDistance(x, BRICK_LENGTH), getJointDistance(y, BRICK_HEIGHT)) +
    0.0013 * getFractalNoise(42, u, v, [30, 30], 3);
  const grit = getFractalNoise(43, u, v, [50, 70], 3, 0.9);

  const clay = mixColors(DARK_BRICK_COLOR, LIGHT_BRICK_COLOR, getRandom(seed, 1));
  const scorch = smoothstep(getFractalNoise(seed, u, v, [8, 14], 4), -0.4, 0.9);
  const face = mixColors(clay, SCORCH_COLOR, 0.7 * scorch * getRandom(seed, 2));
  const arrisShade = 0.84 + 0.16 * smoothstep(edgeDistance, 0.005, 0.009);
  const isUnderBrick = y % BRICK_HEIGHT < 0.006;
  const mortar = scaleColor(MORTAR_COLOR, isUnderBrick ? 0.84 : 1);
  const brickFraction = smoothstep(edgeDistance, 0.004, 0.0055);
  const color = mixColors(mortar, scaleColor(face, arrisShade), brickFraction);
  return scaleColor(color, 1 + 0.06 * grit);
}

export function sampleConcrete(u: number, v: number): Rgb {
  const warpedU = u + 0.04 * getFractalNoise(51, u, v, [5, 5], 3);
  const mottle = getFractalNoise(52, warpedU, v, [4, 4], 7, 0.78);
  const sand = getNoise(53, u, v, [230, 230]);
  const { cellSeed, distance } = findVoronoiCell(54, u, v, 30);
  const poreRadius = 0.11 * getRandom(cellSeed, 1) ** 4;
  const pore = 1 - smoothstep(distance, poreRadius / 3, poreRadius);
  return createGray(0.91 + 0.04 * mottle + 0.02 * sand - 0.24 * pore);
}

/** Returns 1 where `phase` is a whole number, falling off over `width`. */
function getVeinStrength(phase: number, width: number): number {
  return Math.exp(-getJointDistance(phase, 1) / width);
}

export function sampleMarble(u: number, v: number): Rgb {
  const mainPhase = 2 * u + 2 * v + 0.36 * getFractalNoise(61, u, v, [2, 2], 7, 0.48);
  const finePhase = 5 * u + 2 * v + 0.7 * getFractalNoise(62, u, v, [3, 3], 6, 0.5);
  const mainMask = smoothstep(getFractalNoise(63, u, v, [3, 3], 3), -1, 0.9);
  const fineMask = smoothstep(getNoise(64, u, v, [4, 4]), -0.4, 0.7);
  const darkness =
    0.42 * mainMask * getVeinStrength(mainPhase, 0.008 + 0.016 * mainMask) +
    0.2 * mainMask * getVeinStrength(mainPhase, 0.12) +
    0.3 * fineMask * getVeinStrength(finePhase, 0.026) +
    0.05 * getFractalNoise(65, u, v, [5, 5], 6, 0.7);
  return mixColors(createGray(0.98), [0.48, 0.49, 0.52], darkness);
}

export function sampleTerrazzo(u: number, v: number): Rgb {
  const warpedU = u + 0.003 * getNoise(71, u, v, [36, 36]);
  const warpedV = v + 0.003 * getNoise(72, u, v, [36, 36]);
  let color = createGray(0.935);
  for (const cellCount of [110, 46, 19]) {
    const { cellSeed, edgeDistance } = findVoronoiCell(cellCount, warpedU, warpedV, cellCount);
    const isChip =
      getRandom(cellSeed, 1) < 0.5 && edgeDistance > 0.08 + 0.16 * getRandom(cellSeed, 2);
    if (isChip) color = pickColor(CHIP_COLORS, getRandom(cellSeed, 3));
  }
  return scaleColor(color, 1 + 0.018 * getFractalNoise(73, u, v, [60, 60], 2));
}

export function sampleTile(u: number, v: number): Rgb {
  const x = u * LIBRARY_TEXTURE_SIZES.tile;
  const y = v * LIBRARY_TEXTURE_SIZES.tile;
  const seed = getCellSeed(81, Math.floor(x / TILE_SIZE), Math.floor(y / TILE_SIZE));
  const edgeDistance = Math.min(getJointDistance(x, TILE_SIZE), getJointDistance(y, TILE_SIZE));
  const edgeShade = 0.05 * (1 - smoothstep(edgeDistance, 0.003, 0.011));
  const mottle = 0.02 * getFractalNoise(seed, u, v, [8, 8], 4);
  const level = 0.82 + 0.075 * getRandom(seed, 1) + mottle - edgeShade;
  const glaze: Rgb = [level ** 1.2, level, level];
  return mixColors([1, 0.98, 0.97], glaze, smoothstep(edgeDistance, 0.0015, 0.003));
}
