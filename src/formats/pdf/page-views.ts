import { findBuildingBounds } from "@/display-list/envelope";
import { arePlanesCoincident, createGroundPlane } from "@/geometry/plane";
import type { Plane } from "@/geometry/types";
import {
  createSidePlane,
  ELEVATION_SIDES,
  findContentPlanes,
  getElevationSide,
} from "@/model/elevation-planes";
import { memoizeByIdentity } from "@/model/identity-cache";

import { findElevationPlanes, findPlanLevels, isFlatElement } from "../drawing-planes";
import type { ExportSource } from "../export-source";

/** A plan or an elevation that can have a page. */
export interface PageView {
  readonly id: string;
  readonly title: string;
  readonly plane: Plane;
  readonly isDefault: boolean;
}

/**
 * Lists the plans, then the elevations that were drawn on, then the model's four sides. Only the
 * sides have no page by default.
 */
export const listPageViews = memoizeByIdentity(({ elements, labels }: ExportSource): PageView[] => {
  const hasBodies = !elements.every(isFlatElement);
  const hasPlan = hasBodies || findContentPlanes(elements, "ground", 1).length > 0;
  const plans = hasPlan ? findPlanLevels(elements).map(createGroundPlane) : [];
  const elevations = findElevationPlanes(elements);
  const views = [...plans, ...elevations].map((plane, index) => ({
    id: `plane-${index}`,
    title: labels.getPlaneTitle(plane),
    plane,
    isDefault: true,
  }));
  for (const side of hasBodies ? ELEVATION_SIDES : []) {
    const plane = createSidePlane(side, findBuildingBounds(elements));
    const title = labels.getSideTitle(side);
    const sameView = views.find(
      (view) => getElevationSide(view.plane) === side && arePlanesCoincident(view.plane, plane),
    );
    if (sameView) sameView.title = title;
    else views.push({ id: side, title, plane, isDefault: false });
  }
  return views;
});
