import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { HeaderBar } from "@/components/header-bar";

/** A tab's script title, with its actions on the right. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <HeaderBar>
      <AppText role="heading" variant="wordmark" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  // Galada's swashes extend past its advance widths, and its baseline is high.
  title: { flex: 1, paddingLeft: 2, paddingTop: 6 },
});
