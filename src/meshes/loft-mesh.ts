import { getBounds3, getBounds3Size } from "@/geometry/bounds3";
import { getAreaNormal, getLoftCaps, getLoftQuads, type Loft } from "@/geometry/loft";
import { getSignedArea } from "@/geometry/polygon";
import { triangulatePolygon } from "@/geometry/triangulation";
import type { Point2, Point3 } from "@/geometry/types";
import { areVectorsParallel3, normalizeVector3 } from "@/geometry/vector3";

import { type SurfacePart, type SurfaceWriter, writeSurfaces } from "./extrusion/surface-writer";
import { type EdgePath, flattenEdgePaths } from "./line-mesh";
import { createShellMesh } from "./mesh-assembly";
import type { ElementMesh } from "./types";

export interface FinishedLoft extends Loft {
  readonly materialId: string;
  /**
   * The `u` of each ring, and the `v` of each column and then of the first column again. Without
   * it, each face is mapped along its nearest axis.
   */
  readonly uvGrid?: { readonly u: readonly number[]; readonly v: readonly number[] };
}

/** The area normal of each quad of `getLoftQuads`. */
type QuadNormals = readonly (readonly Point3[])[];

/** For each axis, the axes that become `u` and `v` on the faces whose normal is nearest to it. */
type UvAxes = readonly (readonly number[])[];

/** The vertices that later quads can share. The bottom is on the earlier ring. */
interface WrittenQuad {
  readonly bottomRight: number;
  readonly topRight: number;
  readonly topLeft: number;
  /** Its entry of `UvAxes`. */
  readonly axes: readonly number[];
}

/** The longer axis comes first and becomes `u`, the direction of a texture's wood grain. */
function getUvAxes({ rings }: Loft): UvAxes {
  const size = getBounds3Size(getBounds3(rings.flat()));
  const sortAxes = (a: number, b: number) => (size[a] >= size[b] ? [a, b] : [b, a]);
  return [sortAxes(1, 2), sortAxes(0, 2), sortAxes(0, 1)];
}

/** `index` is at most one step outside a cycle of `count` items. */
function wrapIndex(index: number, count: number): number {
  if (index < 0) return count - 1;
  return index < count ? index : 0;
}

function getNearestAxis(normal: Point3): number {
  const x = Math.abs(normal[0]);
  const y = Math.abs(normal[1]);
  const z = Math.abs(normal[2]);
  if (z > x && z > y) return 2;
  return y > x ? 1 : 0;
}

function writeCap(writer: SurfaceWriter, cap: readonly Point3[], uvAxes: UvAxes): void {
  const normal = normalizeVector3(getAreaNormal(cap));
  const [uAxis, vAxis] = uvAxes[getNearestAxis(normal)];
  const boundary = cap.map((point): Point2 => [point[uAxis], point[vAxis]]);
  const vertices = cap.map((point) => writer.addVertex(point, normal, point[uAxis], point[vAxis]));
  const { indices } = triangulatePolygon({ boundary, holes: [] });
  const winding = getSignedArea(boundary);
  for (let offset = 0; offset < indices.length; offset += 3) {
    writer.addTriangle(
      vertices[indices[offset]],
      vertices[indices[offset + 1]],
      vertices[indices[offset + 2]],
      winding,
    );
  }
}

