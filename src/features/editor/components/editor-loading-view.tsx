import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { HeaderBar } from "@/components/header-bar";
import { IconButton } from "@/components/icon-button";

export function EditorLoadingView() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <>
      <View accessible role="progressbar" aria-label={t("editor.opening")} style={styles.progress}>
        <ActivityIndicator size="large" color={colors.foreground} />
        <AppText isMuted>{t("editor.opening")}</AppText>
      </View>
      <HeaderBar>
        <IconButton
          label={t("common.backToProjects")}
          icon="chevron-left"
          variant="plain"
          onPress={() => router.dismissTo("/")}
        />
      </HeaderBar>
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: 14,
  },
});
