import { PathTool } from "../drawing/path-tool";
import type { PointerInput, TouchHandler } from "../tool";
import { createRefusalStep } from "./plan-input";

/** Collects a path in plan, and refuses the first touch on a vertical plane. */
export class LevelPathTool extends PathTool {
  override beginTouch(start: PointerInput): TouchHandler {
    if (this.context.getViewport().plane.kind === "ground") return super.beginTouch(start);
    return () => createRefusalStep("needs-level-plane");
  }
}
