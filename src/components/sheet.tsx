import BottomSheet from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { BACKDROP_OPACITY } from "@/constants/layout";

import { Backdrop } from "./backdrop";
import { ScreenPortal } from "./screen-portal";
import { SheetBackground } from "./sheet-background";
import { SHEET_HANDLE_HEIGHT, SheetHandle, SheetHandleContext } from "./sheet-handle";
import { SheetScrollView } from "./sheet-scroll-view";
import { SHEET_TITLE_BAR_HEIGHT, SheetTitleBar } from "./sheet-title-bar";
import { useBackButton } from "./use-back-button";
import { useIsTopSheet } from "./use-is-top-sheet";
import { useModalEffect } from "./use-modal-effect";
import { useSheetFrame } from "./use-sheet-frame";
import { useSheetGestureHandlers } from "./use-sheet-gesture-handlers";

/** Slightly underdamped, so that it ends on first reaching its target, after about 250 ms. */
const SPRING_CONFIG = { damping: 27, stiffness: 380, mass: 0.6, overshootClamping: true };
const CLOSE_DURATION_MS = 150;

/** An expanded collapsible sheet leaves the rest of the height to its subject. */
const COLLAPSIBLE_HEIGHT_FRACTION = 0.59;

/**
 * The library ignores a move to position 0 or to its current position, and then finishes a stale
 * animation. A fraction gives a full sheet a different, non-zero position at each available height.
 */
const MAX_HEIGHT_FRACTION = 0.98;

/** The part of the window that a sheet covers, in points from each edge. */
export interface SheetCoverage {
  readonly bottom: number;
  readonly right: number;
}

export interface SheetProps {
  /** Without it, the sheet has no title bar. */
  title?: string;
  /** The parent unmounts the sheet in response. */
  onClose: () => void;
  /** `done` is the round confirm button of a sheet whose edits apply at once. */
  closeButton?: "close" | "done";
  /** `clear` closes on an outside tap without dimming. With `none`, the screen stays usable. */
  backdrop?: "dimmed" | "clear" | "none";
  /** False leaves only the close and back buttons, for a sheet that holds unsaved input. */
  isDismissible?: boolean;
  /** False leaves dragging to the handle, for content that has vertical drags of its own. */
  isContentDraggable?: boolean;
  /** The sheet opens at this height, and a drag expands it to its content. */
  collapsedHeight?: number;
  onCoverageChange?: (coverage: SheetCoverage) => void;
  children: ReactNode;
}

/**
 * The app's one bottom sheet, which is a side panel in a wide window. It is open while mounted.
 * Its children update one render late, so the state of a text field belongs inside them.
 */
export function Sheet(props: SheetProps) {
  return (
    <ScreenPortal>
      <SheetPanel {...props} />
    </ScreenPortal>
  );
}

