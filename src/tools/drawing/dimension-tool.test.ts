import { getDimensionLine, getMeasuredLength } from "@/model/dimension";
import { buildDimension, buildStroke } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";

function startDimension(
  toolId = "alignedDimension",
  project = { strokes: [buildStroke({ id: "room" })] },
) {
  const editor = createTestEditor(project);
  editor.activateTool(toolId);
  return { editor, getDimensions: () => editor.getProject().dimensions };
}

test.each([
  ["alignedDimension", 5],
  ["horizontalDimension", 4],
  ["verticalDimension", 3],
])("%s measures a room's diagonal as %d m", (toolId, expectedLength) => {
  const { editor, getDimensions } = startDimension(toolId);

  editor.tapPlane([0, 0], [4, 3]);

  expect(getMeasuredLength(getDimensions()[0])).toBeCloseTo(expectedLength, 9);
});

test("the line is placed outside the drawing", () => {
  const { editor, getDimensions } = startDimension();

  editor.tapPlane([0, 0], [4, 0], [0, 3], [4, 3]);

  expect(getDimensions().map((dimension) => getDimensionLine(dimension).start[1])).toEqual([
    -0.3, 3.3,
  ]);
});

test("only an end that snapped to a vertex is attached", () => {
  const { editor, getDimensions } = startDimension();

  editor.dragPlane([0, 0], [1, 0]);

  expect(getDimensions()[0]).toMatchObject({ startElementId: "room", endElementId: null });
});

test("a chain continues on one line", () => {
  const { editor, getDimensions } = startDimension("horizontalDimension");
  editor.tools.horizontalDimension.setChained(true);

  editor.tapPlane([0, 0], [1, 0.5], [4, 0]);

  const lineEnds = getDimensions().map((dimension) => getDimensionLine(dimension).end);
  expect(lineEnds.flat()).toEqual([1, -0.3, 4, -0.3].map((value) => expect.closeTo(value, 9)));
});

test("dragging a dimension line changes its offset", () => {
  const { editor, getDimensions } = startDimension("alignedDimension", {
    dimensions: [buildDimension()],
  });

  editor.dragPlane([1, -0.4], [1, -1]);

  expect(getDimensions()).toMatchObject([{ offset: -1 }]);
});

test("a dimension with nothing to measure is refused", () => {
  const { editor } = startDimension("verticalDimension");

  editor.tapPlane([0, 0], [4, 0]);

  expect(editor.getRefusalCode()).toBe("dimension-has-no-length");
});
