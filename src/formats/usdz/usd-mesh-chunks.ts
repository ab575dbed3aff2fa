import { CHUNK_TRIANGLE_COUNT } from "../model-builder";
import { assertFaceCornerCount } from "../model-limits";
import { type PausableTask, scaleProgress } from "../time-slices";
import type { StagePrim } from "./flatten-stage";
import { getAttributeValue, type NumberArray, type Spec, SPEC_TYPES } from "./usd-layers";

const NORMAL_NAMES = ["normals", "primvars:normals"];
const UV_TYPE = /^(texCoord2.|float2)\[/;
const FLAT_SUBDIVISION_SCHEMES: unknown[] = ["none", "bilinear"];

/** Consecutive faces of a mesh. */
interface FaceRange {
  readonly firstFace: number;
  readonly firstCorner: number;
  readonly cornerCounts: NumberArray;
  readonly pointIndices: NumberArray;
}

function getArray({ properties }: StagePrim, name: string): NumberArray {
  return getAttributeValue(properties.get(name)) ?? [];
}

function createAttribute(values: NumberArray, typeName?: string): Spec {
  return { specType: SPEC_TYPES.attribute, fields: { default: values, typeName } };
}

function splitFaces(mesh: StagePrim): FaceRange[] {
  const cornerCounts = getArray(mesh, "faceVertexCounts");
  const pointIndices = getArray(mesh, "faceVertexIndices");
  // This attribute pairs faces by their index in the whole mesh.
  const isSplittable = !mesh.properties.has("primvars:arnold:polygon_holes");
  const ranges: FaceRange[] = [];
  let firstFace = 0;
  let firstCorner = 0;
  let endCorner = 0;
  for (let endFace = 1, faceCount = cornerCounts.length; endFace <= faceCount; endFace++) {
    const cornerCount = cornerCounts[endFace - 1];
    if (cornerCount < 0) throw new Error(`${mesh.path} has a face of ${cornerCount} corners`);
    assertFaceCornerCount(cornerCount);
    endCorner += cornerCount;
    const isFull = isSplittable && endCorner - firstCorner >= 3 * CHUNK_TRIANGLE_COUNT;
    if (!isFull && endFace < faceCount) continue;
    ranges.push({
      firstFace,
      firstCorner,
      cornerCounts: cornerCounts.slice(firstFace, endFace),
      pointIndices: pointIndices.slice(firstCorner, endCorner),
    });
    firstFace = endFace;
    firstCorner = endCorner;
  }
  if (!(endCorner <= pointIndices.length)) {
    throw new Error(`${mesh.path} has ${endCorner} corners and ${pointIndices.length} indices`);
  }
  return ranges;
}

/** Adds the area vector of each face in `range` to the normals of its points (Newell's method). */
function addFaceNormals(normals: Float32Array, points: NumberArray, range: FaceRange): void {
  const { cornerCounts, pointIndices } = range;
  for (let face = 0, start = 0; face < cornerCounts.length; start += cornerCounts[face++]) {
    const end = start + cornerCounts[face];
    let areaX = 0;
    let areaY = 0;
    let areaZ = 0;
    for (let corner = start; corner < end; corner++) {
      const a = pointIndices[corner] * 3;
      const b = pointIndices[corner + 1 < end ? corner + 1 : start] * 3;
      areaX += (points[a + 1] - points[b + 1]) * (points[a + 2] + points[b + 2]);
      areaY += (points[a + 2] - points[b + 2]) * (points[a] + points[b]);
      areaZ += (points[a] - points[b]) * (points[a + 1] + points[b + 1]);
    }
    for (let corner = start; corner < end; corner++) {
      const offset = pointIndices[corner] * 3;
      normals[offset] += areaX;
      normals[offset + 1] += areaY;
      normals[offset + 2] += areaZ;
    }
  }
}

/** USDLoader would smooth each chunk by itself, which leaves a seam between two. */
function* addSmoothNormals(mesh: StagePrim, ranges: readonly FaceRange[]): PausableTask<StagePrim> {
  const scheme = mesh.properties.get("subdivisionScheme")?.fields.default;
  const hasNormals = NORMAL_NAMES.some((name) => getArray(mesh, name).length > 0);
  if (hasNormals || FLAT_SUBDIVISION_SCHEMES.includes(scheme)) return mesh;

  const points = getArray(mesh, "points");
  const normals = new Float32Array(points.length);
  for (const [index, range] of ranges.entries()) {
    addFaceNormals(normals, points, range);
    yield index / ranges.length;
  }
  return { ...mesh, properties: new Map(mesh.properties).set("normals", createAttribute(normals)) };
}

/** Returns, for each corner of `range`, its index into the values of the attribute `name`. */
function getCornerIndices(mesh: StagePrim, name: string, itemSize: number, range: FaceRange) {
  const { firstFace, firstCorner, cornerCounts, pointIndices } = range;
  const valueIndices = getArray(mesh, `${name}:indices`);
  const isIndexed = valueIndices.length > 0;
  // USDLoader drops the `interpolation` of a text layer, so the number of items decides.
  const itemCount = isIndexed ? valueIndices.length : getArray(mesh, name).length / itemSize;
  const isPerPoint =
    itemCount === getArray(mesh, "points").length / 3 &&
    !(isIndexed && itemCount === getArray(mesh, "faceVertexIndices").length);
  const isPerFace = itemCount === getArray(mesh, "faceVertexCounts").length;

  const indices = new Int32Array(pointIndices.length);
  for (let face = 0, corner = 0, faceCount = cornerCounts.length; face < faceCount; face++) {
    for (const end = corner + cornerCounts[face]; corner < end; corner++) {
      let item = firstCorner + corner;
      if (isPerPoint) item = pointIndices[corner];
      else if (isPerFace) item = firstFace + face;
      indices[corner] = isIndexed ? valueIndices[item] : item;
    }
  }
  return indices;
}

/** USDLoader reads the first attribute of a `texCoord` type. Older files have a plain `float2`. */
function findUvNames({ properties }: StagePrim): string[] {
  const getTypeName = (name: string) => properties.get(name)?.fields.typeName ?? "";
  const names = Array.from(properties.keys()).filter((name) => UV_TYPE.test(getTypeName(name)));
  const mainName =
    names.find((name) => getTypeName(name).startsWith("texCoord")) ??
    names.find((name) => name === "primvars:st") ??
    names[0];
  return mainName ? [mainName, "primvars:st1"] : [];
}

/** Points, normals and texture coordinates stay whole, and the chunk has indices into them. */
function getChunkProperties(mesh: StagePrim, range: FaceRange): Map<string, Spec> {
  const properties = new Map(mesh.properties)
    .set("faceVertexCounts", createAttribute(range.cornerCounts))
    .set("faceVertexIndices", createAttribute(range.pointIndices));
  const uvNames = findUvNames(mesh);
  for (const name of NORMAL_NAMES.concat(uvNames)) {
    const values = getArray(mesh, name);
    if (values.length === 0) continue;
    const indices = getCornerIndices(mesh, name, uvNames.includes(name) ? 2 : 3, range);
    properties.set(`${name}:indices`, createAttribute(indices));
    if (name === uvNames[0]) properties.set(name, createAttribute(values, "texCoord2f[]"));
  }
  return properties;
}

/** Returns a function that gives the material subsets of a range, with its own face numbers. */
function createSubsetSplitter(mesh: StagePrim): (range: FaceRange) => StagePrim[] {
  const boundSubsets = mesh.children.filter(
    ({ fields, properties }) =>
      fields.typeName === "GeomSubset" && properties.has("material:binding"),
  );
  if (boundSubsets.length === 0) return () => [];
  // USDLoader gives a face outside every subset no material. This subset inherits the mesh's.
  const remainder = { ...boundSubsets[0], path: `${mesh.path}/(remainder)`, properties: new Map() };
  const subsets = [remainder, ...boundSubsets];
  const subsetIndices = new Uint32Array(getArray(mesh, "faceVertexCounts").length);
  subsets.forEach((subset, subsetIndex) => {
    const faces = getArray(subset, "indices");
    for (let index = 0; index < faces.length; index++) subsetIndices[faces[index]] = subsetIndex;
  });

  return ({ firstFace, cornerCounts }) => {
    const faceLists = subsets.map((): number[] => []);
    for (let face = 0; face < cornerCounts.length; face++) {
      faceLists[subsetIndices[firstFace + face]].push(face);
    }
    return subsets.flatMap((subset, index) => {
      if (faceLists[index].length === 0) return [];
      const indices = createAttribute(faceLists[index]);
      return { ...subset, properties: new Map(subset.properties).set("indices", indices) };
    });
  };
}

/** Calls `onChunk` with meshes that USDLoader builds in about one time slice each. */
export function* forEachMeshChunk(
  source: StagePrim,
  onChunk: (chunk: StagePrim) => void,
): PausableTask<void> {
  const ranges = splitFaces(source);
  const mesh = yield* scaleProgress(addSmoothNormals(source, ranges), 0, 0.1);
  const splitSubsets = createSubsetSplitter(mesh);
  for (const [index, range] of ranges.entries()) {
    onChunk({
      ...mesh,
      properties: getChunkProperties(mesh, range),
      children: splitSubsets(range),
    });
    yield 0.1 + (0.9 * (index + 1)) / ranges.length;
  }
}
