import { parseObj } from "@/formats/obj/parse-obj";
import { createCircle, createRectangle } from "@/geometry/shapes";
import { buildFill, buildImportedAsset, buildLayer, buildSolid, buildStroke } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";
import { buildObjBox } from "@test/model-files";
import { runToCompletion } from "@test/run-to-completion";

const HOLE = createRectangle([1, 1], [2, 2]);

function selectStroke(overrides = {}) {
  const editor = createTestEditor({ strokes: [buildStroke({ id: "room", ...overrides })] });
  editor.selectElements("room");
  return {
    editor,
    tool: editor.tools.select,
    getCoordinates: () => editor.getStrokes()[0].points.flat(),
  };
}

function selectPiercedSolid() {
  const editor = createTestEditor({ solids: [buildSolid({ id: "slab", holes: [HOLE] })] });
  editor.selectElements("slab");
  return editor;
}

test("a tap selects an element", () => {
  const editor = createTestEditor({ solids: [buildSolid({ id: "box" })] });

  editor.tapPlane([1, 1]);

  expect(editor.getSelectedIds()).toEqual(["box"]);
});

test("a tap on an element opens the Inspector", () => {
  const editor = createTestEditor({ solids: [buildSolid()] });

  editor.tapPlane([1, 1]);

  expect(editor.toolStore.getState().isInspectorOpen).toBe(true);
});

test("repeated taps cycle through overlapping elements", () => {
  const editor = createTestEditor({
    strokes: [buildStroke({ id: "room" })],
    fills: [buildFill({ id: "floor" })],
  });

  const selections = [1, 2, 3].flatMap(() => {
    editor.tapPlane([1, 0]);
    return editor.getSelectedIds();
  });

  expect(selections).toEqual(["room", "floor", "room"]);
});

test("content on a locked layer cannot be selected", () => {
  const editor = createTestEditor({
    strokes: [buildStroke()],
    layers: [buildLayer({ locked: true })],
  });

  editor.tapPlane([1, 0]);

  expect(editor.getSelectedIds()).toEqual([]);
});

test("a marquee selects what it encloses", () => {
  const editor = createTestEditor({
    strokes: [buildStroke(), buildStroke({ id: "table", points: HOLE })],
  });

  editor.dragPlane([-0.5, 0.5], [2.5, 2.5]);

  expect(editor.getSelectedIds()).toEqual(["table"]);
});

test("a ray picks the nearest solid in Perspective", () => {
  const slab = buildSolid({ profile: createRectangle([-20, -20], [20, 20]), height: -0.2 });
  const editor = createTestEditor({ solids: [slab, buildSolid({ id: "box" })] });
  editor.viewController.setViewMode("perspective");

  editor.dragWorld([2, 0, 1.4]);

  expect(editor.getSelectedIds()).toEqual(["box"]);
});

test("a face takes a tap in Perspective before the line that it hides", () => {
  const strokes = [buildStroke({ points: HOLE })];
  const editor = createTestEditor({ solids: [buildSolid({ id: "box" })], strokes });
  editor.viewController.setViewMode("perspective");

  editor.dragWorld([1.5, 1, 0]);

  expect(editor.getSelectedIds()).toEqual(["box"]);
});

test("a line takes a tap in Perspective before the face that it lies on", () => {
  const strokes = [buildStroke({ id: "line", points: HOLE })];
  const editor = createTestEditor({ solids: [buildSolid({ height: -0.2 })], strokes });
  editor.viewController.setViewMode("perspective");

  editor.dragWorld([1.5, 1, 0]);

  expect(editor.getSelectedIds()).toEqual(["line"]);
});

test("a tap on a model selects it before the line beside it", () => {
  const asset = buildImportedAsset({ id: "chair", type: "obj" });
  const model = runToCompletion(parseObj(buildObjBox(1, 1, 1), []));
  const strokes = [buildStroke({ points: createRectangle([1.05, -3], [4, 3]) })];
  const editor = createTestEditor({ importedAssets: [asset], strokes });
  editor.documentStore.getState().setAssetContent(asset.storedPath, { kind: "model", model });

  editor.tapPlane([0.98, -0.5]);

  expect(editor.getSelectedIds()).toEqual(["chair"]);
});

