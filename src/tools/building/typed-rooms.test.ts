import { buildRoomWalls, getRoomAreas } from "@test/building-fixtures";
import { createTestEditor } from "@test/editor-driver";

/** The existing room is 4 × 3 m from the origin, with walls of 0.2 m outside that. */
function typeWalls(start, sides, settings = {}) {
  const editor = createTestEditor({ walls: buildRoomWalls() });
  editor.activateTool("wall");
  editor.tools.wall.changeSettings(settings);
  editor.tapPlane(start);
  for (const [length, angle] of sides) editor.tools.wall.addSegment(length, angle);
  return editor;
}

function measureRoom(editor, point) {
  editor.activateTool("room");
  editor.tapPlane(point);
  return getRoomAreas(editor.getProject())[0];
}

const ROOM_SIDES = [
  [3, 0],
  [2, 270],
  [3, 180],
];

test.each([
  [4, 3],
  [4.2, 3],
  [4.2, 3.2],
  [4, 2.5],
])("a room typed from (%d, %d) on its neighbour's wall has the typed area", (x, y) => {
  const editor = typeWalls([x, y], ROOM_SIDES);

  editor.tools.wall.closePath();

  expect(measureRoom(editor, [6, 2])).toBe(6);
});

test("three typed sides against a wall enclose the typed area without Close shape", () => {
  expect(measureRoom(typeWalls([4, 3], ROOM_SIDES), [6, 2])).toBe(6);
});

test("a cupboard typed from the outer corner of a room has the typed area", () => {
  const editor = typeWalls(
    [-0.2, -0.2],
    [
      [1, 0],
      [2, 90],
      [1, 180],
    ],
  );

  editor.tools.wall.closePath();

  expect(measureRoom(editor, [0.5, 1])).toBe(2);
});

test("a path measured along its centre starts where it was tapped", () => {
  const editor = typeWalls([4, 3], ROOM_SIDES, { alignment: "center" });

  expect(editor.tools.wall.store.getState().points[0]).toEqual([4, 3]);
});

test("a path with a second tapped point stays where it was tapped", () => {
  const editor = typeWalls([4, 3], []);
  editor.tapPlane([7, 3]);

  editor.tools.wall.addSegment(2, 270);

  expect(editor.tools.wall.store.getState().points.flat()).toEqual([4, 3, 7, 3, 7, 1]);
});

test("the readout goes when the path is finished", () => {
  const editor = typeWalls([4, 3], ROOM_SIDES);

  editor.tools.wall.closePath();

  expect(editor.getFeedback().readout).toBeNull();
});
