import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useShallow } from "zustand/shallow";

import { useColors } from "@/components/color-scheme";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { Row } from "@/components/row";
import { SliderTrack } from "@/components/slider-field";
import { useFloatingStyle } from "@/components/use-floating-style";
import { createDrawingView, getFramePlacement } from "@/display-list/drawing-view";
import { useDocumentState, useEditor, useViewState } from "@/features/editor/editor-context";
import { useElementUpdate } from "@/features/inspector/hooks/use-element-update";
import { getLayer, isLayerEditable } from "@/model/layers";
import type { ReferenceImage } from "@/model/schemas/elements";
import { getWorkingPlane } from "@/store/view-store";

const MIN_OPACITY = 0.1;

/** Returns the editable images that the view shows, or only the selected ones among them. */
function useTracedImages(): ReferenceImage[] {
  const isPerspective = useViewState((state) => state.viewMode === "perspective");
  const view = createDrawingView(useViewState(getWorkingPlane));
  return useDocumentState(
    useShallow(({ project, selectedIds }) => {
      const images = project.referenceImages.filter(
        ({ layerId, transform }) =>
          isLayerEditable(getLayer(project, layerId)) &&
          (isPerspective || getFramePlacement(transform, view) !== null),
      );
      const selectedImages = images.filter((image) => selectedIds.has(image.id));
      return selectedImages.length > 0 ? selectedImages : images;
    }),
  );
}

/** The opacity slider and lock over the canvas. A locked image is unlocked only here. */
export function TracingControl() {
  const { t } = useTranslation();
  const colors = useColors();
  const floatingStyle = useFloatingStyle();
  const { context } = useEditor();
  const images = useTracedImages();
  const updateImages = useElementUpdate(images);
  if (images.length === 0) return null;
  const isLocked = images.every((image) => image.locked);

  function toggleLock() {
    updateImages((image) => ({ ...image, locked: !isLocked }));
    context.selectElements([]);
  }

  return (
    <Row>
      <Row style={[styles.pill, floatingStyle]}>
        <Icon name="circle-opacity" size={20} color={colors.mutedForeground} />
        <SliderTrack
          label={t("tracing.opacity")}
          value={images[0].opacity}
          minimum={MIN_OPACITY}
          maximum={1}
          onChange={(opacity, gestureKey) =>
            updateImages((image) => ({ ...image, opacity }), gestureKey)
          }
          style={styles.slider}
        />
      </Row>
      <IconButton
        label={t(isLocked ? "tracing.unlock" : "tracing.lock")}
        icon={isLocked ? "lock" : "lock-open-variant-outline"}
        variant="floating"
        isActive={isLocked}
        onPress={toggleLock}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { height: 40, paddingLeft: 12, paddingRight: 12, borderRadius: 20 },
  slider: { width: 120 },
});
