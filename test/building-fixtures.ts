import { createRectangle } from "@/geometry/shapes";
import type { Point2 } from "@/geometry/types";
import { building } from "@/i18n/en/building";
import { resolveBuilding } from "@/model/building/building-index";
import { DEFAULT_OPENING_STYLES } from "@/model/building/opening";
import { createRoom, getRoomArea } from "@/model/building/room";
import { createWalls, type WallStyle } from "@/model/edits/wall-edits";
import { createSampleProject } from "@/model/sample/sample-project";
import type { Opening, Room } from "@/model/schemas/building";
import type { Project } from "@/model/schemas/project";

import { createSequentialIds, LAYER_ID } from "./builders";

const createId = createSequentialIds("building");

export const WALL_STYLE: WallStyle = { thickness: 0.2, height: 2.8, alignment: "inner" };

export function createIdentity() {
  return { id: createId(), layerId: LAYER_ID };
}

export function buildWalls(
  points: readonly Point2[],
  style: Partial<WallStyle> = {},
  closed = false,
) {
  return createWalls({ points, closed, level: 0 }, { ...WALL_STYLE, ...style }, createIdentity);
}

/** The south, east, north and west walls of a room that is 4 × 3 m inside. */
export function buildRoomWalls(style: Partial<WallStyle> = {}) {
  return buildWalls(createRectangle([0, 0], [4, 3]), style, true);
}

/** A door of 0.9 × 2.1 m that opens inward, 1 m from the start of its host, by default. */
export function buildOpening(hostId: string, overrides: Partial<Opening> = {}): Opening {
  return {
    elementType: "opening",
    ...createIdentity(),
    ...DEFAULT_OPENING_STYLES[overrides.kind ?? "door"],
    hostId,
    face: { ringIndex: 0, segmentIndex: 0, rotation: 0 },
    offset: 1,
    hingeSide: "left",
    swing: "back",
    ...overrides,
  };
}

export function buildRoom(overrides: Partial<Room> = {}): Room {
  return {
    ...createRoom(createIdentity(), { level: 0, name: "Room", position: [2, 1.5] }),
    ...overrides,
  };
}

export function buildSampleFlat(): Project {
  const options = {
    createId: createSequentialIds("sample"),
    createdAt: new Date("2027-01-08T09:00:00Z"),
  };
  return createSampleProject(building.sample, options);
}

/** In square metres, to three decimals. */
export function getRoomAreas(project: Project) {
  return resolveBuilding(project)
    .rooms.map(getRoomArea)
    .map((area) => area && Number(area.toFixed(3)));
}

/** Rooms of 4 × 3 and 2 × 3 m. The front wall has a gap of 1.5 m, and the partition one of 0.8 m. */
export const TWO_ROOM_OUTLINE = [
  1, 0, 0, 0, 0, 3, 4, 3, 4, 1.8, 4.1, 1.8, 4.1, 3, 6.1, 3, 6.1, 0, 4.1, 0, 4.1, 1, 4, 1, 4, 0, 2.5,
  0, 2.5, -0.3, 6.4, -0.3, 6.4, 3.3, -0.3, 3.3, -0.3, -0.3, 1, -0.3,
];
