import { buildImportedAsset, buildProject, PROJECT_ID } from "@test/builders";
import { PNG_BYTES } from "@test/fakes/fake-services";
import { launchStorageWith } from "@test/storage-fixtures";

const ASSET_BYTES = Uint8Array.of(1, 2, 3);

async function saveProjectWithAsset() {
  const storage = await launchStorageWith(buildProject());
  const storedPath = await storage.projectFiles.addAsset(PROJECT_ID, ASSET_BYTES, "DXF");
  await storage.projectStore.save(
    buildProject({ importedAssets: [buildImportedAsset({ storedPath })] }),
  );

  async function readAfterCleanup() {
    await storage.projectFiles.removeUnusedAssets(PROJECT_ID);
    return storage.projectFiles.readFile(PROJECT_ID, storedPath);
  }

  return { ...storage, storedPath, readAfterCleanup };
}

test("stores an asset under a generated name with a lower-case extension", async () => {
  expect((await saveProjectWithAsset()).storedPath).toMatch(/^assets\/uuid-\d+\.dxf$/);
});

test("keeps an asset that the project refers to", async () => {
  const { readAfterCleanup } = await saveProjectWithAsset();

  expect(await readAfterCleanup()).toEqual(ASSET_BYTES);
});

test("keeps an asset that only the backup refers to", async () => {
  const { projectStore, readAfterCleanup } = await saveProjectWithAsset();
  await projectStore.save(buildProject());

  expect(await readAfterCleanup()).toEqual(ASSET_BYTES);
});

test("keeps an asset whose name the file system lists with decomposed accents", async () => {
  const importedAssets = [buildImportedAsset({ storedPath: "assets/K\u00FCche.dxf" })];
  const { fileSystem, projectFiles, getStoredUri } = await launchStorageWith(
    buildProject({ importedAssets }),
  );
  const uri = getStoredUri(encodeURI("assets/Ku\u0308che.dxf"));
  await fileSystem.createDirectory(getStoredUri("assets"));
  await fileSystem.writeBytes(uri, ASSET_BYTES);

  await projectFiles.removeUnusedAssets(PROJECT_ID);

  expect(fileSystem.listFileUris()).toContain(uri);
});

test("keeps every asset while a version is unreadable", async () => {
  const { writeStoredText, readAfterCleanup } = await saveProjectWithAsset();
  await writeStoredText("project.json", "{");

  expect(await readAfterCleanup()).toEqual(ASSET_BYTES);
});

test("removes an asset that no version refers to", async () => {
  const { projectStore, readAfterCleanup } = await saveProjectWithAsset();
  await projectStore.save(buildProject());
  await projectStore.save(buildProject());

  expect(await readAfterCleanup()).toBeNull();
});

test("keeps an asset that is added during a cleanup", async () => {
  const { projectStore, projectFiles } = await launchStorageWith(buildProject());
  void projectStore.save(buildProject());
  void projectStore.save(buildProject());
  const cleanup = projectFiles.removeUnusedAssets(PROJECT_ID);

  const storedPath = await projectFiles.addAsset(PROJECT_ID, ASSET_BYTES, "dxf");
  await cleanup;

  expect(await projectFiles.readFile(PROJECT_ID, storedPath)).toEqual(ASSET_BYTES);
});

test("gives each saved thumbnail a new version", async () => {
  const { projectStore, projectFiles, addInputFile } = await launchStorageWith(buildProject());
  await projectFiles.saveThumbnail(PROJECT_ID, addInputFile(PNG_BYTES));
  const [firstSummary] = await projectStore.list();

  await projectFiles.saveThumbnail(PROJECT_ID, addInputFile(PNG_BYTES));

  const [secondSummary] = await projectStore.list();
  expect([null, firstSummary.thumbnailVersion]).not.toContain(secondSummary.thumbnailVersion);
});

test("lists a project with a new thumbnail without reading its file", async () => {
  const storage = await launchStorageWith(buildProject());
  await storage.projectFiles.saveThumbnail(PROJECT_ID, storage.addInputFile(PNG_BYTES));

  await storage.projectStore.list();

  expect(storage.fileSystem.operations.map(({ name }) => name)).not.toContain("readText");
});

test("keeps the old thumbnail when the new one is empty", async () => {
  const { projectFiles, addInputFile } = await launchStorageWith(buildProject());
  await projectFiles.saveThumbnail(PROJECT_ID, addInputFile(PNG_BYTES));

  await expect(
    projectFiles.saveThumbnail(PROJECT_ID, addInputFile(new Uint8Array())),
  ).rejects.toThrow("empty");

  expect(await projectFiles.readFile(PROJECT_ID, "thumbnail.png")).toEqual(PNG_BYTES);
});

test("serves a library texture from the app's bundle", async () => {
  const { projectFiles } = await launchStorageWith(buildProject());

  const uri = await projectFiles.getImageUri(PROJECT_ID, "assets/library/brick.jpg");

  expect(uri).toMatch(/\/assets\/textures\/brick\.jpg$/);
});
