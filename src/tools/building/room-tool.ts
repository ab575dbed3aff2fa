import { transformPolygon } from "@/geometry/matrix2";
import {
  createGroundPlane,
  getPlaneMatrix,
  getProjectionMatrix,
  GROUND_PLANE,
} from "@/geometry/plane";
import { isPointInPolygon } from "@/geometry/polygon";
import { isRegionFailure, type RegionFailure } from "@/geometry/regions/find-enclosing-region";
import type { Point2, Polygon } from "@/geometry/types";
import { findRoomRegion } from "@/model/building/building-index";
import { createRoom, getRegionCenter } from "@/model/building/room";
import { addElements } from "@/model/edits/element-edits";
import { filterByType } from "@/model/elements";
import type { Room } from "@/model/schemas/building";

import { createAreaShape, EMPTY_DRAFT } from "../draft";
import { findAreaHits } from "../hit-testing";
import { findDrawnRoom } from "../regions/drawn-regions";
import { createOpenAreaError } from "../regions/open-area-error";
import { Tool, type ToolContext, type TouchHandler } from "../tool";
import { createRefusalStep, toWorldPlanPoint } from "./plan-input";

export interface RoomTarget {
  readonly room: Room;
  readonly region: Polygon;
  /** False for a room that is in the project already. */
  readonly isNew: boolean;
}

interface RoomState {
  /** Returns the name of a new room in the user's language. The option bar supplies it. */
  readonly formatName: (roomNumber: number) => string;
}

/** Makes a room of the region under the finger, or selects the room that is there. */
export class RoomTool extends Tool<RoomState> {
  constructor(context: ToolContext) {
    super(context, { formatName: String });
  }

  beginTouch(): TouchHandler {
    return this.trackRoom(({ room, isNew }) => {
      if (isNew) this.context.applyEdit("room", (project) => addElements(project, [room]));
      this.context.selectElements([room.id]);
    });
  }

  override activate(): void {
    this.context.selectElements([]);
  }

  /** Highlights the room under the finger, and passes it to `onCommit` when the finger lifts. */
  trackRoom(onCommit: (target: RoomTarget) => void): TouchHandler {
    const { plane } = this.context.getViewport();
    if (plane.kind !== "ground") return () => createRefusalStep("needs-level-plane");
    let lastTarget: RoomTarget | RegionFailure = "open";
    return ({ point }) => {
      const isInLastTarget =
        !isRegionFailure(lastTarget) &&
        isPointInPolygon(toWorldPlanPoint(plane, point), lastTarget.region);
      const target = isInLastTarget ? lastTarget : this.findTarget(point);
      lastTarget = target;
      return {
        draft: isRegionFailure(target)
          ? EMPTY_DRAFT
          : { shapes: [createAreaShape(createGroundPlane(target.room.level), target.region)] },
        commit: () => {
          if (isRegionFailure(target)) throw createOpenAreaError(this.context, point, target);
          onCommit(target);
        },
      };
    };
  }

  private findTarget(point: Point2): RoomTarget | RegionFailure {
    const { context } = this;
    const { plane } = context.getViewport();
    const areaHits = findAreaHits(context, point);
    const rooms = filterByType(
      areaHits.map(({ element }) => element),
      "room",
    );
    for (const room of rooms) if (room.region) return { room, region: room.region, isNew: false };
    if (areaHits.some(({ projection }) => projection)) return "open";

    const level = plane.origin[2];
    const wallRegion = findRoomRegion(context.getProject(), toWorldPlanPoint(plane, point), level);
    const region = wallRegion ?? this.findDrawnRegion(point);
    if (isRegionFailure(region)) return region;
    const fields = { level, name: this.createName(), position: getRegionCenter(region) };
    const room = createRoom(context.createIdentity(), fields);
    return { room: wallRegion ? room : { ...room, ...region }, region, isNew: true };
  }

  /** Closed strokes and imported drawings enclose regions too, which a room keeps as they are. */
  private findDrawnRegion(point: Point2): Polygon | RegionFailure {
    const frame = getPlaneMatrix(this.context.getViewport().plane);
    const region = findDrawnRoom(this.context.getDrawingIndex(), point);
    if (isRegionFailure(region)) return region;
    return transformPolygon(getProjectionMatrix(frame, GROUND_PLANE), region);
  }

  private createName(): string {
    const { rooms } = this.context.getProject();
    const names = new Set(rooms.map(({ name }) => name));
    for (let roomNumber = rooms.length + 1; ; roomNumber++) {
      const name = this.state.formatName(roomNumber);
      if (!names.has(name)) return name;
    }
  }
}
