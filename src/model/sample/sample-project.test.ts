import { getElementMesh } from "@/meshes/element-mesh";
import { buildSampleFlat, getRoomAreas } from "@test/building-fixtures";

import { getLampLights } from "../furniture/lamp-lights";
import { getMaterial } from "../materials";
import { fromProjectFile, toProjectFile } from "../project";
import { resolveVisibleElements } from "../resolved-elements";
import { projectFileSchema } from "../schemas/project";

const project = buildSampleFlat();
const elements = resolveVisibleElements(project, new Map());

test("has a living room, a bedroom and a bathroom of their drawn sizes", () => {
  expect(getRoomAreas(project)).toEqual([41.428, 14.8, 6.432]);
});

test("reads back from project.json unchanged", () => {
  const file = JSON.parse(JSON.stringify(toProjectFile(project)));

  expect(fromProjectFile(projectFileSchema.parse(file))).toEqual(project);
});

test("holds every textured material that its surfaces use", () => {
  const materials = elements
    .flatMap((element) => getElementMesh(element).surfaces)
    .map(({ finish }) => getMaterial(project.materials, finish.materialId));

  expect(materials.filter((item) => item.texturePath && !project.materials.includes(item))).toEqual(
    [],
  );
});

test("has a light under each pendant lamp", () => {
  const heights = getLampLights(elements).map(({ position }) => Number(position[2].toFixed(3)));

  expect(heights).toEqual([2, 1.6, 2, 2.2]);
});
