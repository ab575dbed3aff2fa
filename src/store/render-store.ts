import { createStore, type StoreApi } from "zustand/vanilla";

import type { OrbitCamera } from "@/tools/viewport/orbit-camera";
import { type Insets, NO_INSETS } from "@/tools/viewport/viewport";

export const RENDER_PANELS = ["sun", "lights", "views", "section"] as const;
export type RenderPanel = (typeof RENDER_PANELS)[number];

export interface RenderState {
  /** True while the canvas shows Render Preview. */
  readonly isActive: boolean;
  /** Null while the sheet shows only its tabs. */
  readonly panel: RenderPanel | null;
  /** Null keeps the whole model in the frame. */
  readonly camera: OrbitCamera | null;
  /** The edges of the canvas that the header and the sheet cover. */
  readonly insets: Insets;
}

export type RenderStore = StoreApi<RenderState>;

export function createRenderStore(): RenderStore {
  return createStore<RenderState>(() => ({
    isActive: false,
    panel: "sun",
    camera: null,
    insets: NO_INSETS,
  }));
}
