import { createTranslation } from "@/geometry/matrix4";
import { createRectangle } from "@/geometry/shapes";
import { buildSolid, buildStroke } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";

const HOLE = createRectangle([1, 1], [2, 2]);

function drawRectangleHole(solid, corner, oppositeCorner) {
  const editor = createTestEditor({ solids: [solid] });
  editor.activateTool("rectangleHole");
  editor.dragPlane(corner, oppositeCorner);
  return editor;
}

test("a hole in a moved solid is stored in its profile's coordinates", () => {
  const solid = buildSolid({ transform: createTranslation([10, 0, 0]) });

  expect(drawRectangleHole(solid, [11, 1], [12, 2]).getSolids()[0].holes).toEqual([HOLE]);
});

test.each([
  ["crosses the profile's edge", [3, 1], [5, 2], "hole-outside-profile"],
  ["touches the profile's edge", [3, 1], [4, 2], "hole-outside-profile"],
  ["touches another hole", [2, 1], [3, 2], "hole-touches-hole"],
  ["encloses another hole", [0.5, 0.5], [2.5, 2.5], "hole-touches-hole"],
  ["misses every solid", [6, 1], [7, 2], "hole-without-solid"],
])("a hole that %s is refused", (_description, corner, oppositeCorner, expectedCode) => {
  expect(
    drawRectangleHole(buildSolid({ holes: [HOLE] }), corner, oppositeCorner).getRefusalCode(),
  ).toBe(expectedCode);
});

test("a tapped contour becomes a hole", () => {
  const editor = createTestEditor({
    solids: [buildSolid()],
    strokes: [buildStroke({ points: HOLE })],
  });
  editor.activateTool("contourHole");

  editor.tapPlane([1.5, 1.5]);

  expect(editor.getProject()).toMatchObject({ strokes: [], solids: [{ holes: [HOLE] }] });
});
