import { createStore, type StoreApi } from "zustand/vanilla";

import type { EditError } from "@/model/edit-error";
import { DEFAULT_STROKE_STYLE } from "@/model/stroke";
import { type Draft, EMPTY_DRAFT, type Readout } from "@/tools/draft";
import { DEFAULT_SNAP_SETTINGS } from "@/tools/snapping/types";
import type { DraftingOptions, Tool } from "@/tools/tool";
import type { ToolId } from "@/tools/tool-set";

export interface ToolState extends DraftingOptions {
  readonly activeToolId: ToolId;
  /** A tool outside the toolbar that takes the touches for one short task. */
  readonly temporaryTool: Tool | null;
  /** The Inspector shows while this is true and something is selected. */
  readonly isInspectorOpen: boolean;
  /** True while a material is being chosen, which the highlight would discolour. */
  readonly isHighlightHidden: boolean;
}

export type ToolStore = StoreApi<ToolState>;

export function createToolStore(): ToolStore {
  return createStore<ToolState>(() => ({
    activeToolId: "select",
    temporaryTool: null,
    isInspectorOpen: false,
    isHighlightHidden: false,
    snapSettings: DEFAULT_SNAP_SETTINGS,
    isOrthogonal: false,
    strokeStyle: DEFAULT_STROKE_STYLE,
  }));
}

/** The only state that a pointer move changes. */
export interface FeedbackState {
  readonly draft: Draft;
  readonly readout: Readout | null;
  /** The last refused edit, until the next touch or command. */
  readonly refusal: EditError | null;
}

export type FeedbackStore = StoreApi<FeedbackState>;

export function createFeedbackStore(): FeedbackStore {
  return createStore<FeedbackState>(() => ({ draft: EMPTY_DRAFT, readout: null, refusal: null }));
}
