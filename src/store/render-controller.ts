import { isBounds3Empty } from "@/geometry/bounds3";
import { getFocalLength } from "@/geometry/lens";
import { clampNumber } from "@/geometry/scalar";
import { roundCoordinate } from "@/geometry/tolerances";
import type { Bounds3, Point3, Ray, Size } from "@/geometry/types";
import { addScaledVector3, getDistance3 } from "@/geometry/vector3";
import { addPointLight } from "@/model/edits/light-edits";
import type { CameraView } from "@/model/schemas/presentation";
import { createEyeLevelCamera, walkCamera } from "@/tools/render/eye-level";
import {
  createRenderViewport,
  DEFAULT_RENDER_CAMERA,
  fitRenderCamera,
  interpolateCameras,
  type RenderCamera,
  type RenderViewport,
  toRenderCamera,
  toStoredCamera,
} from "@/tools/render/render-camera";
import { pickSurface } from "@/tools/render/surface-picking";
import type { ToolContext } from "@/tools/tool";
import { getCameraBasis } from "@/tools/viewport/orbit-camera";
import { getClearArea } from "@/tools/viewport/viewport";

import type { RenderStore } from "./render-store";
import type { ViewStore } from "./view-store";

const TRANSITION_DURATION_MS = 600;
const STEP_DURATION_MS = 250;

// In metres.
const STEP_LENGTH = 0.75;
const NEW_LIGHT_HEIGHT = 2.1;
const NEW_LIGHT_CLEARANCE = 0.5;
const NEW_LIGHT_DISTANCE = 2;
const NEW_LIGHT_SPACING = 1;

/** Moves the camera of Render Preview, and positions new lights in front of it. */
export class RenderController {
  /** Identifies the transition in progress. Replacing it stops that transition. */
  private transition: { readonly end: RenderCamera } | null = null;

  constructor(
    private readonly renderStore: RenderStore,
    private readonly viewStore: ViewStore,
    private readonly context: ToolContext,
  ) {}

  getCanvasSize(): Size {
    return this.viewStore.getState().canvasSize;
  }

  /** Returns the size of the part of the canvas that no control covers. */
  getFrameSize(): Size {
    return getClearArea(this.getCanvasSize(), this.renderStore.getState().insets);
  }

  getCamera(): RenderCamera {
    return this.renderStore.getState().camera ?? this.fitCamera(DEFAULT_RENDER_CAMERA);
  }

  getViewport(): RenderViewport {
    const { insets } = this.renderStore.getState();
    return createRenderViewport(this.getCamera(), this.getCanvasSize(), insets);
  }

  setCamera(camera: RenderCamera): void {
    this.transition = null;
    this.renderStore.setState({ camera });
  }

  /** Away from eye level, the camera moves so that its subject keeps its size. */
  setFieldOfView(fovDeg: number): void {
    const camera = this.getCamera();
    const size = this.getCanvasSize();
    const zoomFactor = getFocalLength({ ...camera, fovDeg }, size) / getFocalLength(camera, size);
    const distance = camera.isEyeLevel ? camera.distance : camera.distance * zoomFactor;
    this.setCamera({ ...camera, fovDeg, distance });
  }

  /** Frames the whole model. It leaves eye level. */
  zoomToFit(): void {
    const camera = this.getCamera();
    const direction = camera.isEyeLevel ? DEFAULT_RENDER_CAMERA : camera;
    this.animateCamera(this.fitCamera(direction));
  }

  enterEyeLevel(): void {
    this.renderStore.setState({ sectionHeight: null });
    this.animateCamera(createEyeLevelCamera(this.context.getMeshIndex(), this.getCanvasSize()));
  }

  /** A negative `stepCount` walks backwards. */
  walkSteps(stepCount: number): void {
    const start = this.transition?.end ?? this.getCamera();
    this.animateCamera(walkCamera(start, stepCount * STEP_LENGTH), STEP_DURATION_MS);
  }

  /** Returns what a saved view records of the current picture. */
  getViewSettings(): Omit<CameraView, "id" | "name"> {
    const { sectionHeight } = this.renderStore.getState();
    return { ...toStoredCamera(this.transition?.end ?? this.getCamera()), sectionHeight };
  }

  recallView(view: CameraView): void {
    this.animateCamera(toRenderCamera(view));
    this.renderStore.setState({ sectionHeight: view.sectionHeight, selectedViewId: view.id });
  }

  addLight(): void {
    const id = this.context.createId();
    const position = this.findLightPosition();
    this.context.applyEdit("add-light", (project) => addPointLight(project, id, position));
    this.renderStore.setState({ selectedLightId: id });
  }

  /** Returns the surface that is seen along `ray`, or null for the backdrop. */
  pickSurface(ray: Ray) {
    const { layers } = this.context.getProject();
    const { sectionHeight } = this.renderStore.getState();
    return pickSurface(this.context.getMeshIndex(), layers, ray, sectionHeight);
  }

  private getModelBounds(): Bounds3 {
    return this.context.getMeshIndex().bodyBounds;
  }

  private fitCamera(camera: RenderCamera): RenderCamera {
    const bounds = this.getModelBounds();
    if (isBounds3Empty(bounds)) return camera;
    return fitRenderCamera(camera, bounds, this.getCanvasSize(), this.getFrameSize());
  }

  /** Returns a point above what the camera looks at, beside any light that is already there. */
  private findLightPosition(): Point3 {
    const camera = this.getCamera();
    const { min, max } = this.getModelBounds();
    const [x, y, z] = camera.isEyeLevel
      ? getCameraBasis(walkCamera(camera, NEW_LIGHT_DISTANCE)).position
      : camera.target.map((value, axis) => clampNumber(value, min[axis], max[axis]));
    const { lights } = this.context.getProject();
    const isOccupied = (point: Point3) =>
      lights.some((light) => getDistance3(light.position, point) < NEW_LIGHT_SPACING / 2);
    let position: Point3 = [
      x,
      y,
      camera.isEyeLevel ? z + NEW_LIGHT_CLEARANCE : this.findLightZ(x, y),
    ];
    while (isOccupied(position)) {
      position = addScaledVector3(position, getCameraBasis(camera).right, NEW_LIGHT_SPACING);
    }
    return position;
  }

  /** Returns the height of a pendant lamp, or a height above the body that would enclose it. */
  private findLightZ(x: number, y: number): number {
    const ray: Ray = { origin: [x, y, this.getModelBounds().max[2] + 1], direction: [0, 0, -1] };
    const surfaceZ = this.pickSurface(ray)?.point[2] ?? 0;
    return Math.max(NEW_LIGHT_HEIGHT, roundCoordinate(surfaceZ + NEW_LIGHT_CLEARANCE));
  }

  private animateCamera(end: RenderCamera, durationMs = TRANSITION_DURATION_MS): void {
    const start = this.getCamera();
    const startTime = Date.now();
    const transition = { end };
    this.transition = transition;
    const drawFrame = () => {
      if (this.transition !== transition) return;
      const fraction = (Date.now() - startTime) / durationMs;
      if (fraction >= 1) {
        this.setCamera(end);
        return;
      }
      const easedFraction = (1 - Math.cos(Math.PI * fraction)) / 2;
      this.renderStore.setState({ camera: interpolateCameras(start, end, easedFraction) });
      requestAnimationFrame(drawFrame);
    };
    requestAnimationFrame(drawFrame);
  }
}
