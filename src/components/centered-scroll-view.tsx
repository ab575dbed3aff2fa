import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { GUTTER } from "@/constants/layout";

interface CenteredScrollViewProps {
  paddingBottom?: number;
  children: ReactNode;
}

/** Centres its content vertically, and scrolls when the window is too short for it. */
export function CenteredScrollView({ paddingBottom = GUTTER, children }: CenteredScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", paddingTop: GUTTER, paddingHorizontal: GUTTER },
});
