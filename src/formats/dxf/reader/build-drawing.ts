import Flatbush from "flatbush";

import type { PausableTask } from "@/formats/time-slices";
import { EMPTY_BOUNDS, isBoundsEmpty, mergeBounds } from "@/geometry/bounds";
import { normalizeDegrees, toDegrees } from "@/geometry/scalar";
import type { Bounds } from "@/geometry/types";
import { getLength3 } from "@/geometry/vector3";
import type { DrawingText, ParsedDrawing } from "@/model/parsed-drawing";

import { DxfError } from "../dxf-error";
import { MAX_DRAWING_COORDINATE } from "../limits";
import type { Block, DxfDocument, TextEntity } from "./document";
import { PATH_TYPES, type PathBuffer } from "./path-buffer";
import { type ResolvedStyle, resolveStyles } from "./resolve-styles";

const ITEMS_PER_STEP = 256;
const MAX_REPORTED_TYPE_COUNT = 3;
const MIRRORED_ALIGNMENTS = { left: "right", center: "center", right: "left" } as const;

type MutableBounds = { -readonly [Key in keyof Bounds]: number };

function assertHasContent({ paths, texts, skippedCounts }: Block): void {
  if (paths.pathCount > 0 || texts.length > 0) return;
  if (skippedCounts.size === 0) throw new DxfError("dxf-empty");
  const types = Array.from(skippedCounts.keys()).slice(0, MAX_REPORTED_TYPE_COUNT).join(", ");
  throw new DxfError("dxf-entities-unsupported", { types });
}

/** Throws when a coordinate is out of range or NaN. */
function extendBounds(
  bounds: MutableBounds,
  minX: number,
  minY: number,
  maxX: number,
  maxY: number,
): void {
  const limit = MAX_DRAWING_COORDINATE;
  if (!(minX >= -limit && minY >= -limit && maxX <= limit && maxY <= limit)) {
    throw new DxfError("dxf-coordinate-invalid", { minX, minY, maxX, maxY });
  }
  if (minX < bounds.minX) bounds.minX = minX;
  if (minY < bounds.minY) bounds.minY = minY;
  if (maxX > bounds.maxX) bounds.maxX = maxX;
  if (maxY > bounds.maxY) bounds.maxY = maxY;
}

/** Adds the bounds of the path at `index` to `pathIndex` and `bounds`. */
function addPathBounds(
  paths: PathBuffer,
  index: number,
  pathIndex: Flatbush,
  bounds: MutableBounds,
): void {
  const coordinates = paths.coordinates;
  const endOffset = 2 * paths.pathOffsets[index + 1];
  let { minX, minY, maxX, maxY } = EMPTY_BOUNDS;
  let sum = 0;
  for (let offset = 2 * paths.pathOffsets[index]; offset < endOffset; offset += 2) {
    const x = coordinates[offset];
    const y = coordinates[offset + 1];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
    sum += x + y;
  }
  // The comparisons ignore a NaN, and the sum keeps it.
  if (Number.isNaN(sum)) throw new DxfError("dxf-coordinate-invalid", { pathIndex: index });
  extendBounds(bounds, minX, minY, maxX, maxY);
  pathIndex.add(minX, minY, maxX, maxY);
}

/** A mirrored text covers the same rectangle and reads forwards. */
function projectText(entity: TextEntity, style: ResolvedStyle): DrawingText {
  const { position, direction, heightVector, horizontalAlign } = entity;
  const isMirrored = direction[0] * heightVector[1] < direction[1] * heightVector[0];
  const angle = toDegrees(Math.atan2(direction[1], direction[0]));
  const height = getLength3(heightVector);
  if (!(height <= MAX_DRAWING_COORDINATE) || Number.isNaN(angle)) {
    throw new DxfError("dxf-coordinate-invalid", { height, angle });
  }
  return {
    text: entity.text,
    position: [position[0], position[1]],
    height,
    rotation: normalizeDegrees(isMirrored ? angle + 180 : angle),
    horizontalAlign: isMirrored ? MIRRORED_ALIGNMENTS[horizontalAlign] : horizontalAlign,
    verticalAlign: entity.verticalAlign,
    layerIndex: style.layerIndex,
    colorIndex: style.colorIndex,
  };
}

/** Validates and indexes model space, whose blocks have been expanded. */
export function* buildDrawing(document: DxfDocument): PausableTask<ParsedDrawing> {
  const { modelSpace } = document;
  assertHasContent(modelSpace);
  const { paths } = modelSpace;
  const { pathCount, vertexCount } = paths;
  const itemCount = pathCount + modelSpace.texts.length;
  const { layers, colors, styles } = resolveStyles(document);
  const geometryBounds = { ...EMPTY_BOUNDS };
  const otherBounds = { ...EMPTY_BOUNDS };

  const pathIndex = pathCount > 0 ? new Flatbush(pathCount) : null;
  const pathLayerIndices = new Uint32Array(pathCount);
  const pathColorIndices = new Uint8Array(pathCount);
  for (let index = 0; pathIndex && index < pathCount; index++) {
    if (index % ITEMS_PER_STEP === 0) yield index / itemCount;
    const style = styles[paths.pathStyleIndices[index]];
    pathLayerIndices[index] = style.layerIndex;
    pathColorIndices[index] = style.colorIndex;
    const isVisibleGeometry = style.isVisible && paths.pathTypes[index] !== PATH_TYPES.DIMENSION;
    addPathBounds(paths, index, pathIndex, isVisibleGeometry ? geometryBounds : otherBounds);
  }

  const texts: DrawingText[] = [];
  for (let index = 0; index < modelSpace.texts.length; index++) {
    if (index % ITEMS_PER_STEP === 0) yield (pathCount + index) / itemCount;
    const entity = modelSpace.texts[index];
    const style = styles[entity.style.index];
    const x = entity.position[0];
    const y = entity.position[1];
    extendBounds(otherBounds, x, y, x, y);
    texts.push(projectText(entity, style));
  }

  yield 1;
  pathIndex?.finish();
  return {
    coordinates: paths.coordinates.subarray(0, 2 * vertexCount),
    vertexFlags: paths.vertexFlags.subarray(0, vertexCount),
    pathOffsets: paths.pathOffsets.subarray(0, pathCount + 1),
    pathLayerIndices,
    pathColorIndices,
    pathEntityTypeIndices: paths.pathTypes.subarray(0, pathCount),
    pathIndex,
    texts,
    layers,
    colors,
    entityTypes: Object.keys(PATH_TYPES),
    bounds: isBoundsEmpty(geometryBounds) ? otherBounds : geometryBounds,
    contentBounds: mergeBounds(geometryBounds, otherBounds),
    headerMetersPerUnit: document.headerMetersPerUnit,
    skippedCounts: Object.fromEntries(modelSpace.skippedCounts),
  };
}
