import { Portal } from "@gorhom/portal";
import { LinearGradient } from "expo-linear-gradient";
import { createContext, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

import { SHEET_PADDING } from "@/constants/layout";

import { useColors } from "./color-scheme";
import { useSheetFrame } from "./use-sheet-frame";

/** The name of the portal host below the enclosing sheet's scroll view. */
export const SheetFooterHostContext = createContext<string | undefined>(undefined);

/** Holds a sheet's main action, which stays in view while the other content scrolls behind it. */
export function SheetFooter({ children }: { children: ReactNode }) {
  const hostName = use(SheetFooterHostContext);
  const backgroundColor = useColors().surfaceBackground;
  const { placement, isKeyboardVisible, paddingBottom } = useSheetFrame();
  // Above the keyboard of a phone in landscape, there is room only for the focused field.
  if (placement === "docked" && isKeyboardVisible) return null;
  return (
    <Portal hostName={hostName}>
      <View key="footer">
        <LinearGradient colors={[`${backgroundColor}00`, backgroundColor]} style={styles.fade} />
        <View style={[styles.content, { backgroundColor, paddingBottom }]}>{children}</View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fade: { height: 12 },
  content: { paddingTop: 4, paddingHorizontal: SHEET_PADDING, gap: 12 },
});
