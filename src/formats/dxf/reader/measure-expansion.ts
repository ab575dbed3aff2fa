import type { PausableTask } from "@/formats/time-slices";

import { DxfError } from "../dxf-error";
import { MAX_BLOCK_DEPTH, MAX_ITEM_COUNT, MAX_TEXT_COUNT, MAX_VERTEX_COUNT } from "../limits";
import type { Block, BlockReference, DxfDocument } from "./document";

interface ExpansionSize {
  readonly vertexCount: number;
  readonly textCount: number;
  /** The sum of paths, texts and block instances. */
  readonly itemCount: number;
  /** The number of block levels below this one. */
  readonly depth: number;
}

const REFERENCES_PER_STEP = 4096;

const EMPTY_SIZE: ExpansionSize = { vertexCount: 0, textCount: 0, itemCount: 0, depth: 0 };

function getOwnSize({ paths, startPathIndex, endPathIndex, texts }: Block): ExpansionSize {
  return {
    vertexCount: paths.pathOffsets[endPathIndex] - paths.pathOffsets[startPathIndex],
    textCount: texts.length,
    itemCount: endPathIndex - startPathIndex + texts.length,
    depth: 0,
  };
}

function assertSizeInLimits({ vertexCount, textCount, itemCount }: ExpansionSize): void {
  if (vertexCount > MAX_VERTEX_COUNT || textCount > MAX_TEXT_COUNT || itemCount > MAX_ITEM_COUNT) {
    throw new DxfError("dxf-expansion-too-large", { vertexCount, textCount, itemCount });
  }
}

/**
 * Returns the size that model space has once its blocks are expanded, or throws if that exceeds
 * a limit. It visits each block once, so a refusal costs no expansion.
 */
export function* measureExpansion({
  blocks,
  modelSpace,
}: DxfDocument): PausableTask<ExpansionSize> {
  const sizes = new Map<Block, ExpansionSize>();
  const ancestors = new Set([modelSpace]);

  function getSize(block: Block): ExpansionSize {
    if (ancestors.has(block)) {
      throw new DxfError("dxf-block-self-reference", { blockName: block.name });
    }
    let size = sizes.get(block);
    if (ancestors.size + (size?.depth ?? 0) > MAX_BLOCK_DEPTH) {
      throw new DxfError("dxf-block-nesting-too-deep", { maxDepth: MAX_BLOCK_DEPTH });
    }
    if (!size) {
      ancestors.add(block);
      size = addReferences(getOwnSize(block), block.references);
      assertSizeInLimits(size);
      ancestors.delete(block);
      sizes.set(block, size);
    }
    return size;
  }

  function addReferences(
    size: ExpansionSize,
    references: readonly BlockReference[],
  ): ExpansionSize {
    let { vertexCount, textCount, itemCount, depth } = size;
    for (const reference of references) {
      const child = blocks.get(reference.blockKey);
      const childSize = child ? getSize(child) : EMPTY_SIZE;
      const instanceCount = reference.columnCount * reference.rowCount;
      vertexCount += instanceCount * childSize.vertexCount;
      textCount += instanceCount * childSize.textCount;
      itemCount += instanceCount * (childSize.itemCount + 1);
      depth = Math.max(depth, childSize.depth + 1);
    }
    return { vertexCount, textCount, itemCount, depth };
  }

  const { references } = modelSpace;
  let totalSize = getOwnSize(modelSpace);
  for (let start = 0; start < references.length; start += REFERENCES_PER_STEP) {
    totalSize = addReferences(totalSize, references.slice(start, start + REFERENCES_PER_STEP));
    yield start / references.length;
  }
  assertSizeInLimits(totalSize);
  return totalSize;
}
