import { MathUtils } from "three";

const { euclideanModulo, seededRandom, smootherstep } = MathUtils;

/** The number of noise cells across a texture. Whole numbers make the noise seamless. */
type Frequency = readonly [u: number, v: number];

/** Returns a value in [0, 1) that depends only on the three integers. */
export function getRandom(seed: number, column: number, row = 0): number {
  return seededRandom(
    Math.imul(seed, 0x27d4eb2f) + Math.imul(column, 0x165667b1) + Math.imul(row, 0x3c6ef372),
  );
}

/** Returns an integer seed for one board, brick or chip. */
export function getCellSeed(seed: number, column: number, row: number): number {
  return Math.floor(getRandom(seed, column, row) * 1e9);
}

/** Returns seamless gradient noise, roughly in [−1, 1]. */
export function getNoise(seed: number, u: number, v: number, frequency: Frequency): number {
  const x = u * frequency[0] + getRandom(seed, -1);
  const y = v * frequency[1] + getRandom(seed, -2);
  let sum = 0;
  for (let row = Math.floor(y); row <= Math.floor(y) + 1; row++) {
    for (let column = Math.floor(x); column <= Math.floor(x) + 1; column++) {
      const wrappedColumn = euclideanModulo(column, frequency[0]);
      const wrappedRow = euclideanModulo(row, frequency[1]);
      const angle = 2 * Math.PI * getRandom(seed, wrappedColumn, wrappedRow);
      const weightX = 1 - smootherstep(Math.abs(x - column), 0, 1);
      const weightY = 1 - smootherstep(Math.abs(y - row), 0, 1);
      sum += weightX * weightY * (Math.cos(angle) * (x - column) + Math.sin(angle) * (y - row));
    }
  }
  return 1.6 * sum;
}

/** Sums octaves of `getNoise`, each twice as fine as the one before and `gain` times as strong. */
export function getFractalNoise(
  seed: number,
  u: number,
  v: number,
  frequency: Frequency,
  octaveCount: number,
  gain = 0.55,
): number {
  let sum = 0;
  for (let octave = 0; octave < octaveCount; octave++) {
    const octaveFrequency: Frequency = [frequency[0] * 2 ** octave, frequency[1] * 2 ** octave];
    sum += gain ** octave * getNoise(seed + 101 * octave, u, v, octaveFrequency);
  }
  return sum;
}

/** Finds the cell of a seamless Voronoi diagram. `edgeDistance` is in cell widths. */
export function findVoronoiCell(seed: number, u: number, v: number, cellCount: number) {
  const x = u * cellCount;
  const y = v * cellCount;
  const sites = [];
  for (let row = Math.floor(y) - 1; row <= Math.floor(y) + 1; row++) {
    for (let column = Math.floor(x) - 1; column <= Math.floor(x) + 1; column++) {
      const wrappedColumn = euclideanModulo(column, cellCount);
      const cellSeed = getCellSeed(seed, wrappedColumn, euclideanModulo(row, cellCount));
      const siteX = column + getRandom(cellSeed, -1);
      const siteY = row + getRandom(cellSeed, -2);
      sites.push({ cellSeed, distance: Math.hypot(siteX - x, siteY - y) });
    }
  }
  const [nearest, second] = sites.sort((a, b) => a.distance - b.distance);
  return { ...nearest, edgeDistance: (second.distance - nearest.distance) / 2 };
}
