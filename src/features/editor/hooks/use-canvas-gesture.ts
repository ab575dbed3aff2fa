import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Gesture, PointerType } from "react-native-gesture-handler";

import { showToast } from "@/components/toast";
import { useApp } from "@/features/app-shell/app-context";

import { useEditor } from "../editor-context";

/**
 * Sends raw touches to the touch router, because a pan's own updates lose the start of a stroke.
 * A pan carries them because it ends with the last finger. `Gesture.Manual` cannot be ended from
 * the JavaScript thread, and Android then reports the previous gesture's `pointerType`.
 */
export function useCanvasGesture() {
  const { t } = useTranslation();
  const { touchRouter } = useEditor();
  const { settingsStore } = useApp();

  return useMemo(() => {
    function offerStylusMode() {
      if (settingsStore.getState().isStylusOnly !== null) return;
      settingsStore.setState({ isStylusOnly: false });
      showToast(t("editor.stylusDetected"), "info", {
        label: t("editor.stylusOnly"),
        onPress: () => settingsStore.setState({ isStylusOnly: true }),
      });
    }

    return Gesture.Pan()
      .withTestId("canvas-gesture")
      .runOnJS(true)
      .shouldCancelWhenOutside(false)
      .onTouchesDown(({ changedTouches, pointerType }) => {
        // On Android, `pointerType` is that of the gesture's first touch.
        const isStylus = pointerType === PointerType.STYLUS;
        if (isStylus) offerStylusMode();
        touchRouter.handleTouchesDown(changedTouches, isStylus);
      })
      .onTouchesMove(({ changedTouches }) => touchRouter.handleTouchesMove(changedTouches))
      .onTouchesUp(({ changedTouches }) => touchRouter.handleTouchesUp(changedTouches))
      .onTouchesCancelled(({ changedTouches }) =>
        touchRouter.handleTouchesCancelled(changedTouches),
      )
      .onFinalize(() => touchRouter.cancelTouches());
  }, [touchRouter, settingsStore, t]);
}
