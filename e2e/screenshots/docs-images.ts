import { execFileSync } from "node:child_process";
import path from "node:path";

import type { Page } from "@playwright/test";

import { buildProject } from "@test/builders";

import { type Device, scenario } from "./device";
import {
  buildMassingStudy,
  buildPortfolio,
  buildSampleFlat,
  buildStair,
  buildTerrace,
} from "./inputs";
import { toScreen } from "../editor-page";

// `npm run capture:docs` rewrites docs/images. It needs pngquant on PATH.
const OUTPUT_DIRECTORY = path.join(__dirname, "../../docs/images");
const TEXTURE_LOAD_DURATION_MS = 1500;
const STRIP_STYLE = `
  body { display: flex; width: max-content; gap: 18px; margin: 0; padding: 18px; background: #dcdce0 }
  img { width: 260px; height: 563px; border-radius: 30px }
`;

/** Collects screens, and saves them side by side as one picture. */
class Strip {
  private readonly images: string[] = [];

  constructor(
    private readonly page: Page,
    private readonly device: Device,
  ) {}

  async addScreen() {
    await this.device.waitUntilSettled();
    await this.page.waitForTimeout(TEXTURE_LOAD_DURATION_MS);
    const base64 = (await this.page.screenshot()).toString("base64");
    this.images.push(`<img src="data:image/png;base64,${base64}">`);
  }

  async savePicture(name: string) {
    await this.page.goto("about:blank");
    await this.page.setViewportSize({ width: 1800, height: 900 });
    await this.page.setContent(
      `<!doctype html><style>${STRIP_STYLE}</style>${this.images.join("")}`,
    );
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
    execFileSync("pngquant", ["--speed=1", "--strip", "--force", "--output", outputPath, "-"], {
      input: await this.page.locator("body").screenshot(),
    });
  }
}

/** The title names the file. */
const picture = scenario.extend<{ strip: Strip }>({
  strip: async ({ page, device }, addScreens, testInfo) => {
    const strip = new Strip(page, device);
    await addScreens(strip);
    if (testInfo.status === "passed") await strip.savePicture(testInfo.title);
  },
});

picture("overview", async ({ device, editor, strip }) => {
  const projects = buildPortfolio();
  await device.launchApp("/", projects);
  for (const { name } of projects) {
    await editor.tapControls(name);
    await device.waitUntilSettled();
    await editor.tapControls("Back");
  }
  await editor.getControl("Search").waitFor();
  await strip.addScreen();
  await editor.tapControls("Sample flat");
  await strip.addScreen();
  await editor.chooseTool("Build", "Wall");
  await editor.pinchScreen(
    [
      [130, 418],
      [330, 418],
    ],
    [
      [145, 370],
      [305, 370],
    ],
  );
  await editor.tapScreen([117, 521]);
  await editor.tapScreen([117, 610], [337, 610]);
  await editor.holdAlong([337, 570], [337, 523]);
  await strip.addScreen();
  await editor.liftFingers();
  await device.openProject(buildSampleFlat());
  await editor.tapControls("Render", "Views", "Overview", "Sun");
  await strip.addScreen();
});

picture("drafting", async ({ device, editor, strip }) => {
  await device.openProject(buildProject());
  await editor.chooseTool("Polyline");
  await editor.tapPlane([2.5, -2], [2.5, 0.5], [4, 0.5], [4, 4.5], [0, 4.5]);
  await editor.holdAlong(toScreen([0, -1]), toScreen([0, -2]));
  await strip.addScreen();
  await editor.liftFingers();
  await editor.tapControls("Length");
  await editor.pressKeys("250cm");
  await strip.addScreen();
  await device.openProject(buildTerrace());
  await editor.tapScreen([200, 500]);
  await editor.tapControls("Expand");
  await strip.addScreen();
  await device.openProject(buildSampleFlat());
  await editor.tapControls("Layers");
  await strip.addScreen();
});

picture("modelling", async ({ device, editor, page, strip }) => {
  await device.openProject(buildProject({ name: "Plinth" }));
  await editor.chooseTool("Lasso", "Straight lines");
  await editor.tapPlane([0, 0], [0, 4], [4, 4], [4, 2], [2, 2], [2, 0], [0, 0]);
  await editor.tapControl("Extrude", page.getByTestId("option-bar"));
  await editor.getControl("Flip").waitFor();
  await editor.tapControls("Extrude", "Perspective", "Zoom to fit");
  await strip.addScreen();
  await device.openProject(buildMassingStudy());
  await editor.tapControls("Perspective");
  await editor.chooseTool("Move");
  await editor.tapScreen([165, 393]);
  await strip.addScreen();
  await device.openProject(buildStair());
  await editor.tapControls("Elevation");
  await strip.addScreen();
  await editor.tapControls("Perspective");
  await strip.addScreen();
});

picture("building", async ({ device, editor, strip }) => {
  await device.openProject(buildSampleFlat());
  await editor.chooseTool("Build");
  await strip.addScreen();
  await editor.tapControls("Room", "Room areas");
  await strip.addScreen();
  await editor.tapControls("Close");
  await editor.chooseTool("Build", "Molding");
  await editor.tapControls("Profile", "Cove cornice");
  await strip.addScreen();
  await editor.closeSheet();
  await editor.chooseTool("Build", "Furniture");
  await strip.addScreen();
});

picture("rendering", async ({ device, editor, strip }) => {
  await device.openProject(buildSampleFlat());
  await editor.tapControls("Render", "Views", "Overview", "Sun");
  await strip.addScreen();
  await editor.tapControls("Views", "Living room");
  await strip.addScreen();
  await editor.tapControls("Bedroom");
  await device.waitUntilSettled();
  await editor.tapScreen([40, 260]);
  await editor.tapControls("Expand");
  await strip.addScreen();
});

picture("exchange", async ({ device, editor, strip }) => {
  await device.openProject(buildSampleFlat());
  await editor.tapControls("Export", "CAD drawing");
  const bytes = await editor.shareFile("Sample flat.dxf");
  await device.openProject(buildProject());
  await editor.tapControls("Import");
  await strip.addScreen();
  await editor.chooseFiles("Choose a file", { name: "Survey.dxf", bytes });
  await editor.getControl("Place drawing").waitFor();
  await strip.addScreen();
  await device.openProject(buildSampleFlat());
  await editor.tapControls("Export", "Sheet to scale");
  await strip.addScreen();
  await editor.tapControls("Preview sheet");
  await strip.addScreen();
});
