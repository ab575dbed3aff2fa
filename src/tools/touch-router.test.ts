import { buildSolid, buildStroke } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";
import { toPoints } from "@test/points";

const TOOL_IDS = Object.keys(createTestEditor().tools);
const PINCH_STARTS = [
  { x: 250, y: 350 },
  { x: 300, y: 300 },
];
const PINCH_ENDS = [
  { x: 220, y: 380 },
  { x: 340, y: 260 },
];

function createEditorWithLine() {
  const editor = createTestEditor();
  editor.drawPolyline(toPoints(0, 0, 1, 0));
  return editor;
}

test.each(TOOL_IDS)("a pinch that begins as one finger leaves no mark with %s", (toolId) => {
  const stroke = buildStroke();
  const editor = createTestEditor({ strokes: [stroke], solids: [buildSolid()] });
  editor.drawPolyline(toPoints(-1, 0, -1, 1));
  editor.undoStep();
  editor.selectElements(stroke.id);
  editor.activateTool(toolId);
  const documentState = editor.documentStore.getState();
  const toolState = editor.tools[toolId].store.getState();

  editor.pinchScreen(PINCH_STARTS, PINCH_ENDS);

  expect(editor.documentStore.getState()).toBe(documentState);
  expect(editor.tools[toolId].store.getState()).toBe(toolState);
});

test("a two-finger tap undoes", () => {
  const editor = createEditorWithLine();

  editor.tapWithFingers(2);

  expect(editor.getStrokes()).toEqual([]);
});

test("a three-finger tap redoes", () => {
  const editor = createEditorWithLine();
  editor.undoStep();

  editor.tapWithFingers(3);

  expect(editor.getStrokes()).toHaveLength(1);
});

test("a touch that the system cancels leaves no mark", () => {
  const editor = createTestEditor();
  editor.activateTool("freehand");
  editor.holdPlane([0, 0], [1, 1]);

  editor.touchRouter.cancelTouches();

  expect([editor.getStrokes(), editor.getFeedback().draft.shapes]).toEqual([[], []]);
});

describe("a touch on a control", () => {
  function drawWhileControlIsTouched(controlPoint) {
    const { touchRouter, activateTool, getStrokes } = createTestEditor();
    activateTool("freehand");
    touchRouter.handleTouchesDown([{ id: 0, x: 100, y: 300 }]);
    touchRouter.cancelTouchesAt(controlPoint);
    touchRouter.handleTouchesMove([{ id: 0, x: 200, y: 300 }]);
    touchRouter.handleTouchesUp([{ id: 0, x: 200, y: 300 }]);
    return getStrokes();
  }

  test("leaves no mark when it also reaches the canvas", () => {
    expect(drawWhileControlIsTouched({ x: 100, y: 300 })).toHaveLength(0);
  });

  test("keeps the stroke of another finger", () => {
    expect(drawWhileControlIsTouched({ x: 30, y: 700 })).toHaveLength(1);
  });
});

describe("with stylus only", () => {
  function createStylusEditor() {
    const editor = createTestEditor();
    editor.settingsStore.setState({ isStylusOnly: true });
    editor.activateTool("freehand");
    return editor;
  }

  test("one finger pans instead of drawing", () => {
    const editor = createStylusEditor();

    editor.dragPlane([0, 0], [1, 0]);

    expect(editor.getStrokes()).toEqual([]);
    expect(editor.viewStore.getState().cameras.top.center[0]).toBeCloseTo(-1);
  });

  describe("and a palm that lands first", () => {
    const PALM = { id: 0, x: 300, y: 600 };

    function restPalm() {
      const editor = createStylusEditor();
      editor.touchRouter.handleTouchesDown([PALM]);
      return {
        ...editor,
        lowerStylus: () => editor.touchRouter.handleTouchesDown([{ id: 1, x: 100, y: 300 }], true),
        liftStylus: () => editor.touchRouter.handleTouchesUp([{ id: 1, x: 200, y: 300 }]),
      };
    }

    test("the stylus draws one stroke after another", () => {
      const editor = restPalm();

      editor.lowerStylus();
      editor.liftStylus();
      editor.lowerStylus();
      editor.liftStylus();

      expect(editor.getStrokes()).toHaveLength(2);
    });

    test("the palm does not pan during the stroke", () => {
      const editor = restPalm();
      editor.lowerStylus();

      editor.touchRouter.handleTouchesMove([{ ...PALM, x: 200 }]);

      expect(editor.viewStore.getState().cameras.top.center).toEqual([0, 0]);
    });

    test("lifting both is no two-finger tap", () => {
      const editor = restPalm();
      editor.lowerStylus();
      editor.liftStylus();

      editor.touchRouter.handleTouchesUp([PALM]);

      expect(editor.getUndoCount()).toBe(1);
    });

    test("the stroke continues when the system rejects the palm", () => {
      const editor = restPalm();
      editor.lowerStylus();

      editor.touchRouter.handleTouchesCancelled([PALM]);
      editor.liftStylus();

      expect(editor.getStrokes()).toHaveLength(1);
    });
  });

  test("a palm does not interrupt the stylus", () => {
    const { touchRouter, getStrokes } = createStylusEditor();
    touchRouter.handleTouchesDown([{ id: 0, x: 100, y: 300 }], true);

    touchRouter.handleTouchesDown([{ id: 1, x: 300, y: 600 }]);
    touchRouter.handleTouchesUp([{ id: 0, x: 200, y: 300 }]);

    expect(getStrokes()).toHaveLength(1);
  });
});
