import { MathUtils } from "three";

import { createGray, type Rgb } from "./color";
import { findVoronoiCell, getFractalNoise } from "./noise";

/** Even, so that the weave is seamless. */
const THREAD_COUNT = 112;

export function sampleFabric(u: number, v: number): Rgb {
  const column = Math.floor(u * THREAD_COUNT);
  const row = Math.floor(v * THREAD_COUNT);
  const isWarpOnTop = (column + row) % 2 === 0;
  const [along, across] = isWarpOnTop ? [v, u] : [u, v];
  const threadSeed = isWarpOnTop ? column : THREAD_COUNT + row;
  const threadProfile = Math.abs(Math.sin(Math.PI * across * THREAD_COUNT));
  const slub = getFractalNoise(threadSeed, along, 0, [5, 1], 3, 0.7);
  return createGray(0.81 + 0.13 * threadProfile + 0.075 * slub);
}

export function sampleLeather(u: number, v: number): Rgb {
  const { edgeDistance } = findVoronoiCell(91, u, v, 100);
  const crease = 1 - MathUtils.smoothstep(edgeDistance, 0, 0.14);
  const level = 0.94 + 0.035 * getFractalNoise(92, u, v, [4, 4], 6, 0.7) - 0.08 * crease;
  return [level, level ** 1.1, level ** 1.2];
}
