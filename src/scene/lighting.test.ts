import { Vector3 } from "three";

import { EMPTY_BOUNDS3, getBounds3Corners } from "@/geometry/bounds3";
import { SUN_PRESETS } from "@/model/sun";

import { SceneLighting } from "./lighting";

const BOUNDS = { min: [0, 0, 0], max: [8, 6, 3] };
const SUN = { id: "sun", kind: "sun", position: [0, 0, 10], ...SUN_PRESETS.noon };
const NIGHT_SUN = { ...SUN, ...SUN_PRESETS.night };
const POINT_LIGHT = { ...SUN, id: "point", kind: "point", position: [1, 2, 2] };
const STATE = { lights: [SUN], bounds: BOUNDS, background: "light", mode: "render" };

function createLighting(overrides = {}) {
  const lighting = new SceneLighting();
  lighting.update({ ...STATE, ...overrides });
  return lighting;
}

function findVisibleObjects(lighting, type) {
  const objects = [];
  lighting.group.updateMatrixWorld();
  lighting.group.traverseVisible((object) => objects.push(object));
  return objects.filter((object) => object.type === type);
}

function getSunLight(lighting) {
  return findVisibleObjects(lighting, "DirectionalLight")[0];
}

function findPointsOutsideShadow(lighting, points) {
  const sunLight = getSunLight(lighting);
  sunLight.shadow.updateMatrices(sunLight);
  const frustum = sunLight.shadow.getFrustum();
  return points.filter((point) => !frustum.containsPoint(new Vector3(...point)));
}

function getSkyColors(lighting) {
  return findVisibleObjects(lighting, "HemisphereLight").map((light) => [
    light.color,
    light.groundColor,
    light.intensity,
  ]);
}

describe("modelling mode", () => {
  test("has no light that casts a shadow", () => {
    const lighting = createLighting({ mode: "modeling" });

    expect(findVisibleObjects(lighting, "DirectionalLight")).toEqual([]);
  });

  test("is unaffected by an earlier evening render", () => {
    const lights = [{ ...SUN, ...SUN_PRESETS.evening }];
    const lighting = createLighting({ lights });

    lighting.update({ ...STATE, lights, mode: "modeling" });

    expect(getSkyColors(lighting)).toEqual(getSkyColors(createLighting({ mode: "modeling" })));
  });
});

describe("the sun", () => {
  test("gives no light from below the horizon", () => {
    expect(getSunLight(createLighting({ lights: [NIGHT_SUN] })).intensity).toBe(0);
  });

  test.each([[[1, 2, -3]], [[0, 0, -1]], [[0, 1, -0.05]]])(
    "shadows the whole model along %j",
    (direction) => {
      const lighting = createLighting({ lights: [{ ...SUN, direction }] });

      expect(findPointsOutsideShadow(lighting, getBounds3Corners(BOUNDS))).toEqual([]);
    },
  );

  test("shadows the ground up to the tip of a long shadow", () => {
    const lighting = createLighting({ lights: [{ ...SUN, direction: [10, 0, -1] }] });

    expect(findPointsOutsideShadow(lighting, [[38, 6, 0]])).toEqual([]);
  });

  test("has a finite position in a project with no model and no lights", () => {
    const { position } = getSunLight(createLighting({ lights: [], bounds: EMPTY_BOUNDS3 }));

    expect(position.toArray().every(Number.isFinite)).toBe(true);
  });
});

describe("a translated group", () => {
  const bounds = { min: [500_000, 5_400_000, 0], max: [500_008, 5_400_006, 3] };
  const lighting = createLighting({ bounds });
  lighting.group.position.set(-500_000, -5_400_000, 0);

  test("shadows a distant model at the origin", () => {
    expect(findPointsOutsideShadow(lighting, getBounds3Corners(BOUNDS))).toEqual([]);
  });

  test("keeps the sky overhead", () => {
    const [skyLight] = findVisibleObjects(lighting, "HemisphereLight");

    expect(new Vector3().setFromMatrixPosition(skyLight.matrixWorld).toArray()).toEqual([0, 0, 1]);
  });
});

describe("point lights", () => {
  test("at most eight are rendered", () => {
    const lighting = createLighting({ lights: Array(20).fill(POINT_LIGHT) });

    expect(findVisibleObjects(lighting, "PointLight")).toHaveLength(8);
  });

  test("a deleted one leaves the scene", () => {
    const remainingLight = { ...POINT_LIGHT, position: [5, 4, 2] };
    const lighting = createLighting({ lights: [POINT_LIGHT, remainingLight] });

    lighting.update({ ...STATE, lights: [remainingLight] });

    const pointLights = findVisibleObjects(lighting, "PointLight");
    expect(pointLights.map(({ position }) => position.toArray())).toEqual([[5, 4, 2]]);
  });
});

test("the ground lies under a slab that reaches below zero", () => {
  const lighting = createLighting({ bounds: { ...BOUNDS, min: [0, 0, -0.3] } });

  expect(findVisibleObjects(lighting, "Mesh")[0].position.z).toBe(-0.3);
});

test("dispose frees the ground and both shadow maps", () => {
  const lighting = createLighting();
  const [{ geometry, material }] = findVisibleObjects(lighting, "Mesh");
  const shadows = findVisibleObjects(lighting, "DirectionalLight").map(({ shadow }) => shadow);
  const spies = [geometry, material, ...shadows].map((resource) => jest.spyOn(resource, "dispose"));

  lighting.dispose();

  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1, 1, 1, 1]);
});
