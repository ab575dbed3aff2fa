import { SWING_TOLERANCE } from "@/geometry/strips/doorways";
import { roundCoordinate } from "@/geometry/tolerances";
import type { Point2, Segment } from "@/geometry/types";
import { getDistance } from "@/geometry/vector2";

import { resolveBuilding } from "../building/building-index";
import type { DrawingWalls } from "../building/drawing-walls";
import { DEFAULT_OPENING_STYLES } from "../building/opening";
import { toWallPoint } from "../building/wall";
import { EditError } from "../edit-error";
import type { ElementIdentity } from "../elements";
import { addElements } from "./element-edits";
import { createWalls, findUnbuiltSegments } from "./wall-edits";
import { WALL_FACE } from "../building/host-faces";
import type { Opening, Wall } from "../schemas/building";
import type { Project } from "../schemas/project";

type DoorSwing = Pick<Opening, "doorStyle" | "hingeSide" | "swing">;

/** In metres. A narrower gap is a break in the lines, and is walled up. */
const MIN_GAP_WIDTH = 0.3;

/** Looks for a quarter circle about a jamb, from the other jamb or, in a double door, the middle. */
function findDoorSwing(
  wall: Wall,
  [offset, width]: Point2,
  arcs: DrawingWalls["arcs"],
): DoorSwing | null {
  const isNear = (a: number, b: number) => Math.abs(a - b) <= SWING_TOLERANCE;
  for (const arc of arcs) {
    const [latch, tip] = [arc[0], arc[arc.length - 1]]
      .map((point) => toWallPoint(wall, point))
      .sort((a, b) => Math.abs(a[1]) - Math.abs(b[1]));
    const isLatchInWall = Math.abs(latch[1]) <= wall.thickness / 2 + SWING_TOLERANCE;
    const hingeSide = tip[0] < latch[0] ? "left" : "right";
    const hingeOffset = hingeSide === "left" ? offset : offset + width;
    if (!isLatchInWall || !isNear(tip[0], hingeOffset)) continue;
    const hasLeafWidth = (leafWidth: number) =>
      isNear(Math.abs(tip[1] - latch[1]), leafWidth) &&
      isNear(Math.abs(latch[0] - hingeOffset), leafWidth);
    const swing = tip[1] > 0 ? "back" : "front";
    if (hasLeafWidth(width)) return { doorStyle: "single", hingeSide, swing };
    if (hasLeafWidth(width / 2)) return { doorStyle: "double", hingeSide, swing };
  }
  return null;
}

function createGapOpening(
  identity: ElementIdentity,
  wall: Wall,
  { start, end }: Segment,
  arcs: DrawingWalls["arcs"],
): Opening {
  const offset = roundCoordinate(Math.min(toWallPoint(wall, start)[0], toWallPoint(wall, end)[0]));
  const width = roundCoordinate(getDistance(start, end));
  const doorSwing = findDoorSwing(wall, [offset, width], arcs);
  const style = DEFAULT_OPENING_STYLES[doorSwing ? "door" : "opening"];
  return {
    elementType: "opening",
    ...identity,
    ...style,
    ...(doorSwing ?? { hingeSide: "left", swing: "back" }),
    hostId: wall.id,
    face: WALL_FACE,
    offset,
    width,
    height: Math.min(style.height, wall.height),
  };
}

/**
 * Builds the walls of an imported plan, except those that stand already. A gap becomes a door where
 * the plan draws its swing, and otherwise a plain opening.
 */
export function raiseWalls(
  project: Project,
  { level, strips, arcs }: DrawingWalls,
  height: number,
  createIdentity: () => ElementIdentity,
): Project {
  const walls: Wall[] = [];
  const openings: Opening[] = [];
  for (const { start, end, thickness, gaps } of strips) {
    const [wall] = createWalls(
      { level, points: [start, end], closed: false },
      { height, thickness: roundCoordinate(thickness), alignment: "center" },
      createIdentity,
    );
    if (findUnbuiltSegments(project, wall).length === 0) continue;
    walls.push(wall);
    for (const gap of gaps) openings.push(createGapOpening(createIdentity(), wall, gap, arcs));
  }
  if (walls.length === 0) throw new EditError("wall-exists");

  const result = addElements(project, walls);
  const { failures } = resolveBuilding({ ...result, openings: result.openings.concat(openings) });
  const failedIds = new Set(failures.map(({ openingId }) => openingId));
  return addElements(
    result,
    openings.filter(({ id, width }) => width >= MIN_GAP_WIDTH && !failedIds.has(id)),
  );
}
