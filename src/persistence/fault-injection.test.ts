import { buildImportedAsset, buildProject, buildSolid } from "@test/builders";
import type { FaultKind } from "@test/fakes/fake-file-system";
import {
  launchStorage,
  stringifyProject,
  type TestStorage,
  zipTextFiles,
} from "@test/storage-fixtures";

type Action = (storage: TestStorage, projectId: string) => Promise<unknown>;

const PERMANENT_FILE =
  /\/projects\/[\w-]+\/(project\.json(\.bak)?|thumbnail\.png|assets\/[\w-]+\.dxf)$/;
const PACKAGE_BYTES = zipTextFiles({
  "project.json": stringifyProject(buildProject({ importedAssets: [buildImportedAsset()] })),
  "thumbnail.png": "thumbnail",
  "assets/survey.dxf": "survey",
});

const ACTIONS: Record<string, Action> = {
  async save({ projectStore }, projectId) {
    const { project } = await projectStore.load(projectId);
    await projectStore.save({ ...project, solids: [...project.solids, buildSolid()] });
  },
  create: ({ projectStore }) => projectStore.save(buildProject({ id: "new", name: "New" })),
  async rename({ projectStore }, projectId) {
    await projectStore.save({ ...(await projectStore.load(projectId)).project, name: "Flat B" });
  },
  duplicate: ({ projectPackages }, projectId) =>
    projectPackages.duplicateProject(projectId, "Copy"),
  delete: ({ projectStore }, projectId) => projectStore.delete(projectId),
  async "asset import"({ projectStore, projectFiles }, projectId) {
    const { project } = await projectStore.load(projectId);
    const storedPath = await projectFiles.addAsset(projectId, Uint8Array.of(1, 2, 3, 4), "dxf");
    const importedAssets = [...project.importedAssets, buildImportedAsset({ storedPath })];
    await projectStore.save({ ...project, importedAssets });
  },
  "package import": ({ importBytes }) => importBytes(PACKAGE_BYTES),
  "package export": async ({ projectStore, exportBytes }, projectId) =>
    exportBytes((await projectStore.load(projectId)).project),
};

/** Everything that the user would find in each project, without generated ids and dates. */
async function readProjects({ projectStore, projectFiles }: TestStorage) {
  const summaries = await projectStore.list();
  return Promise.all(
    summaries.map(async ({ id, name: listedName, isDamaged }) => {
      const { project, isRecovered } = await projectStore.load(id);
      const paths = ["thumbnail.png", ...project.importedAssets.map((asset) => asset.storedPath)];
      const files = await Promise.all(paths.map((path) => projectFiles.readFile(id, path)));
      const { name, solids } = project;
      return { listedName, name, solidCount: solids.length, files, isDamaged, isRecovered };
    }),
  );
}

/** Runs `action` on a project that has a backup, an asset and a thumbnail, and then restarts. */
async function runAndRestart(action: Action, fault?: { index: number; kind: FaultKind }) {
  const storage = launchStorage();
  const { fileSystem } = storage;
  const { id } = await storage.importBytes(PACKAGE_BYTES);
  await ACTIONS.save(storage, id);

  const firstIndex = fileSystem.operations.length;
  if (fault) fileSystem.injectFault(fault.index, fault.kind);
  const [{ status }] = await Promise.allSettled([action(storage, id)]);
  const operationCount = fileSystem.operations.length - firstIndex;
  fileSystem.clearFault();

  const projects = await readProjects(launchStorage(storage.services));
  const temporaryUris = fileSystem
    .listFileUris()
    .filter((uri) => !PERMANENT_FILE.test(uri) && !uri.includes("/inbox/"));
  return { hasSucceeded: status === "fulfilled", operationCount, projects, temporaryUris };
}

describe.each(["error", "crash"] as const)(
  "with a fault of kind %s at each file operation",
  (kind) => {
    describe.each(Object.entries(ACTIONS))("%s", (_name, action) => {
      type Outcome = Awaited<ReturnType<typeof runAndRestart>>;
      const outcomes: Outcome[] = [];
      let oldOutcome: Outcome;
      let newOutcome: Outcome;

      beforeAll(async () => {
        oldOutcome = await runAndRestart(async () => {});
        newOutcome = await runAndRestart(action);
        for (let index = 0; index < newOutcome.operationCount; index++) {
          outcomes.push(await runAndRestart(action, { index, kind }));
        }
      });

      test("leaves every project in its old or its new state", () => {
        expect.hasAssertions();
        for (const { projects } of outcomes) {
          expect([oldOutcome.projects, newOutcome.projects]).toContainEqual(projects);
        }
      });

      test("reports success only when the new state is stored", () => {
        expect(newOutcome.hasSucceeded).toBe(true);
        for (const { projects } of outcomes.filter((outcome) => outcome.hasSucceeded)) {
          expect(projects).toEqual(newOutcome.projects);
        }
      });

      test("leaves no temporary file after a restart", () => {
        expect(outcomes.flatMap((outcome) => outcome.temporaryUris)).toEqual([]);
      });
    });
  },
);
