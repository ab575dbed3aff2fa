import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SystemBars } from "react-native-edge-to-edge";

import { ActionButton } from "@/components/action-button";
import { AppText } from "@/components/app-text";
import { ColorSchemeProvider } from "@/components/color-scheme";
import { HeaderBar } from "@/components/header-bar";
import { IconButton } from "@/components/icon-button";
import { Row } from "@/components/row";
import { useFloatingStyle } from "@/components/use-floating-style";
import { useIsLandscapePhone } from "@/components/use-is-landscape-phone";
import { useDocumentState, useEditor, useRenderState } from "@/features/editor/editor-context";
import { getRenderBackdrop } from "@/model/presentation";

import { RenderImageSheet } from "./render-image-sheet";

/** At the default text size, a narrower window has room for the buttons only. */
const MIN_TITLED_WIDTH = 375;

/** Each shows only while it has a step to take, to keep the picture clear. */
function HistoryButtons() {
  const { t } = useTranslation();
  const { undoStep, redoStep } = useEditor();
  const canUndo = useDocumentState((state) => state.undoStack.length > 0);
  const canRedo = useDocumentState((state) => state.redoStack.length > 0);
  return (
    <>
      {(canUndo || canRedo) && (
        <IconButton
          label={t("common.undo")}
          icon="undo-variant"
          variant="floating"
          isDisabled={!canUndo}
          onPress={undoStep}
        />
      )}
      {canRedo && (
        <IconButton
          label={t("common.redo")}
          icon="redo-variant"
          variant="floating"
          onPress={redoStep}
        />
      )}
    </>
  );
}

/** Its outline separates it from a surface of the same colour. */
function SaveButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const floatingStyle = useFloatingStyle();
  return (
    <ActionButton
      label={t("render.image.save")}
      isCompact
      onPress={onPress}
      style={floatingStyle}
    />
  );
}

export function RenderHeader({ canSave, onBack }: { canSave: boolean; onBack: () => void }) {
  const { t } = useTranslation();
  const backdrop = useDocumentState((state) => getRenderBackdrop(state.project));
  // Indoors the title would lie on surfaces of any colour.
  const isEyeLevel = useRenderState((state) => state.camera?.isEyeLevel);
  const { width, fontScale } = useWindowDimensions();
  // In landscape a side panel would cover half of the title.
  const isLandscapePhone = useIsLandscapePhone();
  const isTitleVisible = width >= MIN_TITLED_WIDTH * fontScale && !isEyeLevel && !isLandscapePhone;
  const [isSaving, setIsSaving] = useState(false);
  return (
    <ColorSchemeProvider value={backdrop}>
      <SystemBars style={backdrop === "dark" ? "light" : "dark"} />
      <HeaderBar>
        <Row style={styles.leftSide}>
          <IconButton
            label={t("common.back")}
            icon="chevron-left"
            variant="floating"
            onPress={onBack}
          />
          {canSave && <HistoryButtons />}
        </Row>
        {isTitleVisible && (
          <AppText role="heading" variant="screenTitle" numberOfLines={1} style={styles.title}>
            {t("render.title")}
          </AppText>
        )}
        <View style={styles.rightSide}>
          {canSave && <SaveButton onPress={() => setIsSaving(true)} />}
        </View>
      </HeaderBar>
      {isSaving && <RenderImageSheet onClose={() => setIsSaving(false)} />}
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  leftSide: { flexGrow: 1, flexBasis: 136 },
  title: { flexShrink: 0 },
  rightSide: { flexGrow: 1, flexShrink: 1, flexBasis: 136, minWidth: 100, alignItems: "flex-end" },
});
