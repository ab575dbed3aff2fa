import Flatbush from "flatbush";

import { expandBounds } from "@/geometry/bounds";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds } from "@/geometry/types";
import { memoizeByIdentity } from "@/model/identity-cache";
import { getLayer } from "@/model/layers";
import type { Layer } from "@/model/schemas/project";

import { type DisplayItem, type ElementDrawing, type Paint, PASSES } from "../types";
import { MEDIUM_LIMITS } from "./media";
import { paintItem } from "./paint-item";
import { resolvePaint } from "./palette";
import { getVisibleBounds } from "./path-writer";
import { separateTexts } from "./separate-texts";
import type { Picture, PictureOptions, PictureShape, PictureText } from "./types";

/** Shapes that are drawn as one. `sortKey` is compared item by item. */
interface ShapeGroup {
  readonly sortKey: readonly number[];
  readonly shapes: PictureShape[];
}

/** Gives each drawing that has a `stackingOrder` a level above all those that it overlaps. */
function getStackingLevels(drawings: readonly ElementDrawing[]): Map<ElementDrawing, number> {
  const levels = new Map<ElementDrawing, number>();
  const stackedDrawings = drawings
    .filter((drawing) => drawing.stackingOrder !== undefined)
    .sort((a, b) => (a.stackingOrder ?? 0) - (b.stackingOrder ?? 0));
  if (stackedDrawings.length === 0) return levels;
  const tree = new Flatbush(stackedDrawings.length);
  for (const { bounds } of stackedDrawings) {
    tree.add(bounds.minX, bounds.minY, bounds.maxX, bounds.maxY);
  }
  tree.finish();
  for (const drawing of stackedDrawings) {
    const { minX, minY, maxX, maxY } = expandBounds(drawing.bounds, -PLANE_TOLERANCE);
    let level = 0;
    for (const index of tree.search(minX, minY, maxX, maxY)) {
      level = Math.max(level, (levels.get(stackedDrawings[index]) ?? -1) + 1);
    }
    levels.set(drawing, level);
  }
  return levels;
}

function compareGroups(a: ShapeGroup, b: ShapeGroup): number {
  const index = a.sortKey.findIndex((value, keyIndex) => value !== b.sortKey[keyIndex]);
  return index < 0 ? 0 : a.sortKey[index] - b.sortKey[index];
}

function mergeGroup({ shapes }: ShapeGroup): PictureShape[] {
  const paths = shapes.filter((shape) => shape.kind === "path");
  if (paths.length === 0) return shapes;
  return [{ ...paths[0], pathData: paths.map((path) => path.pathData).join("") }];
}

const getStyleKey = memoizeByIdentity((shape: PictureShape) =>
  shape.kind === "path" ? JSON.stringify(shape.style) : shape.kind,
);

/** Paints display lists for one camera or page. An item that it has painted before costs nothing. */
export class PicturePainter {
  readonly options: PictureOptions;
  /** The part of the view's plane that the picture shows. */
  readonly visibleBounds: Bounds;
  private readonly colorsByPaint = new Map<string, string>();

  private readonly getPaintedItem = memoizeByIdentity((item: DisplayItem, layerColor: string) =>
    paintItem(item, (paint) => this.getColor(paint, layerColor), this.options),
  );

  constructor(options: PictureOptions) {
    this.options = options;
    this.visibleBounds = getVisibleBounds(options.matrix, options.size);
  }

  /** Merges paths of one pass, layer and style, so that the picture has few of them. */
  paintDrawings(drawings: readonly ElementDrawing[], layers: readonly Layer[]): Picture {
    const stackingLevels = getStackingLevels(drawings);
    const groups = new Map<string, ShapeGroup>();
    const texts: PictureText[] = [];
    for (const drawing of drawings) {
      const layer = getLayer({ layers }, drawing.element.layerId);
      const level = stackingLevels.get(drawing) ?? 0;
      for (const item of drawing.items) {
        const paintedItem = this.getPaintedItem(item, layer.color);
        for (const text of paintedItem.texts ?? []) texts.push(text);
        for (const shape of paintedItem.shapes ?? []) {
          if (shape.kind !== "image" && shape.pathData === "") continue;
          // Fills have no stroke width, so they come before the lines on them.
          const strokeWidth =
            (shape.kind === "path" && !shape.style.fill && shape.style.strokeWidth) || 0;
          const layerOrder = paintedItem.pass === "surface" ? 0 : layer.order;
          const sortKey = [PASSES.indexOf(paintedItem.pass), layerOrder, level, strokeWidth];
          const groupKey = sortKey.join() + getStyleKey(shape);
          const group = groups.get(groupKey);
          if (group) group.shapes.push(shape);
          else groups.set(groupKey, { sortKey, shapes: [shape] });
        }
      }
    }
    const { maxTextCount } = MEDIUM_LIMITS[this.options.medium];
    return {
      shapes: Array.from(groups.values()).sort(compareGroups).flatMap(mergeGroup),
      texts: separateTexts(texts)
        .sort((a, b) => b.fontSize - a.fontSize)
        .slice(0, maxTextCount),
    };
  }

  private getColor(paint: Paint, layerColor: string): string {
    const key = paint === "layer" ? layerColor : paint;
    const color =
      this.colorsByPaint.get(key) ?? resolvePaint(paint, layerColor, this.options.palette);
    this.colorsByPaint.set(key, color);
    return color;
  }
}
