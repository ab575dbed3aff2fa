import { clampNumber } from "@/geometry/scalar";
import type { Project } from "@/model/schemas/project";
import { createTaskQueue } from "@/services/task-queue";

/** From the last change. */
const AUTOSAVE_DELAY_MS = 2000;
/** From the first unsaved change. */
const MAX_AUTOSAVE_DELAY_MS = 30_000;
const BUSY_POLL_INTERVAL_MS = 100;

export type SaveStatus =
  | { readonly state: "saved" }
  | { readonly state: "pending" }
  | { readonly state: "failed"; readonly error: unknown };

interface AutosaveOptions {
  readonly save: (project: Project) => Promise<void>;
  /** The status starts as `saved`. `failed` lasts until a save succeeds. */
  readonly onStatusChange: (status: SaveStatus) => void;
  /** A timed save waits while this returns true, so it never interrupts a gesture. */
  readonly isBusy: () => boolean;
}

interface Autosave {
  scheduleSave(project: Project): void;
  /** Saves every unsaved change now. Resolves to false when that fails. */
  flush(): Promise<boolean>;
  /** Cancels the timed save and stops reporting. Call `flush` first to keep unsaved changes. */
  dispose(): void;
}

export function createAutosave({ save, onStatusChange, isBusy }: AutosaveOptions): Autosave {
  const enqueueTask = createTaskQueue();
  let status: SaveStatus = { state: "saved" };
  let unsavedProject: Project | null = null;
  let deadline: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  function setStatus(nextStatus: SaveStatus) {
    const hasChanged = nextStatus.state !== status.state || nextStatus.state === "failed";
    status = nextStatus;
    if (hasChanged && !isDisposed) onStatusChange(status);
  }

  async function saveChanges(): Promise<boolean> {
    const project = unsavedProject;
    if (!project) return true;
    clearTimeout(timer);
    deadline = null;
    try {
      await save(project);
    } catch (error) {
      setStatus({ state: "failed", error });
      return false;
    }
    if (unsavedProject === project) unsavedProject = null;
    setStatus({ state: unsavedProject ? "pending" : "saved" });
    return true;
  }

  function saveWhenIdle() {
    if (isBusy()) timer = setTimeout(saveWhenIdle, BUSY_POLL_INTERVAL_MS);
    else void enqueueTask(saveChanges);
  }

  return {
    scheduleSave(project) {
      unsavedProject = project;
      deadline ??= Date.now() + MAX_AUTOSAVE_DELAY_MS;
      clearTimeout(timer);
      timer = setTimeout(saveWhenIdle, clampNumber(deadline - Date.now(), 0, AUTOSAVE_DELAY_MS));
      if (status.state === "saved") setStatus({ state: "pending" });
    },

    async flush() {
      while (unsavedProject) {
        if (!(await enqueueTask(saveChanges))) return false;
      }
      return true;
    },

    dispose() {
      isDisposed = true;
      clearTimeout(timer);
    },
  };
}
