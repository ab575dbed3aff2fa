import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Chip } from "@/components/chip";
import { IconButton } from "@/components/icon-button";
import { Row } from "@/components/row";
import { GUTTER } from "@/constants/layout";
import { useEditor, useRenderState } from "@/features/editor/editor-context";

/** The row above the sheet: eye level, and walking or zoom to fit. */
export function CameraButtons() {
  const { t } = useTranslation();
  const { renderController } = useEditor();
  const safeAreaBottom = useSafeAreaInsets().bottom;
  const { bottom, left, right } = useRenderState((state) => state.insets);
  const isEyeLevel = useRenderState((state) => state.camera?.isEyeLevel === true);
  return (
    <Row style={[styles.row, { bottom: Math.max(bottom, safeAreaBottom), left, right }]}>
      <Chip
        label={t("render.camera.eyeLevel")}
        icon="walk"
        isFloating
        isSelected={isEyeLevel}
        onPress={() =>
          isEyeLevel ? renderController.zoomToFit() : renderController.enterEyeLevel()
        }
      />
      {isEyeLevel ? (
        <Row>
          <IconButton
            label={t("render.camera.backward")}
            icon="arrow-down"
            variant="floating"
            onPress={() => renderController.walkSteps(-1)}
          />
          <IconButton
            label={t("render.camera.forward")}
            icon="arrow-up"
            variant="floating"
            onPress={() => renderController.walkSteps(1)}
          />
        </Row>
      ) : (
        <IconButton
          label={t("editor.zoomToFit")}
          icon="fit-to-screen-outline"
          variant="floating"
          onPress={() => renderController.zoomToFit()}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    position: "absolute",
    justifyContent: "space-between",
    paddingHorizontal: GUTTER,
    paddingBottom: 12,
    pointerEvents: "box-none",
  },
});
