import { strToU8, unzipSync, zipSync } from "fflate";

import { toProjectFile } from "@/model/project";
import type { Project } from "@/model/schemas/project";
import { createPersistence } from "@/persistence/persistence";

import { PROJECT_ID } from "./builders";
import { createFakeServices } from "./fakes/fake-services";

/** Launches persistence on a fake device. Passing an earlier launch's services restarts it. */
export function launchStorage(services = createFakeServices()) {
  const { fileSystem } = services;
  const persistence = createPersistence(services);

  function getStoredUri(path: string, projectId = PROJECT_ID) {
    return `${fileSystem.documentDirectory}/projects/${projectId}/${path}`;
  }

  function addInputFile(bytes: Uint8Array) {
    const uri = "file:///inbox/Flat%20A.ZIP";
    fileSystem.addFile(uri, bytes);
    return uri;
  }

  async function exportBytes(project: Project) {
    return fileSystem.readBytes(await persistence.projectPackages.exportPackage(project));
  }

  return {
    ...persistence,
    services,
    fileSystem,
    getStoredUri,
    addInputFile,
    exportBytes,
    exportFiles: async (project: Project) => unzipSync(await exportBytes(project)),
    importBytes: (bytes: Uint8Array) =>
      persistence.projectPackages.importPackage(addInputFile(bytes)),
    writeStoredText: (path: string, text: string) =>
      fileSystem.writeBytes(getStoredUri(path), strToU8(text)),
  };
}

export type TestStorage = ReturnType<typeof launchStorage>;

/** Saves `projects` in order on a new device. */
export async function launchStorageWith(...projects: Project[]) {
  const storage = launchStorage();
  for (const project of projects) await storage.projectStore.save(project);
  return storage;
}

/** Does not validate, so that a test can write an invalid file. */
export function stringifyProject(project: Project) {
  return JSON.stringify(toProjectFile(project));
}

export function zipTextFiles(files: Record<string, string>) {
  const entries = Object.entries(files).map(([path, text]) => [path, strToU8(text)]);
  return zipSync(Object.fromEntries(entries), { mtime: "2027-01-08T09:00:00" });
}
