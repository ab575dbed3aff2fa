import type { DisplayItem, RoomTagItem, TextItem } from "@/display-list/types";
import { findLargestScale } from "@/formats/drawing-scales";
import { ExportError } from "@/formats/export-error";
import type { ExportSource } from "@/formats/export-source";
import { mapTasks, type PausableTask, scaleProgress } from "@/formats/time-slices";
import {
  EMPTY_BOUNDS,
  getBoundsCenter,
  getBoundsSize,
  isBoundsEmpty,
  mergeBounds,
  transformBounds,
} from "@/geometry/bounds";
import { composeMatrix2 } from "@/geometry/matrix2";
import { toClosedPolylines } from "@/geometry/polygon";
import type { Bounds, Point2 } from "@/geometry/types";
import { addVectors } from "@/geometry/vector2";
import { CAP_HEIGHT_RATIO, estimateTextWidth } from "@/model/label";
import { formatArea, type LengthFormat, METERS_PER_UNIT } from "@/model/units";

import { buildViews, type DxfView, isDxfElement } from "./build-views";
import { DimensionWriter } from "./dimension-writer";
import { encodeLayerNames } from "./encode-strings";
import { GroupWriter } from "./group-writer";
import { writePolyline, writeText } from "./write-entities";
import { getColorIndex, writeHeader, writeTables } from "./write-tables";

/** In metres on paper: capitals are 2.5 mm high when the largest view is plotted on A3. */
const PLOTTED_FONT_SIZE = 0.0025 / CAP_HEIGHT_RATIO;
const PLOTTED_VIEW_SIZE = 0.28;

// As multiples of the font size of dimensions.
const TITLE_FONT_SIZE = 1.6;
const TITLE_DISTANCE = 4;
const VIEW_GAP = 10;

export interface DxfOptions {
  /** Adds the outlines of everything that has a body, such as walls, solids and furniture. */
  readonly includesOutlines: boolean;
}

function chooseFontSize(views: readonly DxfView[]): number {
  const sizes = views.flatMap((view) => getBoundsSize(view.bounds));
  const doesFit = (scale: number) => sizes.every((size) => size / scale <= PLOTTED_VIEW_SIZE);
  return PLOTTED_FONT_SIZE * findLargestScale(doesFit);
}

function toTextItem(
  { name, area, center }: RoomTagItem,
  fontSize: number,
  format: LengthFormat,
): TextItem {
  const text = area === null ? name : `${name}\n${formatArea(area, format.decimalSeparator)}`;
  return { kind: "text", text, center, height: fontSize * CAP_HEIGHT_RATIO, rotation: 0 };
}

/** Adds `title` above the view, on the layer of its first item. */
function addTitle({ plane, bounds, items }: DxfView, title: string, fontSize: number): DxfView {
  const x = getBoundsCenter(bounds)[0];
  const y = bounds.maxY + TITLE_DISTANCE * fontSize;
  const height = TITLE_FONT_SIZE * fontSize * CAP_HEIGHT_RATIO;
  const halfWidth = estimateTextWidth(title, TITLE_FONT_SIZE * fontSize) / 2;
  const titleBounds = { minX: x - halfWidth, minY: y, maxX: x + halfWidth, maxY: y + height };
  const item: DisplayItem = { kind: "text", text: title, center: [x, y], height, rotation: 0 };
  return {
    plane,
    bounds: mergeBounds(bounds, titleBounds),
    items: [...items, { layerId: items[0].layerId, item }],
  };
}

/** Plans keep their coordinates. Elevations follow to the right, moved by whole metres. */
function arrangeViews(
  views: readonly DxfView[],
  gap: number,
): { offsets: Point2[]; bounds: Bounds } {
  const groundY = views[0].plane.kind === "ground" ? Math.round(views[0].bounds.minY) : 0;
  const offsets: Point2[] = [];
  let bounds = EMPTY_BOUNDS;
  for (const view of views) {
    const isFixed = view.plane.kind === "ground" || isBoundsEmpty(bounds);
    const offset: Point2 = isFixed
      ? [0, 0]
      : [Math.ceil(bounds.maxX + gap - view.bounds.minX), groundY];
    offsets.push(offset);
    bounds = mergeBounds(bounds, transformBounds(composeMatrix2(offset), view.bounds));
  }
  return { offsets, bounds };
}

/** Writes an ASCII R12 file in the project's unit. Throws an `ExportError` if it would be empty. */
export function* writeDxf(
  { project, elements, lengthFormat, labels }: ExportSource,
  { includesOutlines }: DxfOptions,
): PausableTask<Uint8Array> {
  const dxfElements = elements.filter((element) => isDxfElement(element, includesOutlines));
  const untitledViews = yield* scaleProgress(buildViews(dxfElements), 0, 0.5);
  if (untitledViews.length === 0) throw new ExportError("dxf-nothing-to-export");
  const fontSize = chooseFontSize(untitledViews);
  const views = untitledViews.map((view) =>
    view.plane.kind === "ground"
      ? view
      : addTitle(view, labels.getPlaneTitle(view.plane), fontSize),
  );
  const { offsets, bounds } = arrangeViews(views, VIEW_GAP * fontSize);

  const layers = project.layers.filter((layer) => layer.visible);
  const layerIds = layers.map((layer) => layer.id);
  const layerNames = encodeLayerNames(layers.map((layer) => layer.name));
  const layerColors = new Map(layers.map((layer, index) => [layerNames[index], layer.color]));
  const createWriter = () => new GroupWriter(METERS_PER_UNIT[project.unit]);
  const preamble = createWriter();
  const settings = { unit: project.unit, bounds, fontSize, layerColors };
  writeHeader(preamble, settings);
  writeTables(preamble, settings);

  const blocks = createWriter().beginSection("BLOCKS");
  const entities = createWriter().beginSection("ENTITIES");
  const dimensionWriter = new DimensionWriter(blocks, entities, fontSize, lengthFormat);

  function writeItem(item: DisplayItem, layerName: string, offset: Point2): void {
    if (item.kind === "dimension") {
      dimensionWriter.addDimension(item, offset, { layerName });
    } else if (item.kind === "text") {
      writeText(entities, { ...item, center: addVectors(item.center, offset) }, { layerName });
    } else if (item.kind === "room-tag") {
      writeItem(toTextItem(item, fontSize, lengthFormat), layerName, offset);
    } else if (item.kind === "shape" && item.stroke) {
      const { polylines = [], polygons = [], stroke, isDashed } = item;
      const colorIndex = stroke.startsWith("#") ? getColorIndex(stroke) : undefined;
      for (const { points, closed } of polylines.concat(polygons.flatMap(toClosedPolylines))) {
        const movedPoints = points.map((point) => addVectors(point, offset));
        writePolyline(
          entities,
          { points: movedPoints, closed },
          { layerName, colorIndex, isDashed },
        );
      }
    }
  }

  function* writeView({ items }: DxfView, viewIndex: number): PausableTask<void> {
    for (let index = 0; index < items.length; index++) {
      const { item, layerId } = items[index];
      writeItem(item, layerNames[layerIds.indexOf(layerId)], offsets[viewIndex]);
      yield index / items.length;
    }
  }

  yield* scaleProgress(mapTasks(views, writeView), 0.5, 1);
  blocks.endSection();
  entities.endSection().beginRecord("EOF");
  return new TextEncoder().encode(preamble.getText() + blocks.getText() + entities.getText());
}
