import { clipConeToBounds } from "@/geometry/cone";
import type { Point3, Ray } from "@/geometry/types";
import { addScaledVector3, getCrossProduct3, normalizeVector3 } from "@/geometry/vector3";

import type { ElementMesh, Surface } from "./types";

export interface MeshHit {
  readonly distance: number;
  readonly point: Point3;
  /** The triangle's own outward unit normal, whichever side the ray comes from. */
  readonly normal: Point3;
  readonly surface: Surface;
}

/** Keeps a ray through the shared side of two triangles from passing between them. */
const BARYCENTRIC_TOLERANCE = 1e-9;

/** A smaller determinant is the rounding error of a ray that lies in the triangle's plane. */
const MIN_DETERMINANT = 1e-13;

/** Returns the nearest hit on the triangles of `surface` (Möller–Trumbore). */
function intersectRayWithSurface(ray: Ray, surface: Surface): MeshHit | null {
  const { positions, indices, isOneSided } = surface;
  const [originX, originY, originZ] = ray.origin;
  const [directionX, directionY, directionZ] = ray.direction;
  let nearestHit: MeshHit | null = null;
  for (let offset = 0, length = indices.length; offset < length; offset += 3) {
    const a = indices[offset] * 3;
    const b = indices[offset + 1] * 3;
    const c = indices[offset + 2] * 3;
    const aX = positions[a];
    const aY = positions[a + 1];
    const aZ = positions[a + 2];
    const abX = positions[b] - aX;
    const abY = positions[b + 1] - aY;
    const abZ = positions[b + 2] - aZ;
    const acX = positions[c] - aX;
    const acY = positions[c + 1] - aY;
    const acZ = positions[c + 2] - aZ;

    const pX = directionY * acZ - directionZ * acY;
    const pY = directionZ * acX - directionX * acZ;
    const pZ = directionX * acY - directionY * acX;
    const determinant = abX * pX + abY * pY + abZ * pZ;
    if (determinant < MIN_DETERMINANT && (isOneSided || determinant > -MIN_DETERMINANT)) continue;

    const offsetX = originX - aX;
    const offsetY = originY - aY;
    const offsetZ = originZ - aZ;
    const weightB = (offsetX * pX + offsetY * pY + offsetZ * pZ) / determinant;
    if (weightB < -BARYCENTRIC_TOLERANCE || weightB > 1 + BARYCENTRIC_TOLERANCE) continue;

    const qX = offsetY * abZ - offsetZ * abY;
    const qY = offsetZ * abX - offsetX * abZ;
    const qZ = offsetX * abY - offsetY * abX;
    const weightC = (directionX * qX + directionY * qY + directionZ * qZ) / determinant;
    if (weightC < -BARYCENTRIC_TOLERANCE || weightB + weightC > 1 + BARYCENTRIC_TOLERANCE) continue;

    const distance = (acX * qX + acY * qY + acZ * qZ) / determinant;
    if (distance < 0 || (nearestHit && distance >= nearestHit.distance)) continue;
    const point = addScaledVector3(ray.origin, ray.direction, distance);
    const normal = normalizeVector3(getCrossProduct3([abX, abY, abZ], [acX, acY, acZ]));
    nearestHit = { distance, point, normal, surface };
  }
  return nearestHit;
}

/** Returns the nearest hit. A one-sided surface is hit from its front only. */
export function intersectRayWithMesh(
  ray: Ray,
  mesh: Pick<ElementMesh, "surfaces" | "bounds">,
): MeshHit | null {
  if (!clipConeToBounds(ray, mesh.bounds)) return null;
  let nearestHit: MeshHit | null = null;
  for (const surface of mesh.surfaces) {
    const hit = intersectRayWithSurface(ray, surface);
    if (hit && (!nearestHit || hit.distance < nearestHit.distance)) nearestHit = hit;
  }
  return nearestHit;
}
