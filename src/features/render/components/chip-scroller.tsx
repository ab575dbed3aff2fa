import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { SHEET_PADDING } from "@/components/sheet";

/** One row of chips that scrolls from edge to edge of a sheet. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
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
