import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/action-button";
import { CenteredScrollView } from "@/components/centered-scroll-view";
import { HeaderBar } from "@/components/header-bar";
import { StatusIcon, StatusView } from "@/components/status-view";
import { closeRenderPreview } from "@/store/render-store";

import { useDocumentState, useEditor } from "../editor-context";
import { ExitButton } from "./top-bar/exit-button";
import { SaveStatusLabel } from "./top-bar/save-status";

/** Replaces an Editor that threw while rendering. The session, with its history, stays open. */
export function EditorFailureView({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const { context, documentStore, renderStore, toolController } = useEditor();
  const canUndo = useDocumentState((state) => state.undoStack.length > 0);

  /** The tool, the selection or Render Preview may be what threw. */
  function resetAndRetry() {
    toolController.activateTool("select");
    context.selectElements([]);
    closeRenderPreview(renderStore);
    onRetry();
  }

  function undoAndRetry() {
    documentStore.getState().undoEdit();
    resetAndRetry();
  }

  return (
    <>
      <HeaderBar>
        <ExitButton />
        <SaveStatusLabel />
      </HeaderBar>
      <CenteredScrollView>
        <StatusView
          picture={<StatusIcon name="alert-circle-outline" isNegative />}
          title={t("common.routeError.title")}
          description={t("editor.failure.description")}
        >
          <ActionButton label={t("common.retry")} icon="refresh" onPress={resetAndRetry} />
          {canUndo && (
            <ActionButton
              label={t("editor.failure.undo")}
              icon="undo-variant"
              variant="secondary"
              onPress={undoAndRetry}
            />
          )}
        </StatusView>
      </CenteredScrollView>
    </>
  );
}
