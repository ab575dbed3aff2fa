import type { Project } from "@/model/schemas/project";

export const PACKAGE_EXTENSION = "rjproject";
export const PACKAGE_MIME_TYPE = "application/vnd.lintel.rjproject";

export interface ProjectPackages {
  /** Zips `project`, as it is in memory, with its files. Resolves to a URI for the share sheet. */
  exportPackage(project: Project): Promise<string>;
  /** Stores the package as a project with a new id. */
  importPackage(archiveUri: string): Promise<Project>;
  duplicateProject(projectId: string, name: string): Promise<Project>;
}
