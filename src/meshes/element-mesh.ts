import { createEmptyBounds3, extendBounds3, mergeBounds3 } from "@/geometry/bounds3";
import { getSegments } from "@/geometry/segment";
import type { Bounds3 } from "@/geometry/types";
import { getElementShape } from "@/model/element-shape";
import { getFurnitureMatrix } from "@/model/furniture/placement";
import { memoizeByIdentity } from "@/model/identity-cache";
import { getLabelContour } from "@/model/label";
import type { ResolvedElement } from "@/model/resolved-elements";

import { buildDimensionMesh, buildLabelMesh } from "./annotation-mesh";
import { buildAssetMesh, getAssetBoxEdges } from "./asset-mesh";
import {
  buildMoldingRunsMesh,
  buildOpeningMesh,
  buildOpeningVoid,
  buildRoomMesh,
  getRoomWireframe,
} from "./building-meshes";
import { buildFillMesh } from "./fill-mesh";
import { buildFurnitureMesh } from "./furniture-mesh";
import { buildImageMesh } from "./image-mesh";
import { toWorldSegments } from "./line-mesh";
import { buildSolidMesh } from "./solid-mesh";
import { buildStrokeMesh } from "./stroke-mesh";
import type { ElementMesh } from "./types";
import { buildWallMesh } from "./wall-mesh";

export const getElementMesh = memoizeByIdentity((element: ResolvedElement): ElementMesh => {
  switch (element.elementType) {
    case "stroke":
      return buildStrokeMesh(element);
    case "dimension":
      return buildDimensionMesh(element);
    case "label":
      return buildLabelMesh(element);
    case "fill":
      return buildFillMesh(element);
    case "solid":
      return buildSolidMesh(element);
    case "importedAsset":
      return buildAssetMesh(element);
    case "referenceImage":
      return buildImageMesh(element);
    case "wall":
      return buildWallMesh(element);
    case "opening":
      return buildOpeningMesh(element);
    case "room":
      return buildRoomMesh(element);
    case "molding":
      return buildMoldingRunsMesh(element);
    case "furniture":
      return buildFurnitureMesh(element, getFurnitureMatrix(element));
  }
});

/** Returns the segments that show an element while it is selected or dragged. */
export const getElementWireframe = memoizeByIdentity((element: ResolvedElement): Float64Array => {
  const { frame, contours } = getElementShape(element);
  switch (element.elementType) {
    case "stroke":
    case "fill":
      return toWorldSegments(frame, contours.flatMap(getSegments));
    case "label":
      return toWorldSegments(
        frame,
        getSegments({ points: getLabelContour(element), closed: true }),
      );
    case "dimension":
      return getElementMesh(element).lines[0].segments;
    case "importedAsset":
      return getAssetBoxEdges(element);
    case "opening":
      return buildOpeningVoid(element).edges;
    case "room":
      return getRoomWireframe(element);
    default:
      return getElementMesh(element).edges;
  }
});

const measureElements = memoizeByIdentity((elements: readonly ResolvedElement[]) => {
  const bodyBounds = createEmptyBounds3();
  const lineBounds = createEmptyBounds3();
  for (let index = 0; index < elements.length; index++) {
    const mesh = getElementMesh(elements[index]);
    extendBounds3(mesh.surfaces.length > 0 ? bodyBounds : lineBounds, mesh.bounds);
  }
  return { bodyBounds, worldBounds: mergeBounds3(bodyBounds, lineBounds) };
});

/** Returns the bounds of the elements that have surfaces, leaving out mere line work. */
export function getBodyBounds(elements: readonly ResolvedElement[]): Bounds3 {
  return measureElements(elements).bodyBounds;
}

export function getWorldBounds(elements: readonly ResolvedElement[]): Bounds3 {
  return measureElements(elements).worldBounds;
}
