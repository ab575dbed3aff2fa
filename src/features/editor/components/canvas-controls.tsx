import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/icon-button";
import { Row } from "@/components/row";
import { SegmentedControl } from "@/components/segmented-control";
import { useIsWideLayout } from "@/components/use-is-wide-layout";
import { GuideOffer } from "@/features/guide/components/guide-offer";
import { CanvasStatusControls } from "@/features/import/components/canvas-status-controls";
import {
  INSPECTOR_COLLAPSED_HEIGHT,
  useIsInspectorVisible,
} from "@/features/inspector/components/inspector";
import { WorkingPlaneControl } from "@/features/working-plane/components/working-plane-control";
import { VIEW_MODES } from "@/store/view-store";

import { useEditor, useViewState } from "../editor-context";
import { OPTION_BAR_HEIGHT, OptionBar } from "./option-bar/option-bar";
import { PerspectiveControls } from "./perspective-controls";
import { Readout } from "./readout";
import { Toolbar, TOOLBAR_WIDTH } from "./toolbar";

const VIEW_BAR_HEIGHT = 48;
const READOUT_HEIGHT = 32;
const MARGIN = 12;
const TOOLBAR_MARGIN = 8;

function ViewBar() {
  const { t } = useTranslation();
  const { viewController } = useEditor();
  const viewMode = useViewState((state) => state.viewMode);
  return (
    <Row style={styles.viewBar}>
      <SegmentedControl
        options={VIEW_MODES.map((value) => ({ value, label: t(`editor.views.${value}`) }))}
        value={viewMode}
        onChange={(value) => viewController.setViewMode(value)}
        style={styles.viewSwitcher}
      />
      <IconButton
        label={t("editor.zoomToFit")}
        icon="fit-to-screen-outline"
        variant="floating"
        size={VIEW_BAR_HEIGHT}
        onPress={() => viewController.zoomToFit()}
      />
    </Row>
  );
}

/** The controls that float over the canvas, below the top bar. They make room for the Inspector. */
export function CanvasControls() {
  const { viewController } = useEditor();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isAboveInspector = useIsInspectorVisible() && !isWide;
  const isPerspective = useViewState((state) => state.viewMode === "perspective");
  const panelWidth = useViewState((state) => state.sheetInsets.right);
  const [top, setTop] = useState<number | null>(null);

  const paddingBottom = isAboveInspector
    ? insets.bottom + INSPECTOR_COLLAPSED_HEIGHT + MARGIN
    : Math.max(insets.bottom, MARGIN);
  useEffect(() => {
    if (top === null) return;
    const controlInsets = {
      top: top + READOUT_HEIGHT,
      right: insets.right,
      bottom: paddingBottom + VIEW_BAR_HEIGHT + OPTION_BAR_HEIGHT,
      left: insets.left + TOOLBAR_MARGIN + TOOLBAR_WIDTH,
    };
    viewController.setControlInsets(controlInsets);
  }, [viewController, top, paddingBottom, insets.left, insets.right]);

  return (
    <View
      testID="canvas-controls"
      onLayout={(event) => setTop(event.nativeEvent.layout.y)}
      style={[
        styles.container,
        {
          paddingBottom,
          paddingLeft: insets.left,
          paddingRight: Math.max(insets.right, panelWidth),
        },
      ]}
    >
      <View style={styles.workArea}>
        <Toolbar />
        <View style={styles.rightColumn}>
          <View style={styles.readoutSlot}>
            <Readout />
          </View>
          <GuideOffer />
          {isPerspective && <PerspectiveControls />}
          <CanvasStatusControls />
          <View style={styles.planeSlot}>{!isAboveInspector && <WorkingPlaneControl />}</View>
        </View>
      </View>
      <OptionBar />
      <ViewBar />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: "box-none" },
  workArea: {
    flex: 1,
    flexDirection: "row",
    gap: 8,
    paddingTop: MARGIN,
    paddingRight: MARGIN,
    paddingBottom: 2,
    paddingLeft: TOOLBAR_MARGIN,
    pointerEvents: "box-none",
  },
  rightColumn: { flex: 1, alignItems: "flex-end", gap: 8, pointerEvents: "box-none" },
  readoutSlot: { minHeight: READOUT_HEIGHT, maxWidth: "100%", pointerEvents: "none" },
  planeSlot: { marginTop: "auto" },
  viewBar: {
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    paddingHorizontal: MARGIN,
    gap: 10,
    pointerEvents: "box-none",
  },
  viewSwitcher: { flex: 1 },
});
