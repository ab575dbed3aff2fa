import { transformPoints2 } from "@/geometry/matrix2";
import {
  arePlanesCoincident,
  GROUND_PLANE,
  getPlaneMatrix,
  getProjectionMatrix,
} from "@/geometry/plane";
import { removeRepeatedPoints } from "@/geometry/polygon";
import type { Plane, Point2, Polyline } from "@/geometry/types";
import {
  addScaledVector,
  arePointsEqual,
  getScreenDistance,
  getUnitVector,
  roundPoint,
} from "@/geometry/vector2";
import { EditError } from "@/model/edit-error";
import { isCoordinate } from "@/model/schemas/primitives";
import type { Project } from "@/model/schemas/project";
import { createStroke } from "@/model/stroke";
import { assertPositiveLength } from "@/model/validation";

import {
  addSnapFeedback,
  createHandleShape,
  createLengthShape,
  createPathShape,
  type Draft,
  type DraftShape,
  EMPTY_DRAFT,
} from "../draft";
import { getSegmentReadout, isDrag, snapPoint } from "../point-input";
import type { Snap } from "../snapping/types";
import { type PointerInput, Tool, type ToolContext, type TouchHandler } from "../tool";
import { projectPlanePoint } from "../viewport/viewport";

interface PathState {
  readonly plane: Plane;
  readonly points: readonly Point2[];
}

interface PathToolOptions {
  /** Commits the finished path. It throws an `EditError` to refuse, and the points are kept. */
  readonly onComplete: (plane: Plane, polyline: Polyline) => void;
  /** Adds the path so far to a project that is being saved. By default it is saved as a line. */
  readonly includeUnfinishedPath?: (
    project: Project,
    plane: Plane,
    points: readonly Point2[],
  ) => Project;
  /** True when Done closes the path. */
  readonly isContour?: boolean;
  /** Returns further shapes that preview what the path will become. */
  readonly getPreviewShapes?: (plane: Plane, points: readonly Point2[]) => DraftShape[];
  /** Returns where a path belongs whose segments were all typed. */
  readonly positionTypedPath?: (plane: Plane, points: readonly Point2[]) => readonly Point2[];
}

const MIN_CONTOUR_POINT_COUNT = 3;

/** Collects straight segments by tap, drag or typed length. */
export class PathTool extends Tool<PathState> {
  private lastTappedIndex = 0;

  constructor(
    context: ToolContext,
    private readonly options: PathToolOptions,
  ) {
    super(context, { plane: GROUND_PLANE, points: [] });
  }

  beginTouch(start: PointerInput): TouchHandler {
    const { plane } = this.context.getViewport();
    const placedPoints = this.getPointsOnPlane(plane);
    const startPoint = snapPoint(this.context, start.point).point;
    return (input) => {
      const points =
        placedPoints.length === 0 && isDrag(start, input) ? [startPoint] : placedPoints;
      const snap = this.snapNextPoint(points, input);
      const nextPoints = [...points, snap.point];
      return {
        draft: addSnapFeedback(this.createDraft(plane, nextPoints), plane, snap),
        commit: () => {
          if (placedPoints.length === 0) this.deactivate();
          this.setPoints(plane, nextPoints);
          this.lastTappedIndex = this.state.points.length - 1;
        },
      };
    };
  }

  override getDraft(): Draft {
    return this.createDraft(this.state.plane, this.state.points);
  }

  /** Leaving the tool keeps what was drawn. */
  override deactivate(): void {
    if (this.canFinish()) this.finishPath();
    this.discardPath();
  }

  override hasPendingInput(): boolean {
    return this.state.points.length > 0;
  }

  override undoStep(): void {
    this.store.setState({ points: this.state.points.slice(0, -1) });
    this.lastTappedIndex = Math.min(this.lastTappedIndex, this.state.points.length - 1);
  }

  /** A typed segment is never snapped. */
  addSegment(length: number, angleDegrees: number): void {
    assertPositiveLength(Math.abs(length));
    const { plane, points } = this.state;
    const point = addScaledVector(points[points.length - 1], getUnitVector(angleDegrees), length);
    const path = [...points, roundPoint(point)];
    const { positionTypedPath } = this.options;
    const isTyped = this.lastTappedIndex === 0;
    this.setPoints(plane, isTyped && positionTypedPath ? positionTypedPath(plane, path) : path);
  }

