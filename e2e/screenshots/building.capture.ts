import { createI18n } from "@/i18n/create-i18n";

import { scenario } from "./device";
import { buildSampleFlat } from "./inputs";

scenario("views", async ({ device, editor }) => {
  const zoomToFit = () => editor.tapControls("Zoom to fit");
  await device.openProject(buildSampleFlat());
  await device.captureState("view-top", zoomToFit);
  await editor.tapControls("Elevation");
  await device.captureState("view-elevation", zoomToFit);
  await editor.tapControls("Plane");
  await device.captureState("view-working-plane");
  await editor.closeSheet();
  await editor.tapControls("Perspective");
  await device.captureState("view-perspective", zoomToFit);
  await editor.tapControls("Standard views");
  await device.captureState("flyout-standard-views");
});

scenario("build tools", async ({ device, editor }) => {
  await device.openProject(buildSampleFlat());
  await editor.chooseTool("Build", "Wall");
  await device.captureState("build-wall");
  await editor.chooseTool("Build", "Window");
  await device.captureState("build-window");
  await editor.chooseTool("Build", "Door");
  await editor.tapControls("Single");
  await device.captureState("build-door");
  await editor.closeSheet();
  await editor.chooseTool("Build", "Room");
  await editor.tapControls("Room areas");
  await device.captureState("build-room-areas");
  await editor.tapControls("Close");
  await editor.chooseTool("Build", "Molding");
  await editor.tapControls("Profile");
  await device.captureState("build-molding");
  await editor.closeSheet();
  await editor.chooseTool("Build", "Furniture");
  await device.captureState("build-furniture");
});

scenario("flyouts", async ({ device, editor, page }) => {
  await device.openProject(buildSampleFlat());
  await device.captureState("flyout-build", async () => {
    if (await page.getByRole("menu").isHidden()) await editor.chooseTool("Build");
  });
  await editor.tapControls("Wall", "Snapping");
  await device.captureState("flyout-snapping");
});

for (const language of ["de", "zh-Hans"] as const) {
  scenario(`language ${language}`, async ({ device, editor }) => {
    const { t } = createI18n(language);
    const flat = buildSampleFlat(t("building.sample", { returnObjects: true }));
    await device.openProject(flat, { language });
    await editor.chooseTool(t("tools.groups.build"), t("tools.names.wall"));
    await device.captureState(`${language}-editor`);
    await editor.tapControls(t("common.export"));
    await device.captureState(`${language}-export`);
    await editor.tapControls(t("common.close"), t("common.back"), t("projects.new"));
    await device.captureState(`${language}-new-project`);
    await editor.tapControls(t("common.close"), t("settings.title"));
    await device.captureState(`${language}-settings`);
    await editor.tapControls(t("guide.title"));
    await device.captureState(`${language}-guide`);
  });
}
