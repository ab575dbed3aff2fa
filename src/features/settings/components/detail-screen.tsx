import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/app-text";
import { HeaderBar } from "@/components/header-bar";
import { IconButton } from "@/components/icon-button";
import { useGutterStyle } from "@/components/use-gutter-style";
import { GUTTER } from "@/constants/layout";
import { ThemedScreen } from "@/features/app-shell/components/themed-screen";

import { MAX_CONTENT_WIDTH } from "./settings-section";

/** A screen that Settings opens: a title with a back button, over `children`. */
export function DetailScreen({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <ThemedScreen>
      <HeaderBar>
        <IconButton label={t("common.back")} icon="chevron-left" onPress={() => router.back()} />
        <AppText role="heading" variant="screenTitle" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      </HeaderBar>
      {children}
    </ThemedScreen>
  );
}

/** The padding of a `DetailScreen`'s scrolling content. */
export function useDetailContentStyle() {
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  return { ...useGutterStyle(MAX_CONTENT_WIDTH), paddingBottom };
}

const styles = StyleSheet.create({
  title: { flex: 1, marginRight: 48, textAlign: "center" },
});
