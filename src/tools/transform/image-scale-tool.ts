import { getFrameNormal, getFrameOrigin } from "@/geometry/frame";
import { createUniformScale } from "@/geometry/matrix4";
import { intersectRayWithPlane, toWorldPoint } from "@/geometry/plane";
import type { Point3 } from "@/geometry/types";
import { getDistance3 } from "@/geometry/vector3";
import { transformElements } from "@/model/edits/element-edits";
import type { ReferenceImage } from "@/model/schemas/elements";
import { assertPositiveLength, assertValidScaleFactor } from "@/model/validation";

import type { Draft, DraftShape } from "../draft";
import { isDrag } from "../point-input";
import { type PointerInput, Tool, type ToolContext, type TouchHandler } from "../tool";

function createShapes(points: readonly Point3[]): DraftShape[] {
  return [
    { kind: "path", rings: [points], closed: false, tone: "selection" },
    ...points.map((point): DraftShape => ({ kind: "handle", point, style: "vertex" })),
  ];
}

/** Scales an image from two of its points and their real distance. The points never snap. */
export class ImageScaleTool extends Tool<{ readonly points: readonly Point3[] }> {
  constructor(
    context: ToolContext,
    readonly imageId: string,
  ) {
    super(context, { points: [] });
  }

  beginTouch(start: PointerInput): TouchHandler {
    const placedPoints = this.state.points.slice(0, 1);
    return (input) => {
      const isFirstDrag = placedPoints.length === 0 && isDrag(start, input);
      const point = this.getImagePoint(input);
      const points = [...(isFirstDrag ? [this.getImagePoint(start)] : placedPoints), point];
      return {
        draft: { shapes: createShapes(points), cursor: { point, snapKind: null } },
        commit: () => {
          if (points.length === 2) assertPositiveLength(getDistance3(points[0], points[1]));
          this.store.setState({ points });
        },
      };
    };
  }

  override getDraft(): Draft {
    return { shapes: createShapes(this.state.points) };
  }

  override hasPendingInput(): boolean {
    return this.state.points.length > 0;
  }

  override undoStep(): void {
    this.store.setState({ points: this.state.points.slice(0, -1) });
  }

  /** Scales the image about the first point, until the second is `distance` metres from it. */
  applyDistance(distance: number): void {
    assertPositiveLength(distance);
    const [start, end] = this.state.points;
    const factor = distance / getDistance3(start, end);
    assertValidScaleFactor(factor);
    this.context.applyEdit("set-scale", (project) =>
      transformElements(project, [this.getImage()], createUniformScale(start, factor)),
    );
  }

  private getImage(): ReferenceImage {
    const image = this.context.getProject().referenceImages.find(({ id }) => id === this.imageId);
    if (!image) throw new Error(`No reference image has imageId ${this.imageId}`);
    return image;
  }

  /** In Perspective the image can lie off the working plane. */
  private getImagePoint({ screenPoint, point }: PointerInput): Point3 {
    const viewport = this.context.getViewport();
    const { transform } = this.getImage();
    const imagePlane = { origin: getFrameOrigin(transform), normal: getFrameNormal(transform) };
    return (
      intersectRayWithPlane(viewport.getRay(screenPoint), imagePlane) ??
      toWorldPoint(viewport.plane, point)
    );
  }
}
