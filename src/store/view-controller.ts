import { DrawingIndex } from "@/display-list/drawing-index";
import { findBuildingBounds } from "@/display-list/envelope";
import { isBoundsEmpty } from "@/geometry/bounds";
import { isBounds3Empty } from "@/geometry/bounds3";
import { createElevationPlane } from "@/geometry/plane";
import type { Bounds3, Plane, Size } from "@/geometry/types";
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
import { type Insets, type NavigationStep, NO_INSETS } from "@/tools/viewport/viewport";

import { type DocumentStore, getVisibleElements } from "./document-store";
import { getRevealStep, type RevealOptions } from "./reveal-step";
import {
  getCanvasInsets,
  getWorkingPlane,
  VIEW_MODES,
  type ViewMode,
  type ViewState,
  type ViewStore,
} from "./view-store";

type Camera = ViewState["cameras"][ViewMode];

/** Fitting a small element stops at these limits, so that its surroundings stay in view. */
const MAX_FIT_PIXELS_PER_METER = 600;
const MIN_FIT_DISTANCE = 3;

const SURROUNDINGS_RATIO = 0.04;

/** Perspective is fitted with some of the working plane around the model, to draw on. */
function addSurroundings(bounds: Bounds3): Bounds3 {
  const margin = scaleVector3([1, 1, 0], SURROUNDINGS_RATIO * getDistance3(bounds.min, bounds.max));
  return { min: subtractVectors3(bounds.min, margin), max: addVectors3(bounds.max, margin) };
}

/** Changes the view, its working plane and its cameras. */
export class ViewController {
  /** The views whose camera has been fitted or moved. Others are fitted when first shown. */
  private readonly positionedViews = new Set<ViewMode>();
  private readonly fittedCameras = new WeakSet<Camera>();
  /** For a camera that `revealBounds` set: its subject, and the scale back to the user's zoom. */
  private readonly reveals = new WeakMap<Camera, { bounds: Bounds3; restoringScale: number }>();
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

  setControlInsets(controlInsets: Insets, keyPlanInsets = NO_INSETS): void {
    this.viewStore.setState({ controlInsets, keyPlanInsets });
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
      if (!isBounds3Empty(bounds)) this.fittedCameras.add(perspective);
      return;
    }
    const bounds = this.getDrawingIndex().getBounds();
    const camera = isBoundsEmpty(bounds)
      ? initialCameras[viewMode]
      : fitOrthographicCamera(bounds, canvasSize, canvasInsets, MAX_FIT_PIXELS_PER_METER);
    this.setCameras({ [viewMode]: camera });
    if (!isBoundsEmpty(bounds)) this.fittedCameras.add(camera);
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

  /** After the window's size has changed, frames again each view that the user has not moved. */
  refitUnmovedViews(): void {
    const { cameras, sheetInsets } = this.viewStore.getState();
    // An open sheet reveals its own subject.
    if (sheetInsets !== NO_INSETS) return;
    const reveal = this.reveals.get(this.getCamera());
    if (reveal) this.revealBounds(reveal.bounds);
    for (const viewMode of VIEW_MODES) {
      if (this.fittedCameras.has(cameras[viewMode])) this.positionedViews.delete(viewMode);
    }
    this.fitUnpositionedView();
  }

  /** Pans until `bounds` is clear of the controls. */
  revealBounds(bounds: Bounds3, options: RevealOptions = {}): void {
    const state = this.viewStore.getState();
    const restoringScale = this.reveals.get(this.getCamera())?.restoringScale ?? 1;
    const step = getRevealStep(state, bounds, restoringScale, options);
    if (step) this.setCameras(moveCamera({ ...state, navigationMode: "pan" }, step));
    this.reveals.set(this.getCamera(), {
      bounds,
      restoringScale: restoringScale / (step?.scale ?? 1),
    });
  }

  /** Reverses the zoom of `revealBounds` as far as its bounds fit, unless the user has navigated. */
  restoreZoom(): void {
    const reveal = this.reveals.get(this.getCamera());
    if (reveal && reveal.restoringScale > 1) this.revealBounds(reveal.bounds);
  }

  /** Returns the bounds of the 3D model, or of the line work when nothing has been raised. */
  getModelBounds(): Bounds3 {
    const elements = getVisibleElements(this.documentStore.getState());
    const bodyBounds = findBuildingBounds(elements);
    return isBounds3Empty(bodyBounds) ? getWorldBounds(elements) : bodyBounds;
  }

  private getCamera(): Camera {
    const { cameras, viewMode } = this.viewStore.getState();
    return cameras[viewMode];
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
