import { EditError } from "@/model/edit-error";
import type { Project } from "@/model/schemas/project";

import { PathTool } from "./drawing/path-tool";
import type { ToolId, Tools } from "./tool-set";

interface PathToolEntry {
  readonly toolId: ToolId;
  readonly tool: PathTool;
}

export interface RefusedPath extends PathToolEntry {
  readonly refusal: EditError;
}

/** A tool that is not active holds a path too, when finishing it was refused. */
function getPathTools(tools: Tools): PathToolEntry[] {
  return Object.entries(tools).flatMap(([toolId, tool]) =>
    tool instanceof PathTool ? { toolId: toolId as ToolId, tool } : [],
  );
}

/** Returns `project` as it is saved. The tools keep their paths. */
export function includeUnfinishedPaths(project: Project, tools: Tools): Project {
  return getPathTools(tools).reduce((result, { tool }) => tool.includePath(result), project);
}

/** Calls `listener` when the segments of a path change. Returns the function that unsubscribes. */
export function subscribeToPaths(tools: Tools, listener: () => void): () => void {
  const subscriptions = getPathTools(tools).map(({ tool }) =>
    tool.store.subscribe((state, previousState) => {
      if (state.points.length > 1 || previousState.points.length > 1) listener();
    }),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Stops at the first path that is refused, and returns it. */
export function finishPaths(tools: Tools): RefusedPath | null {
  for (const entry of getPathTools(tools)) {
    try {
      entry.tool.deactivate();
    } catch (error) {
      if (!(error instanceof EditError)) throw error;
      return { ...entry, refusal: error };
    }
  }
  return null;
}
