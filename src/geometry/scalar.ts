export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent angle in the range (−180, 180]. */
export function normalizeDegrees(degrees: number): number {
  return degrees - 360 * Math.ceil((degrees - 180) / 360) + 0;
}
