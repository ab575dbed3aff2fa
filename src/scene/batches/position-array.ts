import { Box3, type BufferGeometry, type Mesh, Sphere, Vector3 } from "three";

import { roundToStep } from "@/geometry/scalar";
import type { Bounds3, Point3 } from "@/geometry/types";
import { addVectors3, readPoint3, WORLD_ORIGIN } from "@/geometry/vector3";
import type { TranslatedPositions } from "@/meshes/types";

import { GrowableArray } from "./growable-array";

/** Origins are multiples of this many metres, so that neighbouring batches round alike. */
const ORIGIN_STEP = 500;

export function getBatchOrigin({ positions, translation }: TranslatedPositions): Point3 {
  const [x, y, z] = addVectors3(readPoint3(positions, 0), translation).map((value) =>
    roundToStep(value, ORIGIN_STEP),
  );
  return [x, y, z];
}

/** Converts the world's `bounds`, because three's own bounding volumes are slow on Hermes. */
export function createBoundingSphere({ min, max }: Bounds3, origin: Vector3): Sphere {
  const box = new Box3(new Vector3().fromArray(min), new Vector3().fromArray(max));
  const sphere = box.getBoundingSphere(new Sphere());
  sphere.center.sub(origin);
  return sphere;
}

/** GL holds 32-bit floats, so positions are stored relative to an origin near the first one. */
export class PositionArray extends GrowableArray<Float32Array> {
  origin = WORLD_ORIGIN;

  constructor() {
    super(Float32Array);
  }

  appendPositions(source: TranslatedPositions): void {
    if (this.length === 0) this.origin = getBatchOrigin(source);
    const { positions, translation } = source;
    const shiftX = translation[0] - this.origin[0];
    const shiftY = translation[1] - this.origin[1];
    const shiftZ = translation[2] - this.origin[2];
    let offset = this.appendRange(positions.length);
    const { values } = this;
    for (let index = 0, length = positions.length; index < length; index += 3, offset += 3) {
      values[offset] = positions[index] + shiftX;
      values[offset + 1] = positions[index + 1] + shiftY;
      values[offset + 2] = positions[index + 2] + shiftZ;
    }
  }

  /** Gives `object` a `geometry` of these positions, which lie within `bounds`. */
  replaceGeometry(object: Mesh, geometry: BufferGeometry, bounds: Bounds3): void {
    object.position.fromArray(this.origin);
    geometry.boundingSphere = createBoundingSphere(bounds, object.position);
    object.geometry.dispose();
    object.geometry = geometry;
  }
}
