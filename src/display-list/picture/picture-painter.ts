import type { Bounds } from "@/geometry/types";
import { getLayer } from "@/model/layers";
import type { Layer } from "@/model/schemas/project";

import { type ElementDrawing, type Pass, PASSES } from "../types";
import { ItemPainter } from "./item-painter";
import { MEDIUM_LIMITS } from "./media";
import { getVisibleBounds } from "./path-writer";
import { separateTexts } from "./separate-texts";
import { getStackingLevels } from "./stacking-levels";
import type { Picture, PictureOptions, PictureShape, PictureText } from "./types";

/** What the shapes have in common that are drawn as one when their stacking levels are equal. */
interface ShapeClass {
  readonly passIndex: number;
  readonly layerOrder: number;
  /** It is 0 for fills, so that they come before the lines on them. */
  readonly strokeWidth: number;
}

interface ShapeGroup extends ShapeClass {
  readonly level: number;
  readonly shapes: readonly PictureShape[];
}

interface PaintedDrawing {
  readonly layer: Layer;
  readonly shapes: { readonly shape: PictureShape; readonly shapeClass: ShapeClass }[];
  readonly texts: readonly PictureText[];
}

function compareGroups(a: ShapeGroup, b: ShapeGroup): number {
  return (
    a.passIndex - b.passIndex ||
    a.layerOrder - b.layerOrder ||
    a.level - b.level ||
    a.strokeWidth - b.strokeWidth
  );
}

function mergeGroup({ shapes }: ShapeGroup): readonly PictureShape[] {
  const paths = shapes.filter((shape) => shape.kind === "path");
  if (paths.length <= 1) return shapes;
  return [{ ...paths[0], pathData: paths.map((path) => path.pathData).join("") }];
}

function getStyleKey(shape: PictureShape): string {
  if (shape.kind !== "path") return shape.kind;
  const { fill, fillOpacity, stroke, strokeOpacity, strokeWidth, dashArray } = shape.style;
  return [fill, fillOpacity, stroke, strokeOpacity, strokeWidth, dashArray].join();
}

/** Paints display lists for one camera or page. It paints each drawing only once. */
export class PicturePainter {
  readonly options: PictureOptions;
  /** The part of the view's plane that the picture shows. */
  readonly visibleBounds: Bounds;
  private readonly itemPainter: ItemPainter;
  private readonly classesByKey = new Map<string, ShapeClass>();
  private readonly paintedDrawings = new WeakMap<ElementDrawing, PaintedDrawing>();

  constructor(options: PictureOptions) {
    this.options = options;
    this.visibleBounds = getVisibleBounds(options.matrix, options.size);
    this.itemPainter = new ItemPainter(options);
  }

  /** Merges paths of one pass, layer and style, so that the picture has few of them. */
  paintDrawings(drawings: readonly ElementDrawing[], layers: readonly Layer[]): Picture {
    const levels = getStackingLevels(drawings);
    const shapesByClass = new Map<ShapeClass, PictureShape[][]>();
    const allTexts: PictureText[] = [];
    for (let drawingIndex = 0; drawingIndex < drawings.length; drawingIndex++) {
      const { shapes, texts } = this.paintDrawing(drawings[drawingIndex], layers);
      for (let index = 0; index < texts.length; index++) allTexts.push(texts[index]);
      for (let index = 0; index < shapes.length; index++) {
        const { shape, shapeClass } = shapes[index];
        const shapesByLevel = shapesByClass.get(shapeClass) ?? [];
        if (shapesByLevel.length === 0) shapesByClass.set(shapeClass, shapesByLevel);
        (shapesByLevel[levels[drawingIndex]] ??= []).push(shape);
      }
    }
    const groups = Array.from(shapesByClass).flatMap(([shapeClass, shapesByLevel]) =>
      shapesByLevel.flatMap((shapes, level) => ({ ...shapeClass, level, shapes })),
    );
    const { maxTextCount } = MEDIUM_LIMITS[this.options.medium];
    return {
      shapes: groups.sort(compareGroups).flatMap(mergeGroup),
      texts: separateTexts(allTexts)
        .sort((a, b) => b.fontSize - a.fontSize)
        .slice(0, maxTextCount),
    };
  }

  /** Does most work of `paintDrawings` one drawing at a time, and yields its progress from 0 to 1. */
  *prepareDrawings(
    drawings: readonly ElementDrawing[],
    layers: readonly Layer[],
  ): Generator<number, void, void> {
    for (let index = 0; index < drawings.length; index++) {
      this.paintDrawing(drawings[index], layers);
      yield index / drawings.length;
    }
  }

  private paintDrawing(drawing: ElementDrawing, layers: readonly Layer[]): PaintedDrawing {
    const layer = getLayer({ layers }, drawing.element.layerId);
    const cachedDrawing = this.paintedDrawings.get(drawing);
    if (cachedDrawing?.layer === layer) return cachedDrawing;

    const shapes: PaintedDrawing["shapes"] = [];
    let texts: readonly PictureText[] = [];
    for (const item of drawing.items) {
      const paintedItem = this.itemPainter.paintItem(item, layer.color);
      if (paintedItem.texts) texts = texts.concat(paintedItem.texts);
      for (const shape of paintedItem.shapes ?? []) {
        if (shape.kind !== "image" && shape.pathData === "") continue;
        shapes.push({ shape, shapeClass: this.getShapeClass(shape, paintedItem.pass, layer) });
      }
    }
    const paintedDrawing = { layer, shapes, texts };
    this.paintedDrawings.set(drawing, paintedDrawing);
    return paintedDrawing;
  }

  private getShapeClass(shape: PictureShape, pass: Pass, layer: Layer): ShapeClass {
    const layerOrder = pass === "surface" ? 0 : layer.order;
    const key = layerOrder + pass + getStyleKey(shape);
    const cachedClass = this.classesByKey.get(key);
    if (cachedClass) return cachedClass;
    const strokeWidth =
      (shape.kind === "path" && !shape.style.fill && shape.style.strokeWidth) || 0;
    const shapeClass = { passIndex: PASSES.indexOf(pass), layerOrder, strokeWidth };
    this.classesByKey.set(key, shapeClass);
    return shapeClass;
  }
}
