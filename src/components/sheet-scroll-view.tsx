import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { PortalHost } from "@gorhom/portal";
import { createContext, type ReactNode, useId, useRef, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, TextInput, View } from "react-native";
import type Animated from "react-native-reanimated";
import { type AnimatedRef, useAnimatedRef } from "react-native-reanimated";

import { SHEET_PADDING, SHEET_RADIUS } from "@/constants/layout";

import { SheetFooterHostContext } from "./sheet-footer";
import { useSheetFrame } from "./use-sheet-frame";

/** For content that scrolls its sheet, as a list does while a row is dragged to its edge. */
export const SheetScrollContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(
  undefined,
);

/** The body of a sheet: its scrolling content, and over that the content's `SheetFooter`. */
export function SheetScrollView({
  minHeight,
  children,
}: {
  minHeight: number;
  children: ReactNode;
}) {
  const { placement, isKeyboardVisible, paddingBottom } = useSheetFrame();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const contentRef = useRef<View>(null);
  const footerHostName = useId();
  const [footerHeight, setFooterHeight] = useState(0);
  const edgeStyle = placement === "floating" && styles.roundedEdge;

  /** iOS does not follow the focused field when the keyboard shortens a scroll view. */
  function centerFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!isKeyboardVisible || !contentRef.current) return;
    const visibleHeight = layout.height - footerHeight;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, top + (height - visibleHeight) / 2),
          animated: false,
        }),
    );
  }

  return (
    <>
      <BottomSheetScrollView
        ref={scrollRef}
        onLayout={centerFocusedField}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="none"
        showsVerticalScrollIndicator={false}
        style={edgeStyle}
      >
        <View
          ref={contentRef}
          style={[styles.content, { minHeight, paddingBottom: footerHeight || paddingBottom }]}
        >
          <SheetFooterHostContext value={footerHostName}>
            <SheetScrollContext value={scrollRef}>{children}</SheetScrollContext>
          </SheetFooterHostContext>
        </View>
      </BottomSheetScrollView>
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, edgeStyle]}
      >
        <PortalHost name={footerHostName} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SHEET_PADDING, paddingTop: 6, gap: 12 },
  footer: { position: "absolute", left: 0, right: 0, bottom: 0, overflow: "hidden" },
  roundedEdge: {
    borderBottomLeftRadius: SHEET_RADIUS,
    borderBottomRightRadius: SHEET_RADIUS,
  },
});
