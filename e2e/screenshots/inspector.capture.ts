import { scenario } from "./device";
import { buildSampleFlat, buildTerrace } from "./inputs";

/** `screenPoint` lies on the element when its project opens. */
const SUBJECTS = [
  { name: "solid", buildProject: buildTerrace, screenPoint: [200, 243] },
  { name: "stroke", buildProject: buildTerrace, screenPoint: [77, 508] },
  { name: "dimension", buildProject: buildTerrace, screenPoint: [160, 619] },
  { name: "label", buildProject: buildTerrace, screenPoint: [143, 326] },
  { name: "wall", buildProject: buildSampleFlat, screenPoint: [100, 338] },
  { name: "window", buildProject: buildSampleFlat, screenPoint: [190, 240] },
  { name: "room", buildProject: buildSampleFlat, screenPoint: [229, 436] },
  { name: "furniture", buildProject: buildSampleFlat, screenPoint: [145, 293] },
] as const;

for (const { name, buildProject, screenPoint } of SUBJECTS) {
  scenario(`inspector ${name}`, async ({ device, editor }) => {
    await device.openProject(buildProject());
    await editor.tapScreen(screenPoint);
    await editor.tapControls("Expand");
    await device.captureState(`inspector-${name}`);
  });
}
