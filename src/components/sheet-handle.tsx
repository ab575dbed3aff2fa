import { createContext, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "./color-scheme";

/** Excludes the title bar. */
export const SHEET_HANDLE_HEIGHT = 16;

/** Holds the title bar, because the library passes its handle component no props of ours. */
export const SheetHandleContext = createContext<ReactNode>(null);

/** The top of a sheet, which drags it and stays in view while the content scrolls. */
export function SheetHandle() {
  const backgroundColor = useColors().sheetHandle;
  const titleBar = use(SheetHandleContext);
  return (
    <View>
      <View style={styles.indicatorSlot}>
        <View style={[styles.indicator, { backgroundColor }]} />
      </View>
      {titleBar}
    </View>
  );
}

const styles = StyleSheet.create({
  indicatorSlot: { height: SHEET_HANDLE_HEIGHT, paddingTop: 8, alignItems: "center" },
  indicator: { width: 44, height: 4, borderRadius: 2 },
});
