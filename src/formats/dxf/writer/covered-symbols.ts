import type { DisplayItem, ElementDrawing, ShapeItem } from "@/display-list/types";
import type { PausableTask } from "@/formats/time-slices";
import { doBoundsIntersect, expandBounds, getBounds } from "@/geometry/bounds";
import { isPointInPolygon, toClosedPolylines } from "@/geometry/polygon";
import { getSegments } from "@/geometry/segment";
import { chainSegments } from "@/geometry/segment-chaining";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Point2, Polygon, Polyline } from "@/geometry/types";
import { getLayer } from "@/model/layers";
import type { Layer } from "@/model/schemas/project";

import { createPolygonSearch, splitSegments } from "./polygon-overlaps";

/** Returns every line that `item` strokes. */
export function getShapeLines({ polylines = [], polygons = [], stroke }: ShapeItem): Polyline[] {
  return stroke ? polylines.concat(polygons.flatMap(toClosedPolylines)) : [];
}

function isSymbolItem(item: DisplayItem): item is ShapeItem {
  return item.kind === "shape" && item.pass === "symbol";
}

/** Returns the parts of `polyline` that are outside `covers` or on their outline. */
function clipPolyline(polyline: Polyline, covers: readonly Polygon[]): Polyline[] {
  if (covers.length === 0) return [polyline];
  const isCovered = (point: Point2) => covers.some((cover) => isPointInPolygon(point, cover));
  const parts = splitSegments(getSegments(polyline), covers);
  const visibleParts = parts.filter(
    ({ leftPoint, rightPoint }) => !isCovered(leftPoint) || !isCovered(rightPoint),
  );
  return visibleParts.length === parts.length ? [polyline] : chainSegments(visibleParts);
}

/**
 * Removes the lines of each symbol that another covers, such as a chair's seat under a table.
 * The canvas paints over them, which a file of lines cannot.
 */
export function* removeCoveredLines(
  drawings: readonly ElementDrawing[],
  layers: readonly Layer[],
): PausableTask<ElementDrawing[]> {
  const symbols = drawings
    .filter((drawing) => drawing.items.some(isSymbolItem))
    .map((drawing) => ({
      drawing,
      layerOrder: getLayer({ layers }, drawing.element.layerId).order,
      order: drawing.stackingOrder ?? 0,
    }))
    .sort((a, b) => a.layerOrder - b.layerOrder || a.order - b.order)
    .map(({ drawing }) => drawing);
  yield 0;
  const covers = symbols.flatMap(({ items }, symbolIndex) =>
    items
      .flatMap((item) => (isSymbolItem(item) && item.fill === "paper" ? (item.polygons ?? []) : []))
      .map((polygon) => ({
        polygon,
        symbolIndex,
        interior: expandBounds(getBounds(polygon.boundary), -PLANE_TOLERANCE),
      })),
  );
  yield 0;
  const findCovers = createPolygonSearch(covers.map(({ polygon }) => polygon));

  const clippedDrawings = new Map<ElementDrawing, ElementDrawing>();
  for (let index = 0; index < symbols.length; index++) {
    yield index / symbols.length;
    const symbol = symbols[index];
    const higherCovers = findCovers(symbol.bounds)
      .map((coverIndex) => covers[coverIndex])
      .filter(({ symbolIndex }) => symbolIndex > index);
    if (higherCovers.length === 0) continue;
    const clipLine = (polyline: Polyline) => {
      const bounds = getBounds(polyline.points);
      const nearCovers = higherCovers.filter(({ interior }) => doBoundsIntersect(interior, bounds));
      return clipPolyline(
        polyline,
        nearCovers.map(({ polygon }) => polygon),
      );
    };
    const items = symbol.items.map((item) =>
      isSymbolItem(item)
        ? { ...item, polygons: [], polylines: getShapeLines(item).flatMap(clipLine) }
        : item,
    );
    clippedDrawings.set(symbol, { ...symbol, items });
  }
  return drawings.map((drawing) => clippedDrawings.get(drawing) ?? drawing);
}
