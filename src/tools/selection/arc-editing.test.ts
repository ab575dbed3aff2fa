import { sampleArc } from "@/geometry/arc-sampling";
import { getBounds } from "@/geometry/bounds";
import { buildStroke } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";

const RIGHT_END = sampleArc([2, 1], [1, 1], [-90, 90], 48);
const LEFT_END = sampleArc([0, 1], [1, 1], [90, 270], 48);

function selectOutline(points) {
  const stroke = buildStroke({ points });
  const editor = createTestEditor({ strokes: [stroke] });
  editor.selectElements(stroke.id);
  return editor;
}

test.each([
  [2, "length"],
  [4, "handle"],
])("an outline with two rounded ends shows %d shapes of kind %s", (expectedCount, shapeKind) => {
  const { shapes } = selectOutline([...RIGHT_END, ...LEFT_END]).getFeedback().draft;

  expect(shapes.filter(({ kind }) => kind === shapeKind)).toHaveLength(expectedCount);
});

test("a semicircle stays one when its end is dragged", () => {
  const editor = selectOutline(RIGHT_END);

  editor.dragPlane([2, 2], [2, 3]);

  expect(getBounds(editor.getStrokes()[0].points).maxX).toBeCloseTo(3.5, 6);
});
