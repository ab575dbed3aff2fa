import { buildLayer } from "@test/builders";
import { buildOpening, buildRoomWalls } from "@test/building-fixtures";
import { createTestEditor } from "@test/editor-driver";

const WALLS = buildRoomWalls();
const [FRONT_WALL, , BACK_WALL] = WALLS;
const LAYERS = [buildLayer(), buildLayer({ id: "hidden", order: 1, visible: false })];

/** Returns the ids that a tap on the head of a centred, plain opening selects in the elevation. */
function tapPlainOpening(host, overrides = {}) {
  const opening = buildOpening(host.id, { id: "arch", kind: "opening", offset: 1.4, ...overrides });
  const editor = createTestEditor({ walls: WALLS, openings: [opening], layers: LAYERS });
  editor.viewController.setViewMode("elevation");
  editor.activateTool("select");
  editor.dragWorld([2, 0, 2.1]);
  return editor.getSelectedIds();
}

test("a tap on the outline of a plain opening selects it in an elevation", () => {
  expect(tapPlainOpening(FRONT_WALL)).toEqual(["arch"]);
});

test("a plain opening behind a wall leaves the tap to that wall", () => {
  expect(tapPlainOpening(BACK_WALL)).toEqual([FRONT_WALL.id]);
});

test("a plain opening on a hidden layer leaves the tap to its wall", () => {
  expect(tapPlainOpening(FRONT_WALL, { layerId: "hidden" })).toEqual([FRONT_WALL.id]);
});
