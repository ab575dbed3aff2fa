import Constants from "expo-constants";
import { Image } from "expo-image";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";

import { DetailScreen, useDetailContentStyle } from "./detail-screen";
import { ROW_PADDING, SettingsRow, SettingsSection } from "./settings-section";

export function AboutScreen() {
  const { t } = useTranslation();
  const contentStyle = useDetailContentStyle();
  return (
    <DetailScreen title={t("settings.about.title")}>
      <ScrollView contentContainerStyle={contentStyle}>
        <View style={styles.identity}>
          <Image source={require("../../../../assets/branding/icon.png")} style={styles.icon} />
          <AppText variant="wordmark" style={styles.wordmark}>
            {t("common.appName")}
          </AppText>
          <AppText style={styles.tagline}>{t("settings.about.tagline")}</AppText>
          <AppText variant="caption" isMuted>
            {t("settings.about.version", { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        <SettingsSection title={t("settings.about.privacy")}>
          <AppText style={styles.paragraph}>{t("settings.about.privacyStatement")}</AppText>
        </SettingsSection>
        <SettingsSection title={t("settings.about.backups")}>
          <AppText style={styles.paragraph}>{t("settings.about.backupAdvice")}</AppText>
        </SettingsSection>
        <SettingsSection title={t("settings.about.legal")}>
          <SettingsRow
            label={t("settings.about.licenses")}
            onPress={() => router.navigate("/licenses")}
          />
        </SettingsSection>
      </ScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  identity: { marginTop: 16, alignItems: "center" },
  icon: { width: 88, height: 88, borderRadius: 20 },
  wordmark: { marginTop: 12, paddingHorizontal: 4 },
  tagline: { maxWidth: 260, marginBottom: 6, textAlign: "center" },
  paragraph: { paddingHorizontal: ROW_PADDING, paddingVertical: 16 },
});
