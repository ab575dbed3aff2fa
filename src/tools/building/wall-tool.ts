import { createStore, type StoreApi } from "zustand/vanilla";

import { straightenPolyline } from "@/geometry/freehand/straighten";
import { createGroundPlane, toPlanePoint } from "@/geometry/plane";
import type { Plane, Point2, Polyline } from "@/geometry/types";
import { arePointsEqual } from "@/geometry/vector2";
import type { DrawingWalls } from "@/model/building/drawing-walls";
import { joinWall } from "@/model/building/wall-joins";
import { removeElements } from "@/model/edits/element-edits";
import { moveToRoomFaces } from "@/model/edits/measured-path";
import { raiseWalls } from "@/model/edits/raised-walls";
import { addWalls, createWalls, type WallPath, type WallStyle } from "@/model/edits/wall-edits";
import { filterByType } from "@/model/elements";
import type { Stroke } from "@/model/schemas/elements";
import type { Project } from "@/model/schemas/project";

import { createAreaShape, type DraftShape } from "../draft";
import type { ToolContext } from "../tool";
import { LevelPathTool } from "./level-path-tool";
import { toLevelPath } from "./plan-input";

interface WallSettings extends Omit<WallStyle, "height"> {
  /** Null follows the project's default height. */
  readonly height: number | null;
  readonly isFlipped: boolean;
}

const DEFAULT_SETTINGS: WallSettings = {
  thickness: 0.2,
  height: null,
  alignment: "inner",
  isFlipped: false,
};

export class WallTool extends LevelPathTool {
  readonly settingsStore: StoreApi<WallSettings> = createStore(() => DEFAULT_SETTINGS);

  constructor(context: ToolContext) {
    super(context, {
      onComplete: (plane, polyline) => this.commitWalls([this.createPath(plane, polyline)]),
      includeUnfinishedPath: (project, plane, points) =>
        this.includeWalls(project, [this.createPath(plane, { points, closed: false })]),
      getPreviewShapes: (plane, points) =>
        this.previewWalls(this.createPath(plane, { points, closed: false })),
      positionTypedPath: (plane, points) => this.positionMeasuredPath(plane, points),
    });
  }

  override activate(): void {
    this.context.selectElements([]);
  }

  changeSettings(changes: Partial<WallSettings>): void {
    this.settingsStore.setState(changes);
    // The draft is redrawn when `store` changes.
    this.store.setState({});
  }

  /** Replaces the selected strokes with walls along them. A sketch is straightened first. */
  convertSelectedStrokes(): void {
    const strokes = filterByType(this.context.getSelectedElements(), "stroke");
    const paths = strokes.map((stroke) =>
      this.createPath(
        stroke.plane,
        stroke.kind === "freehand" ? straightenPolyline(stroke).polyline : stroke,
      ),
    );
    this.commitWalls(paths, strokes);
    this.context.selectElements([]);
  }

  raiseDrawingWalls(walls: DrawingWalls): void {
    const { context } = this;
    context.applyEdit("walls", (project) =>
      raiseWalls(project, walls, this.getStyle().height, () => context.createIdentity()),
    );
  }

  private positionMeasuredPath(plane: Plane, points: readonly Point2[]): readonly Point2[] {
    const { alignment, isFlipped } = this.settingsStore.getState();
    const isClosed = arePointsEqual(points[0], points[points.length - 1]);
    if (alignment !== "inner" || isFlipped || isClosed) return points;
    const path = toLevelPath(plane, { points, closed: false });
    return moveToRoomFaces(this.context.getProject(), path.points, path.level).map(([x, y]) =>
      toPlanePoint(plane, [x, y, path.level]),
    );
  }

  private createPath(plane: Plane, polyline: Polyline): WallPath {
    return { ...toLevelPath(plane, polyline), isFlipped: this.settingsStore.getState().isFlipped };
  }

  private getStyle(): WallStyle {
    const { thickness, height, alignment } = this.settingsStore.getState();
    return { thickness, alignment, height: height ?? this.context.getProject().defaultHeight };
  }

  private includeWalls(project: Project, paths: readonly WallPath[]): Project {
    return addWalls(project, paths, this.getStyle(), () => this.context.createIdentity());
  }

  private commitWalls(paths: readonly WallPath[], sourceStrokes: readonly Stroke[] = []): void {
    this.context.applyEdit("walls", (project) =>
      this.includeWalls(removeElements(project, sourceStrokes), paths),
    );
    this.settingsStore.setState({ isFlipped: false });
  }

  private previewWalls(path: WallPath): DraftShape[] {
    let wallCount = 0;
    const walls = createWalls(path, this.getStyle(), () => ({
      id: String(wallCount++),
      layerId: "",
    }));
    return walls.map((wall) =>
      createAreaShape(createGroundPlane(path.level), {
        boundary: joinWall(wall, () => walls).footprint,
        holes: [],
      }),
    );
  }
}
