import { multiplyMatrices2 } from "@/geometry/matrix2";
import { mixColors } from "@/model/color";

import type { DisplayItem, FillItem, ImageItem, Paint, ShapeItem } from "../types";
import { MEDIUM_LIMITS } from "./media";
import { paintDimension } from "./paint-dimension";
import { paintFill } from "./paint-fill";
import { paintImportedDrawing } from "./paint-imported-drawing";
import { paintRoomTag } from "./paint-room-tag";
import { PathWriter } from "./path-writer";
import { layOutText, type TextBlock } from "./text-layout";
import type { PaintedItem, Palette, PictureImage, PictureOptions, PicturePath } from "./types";

type PaintResolver = (paint: Paint) => string;

function paintShape(
  item: ShapeItem,
  getColor: PaintResolver,
  options: PictureOptions,
): PicturePath {
  const writer = new PathWriter(options);
  for (const polygon of item.polygons ?? []) writer.addPolygon(polygon);
  for (const polyline of item.polylines ?? []) writer.addPolyline(polyline);
  const fill = item.fill && getColor(item.fill);
  const strokeWidth = (item.strokeWidth ?? 1) * MEDIUM_LIMITS[options.medium].lineWidthScale;
  return {
    kind: "path",
    pathData: writer.getPathData(),
    style: {
      fill:
        fill && item.tintFraction
          ? mixColors(options.palette.paper, fill, item.tintFraction)
          : fill,
      fillOpacity: item.fillOpacity,
      stroke: item.stroke && getColor(item.stroke),
      strokeWidth,
      dashArray: item.isDashed ? [3 + 2 * strokeWidth, 2 + 2 * strokeWidth] : undefined,
    },
  };
}

function tintPaper(item: FillItem, { paper, ink }: Palette): FillItem {
  const colorB = mixColors(paper, item.fill.colorA, 0.3);
  const colorA = mixColors(mixColors(paper, item.fill.colorA, 0.4), ink, 0.07);
  return {
    ...item,
    fill: { ...item.fill, colorA: item.fill.mode === "solid" ? colorB : colorA, colorB },
  };
}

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

export function paintItem(
  item: DisplayItem,
  getColor: PaintResolver,
  options: PictureOptions,
): PaintedItem {
  switch (item.kind) {
    case "shape":
      return { pass: item.pass, shapes: [paintShape(item, getColor, options)] };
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
      return paintDimension(item, getColor("layer"), options);
    case "room-tag":
      return { pass: "annotation", texts: paintRoomTag(item, options) };
    case "text": {
      const block: TextBlock = {
        ...item,
        position: item.center,
        horizontalAlign: "center",
        verticalAlign: "middle",
      };
      const texts = layOutText(block, options.matrix, getColor("layer"), options);
      return { pass: "annotation", texts };
    }
  }
}
