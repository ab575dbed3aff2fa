import type { SequenceIndex } from "@/geometry/sequence-index";
import type { Bounds, Point2 } from "@/geometry/types";

import { mixColors } from "./color";

const MUTING_COLOR = "#787A82";
const MUTING_FRACTION = 0.7;

/** Bits of `ParsedDrawing.vertexFlags`. */
export const VERTEX_IS_CORNER = 1;
export const VERTEX_STARTS_STRAIGHT_SEGMENT = 2;

/** A drawing has at most this many colours, so that it merges into few paths on the canvas. */
export const MAX_DRAWING_COLOR_COUNT = 32;

export interface DrawingLayer {
  readonly name: string;
  readonly color: string;
  /** False for a layer that is off or frozen in the file. */
  readonly visible: boolean;
}

export interface DrawingText {
  /** Plain text. Lines are separated by `\n`. */
  readonly text: string;
  readonly position: Point2;
  /** The height of a capital letter. */
  readonly height: number;
  /** Counter-clockwise, in degrees. */
  readonly rotation: number;
  readonly horizontalAlign: "left" | "center" | "right";
  /** `baseline` is that of the last line. */
  readonly verticalAlign: "top" | "middle" | "baseline";
  readonly layerIndex: number;
  readonly colorIndex: number;
}

/**
 * A DXF file as flat polylines and texts, in the file's own units and coordinates, with blocks
 * expanded and curves sampled. A closed path repeats its first vertex at its end.
 */
export interface ParsedDrawing {
  /** The x, y pairs of all vertices. */
  readonly coordinates: Float64Array;
  readonly vertexFlags: Uint8Array;
  /** Path `i` has the vertices from `pathOffsets[i]` up to, but excluding, `pathOffsets[i + 1]`. */
  readonly pathOffsets: Uint32Array;
  readonly pathLayerIndices: Uint32Array;
  readonly pathColorIndices: Uint8Array;
  readonly pathEntityTypeIndices: Uint8Array;
  /** The bounds of each path. Null when the drawing has only text. */
  readonly pathIndex: SequenceIndex | null;
  readonly texts: readonly DrawingText[];
  /** The layers that have content, in the order of the file's layer table. */
  readonly layers: readonly DrawingLayer[];
  /** `#RRGGBB`. */
  readonly colors: readonly string[];
  /** Indexed by `pathEntityTypeIndices`. It can list types that no path has. */
  readonly entityTypes: readonly string[];
  /**
   * The size of what is drawn: the paths on the layers that are visible in the file, without
   * dimensions or texts. Equal to `contentBounds` when there is no such path.
   */
  readonly bounds: Bounds;
  /** Of every path and text position, on all layers. */
  readonly contentBounds: Bounds;
  /** From the units header. Null when the file states no unit. */
  readonly headerMetersPerUnit: number | null;
  /** The number of entities that were not imported, by entity type. */
  readonly skippedCounts: Readonly<Record<string, number>>;
}

/** Returns the vertices of one path, in the file's units and coordinates. */
export function getDrawingPathPoints(drawing: ParsedDrawing, pathIndex: number): Point2[] {
  const { coordinates, pathOffsets } = drawing;
  const points: Point2[] = [];
  for (let index = pathOffsets[pathIndex]; index < pathOffsets[pathIndex + 1]; index++) {
    points.push([coordinates[2 * index], coordinates[2 * index + 1]]);
  }
  return points;
}

/** CAD programs draw black and white in the opposite of their background. */
export function isForegroundColor(color: string): boolean {
  return color === "#FFFFFF" || color === "#000000";
}

/** Mutes a saturated CAD colour, so that the user's own work stands out on light and dark paper. */
export function muteDrawingColor(color: string): string {
  return isForegroundColor(color) ? color : mixColors(color, MUTING_COLOR, MUTING_FRACTION);
}
