import { scenario } from "./device";
import { buildSampleFlat, buildTerrace } from "./inputs";

/** `screenPoint` lies on the element when its project opens. */
const SUBJECTS = [
  { name: "solid", buildProject: buildTerrace, screenPoint: [200, 255] },
  { name: "stroke", buildProject: buildTerrace, screenPoint: [77, 520] },
  { name: "dimension", buildProject: buildTerrace, screenPoint: [160, 631] },
  { name: "label", buildProject: buildTerrace, screenPoint: [143, 338] },
  { name: "wall", buildProject: buildSampleFlat, screenPoint: [100, 350] },
  { name: "window", buildProject: buildSampleFlat, screenPoint: [190, 252] },
  { name: "room", buildProject: buildSampleFlat, screenPoint: [229, 448] },
  { name: "furniture", buildProject: buildSampleFlat, screenPoint: [145, 305] },
] as const;

for (const { name, buildProject, screenPoint } of SUBJECTS) {
  scenario(`inspector ${name}`, async ({ device, editor }) => {
    await device.openProject(buildProject());
    await editor.tapScreen(screenPoint);
    await editor.tapControls("Expand");
    await device.captureState(`inspector-${name}`);
  });
}
