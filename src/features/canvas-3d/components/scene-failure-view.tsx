import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { CenteredScrollView } from "@/components/centered-scroll-view";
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
      <CenteredScrollView>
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
      </CenteredScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
