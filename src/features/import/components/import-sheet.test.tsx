import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { strToU8 } from "fflate";
import { Dimensions } from "react-native";

import { redirectSystemPath } from "@/app/+native-intent";
import { buildImportedAsset, buildProject } from "@test/builders";
import { buildDxfFile, buildDxfLine, buildDxfRecord } from "@test/dxf-builder";
import { createFakeServices } from "@test/fakes/fake-services";
import { chooseFiles, pressWhenShown, waitForImport } from "@test/import-actions";
import { PHOTO_FILE, PLAN_FILE } from "@test/import-files";
import { renderApp } from "@test/render-app";
import {
  canvas,
  chooseTool,
  enterNumber,
  layOutEditor,
  pressControl,
  renderEditor,
} from "@test/render-editor";
import { launchStorageWith } from "@test/storage-fixtures";

const DWG_FILE = { name: "plan.dwg", bytes: strToU8("AC1032") };

function listCacheFiles({ fileSystem }) {
  return fileSystem.listFileUris().filter((uri) => uri.startsWith(fileSystem.cacheDirectory));
}

describe("in the Editor", () => {
  test("offers another unit for a plan of an implausible size", async () => {
    const { services, loadSavedProject } = await renderEditor();
    const entities = [buildDxfLine([0, 0], [10, 8])];
    const bytes = buildDxfFile({ header: { $INSUNITS: { 70: 1 } }, entities });
    await chooseFiles(services, { name: "flat.dxf", bytes });
    await screen.findByText("0.25 × 0.20 m");

    await pressWhenShown("Use metres");
    await pressWhenShown("Place drawing");

    expect((await loadSavedProject()).importedAssets).toMatchObject([{ unitScale: 1 }]);
  });

  test("reports the skipped entities by type", async () => {
    const { services } = await renderEditor();
    const entities = [buildDxfLine([0, 0], [10, 8]), buildDxfRecord("HATCH")];
    await chooseFiles(services, { name: "flat.dxf", bytes: buildDxfFile({ entities }) });

    await pressWhenShown("Place drawing");

    expect(await screen.findByText("HATCH")).toBeOnTheScreen();
  });

  test("offers to raise the walls of a selected drawing", async () => {
    const { services } = await renderEditor();
    await chooseFiles(services, PLAN_FILE);
    await pressWhenShown("Place drawing");
    await waitForImport();

    canvas.dragScreen({ x: 1, y: 150 }, { x: 389, y: 700 });

    expect(screen.getByLabelText("Delete selection")).toBeOnTheScreen();
    expect(screen.getByLabelText("Walls from the plan")).toBeOnTheScreen();
  });

  test("explains a refused file", async () => {
    const { services } = await renderEditor();

    await chooseFiles(services, DWG_FILE);

    expect(await screen.findByText(/Save it as DXF/)).toBeOnTheScreen();
  });

  test("deletes the copy of a refused file", async () => {
    const { services } = await renderEditor();

    await chooseFiles(services, DWG_FILE);
    await screen.findByText(/Save it as DXF/);

    expect(listCacheFiles(services)).toEqual([]);
  });

  test("Cancel stops the reading and deletes the copy", async () => {
    const { services, loadSavedProject } = await renderEditor();
    await chooseFiles(services, PLAN_FILE);

    pressControl("Cancel");

    expect((await loadSavedProject()).importedAssets).toEqual([]);
    expect(screen.queryByLabelText("Place drawing")).not.toBeOnTheScreen();
    expect(listCacheFiles(services)).toEqual([]);
  });

  test("asks for the scale of a placed picture", async () => {
    const { services, loadSavedProject } = await renderEditor();
    await chooseFiles(services, PHOTO_FILE);
    await pressWhenShown("Place picture");
    await waitForImport();

    canvas.tapPlane([0, 0], [2, 0]);
    enterNumber("Real distance entry", "40");

    expect(screen.queryByText("Set scale")).not.toBeOnTheScreen();
    // The fitted picture's 10 m span 294 points, and the taps are 100 points apart.
    expect((await loadSavedProject()).referenceImages[0].transform[0]).toBeCloseTo(11.76);
  });

  test("stops asking for the scale when the import is undone", async () => {
    const { services } = await renderEditor();
    await chooseFiles(services, PHOTO_FILE);
    await pressWhenShown("Place picture");
    await screen.findByText("Set scale");

    pressControl("Undo");

    expect(screen.queryByText("Set scale")).not.toBeOnTheScreen();
  });

  test("keeps its preview when the phone is rotated", async () => {
    const initialWindow = Dimensions.get("window");
    Dimensions.set({ window: { ...initialWindow, width: 390, height: 844 } });
    const { services } = await renderEditor();
    await chooseFiles(services, PLAN_FILE);
    await screen.findByLabelText("Place drawing");

    act(() => Dimensions.set({ window: { ...initialWindow, width: 844, height: 390 } }));

    expect(screen.getByLabelText("Place drawing")).toBeOnTheScreen();
    act(() => Dimensions.set({ window: initialWindow }));
  });

  test("explains a missing file in the Inspector", async () => {
    await renderEditor({ importedAssets: [buildImportedAsset()] });

    canvas.dragScreen({ x: 1, y: 150 }, { x: 389, y: 800 });

    expect(await screen.findByText(/This file is missing/)).toBeOnTheScreen();
  });
});

