import { createGroundPlane } from "@/geometry/plane";
import { getPolygonArea } from "@/geometry/polygon";
import { createRectangle } from "@/geometry/shapes";
import { deleteLayer, updateLayer } from "@/model/edits/layer-edits";
import { getSolidProfile } from "@/model/solid";
import { buildLayer, buildSolid, buildStroke, LAYER_ID } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";
import { toPoints } from "@test/points";

function startExtrude(project = { strokes: [buildStroke()] }, viewMode = "top") {
  const editor = createTestEditor(project);
  editor.viewController.setViewMode(viewMode);
  editor.activateTool("extrude");
  return { editor, tool: editor.tools.extrude };
}

const getProfileArea = (solid) => getPolygonArea(getSolidProfile(solid));

test("a tapped contour becomes a solid of the project's wall height", () => {
  const { editor, tool } = startExtrude({ strokes: [buildStroke()], defaultHeight: 3.1 });
  editor.tapPlane([1, 1]);

  tool.extrudeProfiles();

  expect(editor.getProject()).toMatchObject({ strokes: [], solids: [{ height: 3.1 }] });
});

test("Flip extrudes the other way", () => {
  const { editor, tool } = startExtrude();
  editor.tapPlane([1, 1]);

  tool.flipDirection();
  tool.extrudeProfiles();

  expect(editor.getSolids()[0].height).toBe(-2.8);
});

test.each([0, 0.0009, 1000.1, -1001])("a height of %d m is refused", (height) => {
  expect(() => startExtrude().tool.setHeight(height)).toThrow("height-out-of-range");
});

test("the space between two contours becomes a ring of wall", () => {
  const innerFace = buildStroke({ points: createRectangle([0.5, 0.5], [3.5, 2.5]) });
  const { editor, tool } = startExtrude({ strokes: [buildStroke(), innerFace] });
  editor.tapPlane([0.25, 1]);

  tool.extrudeProfiles();

  expect(getProfileArea(editor.getSolids()[0])).toBe(6);
});

describe("a region of loose lines", () => {
  function extrudeRegion() {
    const strokes = [toPoints(-1, 0, 3, 0), toPoints(0, -1, 0, 3), toPoints(-1, 3, 3, -1)].map(
      (points) => buildStroke({ points, closed: false }),
    );
    const { editor, tool } = startExtrude({ strokes });
    editor.tapPlane([0.5, 0.5]);
    tool.extrudeProfiles();
    return editor;
  }

  test("becomes a solid", () => {
    expect(getProfileArea(extrudeRegion().getSolids()[0])).toBe(2);
  });

  test("keeps its lines", () => {
    expect(extrudeRegion().getStrokes()).toHaveLength(3);
  });
});

test("a drag in Perspective previews a new height", () => {
  const { editor } = startExtrude(undefined, "perspective");

  editor.dragWorld([2, 1.5, 0], [2, 1.5, 1]);

  expect(editor.getFeedback().draft.previewElements).toMatchObject([{ height: 3.8 }]);
});

test.each([
  ["perspective", 1.5],
  ["elevation", 0],
])("dragging a top face in %s changes the solid's height", (viewMode, y) => {
  const { editor } = startExtrude({ solids: [buildSolid()] }, viewMode);

  editor.dragWorld([2, y, 2.8], [2, y, 3.5]);

  expect(editor.getSolids()).toMatchObject([{ height: 3.5 }]);
});

test("a contour on a podium's roof extrudes instead of the podium", () => {
  const plane = createGroundPlane(2.8);
  const tower = buildStroke({ plane, points: createRectangle([1, 1], [2, 2]) });
  const { editor, tool } = startExtrude(
    { solids: [buildSolid()], strokes: [tower] },
    "perspective",
  );
  editor.viewController.setWorkingPlane(plane);
  editor.tapPlane([1.5, 1.5]);

  tool.extrudeProfiles();

  expect(editor.getSolids()[1]).toMatchObject({ plane, profile: tower.points });
});

describe("a chosen contour", () => {
  function chooseContour() {
    const layers = [buildLayer(), buildLayer({ id: "notes", order: 1 })];
    const { editor, tool } = startExtrude({ layers, strokes: [buildStroke()] });
    editor.tapPlane([1, 1]);
    return { editor, tool };
  }

  test("is released when a redo makes a solid of it", () => {
    const { editor, tool } = chooseContour();
    tool.extrudeProfiles();
    editor.undoStep();
    editor.tapPlane([1, 1]);

    editor.redoStep();

    expect(tool.hasPendingInput()).toBe(false);
  });

  test.each([
    ["locked", (project) => updateLayer(project, LAYER_ID, { locked: true })],
    ["hidden", (project) => updateLayer(project, LAYER_ID, { visible: false })],
    ["deleted", (project) => deleteLayer(project, LAYER_ID, "notes")],
  ])("is released when its layer is %s", (_description, edit) => {
    const { editor, tool } = chooseContour();

    editor.context.applyEdit("layer", edit);

    expect(tool.hasPendingInput()).toBe(false);
  });

  test("stays chosen when another layer is hidden", () => {
    const { editor, tool } = chooseContour();

    editor.context.applyEdit("layer", (project) =>
      updateLayer(project, "notes", { visible: false }),
    );

    expect(tool.hasPendingInput()).toBe(true);
  });
});
