import {
  createCenteredInterval,
  divideInterval,
  getIntervalCenter,
  getIntervalLength,
  insetInterval,
  type Interval,
} from "@/geometry/interval";
import type { Point3 } from "@/geometry/types";

import { type Box, createBox, createCylinder, createPost } from "./primitives";
import type { Part } from "./types";

export const PANEL_THICKNESS = 0.02;
/** Handles project this far from a door, and lie within the depth of the piece. */
export const HANDLE_DEPTH = 0.02;
const HANDLE_THICKNESS = 0.012;
const JOINT_WIDTH = 0.006;

/** A dark panel at the front of the box, which shows through the joints between doors. */
export function createJointBacking([x, [front], z]: Box): Part {
  const face = front + HANDLE_DEPTH;
  return createBox("paint-charcoal", [
    insetInterval(x, 0.004),
    [face + 0.004, face + PANEL_THICKNESS],
    insetInterval(z, 0.004),
  ]);
}

/** The body behind doors and drawers. */
export function createCarcass([x, y, z]: Box): Part[] {
  const face = y[0] + HANDLE_DEPTH + PANEL_THICKNESS;
  return [createBox("main", [x, [face, y[1]], z]), createJointBacking([x, y, z])];
}

/** A door or drawer front with a bar handle. `front` is the Y of the handle's face. */
function createFront(
  x: Interval,
  front: number,
  z: Interval,
  handleX: Interval,
  handleZ: Interval,
): Part[] {
  const face = front + HANDLE_DEPTH;
  return [
    createBox("main", [insetInterval(x, JOINT_WIDTH / 2), [face, face + PANEL_THICKNESS], z]),
    createBox("black-metal", [handleX, [front, face], handleZ]),
  ];
}

/** Fills the front of the box with doors of about `doorWidth`, which open in pairs. */
export function createDoors([x, [front], z]: Box, doorWidth: number, handleZ: Interval): Part[] {
  return divideInterval(x, doorWidth).flatMap((doorX, index) => {
    const handleCenter = insetInterval(doorX, 0.045)[index % 2 === 0 ? 1 : 0];
    return createFront(
      doorX,
      front,
      z,
      createCenteredInterval(HANDLE_THICKNESS, handleCenter),
      handleZ,
    );
  });
}

/** Fills the front of the box with one stack of drawers of about `drawerHeight`. */
export function createDrawers([x, [front], z]: Box, drawerHeight: number): Part[] {
  const handleX = createCenteredInterval(
    Math.min(0.2, getIntervalLength(x) / 3),
    getIntervalCenter(x),
  );
  return divideInterval(z, drawerHeight, JOINT_WIDTH).flatMap((drawerZ) => {
    const handleCenter = Math.max(getIntervalCenter(drawerZ), drawerZ[1] - 0.07);
    return createFront(
      x,
      front,
      drawerZ,
      handleX,
      createCenteredInterval(HANDLE_THICKNESS, handleCenter),
    );
  });
}

/** A mixer tap that stands on the given point, with its spout toward −Y. */
export function createTap([x, y, z]: Point3, height: number, reach: number): Part[] {
  const spoutZ = z + height - 0.015;
  return [
    createPost("brass", [x, y], [z, z + height], 0.018, 0.014),
    createCylinder("brass", [x, y, spoutZ], [x, y - reach, spoutZ], 0.012),
    createPost("brass", [x, y - reach + 0.014], [spoutZ - 0.035, spoutZ], 0.011),
    createCylinder("brass", [x, y, z + 0.05], [x + 0.07, y, z + 0.07], 0.007),
  ];
}

export function createDrain([x, y, z]: Point3): Part {
  return createPost("steel", [x, y], [z, z + 0.003], 0.035);
}
