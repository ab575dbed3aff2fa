import { getSignedDistance, offsetPlane } from "@/geometry/plane";
import { getPolygonArea, isPointInPolygon } from "@/geometry/polygon";
import { isRegionFailure, type RegionFailure } from "@/geometry/regions/find-enclosing-region";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Plane, Point2, Polygon } from "@/geometry/types";
import { getScreenDistance, interpolatePoints } from "@/geometry/vector2";
import { getDotProduct3 } from "@/geometry/vector3";
import { addElements, replaceElements } from "@/model/edits/element-edits";
import { filterByType, getElementIds } from "@/model/elements";
import { createFill, DEFAULT_FILL_STYLE, type FillStyle } from "@/model/fill";
import type { Fill } from "@/model/schemas/elements";
import { filterClosedStrokes } from "@/model/stroke";

import { createAreaShape } from "../draft";
import { findAreaHits, findSurfaceHits, isSelectable } from "../hit-testing";
import { findDrawnRegion } from "../regions/drawn-regions";
import { createOpenAreaError } from "../regions/open-area-error";
import { type PointerInput, Tool, type ToolContext, type TouchHandler } from "../tool";
import { projectPlanePoint } from "../viewport/viewport";

/** A drag is tested for new regions at intervals of this many screen points. */
const SAMPLE_INTERVAL = 10;

/** A region smaller than this fraction of the fill under it was divided off after filling. */
const SAME_REGION_AREA_RATIO = 0.9;

/** The cosine above which a face looks the same way as the working plane. */
const FACING_COSINE = 0.999999;

interface FillTarget {
  readonly plane: Plane;
  readonly region: Polygon;
  /** The fill to restyle instead of adding one. */
  readonly existingFill?: Fill;
}

export class FillTool extends Tool<FillStyle> {
  constructor(context: ToolContext) {
    super(context, DEFAULT_FILL_STYLE);
  }

  beginTouch(start: PointerInput): TouchHandler {
    const targets: FillTarget[] = [];
    let failure: RegionFailure = "open";
    const addTargetAt = (point: Point2) => {
      if (targets.some((target) => isPointInPolygon(point, target.region))) return;
      const target = this.findTarget(point);
      if (isRegionFailure(target)) failure = target;
      else targets.push(target);
    };
    let lastSample = start;
    addTargetAt(start.point);

    return (input) => {
      const distance = getScreenDistance(lastSample.screenPoint, input.screenPoint);
      const sampleCount = Math.floor(distance / SAMPLE_INTERVAL);
      for (let index = 1; index <= sampleCount; index++) {
        addTargetAt(interpolatePoints(lastSample.point, input.point, index / sampleCount));
      }
      if (sampleCount > 0) lastSample = input;
      return {
        draft: { shapes: targets.map(({ plane, region }) => createAreaShape(plane, region)) },
        commit: () => {
          if (targets.length === 0) throw createOpenAreaError(this.context, input.point, failure);
          this.fillTargets(targets);
        },
      };
    };
  }

  setStyle(changes: Partial<FillStyle>): void {
    this.store.setState(changes);
  }

  fillSelectedContours(): void {
    const strokes = filterClosedStrokes(this.context.getSelectedElements());
    this.fillTargets(
      strokes.map(({ plane, points }) => ({ plane, region: { boundary: points, holes: [] } })),
    );
  }

  private fillTargets(targets: readonly FillTarget[]): void {
    const { context, state: style } = this;
    const restyledFills = targets.flatMap(({ existingFill }) =>
      existingFill ? { ...existingFill, ...style } : [],
    );
    const newFills = targets
      .filter((target) => !target.existingFill)
      .map(({ plane, region }) => createFill(context.createIdentity(), plane, region, style));
    context.applyEdit("fill", (project) =>
      addElements(replaceElements(project, restyledFills), newFills),
    );
    context.selectElements(getElementIds([...restyledFills, ...newFills]));
  }

  private findTarget(point: Point2): FillTarget | RegionFailure {
    const { context } = this;
    const areaHits = findAreaHits(context, point);
    const isInsideCut = areaHits.some((drawing) => drawing.projection);
    if (isInsideCut) return "open";

    const region = findDrawnRegion(context.getDrawingIndex(), point);
    const elements = areaHits.map((drawing) => drawing.element);
    const fill = filterByType(elements, "fill").find((element) => isSelectable(context, element));
    if (
      fill &&
      (isRegionFailure(region) ||
        getPolygonArea(region) > SAME_REGION_AREA_RATIO * getPolygonArea(fill))
    ) {
      return { plane: fill.plane, region: fill, existingFill: fill };
    }
    return isRegionFailure(region) ? region : { plane: this.findSupportingPlane(point), region };
  }

  /** In plan, a fill over a slab lies on the slab's top and not on the ground beneath it. */
  private findSupportingPlane(point: Point2): Plane {
    const viewport = this.context.getViewport();
    const { plane } = viewport;
    if (viewport.isPerspective) return plane;
    const input = { point, screenPoint: projectPlanePoint(viewport, point), hasMoved: false };
    const hit = findSurfaceHits(this.context, input).find(
      ({ element, normal }) =>
        element.elementType === "solid" && getDotProduct3(normal, plane.normal) > FACING_COSINE,
    );
    const height = hit ? getSignedDistance(plane, hit.point) : 0;
    return height > PLANE_TOLERANCE ? offsetPlane(plane, height) : plane;
  }
}
