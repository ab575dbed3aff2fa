import { PortalProvider } from "@gorhom/portal";
import { useFocusEffect } from "expo-router";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SystemBars } from "react-native-edge-to-edge";

import { COLORS, type ColorScheme } from "@/constants/colors";

import { ColorSchemeProvider } from "./color-scheme";
import { ModalCountContext } from "./use-modal-effect";

interface ScreenProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/**
 * The root of a route: it sets the colour scheme and the system bars, and hosts the route's sheets.
 * A sheet's content sees only the React contexts above this component.
 */
export function Screen({ colorScheme, children }: ScreenProps) {
  const backgroundColor = COLORS[colorScheme].screenBackground;
  const [modalCount, setModalCount] = useState(0);
  useFocusEffect(
    useCallback(() => {
      void setBackgroundColorAsync(backgroundColor);
    }, [backgroundColor]),
  );
  return (
    <ColorSchemeProvider value={colorScheme}>
      <SystemBars style={colorScheme === "dark" ? "light" : "dark"} />
      <View style={[styles.screen, { backgroundColor }]}>
        <ModalCountContext value={setModalCount}>
          <PortalProvider>
            <View
              collapsable={false}
              importantForAccessibility={modalCount > 0 ? "no-hide-descendants" : "auto"}
              style={styles.content}
            >
              {children}
            </View>
          </PortalProvider>
        </ModalCountContext>
      </View>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  content: { flex: 1 },
});
