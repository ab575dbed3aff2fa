import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "@/components/icon-button";
import { Row } from "@/components/row";
import { ImportButton } from "@/features/import/components/import-button";
import { LayersButton } from "@/features/layers/components/layers-button";
import { RenderButton } from "@/features/render/components/render-button";

import { SnappingButton } from "./snapping-button";
import { useDocumentState, useEditor, useToolState } from "../../editor-context";

function HistoryButtons() {
  const { t } = useTranslation();
  const { undoStep, redoStep, toolController } = useEditor();
  const tool = useToolState(() => toolController.getActiveTool());
  const hasPendingInput = useStore(tool.store, () => tool.hasPendingInput());
  const canUndo = useDocumentState((state) => state.undoStack.length > 0) || hasPendingInput;
  const canRedo = useDocumentState((state) => state.redoStack.length > 0);
  return (
    <Row style={styles.group}>
      <IconButton
        label={t("common.undo")}
        icon="undo-variant"
        isDisabled={!canUndo}
        onPress={undoStep}
      />
      <IconButton
        label={t("common.redo")}
        icon="redo-variant"
        isDisabled={!canRedo}
        onPress={redoStep}
      />
    </Row>
  );
}

export function EditorActionBar() {
  const { t } = useTranslation();
  const { toolStore } = useEditor();
  const isOrthogonal = useToolState((state) => state.isOrthogonal);
  return (
    <Row style={styles.bar}>
      <HistoryButtons />
      <Row style={styles.group}>
        <SnappingButton />
        <IconButton
          label={t("editor.orthogonal")}
          icon="angle-right"
          isActive={isOrthogonal}
          onPress={() => toolStore.setState({ isOrthogonal: !isOrthogonal })}
        />
      </Row>
      <Row style={styles.group}>
        <ImportButton />
        <LayersButton />
        <RenderButton />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: "space-between", gap: 12 },
  group: { gap: 7 },
});
