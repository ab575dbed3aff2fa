import { strToU8 } from "fflate";

import { buildImportedAsset, buildProject } from "@test/builders";
import { buildDxfFile, buildDxfLine, buildDxfRecord } from "@test/dxf-builder";
import { CABINET_FILE, PLAN_FILE } from "@test/import-files";

import { scenario } from "./device";
import { buildPortfolio, buildSampleFlat, buildTerrace, LONG_NAME } from "./inputs";

const PARTLY_READABLE_FILE = {
  name: `${LONG_NAME}.dxf`,
  bytes: buildDxfFile({
    entities: [buildDxfLine([0, 0], [4, 3]), buildDxfRecord("3DSOLID"), buildDxfRecord("REGION")],
  }),
};

scenario("import a drawing", async ({ device, editor, page }) => {
  await device.openProject(buildProject());
  await editor.tapControls("Import");
  await device.captureState("import-start");
  await editor.chooseFiles("Choose a file", PLAN_FILE);
  await editor.getControl("Place drawing").waitFor();
  await device.captureState("import-drawing");
  await editor.tapControls("Close", "Import");
  await editor.chooseFiles("Choose a file", { name: "Ground floor.dwg", bytes: strToU8("AC1032") });
  await device.captureState("import-refused");
  await editor.chooseFiles("Choose another file", PARTLY_READABLE_FILE);
  await device.captureState("import-unit-guessed");
  await editor.tapControls("Place drawing");
  await page.getByText("Drawing placed").waitFor();
  await device.captureState("import-report");
});

scenario("incoming file", async ({ device, editor }) => {
  await device.launchApp("/", buildPortfolio());
  await editor.getControl("Search").waitFor();
  await device.openFile(PLAN_FILE);
  await editor.tapControls("Choose a project");
  await device.captureState("import-destination");
});

scenario("inspect a drawing", async ({ device, editor }) => {
  await device.openProject(buildProject());
  await editor.tapControls("Import");
  await editor.chooseFiles("Choose a file", PLAN_FILE);
  await editor.tapControls("Place drawing");
  await editor.tapControls("Walls from the plan");
  await device.captureState("build-raise-walls");
  await editor.tapControls("Close");
  await device.waitUntilSettled();
  await editor.tapScreen([76, 400]);
  await editor.tapControls("Expand");
  await device.captureState("inspector-drawing");
  await editor.tapControls("Layers of the drawing");
  await device.captureState("inspector-drawing-layers");
});

scenario("import a model and a picture", async ({ device, editor, page }) => {
  await device.openProject(buildTerrace());
  const pictureBytes = await page.screenshot({ clip: { x: 64, y: 218, width: 326, height: 420 } });
  await device.openProject(buildProject());
  await editor.tapControls("Import");
  await device.setFault("storage-stalled");
  await editor.chooseFiles("Choose a file", CABINET_FILE);
  await device.captureState("import-progress");
  await device.setFault(null);
  await editor.getControl("Place model").waitFor();
  await device.captureState("import-model");
  await editor.tapControls("Place model", "Expand");
  await device.captureState("inspector-model");
  await editor.closeSheet();
  await editor.tapControls("Import");
  await editor.chooseFiles("Choose a file", { name: "Sketch.png", bytes: pictureBytes });
  await editor.getControl("Place picture").waitFor();
  await device.captureState("import-picture");
  await editor.tapControls("Place picture");
  await device.captureState("import-picture-scale");
});

scenario("missing file", async ({ device, editor }) => {
  await device.openProject(buildProject({ importedAssets: [buildImportedAsset()] }));
  await editor.tapScreen([76, 400]);
  await editor.tapControls("Expand");
  await device.captureState("inspector-missing-file");
});

scenario("export", async ({ device, editor }) => {
  await device.openProject({ ...buildSampleFlat(), name: LONG_NAME });
  await editor.tapControls("Export", "CAD drawing");
  await device.captureState("export-formats");
  await editor.tapControls("Sheet to scale", "Preview sheet");
  await editor.getControl("Preview of Plan").waitFor();
  await device.captureState("export-sheet");
  await device.setFault("storage-stalled");
  await editor.tapControls(`Share ${LONG_NAME}.pdf`);
  await device.captureState("export-progress");
  await device.setFault("storage-unreadable");
  await device.captureState("export-failure");
});
