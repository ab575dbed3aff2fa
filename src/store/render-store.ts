import { createStore, type StoreApi } from "zustand/vanilla";

import type { Point3 } from "@/geometry/types";
import type { RenderCamera } from "@/tools/render/render-camera";
import { type Insets, NO_INSETS } from "@/tools/viewport/viewport";

export const RENDER_PANELS = ["sun", "lights", "views", "section"] as const;
type RenderPanel = (typeof RENDER_PANELS)[number];

export interface PickedSurface {
  readonly elementId: string;
  /** Where it was tapped. */
  readonly point: Point3;
  /** An index of the element's `getMaterialSlots`, or -1 when the surface can take no other material. */
  readonly slotIndex: number;
  /** The surface's material when it was tapped. Null for a plain colour or an imported material. */
  readonly materialId: string | null;
}

export interface RenderState {
  /** True while the canvas shows Render Preview. */
  readonly isActive: boolean;
  readonly panel: RenderPanel;
  /** True while the sheet shows only its tabs. */
  readonly isFolded: boolean;
  /** Null keeps the whole model in the frame. Read it through `RenderController.getCamera`. */
  readonly camera: RenderCamera | null;
  /** The world Z above which the model is cut away, or null for no section. */
  readonly sectionHeight: number | null;
  /** The edges of the canvas that the header and the sheet cover. */
  readonly insets: Insets;
  /** Both can name an item that an undo has removed. */
  readonly selectedLightId: string | null;
  readonly selectedViewId: string | null;
  /** The surface whose material sheet is open. */
  readonly pickedSurface: PickedSurface | null;
}

export type RenderStore = StoreApi<RenderState>;

export function createRenderStore(): RenderStore {
  return createStore<RenderState>(() => ({
    isActive: false,
    panel: "sun",
    isFolded: false,
    camera: null,
    sectionHeight: null,
    insets: NO_INSETS,
    selectedLightId: null,
    selectedViewId: null,
    pickedSurface: null,
  }));
}

export function closeRenderPreview(renderStore: RenderStore): void {
  renderStore.setState({ isActive: false, pickedSurface: null });
}
