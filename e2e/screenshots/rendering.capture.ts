import { buildProject } from "@test/builders";

import { scenario } from "./device";
import { buildMassingStudy, buildSampleFlat } from "./inputs";

scenario("render panels", async ({ device, editor }) => {
  await device.openProject(buildMassingStudy());
  await editor.tapControls("Render");
  await device.captureState("render-sun");
  await editor.tapControls("Sun study");
  await device.captureState("render-sun-study");
  await editor.tapControls("Lights");
  await device.captureState("render-lights-empty");
  await editor.tapControls("Add light");
  await device.captureState("render-lights");
  await editor.tapControls("Views", "Save view");
  await device.captureState("render-views");
  await editor.tapControls("Edit View 1");
  await device.captureState("render-view-menu");
  await editor.closeSheet();
  await editor.tapControls("Section", "Cut the model");
  await device.captureState("render-section");
  await editor.tapControls("Eye level");
  await device.captureState("render-eye-level");
});

scenario("render materials and picture", async ({ device, editor, page }) => {
  await device.openProject(buildMassingStudy());
  await editor.tapControls("Render", "Noon");
  await editor.tapScreen([195, 330]);
  await editor.tapControls("Expand");
  await device.captureState("render-materials");
  await editor.tapControls("Edit");
  await device.captureState("render-material-editor");
  await editor.closeSheet();
  await device.setFault("photos-denied");
  await editor.tapControls("Save PNG");
  await page.getByAltText("Picture preview").waitFor();
  await device.captureState("render-picture");
  await editor.tapControls("Save to Photos");
  await page.getByText("Lintel is not allowed").waitFor();
  await device.captureState("render-photos-denied");
});

scenario("render the sample flat", async ({ device, editor }) => {
  await device.openProject(buildSampleFlat());
  await editor.tapControls("Render", "Views");
  await device.captureState("render-flat");
  await editor.tapControls("Eye level");
  await device.captureState("render-flat-eye-level");
});

scenario("empty project", async ({ device, editor }) => {
  await device.openProject(buildProject());
  await editor.tapControls("Render");
  await device.captureState("render-empty");
  await editor.tapControls("Back to drawing", "Export");
  await device.captureState("export-empty");
  await editor.tapControls("Close");
  await editor.chooseTool("Build", "Room");
  await editor.tapControls("Room areas");
  await device.captureState("build-room-areas-empty");
});
