import { updateLayer } from "@/model/edits/layer-edits";
import { buildRoom, buildRoomWalls, getRoomAreas } from "@test/building-fixtures";
import { createTestEditor } from "@test/editor-driver";
import { toPoints } from "@test/points";

import { finishPaths, includeUnfinishedPaths } from "./unfinished-paths";

const POINTS = toPoints(0, 0, 1, 0, 1, 2);

function beginPath(toolId, points = POINTS) {
  const editor = createTestEditor();
  editor.activateTool(toolId);
  editor.tapPlane(...points);
  return {
    ...editor,
    getSavedProject: () => includeUnfinishedPaths(editor.getProject(), editor.tools),
    lockLayer: () =>
      editor.context.applyEdit("layer", (project) =>
        updateLayer(project, project.layers[0].id, { locked: true }),
      ),
  };
}

describe("a save", () => {
  test("includes an unfinished wall path as walls", () => {
    expect(beginPath("wall").getSavedProject().walls).toMatchObject([
      { start: [0, 0], end: [1, 0] },
      { start: [1, 0], end: [1, 2] },
    ]);
  });

  test("includes an unfinished polyline in its style", () => {
    const editor = beginPath("polyline");

    editor.toolStore.setState({ strokeStyle: { width: 3, color: "#FF0000", lineStyle: "solid" } });

    expect(editor.getSavedProject().strokes).toMatchObject([{ points: POINTS, width: 3 }]);
  });

  test.each(["polygonLasso", "polygonHole", "moldingPath"])(
    "includes the points of %s as an open line",
    (toolId) => {
      expect(beginPath(toolId).getSavedProject().strokes).toMatchObject([
        { points: POINTS, closed: false },
      ]);
    },
  );

  test("includes a wall path on a locked layer as a line", () => {
    const editor = beginPath("wall");

    editor.lockLayer();

    expect(editor.getSavedProject()).toMatchObject({ walls: [], strokes: [{ points: POINTS }] });
  });

  test("leaves out a single point", () => {
    const editor = beginPath("wall", [[0, 0]]);

    expect(editor.getSavedProject()).toBe(editor.getProject());
  });

  test("leaves the rooms on screen as they are", () => {
    const editor = createTestEditor({ walls: buildRoomWalls(), rooms: [buildRoom()] });
    editor.activateTool("wall");
    editor.tapPlane([3, 0], [3, 3]);

    includeUnfinishedPaths(editor.getProject(), editor.tools);

    expect(getRoomAreas(editor.getProject())).toEqual([12]);
  });

  test("lets the path continue", () => {
    const editor = beginPath("wall");
    editor.getSavedProject();

    editor.tapPlane([0, 2], [0, 0]);

    expect([editor.getProject().walls.length, editor.getUndoCount()]).toEqual([4, 1]);
  });
});

test("a typed point that a project cannot store is refused", () => {
  const editor = beginPath("polyline");

  editor.toolController.runCommand(() => editor.tools.polyline.addSegment(1e12, 0));

  expect(editor.getRefusalCode()).toBe("value-out-of-range");
});

test("finishing reports a refused path of a tool that is no longer active", () => {
  const editor = beginPath("polygonHole");
  editor.activateTool("select");

  expect(finishPaths(editor.tools)).toMatchObject({
    toolId: "polygonHole",
    refusal: { code: "hole-without-solid" },
  });
});

test("a path that is kept as a line is saved once", () => {
  const editor = beginPath("wall");
  editor.lockLayer();

  editor.tools.wall.finishAsLine();

  expect(editor.getSavedProject().strokes).toMatchObject([{ points: POINTS }]);
});
