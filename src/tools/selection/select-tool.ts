import { type SegmentEnd, setSegmentLength } from "@/geometry/contour-editing";
import { isPointInContour } from "@/geometry/polygon";
import { getSegments } from "@/geometry/segment";
import { detectEllipse } from "@/geometry/shapes";
import type { Point2, Polyline, ScreenPoint } from "@/geometry/types";
import { getDistance, getScreenDistance, interpolatePoints } from "@/geometry/vector2";
import { replaceElements } from "@/model/edits/element-edits";
import { setWallLength } from "@/model/edits/wall-edits";
import { removeElementHole } from "@/model/element-shape";
import { getElementIds } from "@/model/elements";
import type { ResolvedElement } from "@/model/resolved-elements";
import { assertPositiveLength } from "@/model/validation";

import { trackElementDrag } from "../building/element-drags";
import { createAreaShape, createHandleShape, type Draft, EMPTY_DRAFT } from "../draft";
import { dragDimensionOffset } from "../drawing/dimension-offset-drag";
import { findElementsAt } from "../hit-testing";
import { isOnLengthLabel } from "../length-label";
import { commitContour, dragHole, dragPatternOrigin, dragVertex } from "./contour-drags";
import { dragMarquee } from "./marquee";
import {
  type EditableShape,
  findTouchedHandle,
  getEditableShape,
  type SegmentHandle,
} from "./shape-handles";
import { dragTopFace, findTopFace } from "../modeling/height-drag";
import { type PointerInput, Tool, type ToolContext, type TouchHandler } from "../tool";
import { previewTransform } from "../transform/transform-commands";

/** A hole, vertex or segment of the selected element that the user has tapped. */
interface PartReference {
  readonly kind: "hole" | "vertex" | "segment";
  readonly contourIndex: number;
  /** Of the vertex or segment. 0 for a hole. */
  readonly index: number;
}

export type SelectMode = "default" | "multiple" | "add-points" | "pattern-origin";

interface SelectState {
  readonly mode: SelectMode;
  readonly part: (PartReference & { readonly elementId: string }) | null;
  readonly lastTap: ScreenPoint | null;
}

/** A tap within this many points of the last one moves on to the next overlapping element. */
const REPEAT_TAP_RADIUS = 20;

const TYPES_WITHOUT_LENGTHS: readonly ResolvedElement["elementType"][] = ["fill", "dimension"];

export class SelectTool extends Tool<SelectState> {
  override readonly keepsReadout = true;

  constructor(context: ToolContext) {
    super(context, { mode: "default", part: null, lastTap: null });
  }

  beginTouch(start: PointerInput): TouchHandler {
    const element = this.getSingleElement();
    if (this.state.mode === "pattern-origin" && element?.elementType === "fill") {
      return dragPatternOrigin(this.context, element);
    }
    const tapStep = { draft: this.getDraft(), commit: () => this.handleTap(start) };
    let handleDrag: TouchHandler | undefined;
    return (input) => {
      if (!input.hasMoved) return tapStep;
      handleDrag ??= this.beginDrag(start);
      return handleDrag(input);
    };
  }

  override getDraft(): Draft {
    const element = this.getSingleElement();
    if (this.state.mode === "pattern-origin" && element?.elementType === "fill") {
      return { shapes: [createHandleShape(element.plane, element.patternOrigin, "pivot")] };
    }
    const shape = this.getShape();
    if (!shape) return EMPTY_DRAFT;
    const { plane } = this.context.getViewport();
    const part = this.getActivePart();
    const activePoint = part?.kind === "vertex" ? part.contour.points[part.index] : null;
    // While a length is being typed, only its own label shows.
    const segments = this.getSegmentHandles(shape).filter(
      ({ contourIndex, segmentIndex }) =>
        part?.kind !== "segment" ||
        (contourIndex === part.contourIndex && segmentIndex === part.index),
    );
    return {
      shapes: [
        ...(part?.kind === "hole"
          ? [createAreaShape(plane, { boundary: part.contour.points, holes: [] })]
          : []),
        ...segments.map(({ point, lengthShape }) =>
          this.state.mode === "add-points" ? createHandleShape(plane, point, "add") : lengthShape,
        ),
        ...shape.vertices.map(({ point }) =>
          createHandleShape(plane, point, point === activePoint ? "active" : "vertex"),
        ),
      ],
    };
  }

  override deactivate(): void {
    this.setMode("default");
  }

  setMode(mode: SelectMode): void {
    this.store.setState({ mode, part: null });
  }

  /** Returns null unless one element is selected and its contours lie along the working plane. */
  getShape(): EditableShape | null {
    const element = this.state.mode === "multiple" ? null : this.getSingleElement();
    return element && getEditableShape(element, this.context.getViewport());
  }

  /** Returns null when the tapped part no longer exists, as after an undo. */
  getActivePart(): (PartReference & { readonly contour: Polyline }) | null {
    const { part } = this.state;
    if (!part || part.elementId !== this.getSingleElement()?.id) return null;
    const contour = this.getShape()?.contours[part.contourIndex];
    return contour && part.index < contour.points.length ? { ...part, contour } : null;
  }

  clearActivePart(): void {
    this.store.setState({ part: null });
  }

  /** Replaces the contour that holds the active part. */
  setActiveContour(getPoints: (contour: Polyline, index: number) => readonly Point2[]): void {
    const part = this.getActivePart();
    const shape = this.getShape();
    if (part && shape)
      commitContour(this.context, shape, part.contourIndex, getPoints(part.contour, part.index));
  }

  removeActiveVertex(): void {
    this.setActiveContour(({ points }, vertexIndex) =>
      points.filter((_, index) => index !== vertexIndex),
    );
    this.clearActivePart();
  }

