import type { Editor } from "@/store/editor";
import { ImageScaleTool } from "@/tools/transform/image-scale-tool";

/** Gives the canvas to the two-point scale tool, for which `<ImageScaleOptions>` then shows. */
export function startImageScaling({ context, toolController }: Editor, imageId: string): void {
  context.selectElements([]);
  toolController.activateTemporaryTool(new ImageScaleTool(context, imageId));
}
