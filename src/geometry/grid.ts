/** Grid lines are at least this many points apart on screen. */
const MIN_LINE_DISTANCE = 9;

/** Returns the distances between the minor and the major grid lines that suit a zoom level. */
export function getGridSteps(
  gridSpacing: number,
  pixelsPerMeter: number,
): { minorStep: number; majorStep: number } {
  let decadeStep = gridSpacing;
  while (decadeStep * 5 * pixelsPerMeter < MIN_LINE_DISTANCE) decadeStep *= 10;
  const isDecadeVisible = decadeStep * pixelsPerMeter >= MIN_LINE_DISTANCE;
  return { minorStep: isDecadeVisible ? decadeStep : decadeStep * 5, majorStep: decadeStep * 10 };
}
