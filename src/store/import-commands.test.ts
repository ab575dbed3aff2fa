import { createGroundPlane } from "@/geometry/plane";
import { getWorldBounds } from "@/meshes/element-mesh";
import { readImportSource } from "@/persistence/import-source";
import { buildLayer } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";
import type { NamedFile } from "@test/fakes/fake-services";
import { CABINET_FILE, CABINET_MATERIAL_FILE, PLAN_FILE } from "@test/import-files";
import { roundValues } from "@test/model-files";
import { launchStorage } from "@test/storage-fixtures";

import { placeImport } from "./import-commands";

function createImportEditor(project = {}) {
  const editor = createTestEditor(project);
  const { services } = editor;
  const storage = launchStorage(services);
  return {
    ...editor,
    async importFiles(files: NamedFile[], choices = {}) {
      services.documentPicker.queueFiles(...files);
      const pickedFiles = await services.documentPicker.pickFiles({ multiple: true });
      const source = await readImportSource(services, pickedFiles);
      await placeImport(editor, storage, { ...source, unitScale: 0.01, upAxis: "y", ...choices });
    },
    getBounds: () => getWorldBounds(editor.context.getVisibleElements()),
    countStoredFiles: () =>
      services.fileSystem.listFileUris().filter((uri) => /projects.*assets/.test(uri)).length,
  };
}

describe("a drawing", () => {
  test("keeps its own coordinates on the working plane", async () => {
    const editor = createImportEditor();
    editor.viewController.setWorkingPlane(createGroundPlane(3));

    await editor.importFiles([PLAN_FILE], { unitScale: 0.001 });

    expect(editor.getBounds()).toEqual({ min: [0, 0, 3], max: [4, 3, 3] });
  });

  test("starts with the layers hidden that are off in the file", async () => {
    const editor = createImportEditor();

    await editor.importFiles([PLAN_FILE]);

    expect(editor.getProject().importedAssets[0].hiddenLayerNames).toEqual(["Notes"]);
  });
});

describe("a model", () => {
  test.each([
    ["y", 3.8],
    ["z", 3.4],
  ])("stands on the floor with %s up", async (upAxis, expectedTop) => {
    const editor = createImportEditor();
    editor.viewController.setWorkingPlane(createGroundPlane(3));

    await editor.importFiles([CABINET_FILE], { upAxis });

    const { min, max } = editor.getBounds();
    expect(roundValues([min[2], max[2]])).toEqual([3, expectedTop]);
  });

  test("lands at the target of the perspective camera", async () => {
    const editor = createImportEditor();
    editor.viewController.setViewMode("perspective");
    editor.viewStore.setState(({ cameras }) => ({
      cameras: { ...cameras, perspective: { ...cameras.perspective, target: [20, 30, 1] } },
    }));

    await editor.importFiles([CABINET_FILE]);

    expect(roundValues(editor.getBounds().min)).toEqual([19.4, 29.8, 0]);
  });

  test("is selected", async () => {
    const editor = createImportEditor();

    await editor.importFiles([CABINET_FILE]);

    expect(editor.context.getSelectedElements()).toMatchObject([{ fileName: "cabinet.obj" }]);
  });

  test("keeps its materials when the same OBJ is imported without them", async () => {
    const editor = createImportEditor();
    await editor.importFiles([CABINET_FILE, CABINET_MATERIAL_FILE]);

    await editor.importFiles([CABINET_FILE]);

    const colors = editor.context
      .getVisibleElements()
      .map(({ content }) => content.model.meshes[0].material.baseColor);
    expect(colors).toEqual(["#FF0000", "#CCCCCC"]);
  });
});

test("stores the same files once", async () => {
  const editor = createImportEditor();
  await editor.importFiles([CABINET_FILE, CABINET_MATERIAL_FILE]);

  await editor.importFiles([CABINET_MATERIAL_FILE, CABINET_FILE]);

  expect(editor.getProject().importedAssets).toHaveLength(2);
  expect(editor.countStoredFiles()).toBe(2);
});

test("leaves the project unchanged when the disk is full", async () => {
  const editor = createImportEditor();
  editor.services.fileSystem.setFreeSpace(PLAN_FILE.bytes.length + 10);

  await expect(editor.importFiles([PLAN_FILE])).rejects.toMatchObject({ code: "storage-full" });

  expect([editor.getUndoCount(), editor.countStoredFiles()]).toEqual([0, 0]);
});

test("stores nothing when the active layer is locked", async () => {
  const editor = createImportEditor({ layers: [buildLayer({ locked: true })] });

  await expect(editor.importFiles([PLAN_FILE])).rejects.toMatchObject({ code: "layer-locked" });

  expect(editor.countStoredFiles()).toBe(0);
});
