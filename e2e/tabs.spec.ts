import type { Page } from "@playwright/test";

import { expect, test } from "./fixtures";

function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}

test("a deleted project comes back from its shared package", async ({ page }) => {
  await page.goto("/");
  await page.getByText("No projects yet").waitFor();
  await getButton(page, "New").tap();
  await page.getByRole("textbox", { name: "Name" }).fill("Flat A");
  await getButton(page, "Create project").tap();
  await page.waitForURL(/\/editor\//);
  await page.goto("/");
  const download = page.waitForEvent("download");
  await getButton(page, "Actions for Flat A").tap();
  await getButton(page, "Share package").tap();
  const packagePath = await (await download).path();
  await getButton(page, "Actions for Flat A").tap();
  await getButton(page, "Delete").tap();
  await page.getByText("Delete project?").waitFor();
  await getButton(page, "Delete").tap();
  await page.getByText("No projects yet").waitFor();

  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Import").tap();
  await (await fileChooser).setFiles(packagePath);

  await expect(getButton(page, "Flat A")).toBeVisible();
});

test("a setting survives a reload", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("tab", { name: "Settings" }).tap();
  await getButton(page, "Default unit").tap();
  await page.getByRole("radio", { name: "Centimetres" }).tap();

  await page.reload();

  await expect(getButton(page, "Default unit")).toContainText("Centimetres");
});

test("a sheet that scrolls keeps its main action on screen", async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.goto("/");

  await getButton(page, "New").tap();

  await expect(getButton(page, "Create project")).toBeInViewport({ ratio: 1 });
});

test("the main action of a side panel is as wide as its fields", async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.goto("/");

  await getButton(page, "New").tap();

  const actionBox = await getButton(page, "Create project").boundingBox();
  const lastTileBox = await page.getByRole("radio", { name: "Dark" }).boundingBox();
  expect(actionBox.x + actionBox.width).toBeCloseTo(lastTileBox.x + lastTileBox.width);
});
