import { createContext, type RefObject, use } from "react";

import type { Size } from "@/geometry/types";
import type { SceneState } from "@/scene/project-scene";

/** Both methods resolve to the URI of a PNG in the cache directory. */
export interface SceneCapture {
  /** Draws `state` on the GL canvas and captures the canvas. */
  capturePng(state: SceneState): Promise<string>;
  /** Draws `state` offscreen. `pixelSize` has the aspect ratio of `state.size`. */
  renderPng(state: SceneState, pixelSize: Size): Promise<string>;
}

/** Holds null while the canvas has no GL context. */
export const SceneCaptureContext = createContext<RefObject<SceneCapture | null>>({ current: null });

export function useSceneCaptureRef(): RefObject<SceneCapture | null> {
  return use(SceneCaptureContext);
}
