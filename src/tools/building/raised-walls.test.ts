import { composeMatrix2, transformPoint2 } from "@/geometry/matrix2";
import { resolveBuilding } from "@/model/building/building-index";
import { findDrawingWalls, rankWallLayers } from "@/model/building/drawing-walls";
import { getOpeningSymbol } from "@/model/building/opening-symbol";
import { buildImportedAsset } from "@test/builders";
import { getRoomAreas, TWO_ROOM_OUTLINE } from "@test/building-fixtures";
import {
  buildDxfLine,
  buildDxfPolyline,
  buildDxfRecord,
  parseDxfEntities,
} from "@test/dxf-builder";
import { createTestEditor } from "@test/editor-driver";

const PLAN = buildDxfPolyline(TWO_ROOM_OUTLINE, { 70: 1 });

function findWalls(...entities) {
  return findDrawingWalls(buildImportedAsset({ unitScale: 1 }), parseDxfEntities(...entities), 0);
}

function raisePlan(...entities) {
  const editor = createTestEditor();
  editor.tools.wall.raiseDrawingWalls(findWalls(...entities));
  return editor;
}

function measureRooms(editor, ...points) {
  editor.activateTool("room");
  editor.tapPlane(...points);
  return getRoomAreas(editor.getProject());
}

test("each pair of faces gives one wall of its thickness", () => {
  const thicknesses = raisePlan(PLAN)
    .getProject()
    .walls.map(({ thickness }) => thickness);

  expect(thicknesses.sort()).toEqual([0.1, 0.3, 0.3, 0.3, 0.3]);
});

test("rooms end at the doorways", () => {
  expect(measureRooms(raisePlan(PLAN), [2, 2], [5, 2])).toEqual([12, 6]);
});

test.each([17, 90, 133, 180])("a plan turned by %d° has the same rooms", (angle) => {
  const turnPoint = (point) => transformPoint2(composeMatrix2([0, 0], angle), point);
  const outline = TWO_ROOM_OUTLINE.flatMap((x, index) =>
    index % 2 === 0 ? turnPoint([x, TWO_ROOM_OUTLINE[index + 1]]) : [],
  );

  const editor = raisePlan(buildDxfPolyline(outline, { 70: 1 }));

  expect(measureRooms(editor, turnPoint([2, 2]), turnPoint([5, 2]))).toEqual([12, 6]);
});

test("gaps become openings of their width", () => {
  const { openings } = raisePlan(PLAN).getProject();

  expect(openings.map(({ kind, width }) => `${kind} ${width}`).sort()).toEqual([
    "opening 0.8",
    "opening 1.5",
  ]);
});

test.each([
  { hinge: [4.1, 1], startAngle: 0, tip: [5, 1] },
  { hinge: [4, 1.8], startAngle: 180, tip: [3, 2] },
])(
  "a swing drawn about $hinge gives a door that opens the same way",
  ({ hinge, startAngle, tip }) => {
    const arc = buildDxfRecord("ARC", {
      8: "Doors",
      10: hinge,
      40: 0.8,
      50: startAngle,
      51: startAngle + 90,
    });

    const { openings } = resolveBuilding(raisePlan(PLAN, arc).getProject());

    const [farthestPoint] = getOpeningSymbol(openings.find(({ kind }) => kind === "door"))
      .flatMap(({ points }) => points)
      .sort((a, b) => Math.abs(b[0] - 4) - Math.abs(a[0] - 4));
    expect(farthestPoint.map(Math.round)).toEqual(tip);
  },
);

test("two swings that meet in the middle give a double door", () => {
  const arcs = [
    buildDxfRecord("ARC", { 8: "Doors", 10: [1, 0], 40: 0.75, 50: 0, 51: 90 }),
    buildDxfRecord("ARC", { 8: "Doors", 10: [2.5, 0], 40: 0.75, 50: 90, 51: 180 }),
  ];

  const { openings } = raisePlan(PLAN, ...arcs).getProject();

  expect(openings.filter(({ kind }) => kind === "door")).toMatchObject([
    { doorStyle: "double", width: 1.5 },
  ]);
});

test("a tap with Window fills an opening over its whole width", () => {
  const editor = raisePlan(PLAN);
  editor.activateTool("window");

  editor.tapPlane([1.3, -0.1]);

  expect(editor.context.getSelectedElements()).toMatchObject([
    { kind: "window", width: 1.5, sill: 0.9 },
  ]);
});

test("raising a plan a second time is refused", () => {
  const editor = raisePlan(PLAN);

  expect(() => editor.tools.wall.raiseDrawingWalls(findWalls(PLAN))).toThrow("wall-exists");
});

test("a plan of single lines has no walls", () => {
  expect(findWalls(buildDxfPolyline([0, 0, 4, 0, 4, 3, 0, 3], { 70: 1 })).strips).toEqual([]);
});

test("a layer of more than 5,000 lines is not searched", () => {
  const coordinates = Array.from({ length: 2 * 5002 }, (_, index) => index);

  expect(findWalls(buildDxfPolyline(coordinates))).toBeNull();
});

test("a layer named for walls is offered before one with more lines", () => {
  const drawing = parseDxfEntities(
    ...["Notes", "Notes", "A-WALL"].map((name) => buildDxfLine([0, 0], [1, 0], { 8: name })),
  );

  expect(rankWallLayers(drawing).map((index) => drawing.layers[index].name)).toEqual([
    "A-WALL",
    "Notes",
  ]);
});
