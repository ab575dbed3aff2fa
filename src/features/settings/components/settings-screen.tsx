import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { RadioList } from "@/components/radio-list";
import { Row } from "@/components/row";
import { SliderTrack } from "@/components/slider-field";
import { useGutterStyle } from "@/components/use-gutter-style";
import { useApp, useSettings } from "@/features/app-shell/app-context";
import { TabHeader } from "@/features/app-shell/components/tab-header";
import { useTabBarLayout } from "@/features/app-shell/hooks/use-tab-bar-layout";
import { BackgroundPicker } from "@/features/projects/components/background-picker";
import { LANGUAGE_NAMES, LANGUAGES } from "@/i18n/languages";
import { PROJECT_UNITS } from "@/model/units";
import { MAX_SNAP_TOLERANCE, MIN_SNAP_TOLERANCE } from "@/store/settings-store";

import { MAX_CONTENT_WIDTH, ROW_PADDING, SettingsRow, SettingsSection } from "./settings-section";
import { SettingsSheetRow } from "./settings-sheet-row";

export function SettingsScreen() {
  const { t } = useTranslation();
  const { settingsStore } = useApp();
  const settings = useSettings((state) => state);
  const gutterStyle = useGutterStyle(MAX_CONTENT_WIDTH);
  const { contentPadding } = useTabBarLayout();
  const languageOptions = [
    { value: null, label: t("settings.deviceLanguage") },
    ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
  ];

  return (
    <>
      <TabHeader title={t("settings.title")} />
      <ScrollView contentContainerStyle={[gutterStyle, { paddingBottom: contentPadding }]}>
        <SettingsSection title={t("settings.sections.newProjects")}>
          <SettingsSheetRow
            label={t("settings.defaultUnit")}
            value={t(`common.units.${settings.defaultUnit}`)}
          >
            <RadioList
              options={PROJECT_UNITS.map((unit) => ({
                value: unit,
                label: t(`common.units.${unit}`),
              }))}
              value={settings.defaultUnit}
              onChange={(defaultUnit) => settingsStore.setState({ defaultUnit })}
            />
          </SettingsSheetRow>
          <SettingsSheetRow
            label={t("settings.background")}
            value={t(`common.backgrounds.${settings.background}`)}
          >
            <BackgroundPicker
              value={settings.background}
              onChange={(background) => settingsStore.setState({ background })}
            />
            <AppText variant="caption" isMuted style={styles.hint}>
              {t("settings.backgroundHint")}
            </AppText>
          </SettingsSheetRow>
        </SettingsSection>

        <SettingsSection title={t("settings.sections.drawing")}>
          <View style={styles.sliderRow}>
            <Row>
              <AppText variant="row" style={styles.sliderLabel}>
                {t("settings.snapTolerance")}
              </AppText>
              <AppText isMuted>{t("settings.pixels", { value: settings.snapTolerance })}</AppText>
            </Row>
            <SliderTrack
              label={t("settings.snapTolerance")}
              value={settings.snapTolerance}
              minimum={MIN_SNAP_TOLERANCE}
              maximum={MAX_SNAP_TOLERANCE}
              step={1}
              onChange={(snapTolerance) => settingsStore.setState({ snapTolerance })}
            />
          </View>
        </SettingsSection>

        <SettingsSection title={t("settings.sections.general")}>
          <SettingsSheetRow
            label={t("settings.language")}
            value={languageOptions.find((option) => option.value === settings.language)?.label}
          >
            <RadioList
              options={languageOptions}
              value={settings.language}
              onChange={(language) => settingsStore.setState({ language })}
            />
          </SettingsSheetRow>
          <SettingsRow label={t("guide.title")} onPress={() => router.navigate("/guide")} />
          <SettingsRow
            label={t("settings.about.title")}
            value={Constants.expoConfig?.version}
            onPress={() => router.navigate("/about")}
          />
        </SettingsSection>

        <AppText variant="caption" isMuted style={styles.footnote}>
          {t("settings.privacySummary")}
        </AppText>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: 4, textAlign: "center" },
  sliderRow: { paddingHorizontal: ROW_PADDING, paddingTop: 16, paddingBottom: 4 },
  sliderLabel: { flex: 1 },
  footnote: { marginTop: 22, textAlign: "center" },
});
