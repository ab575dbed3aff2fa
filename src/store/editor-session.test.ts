import { createPersistence } from "@/persistence/persistence";
import { buildImportedAsset, buildProject, buildStroke } from "@test/builders";
import { createFakeServices } from "@test/fakes/fake-services";

import { openEditorSession } from "./editor-session";
import { createSettingsStore } from "./settings-store";

async function openSession(overrides = {}, services = createFakeServices()) {
  const persistence = createPersistence(services);
  const project = buildProject(overrides);
  await persistence.projectStore.save(project);
  const settingsStore = createSettingsStore(services.keyValueStore);
  const session = openEditorSession(project, { ...persistence, services, settingsStore });
  return {
    session,
    renameProject: () =>
      session.context.applyEdit("rename", (current) => ({ ...current, name: "Flat B" })),
    loadProject: async () => (await persistence.projectStore.load(project.id)).project,
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-02-01T10:00:00Z") }));
afterEach(() => jest.useRealTimers());

test("saves an edit after 2 s with the time of the save", async () => {
  const { renameProject, loadProject } = await openSession();

  renameProject();
  await jest.advanceTimersByTimeAsync(2000);

  expect(await loadProject()).toMatchObject({
    name: "Flat B",
    modifiedAt: "2027-02-01T10:00:02.000Z",
  });
});

test("a timed save waits while a finger is down", async () => {
  const { session, renameProject, loadProject } = await openSession();
  renameProject();

  session.touchRouter.handleTouchesDown([{ id: 0, x: 100, y: 100 }]);
  await jest.advanceTimersByTimeAsync(5000);

  expect((await loadProject()).name).toBe("Flat A");
});

test("closing saves the last edit at once", async () => {
  const { session, renameProject, loadProject } = await openSession();
  renameProject();

  await session.closeSession();

  expect((await loadProject()).name).toBe("Flat B");
});

test("a missing file becomes a placeholder and the rest of the project opens", async () => {
  const { session } = await openSession({
    importedAssets: [buildImportedAsset()],
    strokes: [buildStroke()],
  });

  await session.assetsLoaded;

  expect(session.context.getVisibleElements()).toMatchObject([
    { content: { kind: "missing" } },
    { elementType: "stroke" },
  ]);
});

test("a file whose read fails becomes a placeholder", async () => {
  const services = createFakeServices();
  const { getInfo } = services.fileSystem;
  services.fileSystem.getInfo = (uri) =>
    uri.endsWith(".dxf") ? Promise.reject(new Error("Injected read failure")) : getInfo(uri);
  const { session } = await openSession({ importedAssets: [buildImportedAsset()] }, services);

  await session.assetsLoaded;

  expect(session.context.getVisibleElements()).toMatchObject([{ content: { kind: "missing" } }]);
});

test("a closed session saves no further edit", async () => {
  const { session, renameProject, loadProject } = await openSession();
  await session.closeSession();

  renameProject();
  await jest.advanceTimersByTimeAsync(2000);

  expect((await loadProject()).name).toBe("Flat A");
});
