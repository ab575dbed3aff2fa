import { addElements } from "@/model/edits/element-edits";
import { updateLayer } from "@/model/edits/layer-edits";
import { buildProject, buildStroke, LAYER_ID } from "@test/builders";

import { createDocumentStore, getSelectedElements } from "./document-store";

function createHistory() {
  const store = createDocumentStore(buildProject());
  const { applyEdit } = store.getState();
  const setName = (name, gestureKey) =>
    applyEdit("rename", (project) => ({ ...project, name }), gestureKey);
  return {
    ...store.getState(),
    getState: store.getState,
    setName,
    getName: () => store.getState().project.name,
  };
}

test("redo restores an undone edit", () => {
  const history = createHistory();
  history.setName("B");
  history.undoEdit();

  history.redoEdit();

  expect(history.getName()).toBe("B");
});

test("a new edit clears the redo stack", () => {
  const history = createHistory();
  history.setName("B");
  history.undoEdit();

  history.setName("C");

  expect(history.getState().redoStack).toEqual([]);
});

test("the history holds the last 100 steps", () => {
  const history = createHistory();
  for (let step = 1; step <= 120; step++) history.setName(`Step ${step}`);

  for (let step = 1; step <= 120; step++) history.undoEdit();

  expect(history.getName()).toBe("Step 20");
});

test("the edits of one gesture are one undo step", () => {
  const history = createHistory();
  const gestureKey = {};
  history.setName("B", gestureKey);
  history.setName("C", gestureKey);

  history.undoEdit();

  expect(history.getName()).toBe("Flat A");
});

test.each([{ locked: true }, { visible: false }])(
  "a layer that is %o leaves the selection",
  (changes) => {
    const history = createHistory();
    const stroke = buildStroke();
    history.applyEdit("draw", (project) => addElements(project, [stroke]));
    history.setSelection([stroke.id]);

    history.applyEdit("layer", (project) => updateLayer(project, LAYER_ID, changes));

    expect(getSelectedElements(history.getState())).toEqual([]);
  },
);
