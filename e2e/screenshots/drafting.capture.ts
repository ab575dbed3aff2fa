import { buildProject } from "@test/builders";

import { scenario } from "./device";
import { buildProjectAtLimits, buildTerrace } from "./inputs";

scenario("drawing", async ({ device, editor, page }) => {
  await device.openProject(buildProject(), { hasOfferedGuide: false });
  await device.captureState("editor-empty");
  await editor.chooseTool("Polyline");
  await editor.tapPlane([0, 0], [3, 0], [3, 2]);
  await device.captureState("drawing-polyline");
  await editor.tapControls("Length");
  await editor.pressKeys("300cm");
  await device.captureState("drawing-keypad");
  await editor.tapControls("Left", "Close shape");
  await device.captureState("drawing-closed-shape");
  await editor.tapControl("Extrude", page.getByTestId("option-bar"));
  await device.captureState("drawing-extrude");
  await editor.enterNumber("Height", "9999");
  await device.captureState("drawing-number-refused");
});

scenario("precision", async ({ device, editor }) => {
  await device.openProject(buildProject());
  await editor.chooseTool("Lasso", "Rectangle");
  await editor.tapPlane([0, 0]);
  await editor.tapControls("Size");
  await editor.pressKeys("4");
  await device.captureState("drawing-size-keypad");
  await device.openProject(buildTerrace());
  await editor.tapScreen([200, 243]);
  await device.waitUntilSettled();
  await editor.tapScreen([200, 209]);
  await device.captureState("drawing-segment-length");
});

scenario("refused contour", async ({ device, editor }) => {
  await device.openProject(buildProject());
  await editor.chooseTool("Lasso", "Straight lines");
  await editor.tapPlane([0, 0], [4, 3], [4, 0], [0, 3], [0, 0]);
  await device.captureState("drawing-contour-refused");
  await editor.tapControls("Back");
  await device.captureState("editor-leave-unfinished");
});

scenario("transforms", async ({ device, editor }) => {
  await device.openProject(buildTerrace());
  await editor.dragScreen([66, 203], [380, 408]);
  await device.captureState("inspector-several");
  await editor.closeSheet();
  for (const tool of ["Move", "Rotate", "Scale"]) {
    await editor.chooseTool(tool);
    await device.captureState(`transform-${tool.toLowerCase()}`);
  }
});

scenario("editor error", async ({ device, editor, page }) => {
  await device.openProject(buildProject());
  await editor.chooseTool("Lasso", "Rectangle");
  await editor.dragPlane([0, 0], [4, 3]);
  await page.evaluate("void (String.prototype.padEnd = () => { throw new Error('injected') })");
  await editor.tapControls("Project settings");
  await editor.getControl("Retry").waitFor();
  await device.captureState("editor-error");
});

scenario("annotations", async ({ device, editor, page }) => {
  await device.openProject(buildProject());
  await editor.chooseTool("Fill");
  await device.captureState("drawing-refused", () => page.getByTestId("canvas").tap());
  await editor.tapControls("Brush");
  await device.captureState("drawing-fill-brush");
  await editor.closeSheet();
  await editor.chooseTool("Freehand");
  await editor.tapControls("Line style");
  await device.captureState("drawing-line-style");
  await editor.tapControls("Line colour");
  await device.captureState("drawing-color");
  await editor.tapControls("Custom colour");
  await device.captureState("drawing-custom-color");
  await editor.closeSheet();
  await editor.closeSheet();
  await editor.chooseTool("Dimension", "Text label");
  await editor.tapPlane([2, 2]);
  await device.captureState("drawing-label");
});

scenario("inspector", async ({ device, editor }) => {
  await device.openProject(buildTerrace());
  await editor.tapScreen([200, 500]);
  await device.captureState("inspector-collapsed");
  await editor.tapControls("Expand");
  await device.captureState("inspector-fill");
});

scenario("layers", async ({ device, editor }) => {
  const project = buildProjectAtLimits();
  await device.openProject(project);
  await device.captureState("editor-long-name");
  await editor.tapControls("Project settings");
  await device.captureState("editor-project-settings");
  await editor.closeSheet();
  await editor.tapControls("Layers");
  await device.captureState("layers-30");
  await editor.tapControls(`More for ${project.layers[0].name}`);
  await device.captureState("layers-menu");
  await editor.tapControls("Delete layer");
  await device.captureState("layers-delete");
});

scenario("failures", async ({ device, editor, page }) => {
  await device.openProject(buildProject());
  await device.setFault("disk-full");
  await editor.chooseTool("Lasso", "Rectangle");
  await editor.dragPlane([0, 0], [4, 3]);
  await editor.getControl("Retry").waitFor();
  await device.captureState("editor-save-failure");
  await editor.tapControls("Back");
  await device.captureState("editor-leave-unsaved");

  await page.addInitScript("HTMLCanvasElement.prototype.getContext = () => null");
  await page.reload();
  await editor.tapControls("Perspective");
  await device.captureState("editor-scene-failure");

  await page.goto("/editor/deleted-project");
  await editor.getControl("Back to Projects").waitFor();
  await device.captureState("editor-open-failure");
});
