/** Renders each SVG in assets/branding/ to a PNG of the same name and size. */
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { chromium } from "@playwright/test";

import playwrightConfig from "../../playwright.config";

const BRANDING_DIRECTORY = "assets/branding";

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();
  const svgNames = readdirSync(BRANDING_DIRECTORY).filter((name) => name.endsWith(".svg"));
  for (const svgName of svgNames) {
    const svgPath = join(BRANDING_DIRECTORY, svgName);
    await page.setContent(readFileSync(svgPath, "utf8"));
    await page
      .locator("svg")
      .screenshot({ path: svgPath.replace(/svg$/, "png"), omitBackground: true });
  }
  await browser.close();
}

void renderImages();
