import { createBoundarySource } from "@/display-list/line-work";
import { arePlanesCoincident, getSignedDistance, toWorldPoint } from "@/geometry/plane";
import { getSignedArea } from "@/geometry/polygon";
import {
  findEnclosingRegion,
  isRegionFailure,
  type RegionFailure,
} from "@/geometry/regions/find-enclosing-region";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Plane, Polygon } from "@/geometry/types";
import { addElements, removeElements } from "@/model/edits/element-edits";
import { getElementIds } from "@/model/elements";
import { memoizeByIdentity } from "@/model/identity-cache";
import { getLayer, isLayerEditable } from "@/model/layers";
import type { Solid, Stroke } from "@/model/schemas/elements";
import type { Project } from "@/model/schemas/project";
import { createSolid } from "@/model/solid";
import { filterClosedStrokes } from "@/model/stroke";
import { assertValidHeight } from "@/model/validation";

import { createAreaShape, type Draft, EMPTY_DRAFT } from "../draft";
import { findAreaHits, findElementsAt, findSegmentHits, isSelectable } from "../hit-testing";
import { findDrawnRegion } from "../regions/drawn-regions";
import { createOpenAreaError } from "../regions/open-area-error";
import { type PointerInput, Tool, type ToolContext, type TouchHandler } from "../tool";
import { dragTopFace, findTopFace, trackHeight } from "./height-drag";

interface Profile {
  readonly plane: Plane;
  readonly polygon: Polygon;
  /** The contour that the solid replaces. */
  readonly stroke?: Stroke;
}

interface ExtrudeState {
  readonly profiles: readonly Profile[];
  readonly height: number;
}

/** The relative difference in area below which a region's boundary is a stroke's contour. */
const SAME_AREA_TOLERANCE = 1e-3;

function getStrokeProfile(stroke: Stroke): Profile {
  return { plane: stroke.plane, polygon: { boundary: stroke.points, holes: [] }, stroke };
}

const getEditableStrokes = memoizeByIdentity(
  (project: Project) =>
    new Set(project.strokes.filter(({ layerId }) => isLayerEditable(getLayer(project, layerId)))),
);

export class ExtrudeTool extends Tool<ExtrudeState> {
  constructor(context: ToolContext) {
    super(context, { profiles: [], height: context.getProject().defaultHeight });
  }

  override activate(): void {
    this.store.setState({
      profiles: filterClosedStrokes(this.context.getSelectedElements()).map(getStrokeProfile),
      height: this.context.getProject().defaultHeight,
    });
  }

  override deactivate(): void {
    this.store.setState({ profiles: [] });
  }

  override hasPendingInput(): boolean {
    return this.state.profiles.length > 0;
  }

  override undoStep(): void {
    this.deactivate();
  }

  override dropStaleInput(): void {
    const strokes = this.getChosenStrokes();
    if (strokes.length === 0) return;
    const editableStrokes = getEditableStrokes(this.context.getProject());
    if (!strokes.every((stroke) => editableStrokes.has(stroke))) this.deactivate();
  }

  /** A tap chooses a profile. A drag sets the height of the chosen profile, or of a top face. */
  beginTouch(start: PointerInput): TouchHandler {
    const { context } = this;
    const { plane } = context.getViewport();
    const topFace = findTopFace(context, start);
    const isPlaneCovered = topFace && getSignedDistance(plane, topFace.point) > PLANE_TOLERANCE;
    const drawnProfile = isPlaneCovered ? null : this.findDrawnProfile(start);
    if (topFace && !drawnProfile && !this.hasPendingInput())
      return dragTopFace(context, start, topFace);

    const touchedProfile = drawnProfile ?? this.findRegionProfile(start);
    const touchedProfiles = isRegionFailure(touchedProfile) ? [] : [touchedProfile];
    const draggedProfiles = this.hasPendingInput() ? this.state.profiles : touchedProfiles;
    const direction = (draggedProfiles[0]?.plane ?? plane).normal;
    const axis = { origin: toWorldPoint(plane, start.point), direction };
    const getHeight = trackHeight(context, start, axis, this.state.height);
    return (input) => {
      const profiles = input.hasMoved ? draggedProfiles : touchedProfiles;
      const nextState = { profiles, height: getHeight(input) };
      return {
        draft: this.createDraft(nextState),
        commit: () => {
          if (profiles.length === 0 && isRegionFailure(touchedProfile)) {
            throw createOpenAreaError(context, start.point, touchedProfile);
          }
          context.selectElements([]);
          this.store.setState(nextState);
        },
      };
    };
  }

  override getDraft(): Draft {
    return this.createDraft(this.state);
  }

  setHeight(height: number): void {
    assertValidHeight(height);
    this.store.setState({ height });
  }

  flipDirection(): void {
    this.setHeight(-this.state.height);
  }

  extrudeProfiles(): void {
    const solids = this.createSolids(this.state);
    const strokes = this.getChosenStrokes();
    this.context.applyEdit("extrude", (project) =>
      addElements(removeElements(project, strokes), solids),
    );
    this.deactivate();
    this.context.selectElements(getElementIds(solids), { openInspector: true });
  }

  private getChosenStrokes(): Stroke[] {
    return this.state.profiles.flatMap((profile) => profile.stroke ?? []);
  }

  /** A solid takes over its contour's id and layer, so attached dimensions keep following it. */
  private createSolids({ profiles, height }: ExtrudeState): Solid[] {
    return profiles.map(({ plane, polygon, stroke }) => {
      const { id, layerId } = stroke ?? this.context.createIdentity();
      return createSolid({ id, layerId }, plane, polygon, height);
    });
  }

  private createDraft(state: ExtrudeState): Draft {
    if (state.profiles.length === 0) return EMPTY_DRAFT;
    return {
      shapes: state.profiles.map(({ plane, polygon }) => createAreaShape(plane, polygon)),
      previewElements: this.createSolids(state),
      readout: { distance: state.height },
    };
  }

  /** Finds a contour by its line, or a region of the user's own strokes whatever lies under it. */
  private findDrawnProfile(input: PointerInput): Profile | null {
    const { context } = this;
    const { plane, isPerspective } = context.getViewport();
    const touchedLines = findSegmentHits(context, input).map((hit) => hit.element);
    const enclosingStrokes = filterClosedStrokes(
      findAreaHits(context, input.point).map((drawing) => drawing.element),
    ).filter((stroke) => isSelectable(context, stroke));

    const source = createBoundarySource(
      context.getDrawingIndex(),
      ({ element }) =>
        element.elementType === "stroke" && arePlanesCoincident(element.plane, plane),
    );
    const polygon = findEnclosingRegion(input.point, source);
    if (!polygon) {
      const candidates = isPerspective
        ? findElementsAt(context, input)
        : [...touchedLines, ...enclosingStrokes];
      const stroke = filterClosedStrokes(candidates).find((element) =>
        isSelectable(context, element),
      );
      return stroke ? getStrokeProfile(stroke) : null;
    }
    const area = Math.abs(getSignedArea(polygon.boundary));
    const stroke = enclosingStrokes.find(
      ({ points }) => Math.abs(Math.abs(getSignedArea(points)) / area - 1) < SAME_AREA_TOLERANCE,
    );
    if (stroke && polygon.holes.length === 0) return getStrokeProfile(stroke);
    return { plane, polygon, stroke };
  }

  private findRegionProfile(input: PointerInput): Profile | RegionFailure {
    const polygon = findDrawnRegion(this.context.getDrawingIndex(), input.point);
    if (isRegionFailure(polygon)) return polygon;
    return { plane: this.context.getViewport().plane, polygon };
  }
}
