import { strFromU8, unzipSync } from "fflate";

import { buildDxfFile, buildDxfPolyline } from "@test/dxf-builder";
import { buildFurnishedProject } from "@test/furnished-project";
import { CABINET_FILE, CABINET_MATERIAL_FILE } from "@test/import-files";
import { stringifyProject, zipTextFiles } from "@test/storage-fixtures";

import { EditorPage } from "./editor-page";
import { expect, test } from "./fixtures";

async function importAndSharePackage(editor: EditorPage, bytes: Uint8Array) {
  await editor.page.getByText("No projects yet").waitFor();
  await editor.chooseFiles("Import", { name: "Flat A.rjproject", bytes });
  await editor.tapControls("Actions for Flat A");
  return editor.downloadFile("Share package");
}

function readProjectFile(packageBytes: Uint8Array) {
  return JSON.parse(strFromU8(unzipSync(packageBytes)["project.json"]));
}

async function countRedPixels({ page }: EditorPage) {
  const screenshot = await page.screenshot({ type: "jpeg" });
  return page.evaluate(async (bytes) => {
    const bitmap = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext("2d");
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    return data.filter((red, index) => index % 4 === 0 && red - data[index + 1] > 80).length;
  }, Array.from(screenshot));
}

test("an imported plan's double lines are raised as walls", async ({ page }) => {
  const editor = await EditorPage.createProject(page);
  const entities = [
    buildDxfPolyline([0, 0, 4, 0, 4, 3, 0, 3], { 70: 1 }),
    buildDxfPolyline([-0.2, -0.2, 4.2, -0.2, 4.2, 3.2, -0.2, 3.2], { 70: 1 }),
  ];
  const bytes = buildDxfFile({ header: { $INSUNITS: { 70: 6 } }, entities });
  await editor.tapControls("Import");
  await editor.chooseFiles("Choose a file", { name: "Plan.dxf", bytes });

  await editor.tapControls("Place drawing", "Walls from the plan", "Raise walls");

  expect((await editor.shareProject()).walls).toMatchObject(Array(4).fill({ thickness: 0.2 }));
});

test("acceptance 8: a shared package restores a deleted project under a new id", async ({
  page,
}) => {
  const original = buildFurnishedProject();
  const editor = await EditorPage.attach(page);
  await page.goto("/");
  const sharedBytes = await importAndSharePackage(
    editor,
    zipTextFiles({ "project.json": stringifyProject(original) }),
  );
  await editor.tapControls("Actions for Flat A", "Delete");
  await page.getByText("Delete project?").waitFor();
  await editor.tapControls("Delete");

  const restored = readProjectFile(await importAndSharePackage(editor, sharedBytes));

  expect(restored.project.id).not.toBe(readProjectFile(sharedBytes).project.id);
  expect(restored).toMatchObject({
    layers: [{ name: "Layer 1" }, { name: "Finishes" }],
    fills: [{ mode: "pattern", layerId: "finishes" }],
    solids: [{ height: 2.8 }],
    lights: [{ kind: "sun" }, { kind: "point", position: [2, 1, 2] }],
  });
});

test("acceptance 9: an imported OBJ is visible, and Export offers no OBJ", async ({ page }) => {
  const editor = await EditorPage.createProject(page);
  await editor.tapControls("Perspective", "Import");
  await editor.chooseFiles("Choose a file", CABINET_FILE, CABINET_MATERIAL_FILE);

  await editor.tapControls("Place model");

  await page.getByTestId("inspector").waitFor();
  await expect.poll(() => countRedPixels(editor)).toBeGreaterThan(3000);
  await editor.tapControls("Export");
  await expect(page.getByText(/^\.usdz · /)).toBeVisible();
  await expect(page.getByText(/^\.obj/)).toHaveCount(0);
});
