import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { Sheet } from "@/components/sheet";

import { type PackageLicense, readLicenses } from "../read-licenses";
import { DetailScreen, useDetailContentStyle } from "./detail-screen";
import { ROW_PADDING, SettingsRow } from "./settings-section";

export function LicensesScreen() {
  const { t } = useTranslation();
  const contentStyle = useDetailContentStyle();
  const [licenses] = useState(readLicenses);
  const [openLicense, setOpenLicense] = useState<PackageLicense | null>(null);
  return (
    <DetailScreen title={t("settings.about.licenses")}>
      <FlatList
        data={licenses}
        keyExtractor={(license) => license.packageName}
        renderItem={({ item }) => (
          <SettingsRow
            label={item.packageName}
            value={item.licenseName}
            onPress={() => setOpenLicense(item)}
          />
        )}
        ItemSeparatorComponent={RowSeparator}
        initialNumToRender={16}
        contentContainerStyle={contentStyle}
      />
      {openLicense && (
        <Sheet title={openLicense.packageName} onClose={() => setOpenLicense(null)}>
          {openLicense.paragraphs.map((paragraph, index) => (
            <AppText key={index} variant="description">
              {paragraph}
            </AppText>
          ))}
        </Sheet>
      )}
    </DetailScreen>
  );
}

function RowSeparator() {
  return <View style={[styles.separator, { backgroundColor: useColors().separator }]} />;
}

const styles = StyleSheet.create({
  separator: { height: 1, marginHorizontal: ROW_PADDING },
});
