import { getFrameOrigin } from "@/geometry/frame";
import { transformPoints2 } from "@/geometry/matrix2";
import { GROUND_PLANE, getProjectionMatrix } from "@/geometry/plane";
import { getSegments } from "@/geometry/segment";
import { type ConnectedStrip, connectStrips } from "@/geometry/strips/connect-strips";
import { findStrips } from "@/geometry/strips/find-strips";
import type { Point2, Segment } from "@/geometry/types";
import { getDistance } from "@/geometry/vector2";

import { getDrawingPathPoints, type ParsedDrawing } from "../parsed-drawing";
import { getAssetMatrix, getLayerVisibility } from "../resolved-elements";
import type { ImportedAsset } from "../schemas/elements";

/** The walls of an imported plan, in world X and Y. */
export interface DrawingWalls {
  readonly level: number;
  readonly strips: readonly ConnectedStrip[];
  /** The arcs on all visible layers. Some of them are door swings. */
  readonly arcs: readonly (readonly Point2[])[];
}

/** In metres. */
const THICKNESS_RANGE = [0.06, 0.65] as const;

/** A strip shorter than this many thicknesses is a column or a jamb. */
const MIN_SLENDERNESS = 1.5;

export const MAX_WALL_LAYER_SEGMENT_COUNT = 5000;

const WALL_LAYER_PATTERN = /wall|wand|wände|mauer|\bmur|pared|墙|牆/i;

/** These layers bound rooms as walls do. */
const PARTITION_LAYER_PATTERN = /partition|cloison|glaz|column|\bcols\b|stütze|隔断|柱/i;

/** These layers can be named for walls without holding the faces of a room. */
const ANCILLARY_LAYER_PATTERN =
  /\bstem|found|fundam|foot|demo|elec|hatch|patt|schraff|text|dim|anno|iden\b/i;

export function isWallLayerName(name: string): boolean {
  // A bound external reference prefixes its layers with its own name and `$0$`.
  const ownName = name.slice(name.lastIndexOf("$") + 1);
  return (
    (WALL_LAYER_PATTERN.test(ownName) || PARTITION_LAYER_PATTERN.test(ownName)) &&
    !ANCILLARY_LAYER_PATTERN.test(ownName)
  );
}

/** Reads pairs of parallel lines as walls, and connects them across their gaps. */
export function findWallStrips(segments: readonly Segment[]): ConnectedStrip[] {
  return connectStrips(findStrips(segments, THICKNESS_RANGE)).filter(
    ({ start, end, thickness }) => getDistance(start, end) >= MIN_SLENDERNESS * thickness,
  );
}

/** Returns the indices of the layers that have lines. Those named for walls come first. */
export function rankWallLayers({ layers, pathLayerIndices }: ParsedDrawing): number[] {
  const pathCounts = layers.map(() => 0);
  for (let index = 0; index < pathLayerIndices.length; index++) {
    pathCounts[pathLayerIndices[index]]++;
  }
  const nameScores = layers.map(({ name }) => Number(WALL_LAYER_PATTERN.test(name)));
  return layers
    .map((_, index) => index)
    .filter((index) => pathCounts[index] > 0)
    .sort((a, b) => nameScores[b] - nameScores[a] || pathCounts[b] - pathCounts[a]);
}

/** Reads the walls on one layer. Null when the layer has too many lines. */
export function findDrawingWalls(
  asset: ImportedAsset,
  drawing: ParsedDrawing,
  layerIndex: number,
): DrawingWalls | null {
  const { pathLayerIndices, pathEntityTypeIndices, pathOffsets } = drawing;
  const frame = getAssetMatrix(asset);
  const matrix = getProjectionMatrix(frame, GROUND_PLANE);
  const getPoints = (index: number) =>
    transformPoints2(matrix, getDrawingPathPoints(drawing, index));
  const visibility = getLayerVisibility(asset, drawing);
  const arcTypeIndex = drawing.entityTypes.indexOf("ARC");
  const arcIndices: number[] = [];
  const lineIndices: number[] = [];
  let segmentCount = 0;
  for (let index = 0; index < pathLayerIndices.length; index++) {
    if (pathEntityTypeIndices[index] === arcTypeIndex) {
      if (visibility[pathLayerIndices[index]]) arcIndices.push(index);
    } else if (pathLayerIndices[index] === layerIndex) {
      lineIndices.push(index);
      segmentCount += pathOffsets[index + 1] - pathOffsets[index] - 1;
    }
  }
  if (segmentCount > MAX_WALL_LAYER_SEGMENT_COUNT) return null;

  const segments = lineIndices.flatMap((index) =>
    getSegments({ points: getPoints(index), closed: false }),
  );
  const strips = findWallStrips(segments);
  return { level: getFrameOrigin(frame)[2], strips, arcs: arcIndices.map(getPoints) };
}
