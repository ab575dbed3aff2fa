import { strToU8 } from "fflate";

import { TaskCancelledError } from "@/formats/time-slices";
import { listFilePaths } from "@/services/list-file-paths";
import { buildImportedAsset, buildProject, PROJECT_ID } from "@test/builders";
import { buildObjBox, PNG_BYTES } from "@test/model-files";
import { launchStorageWith } from "@test/storage-fixtures";

import { loadAssetContent } from "./asset-loading";

async function storeTexturedBox() {
  const storage = await launchStorageWith(buildProject());
  const addFile = (bytes, extension) => storage.projectFiles.addAsset(PROJECT_ID, bytes, extension);
  const asset = buildImportedAsset({
    type: "obj",
    storedPath: await addFile(buildObjBox(2, 1, 1, "mtllib box.mtl\nusemtl Oak"), "obj"),
    companionFiles: [
      {
        fileName: "box.mtl",
        storedPath: await addFile(strToU8("newmtl Oak\nmap_Kd oak.png"), "mtl"),
      },
      { fileName: "oak.png", storedPath: await addFile(PNG_BYTES, "png") },
    ],
  });
  const { fileSystem } = storage;
  return {
    ...storage,
    asset,
    entryUri: `${fileSystem.cacheDirectory}/models/${PROJECT_ID}/${asset.storedPath}.parsed`,
    loadContent: (options?) => loadAssetContent(storage, PROJECT_ID, asset, options),
  };
}

test("a second load gives the same model without parsing its file", async () => {
  const { loadContent, writeStoredText, asset } = await storeTexturedBox();
  const { model } = await loadContent();
  await writeStoredText(asset.storedPath, "not a model");

  expect((await loadContent()).model).toEqual({ ...model, textureErrors: undefined });
});

test("a model whose cache entry is truncated is parsed again", async () => {
  const { loadContent, fileSystem, entryUri } = await storeTexturedBox();
  await loadContent();
  await fileSystem.writeBytes(entryUri, (await fileSystem.readBytes(entryUri)).slice(0, -1));

  expect((await loadContent()).model.meshes[0].indices).toHaveLength(36);
});

test("a model loads on a full disk", async () => {
  const { loadContent, fileSystem } = await storeTexturedBox();
  fileSystem.setFreeSpace(0);

  expect((await loadContent()).kind).toBe("model");
});

test("a cached model whose file is gone is missing", async () => {
  const { loadContent, fileSystem, getStoredUri, asset } = await storeTexturedBox();
  await loadContent();
  await fileSystem.delete(getStoredUri(asset.storedPath));

  expect((await loadContent()).kind).toBe("missing");
});

test("a model that was parsed without its texture is not cached", async () => {
  const { loadContent, fileSystem, getStoredUri, asset, entryUri } = await storeTexturedBox();
  await fileSystem.delete(getStoredUri(asset.companionFiles[1].storedPath));

  await loadContent();

  expect(await fileSystem.getInfo(entryUri)).toBeNull();
});

test("loading stops when its signal is aborted", async () => {
  const { loadContent } = await storeTexturedBox();

  await expect(loadContent({ signal: AbortSignal.abort() })).rejects.toThrow(TaskCancelledError);
});

test.each([
  ["its project", (storage) => storage.projectStore.delete(PROJECT_ID)],
  ["its unused file", (storage) => storage.projectFiles.removeUnusedAssets(PROJECT_ID)],
])("a cache entry is deleted with %s", async (_description, deleteSource) => {
  const storage = await storeTexturedBox();
  await storage.loadContent();

  await deleteSource(storage);

  expect(await listFilePaths(storage.fileSystem, storage.fileSystem.cacheDirectory)).toEqual([]);
});
