import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { Row } from "@/components/row";
import { useEditor } from "@/features/editor/editor-context";

export function LoadingFileRow({ fileName }: { fileName: string }) {
  const { t } = useTranslation();
  const percent = useStore(useEditor().loadingStore, (state) =>
    state.fileName === fileName ? Math.round(state.fraction * 100) : null,
  );
  return (
    <Row>
      <ActivityIndicator aria-hidden color={useColors().mutedForeground} />
      <AppText variant="label" numberOfLines={1} ellipsizeMode="middle" style={styles.text}>
        {t("importing.loading", { name: fileName })}
      </AppText>
      {percent !== null && (
        <AppText variant="label" isMuted style={styles.percent}>{`${percent}%`}</AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  percent: { minWidth: 32, textAlign: "right", fontVariant: ["tabular-nums"] },
});
