import { getContrastRatio, mixColors, parseChannels } from "@/model/color";
import { muteDrawingColor } from "@/model/parsed-drawing";

import type { Paint } from "../types";
import type { Palette } from "./types";

/** A line with a lower contrast ratio against the paper is hard to see. */
const MIN_LINE_CONTRAST = 1.9;

/** How far an imported drawing's colours, ink included, move toward the muted colour. */
const UNDERLAY_MUTING = 0.3;

function isNeutralColor(color: string): boolean {
  const channels = parseChannels(color);
  return Math.max(...channels) - Math.min(...channels) < 16;
}

/** Black on dark paper and white on light paper become ink. A faint hue moves toward the ink. */
export function getLegibleColor(color: string, palette: Palette): string {
  const contrastRatio = getContrastRatio(color, palette.paper);
  if (contrastRatio >= MIN_LINE_CONTRAST) return color;
  const isInvisible = isNeutralColor(color) && contrastRatio < 1.3;
  return isInvisible ? palette.ink : mixColors(color, palette.ink, 0.35);
}

/** Returns the colour in which an imported drawing shows its own `color`. */
export function getUnderlayColor(color: string, palette: Palette): string {
  const legibleColor = getLegibleColor(muteDrawingColor(color), palette);
  return mixColors(legibleColor, palette.muted, UNDERLAY_MUTING);
}

/** `layerColor` is the colour of the layer that the painted element lies on. */
export function resolvePaint(paint: Paint, layerColor: string, palette: Palette): string {
  if (paint === "paper" || paint === "muted") return palette[paint];
  return getLegibleColor(paint === "layer" ? layerColor : paint, palette);
}
