import { MAX_DRAWING_COLOR_COUNT } from "@/model/parsed-drawing";

import { findNearestColorIndex, FOREGROUND_COLOR, INDEXED_COLORS } from "../color-index";
import { TRUE_COLOR_CODE } from "./group-reader";
import { ABSENT, type RecordReader } from "./record-reader";

/** An entity's colour is `0xRRGGBB` or one of these two. */
const BY_LAYER = -1;
const BY_BLOCK = -2;

const BY_BLOCK_INDEX = 0;
const BY_LAYER_INDEX = 256;
const WHITE = 0xffffff;

/** White becomes the foreground colour, since it was chosen to show on a dark background. */
export function readColor(record: RecordReader): number {
  const values = record.valuesByCode;
  if (values[62] === ABSENT && values[TRUE_COLOR_CODE] === ABSENT) return BY_LAYER;
  // A layer that is off has a negative index.
  const colorIndex = Math.abs(record.getNumber(62, BY_LAYER_INDEX));
  let color = colorIndex === BY_BLOCK_INDEX ? BY_BLOCK : (INDEXED_COLORS[colorIndex] ?? BY_LAYER);
  if (record.hasNumber(TRUE_COLOR_CODE)) color = record.getNumber(TRUE_COLOR_CODE, 0) & WHITE;
  return color === WHITE ? FOREGROUND_COLOR : color;
}

export function resolveColor(color: number, layerColor: number, blockColor: number): number {
  if (color === BY_LAYER) return layerColor;
  return color === BY_BLOCK ? blockColor : color;
}

export function formatColor(color: number): string {
  return `#${color.toString(16).toUpperCase().padStart(6, "0")}`;
}

/** The most used colours of a drawing. Any other colour maps to the nearest of them. */
export class Palette {
  readonly colors: readonly number[];
  private readonly indicesByColor = new Map<number, number>();

  constructor(useCountsByColor: ReadonlyMap<number, number>) {
    this.colors = Array.from(useCountsByColor)
      .sort((a, b) => b[1] - a[1] || a[0] - b[0])
      .slice(0, MAX_DRAWING_COLOR_COUNT)
      .map(([color]) => color);
  }

  getIndex(color: number): number {
    let index = this.indicesByColor.get(color);
    if (index === undefined) {
      index = findNearestColorIndex(this.colors, color);
      this.indicesByColor.set(color, index);
    }
    return index;
  }
}
