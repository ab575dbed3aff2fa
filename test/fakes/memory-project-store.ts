import type { Project } from "@/model/schemas/project";
import type { ProjectStore } from "@/persistence/project-store";
import { StorageError } from "@/persistence/storage-error";

export function createMemoryProjectStore(initialProjects: readonly Project[] = []): ProjectStore {
  const projects = new Map(initialProjects.map((project) => [project.id, project]));
  return {
    async list() {
      return [...projects.values()]
        .sort((a, b) => Date.parse(b.modifiedAt) - Date.parse(a.modifiedAt))
        .map(({ id, name, modifiedAt, background }) => ({
          id,
          name,
          modifiedAt,
          background,
          thumbnailVersion: null,
          isDamaged: false,
        }));
    },
    async load(projectId) {
      const project = projects.get(projectId);
      if (!project) throw new StorageError("project-not-found", { projectId });
      return { project, isRecovered: false };
    },
    save: async (project) => void projects.set(project.id, project),
    delete: async (projectId) => void projects.delete(projectId),
  };
}
