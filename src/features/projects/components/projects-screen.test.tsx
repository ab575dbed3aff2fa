import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { strToU8, zipSync } from "fflate";

import type { Project } from "@/model/schemas/project";
import { createPersistence } from "@/persistence/persistence";
import { mockBackButton } from "@test/back-button";
import { buildProject } from "@test/builders";
import { createFakeServices } from "@test/fakes/fake-services";
import { renderApp } from "@test/render-app";

const FLAT = buildProject({ name: "Flat A", modifiedAt: "2026-01-01T12:00:00Z" });
const BARN = buildProject({ id: "barn", name: "Barn", modifiedAt: "2026-06-01T12:00:00Z" });

async function createDevice(...projects: Project[]) {
  const services = createFakeServices();
  const { projectStore } = createPersistence(services);
  for (const project of projects) await projectStore.save(project);
  return services;
}

async function pressButton(name: string) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

async function openNewProjectSheet() {
  const app = renderApp();
  await screen.findByText("No projects yet");
  await pressButton("New");
  return app;
}

async function chooseCommand(command: string, services?) {
  const app = renderApp({ services: services ?? (await createDevice(FLAT)) });
  await pressButton("Actions for Flat A");
  await pressButton(command);
  return app;
}

describe("the list", () => {
  test("shows the newest project first", async () => {
    renderApp({ services: await createDevice(FLAT, BARN) });

    const names = await screen.findAllByText(/^(Flat A|Barn)$/);

    expect(names.map((name) => name.props.children)).toEqual(["Barn", "Flat A"]);
  });

  test("hides the projects that do not match the search", async () => {
    renderApp({ services: await createDevice(FLAT, BARN) });
    await pressButton("Search");

    fireEvent.changeText(screen.getByLabelText("Search projects"), "flat");

    expect(await screen.findByText("Flat A")).toBeOnTheScreen();
    expect(screen.queryByText("Barn")).not.toBeOnTheScreen();
  });

  test("loads on Retry after the storage could not be read", async () => {
    const services = await createDevice(FLAT);
    services.fileSystem.injectFault(0, "crash");
    renderApp({ services });
    await screen.findByText("Projects could not be loaded");
    services.fileSystem.clearFault();

    await pressButton("Retry");

    expect(await screen.findByText("Flat A")).toBeOnTheScreen();
  });
});

describe("the New project sheet", () => {
  test("stores the trimmed name with the chosen settings", async () => {
    const { projectStore } = await openNewProjectSheet();
    fireEvent.changeText(screen.getByLabelText("Name"), " Loft ");
    fireEvent.changeText(screen.getByLabelText("Wall height"), "320 cm");
    await pressButton("Done");
    fireEvent.press(screen.getByRole("radio", { name: "Dark" }));

    await pressButton("Create project");

    await waitFor(() => expect(screen.queryByText("New project")).not.toBeOnTheScreen());
    const [{ id }] = await projectStore.list();
    const { project } = await projectStore.load(id);
    expect(project).toMatchObject({ name: "Loft", defaultHeight: 3.2, background: "dark" });
  });

  test("refuses a name of spaces", async () => {
    await openNewProjectSheet();
    fireEvent.changeText(screen.getByLabelText("Name"), "   ");

    await pressButton("Create project");

    expect(screen.getByText("Enter a name of 1 to 60 characters")).toBeOnTheScreen();
  });

  test("names the range when it refuses a grid spacing", async () => {
    await openNewProjectSheet();
    fireEvent.changeText(screen.getByLabelText("Grid spacing"), "0");

    await pressButton("Done");

    expect(screen.getByText("Enter a value from 0.001 m to 100 m")).toBeOnTheScreen();
  });

  test("keeps its input when the device is full", async () => {
    const { services } = await openNewProjectSheet();
    services.fileSystem.setFreeSpace(0);
    fireEvent.changeText(screen.getByLabelText("Name"), "Loft");

    await pressButton("Create project");

    expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Loft");
  });
});

