import {
  ANIMATION_SOURCE,
  ANIMATION_STATUS,
  type GestureEventHandlerCallbackType,
  useBottomSheetInternal,
  useGestureEventsHandlersDefault,
} from "@gorhom/bottom-sheet";
import { useCallback } from "react";

/**
 * @gorhom/bottom-sheet 5.2 records its snap index only when an animation completes. A drag that ends
 * at the top needs no animation, so the next layout change would collapse the sheet again. These
 * handlers complete such a drag with an animation of zero duration.
 */
export function useSheetGestureHandlers() {
  const { handleOnEnd: endDrag, ...otherHandlers } = useGestureEventsHandlersDefault();
  const { animatedAnimationState, animatedDetentsState, animatedPosition, animateToPosition } =
    useBottomSheetInternal();

  const handleOnEnd = useCallback<GestureEventHandlerCallbackType>(
    (source, event) => {
      "worklet";
      endDrag(source, event);
      const position = animatedPosition.get();
      const isAnimating = animatedAnimationState.get().status === ANIMATION_STATUS.RUNNING;
      if (isAnimating || position !== animatedDetentsState.get().highestDetentPosition) return;
      // `animateToPosition` ignores a target that equals the current position.
      animatedPosition.set(position + 1);
      animateToPosition(position, ANIMATION_SOURCE.GESTURE, 0, { duration: 0 });
    },
    [endDrag, animatedAnimationState, animatedDetentsState, animatedPosition, animateToPosition],
  );

  return { ...otherHandlers, handleOnEnd };
}
