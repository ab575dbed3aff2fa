import { Children, type ReactNode, useRef } from "react";
import { StyleSheet } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { SHEET_PADDING } from "@/constants/layout";

/** One row of chips that scrolls from edge to edge of a sheet. It follows a chip that is added. */
export function ChipScroller({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipCount = Children.toArray(children).length;
  const laidOutChipCount = useRef(chipCount);

  function revealAddedChip() {
    if (chipCount > laidOutChipCount.current) scrollViewRef.current?.scrollToEnd();
    laidOutChipCount.current = chipCount;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={revealAddedChip}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SHEET_PADDING, marginVertical: -4 },
  content: { paddingHorizontal: SHEET_PADDING, paddingVertical: 4, gap: 8 },
});
