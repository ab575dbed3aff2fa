import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/toast";
import { useApp } from "@/features/app-shell/app-context";
import { useThumbnailUpdate } from "@/features/canvas-3d/hooks/use-thumbnail-update";
import { useDocumentState, useEditor, useViewState } from "@/features/editor/editor-context";
import { openProject } from "@/features/projects/open-project";
import { startImageScaling } from "@/features/tracing/image-scaling";
import { describeError } from "@/i18n/describe-error";
import { ImportError } from "@/model/import-error";
import { type ImportRequest, placeImport } from "@/store/import-commands";
import { NO_INSETS } from "@/tools/viewport/viewport";

import { queueImport } from "../import-destination";
import { useImportQueue } from "../import-queue";
import { CLOSED_STATE, type ImportState, useImportFlow } from "./use-import-flow";
import { useIncomingFiles } from "./use-incoming-files";

/** Closes the open Editor first, so that the stack never holds two. */
function switchProject(projectId: string): void {
  router.dismissTo("/");
  openProject(projectId);
}

/** Imports into the open project, and leaves it for another one only once it has been saved. */
export function useEditorImport() {
  const { t } = useTranslation();
  const app = useApp();
  const editor = useEditor();
  const updateThumbnail = useThumbnailUpdate();
  const openProjectId = useDocumentState((state) => state.project.id);
  const isLaidOut = useViewState(
    (state) => state.canvasSize.width > 0 && state.controlInsets !== NO_INSETS,
  );

  async function saveOpenProject() {
    editor.toolController.activateTool("select");
    if (!(await editor.saveNow())) throw new ImportError("import-open-project-unsaved");
    await updateThumbnail();
  }

  const flow = useImportFlow(({ id, name }) =>
    showToast(t("projects.import.done", { name }), "success", {
      label: t("projects.open"),
      onPress: () =>
        saveOpenProject().then(
          () => switchProject(id),
          (error) => showToast(describeError(error, t), "error"),
        ),
    }),
  );

  async function placeRequest(request: ImportRequest): Promise<ImportState> {
    // Loading moves the views, and a model or an image is placed at the centre of the view.
    await editor.assetsLoaded;
    const elementId = await placeImport(editor, app, request);
    void editor.saveNow();
    if (request.kind === "image") startImageScaling(editor, elementId);
    if (request.kind !== "drawing") return CLOSED_STATE;
    const { skippedCounts } = request.drawing;
    if (Object.keys(skippedCounts).length > 0) return { step: "report", skippedCounts };
    showToast(t("importing.placed", { name: request.fileName }), "success");
    return CLOSED_STATE;
  }

  /** A null `projectId` starts a new project. */
  function importRequest(request: ImportRequest, projectId: string | null) {
    return flow.runStoringTask(request.fileName, async () => {
      if (projectId === openProjectId) return placeRequest(request);
      await saveOpenProject();
      switchProject(await queueImport(app, request, projectId, t));
    });
  }

  const placePendingImport = useEffectEvent(() => {
    const { pendingImport } = useImportQueue.getState();
    if (pendingImport?.projectId !== openProjectId) return;
    useImportQueue.setState({ pendingImport: null });
    void importRequest(pendingImport.request, openProjectId);
  });
  useEffect(() => {
    if (isLaidOut) placePendingImport();
  }, [isLaidOut]);

  useIncomingFiles(isLaidOut && flow.isIdle, flow.openIncomingFile);

  return { flow, importRequest };
}
