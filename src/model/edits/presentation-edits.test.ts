import { buildProject } from "@test/builders";

import { addCameraView, removeCameraView, updateCameraView } from "./camera-view-edits";
import { updateSun, updateSunStudy } from "./light-edits";
import { duplicateMaterial, updateMaterial } from "./material-edits";
import { getMaterial } from "../materials";
import { getSunAngles } from "../sun";

const VIEW = { id: "view-1", name: "Hall", position: [5, 5, 2], target: [0, 0, 0], fovDeg: 40 };

test("adds a sun to a project that has none", () => {
  const { lights } = updateSun(buildProject({ lights: [] }), { intensity: 0.5 });

  expect(lights).toMatchObject([{ kind: "sun", intensity: 0.5 }]);
});

test("puts the midsummer noon sun 62° high at a latitude of 51.5°", () => {
  const study = { month: 6, day: 21, solarHour: 12, latitudeDeg: 51.5 };

  const [sun] = updateSunStudy(buildProject(), study).lights;

  expect(getSunAngles(sun.direction).altitudeDeg).toBeCloseTo(62, 0);
});

test("copies a library material into the project when it is edited", () => {
  const { materials } = updateMaterial(buildProject(), "oak", { roughness: 0.1 });

  expect(materials.at(-1)).toMatchObject({ id: "oak", name: "Oak", roughness: 0.1 });
});

test("leaves the source of a duplicated material unchanged", () => {
  const { materials } = duplicateMaterial(buildProject(), getMaterial([], "plaster"), "copy", {
    name: "Lime",
  });

  expect(materials.map(({ name }) => name)).toEqual(["Plaster", "Lime"]);
});

test("refuses a blank name for a view", () => {
  const project = addCameraView(buildProject(), VIEW);

  expect(() => updateCameraView(project, "view-1", { name: " " })).toThrow("name-empty");
});

test("removes only the given view", () => {
  const project = buildProject({ cameraViews: [VIEW, { ...VIEW, id: "view-2" }] });

  expect(removeCameraView(project, "view-1").cameraViews).toMatchObject([{ id: "view-2" }]);
});
