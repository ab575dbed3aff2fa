import { BufferGeometry, Texture } from "three";

import { createGroundPlane } from "@/geometry/plane";
import { getElementMesh } from "@/meshes/element-mesh";
import { MeshIndex } from "@/meshes/mesh-index";
import { createFurniture } from "@/model/furniture/placement";
import { MATERIAL_LIBRARY } from "@/model/material-library";
import { buildFill, buildProject, buildSolid } from "@test/builders";
import { createIdentity } from "@test/building-fixtures";
import { createFakeServices, PNG_BYTES } from "@test/fakes/fake-services";

import { ProjectScene } from "./project-scene";

const BASE_STATE = {
  project: buildProject(),
  camera: { position: [10, -10, 10], target: [0, 0, 0], fovDeg: 40 },
  size: { width: 390, height: 844 },
  palette: { ink: "#000000", muted: "#808080", paper: "#FFFFFF" },
  lightingMode: "modeling",
  visibleLineRoles: ["edge", "hatch", "drawing"],
  sectionHeight: null,
};

function createSquare(x: number, y: number, side: number) {
  return [
    [x, y],
    [x + side, y],
    [x + side, y + side],
    [x, y + side],
  ];
}

/** Counts resources as three's renderer does: from their first draw until their disposal. */
function createTestScene() {
  const projectScene = new ProjectScene({
    readTextureBytes: async () => PNG_BYTES,
    textureSource: createFakeServices().textureSource,
    onTextureLoad: () => {},
  });
  const resources = new Set();

  async function drawState({ elements, ...changes }) {
    const { collections, bodyBounds, worldBounds } = new MeshIndex([elements]);
    projectScene.update({ ...BASE_STATE, collections, bodyBounds, worldBounds, ...changes });
    await projectScene.materialCache.waitForTextures();
    const objects = [];
    projectScene.scene.traverseVisible((object) => object.geometry && objects.push(object));
    for (const resource of objects.flatMap(({ geometry, material }) => [geometry, material.map])) {
      resources.add(resource);
      resource?.addEventListener("dispose", () => resources.delete(resource));
    }
    return objects;
  }

  function countResources() {
    const countInstances = (type) =>
      [...resources].filter((resource) => resource instanceof type).length;
    return { geometries: countInstances(BufferGeometry), textures: countInstances(Texture) };
  }

  return { projectScene, drawState, countResources };
}

/** Returns the widths of decals, from the one drawn furthest back to the one in front. */
function getWidthsByDepth(objects): number[] {
  const decals = objects.map((object) => {
    object.onBeforeRender();
    object.geometry.computeBoundingBox();
    const { min, max } = object.geometry.boundingBox;
    return [object.material.polygonOffsetUnits, max.x - min.x];
  });
  return [...new Map(decals)].sort(([a], [b]) => b - a).map(([, width]) => width);
}

test("draws 1,000 solids of every library material in at most 100 draw calls", async () => {
  const elements = Array.from({ length: 1000 }, (_, index) =>
    buildSolid({
      profile: createSquare(index % 40, Math.floor(index / 40), 0.5),
      materialId: MATERIAL_LIBRARY[index % MATERIAL_LIBRARY.length].id,
    }),
  );

  const objects = await createTestScene().drawState({ elements, lightingMode: "render" });

  const shadowCallCount = 2 * objects.filter((object) => object.castShadow).length;
  expect(objects.length + shadowCallCount).toBeLessThanOrEqual(100);
});

test("holds as many geometries and textures after 50 edits and 20 view switches as before", async () => {
  const { drawState, countResources } = createTestScene();
  const elements = [buildSolid({ materialId: "oak" })];
  await drawState({ elements, lightingMode: "render" });
  expect(countResources()).toEqual({ geometries: 3, textures: 1 });

  for (let index = 0; index < 50; index++) {
    const materialId = MATERIAL_LIBRARY[index % MATERIAL_LIBRARY.length].id;
    await drawState({ elements: [buildSolid({ height: 1 + index, materialId }), buildFill()] });
  }
  for (let index = 0; index < 10; index++) {
    await drawState({ elements, lightingMode: "render", sectionHeight: 1.2 });
    await drawState({ elements });
  }

  expect(countResources()).toEqual({ geometries: 3, textures: 1 });
});

test("frees every geometry and texture when disposed", async () => {
  const { projectScene, drawState, countResources } = createTestScene();
  await drawState({
    elements: [buildSolid({ materialId: "oak" })],
    lightingMode: "render",
    sectionHeight: 1,
  });

  projectScene.dispose();

  expect(countResources()).toEqual({ geometries: 0, textures: 0 });
});

test("caps a cut solid at the height of its clipping plane", async () => {
  const objects = await createTestScene().drawState({
    elements: [buildSolid()],
    sectionHeight: 1.2,
  });

  const findObject = (type) => objects.find(({ material }) => material.type === type);
  expect(findObject("MeshStandardMaterial").material.clippingPlanes[0].constant).toBeCloseTo(1.2);
  expect(findObject("MeshBasicMaterial").geometry.attributes.position.getZ(0)).toBeCloseTo(1.2);
});

test("draws the smaller of two overlapping fills in front, even when it was there first", async () => {
  const { drawState } = createTestScene();
  const smallFill = buildFill({ boundary: createSquare(1, 1, 1) });
  await drawState({ elements: [smallFill] });

  const objects = await drawState({
    elements: [smallFill, buildFill({ boundary: createSquare(0, 0, 4) })],
  });

  expect(getWidthsByDepth(objects)).toEqual([4, 1]);
});

test.each([
  ["that only touch", { boundary: createSquare(4, 0, 1) }],
  ["on different levels", { boundary: createSquare(1, 1, 1), plane: createGroundPlane(3) }],
])("draws fills %s in one call", async (_name, overrides) => {
  const elements = [buildFill({ boundary: createSquare(0, 0, 4) }), buildFill(overrides)];

  expect((await createTestScene().drawState({ elements })).length).toBe(1);
});

describe("many identical pieces", () => {
  const pieces = Array.from({ length: 200 }, (_, index) =>
    createFurniture(createIdentity(), "armchair", 0, [3 * index, 0]),
  );
  const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
  const surfaces = pieces.flatMap((piece) => getElementMesh(piece).surfaces);

  test("are all drawn", async () => {
    const objects = await createTestScene().drawState({ elements: pieces, visibleLineRoles: [] });

    expect(sumValues(objects.map(({ geometry, count }) => geometry.index.count * count))).toBe(
      sumValues(surfaces.map(({ indices }) => indices.length)),
    );
  });

  test("share most of their vertices", async () => {
    const objects = await createTestScene().drawState({ elements: pieces, visibleLineRoles: [] });

    expect(
      sumValues(objects.map(({ geometry }) => geometry.attributes.uv.array.length)),
    ).toBeLessThan(sumValues(surfaces.map(({ uvs }) => uvs.length)) / 10);
  });
});
