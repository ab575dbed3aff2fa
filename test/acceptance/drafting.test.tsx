import { fireEvent, screen, within } from "expo-router/testing-library";

import { networkCalls } from "../network-guard";
import { renderApp } from "../render-app";
import {
  canvas,
  chooseTool,
  enterNumber,
  layOutEditor,
  pressControl,
  renderEditor,
} from "../render-editor";

function extrudeRoom() {
  chooseTool("Lasso", "Rectangle");
  canvas.dragPlane([0, 0], [4, 3]);
  pressControl("Extrude");
  pressControl("Extrude");
}

function drawLine() {
  chooseTool("Polyline");
  canvas.tapPlane([0, 0], [2, 0]);
  pressControl("Done");
}

test("acceptance 1: a new dark project opens in top view and is listed", async () => {
  renderApp();
  fireEvent.press(await screen.findByLabelText("New"));
  fireEvent.changeText(screen.getByLabelText("Name"), "Flat A");
  pressControl("Dark");

  pressControl("Create project");
  await layOutEditor();

  expect(screen.getByLabelText("Top")).toBeSelected();
  expect(screen.getByTestId("canvas")).toHaveStyle({ backgroundColor: "#17181B" });
  pressControl("Back");
  await screen.findByLabelText("Search");
  expect(screen.getByText("Flat A")).toBeOnTheScreen();
});

test("acceptance 2: a line started within 10 px of an endpoint starts on it", async () => {
  const { loadSavedProject } = await renderEditor();
  drawLine();

  canvas.tapPlane([2.14, 0.13], [2, 3]);
  pressControl("Done");

  expect((await loadSavedProject()).strokes[1].points[0]).toEqual([2, 0]);
});

test("acceptance 3: an orthogonal drag moves along one axis and shows the distance", async () => {
  const { loadSavedProject } = await renderEditor();
  drawLine();
  chooseTool("Select");
  canvas.tapPlane([1, 0]);
  pressControl("Orthogonal");

  canvas.dragPlane([1, 0], [2.5, 0.8]);

  expect(within(screen.getByTestId("readout")).getByText("1.50 m")).toBeOnTheScreen();
  expect((await loadSavedProject()).strokes[0].points.flat()).toEqual([1.5, 0, 3.5, 0]);
});

test("acceptance 4: a lassoed rectangle extrudes to 2.8 m", async () => {
  const { loadSavedProject } = await renderEditor();

  extrudeRoom();

  expect(within(screen.getByTestId("inspector")).getByLabelText("Height")).toHaveDisplayValue(
    "2.8",
  );
  expect((await loadSavedProject()).solids[0].profile.flat()).toEqual([0, 0, 4, 0, 4, 3, 0, 3]);
});

test("acceptance 5: a hole inside the profile is cut and one across its edge is refused", async () => {
  const { loadSavedProject } = await renderEditor();
  extrudeRoom();
  chooseTool("Hole", "Circle hole");

  canvas.dragPlane([1.5, 1.5], [2.1, 1.5]);
  canvas.dragPlane([3.6, 1], [4.4, 1]);

  expect(screen.getByText("A hole must lie fully inside its shape")).toBeOnTheScreen();
  expect((await loadSavedProject()).solids[0].holes).toHaveLength(1);
});

test("acceptance 6: a pattern fill takes a new scale from the Inspector", async () => {
  const { loadSavedProject } = await renderEditor();
  chooseTool("Polyline");
  canvas.tapPlane([0, 0], [3, 0], [3, 2], [0, 2], [0, 0]);
  chooseTool("Fill");
  canvas.tapPlane([1, 1]);
  pressControl("Inspector");

  enterNumber("Pattern scale", "2");

  expect((await loadSavedProject()).fills).toMatchObject([{ mode: "pattern", patternScale: 2 }]);
});

test("acceptance 6: the brush refuses open space", async () => {
  await renderEditor();
  chooseTool("Fill");

  canvas.tapPlane([1, 1]);

  expect(screen.getByText("No closed area here")).toBeOnTheScreen();
});

test("acceptance 11: a profile on an elevation extrudes 5 m", async () => {
  const { loadSavedProject } = await renderEditor();
  pressControl("Elevation");
  chooseTool("Lasso", "Straight lines");
  canvas.tapPlane([0, 2], [0.5, 2.4], [0.5, 2.8], [0, 2.8], [0, 2]);
  pressControl("Extrude");
  pressControl("Extrude");

  enterNumber("Depth", "5");

  expect((await loadSavedProject()).solids).toMatchObject([
    { plane: { normal: [0, -1, 0] }, height: 5 },
  ]);
});

test("acceptance 12: a project is modelled and saved with no network call", async () => {
  const { loadSavedProject } = await renderEditor();

  extrudeRoom();

  expect((await loadSavedProject()).solids).toHaveLength(1);
  expect(networkCalls).toEqual([]);
});
