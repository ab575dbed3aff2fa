import { DrawingIndex } from "@/display-list/drawing-index";
import { findBuildingBounds } from "@/display-list/envelope";
import { getBounds, getBoundsCenter, getBoundsSize, isBoundsEmpty } from "@/geometry/bounds";
import { getBounds3Corners, isBounds3Empty } from "@/geometry/bounds3";
import { createElevationPlane } from "@/geometry/plane";
import { clampNumber } from "@/geometry/scalar";
import type { Bounds3, Plane, Size } from "@/geometry/types";
import { toPoint2 } from "@/geometry/vector2";
import {
  addVectors3,
  getDistance3,
  getDotProduct3,
  scaleVector3,
  subtractVectors3,
} from "@/geometry/vector3";
import { getWorldBounds } from "@/meshes/element-mesh";
import { createSidePlane } from "@/model/elevation-planes";
import { resolveVisibleCollections } from "@/model/resolved-elements";
import {
  fitOrbitCamera,
  getCameraBasis,
  navigateOrbitCamera,
  type OrbitCamera,
} from "@/tools/viewport/orbit-camera";
import { fitOrthographicCamera, navigateOrthographicCamera } from "@/tools/viewport/orthographic";
import {
  getClearArea,
  type Insets,
  type NavigationStep,
  NO_INSETS,
} from "@/tools/viewport/viewport";

import { type DocumentStore, getVisibleElements } from "./document-store";
import {
  getCanvasInsets,
  getViewport,
  getWorkingPlane,
  type ViewMode,
  type ViewState,
  type ViewStore,
} from "./view-store";

/** Fitting a small element stops at these limits, so that its surroundings stay in view. */
const MAX_FIT_PIXELS_PER_METER = 600;
const MIN_FIT_DISTANCE = 3;

const SURROUNDINGS_RATIO = 0.04;

/** Returns the shortest shift that brings one interval inside another, or centres a longer one. */
function getRevealShift(
  center: number,
  length: number,
  clearCenter: number,
  clearLength: number,
): number {
  const slack = Math.abs(clearLength - length) / 2;
  return clampNumber(center, clearCenter - slack, clearCenter + slack) - center;
}

/** Perspective is fitted with some of the working plane around the model, to draw on. */
function addSurroundings(bounds: Bounds3): Bounds3 {
  const margin = scaleVector3([1, 1, 0], SURROUNDINGS_RATIO * getDistance3(bounds.min, bounds.max));
  return { min: subtractVectors3(bounds.min, margin), max: addVectors3(bounds.max, margin) };
}

/** Changes the view, its working plane and its cameras. */
export class ViewController {
  /** The views whose camera has been fitted or moved. Others are fitted when first shown. */
  private readonly positionedViews = new Set<ViewMode>();
  private readonly indexes = new Map<Plane["kind"], DrawingIndex>();
  private isElevationPlaneChosen = false;

  constructor(
    private readonly viewStore: ViewStore,
    private readonly documentStore: DocumentStore,
  ) {}

  /** Returns the up-to-date display list of `plane`, which defaults to the working plane. */
  getDrawingIndex(plane = getWorkingPlane(this.viewStore.getState())): DrawingIndex {
    const cachedIndex = this.indexes.get(plane.kind);
    const index = cachedIndex?.view.plane === plane ? cachedIndex : new DrawingIndex(plane);
    this.indexes.set(plane.kind, index);
    const { project, assetContents } = this.documentStore.getState();
    index.setCollections(resolveVisibleCollections(project, assetContents));
    return index;
  }

  setCanvasSize(canvasSize: Size): void {
    this.viewStore.setState({ canvasSize });
    this.fitUnpositionedView();
  }

  setControlInsets(controlInsets: Insets): void {
    this.viewStore.setState({ controlInsets });
    this.fitUnpositionedView();
  }

  setViewMode(viewMode: ViewMode): void {
    const { workingPlaneKind } = this.viewStore.getState();
    if (viewMode === "elevation" && !this.isElevationPlaneChosen) this.chooseFrontPlane();
    const planeKinds = {
      top: "ground",
      elevation: "elevation",
      perspective: workingPlaneKind,
    } as const;
    this.viewStore.setState({ viewMode, workingPlaneKind: planeKinds[viewMode] });
    this.fitUnpositionedView();
  }

  /** Outside Perspective, it switches to the view that looks at `plane`. */
  setWorkingPlane(plane: Plane): void {
    const { planes, viewMode } = this.viewStore.getState();
    if (plane.kind === "elevation") {
      this.isElevationPlaneChosen = true;
      const hasTurned = getDotProduct3(plane.normal, planes.elevation.normal) < 0.999;
      if (hasTurned) this.positionedViews.delete("elevation");
    }
    const orthographicMode = plane.kind === "ground" ? "top" : "elevation";
    this.viewStore.setState({
      planes: { ...planes, [plane.kind]: plane },
      workingPlaneKind: plane.kind,
      viewMode: viewMode === "perspective" ? viewMode : orthographicMode,
    });
    this.fitUnpositionedView();
  }

