import { createTouchPair, ignoreSyntheticPointerCapture, type TouchPair } from "./touch-pair";

const RIGHT_BUTTON = 2;
const ZOOM_PER_WHEEL_PIXEL = 0.0025;
const WHEEL_IDLE_TIMEOUT_MS = 150;

/** A longer scroll continues with a new pinch, as fingers would. */
const MAX_PINCH_SCALE = 3;

export function findCanvas({ target }: Event): Element | null {
  return target instanceof Element ? target.closest('[data-testid="canvas"]') : null;
}

function installWheelPinch() {
  let touchPair: TouchPair | null = null;
  let scale = 1;
  let idleTimer: number | undefined;

  function endPinch() {
    touchPair?.release();
    touchPair = null;
    scale = 1;
  }

  function handleWheel(event: WheelEvent) {
    const canvas = findCanvas(event);
    if (!canvas) return;
    event.preventDefault();
    event.stopPropagation();
    if (event.buttons !== 0) return;

    touchPair ??= createTouchPair(canvas, event);
    scale *= Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL);
    touchPair.moveTo(0, 0, scale);

    window.clearTimeout(idleTimer);
    if (scale > MAX_PINCH_SCALE || scale < 1 / MAX_PINCH_SCALE) endPinch();
    else idleTimer = window.setTimeout(endPinch, WHEEL_IDLE_TIMEOUT_MS);
  }

  function handlePointerDown(event: PointerEvent) {
    if (event.isTrusted) endPinch();
  }

  window.addEventListener("wheel", handleWheel, { capture: true, passive: false });
  window.addEventListener("pointerdown", handlePointerDown, { capture: true });
}

function installRightDrag() {
  let drag: { touchPair: TouchPair; startX: number; startY: number } | null = null;

  function handlePointerEvent(event: PointerEvent) {
    if (event.pointerType !== "mouse") return;
    const canvas = findCanvas(event);
    if (canvas && event.type === "pointerdown" && event.button === RIGHT_BUTTON) {
      drag = { touchPair: createTouchPair(canvas, event), startX: event.x, startY: event.y };
    }
    if (!drag) return;

    event.stopPropagation();
    if (event.type === "pointermove") {
      drag.touchPair.moveTo(event.x - drag.startX, event.y - drag.startY, 1);
    } else if (event.type !== "pointerdown") {
      drag.touchPair.release();
      drag = null;
    }
  }

  for (const type of ["pointerdown", "pointermove", "pointerup", "pointercancel"] as const) {
    window.addEventListener(type, handlePointerEvent, { capture: true });
  }
  window.addEventListener("contextmenu", (event) => {
    if (findCanvas(event)) event.preventDefault();
  });
}

/** Over the Editor's canvas, the wheel becomes a pinch and a right-drag a two-finger drag. */
export function installMouseGestures(): void {
  ignoreSyntheticPointerCapture();
  installWheelPinch();
  installRightDrag();
}
