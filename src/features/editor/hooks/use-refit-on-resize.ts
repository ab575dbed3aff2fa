import { useEffect, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useEditor } from "../editor-context";

/** After a rotation, the bars report their new sizes over several frames. */
const REFIT_DELAY_MS = 150;

/** Frames the drawing again when the window changes its size, unless the user has moved the view. */
export function useRefitOnResize(): void {
  const { viewController } = useEditor();
  const { width } = useWindowDimensions();
  const { top, left } = useSafeAreaInsets();
  const isMounted = useRef(false);
  useEffect(() => {
    if (!isMounted.current) {
      isMounted.current = true;
      return;
    }
    const timeout = setTimeout(() => viewController.refitUnmovedViews(), REFIT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [viewController, width, top, left]);
}