  /** Takes the vertical plane through the perspective camera's target that faces the camera. */
  faceCamera(): void {
    const camera = this.viewStore.getState().cameras.perspective;
    this.setWorkingPlane(createElevationPlane(camera.target, getCameraBasis(camera).backward));
  }

  navigateView(step: NavigationStep): void {
    const state = this.viewStore.getState();
    this.viewStore.setState({ cameras: moveCamera(state, step), isNavigating: true });
  }

  endNavigation(): void {
    this.viewStore.setState({ isNavigating: false });
  }

  /** With nothing to show, it restores the initial camera. */
  zoomToFit(): void {
    const { viewMode, cameras, canvasSize, controlInsets } = this.viewStore.getState();
    const canvasInsets = getCanvasInsets(this.viewStore.getState());
    const isLaidOut = canvasSize.width > 0 && controlInsets !== NO_INSETS;
    if (!isLaidOut) return;
    this.positionedViews.add(viewMode);
    const initialCameras = this.viewStore.getInitialState().cameras;
    if (viewMode === "perspective") {
      const bounds = this.getModelBounds();
      const { target, distance } = initialCameras.perspective;
      const perspective = isBounds3Empty(bounds)
        ? { ...cameras.perspective, target, distance }
        : fitOrbitCamera(
            cameras.perspective,
            addSurroundings(bounds),
            canvasSize,
            canvasInsets,
            MIN_FIT_DISTANCE,
          );
      this.setCameras({ perspective });
      return;
    }
    const bounds = this.getDrawingIndex().getBounds();
    const camera = isBoundsEmpty(bounds)
      ? initialCameras[viewMode]
      : fitOrthographicCamera(bounds, canvasSize, canvasInsets, MAX_FIT_PIXELS_PER_METER);
    this.setCameras({ [viewMode]: camera });
  }

  /** Fits the current view now and the others when they are next shown, as after an import. */
  fitAllViews(): void {
    this.positionedViews.clear();
    this.zoomToFit();
  }

  showStandardView(direction: Pick<OrbitCamera, "azimuth" | "altitude">): void {
    this.setCameras({
      perspective: { ...this.viewStore.getState().cameras.perspective, ...direction },
    });
    this.zoomToFit();
  }

  /** Pans until `bounds` is clear of the controls. */
  revealBounds(bounds: Bounds3, { canZoomOut = false, bottomMargin = 0 } = {}): void {
    const state = this.viewStore.getState();
    if (isBounds3Empty(bounds)) return;
    const viewport = getViewport(state);
    const corners = getBounds3Corners(bounds).map((corner) =>
      toPoint2(viewport.toScreenPoint(corner)),
    );
    const screenBounds = getBounds(corners);
    const [width, height] = getBoundsSize(screenBounds);
    const isZoomedInside = width > state.canvasSize.width || height > state.canvasSize.height;
    if (isZoomedInside && !canZoomOut) return;
    const insets = getCanvasInsets(state);
    const area = getClearArea(state.canvasSize, {
      ...insets,
      bottom: insets.bottom + bottomMargin,
    });
    const scale = canZoomOut ? Math.min(1, area.width / width, area.height / height) : 1;
    const [x, y] = getBoundsCenter(screenBounds);
    const center = {
      x: x + getRevealShift(x, width * scale, area.center.x, area.width),
      y: y + getRevealShift(y, height * scale, area.center.y, area.height),
    };
    const step = { previousCenter: { x, y }, center, scale, rotation: 0 };
    if (center.x === x && center.y === y && scale === 1) return;
    this.viewStore.setState({ cameras: moveCamera({ ...state, navigationMode: "pan" }, step) });
  }

  /** Returns the bounds of the 3D model, or of the line work when nothing has been raised. */
  getModelBounds(): Bounds3 {
    const elements = getVisibleElements(this.documentStore.getState());
    const bodyBounds = findBuildingBounds(elements);
    return isBounds3Empty(bodyBounds) ? getWorldBounds(elements) : bodyBounds;
  }

  private fitUnpositionedView(): void {
    if (!this.positionedViews.has(this.viewStore.getState().viewMode)) this.zoomToFit();
  }

  /** The first elevation shows the whole model from the front. */
  private chooseFrontPlane(): void {
    const bounds = this.getModelBounds();
    if (isBounds3Empty(bounds)) return;
    const elevation = createSidePlane("front", bounds);
    this.isElevationPlaneChosen = true;
    this.viewStore.setState(({ planes }) => ({ planes: { ...planes, elevation } }));
  }

  private setCameras(changes: Partial<ViewState["cameras"]>): void {
    this.viewStore.setState(({ cameras }) => ({ cameras: { ...cameras, ...changes } }));
  }
}

function moveCamera(state: ViewState, step: NavigationStep): ViewState["cameras"] {
  const { viewMode, cameras, navigationMode, canvasSize } = state;
  const camera =
    viewMode === "perspective"
      ? navigateOrbitCamera(cameras.perspective, step, navigationMode, canvasSize)
      : navigateOrthographicCamera(cameras[viewMode], step, canvasSize);
  return { ...cameras, [viewMode]: camera };
}