  setActiveSegmentLength(length: number, movingEnd: SegmentEnd): void {
    assertPositiveLength(length);
    const element = this.getSingleElement();
    if (element?.elementType === "wall") {
      this.context.applyEdit("reshape", (project) =>
        setWallLength(project, element, length, movingEnd),
      );
      return;
    }
    this.setActiveContour((contour, index) => setSegmentLength(contour, index, length, movingEnd));
  }

  /** Scales the whole contour about the active segment's start, to give that segment `length`. */
  scaleActiveContour(length: number): void {
    assertPositiveLength(length);
    this.setActiveContour((contour, index) => {
      const { start, end } = getSegments(contour)[index];
      const factor = length / getDistance(start, end);
      return contour.points.map((point) => interpolatePoints(start, point, factor));
    });
  }

  removeActiveHole(): void {
    const part = this.getActivePart();
    const element = this.getSingleElement();
    if (!part || !element) return;
    const editedElement = removeElementHole(element, part.contourIndex);
    this.context.applyEdit("remove-hole", (project) => replaceElements(project, [editedElement]));
    this.clearActivePart();
  }

  private getSingleElement(): ResolvedElement | null {
    const elements = this.context.getSelectedElements();
    return elements.length === 1 ? elements[0] : null;
  }

  private getSegmentHandles(shape: EditableShape): readonly SegmentHandle[] {
    const elementType = this.context.getSelectedElements()[0].elementType;
    const hasHandles =
      this.state.mode === "add-points"
        ? elementType !== "wall"
        : !TYPES_WITHOUT_LENGTHS.includes(elementType);
    return hasHandles ? shape.segments : [];
  }

  private findTouchedParts(shape: EditableShape, { point, screenPoint }: PointerInput) {
    const viewport = this.context.getViewport();
    const segments = this.getSegmentHandles(shape);
    return {
      vertex: findTouchedHandle(shape.vertices, screenPoint, viewport),
      segment:
        this.state.mode === "add-points"
          ? findTouchedHandle(segments, screenPoint, viewport)
          : segments.find(({ lengthShape }) => isOnLengthLabel(screenPoint, lengthShape, viewport)),
      holeIndex: shape.contours.findIndex(
        (hole, index) => index > 0 && isPointInContour(point, hole.points),
      ),
    };
  }

  private beginDrag(start: PointerInput): TouchHandler {
    const { context } = this;
    const shape = this.getShape();
    if (shape) {
      const { vertex, holeIndex } = this.findTouchedParts(shape, start);
      if (vertex) return dragVertex(context, shape, vertex);
      if (holeIndex > 0) return dragHole(context, shape, holeIndex, start);
    }
    const elements = context.getSelectedElements();
    if (!findElementsAt(context, start).some((element) => elements.includes(element))) {
      return dragMarquee(
        context,
        start,
        this.state.mode === "multiple" ? getElementIds(elements) : [],
      );
    }
    const element = this.getSingleElement();
    if (element?.elementType === "dimension" && shape) return dragDimensionOffset(context, element);
    const topFace = findTopFace(context, start);
    if (topFace && topFace.solid === element) return dragTopFace(context, start, topFace);
    const trackTranslation = trackElementDrag(context, elements, start);
    return (input) => previewTransform(context, elements, trackTranslation(input));
  }

  private handleTap(input: PointerInput): void {
    const shape = this.getShape();
    const part = shape && this.activateTappedPart(shape, input);
    if (part) {
      this.store.setState({
        part: { ...part, elementId: this.context.getSelectedElements()[0].id },
      });
    } else if (this.state.mode === "multiple") {
      this.toggleTappedElement(input);
    } else {
      this.selectTappedElement(input);
    }
  }

  /** In `add-points` mode, tapping a segment's handle adds the vertex that it returns. */
  private activateTappedPart(shape: EditableShape, input: PointerInput): PartReference | null {
    const { vertex, segment, holeIndex } = this.findTouchedParts(shape, input);
    if (vertex && !detectEllipse(shape.contours[vertex.contourIndex].points)) {
      return { kind: "vertex", contourIndex: vertex.contourIndex, index: vertex.vertexIndex };
    }
    if (!segment) return holeIndex > 0 ? { kind: "hole", contourIndex: holeIndex, index: 0 } : null;
    const { contourIndex, segmentIndex } = segment;
    if (this.state.mode !== "add-points")
      return { kind: "segment", contourIndex, index: segmentIndex };
    const points = shape.contours[contourIndex].points.slice();
    points.splice(segmentIndex + 1, 0, segment.point);
    commitContour(this.context, shape, contourIndex, points);
    return { kind: "vertex", contourIndex, index: segmentIndex + 1 };
  }

  private toggleTappedElement(input: PointerInput): void {
    const selectedIds = new Set(getElementIds(this.context.getSelectedElements()));
    const [tappedId] = getElementIds(findElementsAt(this.context, input));
    if (tappedId && !selectedIds.delete(tappedId)) selectedIds.add(tappedId);
    this.context.selectElements(Array.from(selectedIds));
  }

  private selectTappedElement(input: PointerInput): void {
    const { lastTap } = this.state;
    const hitIds = getElementIds(findElementsAt(this.context, input));
    const isRepeat =
      lastTap !== null && getScreenDistance(lastTap, input.screenPoint) <= REPEAT_TAP_RADIUS;
    const previousIndex = isRepeat ? hitIds.indexOf(this.getSingleElement()?.id ?? "") : -1;
    const index = (previousIndex + 1) % Math.max(hitIds.length, 1);
    this.store.setState({ mode: "default", part: null, lastTap: input.screenPoint });
    this.context.selectElements(hitIds.slice(index, index + 1), { openInspector: true });
  }
}
