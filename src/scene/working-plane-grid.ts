import {
  Color,
  CustomBlending,
  DoubleSide,
  Mesh,
  OneFactor,
  OneMinusSrcAlphaFactor,
  PlaneGeometry,
  ShaderMaterial,
  Vector2,
} from "three";

import { getGridSteps } from "@/geometry/grid";
import { createBasisMatrix } from "@/geometry/matrix4";
import {
  arePlanesCoincident,
  getPlaneAxes,
  GROUND_PLANE,
  toPlanePoint,
  toWorldPoint,
} from "@/geometry/plane";
import type { Plane, Point3 } from "@/geometry/types";
import { scaleVector3 } from "@/geometry/vector3";

const VERTEX_SHADER = `
  varying vec2 unitPosition;
  void main() {
    unitPosition = position.xy;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

// The lines are drawn in the shader, so they are smooth on Android, which has no multisampling.
const FRAGMENT_SHADER = `
  uniform vec3 color;
  uniform vec2 phase;
  uniform vec2 steps;
  uniform float radius;
  uniform float tint;
  varying vec2 unitPosition;

  float getLineCoverage(float spacing) {
    vec2 cell = (unitPosition * radius + phase) / spacing;
    vec2 cellsPerPixel = fwidth(cell);
    vec2 coverage = 1.0 - min(abs(fract(cell - 0.5) - 0.5) / cellsPerPixel / 1.6, 1.0);
    vec2 legibility = 1.0 - smoothstep(0.08, 0.3, cellsPerPixel);
    return max(coverage.x * legibility.x, coverage.y * legibility.y);
  }

  void main() {
    float lineOpacity = max(0.08 * getLineCoverage(steps.x), 0.2 * getLineCoverage(steps.y));
    float fade = 1.0 - smoothstep(0.35, 1.0, length(unitPosition));
    gl_FragColor = vec4(color, (lineOpacity + tint) * fade);
    #include <colorspace_fragment>
  }
`;

/** The radius of the grid, as a fraction of the camera's distance. */
const GROUND_RADIUS_RATIO = 0.9;
const RAISED_RADIUS_RATIO = 0.3;
const RAISED_TINT = 0.04;

interface GridState {
  readonly plane: Plane;
  readonly gridSpacing: number;
  readonly cameraTarget: Point3;
  readonly cameraDistance: number;
  readonly pixelsPerMeter: number;
  readonly groundColor: string;
  /** The colour of any plane other than the ground. */
  readonly raisedColor: string;
}

/** Shows the working plane in Perspective as a grid that fades with distance. */
export class WorkingPlaneGrid {
  private readonly uniforms = {
    color: { value: new Color() },
    phase: { value: new Vector2() },
    steps: { value: new Vector2() },
    radius: { value: 1 },
    tint: { value: 0 },
  };

  readonly object = new Mesh(
    new PlaneGeometry(2, 2),
    new ShaderMaterial({
      uniforms: this.uniforms,
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      side: DoubleSide,
      depthWrite: false,
      blending: CustomBlending,
      blendSrcAlpha: OneFactor,
      blendDstAlpha: OneMinusSrcAlphaFactor,
    }),
  );

  update(state: GridState): void {
    const { plane } = state;
    const { object, uniforms } = this;
    const isGround = arePlanesCoincident(plane, GROUND_PLANE);
    const radius = state.cameraDistance * (isGround ? GROUND_RADIUS_RATIO : RAISED_RADIUS_RATIO);
    const center = toPlanePoint(plane, state.cameraTarget);
    const { minorStep, majorStep } = getGridSteps(state.gridSpacing, state.pixelsPerMeter);
    uniforms.color.value.set(isGround ? state.groundColor : state.raisedColor);
    uniforms.phase.value.set(center[0] % majorStep, center[1] % majorStep);
    uniforms.steps.value.set(minorStep, majorStep);
    uniforms.radius.value = radius;
    uniforms.tint.value = isGround ? 0 : RAISED_TINT;

    // The ground's grid is drawn first, so that fills cover it. Another is drawn over the model.
    object.renderOrder = isGround ? -1 : 2;
    const { u, v } = getPlaneAxes(plane);
    const origin = toWorldPoint(plane, center);
    object.matrixAutoUpdate = false;
    object.matrix.fromArray(
      createBasisMatrix(scaleVector3(u, radius), scaleVector3(v, radius), plane.normal, origin),
    );
    object.matrixWorldNeedsUpdate = true;
  }

  dispose(): void {
    this.object.geometry.dispose();
    this.object.material.dispose();
  }
}
