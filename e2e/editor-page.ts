import { readFileSync } from "node:fs";

import type { CDPSession, Locator, Page } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";

import { expect } from "./fixtures";

type Point = readonly [number, number];

/** Returns where a plane point lies on a 390 × 844 screen before any zoom or pan. */
export function toScreen([x, y]: Point): Point {
  return [195 + (x - 1.5) * 50, 422 - (y - 1) * 50];
}

const KEY_LABELS: Record<string, string> = {
  ".": "Decimal point",
  "-": "Minus",
  "+": "Plus",
  "/": "Divide",
};
const DRAG_STEP_COUNT = 4;
const REST_DURATION_MS = 120;

function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Drives the Editor by touch. */
export class EditorPage {
  private constructor(
    readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async attach(page: Page) {
    return new EditorPage(page, await page.context().newCDPSession(page));
  }

  static async createProject(page: Page, { name = "Flat A", background = "Light" } = {}) {
    const editor = await EditorPage.attach(page);
    await page.goto("/");
    await editor.getControl("New").tap();
    await page.getByLabel("Name", { exact: true }).fill(name);
    await editor.tapControls(background, "Create project");
    await expect(page.getByTestId("drawing")).toBeVisible();
    return editor;
  }

  /** Of several controls with `label`, returns the one drawn on top. */
  getControl(label: string, scope: Page | Locator = this.page) {
    return scope.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  /** Waits for an opening sheet first, because Playwright would scroll to its off-screen content. */
  async tapControl(label: string, scope: Page | Locator = this.page) {
    await this.getControl(label, scope).waitFor();
    await expect(this.page.getByTestId("opening-sheet")).toHaveCount(0);
    await this.getControl(label, scope).tap();
  }

  async tapControls(...labels: string[]) {
    for (const label of labels) await this.tapControl(label);
  }

  async chooseTool(group: string, variant?: string) {
    await this.getControl(group, this.page.getByTestId("toolbar")).tap();
    if (variant) await this.page.getByRole("menuitem", { name: variant, exact: true }).tap();
  }

  /** Taps the control that opens the document picker, and picks `files`. */
  async chooseFiles(label: string, ...files: { name: string; bytes: Uint8Array }[]) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.tapControl(label),
    ]);
    const mimeType = "application/octet-stream";
    await fileChooser.setFiles(
      files.map(({ name, bytes }) => ({ name, mimeType, buffer: Buffer.from(bytes) })),
    );
  }

  /** Presses keypad keys, as in `3.6-12cm`. */
  async pressKeys(text: string) {
    for (const key of text.match(/[a-z]+|\S/g) ?? []) {
      await this.tapControl(KEY_LABELS[key] ?? key, this.page.getByTestId("keypad").last());
    }
  }

  /** Taps a field or chip, types `text` on its keypad, and confirms. */
  async enterNumber(label: string, text: string) {
    await this.tapControl(label);
    await this.pressKeys(text);
    await this.getControl("Done", this.page.getByTestId("keypad").last()).tap();
  }

  /** Taps the round Done button of the top sheet, and waits until the sheet has gone. */
  async closeSheet() {
    const button = await this.getControl("Done").elementHandle();
    await button?.tap();
    await button?.waitForElementState("hidden");
  }

  async sendTouch(
    type: "touchStart" | "touchMove" | "touchEnd",
    screenPoints: readonly Point[] = [],
  ) {
    const touchPoints = screenPoints.map(([x, y], id) => ({ x, y, id }));
    await this.session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  async tapScreen(...screenPoints: Point[]) {
    for (const screenPoint of screenPoints) {
      await this.sendTouch("touchStart", [screenPoint]);
      await this.sendTouch("touchEnd");
    }
  }

  /** Moves one finger through `screenPoints` and leaves it down. */
  async holdAlong(...screenPoints: Point[]) {
    await this.sendTouch("touchStart", screenPoints.slice(0, 1));
    for (let index = 1; index < screenPoints.length; index++) {
      await this.moveFingers([screenPoints[index - 1]], [screenPoints[index]]);
    }
  }

  async dragScreen(...screenPoints: Point[]) {
    await this.holdAlong(...screenPoints);
    await this.liftFingers();
  }

  /** A finger that lifts while moving starts a fling, and Chromium drops the tap that follows one. */
  async liftFingers() {
    await this.page.waitForTimeout(REST_DURATION_MS);
    await this.sendTouch("touchEnd");
  }

  async pinchScreen(starts: readonly Point[], ends: readonly Point[]) {
    await this.sendTouch("touchStart", starts.slice(0, 1));
    await this.sendTouch("touchStart", starts);
    await this.moveFingers(starts, ends);
    await this.liftFingers();
  }

  async tapPlane(...points: Point[]) {
    await this.tapScreen(...points.map(toScreen));
  }

  async dragPlane(...points: Point[]) {
    await this.dragScreen(...points.map(toScreen));
  }

  /** Extrudes a rectangle to the default height, which opens the Inspector. */
  async extrudeRectangle(corner: Point, oppositeCorner: Point) {
    await this.chooseTool("Lasso", "Rectangle");
    await this.dragPlane(corner, oppositeCorner);
    await this.getControl("Extrude", this.page.getByTestId("option-bar")).tap();
    await expect(this.getControl("Flip")).toBeVisible();
    await this.tapControls("Extrude");
  }

  /** Returns the shared file's bytes. In the preview, the share sheet downloads the file. */
  shareFile(fileName: string) {
    return this.downloadFile(`Share ${fileName}`);
  }

  /** Taps the control with `label`, and returns the file that the browser then downloads. */
  async downloadFile(label: string) {
    const download = this.page.waitForEvent("download");
    await this.tapControl(label);
    return readFileSync(await (await download).path());
  }

  /** Leaves the Editor, shares the project's package, and returns its project.json. */
  async shareProject(name = "Flat A") {
    await this.tapControls("Back", `Actions for ${name}`);
    const entries = unzipSync(await this.shareFile("package"));
    return JSON.parse(strFromU8(entries["project.json"]));
  }

  private async moveFingers(starts: readonly Point[], ends: readonly Point[]) {
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const points = starts.map((start, index) =>
        interpolatePoints(start, ends[index], step / DRAG_STEP_COUNT),
      );
      await this.sendTouch("touchMove", points);
    }
  }
}
