import { createGroundPlane, intersectRayWithPlane } from "@/geometry/plane";
import type { Plane, ScreenPoint } from "@/geometry/types";
import { getScreenDistance } from "@/geometry/vector2";
import { getDistance3, roundPoint3 } from "@/geometry/vector3";
import { updateLight } from "@/model/edits/light-edits";
import { getLayer, isLayerEditable } from "@/model/layers";
import { findSlotIndex } from "@/model/material-slots";
import { getPointLights } from "@/model/presentation";
import type { Light } from "@/model/schemas/presentation";
import { turnCamera, walkCamera } from "@/tools/render/eye-level";
import { TAP_SLOP } from "@/tools/touch-router";
import { getCameraBasis, navigateOrbitCamera } from "@/tools/viewport/orbit-camera";
import type { NavigationStep } from "@/tools/viewport/viewport";

import type { DocumentStore } from "./document-store";
import type { RenderController } from "./render-controller";
import type { RenderStore } from "./render-store";

/** In points. */
const LIGHT_HIT_RADIUS = 28;
/** Below this altitude a horizontal plane is seen too nearly edge-on to drag a light on. */
const MIN_HORIZONTAL_DRAG_ALTITUDE = 12;
/** In metres. A ray near the horizon meets the drag plane further away than this. */
const MAX_LIGHT_DRAG_DISTANCE = 200;

const WALK_METERS_PER_POINT = 0.012;
/** The distance walked while the span of a pinch doubles. */
const WALK_METERS_PER_DOUBLING = 2;

interface Pointer {
  readonly start: ScreenPoint;
  /** The light under `start`, as it was then. */
  readonly light: Light | null;
  previous: ScreenPoint;
  isDragging: boolean;
}

/** What touches on the canvas do in Render Preview. */
export class RenderGestures {
  private pointer: Pointer | null = null;

  constructor(
    private readonly renderStore: RenderStore,
    private readonly controller: RenderController,
    private readonly documentStore: DocumentStore,
  ) {}

  beginPointer(point: ScreenPoint): void {
    this.pointer = {
      start: point,
      previous: point,
      light: this.findLight(point),
      isDragging: false,
    };
    if (this.pointer.light) this.renderStore.setState({ selectedLightId: this.pointer.light.id });
  }

  movePointer(point: ScreenPoint): void {
    const { pointer } = this;
    if (!pointer) return;
    pointer.isDragging ||= getScreenDistance(pointer.start, point) > TAP_SLOP;
    if (!pointer.isDragging) return;
    if (pointer.light) this.dragLight(pointer, pointer.light, point);
    else this.rotateCamera(pointer.previous, point);
    pointer.previous = point;
  }

  endPointer(point: ScreenPoint): void {
    const isSurfaceTap = this.pointer !== null && !this.pointer.isDragging && !this.pointer.light;
    this.pointer = null;
    if (isSurfaceTap) this.openMaterial(point);
  }

  cancelPointer(): void {
    this.pointer = null;
  }

  /** Two fingers pan and zoom or, at eye level, walk. */
  navigateView(step: NavigationStep): void {
    const { previousCenter, center, scale } = step;
    const camera = this.controller.getCamera();
    if (camera.isEyeLevel) {
      const forwardDistance =
        (center.y - previousCenter.y) * WALK_METERS_PER_POINT +
        Math.log2(scale) * WALK_METERS_PER_DOUBLING;
      const rightDistance = (previousCenter.x - center.x) * WALK_METERS_PER_POINT;
      this.controller.setCamera(walkCamera(camera, forwardDistance, rightDistance));
      return;
    }
    const { removeLensShift } = this.controller.getViewport();
    const lensStep = {
      ...step,
      previousCenter: removeLensShift(previousCenter),
      center: removeLensShift(center),
    };
    const size = this.controller.getCanvasSize();
    this.controller.setCamera({ ...camera, ...navigateOrbitCamera(camera, lensStep, "pan", size) });
  }

  private openMaterial(screenPoint: ScreenPoint): void {
    const surface = this.controller.pickSurface(this.controller.getViewport().getRay(screenPoint));
    if (!surface) {
      this.renderStore.setState({ pickedSurface: null });
      return;
    }
    const { element, materialId, point, normal } = surface;
    const isEditable = isLayerEditable(
      getLayer(this.documentStore.getState().project, element.layerId),
    );
    const slotIndex = isEditable ? findSlotIndex(element, materialId, normal) : -1;
    this.renderStore.setState({
      pickedSurface: { elementId: element.id, point, slotIndex, materialId },
    });
  }

  private rotateCamera(previousCenter: ScreenPoint, center: ScreenPoint): void {
    const camera = this.controller.getCamera();
    const size = this.controller.getCanvasSize();
    const step = { previousCenter, center, scale: 1, rotation: 0 };
    this.controller.setCamera(
      camera.isEyeLevel
        ? turnCamera(camera, previousCenter, center, size)
        : { ...camera, ...navigateOrbitCamera(camera, step, "orbit", size) },
    );
  }

  /** Lights have markers, and can be touched, only while the Lights panel is open. */
  private findLight(point: ScreenPoint): Light | null {
    if (this.renderStore.getState().panel !== "lights") return null;
    const { toScreenPoint } = this.controller.getViewport();
    const getDistance = (light: Light) => getScreenDistance(toScreenPoint(light.position), point);
    const lights = getPointLights(this.documentStore.getState().project.lights)
      .filter((light) => getDistance(light) <= LIGHT_HIT_RADIUS)
      .sort((a, b) => getDistance(a) - getDistance(b));
    return lights[0] ?? null;
  }

  /** From above, a light keeps its height. From the side, it keeps its distance. */
  private getDragPlane({ position }: Light): Pick<Plane, "origin" | "normal"> {
    const camera = this.controller.getCamera();
    if (!camera.isEyeLevel && camera.altitude >= MIN_HORIZONTAL_DRAG_ALTITUDE) {
      return createGroundPlane(position[2]);
    }
    return { origin: position, normal: getCameraBasis({ ...camera, altitude: 0 }).backward };
  }

  private dragLight(pointer: Pointer, light: Light, point: ScreenPoint): void {
    const viewport = this.controller.getViewport();
    const { x, y } = viewport.toScreenPoint(light.position);
    const ray = viewport.getRay({
      x: x + point.x - pointer.start.x,
      y: y + point.y - pointer.start.y,
    });
    const position = intersectRayWithPlane(ray, this.getDragPlane(light));
    if (!position || getDistance3(position, light.position) > MAX_LIGHT_DRAG_DISTANCE) return;
    this.documentStore
      .getState()
      .applyEdit(
        "move-light",
        (project) => updateLight(project, light.id, { position: roundPoint3(position) }),
        pointer,
      );
  }
}
