import { z } from "zod";

import { THUMBNAIL_PATH } from "@/model/project";
import { BACKGROUNDS, type Project } from "@/model/schemas/project";
import { joinUri } from "@/services/file-uri";
import type { Services } from "@/services/services";

import { getProjectUri, PROJECT_JSON_PATH } from "./project-paths";
import type { ProjectSummary } from "./project-store";
import { readLatestVersion } from "./project-versions";

const entrySchema = z.object({
  summary: z.object({
    name: z.string(),
    modifiedAt: z.string(),
    background: z.enum(BACKGROUNDS),
    thumbnailVersion: z.string().nullable(),
  }),
  /** The version of the project.json that `summary` describes. Null marks the entry as stale. */
  fileVersion: z.string().nullable(),
});

type IndexEntry = z.infer<typeof entrySchema>;

/** A cache of project summaries. The files are the truth, and any entry is rebuilt from them. */
export interface ProjectIndex {
  /** Reads the project's file only when its entry is missing or stale. */
  getSummary(projectId: string): Promise<ProjectSummary>;
  /** Call before changing a project's files, so that an interruption leaves the entry stale. */
  invalidateEntry(projectId: string): void;
  updateEntry(project: Project): Promise<void>;
  /** Runs `replaceFile` and records the new thumbnail, without reading the project's file. */
  updateThumbnail(projectId: string, replaceFile: () => Promise<void>): Promise<void>;
  deleteEntry(projectId: string): void;
}

function getEntryKey(projectId: string): string {
  return `project-index/${projectId}`;
}

export function createProjectIndex({
  fileSystem,
  keyValueStore,
}: Pick<Services, "fileSystem" | "keyValueStore">): ProjectIndex {
  function readEntry(projectId: string): IndexEntry | null {
    const text = keyValueStore.getString(getEntryKey(projectId));
    try {
      return text === null ? null : entrySchema.parse(JSON.parse(text));
    } catch {
      return null;
    }
  }

  function writeEntry(projectId: string, entry: IndexEntry): void {
    keyValueStore.setString(getEntryKey(projectId), JSON.stringify(entry));
  }

  function invalidateEntry(projectId: string): void {
    const entry = readEntry(projectId);
    if (entry) writeEntry(projectId, { ...entry, fileVersion: null });
  }

  function getFileInfo(projectId: string, path: string) {
    return fileSystem.getInfo(joinUri(getProjectUri(fileSystem, projectId), path));
  }

  async function getFileVersion(projectId: string, path: string): Promise<string | null> {
    const info = await getFileInfo(projectId, path);
    return info && `${info.modificationTime}-${info.size}`;
  }

  async function rebuildEntry(projectId: string, { name, modifiedAt, background }: Project) {
    const thumbnailVersion = await getFileVersion(projectId, THUMBNAIL_PATH);
    const entry = {
      summary: { name, modifiedAt, background, thumbnailVersion },
      fileVersion: await getFileVersion(projectId, PROJECT_JSON_PATH),
    };
    writeEntry(projectId, entry);
    return entry;
  }

  async function getFreshEntry(projectId: string): Promise<IndexEntry> {
    const entry = readEntry(projectId);
    const fileVersion = await getFileVersion(projectId, PROJECT_JSON_PATH);
    if (fileVersion !== null && entry?.fileVersion === fileVersion) return entry;
    const { project } = await readLatestVersion(fileSystem, getProjectUri(fileSystem, projectId));
    return rebuildEntry(projectId, project);
  }

  async function createUnnamedSummary(projectId: string): Promise<IndexEntry["summary"]> {
    const info = await getFileInfo(projectId, PROJECT_JSON_PATH);
    return {
      name: "",
      modifiedAt: new Date(info?.modificationTime ?? Date.now()).toISOString(),
      background: "light",
      thumbnailVersion: await getFileVersion(projectId, THUMBNAIL_PATH),
    };
  }

  return {
    async getSummary(id) {
      try {
        return { id, ...(await getFreshEntry(id)).summary, isDamaged: false };
      } catch {
        const summary = readEntry(id)?.summary ?? (await createUnnamedSummary(id));
        return { id, ...summary, isDamaged: true };
      }
    },

    async updateEntry(project) {
      // A failure leaves the entry stale, and does not undo the save that preceded it.
      await Promise.allSettled([rebuildEntry(project.id, project)]);
    },

    async updateThumbnail(projectId, replaceFile) {
      const entry = readEntry(projectId);
      invalidateEntry(projectId);
      await replaceFile();
      const thumbnailVersion = await getFileVersion(projectId, THUMBNAIL_PATH);
      if (entry)
        writeEntry(projectId, { ...entry, summary: { ...entry.summary, thumbnailVersion } });
    },

    invalidateEntry,
    deleteEntry: (projectId) => keyValueStore.deleteKey(getEntryKey(projectId)),
  };
}
