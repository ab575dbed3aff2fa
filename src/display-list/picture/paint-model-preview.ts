import { createEmptyBounds3, extendBounds3, getPositionBounds } from "@/geometry/bounds3";
import { createRotation, multiplyMatrices4 } from "@/geometry/matrix4";
import type { Matrix4, Size } from "@/geometry/types";
import { normalizeVector3, WORLD_ORIGIN, X_AXIS, Z_AXIS } from "@/geometry/vector3";
import { transformPositions } from "@/meshes/mesh-transform";
import { mixColors } from "@/model/color";
import type { ParsedModel } from "@/model/parsed-model";

import type { Picture } from "./types";

/** Looks from the front right and above. X is to the right, Y is up and Z points at the viewer. */
const VIEW_MATRIX = multiplyMatrices4(
  createRotation(WORLD_ORIGIN, X_AXIS, -60),
  createRotation(WORLD_ORIGIN, Z_AXIS, -32),
);
const LIGHT_DIRECTION = normalizeVector3([-0.35, 0.6, 0.72]);

const SHADOW_COLOR = "#4A4B52";
const LIGHT_COLOR = "#EEEBE5";

/** Tone 0 is the background, and tone 1 is the darkest. */
const TONE_COUNT = 24;
const OUTLINE_TONE = 1;

/** A larger depth difference between adjacent pixels, in pixels, is drawn as an outline. */
const OUTLINE_DEPTH = 9;
const TRIANGLES_PER_STEP = 20;
const COORDINATES_PER_STEP = 30_000;

/** Rows run from the bottom up. */
interface Raster extends Size {
  readonly depths: Float32Array;
  readonly tones: Uint8Array;
}

/** Returns the x at which the side between two offsets of `positions` crosses `row`, or null. */
function getCrossing(positions: Float64Array, start: number, end: number, row: number) {
  const startY = positions[start + 1];
  const endY = positions[end + 1];
  if (startY <= row === endY <= row) return null;
  return (
    positions[start] + ((positions[end] - positions[start]) * (row - startY)) / (endY - startY)
  );
}

/** `a`, `b` and `c` are offsets into `positions`, which are in pixels. */
function rasterizeTriangle(
  raster: Raster,
  positions: Float64Array,
  a: number,
  b: number,
  c: number,
) {
  const { width, depths, tones } = raster;
  const x = positions[a];
  const y = positions[a + 1];
  const z = positions[a + 2];
  const abX = positions[b] - x;
  const abY = positions[b + 1] - y;
  const abZ = positions[b + 2] - z;
  const acX = positions[c] - x;
  const acY = positions[c + 1] - y;
  const acZ = positions[c + 2] - z;
  const normalX = abY * acZ - abZ * acY;
  const normalY = abZ * acX - abX * acZ;
  const normalZ = abX * acY - abY * acX;
  if (normalZ === 0) return;

  const incidence =
    (normalX * LIGHT_DIRECTION[0] + normalY * LIGHT_DIRECTION[1] + normalZ * LIGHT_DIRECTION[2]) /
    (Math.hypot(normalX, normalY, normalZ) * Math.sign(normalZ));
  const tone = Math.round(TONE_COUNT * (0.58 + 0.42 * incidence));
  const depthStep = -normalX / normalZ;
  const maxRow = y + Math.max(0, abY, acY);
  for (let row = Math.ceil(y + Math.min(0, abY, acY)); row <= maxRow; row++) {
    const firstX = getCrossing(positions, a, b, row) ?? getCrossing(positions, b, c, row);
    const secondX = getCrossing(positions, c, a, row) ?? getCrossing(positions, b, c, row);
    if (firstX === null || secondX === null) continue;
    const startColumn = Math.ceil(Math.min(firstX, secondX));
    const endIndex = row * width + Math.max(firstX, secondX);
    let depth = z + (startColumn - x) * depthStep - ((row - y) * normalY) / normalZ;
    for (let index = row * width + startColumn; index <= endIndex; index++, depth += depthStep) {
      if (depth <= depths[index]) continue;
      depths[index] = depth;
      tones[index] = tone;
    }
  }
}

