import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { createContext, type ReactNode, useRef } from "react";
import { type LayoutChangeEvent, TextInput, View, type ViewStyle } from "react-native";
import type Animated from "react-native-reanimated";
import { type AnimatedRef, useAnimatedRef } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/constants/layout";

/** For content that scrolls its sheet, as a list does while a row is dragged to its edge. */
export const SheetScrollContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(
  undefined,
);

interface SheetScrollViewProps {
  isKeyboardVisible: boolean;
  contentStyle: ViewStyle;
  children: ReactNode;
}

export function SheetScrollView({
  isKeyboardVisible,
  contentStyle,
  children,
}: SheetScrollViewProps) {
  const insets = useSafeAreaInsets();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const contentRef = useRef<View>(null);
  const paddingBottom = isKeyboardVisible ? GUTTER : Math.max(insets.bottom, GUTTER);

  /** iOS does not follow the focused field when the keyboard shortens a scroll view. */
  function centerFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!isKeyboardVisible || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, top + (height - layout.height) / 2),
          animated: false,
        }),
    );
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      onLayout={centerFocusedField}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="none"
      showsVerticalScrollIndicator={false}
    >
      <View ref={contentRef} style={[contentStyle, { paddingBottom }]}>
        <SheetScrollContext value={scrollRef}>{children}</SheetScrollContext>
      </View>
    </BottomSheetScrollView>
  );
}
