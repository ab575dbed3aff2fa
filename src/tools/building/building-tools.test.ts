import { createElevationPlane } from "@/geometry/plane";
import { getPolygonArea } from "@/geometry/polygon";
import { createRectangle } from "@/geometry/shapes";
import { getElementMesh } from "@/meshes/element-mesh";
import { resolveBuilding } from "@/model/building/building-index";

import { selectJoinedWalls } from "./wall-commands";
import { buildSolid, buildStroke } from "../../../test/builders";
import {
  buildOpening,
  buildRoom,
  buildRoomWalls,
  getRoomAreas,
} from "../../../test/building-fixtures";
import { createTestEditor } from "../../../test/editor-driver";
import { getSignedVolume } from "../../../test/mesh-measures";
import {
  createLinearArray,
  duplicateSelection,
  mirrorSelection,
} from "../selection/selection-commands";

const walls = buildRoomWalls();
const door = buildOpening(walls[0].id);
const FRONT_PLANE = createElevationPlane([0, -0.2, 0], [0, -1, 0]);

function createEditor(toolId, project = { walls }) {
  const editor = createTestEditor(project);
  editor.activateTool(toolId);
  return editor;
}

function showFront(editor) {
  editor.viewController.setViewMode("elevation");
  editor.viewController.setWorkingPlane(FRONT_PLANE);
}

function getSolidVolume(editor) {
  return getSignedVolume(getElementMesh(resolveBuilding(editor.getProject()).solids[0]));
}

describe("walls", () => {
  function convertStroke() {
    const stroke = buildStroke();
    const editor = createEditor("select", { strokes: [stroke] });
    editor.selectElements(stroke.id);
    editor.tools.wall.convertSelectedStrokes();
    return editor;
  }

  test("a closed stroke is replaced by four walls", () => {
    const project = convertStroke().getProject();

    expect(project.walls).toHaveLength(4);
    expect(project.strokes).toEqual([]);
  });

  test("converting a stroke is one undo step", () => {
    expect(convertStroke().getUndoCount()).toBe(1);
  });

  test("a first point in Elevation is refused", () => {
    const editor = createEditor("wall");
    showFront(editor);

    editor.tapPlane([1, 1]);

    expect(editor.getRefusalCode()).toBe("needs-level-plane");
  });

  test("a diagonal drag moves a wall square to itself", () => {
    const editor = createEditor("select", { walls, rooms: [buildRoom()] });
    editor.selectElements(walls[1].id);

    editor.dragPlane([4.1, 0.8], [5.1, 1.3]);

    expect(editor.getProject().walls[1]).toMatchObject({ start: [5, 0], end: [5, 3] });
  });

  test("the readout of a dragged wall has coordinates", () => {
    const editor = createEditor("select", { walls });
    editor.selectElements(walls[1].id);

    editor.dragPlane([4.1, 0.8], [5.1, 0.8]);

    expect(editor.getFeedback().readout.point[0]).toBeCloseTo(5.1);
  });

  test("an array copies the openings of its walls", () => {
    const editor = createEditor("select", { walls, openings: [door] });
    selectJoinedWalls(editor.context, resolveBuilding(editor.getProject()).walls.slice(0, 1));

    createLinearArray(editor.context, 3, 10, 0);

    expect(resolveBuilding(editor.getProject()).openings.map(({ frame }) => frame[12])).toEqual(
      [1, 11, 21].map((x) => expect.closeTo(x, 6)),
    );
  });
});

