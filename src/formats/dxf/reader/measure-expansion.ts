import { DxfError } from "../dxf-error";
import { MAX_BLOCK_DEPTH, MAX_ITEM_COUNT, MAX_TEXT_COUNT, MAX_VERTEX_COUNT } from "../limits";
import type { Block, DxfDocument } from "./document";

interface ExpansionSize {
  readonly vertexCount: number;
  readonly textCount: number;
  /** The sum of paths, texts and block instances. */
  readonly itemCount: number;
  /** The number of block levels below this one. */
  readonly depth: number;
}

const EMPTY_SIZE: ExpansionSize = { vertexCount: 0, textCount: 0, itemCount: 0, depth: 0 };

/**
 * Returns the size that model space has once its blocks are expanded, or throws if that exceeds
 * a limit. It visits each block once, so a refusal costs no expansion.
 */
export function measureExpansion({ blocks, modelSpace }: DxfDocument): ExpansionSize {
  const sizes = new Map<Block, ExpansionSize>();
  const ancestors = new Set<Block>();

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
      size = measureBlock(block);
      ancestors.delete(block);
      sizes.set(block, size);
    }
    return size;
  }

  function measureBlock(block: Block): ExpansionSize {
    const { paths, startPathIndex, endPathIndex } = block;
    let vertexCount = paths.pathOffsets[endPathIndex] - paths.pathOffsets[startPathIndex];
    let textCount = block.texts.length;
    let itemCount = endPathIndex - startPathIndex + textCount;
    let depth = 0;
    for (const reference of block.references) {
      const child = blocks.get(reference.blockKey);
      const childSize = child ? getSize(child) : EMPTY_SIZE;
      const instanceCount = reference.columnCount * reference.rowCount;
      vertexCount += instanceCount * childSize.vertexCount;
      textCount += instanceCount * childSize.textCount;
      itemCount += instanceCount * (childSize.itemCount + 1);
      depth = Math.max(depth, childSize.depth + 1);
    }
    if (
      vertexCount > MAX_VERTEX_COUNT ||
      textCount > MAX_TEXT_COUNT ||
      itemCount > MAX_ITEM_COUNT
    ) {
      throw new DxfError("dxf-expansion-too-large", { vertexCount, textCount, itemCount });
    }
    return { vertexCount, textCount, itemCount, depth };
  }

  return getSize(modelSpace);
}
