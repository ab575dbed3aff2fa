import type { Point2, ScreenPoint } from "@/geometry/types";
import { getAngleBetween, getLength, getScreenDistance } from "@/geometry/vector2";

import type { NavigationStep } from "./viewport/viewport";

export interface Touch extends ScreenPoint {
  readonly id: number;
}

interface TouchTarget {
  beginPointer(point: ScreenPoint): void;
  movePointer(point: ScreenPoint): void;
  endPointer(point: ScreenPoint): void;
  cancelPointer(): void;
  navigateView(step: NavigationStep): void;
  endNavigation(): void;
  handleMultiTap(fingerCount: number): void;
  /** True when fingers only navigate. */
  isStylusOnly(): boolean;
}

/** A finger that stays within this many points of where it landed has tapped. */
export const TAP_SLOP = 8;

const MAX_MULTI_TAP_DURATION_MS = 400;

/** Fingers closer than this many points give no reliable scale or angle. */
const MIN_PINCH_SPAN = 10;

type GestureState =
  | { readonly phase: "idle" }
  | { readonly phase: "drawing"; readonly touchId: number; readonly isStylus: boolean }
  | { readonly phase: "navigating" }
  /** Fingers that remain after a stroke, such as a palm, do nothing. */
  | { readonly phase: "ignoring" };

function getCentroid(points: readonly ScreenPoint[]): ScreenPoint {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

function getSpan([first, second = first]: readonly ScreenPoint[]): Point2 {
  return [second.x - first.x, second.y - first.y];
}

function getNavigationStep(before: ScreenPoint[], after: ScreenPoint[]): NavigationStep {
  const previousSpan = getSpan(before);
  const span = getSpan(after);
  const isPinch = Math.min(getLength(previousSpan), getLength(span)) >= MIN_PINCH_SPAN;
  return {
    previousCenter: getCentroid(before),
    center: getCentroid(after),
    scale: isPinch ? getLength(span) / getLength(previousSpan) : 1,
    rotation: isPinch ? getAngleBetween(previousSpan, span) : 0,
  };
}

interface TrackedTouch {
  readonly start: ScreenPoint;
  current: ScreenPoint;
  /** Where the touch was at the last navigation step. */
  navigated: ScreenPoint;
}

/** Turns raw touches into one drawing pointer, navigation, or a tap of several fingers. */
export class TouchRouter {
  private state: GestureState = { phase: "idle" };
  private readonly touches = new Map<number, TrackedTouch>();
  private startTime = 0;
  private maxFingerCount = 0;
  private hasMoved = false;

  constructor(private readonly target: TouchTarget) {}

  hasActiveTouch(): boolean {
    return this.touches.size > 0;
  }

  hasReceivedTouch(): boolean {
    return this.maxFingerCount > 0;
  }

  handleTouchesDown(touches: readonly Touch[], isStylus = false): void {
    if (this.touches.size === 0) {
      this.startTime = Date.now();
      this.maxFingerCount = 0;
      this.hasMoved = false;
    }
    for (const touch of this.touches.values()) touch.navigated = touch.current;
    for (const touch of touches) {
      this.touches.set(touch.id, { start: touch, current: touch, navigated: touch });
    }
    this.maxFingerCount = Math.max(this.maxFingerCount, this.touches.size);

    if (this.canBeginDrawing(isStylus)) {
      if (this.state.phase === "navigating") this.target.endNavigation();
      this.state = { phase: "drawing", touchId: touches[0].id, isStylus };
      this.target.beginPointer(touches[0]);
    } else if (this.state.phase === "drawing") {
      const isPalm = this.state.isStylus && this.target.isStylusOnly();
      if (isPalm) return;
      this.target.cancelPointer();
      this.state = { phase: "navigating" };
    } else if (this.state.phase === "idle") {
      this.state = { phase: "navigating" };
    }
  }

  handleTouchesMove(touches: readonly Touch[]): void {
    for (const touch of touches) {
      const trackedTouch = this.touches.get(touch.id);
      if (!trackedTouch) continue;
      trackedTouch.current = touch;
      this.hasMoved ||= getScreenDistance(trackedTouch.start, touch) > TAP_SLOP;
      if (this.state.phase === "drawing" && this.state.touchId === touch.id) {
        this.target.movePointer(touch);
      }
    }
    if (this.state.phase === "navigating" && this.hasMoved) this.navigateView();
  }

  handleTouchesUp(touches: readonly Touch[]): void {
    for (const touch of touches) {
      this.touches.delete(touch.id);
      if (this.state.phase === "drawing" && this.state.touchId === touch.id) {
        this.state = { phase: "ignoring" };
        this.target.endPointer(touch);
      }
    }
    if (this.touches.size > 0) return;
    const wasNavigating = this.state.phase === "navigating";
    this.state = { phase: "idle" };
    if (!wasNavigating) return;
    this.target.endNavigation();
    const isTap = !this.hasMoved && Date.now() - this.startTime <= MAX_MULTI_TAP_DURATION_MS;
    if (isTap) this.target.handleMultiTap(this.maxFingerCount);
  }

  /** The system can reject a palm on its own, which leaves the stroke in progress. */
  handleTouchesCancelled(touches: readonly Touch[]): void {
    for (const touch of touches) this.touches.delete(touch.id);
    const isStillDrawing = this.state.phase === "drawing" && this.touches.has(this.state.touchId);
    if (!isStillDrawing) this.cancelTouches();
  }

  /** The system took the touches, as for an incoming call. */
  cancelTouches(): void {
    const { phase } = this.state;
    this.touches.clear();
    this.state = { phase: "idle" };
    if (phase === "drawing") this.target.cancelPointer();
    if (phase === "navigating") this.target.endNavigation();
  }

  /** Cancels the gesture if one of its touches landed at `point`. */
  cancelTouchesAt(point: ScreenPoint): void {
    const touches = Array.from(this.touches.values());
    if (touches.some(({ start }) => getScreenDistance(start, point) <= TAP_SLOP))
      this.cancelTouches();
  }

  /** With stylus only, the stylus draws even when a palm has landed before it. */
  private canBeginDrawing(isStylus: boolean): boolean {
    if (this.target.isStylusOnly()) return isStylus && this.state.phase !== "drawing";
    return this.touches.size === 1;
  }

  private navigateView(): void {
    const touches = Array.from(this.touches.values());
    const step = getNavigationStep(
      touches.map((touch) => touch.navigated),
      touches.map((touch) => touch.current),
    );
    for (const touch of touches) touch.navigated = touch.current;
    this.target.navigateView(step);
  }
}
