import { COLORS } from "@/constants/colors";
import { CANVAS_PALETTES, RENDER_PALETTES } from "@/features/canvas-2d/palettes";
import { getBounds3Size, isBounds3Empty } from "@/geometry/bounds3";
import { getFieldOfView, getFocalLength } from "@/geometry/lens";
import { PLANE_TOLERANCE, roundCoordinate } from "@/geometry/tolerances";
import type { Size } from "@/geometry/types";
import { getRenderBackdrop } from "@/model/presentation";
import type { SceneState } from "@/scene/project-scene";
import type { Editor } from "@/store/editor";
import { getWorkingPlane } from "@/store/view-store";
import {
  createRenderViewport,
  DEFAULT_RENDER_CAMERA,
  fitRenderCamera,
} from "@/tools/render/render-camera";
import { getCameraBasis, STANDARD_VIEWS } from "@/tools/viewport/orbit-camera";
import { NO_INSETS } from "@/tools/viewport/viewport";

function getBaseState({ context, viewStore }: Editor) {
  const { collections, bodyBounds, worldBounds } = context.getMeshIndex();
  return {
    project: context.getProject(),
    collections,
    bodyBounds,
    worldBounds,
    size: viewStore.getState().canvasSize,
  };
}

function getPerspectiveState(editor: Editor): SceneState {
  const viewState = editor.viewStore.getState();
  const camera = viewState.cameras.perspective;
  const state = getBaseState(editor);
  const { background } = state.project;
  const { previewElements, previewTransform } = editor.feedbackStore.getState().draft;
  return {
    ...state,
    camera: { ...camera, position: getCameraBasis(camera).position },
    palette: CANVAS_PALETTES[background],
    lightingMode: "modeling",
    visibleLineRoles: ["edge", "hatch", "drawing"],
    sectionHeight: null,
    editingAids: {
      workingPlane: getWorkingPlane(viewState),
      selectionColor: COLORS[background].selectionOutline,
      selectedElements: editor.toolStore.getState().isHighlightHidden
        ? []
        : editor.context.getSelectedElements(),
      previewElements,
      previewTransform,
    },
  };
}

function getRenderPreviewState(editor: Editor): SceneState {
  const state = getBaseState(editor);
  const { camera, sectionHeight } = editor.renderStore.getState();
  const { pose } = editor.renderController.getViewport();
  return {
    ...state,
    camera: pose,
    eyeZ: camera?.isEyeLevel ? roundCoordinate(pose.position[2]) : undefined,
    palette: RENDER_PALETTES[getRenderBackdrop(state.project)],
    lightingMode: "render",
    visibleLineRoles: ["hatch"],
    sectionHeight,
  };
}

/** Returns what the GL canvas shows, or null while the SVG canvas covers it. */
export function getLiveSceneState(editor: Editor): SceneState | null {
  if (editor.renderStore.getState().isActive) return getRenderPreviewState(editor);
  return editor.viewStore.getState().viewMode === "perspective"
    ? getPerspectiveState(editor)
    : null;
}

function getEnclosingSize(size: Size, aspectRatio: number): Size {
  const height = Math.max(size.height, size.width / aspectRatio);
  return { width: height * aspectRatio, height };
}

/**
 * Returns Render Preview with its subject centred. It fills the canvas or, with `aspectRatio`, the
 * smallest picture of that shape that holds what the preview's controls leave clear. A camera that
 * the user has not moved is fitted to the picture.
 */
export function getRenderImageState(editor: Editor, aspectRatio?: number): SceneState {
  const state = getRenderPreviewState(editor);
  const size =
    aspectRatio === undefined
      ? state.size
      : getEnclosingSize(editor.renderController.getFrameSize(), aspectRatio);
  const camera =
    editor.renderStore.getState().camera ??
    fitRenderCamera(DEFAULT_RENDER_CAMERA, state.bodyBounds, state.size, size);
  const fovDeg = getFieldOfView(size, getFocalLength(camera, state.size));
  return {
    ...state,
    size,
    camera: createRenderViewport({ ...camera, fovDeg }, size, NO_INSETS).pose,
  };
}

/** Frames the rendered model, or else the plan, in the canvas's central square. Null when empty. */
export function getThumbnailSceneState(editor: Editor): SceneState | null {
  const state = getRenderPreviewState(editor);
  const { bodyBounds, worldBounds, size, project } = state;
  const hasModel = getBounds3Size(bodyBounds)[2] > PLANE_TOLERANCE;
  const bounds = hasModel ? bodyBounds : worldBounds;
  if (isBounds3Empty(bounds)) return null;

  const side = Math.min(size.width, size.height);
  const isFlat = getBounds3Size(bounds)[2] <= PLANE_TOLERANCE;
  const direction = { ...DEFAULT_RENDER_CAMERA, ...(isFlat && STANDARD_VIEWS.above) };
  const fittedCamera = fitRenderCamera(direction, bounds, size, { width: side, height: side });
  const camera = createRenderViewport(fittedCamera, size, NO_INSETS).pose;
  if (hasModel) return { ...state, camera };
  return {
    ...state,
    camera,
    palette: RENDER_PALETTES[project.background],
    lightingMode: "modeling",
    visibleLineRoles: ["hatch", "drawing"],
    sectionHeight: null,
  };
}
