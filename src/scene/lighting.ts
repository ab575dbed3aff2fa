import {
  AmbientLight,
  Color,
  DirectionalLight,
  Group,
  HemisphereLight,
  MathUtils,
  Mesh,
  PlaneGeometry,
  PointLight,
  ShadowMaterial,
} from "three";

import { getBounds3Center, getBounds3Size, isBounds3Empty } from "@/geometry/bounds3";
import type { Bounds3, Point3 } from "@/geometry/types";
import { getLength3, normalizeVector3, Z_AXIS } from "@/geometry/vector3";
import { getPointLights, getSun, MAX_POINT_LIGHT_COUNT } from "@/model/presentation";
import type { Light } from "@/model/schemas/presentation";
import type { Background } from "@/model/schemas/project";
import { getDaylightFraction, type SunSettings } from "@/model/sun";

import { DEPTH_OFFSETS } from "./depth-offsets";
import { fitShadowToBounds } from "./shadow-fitting";

interface LightingState {
  readonly lights: readonly Light[];
  /** The bounds of everything that casts a shadow, in the coordinates of `lights`. */
  readonly bounds: Bounds3;
  readonly background: Background;
  readonly mode: "modeling" | "render";
  /** The Z of a camera that stands under a ceiling that casts shadows. */
  readonly eyeZ?: number;
}

/** The three.js intensity at which a white face that is turned to a white light renders white. */
const UNIT_INTENSITY = Math.PI;

// Linear colours, as fractions of `UNIT_INTENSITY`.
const DAY_SKY_COLOR = new Color(0.44, 0.45, 0.475);
const DAY_GROUND_COLOR = new Color(0.62, 0.6, 0.575);
const NIGHT_SKY_COLOR = new Color(0.03, 0.042, 0.08);
const NIGHT_GROUND_COLOR = new Color(0.04, 0.042, 0.055);
const MODELING_SKY_COLOR = new Color(0.86, 0.86, 0.87);
const MODELING_GROUND_COLOR = new Color(0.3, 0.3, 0.31);

const SUN_INTENSITY = 0.56 * UNIT_INTENSITY;
/** A sun on the horizon is this much stronger, as a camera's exposure would make it. */
const LOW_SUN_GAIN = 0.8;
/** The fraction of the sun's colour that the sky takes on. */
const SKY_TINT_FRACTION = 0.5;
const ZENITH_INTENSITY = 0.26 * UNIT_INTENSITY;
const HORIZON_INTENSITY = 0.3 * UNIT_INTENSITY;
/** The fraction of the zenith and horizon light that remains at night. */
const NIGHT_SKY_FRACTION = 0.08;
/** The sine of the altitude below which direct sunlight fades out. */
const SUNSET_SINE = 0.06;

// Indoors the sky and the sun are this much stronger, as a camera's exposure would make them.
const INTERIOR_SKY_GAIN = 1.45;
const INTERIOR_SUN_GAIN = 1.8;

/** Spaces the shades of walls that face south, west, east and north evenly. */
const HORIZON_DIRECTION: Point3 = [-1, -3, 0];
const ZENITH_DIRECTION: Point3 = [0, 0, -1];

/** An intensity of 1 lights one room. The decay is below 2 to allow for reflected light. */
const POINT_INTENSITY = 1.7 * UNIT_INTENSITY;
const POINT_DECAY = 1.3;
/** In metres. Walls do not block point lights, so the range limits their spill. */
const POINT_RANGE = 6;
const BOUNCE_INTENSITY = 0.04 * UNIT_INTENSITY;
/** The total intensity of point lights above which their reflected light stops growing. */
const MAX_BOUNCE_TOTAL = 3;

const GROUND_SHADOW_OPACITIES: Record<Background, number> = { light: 0.17, dark: 0.5 };
const SRGB_GAMMA = 2.2;
const EMPTY_SCENE_BOUNDS: Bounds3 = { min: [-1, -1, 0], max: [1, 1, 1] };

/** three takes the axis from the world position, which must not follow a translated parent. */
function createHemisphereLight(axis: Point3): HemisphereLight {
  const light = new HemisphereLight("white", "black", UNIT_INTENSITY);
  light.matrixWorldAutoUpdate = false;
  light.matrixWorld.setPosition(...axis);
  return light;
}

function createShadowLight(mapSize: number, blurRadius: number): DirectionalLight {
  const light = new DirectionalLight();
  light.castShadow = true;
  light.shadow.mapSize.setScalar(mapSize);
  light.shadow.radius = blurRadius;
  return light;
}

/**
 * The lights of the 3D scene and the ground that catches their shadows.
 *
 * Shaders look shadows up by 32-bit world position. For a model far from the origin, put `group`
 * and the meshes under one parent whose horizontal translation brings them near it.
 */
export class SceneLighting {
  readonly group = new Group();

  private readonly skyLight = createHemisphereLight(Z_AXIS);
  /** Brightens one side of the sky, so that walls in shade differ by their direction. */
  private readonly horizonLight = createHemisphereLight(HORIZON_DIRECTION);
  private readonly renderGroup = new Group();
  private readonly sunLight = createShadowLight(2048, 2.5);
  /** Skylight from above. Its coarse shadow darkens the floor under furniture and along walls. */
  private readonly zenithLight = createShadowLight(256, 3);
  private readonly pointLights: PointLight[] = [];
  /** Stands for the point lights' reflections, so that faces turned from them are not black. */
  private readonly bounceLight = new AmbientLight();
  private readonly ground = new Mesh(
    new PlaneGeometry(),
    new ShadowMaterial({ ...DEPTH_OFFSETS.ground, color: "#05070D", depthWrite: false }),
  );
  private groundShadowOpacity = 0;

