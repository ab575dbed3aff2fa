import { getBounds3Center } from "@/geometry/bounds3";
import { straightenPolyline } from "@/geometry/freehand/straighten";
import { createAxisScale, createTranslation, transformVector3 } from "@/geometry/matrix4";
import { offsetPolyline } from "@/geometry/offset";
import { getPlaneAxes, getPlaneMatrix } from "@/geometry/plane";
import type { Matrix4, Point2 } from "@/geometry/types";
import { getUnitVector, scaleVector } from "@/geometry/vector2";
import { roundPoint3 } from "@/geometry/vector3";
import { getWorldBounds } from "@/meshes/element-mesh";
import { getNearerCornerIndex } from "@/model/building/opening";
import type { ResolvedOpening } from "@/model/building/opening-fit";
import { type BooleanOperation, combineContours } from "@/model/contour-boolean";
import { EditError } from "@/model/edit-error";
import {
  addElements,
  copyElements,
  removeElements,
  replaceElements,
} from "@/model/edits/element-edits";
import { includeHostedElements } from "@/model/edits/hosted-elements";
import { filterByType, getElementIds } from "@/model/elements";
import { MAX_ARRAY_ELEMENT_COUNT } from "@/model/limits";
import { filterClosedStrokes, setStrokePolyline } from "@/model/stroke";
import { assertPositiveLength } from "@/model/validation";

import { snapLength } from "../point-input";
import type { ToolContext } from "../tool";
import { assertTransformable, commitTransform } from "../transform/transform-commands";

/** A duplicate appears this many screen points to the right of and below its original. */
const DUPLICATE_SCREEN_OFFSET = 24;

/** A duplicate of an opening leaves this many metres of wall beside its original. */
const DUPLICATE_OPENING_GAP = 0.2;

function createOpeningStep(opening: ResolvedOpening): Matrix4 {
  const sign = getNearerCornerIndex(opening) === 0 ? 1 : -1;
  const distance = sign * (opening.width + DUPLICATE_OPENING_GAP);
  return createTranslation(transformVector3(opening.frame, [distance, 0, 0]));
}

function getSelectionWithHosted(context: ToolContext) {
  return includeHostedElements(context.getProject(), context.getSelectedElements());
}

function createPlaneTranslation(context: ToolContext, [u, v]: Point2): Matrix4 {
  const planeMatrix = getPlaneMatrix(context.getViewport().plane);
  return createTranslation(roundPoint3(transformVector3(planeMatrix, [u, v, 0])));
}

export function deleteSelection(context: ToolContext): void {
  const elements = context.getSelectedElements();
  context.applyEdit("delete", (project) => removeElements(project, elements));
  context.selectElements([]);
}

export function duplicateSelection(context: ToolContext): void {
  const elements = context.getSelectedElements();
  if (elements.length === 1 && elements[0].elementType === "opening") {
    commitTransform(context, elements, createOpeningStep(elements[0]), true);
    return;
  }
  const center = getBounds3Center(getWorldBounds(elements));
  const distance = DUPLICATE_SCREEN_OFFSET / context.getViewport().getPixelsPerMeter(center);
  const offset = snapLength(context, distance) || distance;
  commitTransform(context, elements, createPlaneTranslation(context, [offset, -offset]), true);
}

/** Reverses the working plane's `axisName` direction about the selection's centre. */
export function mirrorSelection(context: ToolContext, axisName: "u" | "v"): void {
  const elements = context.getSelectedElements();
  const axis = getPlaneAxes(context.getViewport().plane)[axisName];
  commitTransform(
    context,
    elements,
    createAxisScale(getBounds3Center(getWorldBounds(elements)), axis, -1),
  );
}

export function assertValidArrayCount(context: ToolContext, count: number): void {
  const maxCount = Math.floor(MAX_ARRAY_ELEMENT_COUNT / getSelectionWithHosted(context).length);
  if (!Number.isInteger(count) || count < 2 || count > maxCount) {
    throw new EditError("array-count-out-of-range", { maxCount });
  }
}

/** `count` includes the original. */
export function createLinearArray(
  context: ToolContext,
  count: number,
  spacing: number,
  angleDegrees: number,
): void {
  assertValidArrayCount(context, count);
  assertPositiveLength(Math.abs(spacing));
  assertTransformable(context.getSelectedElements());
  const elements = getSelectionWithHosted(context);
  const copies = Array.from({ length: count - 1 }, (_, index) => {
    const offset = scaleVector(getUnitVector(angleDegrees), spacing * (index + 1));
    return copyElements(elements, createPlaneTranslation(context, offset), context.createId);
  }).flat();
  context.applyEdit("array", (project) => addElements(project, copies));
  context.selectElements(getElementIds(elements).concat(getElementIds(copies)));
}

/** Adds a parallel copy of each selected stroke: outside a closed one, or left of an open one. */
export function offsetSelection(context: ToolContext, distance: number): void {
  assertPositiveLength(Math.abs(distance));
  const copies = filterByType(context.getSelectedElements(), "stroke").map((stroke) => {
    const points = offsetPolyline(stroke, distance);
    if (!points) throw new EditError("nothing-left");
    return setStrokePolyline(
      { ...stroke, id: context.createId() },
      { points, closed: stroke.closed },
    );
  });
  context.applyEdit("offset", (project) => addElements(project, copies));
  context.selectElements(getElementIds(copies));
}

export function straightenSelection(context: ToolContext): void {
  const strokes = filterByType(context.getSelectedElements(), "stroke")
    .filter((stroke) => stroke.kind === "freehand")
    .map((stroke) =>
      setStrokePolyline({ ...stroke, kind: "polyline" }, straightenPolyline(stroke).polyline),
    );
  context.applyEdit("straighten", (project) => replaceElements(project, strokes));
}

export function combineSelection(context: ToolContext, operation: BooleanOperation): void {
  const strokes = filterClosedStrokes(context.getSelectedElements());
  const result = combineContours(strokes, operation, context.createId);
  context.applyEdit(operation, (project) => addElements(removeElements(project, strokes), result));
  context.selectElements(getElementIds(result));
}
