import { COLORS } from "@/constants/colors";
import { CANVAS_PALETTES, RENDER_PALETTES } from "@/features/canvas-2d/palettes";
import { getBounds3Size, isBounds3Empty } from "@/geometry/bounds3";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import { getBodyBounds, getWorldBounds } from "@/meshes/element-mesh";
import type { CameraPose } from "@/scene/camera-pose";
import type { SceneState } from "@/scene/project-scene";
import type { Editor } from "@/store/editor";
import { getWorkingPlane } from "@/store/view-store";
import {
  DEFAULT_ORBIT_CAMERA,
  fitOrbitCamera,
  getCameraBasis,
  type OrbitCamera,
  STANDARD_VIEWS,
} from "@/tools/viewport/orbit-camera";

/** The margin around a thumbnail's subject, as a fraction of its side. */
const THUMBNAIL_MARGIN_RATIO = 0.07;

function toCameraPose(camera: OrbitCamera): CameraPose {
  return {
    position: getCameraBasis(camera).position,
    target: camera.target,
    fovDeg: camera.fovDeg,
  };
}

function getBaseState({ context, viewStore }: Editor) {
  const { cameras, canvasSize } = viewStore.getState();
  return {
    project: context.getProject(),
    elements: context.getVisibleElements(),
    camera: toCameraPose(cameras.perspective),
    size: canvasSize,
  };
}

/** Returns what the GL canvas shows, or null while the SVG canvas covers it. */
export function getLiveSceneState(editor: Editor): SceneState | null {
  const viewState = editor.viewStore.getState();
  if (viewState.viewMode !== "perspective") return null;
  const state = getBaseState(editor);
  const { background } = state.project;
  const { previewElements, previewTransform } = editor.feedbackStore.getState().draft;
  return {
    ...state,
    palette: CANVAS_PALETTES[background],
    lightingMode: "modelling",
    visibleLineRoles: ["edge", "hatch", "drawing"],
    editingAids: {
      workingPlane: getWorkingPlane(viewState),
      selectionColor: COLORS[background].selectionOutline,
      selectedElements: editor.context.getSelectedElements(),
      previewElements,
      previewTransform,
    },
  };
}

/** Frames the rendered model, or else the plan, in the canvas's central square. Null when empty. */
export function getThumbnailSceneState(editor: Editor): SceneState | null {
  const state = getBaseState(editor);
  const { elements, size, project } = state;
  const bodyBounds = getBodyBounds(elements);
  const hasModel = getBounds3Size(bodyBounds)[2] > PLANE_TOLERANCE;
  const bounds = hasModel ? bodyBounds : getWorldBounds(elements);
  if (isBounds3Empty(bounds)) return null;

  const side = Math.min(size.width, size.height) * (1 - 2 * THUMBNAIL_MARGIN_RATIO);
  const left = (size.width - side) / 2;
  const top = (size.height - side) / 2;
  const isFlat = getBounds3Size(bounds)[2] <= PLANE_TOLERANCE;
  const camera = { ...DEFAULT_ORBIT_CAMERA, ...(isFlat ? STANDARD_VIEWS.above : { altitude: 42 }) };
  return {
    ...state,
    camera: toCameraPose(
      fitOrbitCamera(camera, bounds, size, { left, right: left, top, bottom: top }),
    ),
    palette: RENDER_PALETTES[project.background],
    lightingMode: hasModel ? "render" : "modelling",
    visibleLineRoles: hasModel ? ["hatch"] : ["hatch", "drawing"],
  };
}
