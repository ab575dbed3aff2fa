import fc from "fast-check";

import { ELEMENT_TYPES, getCollection } from "@/model/elements";
import { createPersistence } from "@/persistence/persistence";
import {
  deleteSelection,
  duplicateSelection,
  mirrorSelection,
} from "@/tools/selection/selection-commands";
import { buildSolid, buildStroke } from "@test/builders";
import { createTestEditor, type TestEditor } from "@test/editor-driver";

import { VIEW_MODES } from "./view-store";

const TOOL_IDS = Object.keys(createTestEditor().tools);
const SELECTION_COMMANDS = [
  deleteSelection,
  duplicateSelection,
  (context) => mirrorSelection(context, "u"),
];

const screenPoints = fc.record({
  x: fc.integer({ min: 60, max: 380 }),
  y: fc.integer({ min: 160, max: 700 }),
});

const actions = fc.oneof(
  {
    weight: 12,
    arbitrary: fc.record({
      touch: fc.array(fc.noBias(screenPoints), { minLength: 1, maxLength: 3 }),
    }),
  },
  { weight: 3, arbitrary: fc.record({ toolId: fc.constantFrom(...TOOL_IDS) }) },
  { weight: 1, arbitrary: fc.record({ viewMode: fc.constantFrom(...VIEW_MODES) }) },
  { weight: 1, arbitrary: fc.record({ fingerCount: fc.constantFrom(2, 3) }) },
  { weight: 1, arbitrary: fc.record({ command: fc.constantFrom(...SELECTION_COMMANDS) }) },
);

function performAction(editor: TestEditor, { touch, toolId, viewMode, fingerCount, command }) {
  const { toolController, tools } = editor;
  if (touch) editor.dragScreen(...touch);
  if (toolId) editor.activateTool(toolId);
  if (viewMode) editor.viewController.setViewMode(viewMode);
  if (fingerCount) editor.tapWithFingers(fingerCount);
  if (command && editor.getSelectedIds().length > 0)
    toolController.runCommand(() => command(editor.context));
  if (tools.extrude.hasPendingInput())
    toolController.runCommand(() => tools.extrude.extrudeProfiles());
}

const createEditor = () =>
  createTestEditor({ strokes: [buildStroke()], solids: [buildSolid()], pixelsPerMeter: 30 });
const getElements = (project) =>
  ELEMENT_TYPES.flatMap((elementType) => getCollection(project, elementType));

test("any sequence of edits, undone, gives the original project", () => {
  fc.assert(
    fc.property(fc.array(actions, { minLength: 20, maxLength: 40 }), (sequence) => {
      const editor = createEditor();
      const originalJson = JSON.stringify(editor.getProject());
      for (const action of sequence) performAction(editor, action);

      while (editor.getUndoCount() > 0) editor.undoStep();

      expect(JSON.stringify(editor.getProject())).toBe(originalJson);
    }),
    { numRuns: 30 },
  );
});

test("2,000 random actions leave a project that survives a package round trip", async () => {
  const editor = createEditor();
  const { projectStore, projectPackages } = createPersistence(editor.services);
  for (const action of fc.sample(actions, 2000)) performAction(editor, action);
  const project = editor.getProject();
  await projectStore.save(project);

  const importedProject = await projectPackages.importPackage(
    await projectPackages.exportPackage(project),
  );

  expect(getElements(project).length).toBeGreaterThan(100);
  expect(getElements(importedProject)).toEqual(JSON.parse(JSON.stringify(getElements(project))));
});
