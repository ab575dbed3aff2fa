import { createStore, type StoreApi } from "zustand/vanilla";

import { createElevationPlane, GROUND_PLANE } from "@/geometry/plane";
import type { Plane, Size } from "@/geometry/types";
import { WORLD_ORIGIN } from "@/geometry/vector3";
import { ELEVATION_NORMALS } from "@/model/elevation-planes";
import { memoizeByIdentity } from "@/model/identity-cache";
import {
  DEFAULT_ORBIT_CAMERA,
  type NavigationMode,
  type OrbitCamera,
} from "@/tools/viewport/orbit-camera";
import {
  createOrthographicViewport,
  DEFAULT_ORTHOGRAPHIC_CAMERA,
  type OrthographicCamera,
} from "@/tools/viewport/orthographic";
import { createPerspectiveViewport } from "@/tools/viewport/perspective";
import { type Insets, NO_INSETS, type Viewport } from "@/tools/viewport/viewport";

export const VIEW_MODES = ["top", "elevation", "perspective"] as const;

export type ViewMode = (typeof VIEW_MODES)[number];

/** In points. */
const CONTENT_MARGIN = 20;

export interface ViewState {
  readonly viewMode: ViewMode;
  /** Empty until the canvas has been laid out. */
  readonly canvasSize: Size;
  /** The edges of the canvas that the floating controls cover. */
  readonly controlInsets: Insets;
  /** The edges of the canvas that the key plan covers in Elevation. */
  readonly keyPlanInsets: Insets;
  /** The height of the option bar's further rows, above `controlInsets`. */
  readonly optionBarOverflow: number;
  /** The edges of the canvas that an open sheet covers. */
  readonly sheetInsets: Insets;
  readonly planes: Readonly<Record<Plane["kind"], Plane>>;
  /** Top works on the ground plane, Elevation on the other, and Perspective on the last used. */
  readonly workingPlaneKind: Plane["kind"];
  readonly cameras: {
    readonly top: OrthographicCamera;
    readonly elevation: OrthographicCamera;
    readonly perspective: OrbitCamera;
  };
  readonly navigationMode: NavigationMode;
  readonly isNavigating: boolean;
}

export type ViewStore = StoreApi<ViewState>;

export function createViewStore(): ViewStore {
  return createStore<ViewState>(() => ({
    viewMode: "top",
    canvasSize: { width: 0, height: 0 },
    controlInsets: NO_INSETS,
    keyPlanInsets: NO_INSETS,
    optionBarOverflow: 0,
    sheetInsets: NO_INSETS,
    planes: {
      ground: GROUND_PLANE,
      elevation: createElevationPlane(WORLD_ORIGIN, ELEVATION_NORMALS.front),
    },
    workingPlaneKind: "ground",
    cameras: {
      top: DEFAULT_ORTHOGRAPHIC_CAMERA,
      elevation: DEFAULT_ORTHOGRAPHIC_CAMERA,
      perspective: DEFAULT_ORBIT_CAMERA,
    },
    navigationMode: "orbit",
    isNavigating: false,
  }));
}

export function getWorkingPlane(state: ViewState): Plane {
  return state.planes[state.workingPlaneKind];
}

/** Returns the margins that fitted or revealed content keeps from the edges of the canvas. */
export function getCanvasInsets(state: ViewState): Insets {
  const { sheetInsets, optionBarOverflow } = state;
  const controlInsets = {
    ...state.controlInsets,
    bottom: state.controlInsets.bottom + optionBarOverflow,
  };
  const keyPlanInsets = state.viewMode === "elevation" ? state.keyPlanInsets : NO_INSETS;
  const getInset = (edge: keyof Insets) =>
    Math.max(controlInsets[edge], keyPlanInsets[edge], sheetInsets[edge]) + CONTENT_MARGIN;
  return {
    top: getInset("top"),
    right: getInset("right"),
    bottom: getInset("bottom"),
    left: getInset("left"),
  };
}

const getOrthographicViewport = memoizeByIdentity(createOrthographicViewport);
const getPerspectiveViewport = memoizeByIdentity(createPerspectiveViewport);

export function getViewport(state: ViewState): Viewport {
  const { viewMode, cameras, canvasSize } = state;
  return viewMode === "perspective"
    ? getPerspectiveViewport(cameras.perspective, getWorkingPlane(state), canvasSize)
    : getOrthographicViewport(cameras[viewMode], getWorkingPlane(state), canvasSize);
}
