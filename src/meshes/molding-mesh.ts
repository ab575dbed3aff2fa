import { getBounds } from "@/geometry/bounds";
import { removeCollinearPoints } from "@/geometry/collinear-points";
import type { Interval } from "@/geometry/interval";
import { orientContour, removeRepeatedPoints } from "@/geometry/polygon";
import { getArcLengths } from "@/geometry/polyline-sampling";
import { getCornerFlags } from "@/geometry/shapes";
import type { Contour, Point3, Polyline } from "@/geometry/types";
import { roundPoint, subtractVectors } from "@/geometry/vector2";
import { memoizeByValue } from "@/model/memoize-by-value";

import { buildLoftMesh, type FinishedLoft } from "./loft-mesh";
import { translateShellMesh } from "./mesh-translation";
import { getSweepRuns } from "./molding-path";
import type { ElementMesh } from "./types";

export interface MoldingSweep {
  /** In either winding: x out from the wall, and y up. */
  readonly profile: Contour;
  /** In plan. The molding projects to its left, so a room's contour runs counter-clockwise. */
  readonly path: Polyline;
  /** The world Z of the profile's y = 0. */
  readonly level: number;
  readonly materialId: string;
  /** Distances along `path` without molding. On a closed path, one may reach past either end. */
  readonly gaps: readonly Interval[];
}

const getLocalMesh = memoizeByValue((sweep: Omit<MoldingSweep, "level">) => {
  const { profile, path, materialId, gaps } = sweep;
  const points = orientContour(
    removeRepeatedPoints({ points: profile, closed: true }),
    "counter-clockwise",
  );
  // A collinear vertex, such as the inflection of an ogee, would count as a corner.
  const contour = removeCollinearPoints({ points, closed: true });
  const sharpColumns = getCornerFlags({ points: contour, closed: true });
  const v = getArcLengths([...contour, contour[0]]);
  const lofts = getSweepRuns(path, gaps, getBounds(contour).maxX).map(
    ({ sections, closed }): FinishedLoft => ({
      rings: sections.map(({ point, offset }) =>
        contour.map((vertex): Point3 => [
          point[0] + offset[0] * vertex[0],
          point[1] + offset[1] * vertex[0],
          vertex[1],
        ]),
      ),
      closed,
      sharpRings: sections.map(({ isSharp }) => isSharp),
      sharpColumns,
      materialId,
      uvGrid: { u: sections.map(({ distance }) => distance), v },
    }),
  );
  return buildLoftMesh(lofts);
});

/** Texture coordinates are metres: `u` along the path, and `v` around the profile. */
export function buildMoldingMesh(sweep: MoldingSweep): ElementMesh {
  const { profile, level, materialId, gaps } = sweep;
  // Near the origin, the caps' 32-bit texture coordinates are precise, and equal rooms share a mesh.
  const origin = sweep.path.points[0] ?? [0, 0];
  const points = sweep.path.points.map((point) => roundPoint(subtractVectors(point, origin)));
  const path = { points, closed: sweep.path.closed };
  const mesh = getLocalMesh({ profile, path, materialId, gaps });
  return translateShellMesh(mesh, [origin[0], origin[1], level]);
}
