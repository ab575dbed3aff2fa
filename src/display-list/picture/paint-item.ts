import { multiplyMatrices2 } from "@/geometry/matrix2";

import type { DisplayItem, ImageItem, Paint, ShapeItem } from "../types";
import { MEDIUM_LIMITS } from "./media";
import { paintDimension } from "./paint-dimension";
import { paintFill } from "./paint-fill";
import { paintImportedDrawing } from "./paint-imported-drawing";
import { PathWriter } from "./path-writer";
import { layOutText, type TextBlock } from "./text-layout";
import type { PaintedItem, PictureImage, PictureOptions, PicturePath } from "./types";

type PaintResolver = (paint: Paint) => string;

function paintShape(
  item: ShapeItem,
  getColor: PaintResolver,
  options: PictureOptions,
): PicturePath {
  const writer = new PathWriter(options);
  for (const polygon of item.polygons ?? []) writer.addPolygon(polygon);
  for (const polyline of item.polylines ?? []) writer.addPolyline(polyline);
  const strokeWidth = (item.strokeWidth ?? 1) * MEDIUM_LIMITS[options.medium].lineWidthScale;
  return {
    kind: "path",
    pathData: writer.getPathData(),
    style: {
      fill: item.fill && getColor(item.fill),
      fillOpacity: item.fillOpacity,
      stroke: item.stroke && getColor(item.stroke),
      strokeWidth,
      dashArray: item.isDashed ? [3 + 2 * strokeWidth, 2 + 2 * strokeWidth] : undefined,
    },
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
      return { pass: "fill", shapes: paintFill(item, options) };
    case "imported-drawing":
      return paintImportedDrawing(item, options);
    case "image":
      return { pass: "underlay", shapes: [paintImage(item, options)] };
    case "dimension":
      return paintDimension(item, getColor("layer"), options);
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
