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
  const actionBar = (
    <View key="actions" style={!isWide && styles.secondRow}>
      <EditorActionBar />
    </View>
  );
  const projectButtons = (
    <Row key="project">
      <ProjectSettingsButton />
      <ExportButton />
    </Row>
  );
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top, paddingLeft: insets.left + 12, paddingRight: insets.right + 12 },
        { backgroundColor: colors.screenBackground, borderColor: colors.separator },
      ]}
    >
      <Row style={[styles.rows, isWide && styles.wideRow]}>
        <Row style={styles.title}>
          <ExitButton />
          <Row style={styles.nameAndStatus}>
            <AppText role="heading" variant="screenTitle" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            <SaveStatusLabel />
          </Row>
        </Row>
        {/* Keyed siblings stay mounted when a rotation reorders them, so their sheets stay open. */}
        {isWide ? [actionBar, projectButtons] : [projectButtons, actionBar]}
      </Row>
      <SaveFailureBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, paddingBottom: 8, gap: 4 },
  rows: { flexWrap: "wrap", rowGap: 4 },
  wideRow: { marginTop: 6, marginBottom: -2 },
  secondRow: { width: "100%" },
  title: { flex: 1, minHeight: 44, marginLeft: -4, gap: 0 },
  nameAndStatus: { flex: 1, flexWrap: "wrap", marginLeft: 4, rowGap: 0 },
  name: { maxWidth: "100%" },
});
