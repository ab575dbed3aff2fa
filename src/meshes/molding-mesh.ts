import { getBounds } from "@/geometry/bounds";
import { removeCollinearPoints } from "@/geometry/collinear-points";
import type { Interval } from "@/geometry/interval";
import { createTranslation } from "@/geometry/matrix4";
import { orientContour, removeRepeatedPoints } from "@/geometry/polygon";
import { getArcLengths } from "@/geometry/polyline-sampling";
import { getCornerFlags } from "@/geometry/shapes";
import type { Contour, Point3, Polyline } from "@/geometry/types";

import { buildLoftMesh, type FinishedLoft } from "./loft-mesh";
import { transformShellMesh } from "./mesh-assembly";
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

/** Texture coordinates are metres: `u` along the path, and `v` around the profile. */
export function buildMoldingMesh({
  profile,
  path,
  level,
  materialId,
  gaps,
}: MoldingSweep): ElementMesh {
  const points = orientContour(
    removeRepeatedPoints({ points: profile, closed: true }),
    "counter-clockwise",
  );
  // A collinear vertex, such as the inflection of an ogee, would count as a corner.
  const contour = removeCollinearPoints({ points, closed: true });
  const sharpColumns = getCornerFlags({ points: contour, closed: true });
  const v = getArcLengths([...contour, contour[0]]);
  // Building near the origin keeps the caps' 32-bit texture coordinates precise.
  const [originX, originY] = path.points[0] ?? [0, 0];
  const lofts = getSweepRuns(path, gaps, getBounds(contour).maxX).map(
    ({ sections, closed }): FinishedLoft => ({
      rings: sections.map(({ point, offset }) =>
        contour.map(([x, y]): Point3 => [
          point[0] - originX + offset[0] * x,
          point[1] - originY + offset[1] * x,
          y,
        ]),
      ),
      closed,
      sharpRings: sections.map(({ isSharp }) => isSharp),
      sharpColumns,
      materialId,
      uvGrid: { u: sections.map(({ distance }) => distance), v },
    }),
  );
  return transformShellMesh(createTranslation([originX, originY, level]), buildLoftMesh(lofts));
}
