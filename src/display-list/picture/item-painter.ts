import { multiplyMatrices2 } from "@/geometry/matrix2";
import { mixColors } from "@/model/color";
import { memoizeByIdentity } from "@/model/identity-cache";

import type { DisplayItem, FillItem, ImageItem, Paint, ShapeItem } from "../types";
import { MEDIUM_LIMITS } from "./media";
import { paintDimension } from "./paint-dimension";
import { paintFill } from "./paint-fill";
import { paintImportedDrawing } from "./paint-imported-drawing";
import { paintRoomTag } from "./paint-room-tag";
import { resolvePaint } from "./palette";
import { PathWriter } from "./path-writer";
import { layOutText, type TextBlock } from "./text-layout";
import type { PaintedItem, Palette, PictureImage, PictureOptions, PicturePath } from "./types";

const tintPaper = memoizeByIdentity((item: FillItem, { paper, ink }: Palette): FillItem => {
  const colorB = mixColors(paper, item.fill.colorA, 0.3);
  const colorA = mixColors(mixColors(paper, item.fill.colorA, 0.4), ink, 0.07);
  return {
    ...item,
    fill: { ...item.fill, colorA: item.fill.mode === "solid" ? colorB : colorA, colorB },
  };
});

function paintImage({ image, matrix }: ImageItem, options: PictureOptions): PictureImage {
  const { width, height, storedPath, opacity } = image;
  const unitSquareToPlane = multiplyMatrices2(matrix, [width, 0, 0, -height, 0, height]);
  return {
    kind: "image",
    storedPath,
    opacity,
    matrix: multiplyMatrices2(options.matrix, unitSquareToPlane),
  };
}

/** Paints single display items for one camera or page. */
export class ItemPainter {
  private readonly writer: PathWriter;
  private readonly colorsByKey = new Map<string, string>();

  constructor(private readonly options: PictureOptions) {
    this.writer = new PathWriter(options);
  }

  paintItem(item: DisplayItem, layerColor: string): PaintedItem {
    const { options } = this;
    switch (item.kind) {
      case "shape":
        return { pass: item.pass, shapes: this.paintShape(item, layerColor) };
      case "fill":
        return {
          pass: "fill",
          shapes: paintFill(item.isTint ? tintPaper(item, options.palette) : item, options),
        };
      case "imported-drawing":
        return paintImportedDrawing(item, options);
      case "image":
        return { pass: "underlay", shapes: [paintImage(item, options)] };
      case "dimension":
        return paintDimension(item, this.getColor("layer", layerColor), options);
      case "room-tag":
        return { pass: "annotation", texts: paintRoomTag(item, options) };
      case "text": {
        const block: TextBlock = {
          ...item,
          position: item.center,
          horizontalAlign: "center",
          verticalAlign: "middle",
        };
        const color = this.getColor("layer", layerColor);
        return { pass: "annotation", texts: layOutText(block, options.matrix, color, options) };
      }
    }
  }

  private paintShape(item: ShapeItem, layerColor: string): PicturePath[] {
    const { writer } = this;
    const { polygons = [], polylines = [] } = item;
    writer.clearPath();
    for (let index = 0; index < polygons.length; index++) writer.addPolygon(polygons[index]);
    for (let index = 0; index < polylines.length; index++) writer.addPolyline(polylines[index]);
    const strokeWidth = (item.strokeWidth ?? 1) * MEDIUM_LIMITS[this.options.medium].lineWidthScale;
    const style = {
      fill: item.fill && this.getColor(item.fill, layerColor, item.tintFraction),
      fillOpacity: item.fillOpacity,
      stroke: item.stroke && this.getColor(item.stroke, layerColor),
      strokeWidth,
      dashArray: item.isDashed ? [3 + 2 * strokeWidth, 2 + 2 * strokeWidth] : undefined,
    };
    return [{ kind: "path", pathData: writer.getPathData(), style }];
  }

  private getColor(paint: Paint, layerColor: string, tintFraction?: number): string {
    const key = (paint === "layer" ? layerColor : paint) + (tintFraction ?? "");
    const cachedColor = this.colorsByKey.get(key);
    if (cachedColor) return cachedColor;
    const { palette } = this.options;
    const fullColor = resolvePaint(paint, layerColor, palette);
    const color = tintFraction ? mixColors(palette.paper, fullColor, tintFraction) : fullColor;
    this.colorsByKey.set(key, color);
    return color;
  }
}