function drawOutlines({ width, depths, tones }: Raster): void {
  for (let index = 0; index < depths.length - width; index++) {
    const depth = depths[index];
    const isOutline =
      Math.abs(depth - depths[index + 1]) > OUTLINE_DEPTH ||
      Math.abs(depth - depths[index + width]) > OUTLINE_DEPTH;
    if (isOutline) tones[index] = OUTLINE_TONE;
  }
}

/** Gives one path for each tone, made of that tone's horizontal runs. */
function traceRuns({ width, height, tones }: Raster): Picture {
  const runsByTone = Array.from({ length: TONE_COUNT + 1 }, (): string[] => []);
  for (let row = 0; row < height; row++) {
    let startColumn = 0;
    for (let column = 1; column < width; column++) {
      const tone = tones[row * width + startColumn];
      if (tones[row * width + column] === tone) continue;
      runsByTone[tone].push(`M${startColumn} ${height - row}L${column - 0.5} ${height - row}`);
      startColumn = column;
    }
  }
  const shapes = runsByTone.slice(1).map((runs, index) => ({
    kind: "path" as const,
    pathData: runs.join(""),
    // Adjacent rows overlap, so that antialiasing leaves no seam between them.
    style: { stroke: mixColors(SHADOW_COLOR, LIGHT_COLOR, index / TONE_COUNT), strokeWidth: 1.5 },
  }));
  return { shapes: shapes.filter((shape) => shape.pathData !== "").reverse(), texts: [] };
}

/** Calls `onBlock` with consecutive parts of the transformed `positions`, and pauses between them. */
function* transformInBlocks(
  matrix: Matrix4,
  positions: Float32Array,
  progress: number,
  onBlock: (block: Float64Array, offset: number) => void,
): Generator<number, void, void> {
  for (let offset = 0; offset < positions.length; offset += COORDINATES_PER_STEP) {
    onBlock(
      transformPositions(matrix, positions.subarray(offset, offset + COORDINATES_PER_STEP)),
      offset,
    );
    yield progress;
  }
}

/**
 * Paints a shaded axonometric of `model` through a depth buffer, so that the picture has few paths
 * whatever the triangle count. `margin` is at least 2. It yields its progress, as a `PausableTask`.
 */
export function* paintModelPreview(
  model: ParsedModel,
  modelMatrix: Matrix4,
  { width, height }: Size,
  margin: number,
): Generator<number, Picture, void> {
  const viewMatrix = multiplyMatrices4(VIEW_MATRIX, modelMatrix);
  const bounds = createEmptyBounds3();
  for (const { positions } of model.meshes) {
    yield* transformInBlocks(viewMatrix, positions, 0, (block) =>
      extendBounds3(bounds, getPositionBounds(block)),
    );
  }
  const { min, max } = bounds;
  const scale = Math.min(
    (width - 2 * margin) / (max[0] - min[0]),
    (height - 2 * margin) / (max[1] - min[1]),
  );
  const x = (width - scale * (min[0] + max[0])) / 2;
  const y = (height - scale * (min[1] + max[1])) / 2;
  const z = -scale * min[2];
  const fitMatrix: Matrix4 = [scale, 0, 0, 0, 0, scale, 0, 0, 0, 0, scale, 0, x, y, z, 1];

  const depths = new Float32Array(width * height).fill(-Infinity);
  const raster = { width, height, depths, tones: new Uint8Array(width * height) };
  const rasterMatrix = multiplyMatrices4(fitMatrix, viewMatrix);
  for (const [meshIndex, mesh] of model.meshes.entries()) {
    const { indices } = mesh;
    const progress = meshIndex / model.meshes.length;
    const positions = new Float64Array(mesh.positions.length);
    yield* transformInBlocks(rasterMatrix, mesh.positions, progress, (block, offset) =>
      positions.set(block, offset),
    );
    for (let index = 0; index < indices.length; index += 3) {
      const a = indices[index] * 3;
      rasterizeTriangle(raster, positions, a, indices[index + 1] * 3, indices[index + 2] * 3);
      if (index % (3 * TRIANGLES_PER_STEP) === 0) yield progress;
    }
  }
  drawOutlines(raster);
  return traceRuns(raster);
}
