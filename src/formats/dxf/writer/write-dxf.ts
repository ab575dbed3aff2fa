import type { RoomTagItem, TextItem } from "@/display-list/types";
import { findLargestScale } from "@/formats/drawing-scales";
import { ExportError } from "@/formats/export-error";
import type { ExportSource } from "@/formats/export-source";
import { mapTasks, type PausableTask, scaleProgress } from "@/formats/time-slices";
import { getBoundsSize } from "@/geometry/bounds";
import type { Point2 } from "@/geometry/types";
import { addVectors } from "@/geometry/vector2";
import { CAP_HEIGHT_RATIO } from "@/model/label";
import { formatArea, type LengthFormat, METERS_PER_UNIT } from "@/model/units";

import { arrangeViews, type PlacedView } from "./arrange-views";
import { buildViews, type DxfView, isDxfElement, type LayerItem } from "./build-views";
import { getShapeLines } from "./covered-symbols";
import { DimensionWriter } from "./dimension-writer";
import { encodeLayerNames } from "./encode-strings";
import { GroupWriter } from "./group-writer";
import { writePolyline, writeText } from "./write-entities";
import { getColorIndex, writeHeader, writeTables } from "./write-tables";

/** In metres on paper: capitals are 2.5 mm high when the largest view is plotted on A3. */
const PLOTTED_FONT_SIZE = 0.0025 / CAP_HEIGHT_RATIO;
const PLOTTED_VIEW_SIZE = 0.28;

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

/** Writes an ASCII R12 file in the project's unit. Throws an `ExportError` if it would be empty. */
export function* writeDxf(
  { project, elements, lengthFormat, labels }: ExportSource,
  { includesOutlines }: DxfOptions,
): PausableTask<Uint8Array> {
  const dxfElements = elements.filter((element) => isDxfElement(element, includesOutlines));
  const views = yield* scaleProgress(buildViews(dxfElements, project.layers), 0, 0.7);
  if (views.length === 0) throw new ExportError("dxf-nothing-to-export");
  const fontSize = chooseFontSize(views);
  const { placedViews, bounds } = arrangeViews(views, fontSize, labels);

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

  function writeItem({ item, layerId, isSymbol }: LayerItem, offset: Point2): void {
    const layerName = layerNames[layerIds.indexOf(layerId)];
    if (item.kind === "dimension") {
      dimensionWriter.addDimension(item, offset, { layerName });
    } else if (item.kind === "text") {
      writeText(entities, { ...item, center: addVectors(item.center, offset) }, { layerName });
    } else if (item.kind === "room-tag") {
      writeItem({ item: toTextItem(item, fontSize, lengthFormat), layerId }, offset);
    } else if (item.kind === "shape" && item.stroke) {
      const { stroke, isDashed } = item;
      const colorIndex = stroke.startsWith("#") ? getColorIndex(stroke) : undefined;
      const style = { layerName, colorIndex, isDashed, isSymbol };
      for (const { points, closed } of getShapeLines(item)) {
        const movedPoints = points.map((point) => addVectors(point, offset));
        writePolyline(entities, { points: movedPoints, closed }, style);
      }
    }
  }

  function* writeView({ items, offset }: PlacedView): PausableTask<void> {
    for (let index = 0; index < items.length; index++) {
      writeItem(items[index], offset);
      yield index / items.length;
    }
  }

  yield* scaleProgress(mapTasks(placedViews, writeView), 0.7, 1);
  blocks.endSection();
  entities.endSection().beginRecord("EOF");
  return GroupWriter.joinGroups([preamble, blocks, entities]);
}
