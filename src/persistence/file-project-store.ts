import type { Project } from "@/model/schemas/project";
import { joinUri } from "@/services/file-uri";

import { deleteTemporaryEntry } from "./file-operations";
import { getProjectsUri, getProjectUri, isProjectId } from "./project-paths";
import type { ProjectStore } from "./project-store";
import { readLatestVersion, writeVersion } from "./project-versions";
import type { StorageContext } from "./storage-context";
import { StorageError, toStorageError } from "./storage-error";

export function assignProjectId(project: Project, id: string): Project {
  return { ...project, id, layers: project.layers.map((layer) => ({ ...layer, projectId: id })) };
}

/** Adds project.json to a staged directory and renames it, so the project appears complete. */
export async function publishProject(
  { services: { fileSystem }, index }: StorageContext,
  stagedUri: string,
  project: Project,
): Promise<void> {
  await writeVersion(fileSystem, stagedUri, project);
  await fileSystem.createDirectory(getProjectsUri(fileSystem));
  await fileSystem.move(stagedUri, getProjectUri(fileSystem, project.id));
  await index.updateEntry(project);
}

/** `onRecovered` is called when a load has replaced a damaged file with its backup. */
export function createFileProjectStore(
  context: StorageContext,
  onRecovered: (project: Project) => void,
): ProjectStore {
  const { index, modelCache, enqueueTask, runStaged } = context;
  const { fileSystem } = context.services;
  const deletedUri = joinUri(fileSystem.documentDirectory, "deleted");
  void enqueueTask(() => deleteTemporaryEntry(fileSystem, deletedUri));

  async function listProjects() {
    const projectsUri = getProjectsUri(fileSystem);
    if (!(await fileSystem.getInfo(projectsUri))) return [];
    const projectIds = (await fileSystem.listDirectory(projectsUri)).filter(isProjectId);
    const summaries = await Promise.all(projectIds.map(index.getSummary));
    return summaries.sort((a, b) => Date.parse(b.modifiedAt) - Date.parse(a.modifiedAt));
  }

  async function loadProject(projectId: string) {
    const projectUri = getProjectUri(fileSystem, projectId);
    if (!(await fileSystem.getInfo(projectUri))) {
      throw new StorageError("project-not-found", { projectId });
    }
    try {
      const version = await readLatestVersion(fileSystem, projectUri);
      // The directory decides the id, so a copied directory is never saved over its original.
      const project = assignProjectId(version.project, projectId);
      if (version.isRecovered) {
        // If this save fails, the next load recovers the project again.
        await Promise.allSettled([saveProject(project)]);
        onRecovered(project);
      }
      return { ...version, project };
    } catch (error) {
      index.invalidateEntry(projectId);
      throw error;
    }
  }

  async function saveProject(project: Project) {
    const projectUri = getProjectUri(fileSystem, project.id);
    try {
      if (await fileSystem.getInfo(projectUri)) {
        index.invalidateEntry(project.id);
        await writeVersion(fileSystem, projectUri, project);
        await index.updateEntry(project);
      } else {
        await runStaged((stagingUri) => publishProject(context, stagingUri, project));
      }
    } catch (cause) {
      throw await toStorageError(fileSystem, cause);
    }
  }

  async function deleteProject(projectId: string) {
    const projectUri = getProjectUri(fileSystem, projectId);
    if (!(await fileSystem.getInfo(projectUri))) return;
    // A rename comes first, so an interruption leaves no partial project. It needs no free space.
    await fileSystem.delete(deletedUri);
    await fileSystem.move(projectUri, deletedUri);
    index.deleteEntry(projectId);
    await deleteTemporaryEntry(fileSystem, deletedUri);
    await modelCache.deleteProjectModels(projectId);
  }

  return {
    list: () => enqueueTask(listProjects),
    load: (projectId) => enqueueTask(() => loadProject(projectId)),
    save: (project) => enqueueTask(() => saveProject(project)),
    delete: (projectId) => enqueueTask(() => deleteProject(projectId)),
  };
}