describe("openings", () => {
  test.each([
    ["back", 0.05],
    ["front", -0.25],
  ])("a door swings to the %s when that side is tapped", (swing, y) => {
    const editor = createEditor("door");

    editor.tapPlane([1.45, y]);

    expect(editor.getProject().openings).toMatchObject([{ hostId: walls[0].id, offset: 1, swing }]);
  });

  test("a door tapped by a corner moves clear of it", () => {
    const editor = createEditor("door");

    editor.tapPlane([3.8, 0.02]);

    expect(editor.getProject().openings).toMatchObject([{ offset: 3, hingeSide: "right" }]);
  });

  test("a tap in Perspective places a window in the face under the finger", () => {
    const editor = createEditor("window");
    editor.viewController.setViewMode("perspective");

    editor.dragWorld([2, -0.2, 1.4]);

    expect(editor.getProject().openings).toMatchObject([{ hostId: walls[0].id, offset: 1.4 }]);
  });

  test("a tap away from any wall is refused", () => {
    const editor = createEditor("door");

    editor.tapPlane([2, 1.5]);

    expect(editor.getRefusalCode()).toBe("no-wall-here");
  });

  test("a dragged door slides along its wall", () => {
    const editor = createEditor("select", { walls, openings: [door] });
    editor.tapPlane([1.45, -0.1]);

    editor.dragPlane([1.45, -0.1], [2.45, 0.7]);

    expect(editor.getProject().openings).toEqual([{ ...door, offset: 2 }]);
  });

  test("a duplicate stands beside its original", () => {
    const editor = createEditor("select", { walls, openings: [door] });
    editor.selectElements(door.id);

    duplicateSelection(editor.context);

    expect(editor.getProject().openings.map(({ offset }) => offset)).toEqual([1, 2.1]);
  });

  test("a door cuts through a solid to the parallel face behind it", () => {
    const solids = [buildSolid({ holes: [createRectangle([0.2, 0.2], [3.8, 2.8])] })];
    const editor = createEditor("door", { solids });

    editor.tapPlane([2, -0.05]);

    expect(getSolidVolume(editor)).toBeCloseTo(7.392 - 0.378, 6);
  });

  test("a door in a solid with no parallel face is refused", () => {
    const editor = createEditor("door", {
      solids: [
        buildSolid({
          profile: [
            [0, 0],
            [4, 0],
            [0, 3],
          ],
        }),
      ],
    });

    editor.tapPlane([1, -0.05]);

    expect(editor.getRefusalCode()).toBe("opening-without-parallel-face");
  });

  test("a door stays in a gable that was drawn in elevation when that is mirrored", () => {
    const gable = buildSolid({
      plane: FRONT_PLANE,
      profile: [
        [0, 0],
        [4, 0],
        [4, 3],
        [0, 4],
      ],
      height: -0.2,
    });
    const editor = createEditor("door", { solids: [gable] });
    editor.tapPlane([1, -0.25]);
    editor.selectElements(gable.id);

    mirrorSelection(editor.context, "u");

    expect(getSolidVolume(editor)).toBeCloseTo(2.8 - 0.378, 4);
  });

  test("a Hole contour on a wall in Elevation makes an opening", () => {
    const editor = createEditor("polygonHole");
    showFront(editor);

    editor.tapPlane([0.5, 0], [1.5, 0], [1, 2], [0.5, 0]);

    expect(editor.getProject().openings).toMatchObject([
      {
        kind: "opening",
        offset: 0.5,
        sill: 0,
        width: 1,
        height: 2,
        shape: [
          [0, 0],
          [1, 0],
          [0.5, 1],
        ],
      },
    ]);
  });

  test("the fill brush stops at a doorway", () => {
    const editor = createEditor("fill", { walls, openings: [door] });

    editor.tapPlane([2, 1.5]);

    expect(getPolygonArea(editor.getProject().fills[0])).toBeCloseTo(12, 6);
  });
});

describe("rooms", () => {
  test("a second tap selects the room instead of adding one", () => {
    const editor = createEditor("room");

    editor.tapPlane([1, 1], [3, 2]);

    expect(getRoomAreas(editor.getProject())).toEqual([12]);
  });

  test("a closed stroke gives a room a fixed outline", () => {
    const editor = createEditor("room", { strokes: [buildStroke()] });

    editor.tapPlane([1, 1]);

    expect(getRoomAreas({ ...editor.getProject(), strokes: [] })).toEqual([12]);
  });

  test("a tap outside the walls is refused", () => {
    const editor = createEditor("room");

    editor.tapPlane([6, 1]);

    expect(editor.getRefusalCode()).toBe("no-closed-area");
  });
});

describe("moldings", () => {
  test("a path along a wall projects into the room in either direction", () => {
    const editor = createEditor("moldingPath");

    editor.tapPlane([3, 0], [1, 0]);
    editor.tools.moldingPath.finishPath();

    expect(editor.getProject().moldings[0].points).toEqual([
      [1, 0],
      [3, 0],
    ]);
  });

  test("a profile drawn in Elevation runs around a room at its height", () => {
    const editor = createEditor("molding");
    editor.tools.molding.setDrawnProfile(
      buildStroke({
        plane: FRONT_PLANE,
        points: [
          [4, 2],
          [4, 2.2],
          [3.9, 2.2],
        ],
      }),
    );

    editor.tapPlane([2, 1.5]);

    expect(editor.getProject().moldings).toMatchObject([
      {
        elevation: 2,
        profile: [
          [0, 0],
          [0, 0.2],
          [0.1, 0.2],
        ],
      },
    ]);
  });
});

describe("furniture", () => {
  test("a piece dragged to a wall turns its back to it", () => {
    const editor = createEditor("furniture");
    editor.tools.furniture.choosePiece("wardrobe");
    editor.tapPlane([2, 1.5]);
    editor.activateTool("select");

    editor.dragPlane([2, 1.5], [3.6, 1.5]);

    expect(editor.getProject().furniture).toMatchObject([{ position: [3.7, 1.5], rotation: -90 }]);
  });

  test("a cabinet that is lowered in Elevation stays on its floor", () => {
    const editor = createEditor("furniture");
    editor.tools.furniture.choosePiece("wall-cabinet");
    editor.tapPlane([2, 2.8]);
    showFront(editor);

    editor.tools.move.moveSelection(0.2, 270);

    expect(editor.getProject().furniture).toMatchObject([{ level: 0, elevation: 1.25 }]);
  });

  test("a pendant lamp hangs from the height of the walls around it", () => {
    const editor = createEditor("furniture", { walls: buildRoomWalls({ height: 3.2 }) });
    editor.tools.furniture.choosePiece("pendant-lamp");

    editor.tapPlane([2, 1.5]);

    expect(editor.getProject().furniture[0].elevation).toBe(2.4);
  });
});
