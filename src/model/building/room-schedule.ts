import { isPointInPolygon } from "@/geometry/polygon";

import { getRoomArea, type ResolvedRoom } from "./room";

export interface ScheduleRow {
  readonly room: ResolvedRoom;
  /** In square metres. Null for a room that is not enclosed. */
  readonly area: number | null;
  /** An earlier room in the same region, as after the wall between the two was deleted. */
  readonly mergedRoom: ResolvedRoom | null;
}

/** In square metres. */
const AREA_TOLERANCE = 0.01;

/** A region that holds several rooms counts once in the total. */
export function getRoomSchedule(rooms: readonly ResolvedRoom[]) {
  const rows: ScheduleRow[] = [];
  let totalArea = 0;
  for (const room of rooms) {
    const area = getRoomArea(room);
    const mergedRow = rows.find(
      ({ room: other, area: otherArea }) =>
        other.region &&
        other.level === room.level &&
        Math.abs((otherArea ?? 0) - (area ?? 0)) < AREA_TOLERANCE &&
        isPointInPolygon(room.position, other.region),
    );
    rows.push({ room, area, mergedRoom: mergedRow?.room ?? null });
    if (!mergedRow) totalArea += area ?? 0;
  }
  return { rows, totalArea };
}
