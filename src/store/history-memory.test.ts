import { setImmediate } from "node:timers/promises";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";

import { createTranslation } from "@/geometry/matrix4";
import { getElementMesh } from "@/meshes/element-mesh";
import { transformElements } from "@/model/edits/element-edits";
import { buildImportedAsset, buildProject } from "@test/builders";

import { createDocumentStore, getVisibleElements } from "./document-store";

async function collectGarbage() {
  setFlagsFromString("--expose-gc");
  // A WeakRef keeps its target until the end of the current task.
  await setImmediate();
  runInNewContext("gc")();
}

function createStoreWithTwoAssets() {
  const importedAssets = [buildImportedAsset(), buildImportedAsset()];
  const store = createDocumentStore(buildProject({ importedAssets }));
  return {
    getMesh: (index) => getElementMesh(getVisibleElements(store.getState())[index]),
    moveAsset: (index) =>
      store
        .getState()
        .applyEdit("move", (project) =>
          transformElements(project, [importedAssets[index]], createTranslation([1, 0, 0])),
        ),
  };
}

test("the history does not keep the earlier mesh of a moved asset", async () => {
  const { getMesh, moveAsset } = createStoreWithTwoAssets();
  const meshReference = new WeakRef(getMesh(0));

  moveAsset(0);
  await collectGarbage();

  expect(meshReference.deref()).toBeUndefined();
});

test("an asset keeps its mesh when another one moves", () => {
  const { getMesh, moveAsset } = createStoreWithTwoAssets();
  const mesh = getMesh(1);

  moveAsset(0);

  expect(getMesh(1)).toBe(mesh);
});
