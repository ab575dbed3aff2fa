import { getBounds } from "@/geometry/bounds";
import {
  containsBounds3,
  createEmptyBounds3,
  extendBounds3,
  isBounds3Empty,
} from "@/geometry/bounds3";
import { createTranslation, multiplyMatrices4, transformPoint3 } from "@/geometry/matrix4";
import { createRectangle } from "@/geometry/shapes";
import type { Bounds3, Contour, Matrix4, Point2 } from "@/geometry/types";
import { getBodyBounds, getElementMesh } from "@/meshes/element-mesh";
import { isOpeningHost } from "@/model/building/host-faces";
import { getMoldingContour } from "@/model/building/molding";
import { getFurnitureMatrix } from "@/model/furniture/placement";
import { memoizeByIdentity } from "@/model/identity-cache";
import { getAssetMatrix, type ResolvedElement } from "@/model/resolved-elements";
import { getSolidFrame } from "@/model/solid";

import { getFurnitureParts } from "./furniture-parts";

/** An upright prism around a body, which costs far less to find than the body's mesh. */
export interface Envelope {
  /** In world X and Y. The prism stands on their convex hull. */
  readonly points: readonly Point2[];
  readonly bottom: number;
  readonly top: number;
}

/** `frame` maps `contour`, extruded by `height` along Z, to the world. */
function getExtrusionEnvelope(frame: Matrix4, contour: Contour, height: number): Envelope {
  const points: Point2[] = [];
  let bottom = Infinity;
  let top = -Infinity;
  for (let index = 0; index < contour.length; index++) {
    const start = transformPoint3(frame, [contour[index][0], contour[index][1], 0]);
    const end = transformPoint3(frame, [contour[index][0], contour[index][1], height]);
    points.push([start[0], start[1]]);
    if (end[0] !== start[0] || end[1] !== start[1]) points.push([end[0], end[1]]);
    bottom = Math.min(bottom, start[2], end[2]);
    top = Math.max(top, start[2], end[2]);
  }
  return { points, bottom, top };
}

function getFootprint({ min, max }: Bounds3): Contour {
  return createRectangle([min[0], min[1]], [max[0], max[1]]);
}

function getMeshEnvelope(element: ResolvedElement): Envelope | null {
  const { bounds } = getElementMesh(element);
  if (isBounds3Empty(bounds)) return null;
  return { points: getFootprint(bounds), bottom: bounds.min[2], top: bounds.max[2] };
}

/** Returns null for flat content, and for an element that has no body at present. */
export const getEnvelope = memoizeByIdentity((element: ResolvedElement): Envelope | null => {
  switch (element.elementType) {
    case "wall":
      return {
        points: element.footprint,
        bottom: element.level,
        top: element.level + element.height,
      };
    case "solid":
      return getExtrusionEnvelope(getSolidFrame(element), element.profile, element.height);
    case "furniture": {
      const { bounds } = getFurnitureParts(element.catalogId, element.size);
      return getExtrusionEnvelope(getFurnitureMatrix(element), getFootprint(bounds), bounds.max[2]);
    }
    case "room": {
      const { region, thresholds, level, ceilingHeight } = element;
      if (!region) return null;
      return {
        points: region.boundary.concat(thresholds.flat()),
        bottom: level,
        top: level + ceilingHeight,
      };
    }
    case "molding": {
      const { hostId, runs, baseLevel } = element;
      if (hostId === null || runs.length === 0) return getMeshEnvelope(element);
      // The first run follows the room's boundary, and the profile projects into the room. Only
      // in a gap narrower than the profile can it reach outside, into the opposite wall.
      const top = baseLevel + getBounds(getMoldingContour(element)).maxY;
      return { points: runs[0].path.points, bottom: baseLevel, top };
    }
    case "opening":
      return getMeshEnvelope(element);
    case "importedAsset": {
      if (element.content.kind !== "model") return null;
      const { bounds } = element.content.model;
      const baseOffset = createTranslation([0, 0, bounds.min[2]]);
      const frame = multiplyMatrices4(getAssetMatrix(element), baseOffset);
      return getExtrusionEnvelope(frame, getFootprint(bounds), bounds.max[2] - bounds.min[2]);
    }
    default:
      return null;
  }
});

function getEnvelopeBounds({ points, bottom, top }: Envelope): Bounds3 {
  const { minX, minY, maxX, maxY } = getBounds(points);
  return { min: [minX, minY, bottom], max: [maxX, maxY, top] };
}

const LINE_WORK_TYPES: readonly ResolvedElement["elementType"][] = ["stroke", "dimension", "label"];

/** Like `getBodyBounds`, but it meshes only what may reach beyond the walls and solids. */
export const findBuildingBounds = memoizeByIdentity(
  (elements: readonly ResolvedElement[]): Bounds3 => {
    const bounds = createEmptyBounds3();
    for (const host of elements.filter(isOpeningHost)) {
      const envelope = getEnvelope(host);
      if (envelope) extendBounds3(bounds, getEnvelopeBounds(envelope));
    }
    const outerElements = elements.filter((element) => {
      if (isOpeningHost(element) || LINE_WORK_TYPES.includes(element.elementType)) return false;
      const envelope = getEnvelope(element);
      return !envelope || !containsBounds3(bounds, getEnvelopeBounds(envelope));
    });
    extendBounds3(bounds, getBodyBounds(outerElements));
    return bounds;
  },
);
