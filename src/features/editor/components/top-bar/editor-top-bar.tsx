import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { Row } from "@/components/row";
import { useIsWideLayout } from "@/components/use-is-wide-layout";
import { ExportButton } from "@/features/export/components/export-button";

import { EditorActionBar } from "./editor-action-bar";
import { ExitButton } from "./exit-button";
import { ProjectSettingsButton } from "./project-settings-button";
import { SaveFailureBanner, SaveStatusLabel } from "./save-status";
import { useDocumentState } from "../../editor-context";

/** Two rows on a phone, and one where the window is wide. */
export function EditorTopBar() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const name = useDocumentState((state) => state.project.name);
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top, paddingLeft: insets.left + 12, paddingRight: insets.right + 12 },
        { backgroundColor: colors.screenBackground, borderColor: colors.separator },
      ]}
    >
      <Row style={isWide ? styles.wideRow : styles.titleRow}>
        <Row style={styles.title}>
          <ExitButton />
          <AppText role="heading" variant="screenTitle" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <SaveStatusLabel />
        </Row>
        {isWide && <EditorActionBar />}
        <ProjectSettingsButton />
        <ExportButton />
      </Row>
      {!isWide && <EditorActionBar />}
      <SaveFailureBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, paddingBottom: 8, gap: 4 },
  titleRow: { height: 44 },
  wideRow: { marginTop: 8 },
  title: { flex: 1, marginLeft: -4, gap: 0 },
  name: { flexShrink: 1, marginLeft: 4, marginRight: 8 },
});
