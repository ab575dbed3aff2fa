import { EditorPage, toScreen } from "./editor-page";
import { expect, test } from "./fixtures";

async function drawLine(editor: EditorPage) {
  await editor.chooseTool("Polyline");
  await editor.tapPlane([0, 0], [2, 0]);
  await editor.tapControls("Done");
}

test("acceptance 1: a new dark project opens in top view and is listed", async ({ page }) => {
  const editor = await EditorPage.createProject(page, { background: "Dark" });

  await expect(editor.getControl("Top")).toHaveAttribute("aria-selected", "true");
  await expect(page.getByTestId("canvas")).toHaveCSS("background-color", "rgb(23, 24, 27)");
  await editor.tapControls("Back");
  await expect(editor.getControl("Search")).toBeVisible();
  await expect(page.getByText("Flat A", { exact: true })).toBeVisible();
});

test("acceptance 2: a line started within 10 px of an endpoint starts on it", async ({ page }) => {
  const editor = await EditorPage.createProject(page);
  await drawLine(editor);

  await editor.tapPlane([2.14, 0.13], [2, 3]);
  await editor.tapControls("Done");

  expect((await editor.shareProject()).strokes[1].points[0]).toEqual([2, 0]);
});

test("acceptance 3: an orthogonal drag moves along one axis and shows the distance", async ({
  page,
}) => {
  const editor = await EditorPage.createProject(page);
  await drawLine(editor);
  await editor.chooseTool("Select");
  await editor.tapPlane([1, 0]);
  await editor.tapControls("Orthogonal");

  await editor.dragPlane([1, 0], [2.5, 0.8]);

  await expect(page.getByTestId("readout")).toContainText("1.50 m");
  expect((await editor.shareProject()).strokes[0].points.flat()).toEqual([1.5, 0, 3.5, 0]);
});

test("acceptance 4: a lassoed rectangle extrudes to 2.8 m and survives a reload", async ({
  page,
}) => {
  const editor = await EditorPage.createProject(page);

  await editor.extrudeRectangle([0, 0], [4, 3]);

  await expect(editor.getControl("Height")).toHaveValue("2.8");
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  await page.reload();
  expect((await editor.shareProject()).solids[0].profile.flat()).toEqual([0, 0, 4, 0, 4, 3, 0, 3]);
});

test("acceptance 5: a hole inside the profile is cut and one across its edge is refused", async ({
  page,
}) => {
  const editor = await EditorPage.createProject(page);
  await editor.extrudeRectangle([0, 0], [4, 3]);
  await editor.chooseTool("Hole", "Circle hole");

  await editor.dragPlane([1.5, 1.5], [2.1, 1.5]);
  await editor.dragPlane([3.6, 1], [4.4, 1]);

  await expect(page.getByText("A hole must lie fully inside its shape")).toBeVisible();
  expect((await editor.shareProject()).solids[0].holes).toHaveLength(1);
});

test("acceptance 6: a pattern follows its scale, and open space is refused", async ({ page }) => {
  const editor = await EditorPage.createProject(page);
  const countHatchLines = async () =>
    (await page.getByTestId("drawing").locator('path[stroke="#5F8375"]').getAttribute("d"))?.match(
      /M/g,
    )?.length;
  await editor.chooseTool("Polyline");
  await editor.tapPlane([0, 0], [2.8, 0], [2.8, 2], [0, 2], [0, 0]);
  await editor.chooseTool("Fill");

  await editor.tapPlane([4, 3]);
  await expect(page.getByText("No closed area here")).toBeVisible();
  await editor.tapPlane([1, 1]);
  await expect.poll(countHatchLines).toBeGreaterThanOrEqual(15);
  await editor.tapControls("Inspector", "Expand");
  await page.getByRole("textbox", { name: "Pattern scale" }).tap();
  await editor.pressKeys("2");
  await editor.tapControls("Done");

  await expect.poll(countHatchLines).toBeLessThanOrEqual(9);
});

test("one tap, three typed sides and Close give an exact room", async ({ page }) => {
  const editor = await EditorPage.createProject(page);
  await editor.chooseTool("Polyline");
  await editor.tapPlane([0, 0]);
  await editor.tapControls("Length");

  for (const [length, direction] of [
    ["3.847", "Right"],
    ["291.5cm", "Up"],
    ["3847mm", "Left"],
  ]) {
    await editor.pressKeys(length);
    await editor.tapControls(direction);
  }
  await editor.tapControls("Close shape");

  expect((await editor.shareProject()).strokes[0].points.flat()).toEqual([
    0, 0, 3.847, 0, 3.847, 2.915, 0, 2.915,
  ]);
});

test("a pinch leaves no mark and keeps the redo stack", async ({ page }) => {
  const editor = await EditorPage.createProject(page);
  await drawLine(editor);
  await editor.tapControls("Undo");
  await editor.chooseTool("Freehand");

  await editor.pinchScreen(
    [toScreen([1, 1]), toScreen([2, 2])],
    [toScreen([0, 0]), toScreen([3, 3])],
  );

  await expect(editor.getControl("Undo")).toBeDisabled();
  await expect(editor.getControl("Redo")).toBeEnabled();
});

test("acceptance 11: a profile on an elevation extrudes 5 m and takes a texture", async ({
  page,
}) => {
  const editor = await EditorPage.createProject(page);
  await editor.tapControls("Elevation");
  await editor.chooseTool("Lasso", "Straight lines");
  await editor.tapPlane([0, 2], [0.5, 2.4], [0.5, 2.8], [0, 2.8], [0, 2]);
  await editor.getControl("Extrude", page.getByTestId("option-bar")).tap();

  await editor.enterNumber("Depth", "5");
  await editor.tapControls("Extrude", "Material", "Oak");
  await editor.closeSheet();

  const expectedSolid = { plane: { normal: [0, -1, 0] }, height: 5, materialId: "oak" };
  expect((await editor.shareProject()).solids).toMatchObject([expectedSolid]);
});

test("dragging a layer's handle reorders the layers", async ({ page }) => {
  const editor = await EditorPage.createProject(page);
  await editor.tapControls("Layers", "Add layer", "Layer 1");
  const { x, y } = await page.getByTestId("layer-handle-Layer 1").boundingBox();

  await editor.dragScreen([x + 20, y + 30], [x + 20, y + 28], [x + 20, y - 50]);
  await editor.closeSheet();

  expect((await editor.shareProject()).layers).toMatchObject([
    { name: "Layer 1", order: 1 },
    { name: "Layer 2", order: 0 },
  ]);
});

test("acceptance 12: with the browser offline, a project is modelled and shared", async ({
  page,
}) => {
  const editor = await EditorPage.createProject(page);
  await page.context().setOffline(true);

  await editor.extrudeRectangle([0, 0], [4, 3]);

  expect((await editor.shareProject()).solids).toHaveLength(1);
});
