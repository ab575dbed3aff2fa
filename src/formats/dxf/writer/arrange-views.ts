import type { DisplayItem } from "@/display-list/types";
import type { DrawingLabels } from "@/formats/export-source";
import { getBoundsCenter, mergeBounds, transformBounds } from "@/geometry/bounds";
import { composeMatrix2 } from "@/geometry/matrix2";
import type { Bounds, Point2 } from "@/geometry/types";
import { CAP_HEIGHT_RATIO, estimateTextWidth } from "@/model/label";

import { type DxfView, isPlan } from "./build-views";

// As multiples of the font size of dimensions.
const TITLE_FONT_SIZE = 1.6;
const TITLE_DISTANCE = 4;
const VIEW_GAP = 10;

export interface PlacedView extends DxfView {
  /** From the view's coordinates to the file's. */
  readonly offset: Point2;
}

/** Adds `title` above the view, on the layer of its first item. */
function addTitle({ plane, bounds, items }: DxfView, title: string, fontSize: number): DxfView {
  const x = getBoundsCenter(bounds)[0];
  const y = bounds.maxY + TITLE_DISTANCE * fontSize;
  const height = TITLE_FONT_SIZE * fontSize * CAP_HEIGHT_RATIO;
  const halfWidth = estimateTextWidth(title, TITLE_FONT_SIZE * fontSize) / 2;
  const titleBounds = { minX: x - halfWidth, minY: y, maxX: x + halfWidth, maxY: y + height };
  const item: DisplayItem = { kind: "text", text: title, center: [x, y], height, rotation: 0 };
  return {
    plane,
    bounds: mergeBounds(bounds, titleBounds),
    items: [...items, { layerId: items[0].layerId, item }],
  };
}

/** The plan keeps its coordinates. Elevations follow to the right, titled and moved by whole metres. */
export function arrangeViews(
  views: readonly DxfView[],
  fontSize: number,
  labels: DrawingLabels,
): { placedViews: PlacedView[]; bounds: Bounds } {
  const [firstView, ...otherViews] = views.map((view) =>
    isPlan(view) ? view : addTitle(view, labels.getPlaneTitle(view.plane), fontSize),
  );
  const elevationY = isPlan(firstView) ? Math.round(firstView.bounds.minY) : 0;
  const placedViews: PlacedView[] = [{ ...firstView, offset: [0, 0] }];
  let bounds = firstView.bounds;
  for (const view of otherViews) {
    const x = Math.ceil(bounds.maxX + VIEW_GAP * fontSize - view.bounds.minX);
    const offset: Point2 = [x, elevationY];
    placedViews.push({ ...view, offset });
    bounds = mergeBounds(bounds, transformBounds(composeMatrix2(offset), view.bounds));
  }
  return { placedViews, bounds };
}
