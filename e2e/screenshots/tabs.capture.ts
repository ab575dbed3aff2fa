import { strToU8 } from "fflate";

import { buildProject } from "@test/builders";

import { scenario } from "./device";
import { buildMassingStudy, buildStair, LONG_NAME } from "./inputs";

scenario("first launch", async ({ device, editor, page }) => {
  await device.launchApp("/", [], { hasOfferedGuide: false });
  await page.getByText("No projects yet").waitFor();
  await device.captureState("projects-empty");
  await editor.tapControls("New", "Create project");
  await device.captureState("projects-new-refused");
});

scenario("projects", async ({ device, editor, page }) => {
  const damagedProject = buildProject({ id: "damaged", layers: [] });
  const projects = [buildMassingStudy(), buildStair(), buildProject({ name: LONG_NAME })];
  await device.launchApp("/", [...projects, damagedProject]);
  await editor.tapControls("Courtyard", "Back", "Loft stair", "Back");
  await editor.getControl("Search").waitFor();
  await device.captureState("projects-list");
  await editor.tapControls(`Actions for ${LONG_NAME}`);
  await device.captureState("projects-menu");
  await editor.tapControls("Rename");
  await device.captureState("projects-rename");
  await editor.tapControls("Close", `Actions for ${LONG_NAME}`, "Delete");
  await device.captureState("projects-delete");
  await editor.tapControls("Close", "Actions for Damaged project");
  await device.captureState("projects-damaged");
  await editor.tapControls("Close");
  await editor.chooseFiles("Import", { name: "Flat B.rjproject", bytes: strToU8("truncated") });
  await device.captureState("projects-import-failure");
  await editor.tapControls("Close", "Search");
  await page.getByLabel("Search projects").fill("Boathouse");
  await device.captureState("projects-no-match");
});

scenario("slow and unreadable storage", async ({ device, editor, page }) => {
  await device.launchApp("/", [buildStair()]);
  await editor.tapControls("Actions for Loft stair");
  await device.setFault("storage-stalled");
  await editor.tapControls("Duplicate");
  await device.captureState("projects-progress");
  await page.goto("/editor/stair");
  await editor.getControl("Opening the project").waitFor();
  await device.captureState("editor-loading");
  await page.goto("/");
  await editor.getControl("Loading projects").waitFor();
  await device.captureState("projects-loading");
  await device.setFault("storage-unreadable");
  await device.captureState("projects-load-failure");
});

scenario("settings", async ({ device, editor, page }) => {
  await device.launchApp("/settings");
  await editor.getControl("About").waitFor();
  await device.captureState("settings");
  for (const [label, name] of [
    ["Default unit", "settings-unit"],
    ["Background", "settings-background"],
    ["Language", "settings-language"],
  ]) {
    await editor.tapControls(label);
    await device.captureState(name);
    await editor.closeSheet();
  }
  await editor.tapControls("About");
  await device.captureState("settings-about");
  await editor.tapControls("Open-source licences");
  await device.captureState("settings-licenses");
  await editor.tapControls("@expo-google-fonts/mona-sans");
  await device.captureState("settings-license-text");
  await page.goto("/unknown/route");
  await page.getByText("Nothing to open here").waitFor();
  await device.captureState("unknown-route");
});

scenario("recovery and package", async ({ device, editor }) => {
  await device.launchApp("/editor/stair", [buildStair()], {}, "project.json.bak");
  await editor.getControl("Done").waitFor();
  await device.captureState("editor-recovered");
  await editor.tapControls("Done", "Back", "Actions for Loft stair");
  await device.setFault("storage-stalled");
  await editor.tapControls("Share package");
  await device.captureState("projects-package-progress");
});

scenario("route error", async ({ device, editor, page }) => {
  await page.addInitScript("Date.prototype.toDateString = () => { throw new Error('injected') }");
  await device.launchApp("/", [buildStair()]);
  await editor.getControl("Retry").waitFor();
  await device.captureState("route-error");
});

scenario("gesture guide", async ({ device, editor }) => {
  await device.launchApp("/settings");
  await editor.tapControls("Gesture guide");
  await device.captureState("guide-1");
  for (const pageNumber of [2, 3, 4, 5]) {
    await editor.tapControls("Next");
    await editor.getControl(`Step ${pageNumber} of 5`).waitFor();
    await device.captureState(`guide-${pageNumber}`);
  }
});
