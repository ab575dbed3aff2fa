import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { useColors } from "@/components/color-scheme";
import { StatusIcon, StatusView } from "@/components/status-view";
import { useEditor } from "@/features/editor/editor-context";
import { closeRenderPreview } from "@/store/render-store";

export function SceneFailureView({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const { viewController, renderStore } = useEditor();

  function showPlan() {
    closeRenderPreview(renderStore);
    viewController.setViewMode("top");
  }

  return (
    <View style={[styles.container, { backgroundColor: useColors().canvasBackground }]}>
      <StatusView
        picture={<StatusIcon name="cube-off-outline" />}
        title={t("editor.sceneFailure.title")}
        description={t("editor.sceneFailure.description")}
      >
        <ActionButton label={t("common.retry")} icon="refresh" onPress={onRetry} />
        <ActionButton
          label={t("editor.sceneFailure.showPlan")}
          variant="secondary"
          onPress={showPlan}
        />
      </StatusView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    paddingHorizontal: 68,
    paddingBottom: 120,
  },
});
