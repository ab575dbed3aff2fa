import { getDimensionText } from "@/display-list/picture/paint-dimension";
import { doBoundsIntersect } from "@/geometry/bounds";
import { toWorldPoint } from "@/geometry/plane";
import type { Bounds, Point3, ScreenPoint } from "@/geometry/types";
import { getMidpoint } from "@/geometry/vector2";
import { getDistance3 } from "@/geometry/vector3";
import { getElementMesh } from "@/meshes/element-mesh";
import type { MeshIndex } from "@/meshes/mesh-index";
import { intersectRayWithMesh } from "@/meshes/ray-intersection";
import type { Surface } from "@/meshes/types";
import { getDimensionLine, getMeasuredLength } from "@/model/dimension";
import { memoizeByIdentity } from "@/model/identity-cache";
import { estimateTextWidth } from "@/model/label";
import { getMaterial } from "@/model/materials";
import type { ElementCollections, ResolvedElement } from "@/model/resolved-elements";
import type { Dimension, Label } from "@/model/schemas/elements";
import type { Material } from "@/model/schemas/presentation";
import type { LengthFormat } from "@/model/units";
import type { Viewport } from "@/tools/viewport/viewport";

export const TAG_FONT_SIZE = 12;
export const TAG_HEIGHT = 18;
const TAG_PADDING = 5;
const MAX_TAG_COUNT = 40;

/** Bounds the cost of a view in which the model hides most annotations. */
const MAX_RAY_COUNT = 120;

/** In metres. A face this close in front of an annotation, such as a rug, does not hide it. */
const OCCLUSION_MARGIN = 0.05;

export interface Annotation {
  readonly id: string;
  readonly text: string;
  readonly point: Point3;
  /** Of its tag, in points. */
  readonly width: number;
}

function createAnnotation(id: string, text: string, point: Point3): Annotation {
  return { id, text, point, width: estimateTextWidth(text, TAG_FONT_SIZE) + 2 * TAG_PADDING };
}

const getAnnotation = memoizeByIdentity((element: Dimension | Label, format: LengthFormat) => {
  const { id, plane } = element;
  if (element.elementType === "label") {
    return createAnnotation(id, element.text, toWorldPoint(plane, element.position));
  }
  const { start, end } = getDimensionLine(element);
  const text = getDimensionText(getMeasuredLength(element), element.textOverride, format);
  return createAnnotation(id, text, toWorldPoint(plane, getMidpoint(start, end)));
});

const getAnnotations = memoizeByIdentity(
  (elements: readonly ResolvedElement[], format: LengthFormat) =>
    elements
      .filter((element) => element.elementType === "dimension" || element.elementType === "label")
      .map((element) => getAnnotation(element, format)),
);

function getTagBounds({ x, y }: ScreenPoint, width: number): Bounds {
  return {
    minX: x - width / 2,
    minY: y - TAG_HEIGHT / 2,
    maxX: x + width / 2,
    maxY: y + TAG_HEIGHT / 2,
  };
}

function isOpaque({ finish }: Surface, materials: readonly Material[]): boolean {
  if (finish.kind === "color") return true;
  const material =
    finish.kind === "imported" ? finish.material : getMaterial(materials, finish.materialId);
  return material.opacity === 1;
}

interface AnnotatedModel {
  readonly meshIndex: MeshIndex;
  readonly materials: readonly Material[];
}

function isPointOccluded(
  point: Point3,
  viewport: Viewport,
  { meshIndex, materials }: AnnotatedModel,
) {
  const ray = viewport.getRay(viewport.toScreenPoint(point));
  const maxDistance = getDistance3(ray.origin, point) - OCCLUSION_MARGIN;
  return meshIndex.findBodies(ray).some((element) => {
    const { surfaces, bounds } = getElementMesh(element);
    const opaqueSurfaces = surfaces.filter((surface) => isOpaque(surface, materials));
    const hit = intersectRayWithMesh(ray, { surfaces: opaqueSurfaces, bounds });
    return hit !== null && hit.distance < maxDistance;
  });
}

/** Returns the tags that lie on screen, nearest first. */
function layOutTags(collections: ElementCollections, viewport: Viewport, format: LengthFormat) {
  const screenBounds = { minX: 0, minY: 0, maxX: viewport.size.width, maxY: viewport.size.height };
  return collections
    .flatMap((elements) => getAnnotations(elements, format))
    .map((annotation) => ({
      annotation,
      bounds: getTagBounds(viewport.toScreenPoint(annotation.point), annotation.width),
      pixelsPerMeter: viewport.getPixelsPerMeter(annotation.point),
    }))
    .filter(({ bounds }) => doBoundsIntersect(bounds, screenBounds))
    .sort((a, b) => b.pixelsPerMeter - a.pixelsPerMeter);
}

/** Returns the annotations that are on screen, in sight, and clear of the tags of nearer ones. */
export function findVisibleAnnotations(
  model: AnnotatedModel,
  viewport: Viewport,
  format: LengthFormat,
): Annotation[] {
  const tags = layOutTags(model.meshIndex.collections, viewport, format);
  const visibleTags: typeof tags = [];
  let rayCount = 0;
  for (const tag of tags) {
    if (visibleTags.length === MAX_TAG_COUNT || rayCount === MAX_RAY_COUNT) break;
    if (visibleTags.some(({ bounds }) => doBoundsIntersect(bounds, tag.bounds))) continue;
    rayCount++;
    if (!isPointOccluded(tag.annotation.point, viewport, model)) visibleTags.push(tag);
  }
  return visibleTags.map(({ annotation }) => annotation);
}
