import { createElevationPlane } from "@/geometry/plane";
import { getPolylineLength } from "@/geometry/segment";
import { createRectangle } from "@/geometry/shapes";
import { getElementMesh } from "@/meshes/element-mesh";
import { resolveVisibleElements } from "@/model/resolved-elements";
import { buildSolid } from "@test/builders";
import { buildSampleFlat } from "@test/building-fixtures";

import { DrawingIndex } from "../drawing-index";
import { buildElementDrawing } from "../element-drawing";
import { getViewBox, isBoxHidden } from "./hidden-boxes";
import { projectMesh } from "./project-mesh";
import { findVisibleEdges } from "./visible-edges";

const FRONT_PLANE = createElevationPlane([0, -1, 0], [0, -1, 0]);
const BOX = getViewBox({ points: createRectangle([1, 2], [3, 3]), bottom: 0, top: 1 }, FRONT_PLANE);

function projectProfile(profile) {
  return projectMesh(getElementMesh(buildSolid({ profile })), FRONT_PLANE, 0);
}

function projectWall(minX, maxX, y) {
  return projectProfile(createRectangle([minX, y], [maxX, y + 0.1]));
}

test("two walls that meet hide the box behind them", () => {
  expect(isBoxHidden(BOX, [projectWall(0, 2, 0), projectWall(2, 4, 1)])).toBe(true);
});

test("a box shows through a gap of 1 mm", () => {
  expect(isBoxHidden(BOX, [projectWall(0, 2, 0), projectWall(2.001, 4, 0)])).toBe(false);
});

test("a wall behind the box does not hide it", () => {
  expect(isBoxHidden(BOX, [projectWall(0, 4, 3)])).toBe(false);
});

test("an oblique wall hides a box that is nearer than the wall's far end", () => {
  const wall = projectProfile([
    [0, 0],
    [4, 4],
    [4, 4.1],
    [0, 0.1],
  ]);
  const points = [
    [1, 1.5],
    [3, 3.5],
    [1, 3.5],
  ];

  expect(isBoxHidden(getViewBox({ points, bottom: 0, top: 1 }, FRONT_PLANE), [wall])).toBe(true);
});

test("the front of the sample flat draws none of its furniture", () => {
  const index = new DrawingIndex(FRONT_PLANE, resolveVisibleElements(buildSampleFlat(), new Map()));

  const shownTypes = index
    .findDrawings(index.getBounds())
    .filter((drawing) => !drawing.isHidden)
    .map((drawing) => drawing.element.elementType);

  expect(new Set(shownTypes)).toEqual(new Set(["wall", "opening"]));
});

test("furniture appears when the walls in front of it are removed", () => {
  const elements = resolveVisibleElements(buildSampleFlat(), new Map());
  const bed = elements.find((element) => element.catalogId?.includes("bed"));
  const index = new DrawingIndex(FRONT_PLANE, elements);
  index.findDrawings(index.getBounds());

  index.setCollections([[bed]]);

  expect(index.getDrawing(bed.id).outlines).not.toHaveLength(0);
});

test.each([
  ["the front", FRONT_PLANE],
  ["a section", createElevationPlane([2, 0, 0], [-1, 0, 0])],
  ["an oblique view", createElevationPlane([-2, -2, 0], [-1, -2, 0])],
])("skipping hidden bodies changes no line of %s of the sample flat", (_, plane) => {
  const elements = resolveVisibleElements(buildSampleFlat(), new Map());
  const index = new DrawingIndex(plane, elements);
  const projections = elements.flatMap(
    (element) => buildElementDrawing(element, index.view)?.projection ?? [],
  );
  const getTotalLength = (polylines) =>
    polylines.reduce((sum, polyline) => sum + getPolylineLength(polyline), 0);

  const edges = index
    .findDrawings(index.getBounds())
    .flatMap(({ projection, items }) => (projection?.edges.length ? items.at(-1).polylines : []));

  expect(getTotalLength(edges)).toBeCloseTo(
    getTotalLength(projections.flatMap((projection) => findVisibleEdges(projection, projections))),
    3,
  );
});
