import { getBounds, getBoundsCenter, getBoundsSize } from "@/geometry/bounds";
import { getBounds3Corners, isBounds3Empty } from "@/geometry/bounds3";
import { clampNumber } from "@/geometry/scalar";
import type { Bounds3 } from "@/geometry/types";
import { toPoint2 } from "@/geometry/vector2";
import { getClearArea, type NavigationStep } from "@/tools/viewport/viewport";

import { getCanvasInsets, getViewport, type ViewState } from "./view-store";

export interface RevealOptions {
  readonly canZoomOut?: boolean;
  /** In points. */
  readonly bottomMargin?: number;
}

/** Returns the shortest shift that brings one interval inside another, or centres a longer one. */
function getRevealShift(
  center: number,
  length: number,
  clearCenter: number,
  clearLength: number,
): number {
  const slack = Math.abs(clearLength - length) / 2;
  return clampNumber(center, clearCenter - slack, clearCenter + slack) - center;
}

/**
 * Returns the step that brings `bounds` clear of the controls, or null where the view stays. The
 * step zooms in by up to `maxScale` while `bounds` still fits.
 */
export function getRevealStep(
  state: ViewState,
  bounds: Bounds3,
  maxScale: number,
  { canZoomOut = false, bottomMargin = 0 }: RevealOptions,
): NavigationStep | null {
  if (isBounds3Empty(bounds)) return null;
  const viewport = getViewport(state);
  const screenBounds = getBounds(
    getBounds3Corners(bounds).map((corner) => toPoint2(viewport.toScreenPoint(corner))),
  );
  const [width, height] = getBoundsSize(screenBounds);
  const isZoomedInside = width > state.canvasSize.width || height > state.canvasSize.height;
  if (isZoomedInside && !canZoomOut) return null;

  const insets = getCanvasInsets(state);
  const area = getClearArea(state.canvasSize, { ...insets, bottom: insets.bottom + bottomMargin });
  const fittingScale = Math.min(area.width / width, area.height / height);
  const scale = clampNumber(fittingScale, canZoomOut ? 0 : 1, maxScale);
  const [x, y] = getBoundsCenter(screenBounds);
  const center = {
    x: x + getRevealShift(x, width * scale, area.center.x, area.width),
    y: y + getRevealShift(y, height * scale, area.center.y, area.height),
  };
  if (center.x === x && center.y === y && scale === 1) return null;
  return { previousCenter: { x, y }, center, scale, rotation: 0 };
}
