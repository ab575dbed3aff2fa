import { getBounds } from "@/geometry/bounds";
import { getFrameOrigin } from "@/geometry/frame";
import {
  multiplyMatrices2,
  transformPoint2,
  transformPolygon,
  transformPolylines,
} from "@/geometry/matrix2";
import { createTranslation, getMatrixColumn, IDENTITY_MATRIX4 } from "@/geometry/matrix4";
import { getProjectionMatrix, getSignedDistance, GROUND_PLANE } from "@/geometry/plane";
import { toClosedPolylines } from "@/geometry/polygon";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Matrix2 } from "@/geometry/types";
import { addScaledVector } from "@/geometry/vector2";
import { areVectorsParallel3, Z_AXIS } from "@/geometry/vector3";
import { getSweepRuns, type SweepRun } from "@/meshes/molding-path";
import { getMoldingContour, type ResolvedMolding } from "@/model/building/molding";
import { getOpeningFootprint, type ResolvedOpening } from "@/model/building/opening-fit";
import { getOpeningSymbol } from "@/model/building/opening-symbol";
import { getFurnitureMatrix } from "@/model/furniture/placement";
import { getFurnitureSymbol } from "@/model/furniture/symbol";
import type { Furniture } from "@/model/schemas/building";

import { getFramePlacement } from "../drawing-view";
import type { DrawingView, ElementDrawing, ShapeItem } from "../types";

const SYMBOL_LINE = { kind: "shape", pass: "symbol", stroke: "muted", strokeWidth: 0.8 } as const;

/** Returns the matrix from world X and Y to a plan, or null when it does not show `level`. */
export function getLevelMatrix(level: number, view: DrawingView): Matrix2 | null {
  const placement = getFramePlacement(createTranslation([0, 0, level]), view);
  return placement && !placement.isBehindPlane ? placement.matrix : null;
}

function isAboveCut(level: number, view: DrawingView): boolean {
  return getSignedDistance(view.plane, [0, 0, level]) > view.cutDistance;
}

/** An opening of this storey that the cut misses is drawn dashed, over its wall. */
export function buildOpeningPlan(
  opening: ResolvedOpening,
  view: DrawingView,
): ElementDrawing | null {
  if (!areVectorsParallel3(getMatrixColumn(opening.frame, 1), Z_AXIS)) return null;
  const sillHeight = getSignedDistance(view.plane, getFrameOrigin(opening.frame));
  const floorHeight = sillHeight - opening.sill;
  const isCut = sillHeight <= view.cutDistance && sillHeight + opening.height > view.cutDistance;
  const isOnStorey = floorHeight > -PLANE_TOLERANCE && floorHeight <= view.cutDistance;
  if (!isCut && !isOnStorey) return null;

  const matrix = getProjectionMatrix(IDENTITY_MATRIX4, view.plane);
  const footprint = transformPolygon(matrix, { boundary: getOpeningFootprint(opening), holes: [] });
  const polylines = transformPolylines(matrix, getOpeningSymbol(opening));
  const pass = isCut ? "line" : "annotation";
  const isDashed = !isCut || opening.kind === "opening";
  const items: ShapeItem[] = [{ ...SYMBOL_LINE, pass, stroke: "layer", polylines, isDashed }];
  if (!isCut || opening.kind === "window") {
    items.push({ kind: "shape", pass, polygons: [footprint], fill: "paper" });
  }
  return {
    element: opening,
    bounds: getBounds(polylines.flatMap(({ points }) => points)),
    items,
    outlines: toClosedPolylines(footprint).concat(
      opening.kind === "door" ? polylines.slice(2) : [],
    ),
    areas: [footprint],
  };
}

/** A piece above the cut, such as a wall cabinet, is dashed and hides nothing. */
export function buildFurniturePlan(furniture: Furniture, view: DrawingView): ElementDrawing | null {
  const baseLevel = furniture.level + furniture.elevation;
  const levelMatrix = getLevelMatrix(furniture.level, view) ?? getLevelMatrix(baseLevel, view);
  if (!levelMatrix) return null;
  const toWorld = getProjectionMatrix(getFurnitureMatrix(furniture), GROUND_PLANE);
  const matrix = multiplyMatrices2(levelMatrix, toWorld);
  const symbol = getFurnitureSymbol(furniture);
  const outline = transformPolygon(matrix, symbol.outline);
  const isDashed = isAboveCut(baseLevel, view);
  // A chair's back is higher than its table, but its seat lies under the table.
  const stackingHeight = furniture.size.height / (furniture.catalogId === "chair" ? 2 : 1);
  return {
    element: furniture,
    bounds: getBounds(outline.boundary),
    items: [
      { ...SYMBOL_LINE, polygons: [outline], fill: isDashed ? undefined : "paper", isDashed },
      {
        ...SYMBOL_LINE,
        polylines: transformPolylines(matrix, symbol.details),
        strokeWidth: 0.6,
        isDashed,
      },
    ],
    outlines: toClosedPolylines(outline),
    areas: [outline],
    stackingOrder: baseLevel + stackingHeight,
  };
}

/** Returns the strip that a run covers in plan, and its edge that is clear of the wall. */
function getRunShapes({ sections, closed }: SweepRun, width: number, matrix: Matrix2) {
  const [back, front] = [0, width].map((distance) =>
    sections.map(({ point, offset }) =>
      transformPoint2(matrix, addScaledVector(point, offset, distance)),
    ),
  );
  const edgePoints = closed ? front : [back[0], ...front, back[back.length - 1]];
  return {
    strip: { boundary: back.concat(front.slice().reverse()), holes: [] },
    edge: { points: edgePoints, closed: false },
  };
}

/** A molding around a room is a hairline, which takes no taps or snaps from its walls. */
export function buildMoldingPlan(
  molding: ResolvedMolding,
  view: DrawingView,
): ElementDrawing | null {
  const matrix = getLevelMatrix(molding.level, view);
  if (!matrix) return null;
  const width = getBounds(getMoldingContour(molding)).maxX;
  const runShapes = molding.runs
    .flatMap(({ path, gaps }) => getSweepRuns(path, gaps, width))
    .map((run) => getRunShapes(run, width, matrix));
  const areas = runShapes.map(({ strip }) => strip);
  const polylines = runShapes.map(({ edge }) => edge);
  const isDashed = isAboveCut(molding.baseLevel, view);
  const isAroundRoom = molding.hostId !== null;
  return {
    element: molding,
    bounds: getBounds(areas.flatMap(({ boundary }) => boundary)),
    items: [
      { ...SYMBOL_LINE, pass: "fill", polylines, strokeWidth: isAroundRoom ? 0.3 : 0.8, isDashed },
    ],
    outlines: isAroundRoom ? undefined : polylines,
    areas,
    stackingOrder: molding.baseLevel,
  };
}
