import { create } from "zustand";

import type { ImportRequest } from "@/store/import-commands";

interface ImportQueue {
  /** The URLs of the files that other apps have opened in Lintel, oldest first. */
  readonly incomingUrls: readonly string[];
  /** A confirmed import that waits for the Editor of its project to open. */
  readonly pendingImport: { readonly projectId: string; readonly request: ImportRequest } | null;
}

/** A module-level store, because the router reports a URL before any component is mounted. */
export const useImportQueue = create<ImportQueue>(() => ({
  incomingUrls: [],
  pendingImport: null,
}));

/**
 * Queues a file's URL, which is not a route. On a warm start it returns null, so that the router
 * stays where it is and an open Editor keeps its state.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!/^(file|content):/i.test(path)) return path;
  useImportQueue.setState(({ incomingUrls }) => ({ incomingUrls: [...incomingUrls, path] }));
  return initial ? "/" : null;
}
