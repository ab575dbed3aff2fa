import { createStore, type StoreApi } from "zustand/vanilla";

import { memoizeByIdentity } from "@/model/identity-cache";
import { getLayer, getLayersById, isLayerEditable, sortLayers } from "@/model/layers";
import type { Edit } from "@/model/project";
import {
  type AssetContent,
  type AssetContents,
  type ElementCollections,
  findElementsByIds,
  releaseReplacedAssets,
  type ResolvedElement,
  resolveVisibleCollections,
  resolveVisibleElements,
} from "@/model/resolved-elements";
import type { Layer, Project } from "@/model/schemas/project";

const MAX_HISTORY_LENGTH = 100;

interface HistoryEntry {
  readonly operation: string;
  readonly before: Project;
  readonly after: Project;
  readonly gestureKey?: object;
}

export interface DocumentState {
  readonly project: Project;
  readonly undoStack: readonly HistoryEntry[];
  readonly redoStack: readonly HistoryEntry[];
  /** Can hold ids that an undo has removed. Read it through `getSelectedElements`. */
  readonly selectedIds: ReadonlySet<string>;
  /** Read it through `getActiveLayer`. */
  readonly activeLayerId: string | null;
  /** Outside the history: a stored file never changes. */
  readonly assetContents: AssetContents;
  /** Consecutive edits with the same `gestureKey`, as from one slider drag, are one undo step. */
  applyEdit(operation: string, edit: Edit, gestureKey?: object): void;
  undoEdit(): void;
  redoEdit(): void;
  setSelection(elementIds: readonly string[]): void;
  setActiveLayer(layerId: string): void;
  setAssetContent(storedPath: string, content: AssetContent): void;
}

export type DocumentStore = StoreApi<DocumentState>;

export function createDocumentStore(initialProject: Project): DocumentStore {
  const store = createStore<DocumentState>((set, get) => ({
    project: initialProject,
    undoStack: [],
    redoStack: [],
    selectedIds: new Set(),
    activeLayerId: sortLayers(initialProject.layers).find(isLayerEditable)?.id ?? null,
    assetContents: new Map(),

    applyEdit(operation, edit, gestureKey) {
      const { project, undoStack } = get();
      const after = edit(project);
      if (after === project) return;
      const lastEntry = undoStack[undoStack.length - 1];
      const isSameGesture = gestureKey !== undefined && gestureKey === lastEntry?.gestureKey;
      const entry = {
        operation,
        before: isSameGesture ? lastEntry.before : project,
        after,
        gestureKey,
      };
      const earlierEntries = isSameGesture ? undoStack.slice(0, -1) : undoStack;
      set({
        project: after,
        undoStack: [...earlierEntries, entry].slice(-MAX_HISTORY_LENGTH),
        redoStack: [],
      });
    },

    undoEdit() {
      const { undoStack, redoStack } = get();
      if (undoStack.length === 0) return;
      const entry = undoStack[undoStack.length - 1];
      set({
        project: entry.before,
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, entry],
      });
    },

    redoEdit() {
      const { undoStack, redoStack } = get();
      if (redoStack.length === 0) return;
      const entry = redoStack[redoStack.length - 1];
      set({
        project: entry.after,
        undoStack: [...undoStack, entry],
        redoStack: redoStack.slice(0, -1),
      });
    },

    setSelection: (elementIds) => set({ selectedIds: new Set(elementIds) }),
    setActiveLayer: (activeLayerId) => set({ activeLayerId }),
    setAssetContent: (storedPath, content) =>
      set({ assetContents: new Map(get().assetContents).set(storedPath, content) }),
  }));
  store.subscribe((state, previousState) =>
    releaseReplacedAssets(previousState.project, state.project),
  );
  return store;
}

export function getVisibleCollections(state: DocumentState): ElementCollections {
  return resolveVisibleCollections(state.project, state.assetContents);
}

export function getVisibleElements(state: DocumentState): readonly ResolvedElement[] {
  return resolveVisibleElements(state.project, state.assetContents);
}

const NO_ELEMENTS: readonly ResolvedElement[] = [];

const filterSelectedElements = memoizeByIdentity(
  (selectedIds: ReadonlySet<string>, collections: ElementCollections, project: Project) =>
    findElementsByIds(collections, selectedIds).filter(
      (element) => !getLayer(project, element.layerId).locked,
    ),
);

/** Leaves out elements whose layer has since been hidden or locked. */
export function getSelectedElements(state: DocumentState): readonly ResolvedElement[] {
  if (state.selectedIds.size === 0) return NO_ELEMENTS;
  return filterSelectedElements(state.selectedIds, getVisibleCollections(state), state.project);
}

/** Falls back to the top layer when the chosen one has been deleted. */
export function getActiveLayer({ project, activeLayerId }: DocumentState): Layer {
  return getLayersById(project.layers).get(activeLayerId ?? "") ?? sortLayers(project.layers)[0];
}
