import { toPlanePoint } from "@/geometry/plane";
import type { Plane, Point2, Point3, ScreenPoint } from "@/geometry/types";
import { getScreenDistance } from "@/geometry/vector2";
import { getDistance3 } from "@/geometry/vector3";
import { EditError } from "@/model/edit-error";
import { areItemsIdentical } from "@/model/identity-cache";
import type { Haptics } from "@/services/services";
import type { Draft } from "@/tools/draft";
import type { PointerInput, Tool, ToolContext, TouchHandler } from "@/tools/tool";
import { createTools, type ToolId, type Tools } from "@/tools/tool-set";
import { TAP_SLOP } from "@/tools/touch-router";

import type { FeedbackStore, ToolStore } from "./tool-store";

const RECENT_SNAP_POINT_COUNT = 3;
const PLANE_PICKER_IDS: readonly ToolId[] = ["linePlane", "facePlane"];

interface ActiveTouch {
  readonly start: ScreenPoint;
  readonly handler: TouchHandler;
  /** What `handler` was created from. */
  readonly dependencies: readonly unknown[];
  hasMoved: boolean;
}

interface ToolControllerOptions {
  readonly context: ToolContext;
  readonly toolStore: ToolStore;
  readonly feedbackStore: FeedbackStore;
  readonly haptics: Haptics;
  readonly onPlanePicked: (plane: Plane) => void;
}

/** Sends the drawing pointer to the active tool, and publishes its drafts and refusals. */
export class ToolController {
  readonly tools: Tools;
  private touch: ActiveTouch | null = null;
  private previousToolId: ToolId = "select";
  private recentSnapPoints: readonly Point3[] = [];

  constructor(private readonly options: ToolControllerOptions) {
    this.tools = createTools(options.context, (plane) => {
      options.onPlanePicked(plane);
      this.restorePreviousTool();
    });
    for (const tool of Object.values<Tool>(this.tools))
      tool.store.subscribe(() => this.refreshDraft());
  }

  getActiveTool(): Tool {
    const { activeToolId, temporaryTool } = this.options.toolStore.getState();
    return temporaryTool ?? this.tools[activeToolId];
  }

  /** A tool that refuses to finish its draft keeps it, for when the user returns to that tool. */
  activateTool(toolId: ToolId): void {
    const { toolStore } = this.options;
    const { activeToolId } = toolStore.getState();
    this.activateTemporaryTool(null);
    if (toolId === activeToolId) return;
    this.runCommand(() => this.getActiveTool().deactivate());
    const wasPickingPlane = PLANE_PICKER_IDS.includes(activeToolId);
    if (!wasPickingPlane) this.previousToolId = activeToolId;
    toolStore.setState({ activeToolId: toolId, isInspectorOpen: false });
    if (wasPickingPlane && toolId === this.previousToolId) this.getActiveTool().resume();
    else this.getActiveTool().activate();
    this.cancelPointer();
  }

  /** Null returns the touches to the toolbar's tool, which keeps its draft meanwhile. */
  activateTemporaryTool(temporaryTool: Tool | null): void {
    this.options.toolStore.setState({ temporaryTool });
    this.refreshDraft();
  }

  restorePreviousTool(): void {
    this.activateTool(this.previousToolId);
  }

  /** Runs `command` and publishes its refusal, if any. Returns true when it succeeded. */
  runCommand(command: () => void): boolean {
    const { feedbackStore, haptics } = this.options;
    feedbackStore.setState({ refusal: null });
    try {
      command();
      return true;
    } catch (error) {
      if (!(error instanceof EditError)) throw error;
      haptics.playFeedback("warning");
      feedbackStore.setState({ refusal: error });
      return false;
    } finally {
      this.refreshDraft();
    }
  }

  beginPointer(start: ScreenPoint): void {
    this.options.feedbackStore.setState({ refusal: null });
    const handler = this.getActiveTool().beginTouch(this.createInput(start, false));
    this.touch = { start, handler, dependencies: this.getTouchDependencies(), hasMoved: false };
    this.movePointer(start);
  }

  movePointer(screenPoint: ScreenPoint): void {
    if (this.touch) this.advanceTouch(this.touch, screenPoint);
  }

  endPointer(screenPoint: ScreenPoint): void {
    if (!this.touch) return;
    const { commit } = this.advanceTouch(this.touch, screenPoint);
    this.touch = null;
    this.runCommand(() => commit?.());
  }

  cancelPointer(): void {
    this.touch = null;
    this.options.feedbackStore.setState({ readout: null });
    this.refreshDraft();
  }

  /** Drops stale input, and publishes the active tool's resting draft unless a finger is drawing. */
  refreshDraft(): void {
    if (this.touch && areItemsIdentical(this.touch.dependencies, this.getTouchDependencies()))
      return;
    this.touch = null;
    const tool = this.getActiveTool();
    tool.dropStaleInput();
    const draft = tool.getDraft();
    this.options.feedbackStore.setState(({ readout }) => ({
      draft,
      readout: draft.readout ?? (tool.keepsReadout ? readout : null),
    }));
  }

  getRecentSnapPoints(): Point2[] {
    const { plane } = this.options.context.getViewport();
    return this.recentSnapPoints.map((point) => toPlanePoint(plane, point));
  }

  /** A second finger can change these, by pressing Undo or the view switcher during a drag. */
  private getTouchDependencies(): unknown[] {
    const { context } = this.options;
    const { plane, isPerspective } = context.getViewport();
    return [context.getProject(), plane, isPerspective];
  }

  private createInput(screenPoint: ScreenPoint, hasMoved: boolean): PointerInput {
    return {
      screenPoint,
      hasMoved,
      point: this.options.context.getViewport().toPlanePoint(screenPoint),
    };
  }

  private advanceTouch(touch: ActiveTouch, screenPoint: ScreenPoint) {
    touch.hasMoved ||= getScreenDistance(touch.start, screenPoint) > TAP_SLOP;
    const step = touch.handler(this.createInput(screenPoint, touch.hasMoved));
    this.recordSnap(step.draft.cursor);
    this.options.feedbackStore.setState({ draft: step.draft, readout: step.draft.readout ?? null });
    return step;
  }

  /** A new snap other than the grid gives a haptic. A snapped point then supplies guides. */
  private recordSnap(cursor: Draft["cursor"]): void {
    if (!cursor?.snapKind || cursor.snapKind === "grid") return;
    const previousCursor = this.options.feedbackStore.getState().draft.cursor;
    const isPointSnap = cursor.snapKind === "endpoint" || cursor.snapKind === "midpoint";
    const isSamePoint = (point: Point3) => getDistance3(point, cursor.point) === 0;
    if (
      previousCursor?.snapKind === cursor.snapKind &&
      (!isPointSnap || isSamePoint(previousCursor.point))
    ) {
      return;
    }
    this.options.haptics.playFeedback("selection");
    if (!isPointSnap) return;
    const otherPoints = this.recentSnapPoints.filter((point) => !isSamePoint(point));
    this.recentSnapPoints = [...otherPoints, cursor.point].slice(-RECENT_SNAP_POINT_COUNT);
  }
}
