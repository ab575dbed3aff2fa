import { findCanvas } from "./mouse-gestures";

/**
 * A browser follows a tap with a click at the same position, and a phone does not. That click would
 * press a control that the tap has moved under the finger, as when the Inspector opens.
 */
export function suppressCanvasClicks(): void {
  function preventClick(event: TouchEvent) {
    if (findCanvas(event) && event.cancelable) event.preventDefault();
  }
  document.addEventListener("touchend", preventClick, { capture: true });
}