test("a dragged vertex moves alone", () => {
  const { editor, getCoordinates } = selectStroke();

  editor.dragPlane([4, 3], [5, 4]);

  expect(getCoordinates()).toEqual([0, 0, 4, 0, 5, 4, 0, 3]);
});

test("a vertex drag that would cross the contour is refused", () => {
  const { editor } = selectStroke();

  editor.dragPlane([4, 3], [2, -2]);

  expect(editor.getRefusalCode()).toBe("contour-self-intersects");
});

test("a tapped segment handle adds a vertex", () => {
  const { editor, tool, getCoordinates } = selectStroke();
  tool.setMode("add-points");

  editor.tapPlane([2, 0]);

  expect(getCoordinates()).toEqual([0, 0, 2, 0, 4, 0, 4, 3, 0, 3]);
});

test("a tapped vertex can be removed", () => {
  const { editor, tool, getCoordinates } = selectStroke();
  editor.tapPlane([4, 3]);

  tool.removeActiveVertex();

  expect(getCoordinates()).toEqual([0, 0, 4, 0, 0, 3]);
});

test("a length typed for a tapped segment keeps the room rectangular", () => {
  const { editor, tool, getCoordinates } = selectStroke();
  editor.tapPlane([2, -0.24]);

  tool.setActiveSegmentLength(3.847, "end");

  expect(getCoordinates()).toEqual([0, 0, 3.847, 0, 3.847, 3, 0, 3]);
});

test("only the length that is being typed keeps its label", () => {
  const { editor, tool } = selectStroke();

  editor.tapPlane([2, -0.24]);

  expect(tool.getDraft().shapes.filter(({ kind }) => kind === "length")).toEqual([
    { kind: "length", start: [0, 0, 0], end: [4, 0, 0] },
  ]);
});

test("a length typed with Scale shape keeps the proportions", () => {
  const { editor, tool, getCoordinates } = selectStroke();
  editor.tapPlane([2, -0.24]);

  tool.scaleActiveContour(24);

  expect(getCoordinates()).toEqual([0, 0, 24, 0, 24, 18, 0, 18]);
});

test("dragging a circle's handle changes its radius", () => {
  const { editor } = selectStroke({ points: createCircle([0, 0], 1) });

  editor.dragPlane([0, 1], [0, 1.5]);

  expect(editor.getStrokes()[0].points[0]).toEqual([1.5, 0]);
});

test("a drag inside a hole moves the hole", () => {
  const editor = selectPiercedSolid();

  editor.dragPlane([1.4, 1.4], [2.4, 1.4]);

  expect(editor.getSolids()[0].holes).toEqual([createRectangle([2, 1], [3, 2])]);
});

test("a hole cannot be dragged out of its profile", () => {
  const editor = selectPiercedSolid();

  editor.dragPlane([1.4, 1.4], [3.9, 1.4]);

  expect(editor.getRefusalCode()).toBe("hole-outside-profile");
});

test("a profile cannot be dragged across its hole", () => {
  const editor = selectPiercedSolid();

  editor.dragPlane([0, 0], [1.6, 1.4]);

  expect(editor.getRefusalCode()).toBe("hole-outside-profile");
});

test("a tapped hole can be deleted", () => {
  const editor = selectPiercedSolid();
  editor.tapPlane([1.5, 1.5]);

  editor.tools.select.removeActiveHole();

  expect(editor.getSolids()[0].holes).toEqual([]);
});

test("a fill's pattern origin can be dragged", () => {
  const editor = createTestEditor({ fills: [buildFill({ id: "floor" })] });
  editor.selectElements("floor");
  editor.tools.select.setMode("pattern-origin");

  editor.dragPlane([0, 0], [1.2, 0.6]);

  expect(editor.getProject().fills[0].patternOrigin).toEqual([1.2, 0.6]);
});
