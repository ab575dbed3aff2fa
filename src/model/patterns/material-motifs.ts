// The drafting symbols for materials that have no module. Lengths are in metres.

import type { Motif } from "@/geometry/hatch/types";
import { getSegments } from "@/geometry/segment";
import type { Point2, Segment } from "@/geometry/types";
import { addScaledVector, getUnitVector } from "@/geometry/vector2";

/** Returns a term of the Halton sequence: irregular but evenly spread between 0 and 1. */
function getHaltonValue(index: number, base: number): number {
  return index === 0 ? 0 : ((index % base) + getHaltonValue(Math.floor(index / base), base)) / base;
}

/** Returns `count` scattered points in a square of side `size`. */
function scatterPoints(count: number, size: number): Point2[] {
  return Array.from({ length: count }, (_, index) => [
    size * getHaltonValue(index, 2),
    size * getHaltonValue(index, 3),
  ]);
}

function getPolarPoint(center: Point2, angleDegrees: number, radius: number): Point2 {
  return addScaledVector(center, getUnitVector(angleDegrees), radius);
}

const CONCRETE = { cellSize: 1.2, aggregateCount: 18, sandCount: 110, sandLength: 0.01 };
const AGGREGATE_CORNER_ANGLES = [0, 105, 230];

/** Triangles of aggregate among grains of sand. */
export function createConcreteMotif(): Motif {
  const { cellSize, aggregateCount, sandCount, sandLength } = CONCRETE;
  const segments = scatterPoints(aggregateCount + sandCount, cellSize).flatMap((center, index) => {
    const angle = 360 * getHaltonValue(index, 7);
    if (index >= aggregateCount)
      return { start: center, end: getPolarPoint(center, angle, sandLength) };
    const radius = 0.02 + 0.025 * getHaltonValue(index, 5);
    const points = AGGREGATE_CORNER_ANGLES.map((offset) =>
      getPolarPoint(center, angle + offset, radius),
    );
    return getSegments({ points, closed: true });
  });
  return { cellSize: [cellSize, cellSize], segments };
}

const STONE = { columnCount: 10, rowCount: 6, columnWidth: 0.22, rowHeight: 0.34 };

/** Irregular paving: a honeycomb whose vertices are displaced, alike in every cell. */
export function createStoneMotif(): Motif {
  const { columnCount, rowCount, columnWidth, rowHeight } = STONE;
  const hasJointAbove = (column: number, row: number) => (column + row) % 2 === 0;
  const getVertex = (column: number, row: number): Point2 => {
    const index = (column % columnCount) + (row % rowCount) * columnCount;
    const offsetX = 0.85 * getHaltonValue(index * index, 13);
    const offsetY =
      0.55 * getHaltonValue(index * index, 17) + (hasJointAbove(column, row) ? 0.25 : 0);
    return [(column + offsetX) * columnWidth, (row + offsetY) * rowHeight];
  };
  const segments: Segment[] = [];
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const start = getVertex(column, row);
      segments.push({ start, end: getVertex(column + 1, row) });
      if (hasJointAbove(column, row)) segments.push({ start, end: getVertex(column, row + 1) });
    }
  }
  return { cellSize: [columnCount * columnWidth, rowCount * rowHeight], segments };
}

const INSULATION = { thickness: 0.4, loopRadius: 0.07 };
const LOOP_ANGLES = [-15, 20, 55, 90, 125, 160, 195];

/** The looping line of batt insulation. */
export function createInsulationMotif(): Motif {
  const { thickness, loopRadius } = INSULATION;
  const createLowerLoop = (x: number) =>
    LOOP_ANGLES.map((angle) => getPolarPoint([x, loopRadius], 180 + angle, loopRadius));
  const upperLoop = LOOP_ANGLES.map((angle) =>
    getPolarPoint([loopRadius, thickness - loopRadius], 180 - angle, loopRadius),
  );
  const points = [...createLowerLoop(0), ...upperLoop, createLowerLoop(2 * loopRadius)[0]];
  return {
    cellSize: [2 * loopRadius, thickness],
    segments: getSegments({ points, closed: false }),
  };
}

const GRASS = { cellSize: 1.5, tuftCount: 18 };
const GRASS_BLADES = [
  { offset: -0.024, angle: 140, length: 0.055 },
  { offset: -0.012, angle: 112, length: 0.085 },
  { offset: 0, angle: 88, length: 0.11 },
  { offset: 0.012, angle: 65, length: 0.08 },
  { offset: 0.024, angle: 38, length: 0.055 },
];

export function createGrassMotif(): Motif {
  const segments = scatterPoints(GRASS.tuftCount, GRASS.cellSize).flatMap(([x, y]) =>
    GRASS_BLADES.map(({ offset, angle, length }): Segment => {
      const start: Point2 = [x + offset, y];
      return { start, end: getPolarPoint(start, angle, length) };
    }),
  );
  return { cellSize: [GRASS.cellSize, GRASS.cellSize], segments };
}