test("a drawing chosen on the Projects tab starts a project that holds it", async () => {
  const { services, projectStore } = renderApp();
  await screen.findByText("No projects yet");
  services.documentPicker.queueFiles(PLAN_FILE);

  await pressWhenShown("Import");
  await pressWhenShown("Start a project with it");
  await layOutEditor();
  await waitForImport();

  const [{ id }] = await projectStore.list();
  expect((await projectStore.load(id)).project).toMatchObject({
    name: "Ground floor",
    importedAssets: [{ fileName: "Ground floor.dxf" }],
  });
});

describe("a file from another app", () => {
  const BARN = buildProject({ id: "barn", name: "Barn" });

  function sendFile({ fileSystem }, bytes, initial) {
    const path = "content://mail/attachments/4711";
    fileSystem.addFile(path, bytes);
    return redirectSystemPath({ path, initial });
  }

  async function openEditorWithUnsavedStroke() {
    const { services } = await launchStorageWith(BARN);
    const app = await renderEditor({}, services);
    chooseTool("Lasso", "Rectangle");
    canvas.dragPlane([0, 0], [4, 3]);
    act(() => void sendFile(services, PLAN_FILE.bytes, false));
    await pressWhenShown("Choose a project");
    return app;
  }

  test("becomes a project on a cold start when it is a package", async () => {
    const bytes = await (await launchStorageWith(BARN)).exportBytes(BARN);
    const services = createFakeServices();

    renderApp({ services, initialUrl: sendFile(services, bytes, true) });

    expect(await screen.findByLabelText("Actions for Barn")).toBeOnTheScreen();
  });

  test("joins the unsaved work of the open project", async () => {
    const { loadSavedProject } = await openEditorWithUnsavedStroke();

    await pressWhenShown("Flat A");
    await waitForImport();

    expect(await loadSavedProject()).toMatchObject({
      strokes: [{ closed: true }],
      importedAssets: [{ type: "dxf" }],
    });
  });

  test("is placed, and shown, when it arrives during Render Preview", async () => {
    const { services } = await renderEditor();
    pressControl("Render");
    act(() => void sendFile(services, PLAN_FILE.bytes, false));

    await pressWhenShown("Choose a project");
    await pressWhenShown("Flat A");

    expect(await screen.findByTestId("drawing")).toBeOnTheScreen();
  });

  async function importIntoOtherProject() {
    const app = await openEditorWithUnsavedStroke();
    await pressWhenShown("Barn");
    await screen.findByRole("heading", { name: "Barn" });
    await layOutEditor();
    await waitForImport();
    return app;
  }

  test("goes into the other project that the user chooses", async () => {
    const { projectStore } = await importIntoOtherProject();

    expect((await projectStore.load("barn")).project.importedAssets).toHaveLength(1);
  });

  test("saves the open project before it goes into another", async () => {
    const { loadSavedProject } = await importIntoOtherProject();

    expect((await loadSavedProject()).strokes).toHaveLength(1);
  });

  test("closes the open project before it goes into another", async () => {
    const app = await importIntoOtherProject();

    await act(async () => router.back());

    expect(app.getPathname()).toBe("/");
  });

  test("keeps the open project open when it cannot be saved", async () => {
    const app = await openEditorWithUnsavedStroke();
    app.services.fileSystem.setFreeSpace(0);

    await pressWhenShown("Barn");

    expect(await screen.findByText(/so it stays open/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/editor/project-1");
  });
});
