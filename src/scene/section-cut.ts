import { DoubleSide, Group, MeshBasicMaterial, Plane, Vector3 } from "three";

import { projectMesh } from "@/display-list/section/project-mesh";
import { EMPTY_BOUNDS3 } from "@/geometry/bounds3";
import { IDENTITY_MATRIX2 } from "@/geometry/matrix2";
import { createGroundPlane, getPlaneMatrix } from "@/geometry/plane";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import { triangulatePolygon } from "@/geometry/triangulation";
import type { Bounds3 } from "@/geometry/types";
import { getElementMesh } from "@/meshes/element-mesh";
import { createFlatPart, writeSurfaces } from "@/meshes/extrusion/surface-writer";
import type { Finish, Surface } from "@/meshes/types";
import { areItemsIdentical, memoizeByIdentity } from "@/model/identity-cache";
import type { ElementCollections, ResolvedElement } from "@/model/resolved-elements";

import { TriangleBatch } from "./batches/triangle-batch";

const STRUCTURE_CAP_FINISH: Finish = { kind: "color", color: "#2A2A2E" };
/** Lighter, so that a wardrobe does not read as a wall. */
const FURNITURE_CAP_FINISH: Finish = { kind: "color", color: "#CFC8BC" };

/** The cut lies this many metres below its height, so that a face at that height does not flicker. */
const CUT_CLEARANCE = 10 * PLANE_TOLERANCE;

/** An imported model need not be a closed body, so it has no cap. */
const getCaps = memoizeByIdentity((element: ResolvedElement, cutZ: number): Surface[] => {
  const mesh = getElementMesh(element);
  const isCut = mesh.bounds.min[2] < cutZ && cutZ < mesh.bounds.max[2];
  if (!isCut || element.elementType === "importedAsset") return [];
  const plane = createGroundPlane(cutZ);
  const face = { frame: getPlaneMatrix(plane), uvMatrix: IDENTITY_MATRIX2 };
  const finish = element.elementType === "furniture" ? FURNITURE_CAP_FINISH : STRUCTURE_CAP_FINISH;
  return writeSurfaces(
    projectMesh(mesh, plane, 0).cutPolygons.map((polygon) =>
      createFlatPart({ ...face, triangulation: triangulatePolygon(polygon) }, finish),
    ),
  );
});

/** A horizontal section: the plane that removes what lies above it, and the caps of cut bodies. */
export class SectionCut {
  readonly group = new Group();
  clippingPlanes: Plane[] = [];
  private readonly capMaterial = new MeshBasicMaterial({
    vertexColors: true,
    side: DoubleSide,
  });
  private caps: TriangleBatch | null = null;
  private collections: ElementCollections = [];
  private height: number | null = null;

  /** A `height` of null leaves the model whole. */
  update(collections: ElementCollections, bodyBounds: Bounds3, height: number | null): void {
    if (areItemsIdentical(collections, this.collections) && height === this.height) return;
    this.collections = collections;
    this.height = height;
    this.group.clear();
    this.caps?.dispose();
    this.caps = null;
    this.clippingPlanes = [];
    if (height === null) return;

    const cutZ = height - CUT_CLEARANCE;
    this.clippingPlanes = [new Plane(new Vector3(0, 0, -1), cutZ)];
    const surfaces = collections.flat().flatMap((element) => getCaps(element, cutZ));
    if (surfaces.length === 0) return;
    this.caps = new TriangleBatch();
    this.caps.setParts(surfaces, bodyBounds);
    this.group.add(
      Object.assign(this.caps.object, { material: this.capMaterial, castShadow: true }),
    );
  }

  dispose(): void {
    this.update([], EMPTY_BOUNDS3, null);
    this.capMaterial.dispose();
  }
}
