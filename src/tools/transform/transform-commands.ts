import type { Matrix4 } from "@/geometry/types";
import { addElements, copyElements, transformElements } from "@/model/edits/element-edits";
import { getElementIds } from "@/model/elements";
import type { ResolvedElement } from "@/model/resolved-elements";

import type { Draft } from "../draft";
import type { PointerInput, ToolContext, TouchStep } from "../tool";

export interface TransformStep {
  readonly matrix: Matrix4;
  readonly draft: Draft;
}

/** Gives the transform for each position of one drag. */
export type TransformTracker = (input: PointerInput) => TransformStep;

/** Transforms `elements`, or copies of them, and selects the result. */
export function commitTransform(
  context: ToolContext,
  elements: readonly ResolvedElement[],
  matrix: Matrix4,
  isCopy = false,
): void {
  if (isCopy) {
    const copies = copyElements(elements, matrix, context.createId);
    context.applyEdit("copy", (project) => addElements(project, copies));
    context.selectElements(getElementIds(copies));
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
