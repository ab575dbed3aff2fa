import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, ScrollView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { ChipScroller } from "@/components/chip-scroller";
import { SHEET_PADDING } from "@/components/sheet";
import { SheetHandle } from "@/components/sheet-handle";
import { useFloatingStyle } from "@/components/use-floating-style";
import { useIsWideLayout } from "@/components/use-is-wide-layout";
import { SIDE_PANEL_WIDTH } from "@/constants/layout";
import { useEditor, useRenderState } from "@/features/editor/editor-context";
import { RENDER_PANELS } from "@/store/render-store";

import { LightsPanel } from "./lights-panel";
import { SectionPanel } from "./section-panel";
import { SunPanel } from "./sun-panel";
import { ViewsPanel } from "./views-panel";
import { useRenderInsets } from "../hooks/use-render-insets";

const PANEL_COMPONENTS = {
  sun: SunPanel,
  lights: LightsPanel,
  views: ViewsPanel,
  section: SectionPanel,
};
const SIDE_MARGIN = 12;

/** The tabs and their panel. Unlike a `Sheet` it never closes: it folds down to its tabs. */
export function RenderSheet() {
  const { t } = useTranslation();
  const { renderStore } = useEditor();
  const insets = useSafeAreaInsets();
  const isSidePanel = useIsWideLayout();
  const floatingStyle = useFloatingStyle();
  const panel = useRenderState((state) => state.panel);
  const isFolded = useRenderState((state) => state.isFolded);
  const Panel = PANEL_COMPONENTS[panel];
  const right = insets.right + SIDE_MARGIN;
  const [height, setHeight] = useState(0);
  useRenderInsets(
    isSidePanel ? { bottom: 0, right: right + SIDE_PANEL_WIDTH } : { bottom: height, right: 0 },
  );
  const foldGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-10, 10])
    .onEnd(({ translationY }) => renderStore.setState({ isFolded: translationY > 0 }));

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[
        styles.sheet,
        floatingStyle,
        isSidePanel ? [styles.sidePanel, { right }] : styles.bottomPanel,
      ]}
    >
      <GestureDetector gesture={foldGesture}>
        <View collapsable={false} style={styles.header}>
          <SheetHandle />
          <ChipScroller>
            {RENDER_PANELS.map((name) => (
              <Chip
                key={name}
                label={t(`render.panels.${name}`)}
                isSelected={name === panel}
                onPress={() =>
                  renderStore.setState({ panel: name, isFolded: name === panel && !isFolded })
                }
              />
            ))}
          </ChipScroller>
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, 16) }]}
      >
        {isFolded ? (
          <AppText variant="caption" isMuted>
            {t("render.camera.hint")}
          </AppText>
        ) : (
          <Panel />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: "absolute", bottom: 0, borderTopLeftRadius: 26, borderTopRightRadius: 26 },
  bottomPanel: { left: 0, right: 0, maxHeight: "47%" },
  sidePanel: { width: SIDE_PANEL_WIDTH, maxHeight: "78%" },
  header: { paddingHorizontal: SHEET_PADDING, paddingBottom: 6, gap: 6 },
  content: { paddingHorizontal: SHEET_PADDING, paddingTop: 8, gap: 12 },
});
