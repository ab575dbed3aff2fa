import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { AppState } from "react-native";
import { PointerType } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createPersistence } from "@/persistence/persistence";
import { getProjectUri, PROJECT_JSON_PATH } from "@/persistence/project-paths";
import { buildLayer, buildProject, buildStroke, PROJECT_ID } from "@test/builders";
import { createFakeServices } from "@test/fakes/fake-services";
import { renderApp } from "@test/render-app";
import { canvas, chooseTool, enterNumber, pressControl, renderEditor } from "@test/render-editor";

function drawRectangle() {
  chooseTool("Lasso", "Rectangle");
  canvas.dragPlane([0, 0], [4, 3]);
}

async function inspectRectangle() {
  const app = await renderEditor();
  drawRectangle();
  chooseTool("Select");
  pressControl("Inspector");
  return app;
}

const getInspectorField = (label) => within(screen.getByTestId("inspector")).getByLabelText(label);

describe("the canvas", () => {
  test("calls app code on the JavaScript thread", async () => {
    await renderEditor();

    expect(getByGestureTestId("canvas-gesture").config.runOnJS).toBe(true);
  });

  test("offers stylus-only drawing at the first stylus touch", async () => {
    const { settingsStore } = await renderEditor();
    const event = { changedTouches: [{ id: 0, x: 200, y: 400 }], pointerType: PointerType.STYLUS };
    act(() => getByGestureTestId("canvas-gesture").handlers.onTouchesDown(event));

    pressControl("Draw with stylus only");

    expect(settingsStore.getState().isStylusOnly).toBe(true);
  });

  test("names the snap in the magnifier while a finger is down", async () => {
    await renderEditor();
    drawRectangle();
    chooseTool("Polyline");

    canvas.holdPlane([2.1, 0.1]);

    expect(within(screen.getByTestId("magnifier")).getByText("Midpoint")).toBeOnTheScreen();
  });
});

describe("the Inspector", () => {
  test("converts a typed unit", async () => {
    await inspectRectangle();

    enterNumber("Width", "384.7 cm");

    expect(getInspectorField("Width")).toHaveDisplayValue("3.847");
  });

  test("says why an entry is invalid and keeps the old value", async () => {
    const { loadSavedProject } = await inspectRectangle();

    enterNumber("Width", "2,800");

    expect(
      screen.getByText("2,800 could mean 2800 or 2.800. Type one of those."),
    ).toBeOnTheScreen();
    expect((await loadSavedProject()).strokes[0].points[1]).toEqual([4, 0]);
  });

  test("moves the selection to a typed position", async () => {
    const { loadSavedProject } = await inspectRectangle();

    enterNumber("X", "-1.25");

    expect((await loadSavedProject()).strokes[0].points[0]).toEqual([-1.25, 0]);
  });

  test("makes one undo step of a slider drag", async () => {
    await inspectRectangle();
    for (const width of [2, 3, 4]) fireEvent(getInspectorField("Line width"), "valueChange", width);

    pressControl("Undo");

    expect(screen.getByText("1.5 pt")).toBeOnTheScreen();
  });
});

describe("layers", () => {
  test("a new layer receives the next stroke", async () => {
    const { loadSavedProject } = await renderEditor();
    pressControl("Layers");
    pressControl("Add layer");
    pressControl("Done");
    act(() => jest.runOnlyPendingTimers());

    drawRectangle();

    const { strokes, layers } = await loadSavedProject();
    expect(layers.find((layer) => layer.id === strokes[0].layerId).name).toBe("Layer 2");
  });

  test("deleting a layer can move its content to another", async () => {
    const layers = [buildLayer(), buildLayer({ id: "walls", name: "Walls", order: 1 })];
    const { loadSavedProject } = await renderEditor({ layers, strokes: [buildStroke()] });

    for (const label of [
      "Layers",
      "More for Layer 1",
      "Delete layer",
      "Move content, delete layer",
    ])
      pressControl(label);

    expect(await loadSavedProject()).toMatchObject({
      layers: [{ name: "Walls" }],
      strokes: [{ layerId: "walls" }],
    });
  });

  test("one tap unlocks the layer that refused a stroke", async () => {
    const { loadSavedProject } = await renderEditor({ layers: [buildLayer({ locked: true })] });
    drawRectangle();

    pressControl("Unlock");

    expect((await loadSavedProject()).layers[0].locked).toBe(false);
  });
});

describe("saving", () => {
  async function failToSave() {
    const app = await renderEditor();
    app.services.fileSystem.setFreeSpace(100);
    drawRectangle();
    await screen.findByText("Not saved", {}, { timeout: 3000 });
    return app;
  }

  test("a full disk keeps the work, and Retry saves it", async () => {
    const { services, loadSavedProject } = await failToSave();
    services.fileSystem.setFreeSpace(1e6);

    pressControl("Retry");

    expect((await loadSavedProject()).strokes).toHaveLength(1);
  });

  test("leaving with unsaved work asks first", async () => {
    await failToSave();

    pressControl("Back");

    expect(await screen.findByText("Your latest changes are not saved")).toBeOnTheScreen();
  });

  test("saves at once when the app becomes inactive", async () => {
    AppState.addEventListener.mockClear();
    const { projectStore } = await renderEditor();
    drawRectangle();

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("inactive")),
    );

    expect((await projectStore.load(PROJECT_ID)).project.strokes).toHaveLength(1);
  });

  test("announces a recovery from the backup", async () => {
    const services = createFakeServices();
    const { projectStore } = createPersistence(services);
    await projectStore.save(buildProject());
    await projectStore.save(buildProject());
    await services.fileSystem.writeBytes(
      `${getProjectUri(services.fileSystem, PROJECT_ID)}/${PROJECT_JSON_PATH}`,
      new Uint8Array(),
    );

    renderApp({ services, initialUrl: `/editor/${PROJECT_ID}` });

    expect(await screen.findByText(/The last save was interrupted/)).toBeOnTheScreen();
  });

  test("a project that no longer exists offers a way back", async () => {
    renderApp({ initialUrl: "/editor/deleted-project" });

    expect(await screen.findByText("This project is no longer on this device")).toBeOnTheScreen();
  });
});
