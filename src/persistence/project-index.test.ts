import { strFromU8, unzipSync } from "fflate";

import { buildProject, PROJECT_ID } from "@test/builders";
import { launchStorage, launchStorageWith, stringifyProject } from "@test/storage-fixtures";

test("lists 500 projects after a restart without reading a file", async () => {
  const projects = Array.from({ length: 500 }, (_, index) => buildProject({ id: `id-${index}` }));
  const { services, fileSystem } = await launchStorageWith(...projects);

  const summaries = await launchStorage(services).projectStore.list();

  expect(summaries).toHaveLength(500);
  expect(fileSystem.operations.filter(({ name }) => name.startsWith("read"))).toEqual([]);
});

test("rebuilds a missing index from the files", async () => {
  const { services, projectStore } = await launchStorageWith(buildProject({ background: "dark" }));
  services.keyValueStore.values.clear();

  expect(await projectStore.list()).toEqual([
    {
      id: PROJECT_ID,
      name: "Flat A",
      modifiedAt: "2027-01-08T09:00:00.000Z",
      background: "dark",
      thumbnailVersion: null,
      isDamaged: false,
    },
  ]);
});

test("rebuilds an entry that cannot be parsed", async () => {
  const { services, projectStore } = await launchStorageWith(buildProject());
  services.keyValueStore.setString(`project-index/${PROJECT_ID}`, "{");

  expect(await projectStore.list()).toMatchObject([{ name: "Flat A", isDamaged: false }]);
});

test("rebuilds the entry of a file that changed and kept its size", async () => {
  const storage = await launchStorageWith(buildProject());
  await storage.writeStoredText("project.json", stringifyProject(buildProject({ name: "Flat B" })));

  expect(await storage.projectStore.list()).toMatchObject([{ name: "Flat B" }]);
});

describe("a project with no readable version", () => {
  async function damageProject() {
    const otherProject = buildProject({ id: "other", modifiedAt: "2020-01-01T00:00:00Z" });
    const storage = await launchStorageWith(buildProject(), otherProject);
    await storage.writeStoredText("project.json", '{"formatVer');
    return storage;
  }

  test("is listed as damaged, under its last name, beside the others", async () => {
    const { projectStore } = await damageProject();

    expect(await projectStore.list()).toMatchObject([
      { id: PROJECT_ID, name: "Flat A", isDamaged: true },
      { id: "other", isDamaged: false },
    ]);
  });

  test("has no name when the index is missing too", async () => {
    const { services, projectStore } = await damageProject();
    services.keyValueStore.values.clear();

    expect((await projectStore.list())[0]).toMatchObject({ name: "", isDamaged: true });
  });

  test("is refused by load", async () => {
    const { projectStore } = await damageProject();

    await expect(projectStore.load(PROJECT_ID)).rejects.toMatchObject({ code: "project-damaged" });
  });

  test("is shared with its file unchanged by listing and loading", async () => {
    const { fileSystem, projectStore, projectPackages } = await damageProject();
    await Promise.allSettled([projectStore.list(), projectStore.load(PROJECT_ID)]);

    const uri = await projectPackages.exportDamagedProject(PROJECT_ID);

    expect(strFromU8(unzipSync(await fileSystem.readBytes(uri))["project.json"])).toBe(
      '{"formatVer',
    );
  });
});
