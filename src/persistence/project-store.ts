import type { Background, Project } from "@/model/schemas/project";

export interface ProjectSummary {
  readonly id: string;
  /** Empty for a damaged project whose name is unknown. */
  readonly name: string;
  readonly modifiedAt: string;
  readonly background: Background;
  /** Changes whenever the thumbnail does. Null while the project has none. */
  readonly thumbnailVersion: string | null;
  /** True when no version of the project's file can be read. */
  readonly isDamaged: boolean;
}

export interface LoadedProject {
  readonly project: Project;
  /** True when the newest file was unreadable and an earlier save was opened. */
  readonly isRecovered: boolean;
}

export interface ProjectStore {
  /** Newest first. */
  list(): Promise<ProjectSummary[]>;
  load(projectId: string): Promise<LoadedProject>;
  /** Creates or replaces the project as it is. The caller sets `modifiedAt`. */
  save(project: Project): Promise<void>;
  delete(projectId: string): Promise<void>;
}
