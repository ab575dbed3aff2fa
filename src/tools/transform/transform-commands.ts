import type { Matrix4 } from "@/geometry/types";
import { EditError } from "@/model/edit-error";
import { addElements, copyElements, transformElements } from "@/model/edits/element-edits";
import { includeHostedElements } from "@/model/edits/hosted-elements";
import { filterByType, getElementIds } from "@/model/elements";
import type { ResolvedElement } from "@/model/resolved-elements";

import type { Draft } from "../draft";
import type { PointerInput, ToolContext, TouchStep } from "../tool";

export interface TransformStep {
  readonly matrix: Matrix4;
  readonly draft: Draft;
}

/** Gives the transform for each position of one drag. */
export type TransformTracker = (input: PointerInput) => TransformStep;

/** Refuses a selection of nothing but moldings around rooms, which have no position of their own. */
export function assertTransformable(elements: readonly ResolvedElement[]): void {
  const roomMoldings = filterByType(elements, "molding").filter(({ hostId }) => hostId !== null);
  if (roomMoldings.length > 0 && roomMoldings.length === elements.length) {
    throw new EditError("molding-follows-room");
  }
}

/** Transforms `elements`, or copies of them, and selects the result. */
export function commitTransform(
  context: ToolContext,
  elements: readonly ResolvedElement[],
  matrix: Matrix4,
  isCopy = false,
): void {
  assertTransformable(elements);
  if (isCopy) {
    const originals = includeHostedElements(context.getProject(), elements);
    const copies = copyElements(originals, matrix, context.createId);
    context.applyEdit("copy", (project) => addElements(project, copies));
    context.selectElements(getElementIds(copies.slice(0, elements.length)));
  } else {
    context.applyEdit("transform", (project) => transformElements(project, elements, matrix));
    context.selectElements(getElementIds(elements));
  }
}

export function previewTransform(
  context: ToolContext,
  elements: readonly ResolvedElement[],
  { matrix, draft }: TransformStep,
  isCopy = false,
): TouchStep {
  return {
    draft: { ...draft, previewElements: elements, previewTransform: matrix },
    commit: () => commitTransform(context, elements, matrix, isCopy),
  };
}
