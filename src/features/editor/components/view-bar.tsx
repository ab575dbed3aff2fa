import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { IconButton } from "@/components/icon-button";
import { Row } from "@/components/row";
import { SegmentedControl } from "@/components/segmented-control";
import { VIEW_MODES } from "@/store/view-store";

import { useEditor, useViewState } from "../editor-context";

export const VIEW_BAR_HEIGHT = 48;

export function ViewSwitcher(props: { isCompact?: boolean; style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { viewController } = useEditor();
  const viewMode = useViewState((state) => state.viewMode);
  return (
    <SegmentedControl
      options={VIEW_MODES.map((value) => ({ value, label: t(`editor.views.${value}`) }))}
      value={viewMode}
      onChange={(value) => viewController.setViewMode(value)}
      isContentSized={props.isCompact}
      {...props}
    />
  );
}

export function ZoomToFitButton({ size }: { size?: number }) {
  const { t } = useTranslation();
  const { viewController } = useEditor();
  return (
    <IconButton
      label={t("editor.zoomToFit")}
      icon="fit-to-screen-outline"
      variant="floating"
      size={size}
      onPress={() => viewController.zoomToFit()}
    />
  );
}

export function ViewBar() {
  return (
    <Row style={styles.bar}>
      <ViewSwitcher style={styles.switcher} />
      <ZoomToFitButton size={VIEW_BAR_HEIGHT} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    paddingHorizontal: 12,
    gap: 10,
    pointerEvents: "box-none",
  },
  switcher: { flex: 1 },
});
