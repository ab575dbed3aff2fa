import type { Matrix4, Point3 } from "@/geometry/types";
import type { DrawingText } from "@/model/parsed-drawing";

import type { LayerTable, Style } from "./layer-table";
import type { PathBuffer } from "./path-buffer";

/** A text in the coordinates of its block. */
export interface TextEntity extends Pick<
  DrawingText,
  "text" | "horizontalAlign" | "verticalAlign"
> {
  readonly position: Point3;
  /** The reading direction. */
  readonly direction: Point3;
  /** From the baseline to the top of a capital letter. */
  readonly heightVector: Point3;
  readonly style: Style;
}

/** The text of a dimension that has no graphics block, before its height is known. */
export interface DimensionLabel extends Pick<TextEntity, "text" | "direction" | "style"> {
  readonly midpoint: Point3;
  readonly length: number;
}

/** An INSERT, or a DIMENSION's reference to the block that holds its graphics. */
export interface BlockReference {
  readonly entityType: "INSERT" | "DIMENSION";
  /** The key in `DxfDocument.blocks`. */
  readonly blockKey: string;
  /** Places the first instance. It applies to coordinates relative to the block's base point. */
  readonly matrix: Matrix4;
  readonly columnCount: number;
  readonly rowCount: number;
  readonly columnStep: Point3;
  readonly rowStep: Point3;
  readonly style: Style;
}

/** A block definition, or model space. */
export interface Block {
  readonly name: string;
  readonly basePoint: Point3;
  /** All block definitions share one buffer, in which each has a range of paths. */
  readonly paths: PathBuffer;
  readonly startPathIndex: number;
  endPathIndex: number;
  readonly texts: TextEntity[];
  readonly references: BlockReference[];
  readonly skippedCounts: Map<string, number>;
}

export interface DxfDocument {
  readonly layerTable: LayerTable;
  /** Keyed by upper-case name. */
  readonly blocks: Map<string, Block>;
  readonly modelSpace: Block;
  headerMetersPerUnit: number | null;
}

export function createBlock(name: string, basePoint: Point3, paths: PathBuffer): Block {
  return {
    name,
    basePoint,
    paths,
    startPathIndex: paths.pathCount,
    endPathIndex: paths.pathCount,
    texts: [],
    references: [],
    skippedCounts: new Map(),
  };
}

export function addSkippedCount(block: Block, entityType: string, count: number): void {
  block.skippedCounts.set(entityType, (block.skippedCounts.get(entityType) ?? 0) + count);
}
