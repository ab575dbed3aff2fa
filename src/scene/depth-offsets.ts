function createDepthOffset(polygonOffsetFactor: number, polygonOffsetUnits: number) {
  return { polygonOffset: true, polygonOffsetFactor, polygonOffsetUnits };
}

/** Each level costs depth precision, of which Android guarantees only 16 bits. */
export const MAX_DECAL_LEVEL = 3;

/** A decal of a higher `level` lies in front. */
export function getDecalDepthOffset(level: number) {
  const stepCount = MAX_DECAL_LEVEL - level;
  return createDepthOffset(1 + 0.15 * stepCount, 2 + 1.5 * stepCount);
}

/**
 * Material parameters that order coplanar content, from front to back. Lines have no offset, so
 * they lie in front of all three.
 */
export const DEPTH_OFFSETS = {
  decal: getDecalDepthOffset(0),
  solid: createDepthOffset(1.65, 8),
  ground: createDepthOffset(2, 10),
} as const;
