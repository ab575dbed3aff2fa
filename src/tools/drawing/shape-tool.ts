import { arePlanesCoincident, getPlaneMatrix, toPlanePoint, toWorldPoint } from "@/geometry/plane";
import { createCircle, createRectangle, sampleEllipse } from "@/geometry/shapes";
import type { Contour, Plane, Point2 } from "@/geometry/types";
import {
  addVectors,
  getDistance,
  getMidpoint,
  roundPoint,
  subtractVectors,
} from "@/geometry/vector2";
import { assertContourHasArea, assertPositiveLength } from "@/model/validation";

import {
  addSnapFeedback,
  createAreaShape,
  createHandleShape,
  createLengthShape,
  createPathShape,
  type Draft,
  type DraftShape,
  EMPTY_DRAFT,
} from "../draft";
import { isDrag, snapPoint } from "../point-input";
import { type PointerInput, Tool, type ToolContext, type TouchHandler } from "../tool";

type ShapeKind = "rectangle" | "circle" | "ellipse";

interface ShapeState {
  /** A circle's centre, or the first corner of another shape's bounds. */
  readonly origin: { readonly plane: Plane; readonly point: Point2 } | null;
}

function createShapeContour(kind: ShapeKind, origin: Point2, point: Point2): Contour {
  if (kind === "rectangle") return createRectangle(origin, point);
  if (kind === "circle") return createCircle(origin, getDistance(origin, point));
  const [width, depth] = subtractVectors(point, origin);
  return sampleEllipse({
    center: getMidpoint(origin, point),
    firstAxis: [Math.abs(width) / 2, 0],
    secondAxis: [0, Math.abs(depth) / 2],
  });
}

/** Shows a circle's diameter, or the sides of the bounds that lie away from the finger. */
function createSizeShapes(
  kind: ShapeKind,
  plane: Plane,
  origin: Point2,
  point: Point2,
): DraftShape[] {
  if (kind === "circle") {
    const oppositePoint = subtractVectors(origin, subtractVectors(point, origin));
    return [
      createPathShape(plane, { points: [oppositePoint, point], closed: false }, { isDashed: true }),
      createLengthShape(plane, point, oppositePoint),
    ];
  }
  const [, alongU, , alongV] = createRectangle(origin, point);
  const isCounterClockwise = (point[0] - origin[0]) * (point[1] - origin[1]) > 0;
  const [incoming, outgoing] = isCounterClockwise ? [alongV, alongU] : [alongU, alongV];
  return [createLengthShape(plane, incoming, origin), createLengthShape(plane, origin, outgoing)];
}

/** Draws a rectangle, circle or ellipse by one drag, two taps, or a tap and typed sizes. */
export class ShapeTool extends Tool<ShapeState> {
  constructor(
    context: ToolContext,
    readonly kind: ShapeKind,
    private readonly onComplete: (plane: Plane, contour: Contour) => void,
  ) {
    super(context, { origin: null });
  }

  beginTouch(start: PointerInput): TouchHandler {
    const { context, kind } = this;
    const { plane } = context.getViewport();
    const placedOrigin = this.getOriginOnPlane(plane);
    const startPoint = snapPoint(context, start.point).point;
    return (input) => {
      const origin = placedOrigin ?? (isDrag(start, input) ? startPoint : undefined);
      const snap = snapPoint(context, input.point, {
        anchor: kind === "circle" ? origin : undefined,
      });
      if (!origin) {
        return {
          draft: addSnapFeedback({ shapes: [createHandleShape(plane, snap.point)] }, plane, snap),
          commit: () => {
            context.assertActiveLayerEditable();
            this.store.setState({ origin: { plane, point: snap.point } });
          },
        };
      }
      const boundary = createShapeContour(kind, origin, snap.point);
      const draft: Draft = {
        shapes: [
          createAreaShape(plane, { boundary, holes: [] }),
          createHandleShape(plane, origin),
          ...createSizeShapes(kind, plane, origin, snap.point),
        ],
        readout: { distance: getDistance(origin, snap.point) },
      };
      return {
        draft: addSnapFeedback(draft, plane, snap),
        commit: () => this.completeShape(plane, boundary),
      };
    };
  }

  override getDraft(): Draft {
    const { origin } = this.state;
    return origin
      ? { shapes: [createHandleShape(origin.plane, origin.point, "active")] }
      : EMPTY_DRAFT;
  }

  override deactivate(): void {
    this.undoStep();
  }

  override hasPendingInput(): boolean {
    return this.state.origin !== null;
  }

  override undoStep(): void {
    this.store.setState({ origin: null });
  }

  /** Completes the shape from its placed origin. A circle takes `width` as its diameter. */
  completeWithSize(width: number, depth: number): void {
    const { origin } = this.state;
    if (!origin) return;
    assertPositiveLength(Math.min(Math.abs(width), Math.abs(depth)));
    const offset: Point2 = this.kind === "circle" ? [width / 2, 0] : [width, depth];
    const point = roundPoint(addVectors(origin.point, offset));
    this.completeShape(origin.plane, createShapeContour(this.kind, origin.point, point));
  }

  private completeShape(plane: Plane, contour: Contour): void {
    assertContourHasArea(contour, getPlaneMatrix(plane));
    this.onComplete(plane, contour);
    this.store.setState({ origin: null });
  }

  private getOriginOnPlane(plane: Plane): Point2 | null {
    const { origin } = this.state;
    if (!origin || !arePlanesCoincident(plane, origin.plane)) return null;
    return toPlanePoint(plane, toWorldPoint(origin.plane, origin.point));
  }
}
