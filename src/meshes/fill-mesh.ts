import { getPositionBounds } from "@/geometry/bounds3";
import {
  composeMatrix2,
  invertMatrix2,
  multiplyMatrices2,
  transformPoint2,
} from "@/geometry/matrix2";
import { getPlaneMatrix } from "@/geometry/plane";
import { roundToStep } from "@/geometry/scalar";
import { triangulatePolygon } from "@/geometry/triangulation";
import type { Matrix2, Matrix4 } from "@/geometry/types";
import { getDistance } from "@/geometry/vector2";
import { getGradientLine, getPatternBackground, getPatternTint } from "@/model/fill-colors";
import type { Fill } from "@/model/schemas/elements";

import { TEXTURE_ORIGIN_STEP_METERS } from "./extrusion/side-strip";
import { createFlatPart, writeSurfaces } from "./extrusion/surface-writer";
import { buildFillHatch, HATCH_WIDTH, MAX_HATCH_SEGMENT_COUNT } from "./fill-hatch";
import { transformPositions } from "./mesh-transform";
import type { ElementMesh, Finish, LineSet } from "./types";

function getFinish(fill: Fill, isHatched: boolean): Finish {
  if (fill.materialId !== null) return { kind: "material", materialId: fill.materialId };
  switch (fill.mode) {
    case "solid":
      return { kind: "color", color: fill.colorA };
    case "gradient":
      return { kind: "color", color: fill.colorA, endColor: getPatternBackground(fill) };
    case "pattern":
      return {
        kind: "color",
        color: isHatched ? getPatternBackground(fill) : getPatternTint(fill),
      };
  }
}

/** Maps the start of the gradient to u = 0 and its end to u = 1. */
function getGradientUvMatrix(fill: Fill): Matrix2 {
  const { start, end } = getGradientLine(fill);
  return invertMatrix2(composeMatrix2(start, fill.gradientAngle, getDistance(start, end) || 1));
}

/** Measures metres from the pattern's origin, less whole steps, so that 32-bit floats hold them. */
function getMaterialUvMatrix(fill: Fill): Matrix2 {
  const matrix = invertMatrix2(composeMatrix2(fill.patternOrigin, fill.rotation));
  const [u, v] = transformPoint2(matrix, fill.boundary[0]);
  const step = TEXTURE_ORIGIN_STEP_METERS;
  return multiplyMatrices2(composeMatrix2([-roundToStep(u, step), -roundToStep(v, step)]), matrix);
}

function createHatchLines(hatch: Float64Array, frame: Matrix4, color: string): LineSet {
  const pointCount = hatch.length / 2;
  const positions = new Float64Array(pointCount * 3);
  for (let index = 0; index < pointCount; index++) {
    positions[index * 3] = hatch[index * 2];
    positions[index * 3 + 1] = hatch[index * 2 + 1];
  }
  return { segments: transformPositions(frame, positions), color, width: HATCH_WIDTH };
}

export function buildFillMesh(fill: Fill): ElementMesh {
  const mode = fill.materialId === null ? fill.mode : "material";
  const hatch =
    mode === "pattern" ? buildFillHatch(fill, { maxSegmentCount: MAX_HATCH_SEGMENT_COUNT }) : null;
  const face = {
    triangulation: triangulatePolygon(fill),
    frame: getPlaneMatrix(fill.plane),
    uvMatrix: mode === "gradient" ? getGradientUvMatrix(fill) : getMaterialUvMatrix(fill),
  };
  const [surface] = writeSurfaces([createFlatPart(face, getFinish(fill, hatch !== null))]);
  return {
    surfaces: [{ ...surface, isDecal: true }],
    edges: new Float64Array(0),
    lines: hatch?.length ? [createHatchLines(hatch, face.frame, fill.colorA)] : [],
    bounds: getPositionBounds(surface.positions),
  };
}
