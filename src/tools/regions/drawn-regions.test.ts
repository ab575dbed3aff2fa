import { createRotation } from "@/geometry/matrix4";
import { getPolygonArea } from "@/geometry/polygon";
import { buildImportedAsset } from "@test/builders";
import { getRoomAreas, TWO_ROOM_OUTLINE } from "@test/building-fixtures";
import {
  buildDxfLine,
  buildDxfPolyline,
  buildDxfRecord,
  parseDxfEntities,
} from "@test/dxf-builder";
import { createTestEditor } from "@test/editor-driver";
import { toPoints } from "@test/points";

function buildOutline(layerName, coordinates = TWO_ROOM_OUTLINE) {
  return buildDxfPolyline(coordinates, { 8: layerName, 70: 1 });
}

function importPlan(entities, overrides = {}) {
  const asset = buildImportedAsset(overrides);
  const editor = createTestEditor({ importedAssets: [asset] });
  const drawing = parseDxfEntities(...entities);
  editor.documentStore.getState().setAssetContent(asset.storedPath, { kind: "drawing", drawing });
  return editor;
}

function measureRooms(editor, ...points) {
  editor.activateTool("room");
  editor.tapPlane(...points);
  return getRoomAreas(editor.getProject());
}

function measureFill(editor, point) {
  editor.activateTool("fill");
  editor.tapPlane(point);
  return getPolygonArea(editor.getProject().fills[0]);
}

const WALLS = buildOutline("A-WALL");
const CUPBOARD_OUTLINE = [0, 2, 1, 2, 1, 3, 0, 3];

describe("Room on an imported plan", () => {
  test.each(["A-WALL", "0"])("ends at the doorways of layer %s", (layerName) => {
    expect(measureRooms(importPlan([buildOutline(layerName)]), [2, 2], [5, 2])).toEqual([12, 6]);
  });

  test("ends at the doorways of a plan that was turned", () => {
    const editor = importPlan([WALLS], { transform: createRotation([0, 0, 0], [0, 0, 1], 33) });

    expect(measureRooms(editor, [0.5, 2.5])).toEqual([12]);
  });

  test("ends at a doorway far from the tap in a large plan", () => {
    const hall = [
      0, 0, 15, 0, 15, -0.2, -0.2, -0.2, -0.2, 2.2, 18.2, 2.2, 18.2, -0.2, 16, -0.2, 16, 0, 18, 0,
      18, 2, 0, 2,
    ];

    const distantLines = Array.from({ length: 1000 }, (_, y) =>
      buildDxfLine([100, y], [101, y], { 8: "Walls" }),
    );
    const editor = importPlan([buildOutline("Walls", hall), ...distantLines]);

    expect(measureRooms(editor, [1, 1])).toEqual([36]);
  });

  test("stays out of a wall whose face stops short of a corner", () => {
    const innerFaces = buildDxfPolyline([0.05, 0, 4, 0, 4, 3, 0, 3, 0, 0], { 8: "Walls" });
    const outerFaces = buildOutline("Walls", [-0.2, -0.2, 4.2, -0.2, 4.2, 3.2, -0.2, 3.2]);

    expect(measureRooms(importPlan([innerFaces, outerFaces]), [2, 2])).toEqual([12]);
  });

  test.each(["A-FURN", "S-STEM-WALL", "Wallace House$0$Fittings"])(
    "includes the floor under the lines of layer %s",
    (layerName) => {
      const editor = importPlan([WALLS, buildOutline(layerName, CUPBOARD_OUTLINE)]);

      expect(measureRooms(editor, [2, 2])).toEqual([12]);
    },
  );

  test("ends at the walls of a second layer", () => {
    const editor = importPlan([WALLS, buildDxfLine([0, 2], [4, 2], { 8: "A-WALL-INT" })]);

    expect(measureRooms(editor, [2, 1])).toEqual([8]);
  });

  test("ends at a line that the user drew", () => {
    const editor = importPlan([WALLS]);
    editor.drawPolyline(toPoints(0, 2.8, 4, 2.8));

    expect(measureRooms(editor, [2, 1])).toEqual([11.2]);
  });

  test("takes a terrace, and not the sheet's border on the wall layer", () => {
    const terrace = buildOutline("Paving", [0, 3.3, 3, 3.3, 3, 5.3, 0, 5.3]);
    const border = buildOutline("A-WALL", [-3, -3, 9, -3, 9, 9, -3, 9]);

    expect(measureRooms(importPlan([WALLS, terrace, border]), [1, 4])).toEqual([6]);
  });

  test("is refused when the wall layer is hidden", () => {
    const editor = importPlan([WALLS], { hiddenLayerNames: ["A-WALL"] });

    measureRooms(editor, [2, 2]);

    expect(editor.getRefusalCode()).toBe("no-closed-area");
  });
});

describe("Fill on an imported plan", () => {
  test("ends at the doorways", () => {
    expect(measureFill(importPlan([WALLS]), [2, 2])).toBeCloseTo(12, 6);
  });

  test("takes lines too dense to be walls as plain boundaries", () => {
    const gridLines = Array.from({ length: 600 }, (_, index) => index / 10).flatMap((offset) => [
      buildDxfLine([offset, 0], [offset, 60], { 8: "Walls" }),
      buildDxfLine([0, offset], [60, offset], { 8: "Walls" }),
    ]);

    expect(measureFill(importPlan(gridLines), [2.05, 2.05])).toBeCloseTo(0.01, 6);
  });

  test("leaves fittings out", () => {
    const editor = importPlan([WALLS, buildOutline("A-FURN", CUPBOARD_OUTLINE)]);

    expect(measureFill(editor, [2, 2])).toBeCloseTo(11, 6);
  });

  test("runs under a door's swing", () => {
    const arc = buildDxfRecord("ARC", { 8: "Doors", 10: [4.1, 1], 40: 0.8, 50: 0, 51: 90 });
    const leaf = buildDxfLine([4.1, 1], [4.9, 1], { 8: "Doors" });

    expect(measureFill(importPlan([WALLS, arc, leaf]), [5, 2.5])).toBeCloseTo(6, 6);
  });

  test("leaves out a round table beside a doorway", () => {
    const table = buildDxfRecord("CIRCLE", { 8: "A-FURN", 10: [4.6, 1.4], 40: 0.4 });

    expect(measureFill(importPlan([WALLS, table]), [5, 2.5])).toBeCloseTo(5.5, 1);
  });
});
