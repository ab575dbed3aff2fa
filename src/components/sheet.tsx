import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BACKDROP_OPACITY, SHADOWS, SIDE_PANEL_WIDTH } from "@/constants/layout";

import { useColors } from "./color-scheme";
import { SheetTitleBar } from "./sheet-title-bar";
import { useBackButton } from "./use-back-button";
import { useIsWideLayout } from "./use-is-wide-layout";

const SPRING_CONFIG = { damping: 40, stiffness: 380, mass: 0.6, overshootClamping: true };
const CLOSE_DURATION_MS = 150;
const SIDE_PANEL_MARGIN = 12;

export const SHEET_PADDING = 20;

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
    <Portal>
      <SheetPanel {...props} />
    </Portal>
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
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const isSidePanel = useIsWideLayout();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const sheetRef = useRef<BottomSheet>(null);
  const [isClosing, setIsClosing] = useState(false);

  const animatedIndex = useSharedValue(-1);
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

  const isCollapsible = collapsedHeight !== undefined && !isSidePanel;
  const snapPoints = useMemo(
    () => (isCollapsible ? [collapsedHeight + insets.bottom] : undefined),
    [isCollapsible, collapsedHeight, insets.bottom],
  );
  const panelOffset = SIDE_PANEL_WIDTH + SIDE_PANEL_MARGIN + insets.right;
  const topInset = insets.top + SIDE_PANEL_MARGIN;
  const availableHeight = windowSize.height - topInset - keyboardHeight;

  function reportCoverage(index: number, position: number) {
    if (index < 0) return;
    const bottom = windowSize.height - topInset - position;
    onCoverageChange?.(isSidePanel ? { bottom: 0, right: panelOffset } : { bottom, right: 0 });
  }

  return (
    <View style={styles.overlay} accessibilityViewIsModal={backdrop === "dimmed"}>
      {backdrop !== "none" && (
        <Pressable
          accessible={false}
          focusable={false}
          onPress={isDismissible ? closeSheet : undefined}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[styles.backdrop, backdropStyle]} />
        </Pressable>
      )}
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={SPRING_CONFIG}
        snapPoints={snapPoints}
        topInset={topInset}
        bottomInset={keyboardHeight}
        maxDynamicContentSize={isCollapsible ? availableHeight * 0.68 : availableHeight}
        enablePanDownToClose={isDismissible}
        enableContentPanningGesture={isContentDraggable}
        activeOffsetY={[-10, 10]}
        failOffsetX={[-8, 8]}
        onChange={reportCoverage}
        onClose={isClosing ? undefined : onClose}
        style={
          isSidePanel && { width: SIDE_PANEL_WIDTH, marginLeft: windowSize.width - panelOffset }
        }
        backgroundStyle={[styles.background, { backgroundColor: colors.surfaceBackground }]}
        handleStyle={styles.handle}
        handleIndicatorStyle={[styles.handleIndicator, { backgroundColor: colors.sheetHandle }]}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: keyboardHeight > 0 ? 16 : Math.max(insets.bottom, 16) },
          ]}
        >
          {title !== undefined && (
            <SheetTitleBar
              title={title}
              onClose={closeButton === "close" ? closeSheet : undefined}
              onConfirm={closeButton === "done" ? closeSheet : undefined}
            />
          )}
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  backdrop: { flex: 1, backgroundColor: "black" },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: 26,
    borderTopRightRadius: 26,
    boxShadow: SHADOWS.sheet,
  },
  handle: { paddingTop: 8, paddingBottom: 4 },
  handleIndicator: { width: 44, height: 4 },
  content: { paddingHorizontal: SHEET_PADDING, paddingTop: 2, gap: 12 },
});
