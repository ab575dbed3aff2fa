import { CHUNK_TRIANGLE_COUNT } from "../model-builder";
import type { PausableTask } from "../time-slices";

const SAMPLE_FACE_COUNT = 200;
/** Neighbouring faces share most of their vertices. Scattered ones share less than this. */
const MIN_SHARED_FRACTION = 0.2;
const VERTICES_PER_BUCKET = 256;
const FACES_PER_STEP = 4096;

function areFacesScattered(faces: readonly string[]): boolean {
  const start = Math.floor(faces.length / 2);
  const sample = faces.slice(start, start + SAMPLE_FACE_COUNT).join("\n");
  const positionIndices = sample.match(/ \d+/g) ?? [];
  return new Set(positionIndices).size > (1 - MIN_SHARED_FRACTION) * positionIndices.length;
}

/**
 * Sorts scattered faces by their first vertex. A chunk of them would otherwise share no vertices,
 * and each vertex would be read and stored once per face.
 */
export function* groupNeighboringFaces(faces: readonly string[]): PausableTask<readonly string[]> {
  if (faces.length <= CHUNK_TRIANGLE_COUNT || !areFacesScattered(faces)) return faces;
  const buckets = new Map<number, string[]>();
  for (let index = 0; index < faces.length; index++) {
    const key = Math.floor(parseInt(faces[index].slice(1), 10) / VERTICES_PER_BUCKET);
    const bucket = buckets.get(key);
    if (bucket) bucket.push(faces[index]);
    else buckets.set(key, [faces[index]]);
    if (index % FACES_PER_STEP === 0) yield index / faces.length;
  }
  return Array.from(buckets)
    .sort((a, b) => a[0] - b[0])
    .flatMap(([, bucket]) => bucket);
}
