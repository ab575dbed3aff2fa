import type { ProjectFiles } from "./project-files";
import type { ProjectPackages } from "./project-packages";
import type { ProjectStore } from "./project-store";

export interface Persistence {
  readonly projectStore: ProjectStore;
  readonly projectFiles: ProjectFiles;
  readonly projectPackages: ProjectPackages;
}
