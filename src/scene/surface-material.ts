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

/**
 * Light above the threshold approaches white without reaching it, and keeps its hue. three's own
 * tone mapping is no substitute: it skips render targets, so a saved image would differ.
 */
const HIGHLIGHT_COMPRESSION_GLSL = `
  const float highlightThreshold = 0.7;
  const float highlightRange = 1.0 - highlightThreshold;
  float peakLight = max3( outgoingLight );
  if ( peakLight > highlightThreshold ) {
    float excessLight = ( peakLight - highlightThreshold ) / highlightRange;
    outgoingLight *= ( 1.0 - highlightRange * exp( - excessLight ) ) / peakLight;
  }
`;

function addHighlightCompression(shader: WebGLProgramParametersWithUniforms): void {
  const outputChunk = "#include <opaque_fragment>";
  shader.fragmentShader = shader.fragmentShader.replace(
    outputChunk,
    HIGHLIGHT_COMPRESSION_GLSL + outputChunk,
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
  material.onBeforeCompile = addHighlightCompression;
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
