import { type PausableTask, scaleProgress } from "@/formats/time-slices";
import { multiplyMatrices4, transformPoint3, transformVector3 } from "@/geometry/matrix4";
import type { Matrix4 } from "@/geometry/types";
import { getLength3 } from "@/geometry/vector3";

import {
  addSkippedCount,
  type Block,
  type BlockReference,
  type DxfDocument,
  type TextEntity,
} from "./document";
import type { Style } from "./layer-table";
import { measureExpansion } from "./measure-expansion";
import { PATH_TYPES } from "./path-buffer";

// A step ends after this many items, or after one path with this many vertices.
const ITEMS_PER_STEP = 128;
const LONG_PATH_VERTEX_COUNT = 500;

const TRANSLATION_OFFSET = 12;

/** One placed copy of a block, in model space. */
interface BlockInstance {
  readonly block: Block;
  readonly matrix: Matrix4;
  readonly style: Style;
  readonly isInDimension: boolean;
}

function getCellMatrix(reference: BlockReference, block: Block, cellIndex: number): Matrix4 {
  if (cellIndex === 0 && getLength3(block.basePoint) === 0) return reference.matrix;
  const column = cellIndex % reference.columnCount;
  const row = (cellIndex - column) / reference.columnCount;
  const baseOffset = transformVector3(reference.matrix, block.basePoint);
  const matrix = reference.matrix.slice();
  for (let axis = 0; axis < 3; axis++) {
    const cellOffset = column * reference.columnStep[axis] + row * reference.rowStep[axis];
    matrix[TRANSLATION_OFFSET + axis] += cellOffset - baseOffset[axis];
  }
  return matrix;
}

function copyPath(document: DxfDocument, instance: BlockInstance, pathIndex: number): void {
  const source = instance.block.paths;
  const pathType = source.pathTypes[pathIndex];
  if (pathType === PATH_TYPES.SOLID && !instance.isInDimension) return;
  const sourceStyle = document.layerTable.styles[source.pathStyleIndices[pathIndex]];
  const style = document.layerTable.inheritStyle(sourceStyle, instance.style);
  const target = document.modelSpace.paths;
  target.addTransformedPath(source, pathIndex, instance.matrix);
  target.endPath(style, instance.isInDimension ? PATH_TYPES.DIMENSION : pathType);
}

function copyText(document: DxfDocument, instance: BlockInstance, entity: TextEntity): void {
  document.modelSpace.texts.push({
    text: entity.text,
    horizontalAlign: entity.horizontalAlign,
    verticalAlign: entity.verticalAlign,
    position: transformPoint3(instance.matrix, entity.position),
    direction: transformVector3(instance.matrix, entity.direction),
    heightVector: transformVector3(instance.matrix, entity.heightVector),
    style: document.layerTable.inheritStyle(entity.style, instance.style),
  });
}

/** Adds the paths, texts and skipped counts of every block instance to `document.modelSpace`. */
export function* expandBlocks(document: DxfDocument): PausableTask<void> {
  const { blocks, layerTable, modelSpace } = document;
  const size = yield* scaleProgress(measureExpansion(document), 0, 0);
  modelSpace.paths.reserveVertices(size.vertexCount - modelSpace.paths.vertexCount);
  /** Outside dimensions, whose definition points are not worth reporting as skipped. */
  const instanceCounts = new Map<Block, number>();
  let itemCount = 0;

  function* expandReference(
    reference: BlockReference,
    parent: BlockInstance | null,
  ): PausableTask<void> {
    const block = blocks.get(reference.blockKey);
    if (!block) {
      addSkippedCount(modelSpace, reference.entityType, 1);
      return;
    }
    const { pathOffsets } = block.paths;
    const cellCount = reference.columnCount * reference.rowCount;
    const style = parent ? layerTable.inheritStyle(reference.style, parent.style) : reference.style;
    const isInDimension = parent?.isInDimension || reference.entityType === "DIMENSION";
    if (!isInDimension) instanceCounts.set(block, (instanceCounts.get(block) ?? 0) + cellCount);

    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
      const cellMatrix = getCellMatrix(reference, block, cellIndex);
      const matrix = parent ? multiplyMatrices4(parent.matrix, cellMatrix) : cellMatrix;
      const instance = { block, matrix, style, isInDimension };
      if (++itemCount % ITEMS_PER_STEP === 0) yield itemCount / size.itemCount;
      for (let index = block.startPathIndex; index < block.endPathIndex; index++) {
        copyPath(document, instance, index);
        const isLong = pathOffsets[index + 1] - pathOffsets[index] >= LONG_PATH_VERTEX_COUNT;
        if (++itemCount % ITEMS_PER_STEP === 0 || isLong) yield itemCount / size.itemCount;
      }
      for (let index = 0; index < block.texts.length; index++) {
        copyText(document, instance, block.texts[index]);
        if (++itemCount % ITEMS_PER_STEP === 0) yield itemCount / size.itemCount;
      }
      for (let index = 0; index < block.references.length; index++) {
        yield* expandReference(block.references[index], instance);
      }
    }
  }

  for (const reference of modelSpace.references) yield* expandReference(reference, null);
  for (const [block, instanceCount] of instanceCounts) {
    for (const [entityType, count] of block.skippedCounts) {
      addSkippedCount(modelSpace, entityType, count * instanceCount);
    }
  }
}
