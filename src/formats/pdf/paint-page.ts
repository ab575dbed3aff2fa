import { PathWriter } from "@/display-list/picture/path-writer";
import { PicturePainter } from "@/display-list/picture/picture-painter";
import type { PictureOptions, PicturePath } from "@/display-list/picture/types";
import { getBoundsCenter, transformBounds } from "@/geometry/bounds";
import { getMeanScale2 } from "@/geometry/matrix2";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds, Matrix2 } from "@/geometry/types";
import { METERS_PER_UNIT } from "@/model/units";

import { isFlatElement } from "../drawing-planes";
import type { ExportSource } from "../export-source";
import type { PausableTask } from "../time-slices";
import { MILLIMETERS_TO_POINTS } from "./frame-painter";
import { layOutFrame, paintFrame } from "./page-frame";
import type { PageContent, PageLayout } from "./page-layout";
import {
  getPaperSize,
  type Page,
  PAPER_PALETTE,
  POINTS_PER_MILLIMETER,
  toPointSize,
} from "./paper";

// In points.
const GROUND_LINE_WIDTH = 1.6;
const GROUND_LINE_OVERHANG = 16;

/** Maps a view's plane to the page at 1:`scale`, with `bounds` in the middle of `drawingArea`. */
function getPageMatrix(bounds: Bounds, drawingArea: Bounds, scale: number): Matrix2 {
  const pointsPerMeter = POINTS_PER_MILLIMETER / METERS_PER_UNIT.mm / scale;
  const [planeX, planeY] = getBoundsCenter(bounds);
  const [pageX, pageY] = getBoundsCenter(drawingArea);
  const originX = pageX - planeX * pointsPerMeter;
  const originY = pageY + planeY * pointsPerMeter;
  return [pointsPerMeter, 0, 0, -pointsPerMeter, originX, originY];
}

/** Only the elevation of a model that stands on the ground has one. */
function paintGroundLine(
  { plane, bounds, drawings }: PageContent,
  options: PictureOptions,
): PicturePath[] {
  const y = -plane.origin[2];
  const standsOnGround = drawings.some(
    (drawing) =>
      !isFlatElement(drawing.element) && Math.abs(drawing.bounds.minY - y) < PLANE_TOLERANCE,
  );
  if (plane.kind === "ground" || !standsOnGround) return [];
  const overhang = GROUND_LINE_OVERHANG / getMeanScale2(options.matrix);
  const writer = new PathWriter(options);
  writer.addSegments([bounds.minX - overhang, y, bounds.maxX + overhang, y]);
  const style = { stroke: PAPER_PALETTE.ink, strokeWidth: GROUND_LINE_WIDTH };
  return [{ kind: "path", pathData: writer.getPathData(), style }];
}

export function* paintPage(
  { project, lengthFormat, labels }: ExportSource,
  { paperName, orientation, scale, contents }: PageLayout,
  pageIndex: number,
  medium: "paper" | "preview" = "paper",
): PausableTask<Page> {
  const content = contents[pageIndex];
  const paperSize = getPaperSize(paperName, orientation);
  const drawingArea = transformBounds(MILLIMETERS_TO_POINTS, layOutFrame(paperSize).drawingArea);
  const options: PictureOptions = {
    matrix: getPageMatrix(content.bounds, drawingArea, scale),
    size: toPointSize(paperSize),
    palette: PAPER_PALETTE,
    lengthFormat,
    medium,
  };
  const painter = new PicturePainter(options);
  yield* painter.prepareDrawings(content.drawings, project.layers);
  const { shapes, texts } = painter.paintDrawings(content.drawings, project.layers);
  return {
    title: content.title,
    size: options.size,
    drawing: { shapes: shapes.concat(paintGroundLine(content, options)), texts },
    drawingArea,
    frame: paintFrame(paperSize, {
      values: {
        project: project.name,
        drawing: content.title,
        scale: labels.formatScale(scale, paperName),
        unit: labels.unitName,
        date: labels.date,
        page: `${pageIndex + 1} / ${contents.length}`,
      },
      getCaption: labels.getFieldCaption,
      scale,
      decimalSeparator: lengthFormat.decimalSeparator,
      northAngle: content.plane.kind === "ground" ? project.sunStudy.northAngleDeg : null,
    }),
  };
}
