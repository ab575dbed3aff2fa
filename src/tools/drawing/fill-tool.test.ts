import { getPolygonArea } from "@/geometry/polygon";
import { createRectangle } from "@/geometry/shapes";
import { buildSolid, buildStroke } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";
import { toPoints } from "@test/points";
import { buildDenseDetail } from "@test/segment-sources";

const DIVIDED_ROOM = {
  strokes: [buildStroke(), buildStroke({ points: toPoints(1, 0, 1, 3), closed: false })],
};

function startBrush(project) {
  const editor = createTestEditor(project);
  editor.activateTool("fill");
  return { editor, getFills: () => editor.getProject().fills };
}

test("a tap fills the smallest region under it", () => {
  const { editor, getFills } = startBrush(DIVIDED_ROOM);

  editor.tapPlane([0.5, 1]);

  expect(getFills().map(getPolygonArea)).toEqual([3]);
});

describe("a drag across two regions", () => {
  function dragBrush() {
    const brush = startBrush(DIVIDED_ROOM);
    brush.editor.dragPlane([0.5, 1], [3, 1]);
    return brush;
  }

  test("fills both", () => {
    expect(dragBrush().getFills().map(getPolygonArea)).toEqual([3, 9]);
  });

  test("is one undo step", () => {
    expect(dragBrush().editor.getUndoCount()).toBe(1);
  });
});

test("a tap on a filled region restyles its fill", () => {
  const { editor, getFills } = startBrush(DIVIDED_ROOM);
  editor.tapPlane([3, 1]);
  editor.tools.fill.setStyle({ patternId: "herringbone" });

  editor.tapPlane([2, 2]);

  expect(getFills()).toMatchObject([{ patternId: "herringbone" }]);
});

test("a fill leaves a column out", () => {
  const column = buildSolid({ profile: createRectangle([1, 1], [2, 2]) });
  const { editor, getFills } = startBrush({ strokes: [buildStroke()], solids: [column] });

  editor.tapPlane([3, 1]);

  expect(getPolygonArea(getFills()[0])).toBe(11);
});

test("a fill over a slab lies on its top", () => {
  const { editor, getFills } = startBrush({ solids: [buildSolid({ height: 0.2 })] });

  editor.tapPlane([1, 1]);

  expect(getFills()[0].plane.origin).toEqual([0, 0, 0.2]);
});

test("open space is refused, and the ends of the gap are marked", () => {
  const openRoom = buildStroke({ points: toPoints(0.5, 0, 4, 0, 4, 3, 0, 3, 0, 0), closed: false });
  const { editor } = startBrush({ strokes: [openRoom] });

  editor.tapPlane([1, 1]);

  const { code, location } = editor.getFeedback().refusal;
  expect([code, location.markers.map(([x]) => x).sort()]).toEqual(["no-closed-area", [0, 0.5]]);
});

test("a closed area with too much detail on its border is not reported as open", () => {
  const details = buildDenseDetail(3.999, 1).map(({ start, end }) =>
    buildStroke({ points: [start, end], closed: false }),
  );
  const { editor } = startBrush({ strokes: [buildStroke(), ...details] });

  editor.tapPlane([1, 1]);

  expect(editor.getRefusalCode()).toBe("area-too-complex");
});
