import { createGroundPlane, intersectRayWithPlane } from "@/geometry/plane";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Ray } from "@/geometry/types";
import { getElementMesh } from "@/meshes/element-mesh";
import type { MeshIndex } from "@/meshes/mesh-index";
import { intersectRayWithMesh, type MeshHit } from "@/meshes/ray-intersection";
import type { ResolvedElement } from "@/model/resolved-elements";
import type { Layer } from "@/model/schemas/project";
import { getDecalLevels } from "@/scene/decal-levels";

interface SurfaceHit extends Pick<MeshHit, "point" | "normal"> {
  readonly element: ResolvedElement;
  /** Null for a surface that has a plain colour or an imported material. */
  readonly materialId: string | null;
}

/** Returns the part of `ray` from where it passes below the section, or null when it never does. */
function skipRemovedSpace(ray: Ray, sectionHeight: number): Ray | null {
  if (ray.origin[2] <= sectionHeight) return ray;
  const origin = intersectRayWithPlane(ray, createGroundPlane(sectionHeight));
  return origin && { ...ray, origin };
}

/** Returns the surface that is seen along `ray`, or null for the backdrop. */
export function pickSurface(
  meshIndex: MeshIndex,
  layers: readonly Layer[],
  ray: Ray,
  sectionHeight: number | null,
): SurfaceHit | null {
  const maxZ = sectionHeight ?? Infinity;
  const keptRay = skipRemovedSpace(ray, maxZ);
  if (!keptRay) return null;
  const hits = meshIndex.findBodies(keptRay).flatMap((element) => {
    const hit = intersectRayWithMesh(keptRay, getElementMesh(element));
    return hit && hit.point[2] <= maxZ + PLANE_TOLERANCE ? [{ ...hit, element }] : [];
  });
  if (hits.length === 0) return null;

  const levels = getDecalLevels(
    hits.map((hit) => hit.element),
    layers,
  );
  function getDrawnDistance({ distance, surface, element }: (typeof hits)[number]): number {
    const stackHeight = surface.isDecal ? 1 + (levels.get(element) ?? 0) : 0;
    return distance - stackHeight * PLANE_TOLERANCE;
  }
  const [{ element, surface, point, normal }] = hits.sort(
    (a, b) => getDrawnDistance(a) - getDrawnDistance(b),
  );
  const materialId = surface.finish.kind === "material" ? surface.finish.materialId : null;
  return { element, materialId, point, normal };
}
