import { getBounds } from "@/geometry/bounds";
import { transformPoint2, transformPoints2, transformPolygon } from "@/geometry/matrix2";
import { getPolygonArea, toClosedPolylines } from "@/geometry/polygon";
import type { Matrix2 } from "@/geometry/types";
import { getDimensionLine } from "@/model/dimension";
import { getLabelContour } from "@/model/label";
import type { Dimension, Fill, Label, Stroke } from "@/model/schemas/elements";
import { getStrokePaint } from "@/model/stroke";

import type { ElementDrawing } from "../types";

// In each builder, `matrix` maps the element's plane to the view's.

export function buildStrokeDrawing(stroke: Stroke, matrix: Matrix2): ElementDrawing {
  const points = transformPoints2(matrix, stroke.points);
  const polylines = [{ points, closed: stroke.closed }];
  return {
    element: stroke,
    bounds: getBounds(points),
    items: [
      {
        kind: "shape",
        pass: "line",
        polylines,
        stroke: getStrokePaint(stroke),
        strokeWidth: stroke.width,
        isDashed: stroke.lineStyle === "dashed",
      },
    ],
    outlines: polylines,
    isRegionBoundary: true,
    areas: stroke.closed ? [{ boundary: points, holes: [] }] : [],
  };
}

export function buildFillDrawing(fill: Fill, matrix: Matrix2): ElementDrawing {
  const polygon = transformPolygon(matrix, fill);
  return {
    element: fill,
    bounds: getBounds(polygon.boundary),
    items: [{ kind: "fill", fill, matrix }],
    outlines: toClosedPolylines(polygon),
    areas: [polygon],
    stackingOrder: -getPolygonArea(polygon),
  };
}

export function buildDimensionDrawing(dimension: Dimension, matrix: Matrix2): ElementDrawing {
  const line = getDimensionLine(dimension);
  const points = transformPoints2(matrix, [dimension.start, dimension.end, line.start, line.end]);
  return {
    element: dimension,
    bounds: getBounds(points),
    items: [
      {
        kind: "dimension",
        measuredSegment: { start: points[0], end: points[1] },
        dimensionLine: { start: points[2], end: points[3] },
        textOverride: dimension.textOverride,
      },
    ],
    outlines: [{ points: points.slice(2), closed: false }],
  };
}

export function buildLabelDrawing(label: Label, matrix: Matrix2): ElementDrawing {
  const boundary = transformPoints2(matrix, getLabelContour(label));
  return {
    element: label,
    bounds: getBounds(boundary),
    items: [
      {
        kind: "text",
        text: label.text,
        center: transformPoint2(matrix, label.position),
        height: label.textHeight,
        rotation: label.rotation,
      },
    ],
    areas: [{ boundary, holes: [] }],
  };
}
