import path from "node:path";

import { test as baseTest, expect, type Page } from "@playwright/test";

import type { Project } from "@/model/schemas/project";
import type { Settings } from "@/store/settings-store";
import { stringifyProject } from "@test/storage-fixtures";

import { DEVICE_FAULT_KEY, type DeviceFault } from "../../dev/phone-emulation/device-faults";
import { EditorPage } from "../editor-page";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
/** Scenarios are driven at this size, and resized only for their pictures. */
const DRIVING_SIZE = "390x844";
const SIZES = process.env.SIZES?.split(",") ?? [DRIVING_SIZE, "360x640", "844x390", "1024x1366"];
/** As on a phone, the icon font keeps its size. */
const TEXT_SIZE_RULES = `
  html { text-size-adjust: ${process.env.TEXT_SIZE ?? "100%"} !important; }
  [style*="material-community"] { text-size-adjust: 100%; }
`;
const SETTLE_DURATION_MS = 500;

/** The simulated phone: its storage, its settings, its faults and its screen. */
export class Device {
  constructor(
    private readonly page: Page,
    private readonly background: Project["background"],
  ) {}

  /** Starts the app at `url` with `projects` in its storage, all in the device's colour scheme. */
  async launchApp(
    url: string,
    projects: readonly Project[] = [],
    settings: Partial<Settings> = {},
    fileName = "project.json",
  ) {
    const { page, background } = this;
    await page.route("/blank", (route) => route.fulfill({ contentType: "text/html", body: "" }));
    await page.goto("/blank");
    await page.evaluate(writeStorage, {
      settings: JSON.stringify({ background, hasOfferedGuide: true, ...settings }),
      fileName,
      files: projects.map((project) => [project.id, stringifyProject({ ...project, background })]),
    });
    await page.goto(url);
    await page.addStyleTag({ content: TEXT_SIZE_RULES });
  }

  async openProject(project: Project, settings: Partial<Settings> = {}) {
    await this.launchApp(`/editor/${project.id}`, [project], settings);
    await this.page.getByTestId("drawing").waitFor();
    await this.waitUntilSettled();
  }

  async setFault(fault: DeviceFault | null) {
    await this.page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [DEVICE_FAULT_KEY, fault ?? ""],
    );
  }

  /** Opens `file` as another app would. */
  async openFile({ name, bytes }: { name: string; bytes: Uint8Array }) {
    const dataTransfer = await this.page.evaluateHandle(
      ([fileName, content]) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([new Uint8Array(content)], fileName));
        return transfer;
      },
      [name, Array.from(bytes)] as const,
    );
    await this.page.dispatchEvent("body", "drop", { dataTransfer });
  }

  /** Waits for sheets to open and for the frames that follow a layout. */
  async waitUntilSettled() {
    await this.waitForFrames();
    await this.page.waitForTimeout(SETTLE_DURATION_MS);
    await expect(this.page.getByTestId("opening-sheet")).toHaveCount(0);
    await this.waitForFrames();
  }

  /** Saves the current state at every size. `prepareState` runs after each resize. */
  async captureState(name: string, prepareState?: () => Promise<unknown>) {
    await this.waitUntilSettled();
    for (const size of SIZES) {
      await this.resizeScreen(size);
      if (prepareState) await prepareState().then(() => this.waitUntilSettled());
      await this.page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, size, this.background, `${name}.png`),
      });
    }
    await this.resizeScreen(DRIVING_SIZE);
    await prepareState?.();
  }

  private async resizeScreen(size: string) {
    const [width, height] = size.split("x").map(Number);
    if (this.page.viewportSize()?.width === width) return;
    await this.page.setViewportSize({ width, height });
    await this.waitUntilSettled();
  }

  private waitForFrames() {
    return this.page.evaluate(async () => {
      for (let index = 0; index < 3; index++) await new Promise(requestAnimationFrame);
    });
  }
}

interface StorageContent {
  settings: string;
  fileName: string;
  /** Pairs of a project's id and its JSON. */
  files: string[][];
}

/** Runs in the browser, and writes what dev/services/browser reads at launch. */
async function writeStorage({ settings, fileName, files }: StorageContent) {
  localStorage.setItem("settings", settings);
  const request = indexedDB.open("lintel");
  request.onupgradeneeded = () => request.result.createObjectStore("files");
  await new Promise((resolve) => (request.onsuccess = resolve));

  const store = request.result.transaction("files", "readwrite").objectStore("files");
  const putEntry = (entryPath: string, bytes: Uint8Array | null) =>
    store.put({ bytes, modificationTime: Date.now() }, `file:///device/documents/${entryPath}`);
  putEntry("projects", null);
  for (const [projectId, text] of files) {
    putEntry(`projects/${projectId}`, null);
    putEntry(`projects/${projectId}/${fileName}`, new TextEncoder().encode(text));
  }
  await new Promise((resolve) => (store.transaction.oncomplete = resolve));
}

export const scenario = baseTest.extend<{ device: Device; editor: EditorPage }>({
  device: ({ page, colorScheme }, runScenario) =>
    runScenario(new Device(page, colorScheme === "dark" ? "dark" : "light")),
  editor: async ({ page }, runScenario) => runScenario(await EditorPage.attach(page)),
});
