import { createContext, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "./color-scheme";

/** Holds the title bar, because the library passes its handle component no props of ours. */
export const SheetHandleContext = createContext<ReactNode>(null);

/** The top of a sheet, which drags it and stays in view while the content scrolls. */
export function SheetHandle() {
  const backgroundColor = useColors().sheetHandle;
  const titleBar = use(SheetHandleContext);
  return (
    <View>
      <View style={[styles.indicator, { backgroundColor }]} />
      {titleBar}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    alignSelf: "center",
    width: 44,
    height: 4,
    marginTop: 8,
    marginBottom: 4,
    borderRadius: 2,
  },
});
