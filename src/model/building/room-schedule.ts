import { isPointInPolygon } from "@/geometry/polygon";

import { AREA_DECIMAL_COUNT, formatNumber } from "../units";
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

/** The total is that of the areas as they are shown. A region with several rooms counts once. */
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
    if (!mergedRow) totalArea += Number(formatNumber(area ?? 0, ".", AREA_DECIMAL_COUNT));
  }
  return { rows, totalArea };
}
