import { buildProject, buildSolid, buildStroke, PROJECT_ID } from "@test/builders";
import { createMemoryProjectStore } from "@test/fakes/memory-project-store";
import { launchStorage, launchStorageWith, stringifyProject } from "@test/storage-fixtures";

const FIRST_VERSION = buildProject({ name: "First" });
const SECOND_VERSION = buildProject({ name: "Küche 厨房", solids: [buildSolid()] });

describe.each([
  ["file store", () => launchStorage().projectStore],
  ["in-memory fake", () => createMemoryProjectStore()],
])("the ProjectStore contract: %s", (_name, createStore) => {
  test("loads the last version saved", async () => {
    const store = createStore();
    await store.save(FIRST_VERSION);
    await store.save(SECOND_VERSION);

    expect(await store.load(PROJECT_ID)).toEqual({ project: SECOND_VERSION, isRecovered: false });
  });

  test("lists projects newest first, whatever their time zones", async () => {
    const store = createStore();
    await store.save(buildProject({ id: "older", modifiedAt: "2027-01-08T12:00:00+08:00" }));
    await store.save(buildProject({ id: "newer", modifiedAt: "2027-01-08T09:00:00Z" }));

    expect((await store.list()).map(({ id }) => id)).toEqual(["newer", "older"]);
  });

  test("reports a deleted project as not found", async () => {
    const store = createStore();
    await store.save(FIRST_VERSION);
    await store.delete(PROJECT_ID);

    await expect(store.load(PROJECT_ID)).rejects.toMatchObject({ code: "project-not-found" });
  });

  test("a load waits for the saves that started before it", async () => {
    const store = createStore();
    void store.save(FIRST_VERSION);
    void store.save(SECOND_VERSION);

    expect((await store.load(PROJECT_ID)).project).toEqual(SECOND_VERSION);
  });
});

describe("recovery", () => {
  test("opens the backup beside an empty project.json, and says so", async () => {
    const storage = await launchStorageWith(FIRST_VERSION, SECOND_VERSION);
    await storage.writeStoredText("project.json", "");

    expect(await storage.projectStore.load(PROJECT_ID)).toEqual({
      project: FIRST_VERSION,
      isRecovered: true,
    });
  });

  test("opens the backup when project.json is absent", async () => {
    const storage = await launchStorageWith(FIRST_VERSION, SECOND_VERSION);
    await storage.fileSystem.delete(storage.getStoredUri("project.json"));

    expect((await storage.projectStore.load(PROJECT_ID)).project).toEqual(FIRST_VERSION);
  });

  test("still announces a recovery after the list has read the backup", async () => {
    const storage = await launchStorageWith(FIRST_VERSION, SECOND_VERSION);
    await storage.writeStoredText("project.json", "{");
    await storage.projectStore.list();

    expect((await storage.projectStore.load(PROJECT_ID)).isRecovered).toBe(true);
  });

  test("announces a recovery once", async () => {
    const storage = await launchStorageWith(FIRST_VERSION, SECOND_VERSION);
    await storage.writeStoredText("project.json", "{");
    const names = [];
    storage.recoveryStore.subscribe(({ projectName }) => names.push(projectName));

    await storage.projectStore.load(PROJECT_ID);
    await storage.projectStore.load(PROJECT_ID);

    expect(names).toEqual([FIRST_VERSION.name]);
  });

  test("prefers a complete temporary file to the backup", async () => {
    const { fileSystem, projectStore, getStoredUri } = await launchStorageWith(
      FIRST_VERSION,
      SECOND_VERSION,
    );
    await fileSystem.move(getStoredUri("project.json"), getStoredUri("project.json.tmp"));

    expect(await projectStore.load(PROJECT_ID)).toEqual({
      project: SECOND_VERSION,
      isRecovered: false,
    });
  });

  test("keeps the valid backup through the first save after a recovery", async () => {
    const storage = await launchStorageWith(FIRST_VERSION, SECOND_VERSION);
    await storage.writeStoredText("project.json", "{");
    await storage.projectStore.load(PROJECT_ID);
    await storage.projectStore.save(SECOND_VERSION);

    const backupText = await storage.fileSystem.readText(storage.getStoredUri("project.json.bak"));
    expect(backupText).toBe(stringifyProject(FIRST_VERSION));
  });

  test("does not open the backup of a project that a newer version saved", async () => {
    const storage = await launchStorageWith(FIRST_VERSION, SECOND_VERSION);
    await storage.writeStoredText("project.json", '{"formatVersion":2}');

    await expect(storage.projectStore.load(PROJECT_ID)).rejects.toMatchObject({
      code: "package-too-new",
    });
  });
});

describe("a write that ends after 100 bytes", () => {
  async function saveToFullDisk() {
    const storage = await launchStorageWith(FIRST_VERSION);
    storage.fileSystem.setFreeSpace(100);
    return {
      ...storage,
      error: await storage.projectStore.save(SECOND_VERSION).catch((error) => error),
    };
  }

  test("is reported as a full disk", async () => {
    expect((await saveToFullDisk()).error.code).toBe("storage-full");
  });

  test("leaves the old file intact", async () => {
    const { projectStore } = await saveToFullDisk();

    expect(await projectStore.load(PROJECT_ID)).toEqual({
      project: FIRST_VERSION,
      isRecovered: false,
    });
  });

  test("succeeds on retry once there is space", async () => {
    const { fileSystem, projectStore } = await saveToFullDisk();
    fileSystem.setFreeSpace(Infinity);
    await projectStore.save(SECOND_VERSION);

    expect((await projectStore.load(PROJECT_ID)).project).toEqual(SECOND_VERSION);
  });
});

test("reports a failure with plenty of free space as a failed write", async () => {
  const { fileSystem, projectStore } = await launchStorageWith(FIRST_VERSION);
  fileSystem.injectFault(0, "error");

  await expect(projectStore.save(SECOND_VERSION)).rejects.toMatchObject({
    code: "storage-write-failed",
  });
});

test.each([
  ["a NaN height", { solids: [buildSolid({ height: NaN })] }],
  ["an unknown layer", { strokes: [buildStroke({ layerId: "deleted" })] }],
])("refuses to save a project with %s, which would not open again", async (_name, fields) => {
  const { projectStore } = await launchStorageWith(FIRST_VERSION);

  await expect(projectStore.save(buildProject(fields))).rejects.toMatchObject({
    code: "project-invalid",
  });
});

test.each(["", "..", "project-1/assets"])("refuses to delete by the id %j", async (projectId) => {
  const { projectStore } = await launchStorageWith(FIRST_VERSION);

  await expect(projectStore.delete(projectId)).rejects.toMatchObject({ code: "project-not-found" });
});