describe("a card's menu", () => {
  test("renames the project", async () => {
    await chooseCommand("Rename");
    fireEvent.changeText(screen.getByLabelText("Name"), "Flat B");

    await pressButton("Save");

    expect(await screen.findByLabelText("Actions for Flat B")).toBeOnTheScreen();
  });

  test("duplicates the project", async () => {
    await chooseCommand("Duplicate");

    expect(await screen.findByText("Flat A copy")).toBeOnTheScreen();
  });

  test("deletes the project after a confirmation", async () => {
    await chooseCommand("Delete");

    await pressButton("Delete");

    expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
  });

  test("keeps the project when the deletion is cancelled", async () => {
    const { projectStore } = await chooseCommand("Delete");

    await pressButton("Cancel");

    expect(await projectStore.list()).toMatchObject([{ name: "Flat A" }]);
  });

  test("shares the files of a damaged project", async () => {
    const services = createFakeServices();
    const { fileSystem, shareSheet } = services;
    const projectUri = `${fileSystem.documentDirectory}/projects/damaged`;
    await fileSystem.createDirectory(projectUri);
    await fileSystem.writeBytes(`${projectUri}/project.json`, strToU8("{"));
    renderApp({ services });
    await pressButton("Damaged project");

    await pressButton("Share package");

    await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  });
});

describe("a recovery from the backup", () => {
  async function createDeviceWithInterruptedSave() {
    const services = await createDevice(FLAT, FLAT);
    const { fileSystem } = services;
    const jsonUri = `${fileSystem.documentDirectory}/projects/${FLAT.id}/project.json`;
    await fileSystem.writeBytes(jsonUri, strToU8("{"));
    return services;
  }

  test.each(["Duplicate", "Share package"])("is announced on %s", async (command) => {
    await chooseCommand(command, await createDeviceWithInterruptedSave());

    expect(await screen.findByText("Project recovered")).toBeOnTheScreen();
  });

  test("is announced on a rename", async () => {
    await chooseCommand("Rename", await createDeviceWithInterruptedSave());
    fireEvent.changeText(screen.getByLabelText("Name"), "Flat B");

    await pressButton("Save");

    expect(await screen.findByText("Project recovered")).toBeOnTheScreen();
  });
});

describe("the busy overlay", () => {
  const pressBackButton = mockBackButton();

  test.each([
    ["Cancel", () => pressButton("Cancel")],
    ["Android's back button", pressBackButton],
  ])("stops a package on %s", async (_name, cancelPackage) => {
    const services = await createDevice(FLAT);
    const zipDirectory = jest.spyOn(services.archiver, "zipDirectory");
    zipDirectory.mockReturnValue(new Promise(() => {}));
    await chooseCommand("Share package", services);
    const percentage = await screen.findByText("20%");

    await cancelPackage();

    expect(zipDirectory.mock.calls[0][2].signal.aborted).toBe(true);
    expect(percentage).not.toBeOnTheScreen();
  });

  test("blocks Android's back button during a deletion", async () => {
    const { services } = await chooseCommand("Delete");
    jest.spyOn(services.fileSystem, "move").mockReturnValue(new Promise(() => {}));
    await pressButton("Delete");

    const isHandled = pressBackButton();

    expect(isHandled).toBe(true);
    expect(screen.getByText("Deleting…")).toBeOnTheScreen();
  });
});

describe("Import", () => {
  test.each([
    ["Made with a newer version", zipSync({ "project.json": strToU8('{"formatVersion":99}') })],
    ["Package unreadable", strToU8("not a zip")],
  ])("refuses a package with %p", async (expectedMessage, bytes) => {
    const { services } = renderApp();
    await screen.findByText("No projects yet");
    services.documentPicker.queueFiles({ name: "Flat A.rjproject", bytes });

    await pressButton("Import");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
