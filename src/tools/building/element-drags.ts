import { getFrameOrigin } from "@/geometry/frame";
import {
  createTranslation,
  getMatrixColumn,
  invertMatrix4,
  multiplyMatrices4,
  transformPoint3,
  transformVector3,
} from "@/geometry/matrix4";
import { createGroundPlane, intersectRayWithPlane, toWorldPoint } from "@/geometry/plane";
import type { Matrix4 } from "@/geometry/types";
import { getDotProduct, roundPoint, scaleVector } from "@/geometry/vector2";
import { resolveBuilding } from "@/model/building/building-index";
import { transformFurniture, transformWall } from "@/model/building/building-transform";
import type { OpeningHost } from "@/model/building/host-faces";
import { slideOpening } from "@/model/building/opening";
import type { ResolvedOpening } from "@/model/building/opening-fit";
import { getFaceNormal } from "@/model/building/wall";
import { stretchJoinedWalls } from "@/model/edits/joined-walls";
import { alignFurniture, getFurnitureMatrix } from "@/model/furniture/placement";
import type { ResolvedElement } from "@/model/resolved-elements";
import type { Furniture, Wall } from "@/model/schemas/building";

import { createLengthShape, createPathShape, type DraftShape } from "../draft";
import { snapLength } from "../point-input";
import type { PointerInput, ToolContext } from "../tool";
import { createOpeningDraft, isPlanView } from "./opening-draft";
import type { TransformTracker } from "../transform/transform-commands";
import { trackFreeTranslation } from "../transform/translation-trackers";

/** Returns the world transform that takes a piece from `before` to `after`. */
export function getFurnitureMove(before: Furniture, after: Furniture): Matrix4 {
  return multiplyMatrices4(getFurnitureMatrix(after), invertMatrix4(getFurnitureMatrix(before)));
}

/** Shows the walls that stretch when `before` becomes `after`, with their new lengths. */
export function getStretchShapes(context: ToolContext, before: Wall, after: Wall): DraftShape[] {
  const plane = createGroundPlane(before.level);
  return stretchJoinedWalls(context.getProject(), [{ before, after }]).flatMap(
    ({ after: { start, end } }) => [
      createPathShape(plane, { points: [start, end], closed: false }),
      createLengthShape(plane, start, end),
    ],
  );
}

/** The opening slides along its host. Seen from the side, a raised one also moves up and down. */
function trackOpeningSlide(
  context: ToolContext,
  opening: ResolvedOpening,
  host: OpeningHost,
  start: PointerInput,
): TransformTracker {
  const viewport = context.getViewport();
  const { frame, offset, sill, width } = opening;
  const face = { origin: getFrameOrigin(frame), normal: getMatrixColumn(frame, 2) };
  const toFace = invertMatrix4(frame);
  function locateFinger({ screenPoint, point }: PointerInput) {
    const facePoint = intersectRayWithPlane(viewport.getRay(screenPoint), face);
    return transformPoint3(toFace, facePoint ?? toWorldPoint(viewport.plane, point));
  }
  const [startX, startY] = locateFinger(start);
  const canRise = sill > 0 && !isPlanView(viewport);
  const roundDistance = (distance: number) => snapLength(context, distance);
  return (input) => {
    const [x, y] = locateFinger(input);
    const rise = canRise ? Math.max(roundDistance(y - startY), -sill) : 0;
    const raisedOpening = { ...opening, sill: sill + rise };
    const moved = slideOpening(raisedOpening, host, offset + width / 2 + x - startX, roundDistance);
    return {
      matrix: createTranslation(transformVector3(frame, [moved.offset - offset, rise, 0])),
      draft: createOpeningDraft(context, host, moved),
    };
  };
}

/** The wall moves at a right angle to itself, so the walls at its ends keep their directions. */
function constrainWallDrag(
  context: ToolContext,
  wall: Wall,
  trackTranslation: TransformTracker,
): TransformTracker {
  const normal = getFaceNormal(wall, "inner");
  return (input) => {
    const { matrix: freeMatrix, draft } = trackTranslation(input);
    const distance = getDotProduct([freeMatrix[12], freeMatrix[13]], normal);
    const matrix = createTranslation([...roundPoint(scaleVector(normal, distance)), 0]);
    const shapes = getStretchShapes(context, wall, transformWall(wall, matrix));
    const readout = { distance: Math.abs(distance), point: draft.readout?.point };
    return { matrix, draft: { shapes, cursor: draft.cursor, readout } };
  };
}

function constrainFurnitureDrag(
  context: ToolContext,
  furniture: Furniture,
  trackTranslation: TransformTracker,
): TransformTracker {
  return (input) => {
    const step = trackTranslation(input);
    const piece = alignFurniture(context.getProject(), transformFurniture(furniture, step.matrix));
    return { ...step, matrix: getFurnitureMove(furniture, piece) };
  };
}

/** As `trackFreeTranslation`, except that a lone wall, opening or piece follows its own rules. */
export function trackElementDrag(
  context: ToolContext,
  elements: readonly ResolvedElement[],
  start: PointerInput,
): TransformTracker {
  const element = elements.length === 1 ? elements[0] : null;
  if (element?.elementType === "opening") {
    const { walls, solids } = resolveBuilding(context.getProject());
    const isHost = ({ id }: OpeningHost) => id === element.hostId;
    const host = walls.find(isHost) ?? solids.find(isHost);
    if (host) return trackOpeningSlide(context, element, host, start);
  }
  const tracker = trackFreeTranslation(context, elements, start);
  if (context.getViewport().plane.kind !== "ground") return tracker;
  if (element?.elementType === "wall") return constrainWallDrag(context, element, tracker);
  if (element?.elementType === "furniture")
    return constrainFurnitureDrag(context, element, tracker);
  return tracker;
}
