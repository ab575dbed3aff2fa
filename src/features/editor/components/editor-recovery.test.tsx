import { act, fireEvent, screen } from "@testing-library/react-native";

import { LayerList } from "@/features/layers/components/layer-list";
import { buildLayer, PROJECT_ID } from "@test/builders";
import { pressWhenShown } from "@test/import-actions";
import { canvas, chooseTool, pressControl, renderEditor } from "@test/render-editor";

jest.mock("@/features/layers/components/layer-list");

function drawRectangle() {
  chooseTool("Lasso", "Rectangle");
  canvas.dragPlane([0, 0], [4, 3]);
}

async function leaveEditor() {
  pressControl("Back");
  await screen.findByLabelText("Search");
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

describe("leaving", () => {
  test("saves text that is still being typed", async () => {
    const { projectStore } = await renderEditor();
    drawRectangle();
    chooseTool("Build", "Room");
    canvas.tapPlane([1, 1]);
    chooseTool("Select");
    pressControl("Inspector");
    fireEvent.changeText(screen.getByLabelText("Name"), "Pantry");

    await leaveEditor();

    expect((await projectStore.load(PROJECT_ID)).project.rooms[0].name).toBe("Pantry");
  });

  test("withdraws a toast's offer to edit the project", async () => {
    await renderEditor({ layers: [buildLayer({ locked: true })] });
    drawRectangle();

    await leaveEditor();

    expect(screen.queryByLabelText("Unlock")).not.toBeOnTheScreen();
  });
});

describe("after a component has thrown", () => {
  function breakEditor() {
    jest.spyOn(console, "error").mockImplementationOnce(() => {});
    jest.mocked(LayerList).mockImplementation(() => {
      throw new Error("Injected render failure");
    });
    pressControl("Layers");
  }

  async function breakUnsavedEditor() {
    const app = await renderEditor();
    app.services.fileSystem.setFreeSpace(0);
    drawRectangle();
    breakEditor();
    await act(() => jest.advanceTimersByTimeAsync(100));
    return app;
  }

  test("Retry returns to work that could not be saved", async () => {
    const { services, projectStore } = await breakUnsavedEditor();
    services.fileSystem.setFreeSpace(1e6);

    await pressWhenShown("Retry");
    await screen.findByTestId("canvas");
    await leaveEditor();

    expect((await projectStore.load(PROJECT_ID)).project.strokes).toHaveLength(1);
  });

  test("leaving with unsaved work asks first", async () => {
    await breakUnsavedEditor();

    pressControl("Back");

    expect(await screen.findByText("Your latest changes are not saved")).toBeOnTheScreen();
  });

  test("Undo returns to the Editor without the last edit", async () => {
    const { loadSavedProject } = await renderEditor();
    drawRectangle();
    breakEditor();

    await pressWhenShown("Undo last change");

    expect((await loadSavedProject()).strokes).toEqual([]);
  });
});

test("an uncaught error is reported only after the last edit has been saved", async () => {
  const projectAtReport = new Promise((resolve) =>
    ErrorUtils.setGlobalHandler(() => resolve(app.projectStore.load(PROJECT_ID))),
  );
  const app = await renderEditor();
  drawRectangle();

  await act(async () => ErrorUtils.getGlobalHandler()(new Error("Injected failure"), true));

  expect((await projectAtReport).project.strokes).toHaveLength(1);
});
