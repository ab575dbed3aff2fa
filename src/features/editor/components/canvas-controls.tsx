import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Row } from "@/components/row";
import { useIsLandscapePhone } from "@/components/use-is-landscape-phone";
import { useIsWideLayout } from "@/components/use-is-wide-layout";
import { READOUT_HEIGHT } from "@/constants/layout";
import { GuideOffer } from "@/features/guide/components/guide-offer";
import { CanvasStatusControls } from "@/features/import/components/canvas-status-controls";
import {
  INSPECTOR_COLLAPSED_HEIGHT,
  useIsInspectorVisible,
} from "@/features/inspector/components/inspector";
import {
  KEY_PLAN_CARD_SIZE,
  WorkingPlaneControl,
} from "@/features/working-plane/components/working-plane-control";
import { NO_INSETS } from "@/tools/viewport/viewport";

import { useEditor, useViewState } from "../editor-context";
import { useIsBesidePanel } from "../hooks/use-is-beside-panel";
import { useRefitOnResize } from "../hooks/use-refit-on-resize";
import { OPTION_BAR_HEIGHT, OptionBar } from "./option-bar/option-bar";
import { PerspectiveControls } from "./perspective-controls";
import { Readout } from "./readout";
import { getToolbarLength, Toolbar } from "./toolbar";
import { VIEW_BAR_HEIGHT, ViewBar, ViewSwitcher, ZoomToFitButton } from "./view-bar";

/** The part of the plane chip that a fitted drawing's own margin does not clear. */
const PLANE_CHIP_INSET = 24;
const MARGIN = 12;
const TOOLBAR_MARGIN = 8;

/**
 * The controls that float over the canvas, below the top bar. They make room for the Inspector. On a
 * phone in landscape the toolbar has two columns, and the view switcher is beside the option bar.
 */
export function CanvasControls() {
  const { viewController } = useEditor();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isLandscapePhone = useIsLandscapePhone();
  const isAboveInspector = useIsInspectorVisible() && !isWide;
  const isPerspective = useViewState((state) => state.viewMode === "perspective");
  const panelWidth = useViewState((state) => state.sheetInsets.right);
  const isBesidePanel = useIsBesidePanel();
  const hasPlaneControl = !isAboveInspector && !isBesidePanel;
  const [top, setTop] = useState<number | null>(null);

  const bottomInset = isAboveInspector
    ? insets.bottom + INSPECTOR_COLLAPSED_HEIGHT + MARGIN
    : Math.max(insets.bottom, MARGIN);
  // The option bar has a bottom margin of its own.
  const paddingBottom = isLandscapePhone ? bottomInset - MARGIN : bottomInset;
  // The upper rows of the option bar would otherwise show above a sheet that covers its first row.
  const isOptionBarCovered = useViewState(
    (state) => state.sheetInsets.bottom > paddingBottom + VIEW_BAR_HEIGHT + OPTION_BAR_HEIGHT,
  );
  useEffect(() => {
    if (top === null) return;
    const stackedHeight = VIEW_BAR_HEIGHT + (hasPlaneControl ? PLANE_CHIP_INSET : 0);
    const controlInsets = {
      top: top + (isLandscapePhone ? 0 : READOUT_HEIGHT),
      right: insets.right,
      bottom: paddingBottom + OPTION_BAR_HEIGHT + (isLandscapePhone ? 0 : stackedHeight),
      left: insets.left + TOOLBAR_MARGIN + getToolbarLength(isLandscapePhone ? 2 : 1),
    };
    const keyPlanInsets = isLandscapePhone
      ? { ...NO_INSETS, right: controlInsets.right + MARGIN + KEY_PLAN_CARD_SIZE.width }
      : {
          ...NO_INSETS,
          bottom: controlInsets.bottom - PLANE_CHIP_INSET + KEY_PLAN_CARD_SIZE.height,
        };
    viewController.setControlInsets(controlInsets, hasPlaneControl ? keyPlanInsets : NO_INSETS);
  }, [
    viewController,
    top,
    paddingBottom,
    insets.left,
    insets.right,
    isLandscapePhone,
    hasPlaneControl,
  ]);
  useRefitOnResize();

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
      {isLandscapePhone && (
        <View style={styles.sideToolbar}>
          <Toolbar columnCount={2} />
        </View>
      )}
      <View style={styles.column}>
        <View style={styles.workArea}>
          {!isLandscapePhone && <Toolbar columnCount={1} />}
          <View style={styles.rightColumn}>
            <View style={styles.readoutSlot}>
              <Readout />
            </View>
            <GuideOffer />
            {isPerspective && <PerspectiveControls />}
            <CanvasStatusControls />
            <View style={styles.planeSlot}>
              {isLandscapePhone && !isBesidePanel && <ZoomToFitButton />}
              {hasPlaneControl && <WorkingPlaneControl />}
            </View>
          </View>
        </View>
        <Row style={[styles.optionRow, isOptionBarCovered && styles.covered]}>
          <View style={styles.column}>
            <OptionBar />
          </View>
          {isLandscapePhone && !isBesidePanel && (
            <ViewSwitcher isCompact style={styles.viewSwitcher} />
          )}
        </Row>
        {!isLandscapePhone && <ViewBar />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: "row", pointerEvents: "box-none" },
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
  planeSlot: { marginTop: "auto", alignItems: "flex-end", gap: 8, pointerEvents: "box-none" },
  sideToolbar: {
    marginTop: MARGIN,
    marginBottom: MARGIN,
    marginLeft: TOOLBAR_MARGIN,
    pointerEvents: "box-none",
  },
  column: { flex: 1, pointerEvents: "box-none" },
  optionRow: { alignItems: "flex-end", gap: 0, pointerEvents: "box-none" },
  covered: { opacity: 0, pointerEvents: "none" },
  viewSwitcher: { marginRight: MARGIN, marginBottom: MARGIN },
});
