import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { Row } from "@/components/row";

export function LoadingFileRow({ fileName }: { fileName: string }) {
  const { t } = useTranslation();
  return (
    <Row>
      <ActivityIndicator aria-hidden color={useColors().mutedForeground} />
      <AppText variant="label" numberOfLines={1} ellipsizeMode="middle" style={styles.text}>
        {t("importing.loading", { name: fileName })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