function SheetPanel({
  title,
  onClose,
  closeButton = "close",
  backdrop = "dimmed",
  isDismissible = true,
  isContentDraggable = true,
  collapsedHeight,
  onCoverageChange,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const isModal = useIsTopSheet() && backdrop === "dimmed";
  const frame = useSheetFrame();
  const isSidePanel = frame.placement !== "bottom";
  const sheetRef = useRef<BottomSheet>(null);
  const [isClosing, setIsClosing] = useState(false);

  const { animatedIndex, animatedPosition, snappedTop } = useSheetPosition();
  const maxOpacity = backdrop === "dimmed" ? BACKDROP_OPACITY : 0;
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, animatedIndex.get() + 1) * maxOpacity,
  }));

  const notifyClosed = useEffectEvent(onClose);
  useEffect(() => {
    if (!isClosing) return;
    sheetRef.current?.close({ duration: CLOSE_DURATION_MS });
    const timeout = setTimeout(() => notifyClosed(), CLOSE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isClosing]);

  const closeSheet = () => setIsClosing(true);
  useBackButton(closeSheet);
  useModalEffect(isModal);

  const isCollapsible = collapsedHeight !== undefined && !isSidePanel;
  const snapPoints = useMemo(
    () => (isCollapsible ? [collapsedHeight + insets.bottom] : undefined),
    [isCollapsible, collapsedHeight, insets.bottom],
  );
  // A side panel has only index 0, and the library does not leave an index that no longer exists.
  const snapToContent = useEffectEvent(() => {
    if (snappedTop !== null) sheetRef.current?.snapToIndex(0);
  });
  useEffect(() => snapToContent(), [isCollapsible]);

  const width = frame.width ?? windowSize.width;
  const panelOffset = width + frame.right;
  const maxHeightFraction =
    isCollapsible && !frame.isKeyboardVisible ? COLLAPSIBLE_HEIGHT_FRACTION : MAX_HEIGHT_FRACTION;
  const maxHeight = Math.floor((windowSize.height - frame.top - frame.bottom) * maxHeightFraction);
  const handleHeight = SHEET_HANDLE_HEIGHT + (title === undefined ? 0 : SHEET_TITLE_BAR_HEIGHT);

  const reportCoverage = useEffectEvent((top: number) => {
    const bottom = windowSize.height - top;
    onCoverageChange?.(isSidePanel ? { bottom: 0, right: panelOffset } : { bottom, right: 0 });
  });
  // A rotation changes the window before `snappedTop`, so only the latter triggers a report.
  useEffect(() => {
    if (snappedTop !== null) reportCoverage(snappedTop);
  }, [snappedTop]);

  const snappedHeight = snappedTop === null ? 0 : windowSize.height - frame.bottom - snappedTop;
  const isExpanded = snapPoints !== undefined && snappedHeight > Math.ceil(snapPoints[0]);
  const toggleExpansion = () =>
    isExpanded ? sheetRef.current?.collapse() : sheetRef.current?.expand();
  const titleBar = title !== undefined && (
    <SheetTitleBar
      title={title}
      onClose={closeButton === "close" ? closeSheet : undefined}
      onConfirm={closeButton === "done" ? closeSheet : undefined}
      expansion={isCollapsible ? { isExpanded, onToggle: toggleExpansion } : undefined}
    />
  );

  return (
    <View
      testID={snappedTop === null ? "opening-sheet" : "sheet"}
      // A flattened view reattaches its children when it becomes modal, which blurs a field.
      collapsable={false}
      style={styles.overlay}
      accessibilityViewIsModal={isModal}
      onAccessibilityEscape={closeSheet}
    >
      {backdrop !== "none" && (
        <Backdrop onPress={isDismissible ? closeSheet : undefined}>
          <Animated.View style={[styles.backdrop, backdropStyle]} />
        </Backdrop>
      )}
      <SheetHandleContext value={titleBar}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animatedPosition={animatedPosition}
          animationConfigs={SPRING_CONFIG}
          snapPoints={snapPoints}
          topInset={frame.top}
          bottomInset={frame.bottom}
          detached={frame.placement === "floating"}
          maxDynamicContentSize={maxHeight}
          enablePanDownToClose={isDismissible}
          enableContentPanningGesture={isContentDraggable}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          activeOffsetY={[-10, 10]}
          failOffsetX={[-8, 8]}
          gestureEventsHandlersHook={useSheetGestureHandlers}
          onClose={isClosing ? undefined : onClose}
          style={
            isSidePanel && {
              width,
              paddingRight: frame.paddingRight,
              marginLeft: windowSize.width - panelOffset,
            }
          }
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <SheetScrollView minHeight={frame.placement === "docked" ? maxHeight - handleHeight : 0}>
            {children}
          </SheetScrollView>
        </BottomSheet>
      </SheetHandleContext>
    </View>
  );
}

/** `snappedTop` is the window Y of the sheet's top at its latest snap point, once it has opened. */
function useSheetPosition() {
  const animatedIndex = useSharedValue(-1);
  const animatedPosition = useSharedValue(0);
  const [snappedTop, setSnappedTop] = useState<number | null>(null);
  useAnimatedReaction(
    () => {
      const index = animatedIndex.get();
      return index >= 0 && Number.isInteger(index) ? Math.round(animatedPosition.get()) : null;
    },
    (top, previousTop) => {
      if (top !== null && top !== previousTop) scheduleOnRN(setSnappedTop, top);
    },
  );
  return { animatedIndex, animatedPosition, snappedTop };
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  backdrop: { flex: 1, backgroundColor: "black" },
});
