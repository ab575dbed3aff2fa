import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, ScrollView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { ChipScroller } from "@/components/chip-scroller";
import { SheetHandle } from "@/components/sheet-handle";
import { useFloatingStyle } from "@/components/use-floating-style";
import { useSheetFrame } from "@/components/use-sheet-frame";
import { SHEET_PADDING, SHEET_RADIUS } from "@/constants/layout";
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

/** The tabs and their panel. Unlike a `Sheet` it never closes: it folds down to its tabs. */
export function RenderSheet() {
  const { t } = useTranslation();
  const { renderStore } = useEditor();
  const insets = useSafeAreaInsets();
  const { placement, right, width, paddingRight, paddingBottom } = useSheetFrame();
  const windowSize = useWindowDimensions();
  const floatingStyle = useFloatingStyle();
  const panel = useRenderState((state) => state.panel);
  const isFolded = useRenderState((state) => state.isFolded);
  const Panel = PANEL_COMPONENTS[panel];
  const [height, setHeight] = useState(0);
  const bottom = placement === "floating" ? insets.bottom + right : 0;
  const isBesideModel = width !== undefined && windowSize.width > windowSize.height;
  useRenderInsets(
    isBesideModel ? { bottom: 0, right: right + width } : { bottom: bottom + height, right: 0 },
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
        styles[placement],
        { right, bottom, width, paddingRight },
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
        contentContainerStyle={[styles.content, { paddingBottom }]}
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
  sheet: { position: "absolute", borderTopLeftRadius: SHEET_RADIUS },
  bottom: { left: 0, maxHeight: "55%", borderTopRightRadius: SHEET_RADIUS },
  docked: { maxHeight: "86%" },
  floating: { borderRadius: SHEET_RADIUS },
  header: { paddingHorizontal: SHEET_PADDING, paddingBottom: 6, gap: 6 },
  content: { paddingHorizontal: SHEET_PADDING, paddingTop: 8, gap: 12 },
});