  canClose(): boolean {
    return this.state.points.length >= MIN_CONTOUR_POINT_COUNT;
  }

  canFinish(): boolean {
    return this.options.isContour ? this.canClose() : this.state.points.length >= 2;
  }

  closePath(): void {
    this.completePath(this.state.plane, { points: this.state.points, closed: true });
  }

  finishPath(): void {
    const closed = this.options.isContour ?? false;
    this.completePath(this.state.plane, { points: this.state.points, closed });
  }

  /** Keeps the segments of a path whose `finishPath` is refused. */
  finishAsLine(): void {
    this.context.applyEdit("draw", (project) => this.includeLine(project));
    this.discardPath();
  }

  discardPath(): void {
    this.store.setState({ points: [] });
  }

  /** Returns `project` with the segments placed so far. It is never refused, and the path stays. */
  includePath(project: Project): Project {
    const { plane, points } = this.state;
    if (points.length < 2) return project;
    const { includeUnfinishedPath } = this.options;
    try {
      if (includeUnfinishedPath) return includeUnfinishedPath(project, plane, points);
    } catch (error) {
      if (!(error instanceof EditError)) throw error;
    }
    return this.includeLine(project);
  }

  /** Unlike `addElements`, this accepts a layer that was locked or hidden after the path began. */
  private includeLine(project: Project): Project {
    const { context } = this;
    const { plane, points } = this.state;
    const { strokeStyle } = context.getOptions();
    const line = createStroke(
      context.createIdentity(),
      plane,
      { points, closed: false },
      strokeStyle,
    );
    return { ...project, strokes: [...project.strokes, line] };
  }

  private completePath(plane: Plane, polyline: Polyline): void {
    this.options.onComplete(plane, polyline);
    this.discardPath();
  }

  private setPoints(plane: Plane, points: readonly Point2[]): void {
    this.context.assertActiveLayerEditable();
    if (!points.flat().every(isCoordinate)) throw new EditError("value-out-of-range");
    const endsOnFirstPoint = arePointsEqual(points[0], points[points.length - 1]);
    if (points.length > MIN_CONTOUR_POINT_COUNT && endsOnFirstPoint) {
      this.completePath(plane, { points: points.slice(0, -1), closed: true });
      return;
    }
    this.store.setState({ plane, points: removeRepeatedPoints({ points, closed: false }) });
  }

  /** A path continues only on the plane on which it began. */
  private getPointsOnPlane(plane: Plane): readonly Point2[] {
    if (!arePlanesCoincident(plane, this.state.plane)) return [];
    const matrix = getProjectionMatrix(getPlaneMatrix(this.state.plane), plane);
    return transformPoints2(matrix, this.state.points);
  }

  /** The first point closes the path whatever the snap settings and the orthogonal constraint. */
  private snapNextPoint(points: readonly Point2[], input: PointerInput): Snap {
    const { context } = this;
    if (points.length >= MIN_CONTOUR_POINT_COUNT) {
      const firstPoint = projectPlanePoint(context.getViewport(), points[0]);
      if (getScreenDistance(firstPoint, input.screenPoint) <= context.getSnapTolerance()) {
        return { kind: "endpoint", point: points[0] };
      }
    }
    return snapPoint(context, input.point, {
      anchor: points[points.length - 1],
      draftPoints: points,
    });
  }

  private createDraft(plane: Plane, points: readonly Point2[]): Draft {
    if (points.length === 0) return EMPTY_DRAFT;
    const lastPoint = points[points.length - 1];
    const previousPoint = points[points.length - 2] ?? lastPoint;
    const lastHandle = createHandleShape(plane, lastPoint, "active");
    return {
      shapes: [
        ...(this.options.getPreviewShapes?.(plane, points) ?? []),
        createPathShape(plane, { points, closed: false }),
        ...points.slice(0, -1).map((point) => createHandleShape(plane, point)),
        lastHandle,
        createLengthShape(plane, previousPoint, lastPoint),
      ],
      readout: {
        ...(points.length > 1 && getSegmentReadout(previousPoint, lastPoint)),
        point: lastHandle.point,
      },
    };
  }
}
