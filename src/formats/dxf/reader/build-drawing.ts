import { type PausableTask, scaleProgress } from "@/formats/time-slices";
import { getBounds, isBoundsEmpty, mergeBounds } from "@/geometry/bounds";
import { normalizeDegrees, toDegrees } from "@/geometry/scalar";
import { SequenceIndex } from "@/geometry/sequence-index";
import type { Bounds } from "@/geometry/types";
import { getLength3 } from "@/geometry/vector3";
import type { DrawingText, ParsedDrawing } from "@/model/parsed-drawing";

import { DxfError } from "../dxf-error";
import { MAX_DRAWING_COORDINATE } from "../limits";
import type { Block, DxfDocument, TextEntity } from "./document";
import { PathAttributes } from "./path-attributes";
import { PATH_TYPES } from "./path-buffer";
import { type ResolvedStyle, resolveStyles } from "./resolve-styles";

const ITEMS_PER_STEP = 256;
const MAX_REPORTED_TYPE_COUNT = 3;
const MIRRORED_ALIGNMENTS = { left: "right", center: "center", right: "left" } as const;

function assertHasContent({ paths, texts, skippedCounts }: Block): void {
  if (paths.pathCount > 0 || texts.length > 0) return;
  if (skippedCounts.size === 0) throw new DxfError("dxf-empty");
  const types = Array.from(skippedCounts.keys()).slice(0, MAX_REPORTED_TYPE_COUNT).join(", ");
  throw new DxfError("dxf-entities-unsupported", { types });
}

function assertBoundsInRange({ minX, minY, maxX, maxY }: Bounds): void {
  if (Math.max(-minX, -minY, maxX, maxY) > MAX_DRAWING_COORDINATE) {
    throw new DxfError("dxf-coordinate-invalid", { minX, minY, maxX, maxY });
  }
}

/** A mirrored text covers the same rectangle and reads forwards. */
function projectText(entity: TextEntity, style: ResolvedStyle): DrawingText {
  const { position, direction, heightVector, horizontalAlign } = entity;
  const x = position[0];
  const y = position[1];
  const isMirrored = direction[0] * heightVector[1] < direction[1] * heightVector[0];
  const angle = toDegrees(Math.atan2(direction[1], direction[0]));
  const height = getLength3(heightVector);
  if (!(height <= MAX_DRAWING_COORDINATE) || Number.isNaN(angle + x + y)) {
    throw new DxfError("dxf-coordinate-invalid", { x, y, height, angle });
  }
  return {
    text: entity.text,
    position: [x, y],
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
  const { layers, colors, styles } = yield* scaleProgress(resolveStyles(document), 0, 0);

  const attributes = new PathAttributes(paths, styles);
  for (let index = 0; index < pathCount; index = attributes.computeBatch(index)) {
    yield index / itemCount;
  }
  const { geometryBounds, pathBounds } = attributes;
  let contentBounds = mergeBounds(geometryBounds, attributes.otherBounds);

  const texts: DrawingText[] = [];
  for (let index = 0; index < modelSpace.texts.length; index += ITEMS_PER_STEP) {
    yield (pathCount + index) / itemCount;
    const batch = modelSpace.texts
      .slice(index, index + ITEMS_PER_STEP)
      .map((entity) => projectText(entity, styles[entity.style.index]));
    contentBounds = mergeBounds(contentBounds, getBounds(batch.map((text) => text.position)));
    texts.push(...batch);
  }
  assertBoundsInRange(contentBounds);

  yield 1;
  return {
    coordinates: new Float64Array(paths.coordinates.buffer, 0, 2 * vertexCount),
    vertexFlags: paths.vertexFlags.subarray(0, vertexCount),
    pathOffsets: paths.pathOffsets.subarray(0, pathCount + 1),
    pathLayerIndices: attributes.layerIndices,
    pathColorIndices: attributes.colorIndices,
    pathEntityTypeIndices: paths.pathTypes.subarray(0, pathCount),
    pathIndex: pathCount > 0 ? new SequenceIndex(pathBounds) : null,
    texts,
    layers,
    colors,
    entityTypes: Object.keys(PATH_TYPES),
    bounds: isBoundsEmpty(geometryBounds) ? contentBounds : geometryBounds,
    contentBounds,
    headerMetersPerUnit: document.headerMetersPerUnit,
    skippedCounts: Object.fromEntries(modelSpace.skippedCounts),
  };
}
