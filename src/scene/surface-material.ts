import {
  DoubleSide,
  FrontSide,
  MeshStandardMaterial,
  type WebGLProgramParametersWithUniforms,
} from "three";

import type { Material } from "@/model/schemas/presentation";

import { DEPTH_OFFSETS } from "./depth-offsets";

export type SurfaceVariant = "solid" | "decal" | "one-sided";

type Appearance = Pick<Material, "baseColor" | "roughness" | "metalness" | "opacity">;

/** Takes the place of ambient occlusion: upright faces darken towards the floor at Z = 0. */
const FLOOR_OCCLUSION_GLSL = `{
  vec3 upDirection = viewMatrix[ 2 ].xyz;
  float floorDistance = abs( cameraPosition.z - dot( vViewPosition, upDirection ) );
  float uprightness = 1.0 - abs( dot( normal, upDirection ) );
  float occlusion = 0.3 * exp( - floorDistance / 1.1 ) + 0.12 * exp( - floorDistance / 0.15 );
  const vec3 occlusionTint = vec3( 0.92, 1.0, 1.1 );
  outgoingLight -= reflectedLight.indirectDiffuse * occlusionTint * occlusion * uprightness;
}`;

/** Takes the place of an environment map: metal reflects a bright sky and a darker floor. */
const METAL_REFLECTION_GLSL = `{
  float reflectionZ = dot( reflect( - geometryViewDir, normal ), viewMatrix[ 2 ].xyz );
  outgoingLight += reflectedLight.indirectSpecular * metalnessFactor * ( 0.1 + 0.6 * reflectionZ );
}`;

/**
 * Light above the threshold approaches white without reaching it, and keeps its hue. three's own
 * tone mapping is no substitute: it skips render targets, so a saved image would differ.
 */
const HIGHLIGHT_COMPRESSION_GLSL = `{
  const float highlightThreshold = 0.7;
  const float highlightRange = 1.0 - highlightThreshold;
  float peakLight = max3( outgoingLight );
  if ( peakLight > highlightThreshold ) {
    float excessLight = ( peakLight - highlightThreshold ) / highlightRange;
    outgoingLight *= ( 1.0 - highlightRange * exp( - excessLight ) ) / peakLight;
  }
}`;

function addShadingSteps(shader: WebGLProgramParametersWithUniforms): void {
  const outputChunk = "#include <opaque_fragment>";
  shader.fragmentShader = shader.fragmentShader.replace(
    outputChunk,
    [FLOOR_OCCLUSION_GLSL, METAL_REFLECTION_GLSL, HIGHLIGHT_COMPRESSION_GLSL, outputChunk].join(
      "\n",
    ),
  );
}

export function createSurfaceMaterial(variant: SurfaceVariant): MeshStandardMaterial {
  const isDecal = variant === "decal";
  const material = new MeshStandardMaterial({
    ...(isDecal ? DEPTH_OFFSETS.decal : DEPTH_OFFSETS.solid),
    side: isDecal ? DoubleSide : FrontSide,
    // By default only back faces cast shadows, which leaks light where a wall meets the floor.
    shadowSide: DoubleSide,
    clipShadows: true,
  });
  material.onBeforeCompile = addShadingSteps;
  return material;
}

export function applyAppearance(material: MeshStandardMaterial, appearance: Appearance): void {
  material.color.set(appearance.baseColor);
  material.roughness = appearance.roughness;
  material.metalness = appearance.metalness;
  material.opacity = appearance.opacity;

  const isTransparent = appearance.opacity < 1;
  if (material.transparent === isTransparent) return;
  material.transparent = isTransparent;
  material.depthWrite = !isTransparent;
  material.needsUpdate = true;
}
