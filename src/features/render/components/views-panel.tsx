import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { ChipScroller } from "@/components/chip-scroller";
import { IconButton } from "@/components/icon-button";
import { ListItem } from "@/components/list-item";
import { Row } from "@/components/row";
import { Sheet } from "@/components/sheet";
import { CommittingTextField } from "@/components/text-field";
import { useDocumentState, useEditor, useRenderState } from "@/features/editor/editor-context";
import { addCameraView, removeCameraView, updateCameraView } from "@/model/edits/camera-view-edits";
import { MAX_NAME_LENGTH } from "@/model/limits";
import type { CameraView } from "@/model/schemas/presentation";
import { DEFAULT_RENDER_CAMERA } from "@/tools/render/render-camera";

import { AngleSlider } from "./angle-slider";

function ViewMenuSheet({ view, onClose }: { view: CameraView; onClose: () => void }) {
  const { t } = useTranslation();
  const { context, renderController } = useEditor();

  function changeView(changes: Partial<CameraView>) {
    context.applyEdit("view", (project) => updateCameraView(project, view.id, changes));
  }

  function storeCurrentCamera() {
    changeView(renderController.getViewSettings());
    onClose();
  }

  function deleteView() {
    context.applyEdit("delete-view", (project) => removeCameraView(project, view.id));
    onClose();
  }

  return (
    <Sheet title={view.name} closeButton="done" onClose={onClose}>
      <CommittingTextField
        label={t("common.name")}
        value={view.name}
        maxLength={MAX_NAME_LENGTH}
        onCommit={(name) => changeView({ name })}
      />
      <View>
        <ListItem
          label={t("render.views.update")}
          icon="camera-retake-outline"
          onPress={storeCurrentCamera}
        />
        <ListItem
          label={t("render.views.delete")}
          icon="trash-can-outline"
          isDestructive
          onPress={deleteView}
        />
      </View>
    </Sheet>
  );
}

function FieldOfViewSlider() {
  const { t } = useTranslation();
  const { renderController } = useEditor();
  const value = useRenderState((state) => (state.camera ?? DEFAULT_RENDER_CAMERA).fovDeg);
  return (
    <AngleSlider
      label={t("render.views.fieldOfView")}
      value={value}
      minimum={15}
      maximum={120}
      onChange={(fovDeg) => renderController.setFieldOfView(fovDeg)}
    />
  );
}

export function ViewsPanel() {
  const { t } = useTranslation();
  const { context, renderController, renderStore } = useEditor();
  const views = useDocumentState((state) => state.project.cameraViews);
  const selectedViewId = useRenderState((state) => state.selectedViewId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectedView = views.find((view) => view.id === selectedViewId);

  function createViewName(number: number): string {
    const name = t("render.views.name", { number });
    return views.some((view) => view.name === name) ? createViewName(number + 1) : name;
  }

  function saveView() {
    const view = {
      id: context.createId(),
      name: createViewName(views.length + 1),
      ...renderController.getViewSettings(),
    };
    context.applyEdit("add-view", (project) => addCameraView(project, view));
    renderStore.setState({ selectedViewId: view.id });
  }

  return (
    <>
      <AppText variant="caption" isMuted>
        {t(views.length === 0 ? "render.views.empty" : "render.views.hint")}
      </AppText>
      <ChipScroller>
        <Chip label={t("render.views.add")} icon="plus" onPress={saveView} />
        {views.map((view) => (
          <Chip
            key={view.id}
            label={view.name}
            icon={view.isEyeLevel ? "walk" : "cube-outline"}
            isSelected={view === selectedView}
            onPress={() => renderController.recallView(view)}
          />
        ))}
      </ChipScroller>
      <Row style={styles.settingsRow}>
        <View style={styles.slider}>
          <FieldOfViewSlider />
        </View>
        {selectedView && (
          <IconButton
            label={t("render.views.edit", { name: selectedView.name })}
            icon="pencil-outline"
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </Row>
      {isMenuOpen && selectedView && (
        <ViewMenuSheet view={selectedView} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  settingsRow: { marginTop: 4, gap: 16 },
  slider: { flex: 1 },
});
