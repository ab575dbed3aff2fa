import { getPointLights } from "@/model/presentation";
import { buildFill, buildLayer, buildSolid } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";

jest.useFakeTimers();
Object.assign(globalThis, { requestAnimationFrame: (callback) => setTimeout(callback, 16) });

const CENTER = { x: 195, y: 422 };

/** The default solid and fill span 4 × 3 m from the origin. */
function openRenderPreview(project = { solids: [buildSolid({ id: "solid" })] }) {
  const editor = createTestEditor(project);
  editor.renderStore.setState({ isActive: true });
  return {
    ...editor,
    getPosition: () => editor.renderController.getViewport().pose.position,
    toScreenPoint: (point) => editor.renderController.getViewport().toScreenPoint(point),
    getLights: () => getPointLights(editor.getProject().lights),
    getPickedSurface: () => editor.renderStore.getState().pickedSurface,
  };
}

function openEyeLevel() {
  const editor = openRenderPreview({ fills: [buildFill()] });
  editor.renderController.enterEyeLevel();
  jest.runAllTimers();
  return editor;
}

function approximatePoint(point: number[]) {
  return point.map((value) => expect.closeTo(value, 4));
}

test("frames the model between the header and the sheet", () => {
  const editor = openRenderPreview();

  editor.renderStore.setState({ insets: { top: 100, right: 0, bottom: 344, left: 0 } });

  expect(editor.toScreenPoint([2, 1.5, 1.4]).y).toBeCloseTo(300);
});

test("orbits with one finger", () => {
  const editor = openRenderPreview();

  editor.dragScreen(CENTER, { x: 295, y: 422 });

  expect(editor.renderController.getCamera().azimuth).toBeCloseTo(-100);
});

test("gives no touch to the active tool", () => {
  const editor = openRenderPreview();
  editor.activateTool("freehand");

  editor.dragScreen(CENTER, { x: 295, y: 422 });

  expect(editor.getStrokes()).toEqual([]);
});

test("recalls the camera and the section of a saved view", () => {
  const editor = openRenderPreview();

  editor.renderController.recallView({
    position: [8, 9, 5],
    target: [1, 1, 0],
    fovDeg: 50,
    isEyeLevel: false,
    sectionHeight: 1.5,
  });
  jest.runAllTimers();

  expect(editor.getPosition()).toEqual(approximatePoint([8, 9, 5]));
  expect(editor.renderStore.getState().sectionHeight).toBe(1.5);
});

test("stands on the floor at 1.6 m at eye level", () => {
  const [x, y, z] = openEyeLevel().getPosition();

  expect(Math.abs(x - 2)).toBeLessThan(2);
  expect(Math.abs(y - 1.5)).toBeLessThan(1.5);
  expect(z).toBeCloseTo(1.6);
});

test("keeps a vertical line vertical when looking up at eye level", () => {
  const editor = openEyeLevel();

  editor.dragScreen(CENTER, { x: 250, y: 600 });

  expect(editor.toScreenPoint([2, 1.5, 2.8]).x).toBeCloseTo(editor.toScreenPoint([2, 1.5, 0]).x);
  expect(editor.toScreenPoint([2, 1.5, 1.6]).y).toBeGreaterThan(CENTER.y);
});

test("adds up quick steps at eye level", () => {
  const editor = openEyeLevel();
  const [startX, startY] = editor.getPosition();

  editor.renderController.walkSteps(1);
  editor.renderController.walkSteps(1);
  jest.runAllTimers();

  const [x, y, z] = editor.getPosition();
  expect([Math.hypot(x - startX, y - startY), z]).toEqual(approximatePoint([1.5, 1.6]));
});

describe("a dragged light", () => {
  function dragLight() {
    const editor = openRenderPreview({ fills: [buildFill()] });
    editor.renderStore.setState({ panel: "lights" });
    editor.renderController.addLight();
    editor.dragScreen(editor.toScreenPoint([2, 1.5, 2.1]), editor.toScreenPoint([3.5, 0.5, 2.1]));
    return editor;
  }

  test("keeps its height", () => {
    expect(dragLight().getLights()[0].position).toEqual(approximatePoint([3.5, 0.5, 2.1]));
  });

  test("returns in one undo step", () => {
    const editor = dragLight();

    editor.undoStep();

    expect(editor.getLights()[0].position).toEqual(approximatePoint([2, 1.5, 2.1]));
  });
});

test("adds a light above a solid, not inside it", () => {
  const editor = openRenderPreview();

  editor.renderController.addLight();

  expect(editor.getLights()[0].position).toEqual(approximatePoint([2, 1.5, 3.3]));
});

test("adds no more than 8 lights", () => {
  const editor = openRenderPreview();

  for (let count = 0; count < 9; count++) editor.renderController.addLight();

  expect(editor.getLights()).toHaveLength(8);
});

test("picks the fill that lies on a tapped slab", () => {
  const editor = openRenderPreview({
    solids: [buildSolid({ height: -0.2 })],
    fills: [buildFill({ id: "floor" })],
  });

  editor.dragScreen(CENTER);

  expect(editor.getPickedSurface()).toMatchObject({
    elementId: "floor",
    slotIndex: 0,
    materialId: null,
  });
});

test("picks nothing where the section has removed the surface", () => {
  const editor = openRenderPreview();
  editor.renderStore.setState({ sectionHeight: 0.2 });

  editor.dragScreen(editor.toScreenPoint([0.2, 2.8, 2.8]));

  expect(editor.getPickedSurface()).toBeNull();
});

test("offers no other material for a surface on a locked layer", () => {
  const editor = openRenderPreview({
    solids: [buildSolid()],
    layers: [buildLayer({ locked: true })],
  });

  editor.dragScreen(CENTER);

  expect(editor.getPickedSurface()).toMatchObject({ slotIndex: -1, materialId: "plaster" });
});
