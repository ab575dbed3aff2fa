import type { Page } from "@playwright/test";

import { EditorPage } from "./editor-page";
import { expect, test } from "./fixtures";

/** The part of the screen between the header and the sheet's buttons. */
const MODEL_CLIP = { x: 20, y: 130, width: 350, height: 280 };

/** Returns the size of a PNG, and its RGBA values reduced to 64 × 64 pixels. */
function decodePng(page: Page, bytes: Buffer) {
  return page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    const context = new OffscreenCanvas(64, 64).getContext("2d");
    context?.drawImage(image, 0, 0, 64, 64);
    const values = Array.from(context?.getImageData(0, 0, 64, 64).data ?? []);
    return { size: [image.width, image.height], values };
  }, bytes.toString("base64"));
}

function getChangedFraction(before: number[], after: number[]): number {
  return before.filter((value, index) => Math.abs(value - after[index]) > 8).length / before.length;
}

/** Brick is the only red in the picture. */
function getBrickFraction(values: number[]): number {
  return (
    values.filter((red, index) => index % 4 === 0 && red > values[index + 2] + 25).length / 64 ** 2
  );
}

async function savePng(editor: EditorPage, size: string) {
  await editor.tapControls("Save PNG", size);
  return decodePng(editor.page, await editor.downloadFile("Save to Photos"));
}

test("acceptance 10: moving the sun changes the shading, and a PNG saves", async ({ page }) => {
  const readScreen = async () =>
    (await decodePng(page, await page.screenshot({ clip: MODEL_CLIP }))).values;
  const editor = await EditorPage.createProject(page);
  await editor.extrudeRectangle([0, 0], [4, 3]);
  await editor.tapControls("Render", "Noon");
  await editor.tapScreen([195, 290]);
  await editor.tapControls("Expand", "Brick");
  await editor.closeSheet();
  await editor.tapControls("Evening");
  await expect.poll(async () => getChangedFraction(await readScreen(), await readScreen())).toBe(0);
  const before = await readScreen();

  await editor.getControl("Sun position").tap({ position: { x: 110, y: 90 } });

  await expect
    .poll(async () => getChangedFraction(before, await readScreen()))
    .toBeGreaterThan(0.1);
  const screenImage = await savePng(editor, "Screen");
  expect(screenImage.size).toEqual([390, 844]);
  expect(getBrickFraction(screenImage.values)).toBeGreaterThan(0.1);
  const largeImage = await savePng(editor, "Large");
  expect(largeImage.size).toEqual([3000, 2250]);
  expect(getBrickFraction(largeImage.values)).toBeGreaterThan(0.1);
});
