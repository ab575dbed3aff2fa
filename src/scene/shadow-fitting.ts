import { Box3, type DirectionalLight, Matrix4, Vector3 } from "three";

import { getBounds3Center, getBounds3Size } from "@/geometry/bounds3";
import type { Bounds3, Point3 } from "@/geometry/types";
import { getLength3 } from "@/geometry/vector3";

/** The border that keeps blurred edges inside the shadow map, as a fraction of the diagonal. */
const MARGIN_FRACTION = 0.03;

/**
 * Aims `light` along the unit vector `direction` and fits its shadow camera to `bounds`. Shadows
 * extend `shadowLength` metres behind `bounds`.
 */
export function fitShadowToBounds(
  light: DirectionalLight,
  direction: Point3,
  bounds: Bounds3,
  shadowLength: number,
): void {
  const size = getBounds3Size(bounds);
  const diagonal = getLength3(size);
  const lightOffset = new Vector3(...direction).multiplyScalar(-diagonal);
  light.target.position.set(...getBounds3Center(bounds));
  light.position.addVectors(light.target.position, lightOffset);

  const { camera, mapSize, radius } = light.shadow;
  const worldToLight = new Matrix4().lookAt(lightOffset, new Vector3(), camera.up).invert();
  const halfSize = new Box3()
    .setFromCenterAndSize(new Vector3(), new Vector3(...size))
    .applyMatrix4(worldToLight)
    .expandByScalar(diagonal * MARGIN_FRACTION).max;
  camera.left = -halfSize.x;
  camera.right = halfSize.x;
  camera.bottom = -halfSize.y;
  camera.top = halfSize.y;
  camera.near = diagonal - halfSize.z;
  camera.far = diagonal + halfSize.z + shadowLength;
  camera.updateProjectionMatrix();

  // A face cannot shadow itself when the lookup is lifted off it by the radius of the filter.
  const texelSize = (2 * Math.max(halfSize.x, halfSize.y)) / mapSize.x;
  light.shadow.normalBias = (radius + 1) * texelSize;
}
