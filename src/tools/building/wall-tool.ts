import { createStore, type StoreApi } from "zustand/vanilla";

import { createGroundPlane } from "@/geometry/plane";
import { straightenPolyline } from "@/geometry/straighten";
import type { Plane, Polyline } from "@/geometry/types";
import { joinWall } from "@/model/building/wall-joins";
import { removeElements } from "@/model/edits/element-edits";
import { addWalls, createWalls, type WallStyle } from "@/model/edits/wall-edits";
import { filterByType } from "@/model/elements";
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
      onComplete: (plane, polyline) => this.commitWalls(plane, polyline),
      getPreviewShapes: (plane, points) => this.previewWalls(plane, { points, closed: false }),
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
    this.context.applyEdit("walls", (project) =>
      strokes.reduce(
        (result, stroke) =>
          this.addWallsAlong(
            result,
            stroke.plane,
            stroke.kind === "freehand" ? straightenPolyline(stroke).polyline : stroke,
          ),
        removeElements(project, strokes),
      ),
    );
    this.context.selectElements([]);
  }

  private getWallInput(plane: Plane, polyline: Polyline) {
    const { thickness, height, alignment, isFlipped } = this.settingsStore.getState();
    return {
      path: { ...toLevelPath(plane, polyline), isFlipped },
      style: { thickness, alignment, height: height ?? this.context.getProject().defaultHeight },
    };
  }

  private addWallsAlong(project: Project, plane: Plane, polyline: Polyline): Project {
    const { path, style } = this.getWallInput(plane, polyline);
    return addWalls(project, path, style, () => this.context.createIdentity());
  }

  private commitWalls(plane: Plane, polyline: Polyline): void {
    this.context.applyEdit("walls", (project) => this.addWallsAlong(project, plane, polyline));
    this.settingsStore.setState({ isFlipped: false });
  }

  private previewWalls(plane: Plane, polyline: Polyline): DraftShape[] {
    const { path, style } = this.getWallInput(plane, polyline);
    let wallCount = 0;
    const walls = createWalls(path, style, () => ({ id: String(wallCount++), layerId: "" }));
    return walls.map((wall) =>
      createAreaShape(createGroundPlane(path.level), {
        boundary: joinWall(wall, () => walls).footprint,
        holes: [],
      }),
    );
  }
}
