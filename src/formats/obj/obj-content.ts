import { MAX_MESH_COUNT } from "../model-builder";
import { assertTriangleCount } from "../model-limits";
import type { PausableTask } from "../time-slices";
import { readObjRecords } from "./obj-text";

/** In file units. Beyond this, a 32-bit coordinate is coarser than a thousandth of a unit. */
const MAX_PRECISE_COORDINATE = 10_000;

/** The `f` records of one object that share a `usemtl` name. */
interface FaceGroup {
  readonly materialName: string;
  readonly faces: readonly string[];
}

/** The records of an OBJ file, sorted by kind. Every index in a face is absolute. */
export interface ObjContent {
  readonly positionRecords: readonly string[];
  readonly uvRecords: readonly string[];
  readonly normalRecords: readonly string[];
  readonly groups: readonly FaceGroup[];
  readonly faceCount: number;
  /** The argument of each `mtllib` record. */
  readonly libraryLists: readonly string[];
}

function parsePosition(record: string): number[] {
  return record.split(/ +/, 4).slice(1).map(parseFloat);
}

/** Returns the first vertex of a georeferenced model, and null for any other model. */
function findOrigin(firstRecord: string): number[] | null {
  const position = parsePosition(firstRecord);
  return position.some((value) => Math.abs(value) > MAX_PRECISE_COORDINATE) ? position : null;
}

function subtractOrigin(record: string, origin: readonly number[]): string {
  const [x, y, z] = parsePosition(record);
  return `v ${x - origin[0]} ${y - origin[1]} ${z - origin[2]}`;
}

/** A negative index counts back from the last record of its list that has been read. */
function resolveRelativeIndices(face: string, lists: readonly (readonly string[])[]): string {
  const resolveIndex = (index: string, listIndex: number) =>
    index[0] === "-" ? lists[listIndex].length + 1 + Number(index) : index;
  return face
    .split(" ")
    .map((corner) => corner.split("/", lists.length).map(resolveIndex).join("/"))
    .join(" ");
}

export function* readObjContent(bytes: Uint8Array): PausableTask<ObjContent> {
  const positionRecords: string[] = [];
  const uvRecords: string[] = [];
  const normalRecords: string[] = [];
  const lists = [positionRecords, uvRecords, normalRecords];
  const groups: FaceGroup[] = [];
  const objectFacesByMaterial = new Map<string, string[]>();
  const libraryLists: string[] = [];
  let origin: number[] | null = null;
  let materialName = "";
  /** Of the current object and material. Null until the next face after either has changed. */
  let faces: string[] | null = null;
  let faceCount = 0;

  /** Moves a georeferenced model to the origin before OBJLoader rounds it to 32 bits. */
  function addPosition(record: string): void {
    if (positionRecords.length === 0) origin = findOrigin(record);
    positionRecords.push(origin ? subtractOrigin(record, origin) : record);
  }

  function addGroup(): string[] {
    const groupFaces: string[] = [];
    groups.push({ materialName, faces: groupFaces });
    objectFacesByMaterial.set(materialName, groupFaces);
    return groupFaces;
  }

  function addFace(record: string): void {
    faces ??= objectFacesByMaterial.get(materialName) ?? addGroup();
    faces.push(record.includes("-") ? resolveRelativeIndices(record, lists) : record);
    assertTriangleCount(++faceCount);
  }

  function readNameRecord(record: string): void {
    const [keyword] = record.split(" ", 1);
    const name = record.slice(keyword.length + 1);
    if (keyword === "mtllib") libraryLists.push(name);
    if (keyword === "usemtl") materialName = name;
    const isNewObject = keyword === "o" || keyword === "g";
    if (isNewObject && groups.length < MAX_MESH_COUNT) objectFacesByMaterial.clear();
    faces = null;
  }

  yield* readObjRecords(bytes, (record) => {
    if (record[0] === "f") addFace(record);
    else if (record[0] !== "v") readNameRecord(record);
    else if (record[1] === " ") addPosition(record);
    else if (record[1] === "t") uvRecords.push(record);
    else if (record[1] === "n") normalRecords.push(record);
  });
  return { positionRecords, uvRecords, normalRecords, groups, faceCount, libraryLists };
}
