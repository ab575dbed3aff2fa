import { MeshIndex } from "@/meshes/mesh-index";
import { isOpeningHost } from "@/model/building/host-faces";
import { assertLayerEditable } from "@/model/layers";
import type { Project } from "@/model/schemas/project";
import type { Services } from "@/services/services";
import type { ToolContext } from "@/tools/tool";
import { TouchRouter } from "@/tools/touch-router";

import {
  createDocumentStore,
  getActiveLayer,
  getSelectedElements,
  getVisibleCollections,
  getVisibleElements,
} from "./document-store";
import { RenderController } from "./render-controller";
import { RenderGestures } from "./render-gestures";
import { createRenderStore } from "./render-store";
import type { SettingsStore } from "./settings-store";
import { ToolController } from "./tool-controller";
import { createFeedbackStore, createToolStore } from "./tool-store";
import { ViewController } from "./view-controller";
import { createViewStore, getViewport } from "./view-store";

export interface EditorDependencies {
  readonly services: Pick<Services, "createId" | "haptics">;
  readonly settingsStore: SettingsStore;
}

/** Connects the stores, the tools and the touch router of one open project. */
export function createEditor(project: Project, { services, settingsStore }: EditorDependencies) {
  const documentStore = createDocumentStore(project);
  const viewStore = createViewStore();
  const toolStore = createToolStore();
  const feedbackStore = createFeedbackStore();
  const renderStore = createRenderStore();
  const viewController = new ViewController(viewStore, documentStore);
  const meshIndex = new MeshIndex();
  const hostIndex = new MeshIndex();

  const isRendering = () => renderStore.getState().isActive;

  const context: ToolContext = {
    getProject: () => documentStore.getState().project,
    getVisibleElements: () => getVisibleElements(documentStore.getState()),
    getSelectedElements: () => getSelectedElements(documentStore.getState()),
    getViewport: () => getViewport(viewStore.getState()),
    getDrawingIndex: () => viewController.getDrawingIndex(),
    getMeshIndex() {
      meshIndex.setCollections(getVisibleCollections(documentStore.getState()));
      return meshIndex;
    },
    getHostIndex() {
      const collections = getVisibleCollections(documentStore.getState());
      // The index compares collections by position, so the others are emptied and not removed.
      hostIndex.setCollections(
        collections.map((elements) =>
          elements.length > 0 && isOpeningHost(elements[0]) ? elements : [],
        ),
      );
      return hostIndex;
    },
    getOptions: toolStore.getState,
    getSnapTolerance: () => settingsStore.getState().snapTolerance,
    getRecentSnapPoints: () => toolController.getRecentSnapPoints(),
    createId: services.createId,
    createIdentity: () => ({
      id: services.createId(),
      layerId: getActiveLayer(documentStore.getState()).id,
    }),
    assertActiveLayerEditable: () => assertLayerEditable(getActiveLayer(documentStore.getState())),
    applyEdit: documentStore.getState().applyEdit,
    selectElements(elementIds, { openInspector = toolStore.getState().isInspectorOpen } = {}) {
      documentStore.getState().setSelection(elementIds);
      toolStore.setState({ isInspectorOpen: openInspector && elementIds.length > 0 });
    },
  };

  const toolController = new ToolController({
    context,
    toolStore,
    feedbackStore,
    haptics: services.haptics,
    onPlanePicked: (plane) => viewController.setWorkingPlane(plane),
  });
  documentStore.subscribe(() => toolController.refreshDraft());
  viewStore.subscribe((view, previousView) => {
    if (view.viewMode !== previousView.viewMode) feedbackStore.setState({ readout: null });
    toolController.refreshDraft();
  });

  /** Removes the draft's last point if it has one, and otherwise undoes the last edit. */
  function undoStep() {
    const tool = toolController.getActiveTool();
    feedbackStore.setState({ readout: null });
    toolController.runCommand(() =>
      tool.hasPendingInput() && !isRendering()
        ? tool.undoStep()
        : documentStore.getState().undoEdit(),
    );
  }

  function redoStep() {
    toolController.runCommand(documentStore.getState().redoEdit);
  }

  const renderController = new RenderController(renderStore, viewStore, context);
  const renderGestures = new RenderGestures(renderStore, renderController, documentStore);
  const getPointerTarget = () => (isRendering() ? renderGestures : toolController);

  const touchRouter = new TouchRouter({
    beginPointer: (point) => getPointerTarget().beginPointer(point),
    movePointer: (point) => getPointerTarget().movePointer(point),
    endPointer: (point) => getPointerTarget().endPointer(point),
    cancelPointer: () => getPointerTarget().cancelPointer(),
    navigateView: (step) => (isRendering() ? renderGestures : viewController).navigateView(step),
    endNavigation: () => viewController.endNavigation(),
    isStylusOnly: () => settingsStore.getState().isStylusOnly === true && !isRendering(),
    handleMultiTap(fingerCount) {
      if (fingerCount === 2) undoStep();
      if (fingerCount === 3) redoStep();
    },
  });

  return {
    documentStore,
    viewStore,
    toolStore,
    feedbackStore,
    renderStore,
    viewController,
    toolController,
    renderController,
    touchRouter,
    context,
    undoStep,
    redoStep,
  };
}

export type Editor = ReturnType<typeof createEditor>;
