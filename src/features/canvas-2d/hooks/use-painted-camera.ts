import { useEffect, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { useEditor, useViewState } from "@/features/editor/editor-context";
import type { Size } from "@/geometry/types";
import type { OrthographicCamera } from "@/tools/viewport/orthographic";

/** The picture is this many times the size of the canvas, so that a pan has something to show. */
export const PICTURE_OVERSCAN = 1.5;

/** A picture that a pinch has enlarged more than this looks blurred. */
const MAX_PICTURE_SCALE = 2.5;

function isCoveredByPicture(
  camera: OrthographicCamera,
  painted: OrthographicCamera,
  size: Size,
): boolean {
  const scale = camera.pixelsPerMeter / painted.pixelsPerMeter;
  const isCoveredAlong = (axis: 0 | 1, length: number) => {
    const shift = Math.abs(camera.center[axis] - painted.center[axis]) * camera.pixelsPerMeter;
    return shift + length / 2 <= (length / 2) * PICTURE_OVERSCAN * scale;
  };
  return (
    scale <= MAX_PICTURE_SCALE && isCoveredAlong(0, size.width) && isCoveredAlong(1, size.height)
  );
}

/**
 * `liveCamera` follows every step of a gesture without a render. `paintedCamera` catches up when
 * the gesture ends or leaves the painted picture.
 */
export function usePaintedCamera(viewMode: "top" | "elevation"): {
  paintedCamera: OrthographicCamera;
  liveCamera: SharedValue<OrthographicCamera>;
} {
  const { viewStore } = useEditor();
  const canvasSize = useViewState((state) => state.canvasSize);
  const [paintedCamera, setPaintedCamera] = useState(viewStore.getState().cameras[viewMode]);
  const liveCamera = useSharedValue(paintedCamera);

  useEffect(() => {
    function followCamera() {
      const { cameras, isNavigating } = viewStore.getState();
      const camera = cameras[viewMode];
      liveCamera.set(camera);
      if (!isNavigating || !isCoveredByPicture(camera, paintedCamera, canvasSize))
        setPaintedCamera(camera);
    }
    followCamera();
    return viewStore.subscribe(followCamera);
  }, [viewStore, viewMode, liveCamera, paintedCamera, canvasSize]);

  return { paintedCamera, liveCamera };
}
