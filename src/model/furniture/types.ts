import type { Interval } from "@/geometry/interval";
import type { Loft } from "@/geometry/loft";
import type { Point3, Polyline } from "@/geometry/types";

import type { LibraryMaterialId } from "../material-library";

/** In metres along X, Y and Z. Taps and a hob's plate stand above `height`, on the worktop or rim. */
export interface FurnitureSize {
  readonly width: number;
  readonly depth: number;
  readonly height: number;
}

/** The box of a piece. Its origin is the centre of the footprint, and its back is toward +Y. */
export interface Extents extends FurnitureSize {
  readonly x: Interval;
  readonly y: Interval;
  readonly left: number;
  readonly right: number;
  readonly front: number;
  readonly back: number;
}

/** `main` stands for the material that the user chooses. */
export type PartMaterial = LibraryMaterialId | "main";

/** Convex apart from its `opening`, because symbols and previews draw its convex hull. */
export interface Part extends Loft {
  readonly material: PartMaterial;
  /** The ring that is the rim of a cavity in the top face. The rings before it are the outside. */
  readonly opening?: readonly Point3[];
}

export interface FurnitureDefinition {
  readonly defaultSize: FurnitureSize;
  readonly minSize: FurnitureSize;
  /** The height of the base above the floor, in metres. */
  readonly defaultElevation: number;
  readonly defaultMaterialId: LibraryMaterialId;
  /** True when the piece stands with its back to a wall. */
  readonly isWallAligned: boolean;
  readonly createParts: (extents: Extents) => Part[];
  /** Conventional marks of the plan symbol that are not edges of a part. */
  readonly createPlanMarks?: (extents: Extents) => Polyline[];
  /** The position of a lamp's light, in the coordinates of the piece. */
  readonly lightPosition?: Point3;
}
