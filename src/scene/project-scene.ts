import { Color, Group, PerspectiveCamera, Scene } from "three";

import type { Palette } from "@/display-list/picture/types";
import { getFocalLength } from "@/geometry/lens";
import { roundToStep } from "@/geometry/scalar";
import type { Bounds3, Matrix4, Plane, Point3, Size } from "@/geometry/types";
import { getDistance3, scaleVector3 } from "@/geometry/vector3";
import { getLampLights } from "@/model/furniture/lamp-lights";
import { areItemsIdentical } from "@/model/identity-cache";
import { getRenderBackdrop, getSun } from "@/model/presentation";
import type { ElementCollections, ResolvedElement } from "@/model/resolved-elements";
import type { Light } from "@/model/schemas/presentation";
import type { Project } from "@/model/schemas/project";
import { getDaylightFraction } from "@/model/sun";

import { applyCameraPose, type CameraPose } from "./camera-pose";
import { HighlightGroup } from "./highlight-group";
import { SceneLighting } from "./lighting";
import { MaterialCache, type MaterialCacheOptions } from "./material-cache";
import { ModelGroup } from "./model-group";
import type { LineRole } from "./model-parts";
import { SectionCut } from "./section-cut";
import { WorkingPlaneGrid } from "./working-plane-grid";

/** What Perspective shows besides the model. */
interface EditingAids {
  readonly workingPlane: Plane;
  readonly selectionColor: string;
  readonly selectedElements: readonly ResolvedElement[];
  readonly previewElements?: readonly ResolvedElement[];
  readonly previewTransform?: Matrix4;
}

/** Everything that one picture of the project depends on. */
export interface SceneState {
  readonly project: Project;
  readonly collections: ElementCollections;
  /** Of the elements that have surfaces, and of all elements. */
  readonly bodyBounds: Bounds3;
  readonly worldBounds: Bounds3;
  readonly camera: CameraPose;
  readonly size: Size;
  /** Its paper is the backdrop. */
  readonly palette: Palette;
  readonly lightingMode: "modeling" | "render";
  readonly visibleLineRoles: readonly LineRole[];
  /** The world Z above which the model is cut away, or null for no section. */
  readonly sectionHeight: number | null;
  /** The world Z of a camera at eye level. Ceilings then keep the sun out. */
  readonly eyeZ?: number;
  readonly editingAids?: EditingAids;
}

/** The scene is moved toward GL's origin in steps of this many metres, for 32-bit precision. */
const ORIGIN_STEP = 1000;

const SELECTION_OPACITY = 0.3;
const PREVIEW_OPACITY = 0.25;

/** How much brighter lamps are at night, as a camera's exposure would make them. */
const NIGHT_LAMP_GAIN = 1.6;

/** Lamps come on at dusk. By day they would only flatten the sun's shading. */
function getSceneLights({ lights }: Project, collections: ElementCollections): readonly Light[] {
  const lampGain = NIGHT_LAMP_GAIN * (1 - getDaylightFraction(getSun(lights).direction));
  if (lampGain === 0) return lights;
  const lamps = collections.flatMap((elements) => getLampLights(elements));
  return lights.concat(lamps.map((lamp) => ({ ...lamp, intensity: lamp.intensity * lampGain })));
}

/** The three.js scene of one project. It can be rebuilt from a `SceneState` at any time. */
export class ProjectScene {
  readonly scene = new Scene();
  readonly camera = new PerspectiveCamera();
  readonly materialCache: MaterialCache;
  private readonly world = new Group();
  private readonly model: ModelGroup;
  private readonly lighting = new SceneLighting();
  private readonly section = new SectionCut();
  private readonly grid = new WorkingPlaneGrid();
  private readonly selection = new HighlightGroup(SELECTION_OPACITY);
  private readonly preview = new HighlightGroup(PREVIEW_OPACITY);
  private readonly aids = new Group();
  private modelInputs: readonly unknown[] = [];

  constructor(options: MaterialCacheOptions) {
    this.materialCache = new MaterialCache(options);
    this.model = new ModelGroup(this.materialCache);
    this.aids.add(this.grid.object, this.selection.group, this.preview.group);
    this.scene.add(
      this.world.add(this.model.group, this.section.group, this.lighting.group, this.aids),
    );
  }

  update(state: SceneState): void {
    const { camera, worldBounds, size, editingAids } = state;
    const origin: Point3 = [
      roundToStep(camera.target[0], ORIGIN_STEP),
      roundToStep(camera.target[1], ORIGIN_STEP),
      0,
    ];
    this.world.position.fromArray(scaleVector3(origin, -1));
    applyCameraPose(this.camera, camera, { origin, size, bounds: worldBounds });
    this.updateModel(state);
    this.aids.visible = editingAids !== undefined;
    if (editingAids) this.updateAids(state, editingAids);
  }

  dispose(): void {
    for (const part of [
      this.model,
      this.section,
      this.lighting,
      this.grid,
      this.selection,
      this.preview,
    ])
      part.dispose();
    this.modelInputs = [];
  }

  /** A frame that changes only the camera or the draft does none of this. */
  private updateModel({
    project,
    collections,
    bodyBounds,
    palette,
    lightingMode,
    visibleLineRoles,
    sectionHeight,
    eyeZ,
  }: SceneState): void {
    const inputs = [
      project,
      collections,
      palette,
      lightingMode,
      sectionHeight,
      eyeZ,
      ...visibleLineRoles,
    ];
    if (areItemsIdentical(inputs, this.modelInputs)) return;
    this.modelInputs = inputs;
    this.scene.background = new Color(palette.paper);
    this.section.update(collections, bodyBounds, sectionHeight);
    const { clippingPlanes } = this.section;
    this.model.update(collections, {
      project,
      palette,
      visibleLineRoles,
      clippingPlanes,
      hasCeilingShadows: eyeZ !== undefined,
    });
    this.lighting.update({
      lights: getSceneLights(project, collections),
      eyeZ,
      background: getRenderBackdrop(project),
      bounds: bodyBounds,
      mode: lightingMode,
    });
  }

  private updateAids({ project, camera, size, palette }: SceneState, aids: EditingAids): void {
    const cameraDistance = getDistance3(camera.position, camera.target);
    this.grid.update({
      plane: aids.workingPlane,
      gridSpacing: project.gridSpacing,
      cameraTarget: camera.target,
      cameraDistance,
      pixelsPerMeter: getFocalLength(camera, size) / cameraDistance,
      groundColor: palette.muted,
      raisedColor: aids.selectionColor,
    });
    this.selection.update(aids.selectedElements, aids.selectionColor);
    this.preview.update(aids.previewElements ?? [], aids.selectionColor, aids.previewTransform);
  }
}