/** Quads share the vertices between them where both shading and texture are continuous. */
function writeSides(
  writer: SurfaceWriter,
  loft: FinishedLoft,
  normals: QuadNormals,
  uvAxes: UvAxes,
): void {
  const { rings, closed, sharpRings, sharpColumns, uvGrid } = loft;
  const capNormals = getLoftCaps(loft).map((cap) => normalizeVector3(getAreaNormal(cap)));
  const rowCount = normals.length;
  const columnCount = sharpColumns.length;

  /**
   * Sums by area, so that a large flat face stays flat beside a small rounded edge. At a sharp edge
   * a quad takes the place of its neighbour.
   */
  function getCornerNormal(row: number, column: number, ringStep: number, columnStep: number) {
    const otherRow = sharpRings[row + ringStep] ? row : row + 2 * ringStep - 1;
    if (!closed && (otherRow < 0 || otherRow === rowCount)) return capNormals[ringStep];
    const otherColumn = sharpColumns[wrapIndex(column + columnStep, columnCount)]
      ? column
      : wrapIndex(column + 2 * columnStep - 1, columnCount);
    const otherNormals = normals[wrapIndex(otherRow, rowCount)];
    const a = normals[row][column];
    const b = normals[row][otherColumn];
    const c = otherNormals[column];
    const d = otherNormals[otherColumn];
    return normalizeVector3([
      a[0] + b[0] + (c[0] + d[0]),
      a[1] + b[1] + (c[1] + d[1]),
      a[2] + b[2] + (c[2] + d[2]),
    ]);
  }

  function addCorner(
    row: number,
    column: number,
    ringStep: number,
    columnStep: number,
    axes: readonly number[],
  ): number {
    const point = rings[row + ringStep][wrapIndex(column + columnStep, columnCount)];
    return writer.addVertex(
      point,
      getCornerNormal(row, column, ringStep, columnStep),
      uvGrid ? uvGrid.u[row + ringStep] : point[axes[0]],
      uvGrid ? uvGrid.v[column + columnStep] : point[axes[1]],
    );
  }

  const getContinuedQuad = (quad: WrittenQuad | undefined, axes: readonly number[]) =>
    uvGrid || quad?.axes === axes ? quad : undefined;

  /** The quad that was written last in each column. */
  const quads: WrittenQuad[] = [];
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const axes = uvAxes[getNearestAxis(normals[row][column])];
      const isLeftSmooth = column > 0 && !sharpColumns[column];
      const left = isLeftSmooth ? getContinuedQuad(quads[column - 1], axes) : undefined;
      const below = sharpRings[row] ? undefined : getContinuedQuad(quads[column], axes);
      const bottomLeft = left?.bottomRight ?? below?.topLeft ?? addCorner(row, column, 0, 0, axes);
      const bottomRight = below?.topRight ?? addCorner(row, column, 0, 1, axes);
      const topRight = addCorner(row, column, 1, 1, axes);
      const topLeft = left?.topRight ?? addCorner(row, column, 1, 0, axes);
      writer.addTriangle(bottomLeft, bottomRight, topRight, 1);
      writer.addTriangle(bottomLeft, topRight, topLeft, 1);
      quads[column] = { bottomRight, topRight, topLeft, axes };
    }
  }
}

function createLoftPart(loft: FinishedLoft, normals: QuadNormals): SurfacePart {
  const uvAxes = getUvAxes(loft);
  const pointCount = loft.rings.length * loft.sharpColumns.length;
  return {
    finish: { kind: "material", materialId: loft.materialId },
    maxVertexCount: pointCount * 4,
    maxIndexCount: pointCount * 6,
    write: (writer) => {
      writeSides(writer, loft, normals, uvAxes);
      for (const cap of getLoftCaps(loft)) writeCap(writer, cap, uvAxes);
    },
  };
}

function getSharpEdgePaths(loft: Loft, normals: QuadNormals): EdgePath[] {
  const { rings, closed, sharpRings, sharpColumns } = loft;
  const paths = rings
    .filter((_, index) => sharpRings[index] && !(closed && index === 0))
    .map((ring) => ring.concat([ring[0]]));
  normals.forEach((rowNormals, row) => {
    for (let column = 0; column < sharpColumns.length; column++) {
      if (!sharpColumns[column]) continue;
      const isCoplanar = areVectorsParallel3(
        normalizeVector3(rowNormals[column]),
        normalizeVector3(rowNormals[wrapIndex(column - 1, sharpColumns.length)]),
      );
      if (!isCoplanar) paths.push([rings[row][column], rings[row + 1][column]]);
    }
  });
  return paths;
}

/** Builds one closed shell for each of `lofts`, in one surface per material. */
export function buildLoftMesh(lofts: readonly FinishedLoft[]): ElementMesh {
  const normals = lofts.map((loft) => getLoftQuads(loft).map((row) => row.map(getAreaNormal)));
  return createShellMesh(
    writeSurfaces(lofts.map((loft, index) => createLoftPart(loft, normals[index]))),
    flattenEdgePaths(lofts.flatMap((loft, index) => getSharpEdgePaths(loft, normals[index]))),
  );
}
