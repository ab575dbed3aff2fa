import { clampNumber } from "@/geometry/scalar";

const POINTER_IDS = [9001, 9002];

/** Half the distance between the touches when they start, in CSS pixels. */
const START_RADIUS = 60;

/** A pair that moves less than this could count as a two-finger tap, which is Undo. */
const MIN_MOVEMENT = 13;

/** Two synthetic touches, side by side. They are not sent until they have clearly moved. */
export interface TouchPair {
  /** The offset and the scale are relative to the start. */
  moveTo(offsetX: number, offsetY: number, scale: number): void;
  release(): void;
}

/** The browser throws when gesture-handler captures a pointer that no device has produced. */
export function ignoreSyntheticPointerCapture(): void {
  for (const name of ["setPointerCapture", "releasePointerCapture"] as const) {
    const original = Element.prototype[name];
    Element.prototype[name] = function (pointerId) {
      if (!POINTER_IDS.includes(pointerId)) original.call(this, pointerId);
    };
  }
}

export function createTouchPair(target: Element, { clientX, clientY }: MouseEvent): TouchPair {
  const { left, right } = target.getBoundingClientRect();
  const startX = clampNumber(clientX, left + START_RADIUS, right - START_RADIUS);
  let pose = { x: startX, y: clientY, radius: START_RADIUS };
  let isDown = false;

  function dispatchPointerEvents(type: "pointerdown" | "pointermove" | "pointerup") {
    POINTER_IDS.forEach((pointerId, index) => {
      target.dispatchEvent(
        new PointerEvent(type, {
          bubbles: true,
          pointerId,
          pointerType: "touch",
          buttons: type === "pointerup" ? 0 : 1,
          clientX: pose.x + (index === 0 ? -pose.radius : pose.radius),
          clientY: pose.y,
        }),
      );
    });
  }

  return {
    moveTo(offsetX, offsetY, scale) {
      const radius = START_RADIUS * scale;
      if (!isDown) {
        if (Math.hypot(offsetX, offsetY, radius - START_RADIUS) < MIN_MOVEMENT) return;
        dispatchPointerEvents("pointerdown");
        isDown = true;
      }
      pose = { x: startX + offsetX, y: clientY + offsetY, radius };
      dispatchPointerEvents("pointermove");
    },

    release() {
      if (isDown) dispatchPointerEvents("pointerup");
    },
  };
}
