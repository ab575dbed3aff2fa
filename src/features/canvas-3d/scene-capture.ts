import { createContext, type RefObject, use } from "react";

import type { SceneState } from "@/scene/project-scene";

export interface SceneCapture {
  /** Draws `state` on the GL canvas and resolves to the URI of a PNG in the cache directory. */
  capturePng(state: SceneState): Promise<string>;
}

/** Holds null while the canvas has no GL context. */
export const SceneCaptureContext = createContext<RefObject<SceneCapture | null>>({ current: null });

export function useSceneCaptureRef(): RefObject<SceneCapture | null> {
  return use(SceneCaptureContext);
}
