import { createPersistence } from "@/persistence/persistence";
import { buildImportedAsset, buildProject, buildStroke } from "@test/builders";
import { createFakeServices } from "@test/fakes/fake-services";
import { CANVAS_SIZE } from "@test/touch-driver";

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

describe("an unfinished wall", () => {
  async function beginWall() {
    const { session, loadProject } = await openSession();
    session.viewController.setCanvasSize(CANVAS_SIZE);
    session.toolController.activateTool("wall");
    session.touchRouter.handleTouchesDown([{ id: 0, x: 100, y: 100 }]);
    session.touchRouter.handleTouchesUp([{ id: 0, x: 100, y: 100 }]);
    session.toolController.tools.wall.addSegment(3.847, 0);
    return { session, loadProject };
  }

  test("is saved after 2 s", async () => {
    const { loadProject } = await beginWall();

    await jest.advanceTimersByTimeAsync(2000);

    expect((await loadProject()).walls).toHaveLength(1);
  });

  test("is saved with a segment that was typed during the save", async () => {
    const { session, loadProject } = await beginWall();
    const saving = session.saveNow();
    await Promise.resolve();

    session.toolController.tools.wall.addSegment(2.915, 90);
    await saving;

    expect((await loadProject()).walls).toHaveLength(2);
  });

  test("leaves the saved project when it is undone", async () => {
    const { session, loadProject } = await beginWall();
    await session.saveNow();

    session.undoStep();
    await session.saveNow();

    expect((await loadProject()).walls).toEqual([]);
  });

  test("is not saved twice once it is finished", async () => {
    const { session, loadProject } = await beginWall();
    await session.saveNow();

    session.toolController.tools.wall.finishPath();
    await session.saveNow();

    expect((await loadProject()).walls).toHaveLength(1);
  });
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
