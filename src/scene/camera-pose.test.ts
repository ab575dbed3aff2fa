import { PerspectiveCamera, Vector3 } from "three";

import { EMPTY_BOUNDS3 } from "@/geometry/bounds3";
import { WORLD_ORIGIN } from "@/geometry/vector3";

import { applyCameraPose } from "./camera-pose";

test.each([
  ["portrait", { width: 400, height: 800 }, [2, 1]],
  ["landscape", { width: 800, height: 400 }, [1, 2]],
])("the field of view spans the longer side in %s", (_, size, [expectedX, expectedY]) => {
  const camera = new PerspectiveCamera();
  const pose = { position: [0, -1, 0], target: WORLD_ORIGIN, fovDeg: 90 };

  applyCameraPose(camera, pose, { origin: WORLD_ORIGIN, bounds: EMPTY_BOUNDS3, size });

  camera.updateMatrixWorld();
  expect(new Vector3(1, 0, 1).project(camera)).toMatchObject({
    x: expect.closeTo(expectedX),
    y: expect.closeTo(expectedY),
  });
});
