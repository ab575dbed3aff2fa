import { screen } from "expo-router/testing-library";

import { buildFurnishedProject } from "../furnished-project";
import { chooseFiles, pressWhenShown, waitForImport } from "../import-actions";
import { CABINET_FILE, CABINET_MATERIAL_FILE } from "../import-files";
import { renderApp } from "../render-app";
import { renderEditor } from "../render-editor";
import { launchStorageWith } from "../storage-fixtures";

test("acceptance 8: a shared package restores a deleted project under a new id", async () => {
  const original = buildFurnishedProject();
  const { services } = await launchStorageWith(original);
  const { projectStore } = renderApp({ services });
  await pressWhenShown("Actions for Flat A");
  await pressWhenShown("Share package");
  await pressWhenShown("Actions for Flat A");
  await pressWhenShown("Delete");
  await pressWhenShown("Delete");
  await screen.findByText("No projects yet");
  services.documentPicker.queueFiles(services.shareSheet.sharedFiles[0]);

  await pressWhenShown("Import");

  await screen.findByLabelText("Actions for Flat A");
  const [{ id }] = await projectStore.list();
  const { project } = await projectStore.load(id);
  expect(id).not.toBe(original.id);
  expect(project).toMatchObject({
    layers: [{ name: "Layer 1" }, { name: "Finishes" }],
    fills: original.fills,
    solids: original.solids,
    lights: original.lights,
  });
});

test("acceptance 9: an imported OBJ is in the scene, and Export offers no OBJ", async () => {
  const { services, loadSavedProject } = await renderEditor();
  await chooseFiles(services, CABINET_FILE, CABINET_MATERIAL_FILE);

  await pressWhenShown("Place model");
  await waitForImport();

  expect(screen.getByText("1.20 × 0.40 × 0.80 m")).toBeOnTheScreen();
  expect((await loadSavedProject()).importedAssets).toMatchObject([{ type: "obj" }]);
  await pressWhenShown("Export");
  const formatLines = await screen.findAllByText(/^\.\w+ · /);
  const extensions = formatLines.map((line) => line.props.children.split(" ")[0]);
  expect(extensions).toEqual(expect.arrayContaining([".rjproject", ".dxf", ".usdz"]));
  expect(extensions).not.toContain(".obj");
});
