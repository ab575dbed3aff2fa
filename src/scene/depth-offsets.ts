function createDepthOffset(polygonOffsetFactor: number, polygonOffsetUnits: number) {
  return { polygonOffset: true, polygonOffsetFactor, polygonOffsetUnits };
}

/**
 * Material parameters that order coplanar content, from front to back. Lines have no offset, so
 * they lie in front of all three.
 */
export const DEPTH_OFFSETS = {
  decal: createDepthOffset(1, 2),
  solid: createDepthOffset(1.5, 4),
  ground: createDepthOffset(2, 6),
} as const;
