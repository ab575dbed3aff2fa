import { DoubleSide, Plane, Texture } from "three";

import { getMaterial } from "@/model/materials";

import { MaterialCache } from "./material-cache";

const OAK = getMaterial([], "oak");
const WALNUT = getMaterial([], "walnut");

function createCache(overrides = {}) {
  const sourceTexture = new Texture();
  const createTexture = jest.fn(async () => sourceTexture);
  const onTextureLoad = jest.fn();
  const cache = new MaterialCache({
    readTextureBytes: async () => new Uint8Array(1),
    textureSource: { createTexture },
    onTextureLoad,
    ...overrides,
  });
  return { cache, sourceTexture, createTexture, onTextureLoad };
}

async function loadMaterial(cache, material) {
  const threeMaterial = cache.getProjectMaterial(material, "solid");
  await cache.waitForTextures();
  return threeMaterial;
}

/** Returns an array that receives the name of each resource when it is disposed. */
function recordDisposals(resources) {
  const names = [];
  for (const [name, resource] of Object.entries(resources)) {
    resource.addEventListener("dispose", () => names.push(name));
  }
  return names;
}

describe("materials", () => {
  test("an opacity below 1 makes a material transparent", () => {
    const { cache } = createCache();
    cache.getProjectMaterial(OAK, "solid");

    const material = cache.getProjectMaterial({ ...OAK, opacity: 0.4 }, "solid");

    expect(material).toMatchObject({ transparent: true, opacity: 0.4, depthWrite: false });
  });

  test("a decal lies behind lines and in front of solids", () => {
    const { cache } = createCache();
    const decalOffset = cache.getColorMaterial("decal").polygonOffsetUnits;

    expect(decalOffset).toBeGreaterThan(0);
    expect(decalOffset).toBeLessThan(cache.getColorMaterial("solid").polygonOffsetUnits);
  });

  test("an imported material is two-sided", () => {
    const { cache } = createCache();

    expect(cache.getImportedMaterial({ ...OAK, texture: null }).side).toBe(DoubleSide);
  });

  test("clipping planes apply to earlier and later materials", () => {
    const { cache } = createCache();
    const earlierMaterial = cache.getColorMaterial("solid");

    cache.setClippingPlanes([new Plane()]);

    expect(earlierMaterial.clippingPlanes).toHaveLength(1);
    expect(cache.getColorMaterial("decal").clippingPlanes).toHaveLength(1);
  });
});

describe("textures", () => {
  test("an imported material receives its embedded image", async () => {
    const { cache, sourceTexture, onTextureLoad } = createCache();
    const texture = { bytes: new Uint8Array(1), mimeType: "image/png" };

    const material = cache.getImportedMaterial({ ...OAK, texture });
    await cache.waitForTextures();

    expect(material.map.source).toBe(sourceTexture.source);
    expect(onTextureLoad).toHaveBeenCalledTimes(1);
  });

  test("a colour edit keeps the loaded texture", async () => {
    const { cache } = createCache();
    const { map } = await loadMaterial(cache, OAK);

    const edited = cache.getProjectMaterial({ ...OAK, baseColor: "#112233" }, "solid");

    expect(edited.color.getHexString()).toBe("112233");
    expect(edited.map).toBe(map);
  });

  test("materials with different scales share one decoded image", async () => {
    const { cache, createTexture } = createCache();

    const oak = await loadMaterial(cache, { ...OAK, uvScale: 2 });
    const walnut = await loadMaterial(cache, { ...WALNUT, uvScale: 5 });

    expect([oak.map.repeat.x, walnut.map.repeat.x]).toEqual([2, 5]);
    expect(createTexture).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["missing", async () => null],
    ["unreadable", () => Promise.reject(new Error("Read failed"))],
  ])("a texture that is %s leaves the base colour", async (_, readTextureBytes) => {
    const { cache } = createCache({ readTextureBytes });

    const material = await loadMaterial(cache, { ...OAK, baseColor: "#AA8855" });

    expect(material.map).toBeNull();
    expect(material.color.getHexString()).toBe("aa8855");
  });
});

describe("disposal", () => {
  test("disposeUnused frees an unused material and keeps an image that is shared", async () => {
    const { cache, sourceTexture } = createCache();
    const oak = await loadMaterial(cache, OAK);
    const walnut = await loadMaterial(cache, WALNUT);
    const disposals = recordDisposals({ oak, oakMap: oak.map, walnut, sourceTexture });

    cache.disposeUnused(new Set([walnut]));

    expect(disposals).toEqual(["oakMap", "oak"]);
  });

  test("a texture is freed when its material no longer uses it", async () => {
    const { cache, sourceTexture } = createCache();
    const oak = await loadMaterial(cache, OAK);
    const disposals = recordDisposals({ oak, oakMap: oak.map, sourceTexture });

    cache.getProjectMaterial({ ...OAK, texturePath: null }, "solid");
    cache.disposeUnused(new Set([oak]));

    expect(disposals).toEqual(["oakMap", "sourceTexture"]);
  });

  test("a texture that loads after dispose is freed without a callback", async () => {
    const { cache, sourceTexture, onTextureLoad } = createCache();
    const oak = cache.getProjectMaterial(OAK, "solid");
    const disposals = recordDisposals({ oak, sourceTexture });

    cache.dispose();
    await cache.waitForTextures();

    expect(disposals).toEqual(["oak", "sourceTexture"]);
    expect(onTextureLoad).not.toHaveBeenCalled();
  });
});
