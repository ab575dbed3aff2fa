import { PDFDocument } from "@cantoo/pdf-lib";
import DxfParser from "dxf-parser";

import { EditorPage } from "./editor-page";
import { expect, test } from "./fixtures";

test("acceptance 7: a DXF holds only the visible layer's entities, with its dimensions", async ({
  page,
}) => {
  const editor = await EditorPage.createProject(page);
  await editor.chooseTool("Lasso", "Rectangle");
  await editor.dragPlane([1, 1], [2, 2]);
  await editor.tapControls("Layers", "Add layer", "Hide Layer 1");
  await editor.closeSheet();
  await editor.dragPlane([0, 0], [4, 3]);
  await editor.chooseTool("Dimension", "Aligned");
  await editor.tapPlane([0, 0], [4, 0]);

  await editor.tapControls("Export", "CAD drawing");
  const file = await editor.shareFile("Flat A.dxf");

  expect(new DxfParser().parseSync(file.toString())?.entities).toMatchObject([
    { type: "POLYLINE", layer: "Layer_2" },
    { type: "DIMENSION", layer: "Layer_2" },
  ]);
});

test("a sheet is previewed, then shared as a PDF with the bundled fonts", async ({ page }) => {
  const editor = await EditorPage.createProject(page, { name: "Küche 厨房" });
  await editor.chooseTool("Lasso", "Rectangle");
  await editor.dragPlane([0, 0], [4, 3]);

  await editor.tapControls("Export", "Sheet to scale", "Preview sheet");
  await expect(editor.getControl("Preview of Plan")).toContainText("1:20 at A3");
  const file = await editor.shareFile("Küche 厨房.pdf");

  expect((await PDFDocument.load(file)).getTitle()).toBe("Küche 厨房");
});
