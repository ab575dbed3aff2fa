import { getBounds } from "@/geometry/bounds";
import { toWorldPoint } from "@/geometry/plane";
import { orientContour } from "@/geometry/polygon";
import { GAP_TOLERANCE, roundCoordinate } from "@/geometry/tolerances";
import type { Plane, Polyline } from "@/geometry/types";
import { addScaledVector, getDirection, getMidpoint, getPerpendicular } from "@/geometry/vector2";
import {
  createPathMolding,
  createRoomMolding,
  getBuiltInMoldingStyle,
  getDrawnMoldingProfile,
  type MoldingStyle,
} from "@/model/building/molding";
import { addElements } from "@/model/edits/element-edits";
import type { Stroke } from "@/model/schemas/elements";

import { findAreaHits } from "../hit-testing";
import { Tool, type ToolContext, type TouchHandler } from "../tool";
import { toLevelPath } from "./plan-input";
import type { RoomTarget, RoomTool } from "./room-tool";

/** Runs a molding around the room under the finger. Its style also serves a drawn path. */
export class MoldingTool extends Tool<MoldingStyle> {
  constructor(
    context: ToolContext,
    private readonly roomTool: RoomTool,
  ) {
    super(context, getBuiltInMoldingStyle("skirting"));
  }

  beginTouch(): TouchHandler {
    return this.roomTool.trackRoom((target) => this.addRoomMolding(target));
  }

  override activate(): void {
    this.context.selectElements([]);
  }

  setStyle(changes: Partial<MoldingStyle>): void {
    this.store.setState(changes);
  }

  /** Takes a closed stroke on a vertical plane as the profile, at the height where it was drawn. */
  setDrawnProfile({ plane, points }: Stroke): void {
    const bottom = toWorldPoint(plane, [0, getBounds(points).minY])[2];
    const floorLevel = this.context
      .getProject()
      .walls.reduce((floor, { level }) => (level <= bottom ? Math.max(floor, level) : floor), 0);
    const elevation = roundCoordinate(bottom - floorLevel);
    this.setStyle({ profile: getDrawnMoldingProfile(points), elevation });
  }

  /** The molding projects away from the wall or solid that `polyline` follows. */
  addPathMolding(plane: Plane, { points, closed }: Polyline): void {
    const { context } = this;
    const path = closed ? orientContour(points, "counter-clockwise") : points;
    const left = getPerpendicular(getDirection(path[0], path[1]));
    const probe = addScaledVector(getMidpoint(path[0], path[1]), left, GAP_TOLERANCE);
    const facesIntoWall = findAreaHits(context, probe).some(({ projection }) => projection);
    const levelPath = toLevelPath(plane, {
      points: facesIntoWall ? path.slice().reverse() : path,
      closed,
    });
    const identity = context.createIdentity();
    const molding = createPathMolding(identity, levelPath.level, levelPath, this.state);
    context.applyEdit("molding", (project) => addElements(project, [molding]));
    context.selectElements([molding.id]);
  }

  /** A room that has this molding already gets no second one. */
  private addRoomMolding({ room, isNew }: RoomTarget): void {
    const { context, state: style } = this;
    const existingMolding = context
      .getProject()
      .moldings.find(
        ({ hostId, profile, elevation }) =>
          hostId === room.id && profile === style.profile && elevation === style.elevation,
      );
    const molding = existingMolding ?? createRoomMolding(context.createIdentity(), room, style);
    if (!existingMolding) {
      const elements = isNew ? [room, molding] : [molding];
      context.applyEdit("molding", (project) => addElements(project, elements));
    }
    context.selectElements([molding.id]);
  }
}
