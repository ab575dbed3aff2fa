import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { ColorSchemeProvider } from "@/components/color-scheme";
import { StatusIcon, StatusView } from "@/components/status-view";
import { useBackButton } from "@/components/use-back-button";
import { GUTTER } from "@/constants/layout";
import { SaveFailureBanner } from "@/features/editor/components/top-bar/save-status";
import { useDocumentState, useEditor, useRenderState } from "@/features/editor/editor-context";
import { isBounds3Empty } from "@/geometry/bounds3";
import { getRenderBackdrop } from "@/model/presentation";
import { closeRenderPreview } from "@/store/render-store";

import { CameraButtons } from "./camera-buttons";
import { RenderHeader } from "./render-header";
import { RenderSheet } from "./render-sheet";
import { SurfaceMaterialSheet } from "./surface-material-sheet";
import { useRenderedBounds } from "../hooks/use-rendered-bounds";

function EmptyRenderView({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  const backdrop = useDocumentState((state) => getRenderBackdrop(state.project));
  return (
    <ColorSchemeProvider value={backdrop}>
      <View style={styles.emptyView}>
        <StatusView
          picture={<StatusIcon name="white-balance-sunny" />}
          title={t("render.empty.title")}
          description={t("render.empty.description")}
        >
          <ActionButton label={t("render.empty.action")} onPress={onBack} />
        </StatusView>
      </View>
    </ColorSchemeProvider>
  );
}

/** Everything that lies over the canvas in Render Preview. */
export function RenderControls() {
  const { renderStore } = useEditor();
  const hasModel = !isBounds3Empty(useRenderedBounds());
  const surface = useRenderState((state) => state.pickedSurface);
  const leaveRenderPreview = () => closeRenderPreview(renderStore);
  useBackButton(leaveRenderPreview);
  return (
    <View style={styles.overlay}>
      <RenderHeader canSave={hasModel} onBack={leaveRenderPreview} />
      <View style={styles.banner}>
        <SaveFailureBanner />
      </View>
      {hasModel ? (
        <>
          <CameraButtons />
          {surface ? <SurfaceMaterialSheet surface={surface} /> : <RenderSheet />}
        </>
      ) : (
        <EmptyRenderView onBack={leaveRenderPreview} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: "box-none" },
  banner: { paddingHorizontal: GUTTER },
  emptyView: { flex: 1, justifyContent: "center", padding: GUTTER, paddingBottom: 100 },
});