  constructor() {
    this.ground.receiveShadow = true;
    // Transparent fills and lines are blended over the ground's shadow.
    this.ground.renderOrder = -1;
    // A render target blends in linear light, so the same shadow needs more opacity than on screen.
    this.ground.onBeforeRender = (renderer) => {
      const exponent = renderer.getRenderTarget() ? SRGB_GAMMA : 1;
      this.ground.material.opacity = 1 - (1 - this.groundShadowOpacity) ** exponent;
    };
    this.renderGroup.add(this.ground, this.bounceLight);
    for (const light of [this.sunLight, this.zenithLight])
      this.renderGroup.add(light, light.target);
    this.group.add(this.skyLight, this.horizonLight, this.renderGroup);
  }

  update({ lights, bounds, background, mode, eyeZ }: LightingState): void {
    this.renderGroup.visible = mode === "render";
    if (mode === "modeling") {
      this.skyLight.color.copy(MODELING_SKY_COLOR);
      this.skyLight.groundColor.copy(MODELING_GROUND_COLOR);
      this.horizonLight.color.set("white");
      this.horizonLight.intensity = HORIZON_INTENSITY;
      return;
    }

    const sun = getSun(lights);
    const direction = normalizeVector3(sun.direction);
    this.updateDaylight({ ...sun, direction });
    this.updateShadows(direction, isBounds3Empty(bounds) ? EMPTY_SCENE_BOUNDS : bounds);
    if (eyeZ !== undefined) this.adaptToInterior(eyeZ);
    const sunFraction = Math.min(this.sunLight.intensity / SUN_INTENSITY, 1);
    this.groundShadowOpacity = GROUND_SHADOW_OPACITIES[background] * sunFraction;

    const pointLights = getPointLights(lights).slice(0, MAX_POINT_LIGHT_COUNT);
    this.updatePointLights(pointLights);
    this.updateBounceLight(pointLights);
  }

  dispose(): void {
    this.sunLight.dispose();
    this.zenithLight.dispose();
    this.ground.geometry.dispose();
    this.ground.material.dispose();
  }

  private updateDaylight({ direction, intensity, color }: SunSettings): void {
    const daylight = getDaylightFraction(direction);
    this.skyLight.color.lerpColors(NIGHT_SKY_COLOR, DAY_SKY_COLOR, daylight);
    this.skyLight.groundColor.lerpColors(NIGHT_GROUND_COLOR, DAY_GROUND_COLOR, daylight);

    const skyFraction = MathUtils.lerp(NIGHT_SKY_FRACTION, 1, daylight);
    this.horizonLight.intensity = HORIZON_INTENSITY * skyFraction;
    this.zenithLight.intensity = ZENITH_INTENSITY * skyFraction;

    const visibleFraction = MathUtils.smoothstep(-direction[2], 0, SUNSET_SINE);
    const exposure = 1 + LOW_SUN_GAIN * (1 + direction[2]) ** 2;
    this.sunLight.intensity = SUN_INTENSITY * intensity * exposure * visibleFraction;
    this.sunLight.color.set(color);
    this.horizonLight.color.set("white").lerp(this.sunLight.color, SKY_TINT_FRACTION * daylight);
    this.zenithLight.color.copy(this.horizonLight.color);
  }

  private updateShadows(sunDirection: Point3, bounds: Bounds3): void {
    const groundZ = Math.min(bounds.min[2], 0);
    const height = bounds.max[2] - groundZ;
    const shadowLength = height / Math.max(-sunDirection[2], SUNSET_SINE);
    fitShadowToBounds(this.sunLight, sunDirection, bounds, shadowLength);
    fitShadowToBounds(this.zenithLight, ZENITH_DIRECTION, bounds, height);

    const [centerX, centerY] = getBounds3Center(bounds);
    const groundSize = 2 * (getLength3(getBounds3Size(bounds)) + shadowLength);
    this.ground.position.set(centerX, centerY, groundZ);
    this.ground.scale.set(groundSize, groundSize, 1);
  }

  /** Raises the exposure, and starts the zenith light's shadows below the ceiling. */
  private adaptToInterior(eyeZ: number): void {
    this.skyLight.color.multiplyScalar(INTERIOR_SKY_GAIN);
    this.sunLight.intensity *= INTERIOR_SUN_GAIN;
    const { camera } = this.zenithLight.shadow;
    camera.near = Math.max(camera.near, this.zenithLight.position.z - eyeZ);
    camera.updateProjectionMatrix();
  }

  private updatePointLights(lights: readonly Light[]): void {
    for (const pointLight of this.pointLights.splice(lights.length)) pointLight.removeFromParent();
    lights.forEach((light, index) => {
      if (index === this.pointLights.length) {
        this.pointLights.push(new PointLight("white", 0, POINT_RANGE, POINT_DECAY));
        this.renderGroup.add(this.pointLights[index]);
      }
      const pointLight = this.pointLights[index];
      pointLight.position.set(...light.position);
      pointLight.color.set(light.color);
      pointLight.intensity = POINT_INTENSITY * light.intensity;
    });
  }

  private updateBounceLight(lights: readonly Light[]): void {
    const total = this.bounceLight.color.set("black");
    for (const { color, intensity } of lights)
      total.add(new Color(color).multiplyScalar(intensity));
    const peak = Math.max(total.r, total.g, total.b);
    this.bounceLight.intensity = BOUNCE_INTENSITY * Math.min(MAX_BOUNCE_TOTAL / peak, 1);
  }
}
