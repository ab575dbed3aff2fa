import { getBounds3, getBounds3Size } from "@/geometry/bounds3";
import { getAreaNormal, getLoftCaps, getLoftQuads, type Loft } from "@/geometry/loft";
import { getSignedArea } from "@/geometry/polygon";
import { triangulatePolygon } from "@/geometry/triangulation";
import type { Point2, Point3 } from "@/geometry/types";
import { addVectors3, areVectorsParallel3, normalizeVector3 } from "@/geometry/vector3";

import { type SurfacePart, type SurfaceWriter, writeSurfaces } from "./extrusion/surface-writer";
import { createShellMesh, writeTriangles } from "./mesh-assembly";
import type { ElementMesh } from "./types";

export interface FinishedLoft extends Loft {
  readonly materialId: string;
  /**
   * The `u` of each ring, and the `v` of each column and then of the first column again. Without
   * it, each face is mapped along its nearest axis.
   */
  readonly uvGrid?: { readonly u: readonly number[]; readonly v: readonly number[] };
}

/** The offsets in ring and column of the corners of a quad, in the order of `getLoftQuads`. */
const RING_STEPS = [0, 0, 1, 1];
const COLUMN_STEPS = [0, 1, 1, 0];

/** Returns the two of `axes` that remain without the one nearest to `normal`. */
function getProjectionAxes(axes: readonly number[], normal: Point3): number[] {
  let normalAxis = 0;
  for (let axis = 1; axis < 3; axis++) {
    if (Math.abs(normal[axis]) > Math.abs(normal[normalAxis])) normalAxis = axis;
  }
  return axes.filter((axis) => axis !== normalAxis);
}

function writeCap(writer: SurfaceWriter, cap: readonly Point3[], axes: readonly number[]): void {
  const normal = normalizeVector3(getAreaNormal(cap));
  const [uAxis, vAxis] = getProjectionAxes(axes, normal);
  const boundary = cap.map((point): Point2 => [point[uAxis], point[vAxis]]);
  const vertices = cap.map((point) =>
    writer.addVertex(point[0], point[1], point[2], normal, point[uAxis], point[vAxis]),
  );
  const { indices } = triangulatePolygon({ boundary, holes: [] });
  writeTriangles(writer, vertices, indices, getSignedArea(boundary));
}

function writeSides(writer: SurfaceWriter, loft: FinishedLoft, axes: readonly number[]): void {
  const { sharpRings, sharpColumns, uvGrid } = loft;
  const quads = getLoftQuads(loft);
  const normals = quads.map((row) => row.map(getAreaNormal));
  const capNormals = getLoftCaps(loft).map(getAreaNormal);
  const rowCount = quads.length;
  const columnCount = sharpColumns.length;

  /** Sums by area, so that a large flat face stays flat beside a small rounded edge. */
  function getRowNormal(row: number, column: number, columnStep: number): Point3 {
    if (sharpColumns[(column + columnStep) % columnCount]) return normals[row][column];
    const adjacentColumn = (column + 2 * columnStep - 1 + columnCount) % columnCount;
    return addVectors3(normals[row][column], normals[row][adjacentColumn]);
  }

  function getCornerNormal(row: number, column: number, corner: number): Point3 {
    const normal = getRowNormal(row, column, COLUMN_STEPS[corner]);
    if (sharpRings[row + RING_STEPS[corner]]) return normal;
    const adjacentRow = row + 2 * RING_STEPS[corner] - 1;
    const isOnCap = !loft.closed && (adjacentRow < 0 || adjacentRow === rowCount);
    if (isOnCap) return capNormals[RING_STEPS[corner]];
    return addVectors3(
      normal,
      getRowNormal((adjacentRow + rowCount) % rowCount, column, COLUMN_STEPS[corner]),
    );
  }

  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const uvAxes = getProjectionAxes(axes, normals[row][column]);
      const vertices = quads[row][column].map((point, corner) =>
        writer.addVertex(
          point[0],
          point[1],
          point[2],
          normalizeVector3(getCornerNormal(row, column, corner)),
          uvGrid ? uvGrid.u[row + RING_STEPS[corner]] : point[uvAxes[0]],
          uvGrid ? uvGrid.v[column + COLUMN_STEPS[corner]] : point[uvAxes[1]],
        ),
      );
      writer.addTriangle(vertices[0], vertices[1], vertices[2], 1);
      writer.addTriangle(vertices[0], vertices[2], vertices[3], 1);
    }
  }
}

function createLoftPart(loft: FinishedLoft): SurfacePart {
  const size = getBounds3Size(getBounds3(loft.rings.flat()));
  // The longest axis comes first and becomes `u`, the direction of a texture's wood grain.
  const axes = [0, 1, 2].sort((a, b) => size[b] - size[a]);
  const pointCount = loft.rings.length * loft.sharpColumns.length;
  return {
    finish: { kind: "material", materialId: loft.materialId },
    maxVertexCount: pointCount * 4,
    maxIndexCount: pointCount * 6,
    write: (writer) => {
      writeSides(writer, loft, axes);
      for (const cap of getLoftCaps(loft)) writeCap(writer, cap, axes);
    },
  };
}

function getSharpEdges({ rings, closed, sharpRings, sharpColumns }: Loft): number[] {
  const coordinates: number[] = [];
  const columnCount = sharpColumns.length;
  function addEdge(start: Point3, end: Point3): void {
    coordinates.push(start[0], start[1], start[2], end[0], end[1], end[2]);
  }

  rings.forEach((ring, ringIndex) => {
    if (!sharpRings[ringIndex] || (closed && ringIndex === 0)) return;
    ring.forEach((point, column) => addEdge(point, ring[(column + 1) % columnCount]));
  });
  if (!sharpColumns.includes(true)) return coordinates;

  for (const row of getLoftQuads({ rings })) {
    const normals = row.map((quad) => normalizeVector3(getAreaNormal(quad)));
    row.forEach((quad, column) => {
      const isCoplanar = areVectorsParallel3(
        normals[column],
        normals[(column + columnCount - 1) % columnCount],
      );
      if (sharpColumns[column] && !isCoplanar) addEdge(quad[0], quad[3]);
    });
  }
  return coordinates;
}

/** Builds one closed shell for each of `lofts`, in one surface per material. */
export function buildLoftMesh(lofts: readonly FinishedLoft[]): ElementMesh {
  return createShellMesh(
    writeSurfaces(lofts.map(createLoftPart)),
    new Float64Array(lofts.flatMap(getSharpEdges)),
  );
}
