import { createStore, type StoreApi } from "zustand/vanilla";

import type { DrawingIndex } from "@/display-list/drawing-index";
import type { Point2, ScreenPoint } from "@/geometry/types";
import type { MeshIndex } from "@/meshes/mesh-index";
import type { ElementIdentity } from "@/model/elements";
import type { Edit, IdFactory } from "@/model/project";
import type { ResolvedElement } from "@/model/resolved-elements";
import type { Project } from "@/model/schemas/project";
import type { StrokeStyle } from "@/model/stroke";

import { type Draft, EMPTY_DRAFT } from "./draft";
import type { SnapSettings } from "./snapping/types";
import type { Viewport } from "./viewport/viewport";

/** The choices that all tools share. */
export interface DraftingOptions {
  readonly snapSettings: SnapSettings;
  readonly isOrthogonal: boolean;
  readonly strokeStyle: StrokeStyle;
}

/** What a tool can read and change. */
export interface ToolContext {
  getProject(): Project;
  getVisibleElements(): readonly ResolvedElement[];
  getSelectedElements(): readonly ResolvedElement[];
  getViewport(): Viewport;
  /** The display list of the working plane. */
  getDrawingIndex(): DrawingIndex;
  /** The visible elements in space. The first call builds the meshes of them all. */
  getMeshIndex(): MeshIndex;
  /** The same for only the walls and solids. */
  getHostIndex(): MeshIndex;
  getOptions(): DraftingOptions;
  /** In screen points. */
  getSnapTolerance(): number;
  /** The endpoints and midpoints that the finger snapped to last, on the working plane. */
  getRecentSnapPoints(): readonly Point2[];
  readonly createId: IdFactory;
  /** Returns a new id on the active layer. */
  createIdentity(): ElementIdentity;
  /** Refuses a first point when the active layer is locked or hidden. */
  assertActiveLayerEditable(): void;
  /** Applies `edit` as one undo step. */
  applyEdit(operation: string, edit: Edit): void;
  selectElements(elementIds: readonly string[], options?: { openInspector?: boolean }): void;
}

export interface PointerInput {
  readonly screenPoint: ScreenPoint;
  /** On the working plane, before snapping. */
  readonly point: Point2;
  /** False for as long as the touch can still be a tap. */
  readonly hasMoved: boolean;
}

export interface TouchStep {
  readonly draft: Draft;
  /** Runs if the finger lifts here. It throws an `EditError` to refuse. */
  readonly commit?: () => void;
}

/**
 * Receives each position of one touch. It changes neither the project nor its tool's state, so a
 * touch is cancelled by dropping its handler.
 */
export type TouchHandler = (input: PointerInput) => TouchStep;

/** A state machine that turns touches into drafts and edits. Its option bar observes `store`. */
export abstract class Tool<State extends object = object> {
  readonly store: StoreApi<State>;

  /** True when the readout of a drag is its result, and so stays after the finger lifts. */
  readonly keepsReadout: boolean = false;

  constructor(
    protected readonly context: ToolContext,
    initialState: State,
  ) {
    this.store = createStore(() => initialState);
  }

  protected get state(): State {
    return this.store.getState();
  }

  abstract beginTouch(start: PointerInput): TouchHandler;

  /** Returns what the tool shows while no finger is down. */
  getDraft(): Draft {
    return EMPTY_DRAFT;
  }

  activate(): void {}

  /** Called instead of `activate` when the tool returns after a plane has been picked. */
  resume(): void {
    this.activate();
  }

  deactivate(): void {}

  /** True while the tool holds placed points. Undo then calls `undoStep` instead of the history. */
  hasPendingInput(): boolean {
    return false;
  }

  undoStep(): void {}

  /** Discards pending input that refers to elements that have since changed. */
  dropStaleInput(): void {}
}
