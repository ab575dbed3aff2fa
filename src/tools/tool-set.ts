import type { Contour, Plane } from "@/geometry/types";
import { EditError } from "@/model/edit-error";
import { filterClosedStrokes } from "@/model/stroke";

import { FurnitureTool } from "./building/furniture-tool";
import { LevelPathTool } from "./building/level-path-tool";
import { MoldingTool } from "./building/molding-tool";
import { OpeningTool } from "./building/opening-tool";
import { RoomTool } from "./building/room-tool";
import { WallTool } from "./building/wall-tool";
import { DimensionTool } from "./drawing/dimension-tool";
import { FillTool } from "./drawing/fill-tool";
import { FreehandTool } from "./drawing/freehand-tool";
import { LabelTool } from "./drawing/label-tool";
import { PathTool } from "./drawing/path-tool";
import { ShapeTool } from "./drawing/shape-tool";
import { commitStroke } from "./drawing/stroke-commands";
import { findElementsAt } from "./hit-testing";
import { cutHole } from "./modeling/cut-hole";
import { ExtrudeTool } from "./modeling/extrude-tool";
import { pickPlaneAlongLine, pickPlaneOfFace } from "./modeling/plane-picking";
import { SelectTool } from "./selection/select-tool";
import { TapTool } from "./tap-tool";
import type { ToolContext } from "./tool";
import { MoveTool } from "./transform/move-tool";
import { RotateTool } from "./transform/rotate-tool";
import { ScaleTool } from "./transform/scale-tool";

export function createTools(context: ToolContext, onPlanePicked: (plane: Plane) => void) {
  const addContour = (plane: Plane, points: Contour) =>
    commitStroke(context, plane, { points, closed: true });
  const addHole = (plane: Plane, points: Contour) => cutHole(context, plane, points);
  const createPolygonTool = (onComplete: (plane: Plane, points: Contour) => void) =>
    new PathTool(context, {
      isContour: true,
      onComplete: (plane, { points }) => onComplete(plane, points),
    });
  const room = new RoomTool(context);
  const molding = new MoldingTool(context, room);

  return {
    select: new SelectTool(context),
    freehand: new FreehandTool(context),
    polyline: new PathTool(context, {
      onComplete: (plane, polyline) =>
        commitStroke(context, plane, polyline, context.getOptions().strokeStyle),
    }),
    polygonLasso: createPolygonTool(addContour),
    rectangleLasso: new ShapeTool(context, "rectangle", addContour),
    circleLasso: new ShapeTool(context, "circle", addContour),
    ellipseLasso: new ShapeTool(context, "ellipse", addContour),
    wall: new WallTool(context),
    door: new OpeningTool(context, "door"),
    window: new OpeningTool(context, "window"),
    opening: new OpeningTool(context, "opening"),
    room,
    molding,
    moldingPath: new LevelPathTool(context, {
      onComplete: (plane, polyline) => molding.addPathMolding(plane, polyline),
    }),
    furniture: new FurnitureTool(context),
    extrude: new ExtrudeTool(context),
    polygonHole: createPolygonTool(addHole),
    rectangleHole: new ShapeTool(context, "rectangle", addHole),
    circleHole: new ShapeTool(context, "circle", addHole),
    ellipseHole: new ShapeTool(context, "ellipse", addHole),
    contourHole: new TapTool(context, (input) => {
      const [stroke] = filterClosedStrokes(findElementsAt(context, input));
      if (!stroke) throw new EditError("no-contour-here");
      cutHole(context, stroke.plane, stroke.points, stroke);
    }),
    alignedDimension: new DimensionTool(context, "aligned"),
    horizontalDimension: new DimensionTool(context, "horizontal"),
    verticalDimension: new DimensionTool(context, "vertical"),
    label: new LabelTool(context),
    fill: new FillTool(context),
    move: new MoveTool(context),
    rotate: new RotateTool(context),
    scale: new ScaleTool(context),
    linePlane: new TapTool(context, (input) => onPlanePicked(pickPlaneAlongLine(context, input))),
    facePlane: new TapTool(context, (input) => onPlanePicked(pickPlaneOfFace(context, input))),
  };
}

export type Tools = ReturnType<typeof createTools>;
export type ToolId = keyof Tools;
