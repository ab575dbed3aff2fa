/** The denominators of the standard scales, from the largest scale to the smallest. */
export const DRAWING_SCALES = [10, 20, 25, 50, 100, 200, 250, 500];

/** Returns the smallest scale when `doesFit` accepts none. */
export function findLargestScale(doesFit: (scale: number) => boolean): number {
  return DRAWING_SCALES.find(doesFit) ?? DRAWING_SCALES[DRAWING_SCALES.length - 1];
}
