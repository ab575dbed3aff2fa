import { MathUtils } from "three";

/** sRGB channels from 0 to 1. A material's base colour multiplies them. */
export type Rgb = readonly [red: number, green: number, blue: number];

export function createGray(level: number): Rgb {
  return [level, level, level];
}

export function scaleColor([red, green, blue]: Rgb, factor: number): Rgb {
  return [red * factor, green * factor, blue * factor];
}

export function mixColors(start: Rgb, end: Rgb, fraction: number): Rgb {
  return [
    MathUtils.lerp(start[0], end[0], fraction),
    MathUtils.lerp(start[1], end[1], fraction),
    MathUtils.lerp(start[2], end[2], fraction),
  ];
}

/** `fraction` is in [0, 1). */
export function pickColor(palette: readonly Rgb[], fraction: number): Rgb {
  return palette[Math.floor(fraction * palette.length)];
}
