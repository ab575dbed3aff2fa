import { readFileSync } from "node:fs";

import { strFromU8, unzipSync } from "fflate";

import { isBounds3Empty } from "@/geometry/bounds3";
import { getElementMesh } from "@/meshes/element-mesh";
import { resolveVisibleElements } from "@/model/resolved-elements";
import { createFakeServices } from "@test/fakes/fake-services";

import { loadAssetContent } from "./asset-loading";
import { createPersistence } from "./persistence";

// The fixture stands for the packages that users hold, so it is never regenerated.
const PACKAGE_BYTES = new Uint8Array(readFileSync("test/fixtures/format-1.rjproject"));

async function importFixture() {
  const services = createFakeServices();
  const persistence = createPersistence(services);
  const uri = `${services.fileSystem.cacheDirectory}/format-1.rjproject`;
  await services.fileSystem.writeBytes(uri, PACKAGE_BYTES);
  const project = await persistence.projectPackages.importPackage(uri);
  const assetContents = new Map();
  for (const asset of project.importedAssets) {
    assetContents.set(asset.storedPath, await loadAssetContent(persistence, project.id, asset));
  }
  return { project, assetContents };
}

test("a format 1 package keeps every field of every entity", async () => {
  const {
    project: metadata,
    layers,
    ...collections
  } = JSON.parse(strFromU8(unzipSync(PACKAGE_BYTES)["project.json"]));

  const { project } = await importFixture();

  expect(project).toMatchObject({
    ...collections,
    name: metadata.name,
    layers: layers.map((layer) => ({ ...layer, projectId: project.id })),
  });
});

test("a format 1 package's imported files parse", async () => {
  const { assetContents } = await importFixture();

  expect(Array.from(assetContents.values(), (content) => content.kind)).toEqual([
    "drawing",
    "model",
    "model",
  ]);
});

test("all twelve element types of a format 1 package have geometry", async () => {
  const { project, assetContents } = await importFixture();

  const elements = resolveVisibleElements(project, assetContents).filter(
    (element) => !isBounds3Empty(getElementMesh(element).bounds),
  );

  expect(new Set(elements.map((element) => element.elementType)).size).toBe(12);
});
