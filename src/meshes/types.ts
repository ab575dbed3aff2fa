import type { Bounds3, Point3 } from "@/geometry/types";
import type { ModelMaterial } from "@/model/parsed-model";

/** x, y, z triples that `translation` moves into the world. Identical pieces share `positions`. */
export interface TranslatedPositions {
  readonly positions: Float64Array;
  readonly translation: Point3;
}

/** Indexed triangles in world coordinates, counter-clockwise when seen from outside. */
export interface TriangleMesh {
  /** x, y, z triples. 64-bit, because a survey can lie millions of metres from the origin. */
  readonly positions: Float64Array;
  /** Where this is set, `positions` is computed from it when it is first read. */
  readonly positionSource?: TranslatedPositions;
  readonly normals: Float32Array;
  /** In metres on a `material` finish, whose `uvScale` multiplies them. */
  readonly uvs: Float32Array;
  readonly indices: Uint32Array;
}

export type Finish =
  | { readonly kind: "material"; readonly materialId: string }
  | { readonly kind: "imported"; readonly material: ModelMaterial }
  /** Runs from `color` where the `u` texture coordinate is 0 to `endColor` where it is 1. */
  | { readonly kind: "color"; readonly color: string; readonly endColor?: string };

export interface Surface extends TriangleMesh {
  readonly finish: Finish;
  /** True for a sheet that lies on another face or on the ground, and is drawn in front of it. */
  readonly isDecal?: boolean;
  /** True for a sheet, such as a ceiling, that is seen from its front only and casts no shadow. */
  readonly isOneSided?: boolean;
}

/** Line work that is part of the drawing: strokes, hatches and imported plans. */
export interface LineSet {
  /** Six numbers per segment: the x, y, z of its start, then of its end. */
  readonly segments: Float64Array;
  /** `#RRGGBB`, or `layer` for the colour of the element's layer. */
  readonly color: string;
  /** In points. */
  readonly width: number;
}

/** A picture to trace over. It is no part of the model: not rendered, exported or picked. */
export interface Underlay extends TriangleMesh {
  readonly storedPath: string;
  readonly opacity: number;
}

/** Everything that one element contributes to the 3D scene. */
export interface ElementMesh {
  readonly surfaces: readonly Surface[];
  /** The sharp edges of `surfaces`, laid out as `LineSet.segments`. */
  readonly edges: Float64Array;
  /** Where this is set, `edges` is computed from it when it is first read. */
  readonly edgeSource?: TranslatedPositions;
  readonly lines: readonly LineSet[];
  readonly underlay?: Underlay;
  readonly bounds: Bounds3;
}
